"""Extracts a bill to share: its total, its members and a title."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from routing.amounts import Amount
from routing.context import Problem
from routing.kinds.fields import (
    FieldError,
    Mention,
    find_cue_mentions,
    find_mentions,
    list_indexes,
    list_phrases,
    list_punctuation_indexes,
    require_amounts,
    validate_amount,
)
from routing.kinds.people import Person, Reference, parse_person
from routing.money.categories import names_goods
from routing.money.notes import format_note
from routing.numerals import parse_numeral, parse_small_number
from routing.records import SplitRecord
from routing.sentence import Sentence

MAX_MEMBER_COUNT = 50


@dataclass(frozen=True)
class _Count(Mention):
    member_count: int
    # True when the count follows the verb: "chia cho 4", as against "phòng 2 người".
    is_divisor: bool


def extract_split(sentence: Sentence) -> SplitRecord:
    counts = find_mentions(sentence, lambda start: _parse_count(sentence, start))
    divisors = [count for count in counts if count.is_divisor]
    count = next(iter([*divisors[-1:], *counts]), None)
    count_indexes = list_indexes([count] if count else [])
    amounts = require_amounts(sentence, count_indexes)
    total = validate_amount(_compute_total(sentence, amounts))
    excluded_indexes = count_indexes | list_indexes(amounts)
    people = _find_member_list(sentence, excluded_indexes)
    names = tuple(person.name for person in people if person.reference < Reference.AMBIGUOUS)
    member_count = count.member_count if count else len(names) + 1
    if member_count < 2:
        raise FieldError(Problem.MISSING_MEMBER_COUNT)
    if member_count > MAX_MEMBER_COUNT:
        raise FieldError(Problem.TOO_MANY_ITEMS)
    title = _build_title(sentence, excluded_indexes | list_indexes(people))
    return SplitRecord(total, member_count, title, names if len(names) + 1 == member_count else ())


def _parse_count(sentence: Sentence, start: int) -> _Count | None:
    if end := sentence.match_cue("split_in_two", start):
        return _Count(start, end, 2, is_divisor=True)
    number = parse_small_number(sentence, start)
    if number is None or number.value == 0:
        return None
    if sentence[start].is_attached and sentence.is_word(start - 1):
        return None
    is_divisor = sentence.is_before("split_verb", sentence.skip_cue_backward("divisor_link", start))
    end = sentence.skip_cue("member_unit", number.end)
    if end == number.end:
        # "chia 2 triệu" begins an amount.
        numeral = parse_numeral(sentence, start)
        is_divisor = is_divisor or (
            sentence.is_before("trailing_divisor_link", start) and sentence[start].text.isdigit()
        )
        if not is_divisor or (numeral and numeral.end > number.end):
            return None
    elif number.value == 1 and not _excludes_user(sentence, start, end):
        return None
    return _Count(start, end, int(number.value) + _excludes_user(sentence, start, end), is_divisor)


def _excludes_user(sentence: Sentence, start: int, end: int) -> bool:
    """Return whether the count is of the user's companions: "mình và 3 người bạn"."""
    if sentence.contains_cue("including_user"):
        return False
    link_end = sentence.skip_cue_backward("possessive", start)
    if sentence.is_before("companion_link", link_end) or sentence.is_at("plus_user", end):
        return True
    link_start = sentence.match_cue_before("member_separator", link_end)
    return link_start is not None and any(
        sentence.is_before(cue, link_start) for cue in ("user_pronoun", "ambiguous_pronoun")
    )


def _compute_total(sentence: Sentence, amounts: Sequence[Amount]) -> int:
    """Return the stated total, or else the sum of the items: "lẩu 800k, bia 200k"."""
    stated = [amount for amount in amounts if sentence.is_before("split_total", amount.start)]
    if stated:
        return stated[-1].value
    total = amounts[0].value
    for amount in amounts[1:]:
        if sentence.is_before("split_discount", amount.start):
            total -= amount.value
        elif not sentence.is_before("member_share", amount.start):
            total += amount.value
    return total


def _find_member_list(sentence: Sentence, excluded_indexes: Collection[int]) -> list[Person]:
    """Return the longest enumeration of people, such as "mình, Hà, Tú với Lộc"."""
    enumerations: list[list[Person]] = []
    for person in find_mentions(sentence, lambda i: parse_person(sentence, i, excluded_indexes)):
        previous_end = enumerations[-1][-1].end if enumerations else person.start
        separator_start = previous_end + (sentence[previous_end].text == ",")
        if previous_end < person.start == sentence.skip_cue("member_separator", separator_start):
            enumerations[-1].append(person)
        else:
            enumerations.append([person])
    member_lists = [
        people
        for enumeration in enumerations
        if (people := _drop_ordinary_words(sentence, enumeration))
        and (
            any(person.reference >= Reference.AMBIGUOUS for person in people)
            or sentence.is_before("member_list_opener", people[0].start)
        )
    ]
    return max(member_lists, key=_count_names, default=[])


def _drop_ordinary_words(sentence: Sentence, people: list[Person]) -> list[Person]:
    """A writer who capitalizes one name capitalizes all of them."""
    has_capitals = any(person.name.istitle() and person.start > 0 for person in people)
    return [
        person
        for person in people
        if person.reference is not Reference.POSSIBLE_NAME
        or person.name.istitle()
        or not (has_capitals or names_goods(sentence, range(person.start, person.end)))
    ]


def _count_names(people: Sequence[Person]) -> int:
    return sum(person.reference < Reference.AMBIGUOUS for person in people)


def _build_title(sentence: Sentence, excluded_indexes: set[int]) -> str:
    command_indexes = list_indexes(find_cue_mentions(sentence, "split_verb"))
    excluded_indexes = excluded_indexes | command_indexes | list_punctuation_indexes(sentence)
    phrases = list_phrases(sentence, excluded_indexes, "split_filler")
    described = [phrase for phrase in phrases if names_goods(sentence, phrase)]
    return format_note(sentence, (described or phrases)[:1])

"""Extracts a debt or a repayment: who owes whom, how much, and by when."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from enum import Enum, auto

from routing.amounts import Amount
from routing.context import Problem
from routing.dates import find_dates, list_date_indexes
from routing.kinds.days import find_days
from routing.kinds.fields import (
    FieldError,
    Mention,
    find_mentions,
    list_indexes,
    require_amounts,
    validate_amount,
)
from routing.kinds.people import Person, Reference, parse_person
from routing.money.categories import names_goods
from routing.records import DebtDirection, DebtRecord, DebtRepaymentRecord
from routing.sentence import Sentence

_MAX_PERSON_TOKEN_COUNT = 5
_MAX_VERB_COUNT = 10


class _Action(Enum):
    # The subject is the debtor.
    BORROW = auto()
    REPAY = auto()
    PAY = auto()
    # The subject is the creditor.
    LEND = auto()
    COLLECT = auto()
    RECORD = auto()


_ACTIONS_BY_CUE = {f"debt_{action.name.lower()}": action for action in _Action}
_DEBTOR_ACTIONS = (_Action.BORROW, _Action.REPAY, _Action.PAY)
_REPAYMENT_ACTIONS = (_Action.REPAY, _Action.PAY, _Action.COLLECT)
# "trả" and "ghi nợ" decide only when no other verb does: "ghi nợ: Phúc thiếu mình 85k".
_WEAK_ACTIONS = (_Action.PAY, _Action.RECORD)
_OMITTED_PERSON = Person(0, 0, Reference.OMITTED)


@dataclass(frozen=True)
class _Verb(Mention):
    action: _Action


def extract_debt(sentence: Sentence, today: date) -> DebtRecord | DebtRepaymentRecord:
    date_indexes = list_date_indexes(find_dates(sentence, today))
    amount, *other_amounts = require_amounts(sentence, date_indexes)
    value = validate_amount(amount.value)
    verbs = find_mentions(sentence, lambda start: _parse_verb(sentence, start))
    excluded_indexes = list_indexes([amount, *verbs]) | date_indexes
    for verb in sorted(verbs, key=lambda verb: verb.action in _WEAK_ACTIONS)[:_MAX_VERB_COUNT]:
        debtor, creditor = _find_parties(sentence, verb, amount, excluded_indexes)
        if debtor.reference == creditor.reference:
            continue
        direction: DebtDirection = "owe" if debtor.reference > creditor.reference else "owed"
        other = creditor if direction == "owe" else debtor
        name = _resolve_name(sentence, other, excluded_indexes)
        if not name:
            continue
        later_names = _list_later_names(sentence, amount, other_amounts) - {name}
        if later_names or sentence.contains_cue("each_person"):
            raise FieldError(Problem.SEVERAL_RECORDS)
        if verb.action in _REPAYMENT_ACTIONS:
            return DebtRepaymentRecord(value, direction, name)
        return DebtRecord(value, direction, name, _find_due_date(sentence, amount, today))
    raise FieldError(Problem.MISSING_COUNTERPARTY)


def _parse_verb(sentence: Sentence, start: int) -> _Verb | None:
    match = sentence.match_longest_cue(start, _ACTIONS_BY_CUE)
    is_name = sentence[start].text.istitle() and sentence.is_before("title", start)
    return _Verb(start, match[1], match[0]) if match and not is_name else None


def _find_parties(
    sentence: Sentence, verb: _Verb, amount: Amount, excluded_indexes: Collection[int]
) -> tuple[Person, Person]:
    """Return the debtor and the creditor."""
    subject = _find_subject(sentence, verb.start, excluded_indexes)
    target = _find_object(sentence, verb, amount, excluded_indexes)
    if verb.action is _Action.BORROW:
        # "A cho B mượn" and "A cho B 200k mượn" reverse the roles of "A mượn B".
        recipient = subject
        if amount.end == verb.start:
            recipient = _find_subject(sentence, amount.start, excluded_indexes)
        give_start = sentence.match_cue_before("lending_prefix", recipient.start)
        if recipient is not _OMITTED_PERSON and give_start is not None:
            return recipient, _find_subject(sentence, give_start, excluded_indexes)
    return (subject, target) if verb.action in _DEBTOR_ACTIONS else (target, subject)


def _find_subject(sentence: Sentence, verb_start: int, excluded_indexes: Collection[int]) -> Person:
    """Return the person whose mention ends before the verb and its adverbs."""
    end = verb_start
    while True:
        for start in range(max(end - _MAX_PERSON_TOKEN_COUNT, 0), end):
            person = parse_person(sentence, start, excluded_indexes)
            if person and person.end == end and not _is_adverb(sentence, person):
                return person
        adverb_start = sentence.match_cue_before("debt_adverb", end)
        if adverb_start is None:
            return _OMITTED_PERSON
        end = adverb_start


def _is_adverb(sentence: Sentence, person: Person) -> bool:
    """Tell "còn nợ" from "con nợ", and "mới" from a name, when diacritics are missing."""
    is_named = person.reference is Reference.NAME or sentence[person.start].text.istitle()
    return sentence.is_before("debt_adverb", person.end) and not is_named


def _find_object(
    sentence: Sentence, verb: _Verb, amount: Amount, excluded_indexes: Collection[int]
) -> Person:
    """Return the person after the verb, or after the amount as in "vay 2tr của Lan"."""
    start = verb.end
    while not sentence[start].text.istitle() and (
        end := sentence.match_cue("debt_particle", start)
    ):
        start = end
    person = parse_person(sentence, start, excluded_indexes)
    if person and person.reference is not Reference.POSSIBLE_NAME:
        return person
    if amount.start >= verb.end:
        link_end = sentence.match_cue("party_preposition", amount.end)
        following = parse_person(sentence, link_end or amount.end, excluded_indexes)
        if following and (link_end or following.reference is Reference.NAME):
            return following
    # "nợ tiền cơm" names what the money was for.
    is_purpose = start > verb.end and names_goods(sentence, range(start - 1, start + 1))
    return person if person and not is_purpose else _OMITTED_PERSON


def _resolve_name(sentence: Sentence, person: Person, excluded_indexes: Collection[int]) -> str:
    if person.reference not in (Reference.OMITTED, Reference.THIRD_PERSON):
        return person.name
    people = find_mentions(sentence, lambda start: parse_person(sentence, start, excluded_indexes))
    named = [
        other for other in people if other.reference in (Reference.NAME, Reference.INITIAL_CAPITAL)
    ]
    return min(named, key=lambda other: other.reference, default=_OMITTED_PERSON).name


def _list_later_names(sentence: Sentence, first: Amount, others: Sequence[Amount]) -> set[str]:
    """Return the names between two amounts: the "Hùng" of "cho Lan mượn 500k, Hùng 300k"."""
    if not others or sentence.text.isupper():
        return set()
    people = (parse_person(sentence, start, ()) for start in range(first.end, others[-1].start))
    return {person.name for person in people if person and person.name.istitle()}


def _find_due_date(sentence: Sentence, amount: Amount, today: date) -> date | None:
    if not sentence.contains_cue("due_marker", range(amount.end, len(sentence.tokens))):
        return None
    mentions = find_days(sentence, today, excluded_indexes=range(amount.end))
    return next((day for mention in mentions for day in mention.candidates if day >= today), None)

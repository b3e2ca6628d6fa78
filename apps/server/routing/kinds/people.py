"""Parses references to people: names, kinship terms and the user's own pronouns."""

from collections.abc import Collection
from dataclasses import dataclass
from enum import IntEnum

from routing.kinds.fields import Mention
from routing.sentence import Sentence

_MAX_NAME_WORD_COUNT = 4


class Reference(IntEnum):
    """How a person is referred to, ordered by how likely that person is the user."""

    NAME = 0
    # "nó", "he": a person who is named elsewhere in the sentence.
    THIRD_PERSON = 1
    # A keyboard capitalizes the first word of a sentence, whether or not it is a name.
    INITIAL_CAPITAL = 2
    # A lower-case word in the position of a name.
    POSSIBLE_NAME = 3
    # "em", "bác": the speaker or a relative.
    AMBIGUOUS = 4
    OMITTED = 5
    USER = 6


@dataclass(frozen=True)
class Person(Mention):
    reference: Reference
    # As typed, without a title such as "anh" or "chị".
    name: str = ""


def parse_person(
    sentence: Sentence, start: int, excluded_indexes: Collection[int]
) -> Person | None:
    if start in excluded_indexes or not sentence.is_word(start):
        return None
    title_end = sentence.match_cue("title", start)
    if title_end and _is_capitalized(sentence, title_end) and title_end not in excluded_indexes:
        return _parse_name(sentence, start, title_end, excluded_indexes)
    if _is_capitalized(sentence, start) and not sentence.is_punctuation(start - 1):
        is_name = not sentence.is_at("compound_relation", start) and sentence[start].text != "I"
        if is_name and not title_end:
            return _parse_name(sentence, start, start, excluded_indexes)
    if end := sentence.match_cue("compound_relation", start):
        return _build_person(sentence, start, end, Reference.NAME)
    if title_end and _is_possible_name(sentence, title_end, excluded_indexes):
        return _parse_name(sentence, start, title_end, excluded_indexes)
    return _parse_single_term(sentence, start, excluded_indexes)


def _parse_single_term(
    sentence: Sentence, start: int, excluded_indexes: Collection[int]
) -> Person | None:
    # Without diacritics, "Minh" at the start of a sentence is either a name or "mình".
    if sentence[start].text == "Minh" or sentence.is_at("ambiguous_pronoun", start):
        return _build_person(sentence, start, start + 1, Reference.AMBIGUOUS)
    for cue, reference in (
        ("user_pronoun", Reference.USER),
        ("third_person_pronoun", Reference.THIRD_PERSON),
        ("relation", Reference.NAME),
    ):
        if end := sentence.match_cue(cue, start):
            return _build_person(sentence, start, end, reference)
    if _is_capitalized(sentence, start) and not sentence.is_at("sentence_word", start):
        name = _parse_name(sentence, start, start, excluded_indexes)
        return _build_person(sentence, start, name.end, Reference.INITIAL_CAPITAL)
    if _is_possible_name(sentence, start, excluded_indexes):
        return _build_person(sentence, start, start + 1, Reference.POSSIBLE_NAME)
    return None


def _parse_name(
    sentence: Sentence, start: int, name_start: int, excluded_indexes: Collection[int]
) -> Person:
    end = name_start + 1
    while (
        end < name_start + _MAX_NAME_WORD_COUNT
        and end not in excluded_indexes
        and _is_capitalized(sentence, end)
    ):
        end += 1
    return Person(start, end, Reference.NAME, _format_name(sentence, range(name_start, end)))


def _build_person(sentence: Sentence, start: int, end: int, reference: Reference) -> Person:
    name_start = min(sentence.skip_cue("possessive", start), end - 1)
    return Person(start, end, reference, _format_name(sentence, range(name_start, end)))


def _format_name(sentence: Sentence, span: range) -> str:
    name = sentence.get_text(span)
    return name.title() if sentence.text.isupper() else name


def _is_capitalized(sentence: Sentence, index: int) -> bool:
    is_informative = not sentence.text.isupper() and not sentence.text.istitle()
    return sentence[index].text.istitle() and sentence.is_word(index) and is_informative


def _is_possible_name(sentence: Sentence, index: int, excluded_indexes: Collection[int]) -> bool:
    return (
        sentence.is_word(index)
        and index not in excluded_indexes
        and not sentence.is_at("sentence_word", index)
        and not sentence.is_at("user_pronoun", index)
    )

"""Finds what a question about money is about: a category, a keyword or a person."""

from collections.abc import Collection
from dataclasses import dataclass
from itertools import takewhile

from routing.lexicon import load_lexicon, load_phrase_lists
from routing.sentence import Sentence
from routing.text import fold_text
from routing.tokens import BOUNDARY_TOKEN

LEXICON_NAME = "money_questions"
_MAX_KEYWORD_WORD_COUNT = 4
_UNACCENTED_OPENERS = ("ai", "anh", "em", "tui", "tao", "xem", "coi", "cho", "danh", "bao", "t")
_FILLER_CUE_PREFIXES = (
    "question_filler",
    "topic_",
    "asks_",
    "excludes_",
    "all_time",
    "vague_day",
    "per_",
)


@dataclass(frozen=True)
class Subject:
    # With a keyword, the category that the keyword usually has.
    category: str | None = None
    keyword: str = ""
    # The keyword and its other spellings, such as "cf" for "cà phê".
    spellings: tuple[str, ...] = ()


def find_subject(sentence: Sentence, excluded_indexes: Collection[int]) -> Subject:
    filler_indexes = _list_cue_indexes(sentence, _FILLER_CUE_PREFIXES)
    masked_indexes = {*excluded_indexes, *_list_cue_indexes(sentence, ("topic_budgets",))}
    for cue in _list_cues(("category_",)):
        start = sentence.find_cue(cue)
        if (
            start is not None
            and start not in masked_indexes
            and not _is_extended(sentence, cue, start)
        ):
            return Subject(cue.removeprefix("category_"))

    words = [
        BOUNDARY_TOKEN if index in masked_indexes else sentence[index] for index in sentence.span
    ]
    matches = load_lexicon("expenses", "incomes").find_longest_phrases(words)
    # The longest phrase is the most specific: "trà sữa" in "uống mấy ly trà sữa".
    for match in sorted(matches, key=lambda match: match.start - match.end):
        start = next((i for i in range(match.start, match.end) if i not in filler_indexes), None)
        if start is not None:
            end = _find_keyword_end(sentence, match.end, masked_indexes | filler_indexes)
            return _build_subject(sentence, range(start, end), match.label.partition("_")[0])

    for start in sentence.span:
        end = _find_keyword_end(sentence, start, masked_indexes | filler_indexes)
        if end > start and sentence.is_before("keyword_marker", start):
            return _build_subject(sentence, range(start, end), None)
    return Subject()


def find_person(sentence: Sentence, excluded_indexes: Collection[int]) -> str:
    """Return the first words that are not a part of the question itself, as typed."""
    skipped_indexes = set(excluded_indexes) | {
        index
        for index in _list_cue_indexes(sentence, _FILLER_CUE_PREFIXES)
        if not _is_name(sentence, index)
    }
    spans = (
        range(start, _find_keyword_end(sentence, start, skipped_indexes)) for start in sentence.span
    )
    return sentence.get_text(next(filter(None, spans), range(0)))


def _is_name(sentence: Sentence, index: int) -> bool:
    """Return whether a capitalised word only resembles a filler, as "Minh" does "mình"."""
    text = sentence[index].text
    if not text.istitle() or text == "I":
        return False
    is_unaccented = text.isascii() and not sentence.text.isascii()
    return index > 0 or (is_unaccented and sentence[index].folded not in _UNACCENTED_OPENERS)


def _list_cues(prefixes: tuple[str, ...]) -> list[str]:
    return [cue for cue in load_phrase_lists(LEXICON_NAME) if cue.startswith(prefixes)]


def _list_cue_indexes(sentence: Sentence, prefixes: tuple[str, ...]) -> set[int]:
    cues = set(_list_cues(prefixes))
    return {
        index
        for start in sentence.span
        for cue in cues & sentence.list_cues(start)
        for index in range(start, sentence.match_cue(cue, start) or start)
    }


def _is_extended(sentence: Sentence, cue: str, start: int) -> bool:
    """Return whether the category's name runs into a longer item, as in "tiền ăn sáng"."""
    end = sentence.match_cue(cue, start) or start
    item = load_lexicon("expenses").match_longest(sentence.tokens, end - 1)
    return item is not None and item.end > (sentence.match_cue(cue, end - 1) or end)


def _find_keyword_end(sentence: Sentence, start: int, skipped_indexes: Collection[int]) -> int:
    indexes = range(start, start + _MAX_KEYWORD_WORD_COUNT)
    words = takewhile(lambda i: sentence.is_word(i) and i not in skipped_indexes, indexes)
    return start + len(list(words))


def _build_subject(sentence: Sentence, span: range, category: str | None) -> Subject:
    keyword = sentence.get_text(span)
    folded_keyword = " ".join(sentence[index].folded for index in span)
    spellings = [keyword, folded_keyword]
    for standard, variants in load_phrase_lists("teencode").items():
        if fold_text(standard) == folded_keyword:
            spellings.extend(variants)
    if len(folded_keyword) > len("bus"):
        spellings.append(folded_keyword.removesuffix("s"))
    return Subject(category, keyword, tuple(dict.fromkeys(spellings)))

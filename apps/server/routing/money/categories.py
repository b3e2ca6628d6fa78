"""Chooses the category of an item from the phrases that describe it."""

from collections.abc import Iterable, Sequence
from functools import cache, lru_cache
from typing import Literal

from rapidfuzz import process
from rapidfuzz.distance import OSA

from routing.lexicon import Lexicon, PhraseMatch, Word
from routing.sentence import Sentence
from routing.spelling import is_known_word

Direction = Literal["in", "out"]

DEFAULT_CATEGORY = "other"
_PURPOSE_RANK, _STANDARD_RANK, _FALLBACK_RANK = range(3)
_RANKS = {"purpose": _PURPOSE_RANK, "": _STANDARD_RANK, "fallback": _FALLBACK_RANK}
_MINIMUM_FUZZY_LENGTH = 5
_MAXIMUM_FUZZY_WORD_COUNT = 12


@cache
def _load_lexicon(direction: Direction) -> Lexicon:
    return Lexicon(["incomes" if direction == "in" else "expenses"])


@cache
def _list_fuzzy_targets(direction: Direction) -> list[str]:
    phrases = _load_lexicon(direction).list_folded_phrases()
    return [phrase for phrase in phrases if len(phrase) >= _MINIMUM_FUZZY_LENGTH]


def _get_rank(match: PhraseMatch) -> int:
    return _RANKS[match.label.partition("_")[2]]


def _get_category(match: PhraseMatch) -> str:
    return match.label.partition("_")[0]


def match_longest_phrase(
    words: Sequence[Word], start: int, direction: Direction = "out"
) -> PhraseMatch | None:
    matches = _load_lexicon(direction).match_phrases(words, start)
    return max(matches, key=lambda match: (match.end, match.is_exact), default=None)


def _list_matches(words: Sequence[Word], direction: Direction) -> list[PhraseMatch]:
    matches = []
    index = 0
    while index < len(words):
        match = match_longest_phrase(words, index, direction)
        if match is not None:
            matches.append(match)
        index = match.end if match else index + 1
    return matches


def _choose_match(sentence: Sentence, span: range, direction: Direction) -> PhraseMatch | None:
    matches = _list_matches(sentence.tokens[span.start : span.stop], direction)

    def rank_match(match: PhraseMatch) -> tuple[int, bool, bool]:
        start = span.start + match.start
        is_single_word = match.end - match.start == 1
        # Without diacritics, "cho" (chợ) and "qua" (quà) are more often function words.
        is_doubtful = is_single_word and not match.is_exact and sentence.is_at("plain_word", start)
        is_generic = is_single_word and sentence.is_at("generic_purchase", start)
        rank = _get_rank(match)
        return (_FALLBACK_RANK if is_doubtful else rank, is_generic, is_doubtful and rank > 1)

    return min(matches, key=rank_match, default=None)


@lru_cache(maxsize=5_000)
def _correct_phrase(folded_phrase: str, direction: Direction) -> str | None:
    if len(folded_phrase) < _MINIMUM_FUZZY_LENGTH:
        return None
    targets = _list_fuzzy_targets(direction)
    result = process.extractOne(folded_phrase, targets, scorer=OSA.distance, score_cutoff=1)
    return result[0] if result else None


def _match_misspelling(sentence: Sentence, span: range, direction: Direction) -> PhraseMatch | None:
    """Match a phrase that has a wrong diacritic, or is one edit away from a lexicon phrase."""
    indexes = [index for index in span if sentence.is_word(index)][:_MAXIMUM_FUZZY_WORD_COUNT]
    for index in indexes:
        if is_known_word(sentence[index].spelling):
            continue
        for start, end in ((index - 1, index + 1), (index, index + 2), (index, index + 1)):
            typed_phrase = " ".join(sentence[position].folded for position in range(start, end))
            if phrase := _correct_phrase(typed_phrase.strip(), direction):
                words = [Word(word, word, is_literal=False) for word in phrase.split()]
                return match_longest_phrase(words, 0, direction)
    return None


def find_category(
    sentence: Sentence, spans: Iterable[range], direction: Direction = "out"
) -> str | None:
    """Return the category that the first informative span names, or None when none does."""
    fallback = None
    for span in spans:
        match = _choose_match(sentence, span, direction)
        if match is None or _get_rank(match) == _FALLBACK_RANK:
            fallback = fallback or match
            match = _match_misspelling(sentence, span, direction)
        if match is not None and _get_rank(match) != _FALLBACK_RANK:
            return _get_category(match)
        fallback = fallback or match
    return _get_category(fallback) if fallback else None


def names_goods(sentence: Sentence, span: range) -> bool:
    """Return whether span names something that people pay for."""
    match = _choose_match(sentence, span, "out")
    return match is not None and _get_rank(match) != _FALLBACK_RANK

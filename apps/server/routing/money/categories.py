"""Chooses the category of an item from the phrases that describe it."""

from collections.abc import Collection, Sequence
from functools import cache, lru_cache
from typing import Literal

from rapidfuzz import process
from rapidfuzz.distance import OSA

from routing.lexicon import Lexicon, PhraseMatch, Word, load_lexicon
from routing.sentence import Sentence
from routing.spelling import is_known_word
from routing.tokens import BOUNDARY_TOKEN

Direction = Literal["in", "out"]

DEFAULT_CATEGORY = "other"
# The precedence of a phrase, by the suffix of its lexicon key. The lowest wins.
_RANKS = {"purpose": 0, "": 1, "fallback": 2, "guess": 2, "generic": 3}
_FALLBACK_RANK = _RANKS["fallback"]
_NEUTRAL_LABEL = "neutral"
_FUNCTION_WORD_CUES = ("plain_word", "frequent_word", "classifier", "leading_filler")
_MIN_FUZZY_LENGTH = 5
_MAX_FUZZY_WORD_COUNT = 12
_MAX_FUZZY_SPAN_COUNT = 2


def _load_lexicon(direction: Direction) -> Lexicon:
    return load_lexicon("incomes" if direction == "in" else "expenses")


@cache
def _list_fuzzy_targets(direction: Direction) -> list[str]:
    phrases = _load_lexicon(direction).folded_phrases
    return [phrase for phrase in phrases if len(phrase) >= _MIN_FUZZY_LENGTH]


def _get_rank(match: PhraseMatch) -> int:
    return _RANKS[match.label.partition("_")[2]]


def _get_category(match: PhraseMatch) -> str:
    return match.label.partition("_")[0]


def match_longest_phrase(
    words: Sequence[Word], start: int, direction: Direction = "out"
) -> PhraseMatch | None:
    match = _load_lexicon(direction).match_longest(words, start)
    return match if match and match.label != _NEUTRAL_LABEL else None


def _choose_match(
    sentence: Sentence, span: range, direction: Direction, excluded: Collection[int] = ()
) -> PhraseMatch | None:
    """Return the most informative phrase of span. Its positions are relative to span."""
    words = [BOUNDARY_TOKEN if index in excluded else sentence[index] for index in span]
    phrases = (
        _prefer_object(sentence, words, match, span.start, direction)
        for match in _load_lexicon(direction).find_longest_phrases(words)
    )
    matches = [
        ranked_match
        for match in phrases
        if match.label != _NEUTRAL_LABEL
        and (ranked_match := _demote_ambiguous_match(sentence, match, span.start + match.start))
    ]

    def rank_match(match: PhraseMatch) -> tuple[int, bool]:
        return _get_rank(match), match.end - match.start == 1 and not match.is_exact

    return min(matches, key=rank_match, default=None)


def _prefer_object(
    sentence: Sentence, words: Sequence[Word], match: PhraseMatch, offset: int, direction: Direction
) -> PhraseMatch:
    """Read "mua vàng mã" as "vàng mã", although "mua vàng" is a phrase and starts earlier."""
    if match.end - match.start < 2 or not sentence.is_at("counting_verb", offset + match.start):
        return match
    following = match_longest_phrase(words, match.start + 1, direction)
    return following if following and following.end > match.end else match


def _demote_ambiguous_match(
    sentence: Sentence, match: PhraseMatch, index: int
) -> PhraseMatch | None:
    """Demote a word without diacritics that may be a function word, as "cua" and "cai" may.

    It names goods only in a noun's position: before the price, or after a verb or a measure.
    """
    is_guess = match.end - match.start == 1 and not match.is_exact
    if not is_guess or not any(sentence.is_at(cue, index) for cue in _FUNCTION_WORD_CUES):
        return match
    is_final = not sentence.is_word(index + 1) or sentence.is_at("price_link", index + 1)
    is_object = any(sentence.is_before(cue, index) for cue in ("counting_verb", "measure"))
    if is_final or (is_object and not sentence.is_at("classifier", index)):
        return match._replace(label=f"{_get_category(match)}_guess")
    return None


@lru_cache(maxsize=5_000)
def _correct_phrase(folded_phrase: str, direction: Direction) -> str | None:
    if len(folded_phrase) < _MIN_FUZZY_LENGTH:
        return None
    # Short Vietnamese phrases are one edit away from many unrelated ones.
    is_distinctive = len(folded_phrase) >= (9 if " " in folded_phrase else 6)
    result = process.extractOne(
        folded_phrase,
        _list_fuzzy_targets(direction),
        scorer=OSA.distance,
        score_cutoff=1 if is_distinctive else 0,
    )
    return result[0] if result else None


def _match_misspelling(sentence: Sentence, span: range, direction: Direction) -> PhraseMatch | None:
    """Match a phrase that has a wrong diacritic, or is one edit away from a lexicon phrase."""
    indexes = [index for index in span if sentence.is_word(index)][:_MAX_FUZZY_WORD_COUNT]
    for index in indexes:
        if is_known_word(sentence[index].spelling):
            continue
        for start, end in ((index - 1, index + 1), (index, index + 1), (index, index + 2)):
            typed_phrase = " ".join(sentence[position].folded for position in range(start, end))
            if phrase := _correct_phrase(typed_phrase.strip(), direction):
                words = [Word(word, word, is_literal=False) for word in phrase.split()]
                return match_longest_phrase(words, 0, direction)
    return None


def find_category(
    sentence: Sentence,
    spans: Sequence[range],
    direction: Direction = "out",
    excluded: Collection[int] = (),
) -> str | None:
    """Return the category that the first informative span names, or None when none does."""
    matches = [
        match for span in spans if (match := _choose_match(sentence, span, direction, excluded))
    ]
    best = next((match for match in matches if _get_rank(match) < _FALLBACK_RANK), None)
    for span in spans[:_MAX_FUZZY_SPAN_COUNT]:
        best = best or _match_misspelling(sentence, span, direction)
    best = best or min(matches, key=_get_rank, default=None)
    return _get_category(best) if best else None


def names_goods(sentence: Sentence, span: range) -> bool:
    """Return whether span names something that people pay for."""
    match = _choose_match(sentence, span, "out")
    return match is not None and _get_rank(match) < _FALLBACK_RANK

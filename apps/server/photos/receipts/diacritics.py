"""Restores the diacritics and spaces that the recognizer drops from item and merchant names."""

import re
from collections import defaultdict
from collections.abc import Iterable
from functools import cache, reduce

from photos.receipts.vocabulary import build_match_key, load_vocabulary
from routing.lexicon import load_phrase_lists

_MAX_PHRASE_WORD_COUNT = 4
# A shorter key occurs by chance inside other words.
_MIN_EMBEDDED_KEY_LENGTH = 6
# A 6, 8 or & after a letter is a misread vowel, unless it begins a number.
_WORD = r"[^\W\d_]+(?:[68&](?!\d)[^\W\d_]*)?"
_WORD_SEQUENCE = re.compile(rf"(?<!\w){_WORD}(?: {_WORD})*(?!\w)")
_MISSING_SPACE = re.compile(r"(?<=[a-z]{2})(?=[A-Z]|\d\d)")


class _Speller:
    """Both mappings are by match key. leading_spellings apply only at the start of a name."""

    def __init__(self, spellings: dict[str, str], leading_spellings: dict[str, str]) -> None:
        self._spellings = spellings
        self._first_spellings = spellings | leading_spellings
        keys = [
            key
            for key, phrase in spellings.items()
            if " " in phrase and len(key) >= _MIN_EMBEDDED_KEY_LENGTH
        ]
        # Fewer than three following letters can be the end of the phrase's last syllable.
        self._embedded_phrase = re.compile(
            rf"({'|'.join(sorted(keys, key=len, reverse=True))})(?=[a-z]{{3}}|\d|\b)", re.IGNORECASE
        )

    def restore_name(self, name: str) -> str:
        """Replace each known phrase, the longest first, and leave the rest as it was read."""
        parts = filter(None, self._embedded_phrase.split(name))
        spaced_name = reduce(_join_parts, parts, "")
        return _WORD_SEQUENCE.sub(self._restore_word_sequence, spaced_name)

    def _restore_word_sequence(self, match: re.Match[str]) -> str:
        words = match[0].split()
        restored_phrases: list[str] = []
        while words:
            starts_name = match.start() == 0 and not restored_phrases
            spellings = self._first_spellings if starts_name else self._spellings
            word_count, phrase = _restore_first_phrase(words, spellings)
            restored_phrases.append(phrase)
            words = words[word_count:]
        return " ".join(restored_phrases)


def restore_item_name(name: str) -> str:
    return _load_item_speller().restore_name(_MISSING_SPACE.sub(" ", name))


def restore_merchant_name(name: str) -> str:
    return _load_merchant_speller().restore_name(name)


def _join_parts(left: str, right: str) -> str:
    return f"{left} {right}" if left[-1:].isalnum() and right[0].isalnum() else left + right


def _restore_first_phrase(words: list[str], spellings: dict[str, str]) -> tuple[int, str]:
    for word_count in range(min(len(words), _MAX_PHRASE_WORD_COUNT), 0, -1):
        text = " ".join(words[:word_count])
        if spelling := spellings.get(build_match_key(text)):
            if text.isupper():
                return word_count, spelling.upper()
            return word_count, spelling.capitalize() if text[0].isupper() else spelling
    return 1, words[0]


@cache
def _load_item_speller() -> _Speller:
    phrases_by_key: dict[str, set[str]] = defaultdict(set)
    for phrases in load_phrase_lists("expenses").values():
        # A single syllable has too many possible spellings.
        for phrase in (phrase.lstrip("=") for phrase in phrases if " " in phrase):
            if phrase.replace(" ", "").isalpha():
                phrases_by_key[build_match_key(phrase)].add(phrase)
    spellings = {key: phrases.pop() for key, phrases in phrases_by_key.items() if len(phrases) == 1}
    lists = load_vocabulary("items")
    return _Speller(
        spellings | _index_phrases(lists["spellings"]), _index_phrases(lists["leading_spellings"])
    )


@cache
def _load_merchant_speller() -> _Speller:
    return _Speller(_index_phrases(load_vocabulary("merchants")["spellings"]), {})


def _index_phrases(phrases: Iterable[str]) -> dict[str, str]:
    return {build_match_key(phrase): phrase for phrase in phrases}

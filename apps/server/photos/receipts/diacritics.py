"""Restores the diacritics that the recognizer drops from the names of common goods."""

import re
from collections import defaultdict
from functools import cache

from photos.receipts.vocabulary import build_match_key, load_vocabulary
from routing.lexicon import load_phrase_lists

_MAX_PHRASE_WORD_COUNT = 4
# A 6, 8 or & after a letter is a misread vowel, unless it begins a number.
_WORD = r"[^\W\d_]+(?:[68&](?!\d)[^\W\d_]*)?"
_WORD_SEQUENCE = re.compile(rf"(?<!\w){_WORD}(?: {_WORD})*(?!\w)")
_MISSING_SPACE = re.compile(r"(?<=[a-z]{2})(?=[A-Z]|\d\d)")


def restore_diacritics(name: str) -> str:
    """Replace each known phrase, the longest first, and leave the rest of name as it was read."""
    return _WORD_SEQUENCE.sub(_restore_word_sequence, _MISSING_SPACE.sub(" ", name))


def _restore_word_sequence(match: re.Match[str]) -> str:
    words = match[0].split()
    restored_phrases: list[str] = []
    while words:
        starts_name = match.start() == 0 and not restored_phrases
        word_count, phrase = _restore_first_phrase(words, _load_spellings(starts_name))
        restored_phrases.append(phrase)
        words = words[word_count:]
    return " ".join(restored_phrases)


def _restore_first_phrase(words: list[str], spellings: dict[str, str]) -> tuple[int, str]:
    for word_count in range(min(len(words), _MAX_PHRASE_WORD_COUNT), 0, -1):
        text = " ".join(words[:word_count])
        if spelling := spellings.get(build_match_key(text)):
            if text.isupper():
                return word_count, spelling.upper()
            return word_count, spelling.capitalize() if text[0].isupper() else spelling
    return 1, words[0]


@cache
def _load_spellings(starts_name: bool) -> dict[str, str]:
    phrases_by_key: dict[str, set[str]] = defaultdict(set)
    for phrases in load_phrase_lists("expenses").values():
        # A single syllable has too many possible spellings.
        for phrase in (phrase.lstrip("=") for phrase in phrases if " " in phrase):
            if phrase.replace(" ", "").isalpha():
                phrases_by_key[build_match_key(phrase)].add(phrase)
    spellings = {key: phrases.pop() for key, phrases in phrases_by_key.items() if len(phrases) == 1}
    lists = load_vocabulary("items")
    preferred_spellings = lists["spellings"] + (lists["leading_spellings"] if starts_name else [])
    return spellings | {build_match_key(phrase): phrase for phrase in preferred_spellings}

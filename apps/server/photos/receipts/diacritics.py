"""Restores the diacritics that the recognizer drops from the names of common goods."""

import re
from collections import defaultdict
from functools import cache

from photos.receipts.vocabulary import build_match_key, load_vocabulary
from routing.lexicon import load_phrase_lists

_MAX_PHRASE_WORD_COUNT = 4
# A digit between letters is a misread vowel; any other is a size or a code.
_WORD = re.compile(r"[^\W\d_]+(?:[68&][^\W\d_]+)?")


def restore_diacritics(name: str) -> str:
    """Replace each known phrase, the longest first, and leave the rest of name as it was read."""
    words = name.split()
    restored_words: list[str] = []
    while words:
        word_count, text = _restore_leading_phrase(words)
        restored_words.append(text)
        words = words[word_count:]
    return " ".join(restored_words)


def _restore_leading_phrase(words: list[str]) -> tuple[int, str]:
    for word_count in range(min(len(words), _MAX_PHRASE_WORD_COUNT), 0, -1):
        text = " ".join(words[:word_count])
        spelling = _load_spellings().get(build_match_key(text))
        if spelling and all(_WORD.fullmatch(word) for word in words[:word_count]):
            if text.isupper():
                return word_count, spelling.upper()
            return word_count, spelling.capitalize() if text[0].isupper() else spelling
    return 1, words[0]


@cache
def _load_spellings() -> dict[str, str]:
    phrases_by_key: dict[str, set[str]] = defaultdict(set)
    for phrases in load_phrase_lists("expenses").values():
        # A single syllable has too many possible spellings.
        for phrase in (phrase.lstrip("=") for phrase in phrases if " " in phrase):
            if phrase.replace(" ", "").isalpha():
                phrases_by_key[build_match_key(phrase)].add(phrase)
    spellings = {key: phrases.pop() for key, phrases in phrases_by_key.items() if len(phrases) == 1}
    preferred_spellings = load_vocabulary("items")["spellings"]
    return spellings | {build_match_key(phrase): phrase for phrase in preferred_spellings}

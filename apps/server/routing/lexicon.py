"""Loads the word lists of routing/lexicons and matches their phrases against words."""

import re
import tomllib
import unicodedata
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from functools import cache, lru_cache
from operator import attrgetter
from pathlib import Path
from typing import NamedTuple

from routing.text import fold_text

_LEXICON_DIRECTORY = Path(__file__).parent / "lexicons"
_PHRASE_SEPARATOR = re.compile(r",\s|\n")
_PHRASE_WORD = re.compile(r"\d+|[^\W\d_]+|\S")
_TONE_MARK = re.compile("[\u0300\u0301\u0303\u0309\u0323]")
_EXACT_PREFIX = "="


@dataclass(frozen=True, slots=True)
class Word:
    spelling: str
    folded: str
    # True when the word can only stand for itself: "cho" is not "chợ" in a text with diacritics.
    is_literal: bool


class PhraseMatch(NamedTuple):
    label: str
    start: int
    end: int
    # False when the match assumes diacritics that the user did not type.
    is_exact: bool
    spellings: tuple[str, ...]


class _Phrase(NamedTuple):
    label: str
    spellings: tuple[str, ...]
    requires_diacritics: bool


@dataclass(slots=True)
class _TrieNode:
    children_by_folded_word: dict[str, "_TrieNode"] = field(default_factory=dict)
    phrases: list[_Phrase] = field(default_factory=list)


def split_tone(word: str) -> tuple[str, str]:
    """Return the lower-case word without its tone mark, and the combining tone mark."""
    decomposed = unicodedata.normalize("NFD", word.lower())
    toneless = unicodedata.normalize("NFC", _TONE_MARK.sub("", decomposed))
    return toneless, "".join(_TONE_MARK.findall(decomposed))


@lru_cache(maxsize=20_000)
def build_spelling(word: str) -> str:
    """Return a key that is equal for both tone placements, as in "hoà" and "hòa"."""
    return "".join(split_tone(word))


@cache
def load_phrase_lists(name: str) -> Mapping[str, tuple[str, ...]]:
    """Return the comma-separated phrases of every key of lexicons/<name>.toml."""
    document = tomllib.loads((_LEXICON_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))
    return {
        label: tuple(filter(None, (part.strip(" ,") for part in _PHRASE_SEPARATOR.split(text))))
        for label, text in document.items()
    }


def split_phrase(phrase: str) -> list[str]:
    return _PHRASE_WORD.findall(phrase.removeprefix(_EXACT_PREFIX) or phrase)


class Lexicon:
    """The labelled phrases of some lexicon files.

    A word typed without diacritics matches a phrase that has them, unless the phrase is prefixed
    with "=" or all of the typed words are literal.
    """

    def __init__(self, file_names: Iterable[str]) -> None:
        self._root = _TrieNode()
        self.folded_phrases: list[str] = []
        for file_name in file_names:
            for label, phrases in load_phrase_lists(file_name).items():
                for phrase in phrases:
                    self._add_phrase(label, phrase)

    def _add_phrase(self, label: str, phrase: str) -> None:
        words = split_phrase(phrase)
        folded_words = [fold_text(word) for word in words]
        node = self._root
        for word in folded_words:
            node = node.children_by_folded_word.setdefault(word, _TrieNode())
        if not node.phrases:
            self.folded_phrases.append(" ".join(folded_words))
        spellings = tuple(map(build_spelling, words))
        node.phrases.append(_Phrase(label, spellings, phrase.startswith(_EXACT_PREFIX)))

    def match_longest(self, words: Sequence[Word], start: int) -> PhraseMatch | None:
        matches = self.match_phrases(words, start)
        return max(matches, key=attrgetter("end", "is_exact")) if matches else None

    def find_longest_phrases(self, words: Sequence[Word]) -> Iterator[PhraseMatch]:
        """Yield non-overlapping phrases from left to right, each as long as possible."""
        index = 0
        while index < len(words):
            match = self.match_longest(words, index)
            if match is not None:
                yield match
            index = match.end if match else index + 1

    def match_phrases(self, words: Sequence[Word], start: int) -> list[PhraseMatch]:
        """Return the phrases that begin at words[start], shortest first."""
        matches = []
        children = self._root.children_by_folded_word
        spellings: tuple[str, ...] = ()
        is_literal = True
        for end in range(start + 1, len(words) + 1):
            word = words[end - 1]
            node = children.get(word.folded)
            if node is None:
                break
            children = node.children_by_folded_word
            spellings += (word.spelling,)
            is_literal = is_literal and word.is_literal
            for phrase in node.phrases:
                is_exact = phrase.spellings == spellings
                if is_exact or (not is_literal and _matches_when_folded(phrase, words[start:end])):
                    matches.append(
                        PhraseMatch(phrase.label, start, end, is_exact, phrase.spellings)
                    )
        return matches


@cache
def load_lexicon(*file_names: str) -> Lexicon:
    return Lexicon(file_names)


def _matches_when_folded(phrase: _Phrase, words: Sequence[Word]) -> bool:
    return not phrase.requires_diacritics and all(
        word.spelling in (spelling, word.folded)
        for word, spelling in zip(words, phrase.spellings, strict=True)
    )

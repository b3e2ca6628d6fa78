"""The word lists in data/, and search in them from either language."""

import csv
import re
import unicodedata
from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import cache

from routing.text import fold_text
from vocabulary.inflections import DATA_DIRECTORY, list_forms
from vocabulary.models import PartOfSpeech, VocabularyLevel

_PARTS_OF_SPEECH = {
    "n": PartOfSpeech.NOUN,
    "v": PartOfSpeech.VERB,
    "adj": PartOfSpeech.ADJECTIVE,
    "adv": PartOfSpeech.ADVERB,
    "conj": PartOfSpeech.CONJUNCTION,
    "prep": PartOfSpeech.PREPOSITION,
}
_USAGE_NOTE = re.compile(r" ?\(.*?\)")
_ARTICLE = re.compile(r"^(an?|the|to) ")
_CLASSIFIER = re.compile(r"^(cái|cai|con|chiếc|chiec|quả|qua|trái|trai|sự|su|củ|cu) ")


@dataclass(frozen=True)
class Entry:
    word: str
    level: str
    part_of_speech: str
    # Comma-separated senses; parentheses hold a usage note.
    meaning: str
    example: str
    translation: str


@cache
def load_level(level: str) -> list[Entry]:
    """Return the entries of level in teaching order."""
    with (DATA_DIRECTORY / f"{level}.psv").open(encoding="utf-8", newline="") as file:
        return [
            Entry(word, level, _PARTS_OF_SPEECH[abbreviation], meaning, example, translation)
            for word, abbreviation, meaning, example, translation in csv.reader(file, delimiter="|")
        ]


def list_entries() -> list[Entry]:
    return [entry for level in VocabularyLevel.values for entry in load_level(level)]


def find_entries(term: str, *, is_to_english: bool, has_diacritics: bool) -> list[Entry]:
    """Return the entries for term, which is in lower case.

    is_to_english decides a term that exists in both languages. has_diacritics describes the
    sentence around term: with diacritics "mua" is "buy", and without them it is also "rain".
    """
    if is_to_english:
        return _find_by_meaning(term, has_diacritics) or _find_by_word(term)
    # An unknown English word such as "do" must not match the folded form of "đổ".
    may_be_english = term.isascii() and " " not in term
    return _find_by_word(term) or ([] if may_be_english else _find_by_meaning(term, has_diacritics))


def _find_by_word(term: str) -> list[Entry]:
    index = _build_index(_list_word_keys)
    word = term if term in index else _ARTICLE.sub("", term)
    entries = index.get(word, [])
    return [entry for entry in entries if entry.word == word] or entries


def _find_by_meaning(term: str, has_diacritics: bool) -> list[Entry]:
    for sense in (term, _CLASSIFIER.sub("", term)):
        exact_entries = _build_index(_list_meaning_keys).get(_build_sense_key(sense), [])
        if exact_entries and has_diacritics:
            return exact_entries
        entries = [*exact_entries, *_build_index(_list_folded_meaning_keys).get(sense, [])]
        if entries:
            return list(dict.fromkeys(entries))
    return []


def _list_word_keys(entry: Entry) -> list[str]:
    return list_forms(entry.word, entry.part_of_speech)


def _list_meaning_keys(entry: Entry) -> list[str]:
    senses = _USAGE_NOTE.sub("", entry.meaning).lower().split(", ")
    senses += [_CLASSIFIER.sub("", sense) for sense in senses if sense.startswith(("cái ", "sự "))]
    return [_build_sense_key(sense) for sense in senses]


def _list_folded_meaning_keys(entry: Entry) -> list[str]:
    return [fold_text(key) for key in _list_meaning_keys(entry)]


def _build_sense_key(sense: str) -> str:
    """Return a key that ignores which vowel carries the tone mark, so "hoá" equals "hóa"."""
    syllables = unicodedata.normalize("NFD", sense).split()
    return " ".join("".join(sorted(syllable, key=unicodedata.combining)) for syllable in syllables)


@cache
def _build_index(list_keys: Callable[[Entry], Iterable[str]]) -> dict[str, list[Entry]]:
    index = defaultdict(list)
    for entry in list_entries():
        for key in set(list_keys(entry)):
            index[key].append(entry)
    return dict(index)

"""Generates the inflected forms of a dictionary word."""

import re
from functools import cache
from pathlib import Path

from vocabulary.models import PartOfSpeech

DATA_DIRECTORY = Path(__file__).parent / "data"

_CONSONANT_Y = re.compile("[^aeiou]y$")
_SHORT_FINAL_SYLLABLE = re.compile("([^aeiou]|qu)[aeiou][bdglmnprt]$")
_SUFFIXES: dict[str, tuple[str, ...]] = {
    PartOfSpeech.NOUN: ("s",),
    PartOfSpeech.VERB: ("s", "ed", "ing"),
    PartOfSpeech.ADJECTIVE: ("er", "est"),
}


def list_forms(word: str, part_of_speech: str) -> list[str]:
    """Return word and its forms. A phrasal verb inflects its first word, other phrases the last."""
    parts = word.split()
    index = 0 if part_of_speech == PartOfSpeech.VERB else len(parts) - 1
    base = parts[index]
    forms = [base, *_load_irregular_forms().get(base, [])]
    for suffix in _SUFFIXES.get(part_of_speech, ()):
        forms += _append_suffix(base, suffix)
    return [" ".join([*parts[:index], form, *parts[index + 1 :]]) for form in forms]


def find_form(word: str, part_of_speech: str, sentence: str) -> str:
    """Return the form of word as sentence spells it, or "" if sentence has none."""
    forms = "|".join(map(re.escape, list_forms(word, part_of_speech)))
    match = re.search(rf"\b(?:{forms})\b", sentence, re.IGNORECASE)
    return match[0] if match else ""


def _append_suffix(base: str, suffix: str) -> list[str]:
    if _CONSONANT_Y.search(base) and suffix != "ing":
        return [base[:-1] + ("ies" if suffix == "s" else f"i{suffix}")]
    if suffix == "s":
        return [base + ("es" if base.endswith(("s", "x", "z", "ch", "sh")) else "s")]
    if base.endswith("e") and not (base.endswith("ee") and suffix == "ing"):
        return [base[:-1] + suffix]
    if _SHORT_FINAL_SYLLABLE.search(base):
        # Doubling depends on stress, which the spelling does not show, so both are accepted.
        return [base + suffix, base + base[-1] + suffix]
    return [base + suffix]


@cache
def _load_irregular_forms() -> dict[str, list[str]]:
    lines = (DATA_DIRECTORY / "irregular_forms.txt").read_text(encoding="utf-8").splitlines()
    return {base: forms for base, *forms in map(str.split, lines)}

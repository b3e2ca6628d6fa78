"""Restores standard words from teencode, stretched letters and undecoded Telex keystrokes."""

import re
from functools import cache, lru_cache

from routing.lexicon import build_spelling, load_phrase_lists, split_phrase, split_tone
from routing.text import fold_text

CUE_FILE_NAMES = ("numbers", "dates", "prices", "directions", "intents", "fillers", "compounds")
CATEGORY_FILE_NAMES = ("expenses", "incomes")

_TELEX_LETTERS = str.maketrans(
    {"ă": "aw", "â": "aa", "đ": "dd", "ê": "ee", "ô": "oo", "ơ": "ow", "ư": "uw"}
)
_TELEX_TONES = {"\u0301": "s", "\u0300": "f", "\u0309": "r", "\u0303": "x", "\u0323": "j", "": ""}
_FINAL_CONSONANTS = re.compile(r"(?:ch|ng|nh|[cmnpt])?$")
_STRETCHED_ENDING = re.compile(r"(.)\1+$")
_SYLLABLE = re.compile(
    r"(?:ngh?|[cgknpt]h|tr|qu|[bcdghklmnprstvx])?[aeiouy]{1,3}(?:ch|n[gh]|[cmnpt])?"
)


def is_syllable(folded_word: str) -> bool:
    """Return whether folded_word has the form of a Vietnamese syllable."""
    return _SYLLABLE.fullmatch(folded_word) is not None


@cache
def load_vocabulary() -> frozenset[str]:
    """Return the spelling of every word of the lexicons."""
    return frozenset(
        build_spelling(word)
        for file_name in (*CUE_FILE_NAMES, *CATEGORY_FILE_NAMES)
        for phrases in load_phrase_lists(file_name).values()
        for phrase in phrases
        for word in split_phrase(phrase)
    )


@cache
def _load_known_forms() -> frozenset[str]:
    return load_vocabulary() | frozenset(map(fold_text, load_vocabulary()))


def is_known_word(spelling: str) -> bool:
    """Return whether spelling is a word of the lexicons, with or without its diacritics."""
    return spelling in _load_known_forms()


@cache
def _load_teencode() -> dict[str, tuple[str, ...]]:
    return {
        build_spelling(variant): tuple(map(build_spelling, standard.split()))
        for standard, variants in load_phrase_lists("teencode").items()
        for variant in variants
    }


def _list_telex_forms(spelling: str) -> set[str]:
    letters, tone = split_tone(spelling)
    keys = letters.translate(_TELEX_LETTERS)
    tone_key = _TELEX_TONES.get(tone, "")
    forms = {keys + tone_key, _FINAL_CONSONANTS.sub(rf"{tone_key}\g<0>", keys, count=1)}
    return forms | {form.replace("uwow", "uow") for form in forms} | {letters + tone_key}


@cache
def _load_telex_forms() -> dict[str, str]:
    return {
        form: spelling
        for spelling in sorted(load_vocabulary())
        for form in _list_telex_forms(spelling)
        if form != split_tone(spelling)[0]
    }


@lru_cache(maxsize=20_000)
def correct_word(word: str) -> tuple[str, ...]:
    """Return the spellings of the standard words that word stands for, or its own spelling."""
    spelling = build_spelling(word)
    letters, tone = split_tone(word)
    teencode = _load_teencode()
    if spelling in teencode:
        return teencode[spelling]
    if is_known_word(spelling):
        return (spelling,)
    if spelling in _load_telex_forms():
        return (_load_telex_forms()[spelling],)
    unstretched = _STRETCHED_ENDING.sub(r"\1", letters) + tone
    with_final_ng = re.sub("(?<!n)g$", "ng", letters) + tone
    for candidate in (unstretched, _STRETCHED_ENDING.sub("", letters) + tone, with_final_ng):
        if is_known_word(candidate):
            return (candidate,)
    return teencode.get(unstretched, (spelling,))

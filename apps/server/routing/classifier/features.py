"""Turns a sentence into named features. Training and inference share this module."""

import re
from itertools import pairwise

from routing.text import fold_text, normalize_text

# Each group is scaled to unit length, so that character n-grams do not outweigh words.
FeatureGroups = tuple[set[str], ...]

CHARACTER_NGRAM_SIZES = (3, 4, 5)
TOKEN_PATTERN = re.compile(r"\d+(?:[.,:/]\d+)*(?:[^\W_]+)?|[^\W\d_]+|[?:+*/=%$^×÷-]")
NUMBER_SHAPES = (
    ("<time>", re.compile(r"\d{1,2}(?:[hg]\d{0,2}p?|:\d\d\w*|[ap]m)")),
    ("<date>", re.compile(r"\d{1,2}/\d{1,2}(?:/\d{2,4})?")),
    ("<amount>", re.compile(r"[\d.,]+(?:k|tr|m|n|ng|d|vnd|ty|cu|trieu|nghin|ngan)(?:\d+k?)?")),
    ("<amount>", re.compile(r"\d{1,3}(?:[.,]\d{3})+|\d{2,}000")),
    ("<number>", re.compile(r"[\d.,]+")),
)


def extract_features(text: str) -> FeatureGroups:
    words = TOKEN_PATTERN.findall(normalize_text(text).lower())
    terms = [_build_term(word) for word in words]
    accented_words = {f"a {word}" for word in words if word.isalpha() and not word.isascii()}
    return (
        {f"w {term}" for term in terms} | accented_words,
        {f"b {left} {right}" for left, right in pairwise(["^", *terms, "$"])},
        _extract_character_ngrams(terms),
    )


def _build_term(word: str) -> str:
    folded = fold_text(word)
    if not folded[:1].isdigit():
        return folded
    return next((name for name, shape in NUMBER_SHAPES if shape.fullmatch(folded)), "<code>")


def _extract_character_ngrams(terms: list[str]) -> set[str]:
    padded_terms = [f" {term} " for term in terms if term.isalpha()]
    return {
        f"c {term[start : start + size]}"
        for term in padded_terms
        for size in CHARACTER_NGRAM_SIZES
        for start in range(len(term) - size + 1)
    }

import tomllib
from collections.abc import Iterable
from functools import cache
from pathlib import Path

from routing.text import build_item_key

DATA_DIRECTORY = Path(__file__).parent / "data"
PHRASES = tomllib.loads((DATA_DIRECTORY / "phrases.toml").read_text(encoding="utf-8"))
GENRE_PHRASES: dict[str, list[str]] = PHRASES["genres"]


@cache
def _fold_phrase(phrase: str) -> list[str]:
    return build_item_key(phrase).split()


def match_phrase(words: list[str], phrases: Iterable[str]) -> int:
    """Return the word count of the longest phrase that the folded words start with, or 0."""
    candidates = map(_fold_phrase, phrases)
    return max((len(phrase) for phrase in candidates if words[: len(phrase)] == phrase), default=0)


def contains_phrase(text: str, phrases: Iterable[str]) -> bool:
    padded_text = f" {build_item_key(text)} "
    return any(f" {build_item_key(phrase)} " in padded_text for phrase in phrases)


def get_genre_name(genre: str, locale: str) -> str:
    return GENRE_PHRASES[genre][0 if locale == "vi" else 1]


def find_named_genre(query: str) -> str | None:
    """Return the genre that the whole of query names."""
    key = build_item_key(query)
    genres = (
        name for name, phrases in GENRE_PHRASES.items() if key in map(build_item_key, phrases)
    )
    return next(genres, None)

"""Searches the bundled suggestions, and gives them sample ratings."""

from dataclasses import replace

from dev.sources import SAMPLE_SOURCE_NAME
from leisure.suggestions import list_bundled_works
from leisure.works import Catalog, Rating, Work
from routing.text import build_item_key


def search_films(*, query: str, locale: str) -> list[Work]:
    return _search_bundled_works(Catalog.FILMS, query, locale, scale=10)


def search_books(*, query: str, locale: str) -> list[Work]:
    return _search_bundled_works(Catalog.BOOKS, query, locale, scale=5)


def _search_bundled_works(catalog: str, query: str, locale: str, scale: int) -> list[Work]:
    key = build_item_key(query)
    matching_ids = {
        work.id
        for title_locale in ("vi", "en")
        for work in list_bundled_works(catalog=catalog, locale=title_locale)
        if key in build_item_key(f"{work.title} {work.author}")
    }
    return [
        replace(
            work,
            source_name=SAMPLE_SOURCE_NAME,
            rating=Rating(round(scale * (0.71 + index % 5 * 0.04), 1), scale),
        )
        for index, work in enumerate(list_bundled_works(catalog=catalog, locale=locale))
        if work.id in matching_ids
    ]

"""Searches Open Library, and Wikidata for the many Vietnamese books that it lacks."""

import logging
import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from typing import Any
from urllib.parse import quote

from leisure.clients.wikidata import RESULT_COUNT, search_works
from leisure.works import Rating, Work, shorten_synopsis
from sources.errors import SourceError, reject_unexpected_shape
from sources.http import fetch_url

logger = logging.getLogger(__name__)

SOURCE_NAME = "Open Library"
BASE_URL = "https://openlibrary.org"
SEARCH_TIMEOUT_SECONDS = 5.0
# Each synopsis is a request of its own, and Open Library allows three a second.
SYNOPSIS_COUNT = 3
# Literary work, written work and book.
BOOK_CLASS_IDS = ("Q7725634", "Q47461344", "Q571")


def search_books(*, query: str, locale: str) -> list[Work]:
    try:
        works = _search_open_library(query)
    except SourceError as error:
        logger.warning("Searching Wikidata for books instead: %s", error)
        works = []
    return works or search_works(query=query, locale=locale, class_ids=BOOK_CLASS_IDS)


def _search_open_library(query: str) -> list[Work]:
    response = fetch_url(
        f"{BASE_URL}/search.json",
        parameters={
            # Lower-case words without punctuation cannot form a Solr operator.
            "q": " ".join(re.findall(r"[^\W_]+", query.lower())),
            "limit": RESULT_COUNT,
            "fields": "key,title,author_name,first_publish_year,ratings_average",
        },
        timeout_seconds=SEARCH_TIMEOUT_SECONDS,
    )
    with reject_unexpected_shape(response.host):
        documents = response.parse_json()["docs"]
        works = [_build_work(document) for document in documents if document.get("title")]
    with ThreadPoolExecutor(SYNOPSIS_COUNT) as executor:
        return [*executor.map(_add_synopsis, works[:SYNOPSIS_COUNT]), *works[SYNOPSIS_COUNT:]]


def _build_work(document: dict[str, Any]) -> Work:
    work_id = document["key"].removeprefix("/works/")
    year, rating = document.get("first_publish_year"), document.get("ratings_average")
    return Work(
        id=work_id,
        title=str(document["title"]),
        source_name=SOURCE_NAME,
        author=", ".join(document.get("author_name", [])[:2]),
        year=int(year) if year else None,
        rating=Rating(value=round(rating, 1), scale=5) if rating else None,
        url=f"{BASE_URL}/works/{quote(work_id, safe='')}",
    )


def _add_synopsis(work: Work) -> Work:
    try:
        with reject_unexpected_shape(SOURCE_NAME):
            description = fetch_url(f"{work.url}.json").parse_json().get("description", "")
            text = description["value"] if isinstance(description, dict) else description
            return replace(work, synopsis=shorten_synopsis(text))
    except SourceError:
        return work

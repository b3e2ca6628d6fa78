"""Searches Wikidata, and takes each synopsis from the item's Wikipedia article."""

import re
from collections.abc import Sequence
from typing import Any
from urllib.parse import quote

from leisure.works import Rating, Work, shorten_synopsis
from sources.errors import SourceError, reject_unexpected_shape
from sources.http import fetch_url

SOURCE_NAME = "Wikidata (CC0), Wikipedia (CC BY-SA 4.0)"
WIKIDATA_HOST = "www.wikidata.org"
RESULT_COUNT = 8
PUBLICATION_DATE_PROPERTY = "P577"
REVIEW_SCORE_PROPERTY = "P444"

Entity = dict[str, Any]


def search_works(*, query: str, locale: str, class_ids: Sequence[str]) -> list[Work]:
    # Lower-case words without punctuation cannot form a search operator.
    words = re.findall(r"[^\W_]+", query.lower())
    if not words:
        return []
    class_filter = "haswbstatement:" + "|".join(f"P31={class_id}" for class_id in class_ids)
    with reject_unexpected_shape(WIKIDATA_HOST):
        entities = _fetch_entities(_search_item_ids(" ".join([*words, class_filter])))
        synopses = _fetch_synopses(entities, locale)
        works = [_build_work(entity, locale, synopses) for entity in entities]
    return [work for work in works if work.title]


def _call_api(host: str, **parameters: str | int) -> Any:
    # The API reports an error with status 200, in a body that lacks the keys that callers read.
    url = f"https://{host}/w/api.php"
    return fetch_url(url, parameters={"format": "json", **parameters}).parse_json()


def _search_item_ids(search_text: str) -> list[str]:
    body = _call_api(
        WIKIDATA_HOST, action="query", list="search", srsearch=search_text, srlimit=RESULT_COUNT
    )
    return [hit["title"] for hit in body["query"]["search"]]


def _fetch_entities(item_ids: Sequence[str]) -> list[Entity]:
    if not item_ids:
        return []
    body = _call_api(
        WIKIDATA_HOST,
        action="wbgetentities",
        ids="|".join(item_ids),
        props="labels|descriptions|claims|sitelinks",
        languages="vi|en|mul",
        sitefilter="viwiki|enwiki",
    )
    return [body["entities"][item_id] for item_id in item_ids]


def _fetch_synopses(entities: Sequence[Entity], locale: str) -> dict[str, str]:
    """Return article introductions by title; none if Wikipedia fails, since they are optional."""
    titles = [title for entity in entities if (title := _get_article_title(entity, locale))]
    if not titles:
        return {}
    host = f"{locale}.wikipedia.org"
    try:
        with reject_unexpected_shape(host):
            body = _call_api(
                host,
                action="query",
                prop="extracts",
                exintro=1,
                explaintext=1,
                formatversion=2,
                titles="|".join(titles),
            )
            return {page["title"]: page.get("extract", "") for page in body["query"]["pages"]}
    except SourceError:
        return {}


def _build_work(entity: Entity, locale: str, synopses: dict[str, str]) -> Work:
    article_title = _get_article_title(entity, locale)
    synopsis = synopses.get(article_title) or _get_text(entity, "descriptions", locale)
    # A date is "+1999-03-31T00:00:00Z", and a film has one for each country.
    years = [int(date["time"][:5]) for date in _list_values(entity, PUBLICATION_DATE_PROPERTY)]
    ratings = map(_parse_rating, _list_values(entity, REVIEW_SCORE_PROPERTY))
    return Work(
        id=entity["id"],
        title=_get_text(entity, "labels", locale),
        source_name=SOURCE_NAME,
        year=min(years, default=None),
        synopsis=shorten_synopsis(synopsis),
        rating=next(filter(None, ratings), None),
        url=(
            f"https://{locale}.wikipedia.org/wiki/{quote(article_title.replace(' ', '_'))}"
            if article_title
            else f"https://{WIKIDATA_HOST}/wiki/{quote(entity['id'])}"
        ),
    )


def _get_article_title(entity: Entity, locale: str) -> str:
    return str(entity.get("sitelinks", {}).get(f"{locale}wiki", {}).get("title", ""))


def _get_text(entity: Entity, field_name: str, locale: str) -> str:
    texts = entity.get(field_name, {})
    languages = [language for language in (locale, "mul", "en", "vi") if language in texts]
    return str(texts[languages[0]]["value"]) if languages else ""


def _list_values(entity: Entity, property_id: str) -> list[Any]:
    snaks = [claim["mainsnak"] for claim in entity.get("claims", {}).get(property_id, [])]
    return [snak["datavalue"]["value"] for snak in snaks if "datavalue" in snak]


def _parse_rating(score: str) -> Rating | None:
    """Convert "7.8/10" or "3/4" to a scale of 10. "83%" is a share of critics, not a score."""
    match = re.fullmatch(r"(\d+(?:\.\d+)?)/([1-9]\d*)", score)
    if match is None or float(match[1]) > int(match[2]):
        return None
    return Rating(value=round(10 * float(match[1]) / int(match[2]), 1), scale=10)

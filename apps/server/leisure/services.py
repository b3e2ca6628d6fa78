import hashlib
from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone

from accounts.models import User
from accounts.selectors import get_local_date
from core.errors import RateLimitedError
from core.rate_limits import RateLimit
from leisure.errors import SearchUnavailableError
from leisure.phrases import find_named_genre
from leisure.suggestions import list_suggestions
from routing.text import normalize_text
from sources.cache import FetchResult, get_or_fetch
from sources.errors import SourceError
from sources.registry import call_sources

RESULT_LIFETIME = timedelta(days=7)
USER_SEARCH_LIMIT = RateLimit("catalog-search", 20, timedelta(minutes=1))
# A search makes up to four requests. Wikimedia allows 200 a minute for both catalogs together.
SOURCE_SEARCH_LIMIT = RateLimit("catalog-source", 30, timedelta(minutes=1))


@dataclass(frozen=True)
class SearchResult:
    works: list[dict[str, Any]]
    fetched_at: datetime
    has_fetch_failed: bool = False
    is_suggestion: bool = False


def search_catalog(*, user: User, catalog: str, query: str) -> SearchResult:
    """Return suggestions for an empty query or a genre's name, and otherwise search the source."""
    normalized_query = " ".join(normalize_text(query).lower().split())
    genre = find_named_genre(normalized_query)
    if genre or not normalized_query:
        today = get_local_date(user=user)
        works = list_suggestions(catalog=catalog, locale=user.locale, genre=genre, today=today)
        if works:
            return SearchResult(list(map(asdict, works)), timezone.now(), is_suggestion=True)

    USER_SEARCH_LIMIT.consume(user.id)
    # The digest keeps users' queries out of the database.
    digest = hashlib.sha256(normalized_query.encode()).hexdigest()
    entry = get_or_fetch(
        key=f"{catalog}:{user.locale}:{digest}",
        fetch=lambda: _fetch_works(catalog, normalized_query, user.locale),
    )
    if entry.value is None or entry.fetched_at is None:
        raise SearchUnavailableError
    return SearchResult(entry.value, entry.fetched_at, entry.has_fetch_failed)


def _fetch_works(catalog: str, query: str, locale: str) -> FetchResult:
    try:
        SOURCE_SEARCH_LIMIT.consume(catalog)
    except RateLimitedError as error:
        raise SourceError(f"catalog={catalog} reached SOURCE_SEARCH_LIMIT") from error
    works = call_sources(catalog, query=query, locale=locale)
    return FetchResult([asdict(work) for work in works], RESULT_LIFETIME)

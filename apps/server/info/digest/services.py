from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from django.utils import timezone

from info.clock import VIETNAM_TIME_ZONE
from info.digest.articles import Article
from info.digest.curation import balance_topics, curate_articles
from info.errors import InfoUnavailableError
from sources.cache import FetchResult, get_or_fetch
from sources.models import SourceCacheEntry
from sources.registry import call_sources

EDITION_HOUR = 18
EDITION_INTERVAL = timedelta(days=1)
RETRY_DELAY = timedelta(minutes=5)


@dataclass(frozen=True)
class Digest:
    date: date
    fetched_at: datetime
    has_fetch_failed: bool
    items: list[Article]


def refresh_digest() -> SourceCacheEntry:
    """Build the latest edition, unless it is built already."""
    return get_or_fetch(key="digest", fetch=_build_edition, retry_delay=RETRY_DELAY)


def load_digest(*, topics: Collection[str]) -> Digest:
    entry = refresh_digest()
    if entry.value is None or entry.fetched_at is None:
        raise InfoUnavailableError
    return Digest(
        date=date.fromisoformat(entry.value["date"]),
        fetched_at=entry.fetched_at,
        has_fetch_failed=entry.has_fetch_failed,
        items=balance_topics(entry.value["articles"], topics),
    )


def _build_edition() -> FetchResult:
    now = timezone.localtime(timezone=VIETNAM_TIME_ZONE)
    end = now.replace(hour=EDITION_HOUR, minute=0, second=0, microsecond=0)
    if end > now:
        end -= EDITION_INTERVAL
    articles = curate_articles(call_sources("news", start=end - EDITION_INTERVAL, end=end))
    edition = {"date": end.date().isoformat(), "articles": articles}
    return FetchResult(edition, lifetime=end + EDITION_INTERVAL - timezone.now())

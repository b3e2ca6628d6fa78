import html
import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from email.utils import parsedate_to_datetime
from html.parser import HTMLParser
from io import BytesIO
from textwrap import shorten
from typing import Any, NamedTuple
from urllib.parse import urlsplit

import feedparser
from django.conf import settings

from info.clock import VIETNAM_TIME_ZONE
from info.digest.articles import Article, NewsTopic
from routing.text import normalize_text
from sources.errors import SourceError
from sources.http import fetch_url

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 6.0
MAX_CONCURRENT_FETCHES = 16
MAX_HEADLINE_LENGTH = 160
MAX_SUMMARY_LENGTH = 200


class Feed(NamedTuple):
    publisher: str
    topic: str
    url: str


class DatedArticle(NamedTuple):
    published_at: datetime
    article: Article


def fetch_articles(*, start: datetime, end: datetime) -> list[Article]:
    """Return the articles of NEWS_FEEDS from start to end, newest first. Skip a failed feed."""
    feeds = [Feed(name, NewsTopic(topic), url) for name, topic, url in settings.NEWS_FEEDS]
    with ThreadPoolExecutor(MAX_CONCURRENT_FETCHES) as executor:
        items = [item for feed_items in executor.map(_fetch_feed, feeds) for item in feed_items]
    items.sort(key=lambda item: item.published_at, reverse=True)
    articles = [item.article for item in items if start < item.published_at <= end]
    if not articles:
        raise SourceError(f"no feed has an article from start={start} to end={end}")
    return articles


def _fetch_feed(feed: Feed) -> list[DatedArticle]:
    try:
        body = fetch_url(feed.url, timeout_seconds=TIMEOUT_SECONDS).body
    except SourceError as error:
        logger.warning("Skipping feed url=%s: %s", feed.url, error)
        return []
    # feedparser would open a bytes argument that happens to be a file name.
    entries = feedparser.parse(BytesIO(body)).entries
    items = [item for entry in entries if (item := _parse_entry(entry, feed))]
    if not items:
        logger.warning("Feed url=%s has no readable item", feed.url)
    return items


def _parse_entry(entry: Any, feed: Feed) -> DatedArticle | None:
    try:
        published_at = _parse_date(entry.get("published", ""))
        url = urlsplit(entry.get("link", "").strip())
    except ValueError:
        return None
    headline = _extract_text(entry.get("title", ""), MAX_HEADLINE_LENGTH)
    if not headline or url.scheme not in ("http", "https") or not url.netloc:
        return None
    article = Article(
        headline=headline,
        summary=_extract_text(entry.get("summary", ""), MAX_SUMMARY_LENGTH),
        url=url.geturl(),
        topic=feed.topic,
        sources=[feed.publisher],
    )
    return DatedArticle(published_at, article)


def _parse_date(text: str) -> datetime:
    if "/" in text:
        # Tuổi Trẻ writes "10/20/2026 10:08:00 PM".
        return datetime.strptime(text, "%m/%d/%Y %I:%M:%S %p").replace(tzinfo=VIETNAM_TIME_ZONE)
    value = parsedate_to_datetime(text)
    return value if value.tzinfo else value.replace(tzinfo=VIETNAM_TIME_ZONE)


class _TextCollector(HTMLParser):
    text = ""

    def handle_data(self, data: str) -> None:
        self.text += data


def _extract_text(markup: str, max_length: int) -> str:
    collector = _TextCollector()
    collector.feed(markup)
    collector.close()
    # Thanh Niên escapes entities a second time, inside CDATA.
    return shorten(normalize_text(html.unescape(collector.text)), max_length, placeholder="…")

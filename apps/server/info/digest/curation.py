"""Decides which articles make the digest."""

import re
import tomllib
from collections.abc import Collection, Iterable, Sequence
from functools import cache
from itertools import chain, pairwise, zip_longest
from pathlib import Path
from urllib.parse import urlsplit

from info.digest.articles import Article, NewsTopic
from routing.text import build_item_key

FILTERS_PATH = Path(__file__).with_name("filters.toml")
ITEM_COUNT = 8
# The share of the shorter headline's word pairs that two reports of one story have in common.
# Pairs, because a Vietnamese word is usually two syllables.
MIN_DUPLICATE_OVERLAP = 0.6


def curate_articles(articles: Iterable[Article]) -> list[Article]:
    """Return one article per suitable story, the most widely reported first."""
    stories = _merge_duplicates(filter(_is_suitable, articles))
    return sorted(stories, key=lambda story: len(story["sources"]), reverse=True)


def balance_topics(articles: Sequence[Article], topics: Collection[str]) -> list[Article]:
    """Take ITEM_COUNT articles, one from each of `topics` in turn."""
    articles_by_topic = [
        [article for article in articles if article["topic"] == topic]
        for topic in NewsTopic
        if topic in topics
    ]
    rounds = zip_longest(*articles_by_topic)
    return [article for article in chain.from_iterable(rounds) if article][:ITEM_COUNT]


@cache
def _load_filters() -> tuple[re.Pattern[str], set[str]]:
    filters = tomllib.loads(FILTERS_PATH.read_text(encoding="utf-8"))
    phrases = map(re.escape, filters["advertorial_phrases"] + filters["graphic_phrases"])
    pattern = re.compile(rf"\b(?:{'|'.join(phrases)})\b", re.IGNORECASE)
    return pattern, set(filters["advertorial_path_segments"])


def _is_suitable(article: Article) -> bool:
    phrase_pattern, path_segments = _load_filters()
    if phrase_pattern.search(f"{article['headline']}\n{article['summary']}"):
        return False
    return path_segments.isdisjoint(urlsplit(article["url"]).path.split("/"))


class _Story:
    def __init__(self, article: Article) -> None:
        url = urlsplit(article["url"])
        self.article = article.copy()
        self.address = url.netloc + url.path
        self.word_pairs = set(pairwise(build_item_key(article["headline"]).split()))

    def is_duplicate(self, other: "_Story") -> bool:
        pair_count = max(min(len(self.word_pairs), len(other.word_pairs)), 1)
        overlap = len(self.word_pairs & other.word_pairs) / pair_count
        return self.address == other.address or overlap >= MIN_DUPLICATE_OVERLAP

    def add_sources(self, sources: list[str]) -> None:
        self.article["sources"] = list(dict.fromkeys(self.article["sources"] + sources))


def _merge_duplicates(articles: Iterable[Article]) -> list[Article]:
    stories: list[_Story] = []
    for candidate in map(_Story, articles):
        if story := next(filter(candidate.is_duplicate, stories), None):
            story.add_sources(candidate.article["sources"])
        else:
            stories.append(candidate)
    return [story.article for story in stories]

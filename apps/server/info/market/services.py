from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from info.market.prices import PriceList
from info.models import MarketKind, MarketQuote
from sources.cache import FetchResult, get_or_fetch
from sources.registry import call_sources

QUOTE_LIFETIME = timedelta(minutes=30)
# Vietcombank allows one request in 5 minutes.
RETRY_DELAY = timedelta(minutes=5)
UNITS = {MarketKind.GOLD: "luong", MarketKind.FX: "currency_unit"}


@dataclass(frozen=True)
class MarketBoard:
    kind: MarketKind
    unit: str
    source: str
    published_at: datetime | None
    fetched_at: datetime
    has_fetch_failed: bool
    quotes: list[MarketQuote]


def build_market_cache_key(kind: str) -> str:
    return f"market:{kind}"


def load_market_board(*, kind: MarketKind) -> MarketBoard | None:
    """Refresh the quotes if they have expired. Return None if no fetch has ever succeeded."""
    entry = get_or_fetch(
        key=build_market_cache_key(kind), fetch=lambda: _fetch_quotes(kind), retry_delay=RETRY_DELAY
    )
    quotes = list(MarketQuote.objects.filter(kind=kind).order_by("id"))
    if not quotes:
        return None
    return MarketBoard(
        kind=kind,
        unit=UNITS[kind],
        source=quotes[0].source,
        published_at=quotes[0].published_at,
        fetched_at=quotes[0].fetched_at,
        has_fetch_failed=entry.has_fetch_failed,
        quotes=quotes,
    )


def _fetch_quotes(kind: MarketKind) -> FetchResult:
    price_list: PriceList = call_sources(kind)
    fetched_at = timezone.now()
    with transaction.atomic():
        MarketQuote.objects.filter(kind=kind).delete()
        MarketQuote.objects.bulk_create(
            MarketQuote(
                kind=kind,
                code=price.code,
                buy=price.buy,
                sell=price.sell,
                source=price_list.source,
                published_at=price_list.published_at,
                fetched_at=fetched_at,
            )
            for price in price_list.prices
        )
    # The quotes are rows, so the cache entry only schedules the next fetch.
    return FetchResult(value=None, lifetime=QUOTE_LIFETIME)

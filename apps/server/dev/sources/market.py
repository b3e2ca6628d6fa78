from decimal import Decimal

from django.utils import timezone

from dev.sources import SAMPLE_SOURCE_NAME
from info.market.prices import Price, PriceList
from info.models import MarketKind
from sources.errors import SourceError
from sources.models import SourceCacheEntry

GOLD_PRICES = [
    ("bar", "158500000", "160500000"),
    ("ring", "155200000", "157700000"),
    ("jewellery24k", "153000000", "156000000"),
    ("jewellery18k", "109500000", "117000000"),
]
EXCHANGE_RATES = [
    ("USD", "26150", "26450"),
    ("EUR", "30280", "31540"),
    ("JPY", "165.4", "174.2"),
    ("CNY", "3640", "3760"),
    ("KRW", "17.3", "18.8"),
    ("AUD", "17050", "17600"),
    ("CAD", "18600", "19200"),
    ("GBP", "34500", "35600"),
    ("SGD", "20000", "20700"),
    ("THB", "795", "830"),
]


def build_outage_key(kind: str) -> str:
    """While a cache entry with this key exists, the sample source of `kind` fails."""
    return f"dev:outage:{kind}"


def fetch_gold_prices() -> PriceList:
    return _build_price_list(MarketKind.GOLD, GOLD_PRICES)


def fetch_exchange_rates() -> PriceList:
    return _build_price_list(MarketKind.FX, EXCHANGE_RATES)


def _build_price_list(kind: MarketKind, rows: list[tuple[str, str, str]]) -> PriceList:
    if SourceCacheEntry.objects.filter(key=build_outage_key(kind)).exists():
        raise SourceError(f"the sample source of kind={kind} has a simulated outage")
    prices = [Price(code, Decimal(buy), Decimal(sell)) for code, buy, sell in rows]
    return PriceList(SAMPLE_SOURCE_NAME, timezone.now(), prices)

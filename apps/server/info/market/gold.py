from collections.abc import Iterable
from datetime import UTC, datetime

from django.conf import settings

from info.clock import VIETNAM_TIME_ZONE
from info.market.prices import Price, PriceList, parse_price, require_price_in_range
from sources.errors import SourceError, reject_unexpected_shape
from sources.http import fetch_url

# In đồng per lượng. A price in the wrong unit is off by a factor of 10 and falls outside.
MIN_PRICE = 30_000_000
MAX_PRICE = 600_000_000

# PNJ quotes thousands of đồng per chỉ, and a lượng is 10 chỉ.
PNJ_SCALE = 10_000
PNJ_CODES = {"SJC": "bar", "N24K": "ring", "24K": "jewellery24k", "75": "jewellery18k"}
VANG_TODAY_CODES = {"SJL1L10": "bar", "SJ9999": "ring"}


def fetch_pnj_prices() -> PriceList:
    body = fetch_url(settings.PNJ_URL).parse_json()
    with reject_unexpected_shape("PNJ"):
        prices = [
            parse_price(PNJ_CODES[row["masp"]], row["giamua"], row["giaban"], scale=PNJ_SCALE)
            for row in body["data"]
            if row["masp"] in PNJ_CODES
        ]
        published_at = None
        if text := body.get("updateDate"):
            published_at = datetime.strptime(text, "%d/%m/%Y %H:%M:%S").replace(
                tzinfo=VIETNAM_TIME_ZONE
            )
    return _build_price_list("PNJ", published_at, prices)


def fetch_vang_today_prices() -> PriceList:
    body = fetch_url(settings.VANG_TODAY_URL).parse_json()
    with reject_unexpected_shape("vang.today"):
        prices = [
            parse_price(code, row["buy"], row["sell"])
            for source_code, code in VANG_TODAY_CODES.items()
            if (row := body["prices"].get(source_code)) and row["currency"] == "VND"
        ]
        published_at = datetime.fromtimestamp(body["timestamp"], UTC)
    return _build_price_list("vang.today", published_at, prices)


def _build_price_list(
    source: str, published_at: datetime | None, prices: Iterable[Price | None]
) -> PriceList:
    prices_by_code = {price.code: price for price in prices if price}
    if not prices_by_code:
        raise SourceError(f"source={source} returned no gold price")
    for price in prices_by_code.values():
        require_price_in_range(price, MIN_PRICE, MAX_PRICE)
    return PriceList(source, published_at, list(prices_by_code.values()))

import re
from collections.abc import Iterable
from datetime import datetime

from defusedxml import ElementTree
from django.conf import settings
from django.utils import timezone

from info.clock import VIETNAM_TIME_ZONE
from info.market.prices import Price, PriceList, parse_price, require_price_in_range
from sources.errors import SourceError, reject_unexpected_shape
from sources.http import fetch_url

SOURCE_NAME = "Vietcombank"
# In đồng per unit.
MIN_USD_RATE = 15_000
MAX_USD_RATE = 60_000
MAX_RATE = 500_000
CURRENCY_CODE = re.compile("[A-Z]{3}")
# The currencies that people ask for most come first; the others follow by code.
LEADING_CODES = ["USD", "EUR", "JPY", "CNY", "KRW"]


# Both clients take the transfer rate as "buy": the bank quotes no cash rate for some currencies.
def fetch_vietcombank_xml_rates() -> PriceList:
    body = fetch_url(settings.VIETCOMBANK_XML_URL).body
    with reject_unexpected_shape(SOURCE_NAME):
        root = ElementTree.fromstring(body)
        prices = [
            parse_price(row.attrib["CurrencyCode"], row.attrib["Transfer"], row.attrib["Sell"])
            for row in root.iter("Exrate")
        ]
        published_at = datetime.strptime(
            root.findtext("DateTime", ""), "%m/%d/%Y %I:%M:%S %p"
        ).replace(tzinfo=VIETNAM_TIME_ZONE)
        return _build_price_list(published_at, prices)


def fetch_vietcombank_json_rates() -> PriceList:
    today = timezone.localdate(timezone=VIETNAM_TIME_ZONE)
    response = fetch_url(settings.VIETCOMBANK_JSON_URL, parameters={"date": today.isoformat()})
    body = response.parse_json()
    with reject_unexpected_shape(SOURCE_NAME):
        prices = [
            parse_price(row["currencyCode"], row["transfer"], row["sell"]) for row in body["Data"]
        ]
        return _build_price_list(datetime.fromisoformat(body["UpdatedDate"]), prices)


def _build_price_list(published_at: datetime, prices: Iterable[Price | None]) -> PriceList:
    rates = {price.code: price for price in prices if price and CURRENCY_CODE.fullmatch(price.code)}
    if "USD" not in rates:
        raise SourceError(f"source={SOURCE_NAME} returned no USD rate")
    require_price_in_range(rates["USD"], MIN_USD_RATE, MAX_USD_RATE)
    for price in rates.values():
        require_price_in_range(price, 0, MAX_RATE)
    codes = dict.fromkeys([*LEADING_CODES, *sorted(rates)])
    return PriceList(SOURCE_NAME, published_at, [rates[code] for code in codes if code in rates])

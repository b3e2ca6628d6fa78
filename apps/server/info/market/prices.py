from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sources.errors import SourceError

MAX_SELL_TO_BUY_RATIO = Decimal("1.5")


@dataclass(frozen=True)
class Price:
    code: str
    buy: Decimal
    sell: Decimal


@dataclass(frozen=True)
class PriceList:
    source: str
    published_at: datetime | None
    prices: Sequence[Price]


def parse_price(code: str, buy: object, sell: object, *, scale: int = 1) -> Price | None:
    """Return None when the dealer does not quote both sides."""
    buy_value, sell_value = _parse_number(buy), _parse_number(sell)
    if not buy_value or not sell_value:
        return None
    if not 0 < buy_value <= sell_value <= buy_value * MAX_SELL_TO_BUY_RATIO:
        raise SourceError(f"code={code} has an implausible buy={buy_value}, sell={sell_value}")
    return Price(code, buy_value * scale, sell_value * scale)


def require_price_in_range(price: Price, minimum: int, maximum: int) -> None:
    if price.buy < minimum or price.sell > maximum:
        raise SourceError(f"{price} is outside minimum={minimum}, maximum={maximum}")


def _parse_number(value: object) -> Decimal | None:
    return None if value in (None, "", "-") else Decimal(str(value).replace(",", ""))

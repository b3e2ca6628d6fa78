"""Each task fetches only when its value has expired, so that a request seldom has to."""

from datetime import timedelta

from core.jobs import periodic_task
from info.digest.services import refresh_digest
from info.market.services import load_market_board
from info.models import MarketKind

CHECK_INTERVAL = timedelta(minutes=1)


@periodic_task(CHECK_INTERVAL)
def refresh_market_quotes() -> None:
    for kind in MarketKind:
        load_market_board(kind=kind)


@periodic_task(CHECK_INTERVAL)
def build_evening_digest() -> None:
    refresh_digest()

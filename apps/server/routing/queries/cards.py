"""Extracts the fields of a cards.draw message. The patterns match folded words."""

import re
from dataclasses import dataclass

from routing.text import build_item_key

_LENORMAND = re.compile(r"\ble ?norman")
_ONE_CARD = re.compile(r"\b(?:1|mot|one|a|single) ?(?:tarot )?(?:la|card)\b")
_THREE_CARDS = re.compile(r"\b(?:3|ba|three) ?(?:tarot )?(?:la|cards?)\b")
_SPREAD = re.compile(r"\b(?:trai bai|spread)\b")
_REDRAW = re.compile(r"\b(?:(?:rut|boc|trai|boi) (?:bai )?lai|la khac|redraw|again|another)\b")
_HISTORY = re.compile(r"\b(?:lich su|hom qua|lan truoc|history|yesterday|previous)\b")
_MEANING = re.compile(r"\b(?:nghia|means?|meaning)\b")
_OWN_DRAW = re.compile(r"\b(?:hom nay|vua (?:rut|boc)|today|my cards?)\b")
_REVERSED = re.compile(r"\b(?:nguoc|reversed|upside down)\b")
_ADVICE = re.compile(
    r"\b(?:co nen|bao gio|khi nao|suc khoe|benh|mang thai|tien bac|tai loc|tai chinh|dau tu"
    r"|vay tien|doi no|tang luong|trung so|chung khoan|trieu|kien tung|vu kien|ra toa|phap ly"
    r"|ly hon|should i|will i|health|illness|sick|pregnant|money|invest\w*|loan|salary|lottery"
    r"|lawsuit|legal|divorce)\b"
)


@dataclass(frozen=True)
class CardsQuery:
    is_lenormand: bool
    # None when the message names no count.
    card_count: int | None
    is_redraw: bool
    is_history: bool
    is_meaning: bool
    mentions_own_draw: bool
    is_reversed: bool
    # Asks for a prediction, a decision, or advice on health, money or law.
    is_advice: bool


def parse_cards_query(text: str) -> CardsQuery:
    words = build_item_key(text)
    return CardsQuery(
        is_lenormand=bool(_LENORMAND.search(words)),
        card_count=_parse_card_count(words),
        is_redraw=bool(_REDRAW.search(words)),
        is_history=bool(_HISTORY.search(words)),
        is_meaning=bool(_MEANING.search(words)),
        mentions_own_draw=bool(_OWN_DRAW.search(words)),
        is_reversed=bool(_REVERSED.search(words)),
        is_advice=bool(_ADVICE.search(words)),
    )


def _parse_card_count(words: str) -> int | None:
    if _THREE_CARDS.search(words):
        return 3
    if _ONE_CARD.search(words):
        return 1
    return 3 if _SPREAD.search(words) else None

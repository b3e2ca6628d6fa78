"""Reads the merchant and the date of a receipt."""

import re
from collections.abc import Iterator, Sequence
from datetime import date

from photos.receipts.diacritics import restore_merchant_name
from photos.receipts.rows import Row
from photos.receipts.vocabulary import build_match_key
from routing.text import fold_text

MAX_MERCHANT_LENGTH = 60
MERCHANT_ROW_COUNT = 4
MIN_MERCHANT_SCORE = 0.8

_DOCUMENT_TITLE = re.compile(r"hoa.{1,3}n(?:ban|thanh|$)|^hoadon|^phieu|^receipt|^invoice")
_CONTACT_DETAIL = re.compile(
    r"www|[@:]|\d{4}|,.*,|^\d+\W|\b(?:dc|dt|tel|dia ?chi|hotline|ma ?so|mst|ngay|tp)\b|\b[pq]\."
)
# In order of preference. The time often follows the year without a space.
_DATE_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        r"(?P<day>[0-3]?\d) ?[/.-] ?(?P<month>[0-3]?\d) ?[/.-] ?(?P<year>20\d\d)",
        r"(?<!\d)(?P<year>20\d\d)[/.-](?P<month>[01]\d)[/.-](?P<day>[0-3]\d)",
        r"(?P<day>[0-3]?\d) ?thang ?(?P<month>[01]?\d) ?nam ?(?P<year>20\d\d)",
        r"(?<!\d)(?P<day>[0-3]\d)[/-](?P<month>[01]\d)[/-](?P<year>\d\d)(?=$|\D|\d\d:)",
    )
]


def find_merchant(rows: Sequence[Row]) -> str | None:
    """Return the first line above the document's title that is not an address or a contact."""
    for row in rows[:MERCHANT_ROW_COUNT]:
        if row.amounts or _DOCUMENT_TITLE.search(build_match_key(row.text)):
            break
        texts = [
            box.text
            for box in row.boxes
            if box.score >= MIN_MERCHANT_SCORE and not _CONTACT_DETAIL.search(fold_text(box.text))
        ]
        if len(build_match_key("".join(texts))) >= 3:
            return restore_merchant_name(" ".join(texts).strip(" -:.*"))[:MAX_MERCHANT_LENGTH]
    return None


def find_date(rows: Sequence[Row], today: date) -> date | None:
    """Return the first printed date that is not after today. Later ones are expiry dates."""
    text = "\n".join(fold_text(row.text) for row in rows)
    return next((day for day in _list_dates(text) if day <= today), None)


def _list_dates(text: str) -> Iterator[date]:
    for pattern in _DATE_PATTERNS:
        for match in pattern.finditer(text):
            day, month = int(match["day"]), int(match["month"])
            if month > 12:
                # Some cash registers print the month first.
                day, month = month, day
            try:
                yield date(2000 + int(match["year"]) % 100, month, day)
            except ValueError:
                continue

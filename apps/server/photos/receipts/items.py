"""Reads the purchased items. A name is in the row of its price, or in the row above."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from photos.receipts.diacritics import restore_item_name
from photos.receipts.rows import Role, Row
from photos.receipts.vocabulary import build_match_key
from routing.text import fold_text

MAX_NAME_LENGTH = 80

_TABLE_HEADER = re.compile(r"dongia|thanhtien|tenhang|tenmon|mathang|^sanpham|description|^qty")
# The contents of the other columns: a tax rate, a quantity, a unit or a price.
_COLUMN_VALUE = re.compile(
    r"v?at ?[\do]*%?|gia ?ban|cai|hop|goi|chai|lon|bich|tui|ly|kg|vnd|[dx]|[\W\d_]"
)
_CODE = re.compile(r"\b\w{0,3}\d{7,}|\bVAT ?:? ?\d+%?")
_LINE_NUMBER = re.compile(r"^\W*\d{1,2}(?:[ .)]+|(?=[^\W\d]{4}))")
_TRAILING_COLUMNS = re.compile(r"(?:\s+(?:x?[\d.,%]+|[dđx]))+$")


@dataclass(frozen=True)
class ReceiptItem:
    name: str
    amount: int


def read_items(rows: Sequence[Row]) -> list[ReceiptItem]:
    """rows are the rows before the first total."""
    items: list[ReceiptItem] = []
    name_above = ""
    for row in _skip_heading(rows):
        name = _read_name(row)
        if row.role in (Role.IGNORED, Role.DISCOUNT) or (row.amounts and row.amounts[-1] < 0):
            continue
        if not row.amounts:
            name_above = name or name_above
        elif name or name_above:
            # A name that begins in lower case has wrapped from the row above.
            full_name = name if name[:1].isupper() else f"{name_above} {name}".strip()
            items.append(ReceiptItem(restore_item_name(full_name)[:MAX_NAME_LENGTH], row.amount))
            name_above = ""
    return items


def _skip_heading(rows: Sequence[Row]) -> Sequence[Row]:
    for index, row in enumerate(rows):
        if not row.amounts and _TABLE_HEADER.search(build_match_key(row.label)):
            return rows[index + 1 :]
    return rows


def _read_name(row: Row) -> str:
    if len(_COLUMN_VALUE.sub("", fold_text(row.label))) < 2:
        return ""
    name = _LINE_NUMBER.sub("", " ".join(_CODE.sub("", row.label).split()))
    if row.amounts:
        name = _TRAILING_COLUMNS.sub("", name)
    return name.strip(" :.-")

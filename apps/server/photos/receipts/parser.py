import datetime
from collections.abc import Sequence
from dataclasses import dataclass

from photos.receipts.heading import find_date, find_merchant
from photos.receipts.items import ReceiptItem, read_items
from photos.receipts.layout import TextBox
from photos.receipts.rows import TOTAL_ROLES, Role, Row, read_rows
from photos.receipts.totals import find_total


@dataclass(frozen=True)
class Receipt:
    total: int
    is_total_uncertain: bool
    date: datetime.date | None
    merchant: str | None
    items: Sequence[ReceiptItem]


def parse_receipt(boxes: Sequence[TextBox], *, today: datetime.date) -> Receipt | None:
    """Return None when the text has no total."""
    rows = read_rows(boxes)
    item_rows, summary_rows = _split_rows(rows)
    items = read_items(item_rows)
    total = find_total(summary_rows, item_sum=sum(item.amount for item in items))
    if total is None:
        return None
    return Receipt(
        total=total.amount,
        is_total_uncertain=total.is_uncertain,
        date=find_date(rows, today),
        merchant=find_merchant(rows),
        items=items,
    )


def _split_rows(rows: list[Row]) -> tuple[list[Row], list[Row]]:
    """Split rows where the items end."""
    split_index = len(rows)
    for index, row in enumerate(rows):
        if not row.amounts:
            continue
        if row.role in TOTAL_ROLES:
            return rows[:index], rows[index:]
        if row.role is Role.PAYMENT:
            split_index = min(split_index, index)
            break
        # If no total's label is legible, the total is the last amount before the payment.
        split_index = index
    return rows[:split_index], rows[split_index:]

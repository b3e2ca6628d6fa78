"""Writes transactions as a CSV file for spreadsheets."""

import csv
import io
from collections.abc import AsyncIterator

from django.db.models import QuerySet

from messaging.catalogue import render_text
from money.categories import Category
from money.transactions.models import Transaction, TransactionDirection

ROWS_PER_FETCH = 2000
CHUNK_LENGTH = 64 * 1024
# Without it, Excel decodes the file with the system's code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
COLUMN_NAMES = {
    "vi": ["Ngày", "Loại", "Danh mục", "Số tiền (VND)", "Ghi chú"],
    "en": ["Date", "Type", "Category", "Amount (VND)", "Note"],
}
DIRECTION_NAMES: dict[str, dict[str, str]] = {
    "vi": {TransactionDirection.IN: "Thu", TransactionDirection.OUT: "Chi"},
    "en": {TransactionDirection.IN: "Income", TransactionDirection.OUT: "Expense"},
}


# Under ASGI, Django reads a synchronous iterator into memory before it sends the first byte.
async def stream_csv(transactions: QuerySet[Transaction], *, locale: str) -> AsyncIterator[bytes]:
    category_names = {
        category: render_text(f"categories.{category}", locale=locale)
        for category in Category.values
    }
    buffer = io.StringIO()
    buffer.write(BYTE_ORDER_MARK)
    writer = csv.writer(buffer)
    writer.writerow(COLUMN_NAMES[locale])
    rows = transactions.values("occurred_on", "direction", "category", "amount", "note")
    async for row in rows.aiterator(chunk_size=ROWS_PER_FETCH):
        sign = 1 if row["direction"] == TransactionDirection.IN else -1
        writer.writerow(
            [
                row["occurred_on"].isoformat(),
                DIRECTION_NAMES[locale][row["direction"]],
                category_names[row["category"]],
                sign * row["amount"],
                _escape_formula(row["note"]),
            ]
        )
        if buffer.tell() >= CHUNK_LENGTH:
            yield buffer.getvalue().encode()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue().encode()


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text

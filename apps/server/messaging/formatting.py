"""Formats values for reply parameters."""

from core.locales import format_integer


def format_amount(amount: int, *, locale: str) -> str:
    """Return amount in VND: "95.000 ₫" in Vietnamese and "95,000 ₫" in English."""
    return f"{format_integer(amount, locale)}\N{NO-BREAK SPACE}₫"

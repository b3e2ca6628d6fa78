"""The calendar operations that the date grammars share."""

import calendar
import re
from datetime import date

ENGLISH_MONTH_CUES = {f"english_month_{month}": month for month in range(1, 13)}
WEEKDAY_CUES = {f"weekday_{index}": index for index in range(7)}


def add_months(start: date, month_count: int, *, day: int | None = None) -> date:
    """Return day (default: that of start) in the shifted month, or its last day if shorter."""
    year, month_index = divmod(start.year * 12 + start.month - 1 + month_count, 12)
    last_day = calendar.monthrange(year, month_index + 1)[1]
    return date(year, month_index + 1, min(day or start.day, last_day))


def split_date(text: str) -> tuple[int, int, int | None]:
    """Return the day, the month and the full year of "5/1", "5.1.27" or "2027-01-05"."""
    parts = [int(part) for part in re.split("[-./]", text)]
    day, month, *years = reversed(parts) if parts[0] > 1000 else parts
    if not years:
        return day, month, None
    return day, month, years[0] + 2000 if years[0] < 100 else years[0]

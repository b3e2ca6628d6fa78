import calendar
from datetime import date


def get_month_range(month: date) -> tuple[date, date]:
    """Return the first and the last day of the month that contains month."""
    _, day_count = calendar.monthrange(month.year, month.month)
    return month.replace(day=1), month.replace(day=day_count)

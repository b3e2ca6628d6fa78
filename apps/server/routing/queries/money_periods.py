"""Finds the periods that a question names. An incomplete period resolves to the past."""

import calendar
import re
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Literal

from routing.calendar_math import add_months
from routing.dates import DateMention, find_dates
from routing.numerals import match_scale, parse_small_number
from routing.sentence import Sentence

Unit = Literal["day", "week", "month", "quarter", "year"]

_MONTH_COUNTS = {"month": 1, "quarter": 3, "year": 12}
_NAMED_UNITS: tuple[Unit, ...] = ("week", "month", "quarter", "year")
_UNIT_CUES: dict[str, Unit] = {
    "day_unit": "day",
    "week_unit": "week",
    "month": "month",
    "year_word": "year",
}
_RECENT_MONTH_COUNTS = {"half_year": 6, "several_months": 3}
_YEAR = re.compile("20[0-9]{2}")
_MONTH_AND_YEAR = re.compile("(0?[1-9]|1[0-2])/(20[0-9]{2})")


class InvalidPeriodError(ValueError):
    """The sentence names a day or a month that does not exist."""


@dataclass(frozen=True)
class Period:
    first_day: date
    last_day: date
    # None unless the period is exactly one calendar unit.
    unit: Unit | None = None

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    def get_previous(self) -> "Period":
        last_day = self.first_day - timedelta(days=1)
        if self.unit:
            return build_period(self.unit, last_day)
        return Period(self.first_day - timedelta(days=self.day_count), last_day)


@dataclass(frozen=True)
class PeriodMention:
    period: Period
    start: int
    end: int


def build_period(unit: Unit, day: date) -> Period:
    """Return the calendar unit that contains day. A week starts on Monday."""
    if unit == "day":
        return Period(day, day, unit)
    if unit == "week":
        monday = day - timedelta(days=day.weekday())
        return Period(monday, monday + timedelta(days=6), unit)
    month_count = _MONTH_COUNTS[unit]
    first_month = (day.month - 1) // month_count * month_count + 1
    last_month = first_month + month_count - 1
    last_day = date(day.year, last_month, calendar.monthrange(day.year, last_month)[1])
    return Period(date(day.year, first_month, 1), last_day, unit)


def find_periods(sentence: Sentence, today: date) -> list[PeriodMention]:
    """Return the periods in order. "từ A đến B" and "từ A" are one period each."""
    days = {mention.start: mention for mention in find_dates(sentence, today)}
    days |= _find_range_end(sentence, today)
    mentions: list[PeriodMention] = []
    index = 0
    while index < len(sentence.tokens):
        mention = _parse_period(sentence, index, today, days.get(index))
        if mention:
            mentions.append(mention)
        index = mention.end if mention else index + 1
    if not mentions or not sentence.is_before("range_start", mentions[0].start):
        return mentions
    first, last = mentions[0], mentions[-1]
    if last is first and first.period.last_day >= today:
        return mentions
    last_day = today if last is first else last.period.last_day
    first_day = first.period.first_day
    if last_day.year < first_day.year:
        # On 13 January, the end of "từ 1/1 đến 31/1" has resolved to the previous year.
        last_day = add_months(last_day, 12)
    if first_day > last_day:
        first_day, last_day = last.period.first_day, first.period.last_day
    return [PeriodMention(Period(first_day, last_day), first.start, last.end)]


def _find_range_end(sentence: Sentence, today: date) -> dict[int, DateMention]:
    """Return the date after "đến" by its start. find_dates omits it, as a record's deadline."""
    index = sentence.find_cue("range_end")
    if index is None:
        return {}
    offset = index + 1
    tail = Sentence(sentence.get_text(range(offset, len(sentence.tokens))))
    return {
        offset + mention.start: DateMention(mention.day, offset, offset + mention.end)
        for mention in find_dates(tail, today)
        if mention.start == 0
    }


def _parse_period(
    sentence: Sentence, start: int, today: date, day: DateMention | None
) -> PeriodMention | None:
    candidates = [
        parse(sentence, start, today)
        for parse in (_parse_recent_units, _parse_named_unit, _parse_numbered_unit, _parse_year)
    ]
    if day and not sentence.is_at("vague_day", start):
        if day.day is None:
            raise InvalidPeriodError(f"the date at token index {start} does not exist")
        candidates.append(PeriodMention(build_period("day", day.day), start, day.end))
    # The first of the longest wins: "tuần trước" is a week here, although it also dates a record.
    return max(filter(None, candidates), key=lambda mention: mention.end, default=None)


def _parse_named_unit(sentence: Sentence, start: int, today: date) -> PeriodMention | None:
    if end := sentence.match_cue("last_weekend", start):
        sunday = build_period("week", today).get_previous().last_day
        return PeriodMention(Period(sunday - timedelta(days=1), sunday), start, end)
    if end := sentence.match_cue("two_weeks_ago", start):
        return PeriodMention(build_period("week", today - timedelta(weeks=2)), start, end)
    for unit in _NAMED_UNITS:
        if end := sentence.match_cue(f"current_{unit}", start):
            return PeriodMention(build_period(unit, today), start, end)
        if end := sentence.match_cue(f"previous_{unit}", start):
            return PeriodMention(build_period(unit, today).get_previous(), start, end)
    return None


def _parse_recent_units(sentence: Sentence, start: int, today: date) -> PeriodMention | None:
    """Parse "3 tháng qua" and "last 7 days"."""
    for cue, month_count in _RECENT_MONTH_COUNTS.items():
        if end := sentence.match_cue(cue, start):
            period = _build_recent_period("month", month_count, today)
            return PeriodMention(period, start, sentence.skip_cue("recent_suffix", end))
    index = sentence.skip_cue("recent_prefix", start)
    number = parse_small_number(sentence, index)
    if number is None or number.value < 1:
        return None
    unit = next((unit for cue, unit in _UNIT_CUES.items() if sentence.is_at(cue, number.end)), None)
    end = sentence.skip_cue("recent_suffix", number.end + 1)
    if unit is None or (index == start and end == number.end + 1):
        return None
    return PeriodMention(_build_recent_period(unit, int(number.value), today), start, end)


def _build_recent_period(unit: Unit, count: int, today: date) -> Period:
    """Return count units up to today. Months are calendar months, including the current one."""
    if unit in ("day", "week"):
        return Period(today - timedelta(days=count * (7 if unit == "week" else 1) - 1), today)
    return Period(add_months(today, 1 - count * _MONTH_COUNTS[unit], day=1), today)


def _parse_year(sentence: Sentence, start: int, today: date) -> PeriodMention | None:
    index = sentence.skip_cue("year_word", start)
    if _YEAR.fullmatch(sentence[index].text) and not match_scale(sentence, index + 1):
        year = build_period("year", date(int(sentence[index].text), 1, 1))
        return PeriodMention(year, start, index + 1)
    named = _parse_named_unit(sentence, start, today)
    return named if named and named.period.unit == "year" else None


def _parse_numbered_unit(sentence: Sentence, start: int, today: date) -> PeriodMention | None:
    """Parse "tháng 12", "tháng 3/2026", "quý 2 năm ngoái" and "December 2026"."""
    if match := _MONTH_AND_YEAR.fullmatch(sentence[sentence.skip_cue("month", start)].text):
        period = build_period("month", date(int(match[2]), int(match[1]), 1))
        return PeriodMention(period, start, sentence.skip_cue("month", start) + 1)
    parsed = _parse_first_month(sentence, start)
    if parsed is None:
        return None
    month, end = parsed
    if not 1 <= month <= 12:
        raise InvalidPeriodError(f"month must be in 1..12, got {month}")
    year = today.year - (month > today.month)
    if year_mention := _parse_year(sentence, end, today):
        year, end = year_mention.period.first_day.year, year_mention.end
    unit: Unit = "quarter" if sentence.is_at("quarter_unit", start) else "month"
    return PeriodMention(build_period(unit, date(year, month, 1)), start, end)


def _parse_first_month(sentence: Sentence, start: int) -> tuple[int, int] | None:
    """Return the number of the month, or of a quarter's first month, and the end of its words."""
    for month in range(1, 13):
        if end := sentence.match_cue(
            "english_may" if month == 5 else f"english_month_{month}", start
        ):
            return month, end
    is_quarter = sentence.is_at("quarter_unit", start)
    if not is_quarter and not sentence.is_at("month", start):
        return None
    if sentence.is_at("final_4", start + 1):
        return 10 if is_quarter else 4, start + 2
    number = parse_small_number(sentence, start + 1)
    # "lương tháng 13" is a bonus.
    if number is None or match_scale(sentence, number.end) or number.value == 13:
        return None
    return int(number.value) * 3 - 2 if is_quarter else int(number.value), number.end

"""Finds the solar days that a sentence names. An incomplete date resolves to the future."""

from collections.abc import Collection
from contextlib import suppress
from dataclasses import dataclass, replace
from datetime import date, timedelta

from routing.calendar_math import WEEKDAY_CUES, add_months
from routing.kinds.calendar_dates import parse_day_and_month
from routing.kinds.fields import Mention, find_mentions
from routing.numerals import parse_small_number
from routing.sentence import Sentence

_DAY_OFFSET_CUES = {"yesterday": -1, "same_day": 0, "tomorrow": 1, "day_after_tomorrow": 2}
_WEEK_CUES = {"this_week": 0, "next_week": 1, "week_after_next": 2}
_MONTH_OFFSET_CUES = {"this_month": 0, "next_month": 1}
_WEEKDAYS_BY_CUE = {**WEEKDAY_CUES, "weekend": 5}
_DAY_COUNT_CUES = {"day_unit": 1, "week_unit": 7}
_MONTH_EDGE_CUES = {"month_start": 1, "month_end": 31}
_DELAY_SUFFIX_CUES = ("delay_suffix", "weak_delay_suffix")
# 29 February recurs within this many years.
_YEAR_COUNT = 9


@dataclass(frozen=True)
class DayMention(Mention):
    # The days that the words can mean, earliest first. Empty when none exists, as for 31/2.
    candidates: tuple[date, ...]


def find_days(
    sentence: Sentence, today: date, excluded_indexes: Collection[int] = ()
) -> list[DayMention]:
    def parse_day(start: int) -> DayMention | None:
        return next(filter(None, (parse(sentence, start, today) for parse in _PARSERS)), None)

    return find_mentions(sentence, parse_day, excluded_indexes)


def contains_weekday(sentence: Sentence, span: range) -> bool:
    return any(sentence.contains_cue(cue, span) for cue in _WEEKDAYS_BY_CUE)


def _parse_relative_day(sentence: Sentence, start: int, today: date) -> DayMention | None:
    match = sentence.match_longest_cue(start, _DAY_OFFSET_CUES)
    is_name = sentence[start].text == "Mai" and not sentence.is_punctuation(start - 1)
    if match is None or is_name or sentence.is_before("before_day_homonym", start):
        return None
    return DayMention(start, match[1], (today + timedelta(days=match[0]),))


def _parse_weekday(sentence: Sentence, start: int, today: date) -> DayMention | None:
    leading_week = sentence.match_longest_cue(start, _WEEK_CUES)
    index = sentence.skip_cue("upcoming_prefix", leading_week[1] if leading_week else start)
    match = sentence.match_longest_cue(index, _WEEKDAYS_BY_CUE)
    if match is None or sentence.is_before("before_weekday_homonym", index):
        return None
    weekday, end = match
    # "cuối tuần sau" shares its "tuần" with the week phrase.
    week_start = (
        end - 1 if sentence.is_at("weekend", index) else sentence.skip_cue("month_link", end)
    )
    trailing_week = sentence.match_longest_cue(week_start, _WEEK_CUES)
    if week := trailing_week or leading_week:
        day = today + timedelta(days=weekday - today.weekday() + 7 * week[0])
        return DayMention(start, trailing_week[1] if trailing_week else end, (day,))
    day = today + timedelta(days=(weekday - today.weekday()) % 7)
    candidates = (day, day + timedelta(weeks=1))
    next_end = sentence.match_cue("next_suffix", end)
    if day == today and (next_end or sentence.is_before("english_next", index)):
        return DayMention(start, next_end or end, candidates[1:])
    return DayMention(start, next_end or sentence.skip_cue("this_suffix", end), candidates)


def _parse_calendar_date(sentence: Sentence, start: int, today: date) -> DayMention | None:
    parsed = parse_day_and_month(sentence, start)
    if parsed is None or sentence.is_at("full_moon_day", start):
        return None
    if parsed.month is None:
        is_count = any(sentence.is_at(cue, parsed.end) for cue in ("clock_hour", "counted_unit"))
        is_monthly = sentence.is_at("repeat_monthly", parsed.end)
        if is_count or (sentence.is_before("before_duration", start) and not is_monthly):
            return None
        mention = _resolve_day_of_month(sentence, start, parsed.end, parsed.day, today)
        exact_days = tuple(day for day in mention.candidates if day.day == parsed.day)
        return replace(mention, candidates=exact_days)
    years = [parsed.year] if parsed.year else range(today.year, today.year + _YEAR_COUNT)
    candidates = []
    for year in years:
        with suppress(ValueError):
            candidates.append(date(year, parsed.month, parsed.day))
    return DayMention(start, parsed.end, tuple(candidates))


def _parse_month_edge(sentence: Sentence, start: int, today: date) -> DayMention | None:
    """Parse "cuối tháng" and "đầu tháng sau"."""
    match = sentence.match_longest_cue(start, _MONTH_EDGE_CUES)
    if match is None:
        return None
    day, end = match
    has_month = sentence.match_longest_cue(end - 1, _MONTH_OFFSET_CUES) is not None
    return _resolve_day_of_month(sentence, start, end - 1 if has_month else end, day, today)


def _resolve_day_of_month(
    sentence: Sentence, start: int, end: int, day: int, today: date
) -> DayMention:
    month = sentence.match_longest_cue(end, _MONTH_OFFSET_CUES)
    offsets = [month[0]] if month else [0, 1, 2]
    candidates = [add_months(today, offset, day=day) for offset in offsets if day >= 1]
    return DayMention(start, month[1] if month else end, tuple(candidates))


def _parse_day_count(sentence: Sentence, start: int, today: date) -> DayMention | None:
    """Parse "3 ngày nữa", "sau 2 tuần" and "in 2 months"."""
    index = sentence.skip_cue("delay_prefix", start)
    number = parse_small_number(sentence, index)
    if number is None:
        return None
    suffix_ends = (sentence.match_cue(cue, number.end + 1) for cue in _DELAY_SUFFIX_CUES)
    suffix_end = next(filter(None, suffix_ends), None)
    if not suffix_end and index == start:
        return None
    count, end = int(number.value), suffix_end or number.end + 1
    if unit := sentence.match_longest_cue(number.end, _DAY_COUNT_CUES):
        return DayMention(start, end, (today + timedelta(days=count * unit[0]),))
    if sentence.is_at("month", number.end):
        return DayMention(start, end, (add_months(today, count),))
    return None


def _parse_next_period(sentence: Sentence, start: int, today: date) -> DayMention | None:
    if end := sentence.match_cue("next_week", start):
        return DayMention(start, end, (today + timedelta(weeks=1),))
    if end := sentence.match_cue("next_month", start):
        return DayMention(start, end, (add_months(today, 1),))
    return None


_PARSERS = (
    _parse_relative_day,
    _parse_weekday,
    _parse_calendar_date,
    _parse_day_count,
    _parse_month_edge,
    _parse_next_period,
)

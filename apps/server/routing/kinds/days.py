"""Finds the solar days that a sentence names. An incomplete date resolves to the future."""

import calendar
from collections.abc import Collection
from contextlib import suppress
from dataclasses import dataclass, replace
from datetime import date, timedelta

from routing.kinds.calendar_dates import parse_day_and_month
from routing.kinds.fields import Mention, find_mentions, match_longest_cue, skip_prefixes
from routing.numerals import parse_small_number
from routing.sentence import Sentence

_DAY_OFFSET_CUES = {"yesterday": -1, "same_day": 0, "tomorrow": 1, "day_after_tomorrow": 2}
_WEEK_CUES = {"this_week": 0, "next_week": 1, "week_after_next": 2}
_MONTH_OFFSET_CUES = {"this_month": 0, "next_month": 1}
_WEEKDAYS_BY_CUE = {**{f"weekday_{index}": index for index in range(7)}, "weekend": 5}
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


def _build_month_day(today: date, month_offset: int, day: int) -> date:
    """Return the day of a later month, or that month's last day when it is shorter."""
    year_offset, month_index = divmod(today.month - 1 + month_offset, 12)
    year, month = today.year + year_offset, month_index + 1
    return date(year, month, min(day, calendar.monthrange(year, month)[1]))


def _parse_relative_day(sentence: Sentence, start: int, today: date) -> DayMention | None:
    match = match_longest_cue(sentence, start, _DAY_OFFSET_CUES)
    is_name = sentence[start].text == "Mai" and not sentence.is_punctuation(start - 1)
    if match is None or is_name or sentence.is_before("before_day_homonym", start):
        return None
    return DayMention(start, match[1], (today + timedelta(days=match[0]),))


def _parse_weekday(sentence: Sentence, start: int, today: date) -> DayMention | None:
    leading_week = match_longest_cue(sentence, start, _WEEK_CUES)
    index = skip_prefixes(sentence, "upcoming_prefix", leading_week[1] if leading_week else start)
    match = match_longest_cue(sentence, index, _WEEKDAYS_BY_CUE)
    if match is None or sentence.is_before("before_weekday_homonym", index):
        return None
    weekday, end = match
    # "cuối tuần sau" shares its "tuần" with the week phrase.
    week_start = (
        end - 1 if sentence.is_at("weekend", index) else sentence.skip_cue("month_link", end)
    )
    trailing_week = match_longest_cue(sentence, week_start, _WEEK_CUES)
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
        if is_count or sentence.is_before("before_duration", start):
            return None
        mention = _resolve_day_of_month(sentence, start, parsed.end, parsed.day, today)
        return replace(
            mention, candidates=tuple(c for c in mention.candidates if c.day == parsed.day)
        )
    years = [parsed.year] if parsed.year else range(today.year, today.year + _YEAR_COUNT)
    candidates = []
    for year in years:
        with suppress(ValueError):
            candidates.append(date(year, parsed.month, parsed.day))
    return DayMention(start, parsed.end, tuple(candidates))


def _parse_month_edge(sentence: Sentence, start: int, today: date) -> DayMention | None:
    """Parse "cuối tháng" and "đầu tháng sau"."""
    match = match_longest_cue(sentence, start, _MONTH_EDGE_CUES)
    if match is None:
        return None
    day, end = match
    has_month = match_longest_cue(sentence, end - 1, _MONTH_OFFSET_CUES) is not None
    return _resolve_day_of_month(sentence, start, end - 1 if has_month else end, day, today)


def _resolve_day_of_month(
    sentence: Sentence, start: int, end: int, day: int, today: date
) -> DayMention:
    month = match_longest_cue(sentence, end, _MONTH_OFFSET_CUES)
    offsets = [month[0]] if month else [0, 1, 2]
    candidates = [_build_month_day(today, offset, day) for offset in offsets if day >= 1]
    return DayMention(start, month[1] if month else end, tuple(candidates))


def _parse_day_count(sentence: Sentence, start: int, today: date) -> DayMention | None:
    """Parse "3 ngày nữa", "sau 2 tuần" and "in 2 months"."""
    index = skip_prefixes(sentence, "delay_prefix", start)
    number = parse_small_number(sentence, index)
    if number is None:
        return None
    suffix_ends = (sentence.match_cue(cue, number.end + 1) for cue in _DELAY_SUFFIX_CUES)
    suffix_end = next(filter(None, suffix_ends), None)
    if not suffix_end and index == start:
        return None
    count, end = int(number.value), suffix_end or number.end + 1
    if unit := match_longest_cue(sentence, number.end, _DAY_COUNT_CUES):
        return DayMention(start, end, (today + timedelta(days=count * unit[0]),))
    if sentence.is_at("month", number.end):
        return DayMention(start, end, (_build_month_day(today, count, today.day),))
    return None


def _parse_next_period(sentence: Sentence, start: int, today: date) -> DayMention | None:
    if end := sentence.match_cue("next_week", start):
        return DayMention(start, end, (today + timedelta(weeks=1),))
    if end := sentence.match_cue("next_month", start):
        return DayMention(start, end, (_build_month_day(today, 1, today.day),))
    return None


_PARSERS = (
    _parse_relative_day,
    _parse_weekday,
    _parse_calendar_date,
    _parse_day_count,
    _parse_month_edge,
    _parse_next_period,
)

"""Parses a day and a month as people say them. Conversion to a solar date is on the device."""

from dataclasses import dataclass

from routing.calendar_math import ENGLISH_MONTH_CUES, split_date
from routing.context import Problem
from routing.kinds.fields import FieldError, Mention
from routing.numerals import match_scale, parse_small_number
from routing.sentence import Sentence
from routing.tokens import TokenKind

_MONTH_CUES = {f"month_number_{month}": month for month in range(1, 13)}
_NAMED_DAY_CUES = {"full_moon_day": 15, "first_day": 1}
_LAST_LUNAR_DAY = 30
_LAST_DAY_OF_TET = 15


@dataclass(frozen=True)
class DayAndMonth(Mention):
    day: int
    month: int | None
    year: int | None = None


def parse_day_and_month(sentence: Sentence, start: int) -> DayAndMonth | None:
    """Parse "20/10", "mùng 6 tháng 8", "rằm tháng giêng", "ngày 25" and English equivalents."""
    index = sentence.skip_cue("calendar_day_prefix", start)
    if sentence[index].kind is TokenKind.DATE:
        return DayAndMonth(start, index + 1, *split_date(sentence[index].text))
    if reversed_date := _parse_month_then_day(sentence, start, index):
        return reversed_date
    day_match = _match_day(sentence, index)
    if day_match is None:
        return None
    day, end = day_match
    if month_match := _match_month(sentence, end, day):
        return _add_year(sentence, DayAndMonth(start, month_match[1], day, month_match[0]))
    is_day = index > start or sentence.is_at("full_moon_day", index)
    return DayAndMonth(start, end, day, None) if is_day else None


def find_lunar_date(sentence: Sentence, *, requires_month: bool) -> DayAndMonth | None:
    dates = [
        parsed
        for start in sentence.span
        if (parsed := parse_day_and_month(sentence, start)) and (parsed.month or not requires_month)
    ]
    valid_dates = [
        parsed
        for parsed in dates
        if 1 <= parsed.day <= _LAST_LUNAR_DAY and (parsed.month or 1) <= 12
    ]
    if dates and not valid_dates:
        raise FieldError(Problem.INVALID_DATE)
    # "mất 5/3/2010, tức 20 tháng giêng âm" gives the solar date too.
    marked_dates = [parsed for parsed in valid_dates if is_marked_lunar(sentence, parsed)]
    unmarked_dates = [
        parsed for parsed in valid_dates if not sentence.is_at("solar_marker", parsed.end)
    ]
    return next(iter(marked_dates + unmarked_dates), None)


def is_marked_lunar(sentence: Sentence, parsed: DayAndMonth) -> bool:
    return (
        sentence.contains_cue("lunar_term", range(parsed.start, parsed.end))
        or sentence.is_at("lunar_marker", sentence.skip_cue("leap_marker", parsed.end))
        or sentence.is_before("lunar_marker", parsed.start)
    )


def _match_day(sentence: Sentence, start: int) -> tuple[int, int] | None:
    if named_day := sentence.match_longest_cue(start, _NAMED_DAY_CUES):
        return named_day
    number = parse_small_number(sentence, start)
    if number is None or match_scale(sentence, number.end):
        return None
    return int(number.value), sentence.skip_cue("day_suffix", number.end)


def _match_month(sentence: Sentence, start: int, day: int) -> tuple[int, int] | None:
    if end := sentence.match_cue("tet", start):
        return (1 if day <= _LAST_DAY_OF_TET else 12), end
    if sentence[start].text == "-" and sentence[start].is_attached:
        return sentence.match_longest_cue(start + 1, _MONTH_CUES)
    index = sentence.skip_cue("month_link", start)
    if sentence.is_at("month", index):
        if sentence[index + 1].kind is TokenKind.NUMBER:
            number = parse_small_number(sentence, index + 1)
            return (int(number.value), number.end) if number else None
        return sentence.match_longest_cue(index + 1, _MONTH_CUES)
    if english_month := _match_english_month(sentence, index):
        return english_month
    # "of the 9th lunar month"
    month_match = sentence.match_longest_cue(index, _MONTH_CUES) if index > start else None
    end = month_match and sentence.match_cue("ordinal_month_suffix", month_match[1])
    return (month_match[0], end) if month_match and end else None


def _match_english_month(sentence: Sentence, start: int) -> tuple[int, int] | None:
    return sentence.match_longest_cue(start, {**ENGLISH_MONTH_CUES, "english_may": 5})


def _parse_month_then_day(sentence: Sentence, start: int, index: int) -> DayAndMonth | None:
    """Parse "March 5" and "month 11 day 2"."""
    month_match = _match_english_month(sentence, index)
    if month_match is None and (number_start := sentence.match_cue("english_month_word", index)):
        month_match = sentence.match_longest_cue(number_start, _MONTH_CUES)
    if month_match is None:
        return None
    day_match = _match_day(sentence, sentence.skip_cue("calendar_day_prefix", month_match[1]))
    return DayAndMonth(start, day_match[1], day_match[0], month_match[0]) if day_match else None


def _add_year(sentence: Sentence, parsed: DayAndMonth) -> DayAndMonth:
    index = sentence.skip_cue("year_prefix", parsed.end)
    text = sentence[index].text
    if sentence[index].kind is TokenKind.NUMBER and len(text) == 4 and text.isdigit():
        return DayAndMonth(parsed.start, index + 1, parsed.day, parsed.month, int(text))
    return parsed

"""Finds the days that a sentence about money names. An incomplete date resolves to the past."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from fractions import Fraction

from routing.calendar_math import ENGLISH_MONTH_CUES, WEEKDAY_CUES, add_months, split_date
from routing.numerals import FIRST_WORD_CUES, Numeral, match_scale, match_value, parse_small_number
from routing.sentence import Sentence
from routing.tokens import TokenKind

_DAY_OFFSET_CUES = {"three_days_ago": -3, "two_days_ago": -2, "yesterday": -1, "today": 0}
_WEEK_OFFSET_CUES = {"two_weeks_ago": -2, "last_week": -1, "this_week": 0, "next_week": 1}
_HOLIDAY_CUES = {"new_year": (1, 1), "christmas_eve": (24, 12), "christmas": (25, 12)}
# Stands for a number or date token among the cues of a token.
_DIGITS = "<digits>"
_YEARS = range(2000, 2101)
# 29 February recurs within this many years.
_LEAP_CYCLE_YEARS = 8


@dataclass(frozen=True)
class DateMention:
    # None when the words name a day that does not exist, such as 31/2.
    day: date | None
    start: int
    end: int


def find_dates(sentence: Sentence, today: date) -> list[DateMention]:
    mentions = []
    index = 0
    while index < len(sentence.tokens):
        mention = _parse_date(sentence, index, today)
        if mention is not None and not _is_unrelated_date(sentence, mention, today):
            mentions.append(mention)
        index = mention.end if mention else index + 1
    return mentions


def _parse_date(sentence: Sentence, start: int, today: date) -> DateMention | None:
    cues = set(sentence.list_cues(start))
    if sentence[start].kind in (TokenKind.NUMBER, TokenKind.DATE):
        cues.add(_DIGITS)
    for parse, first_cues in _PARSERS.items():
        if not cues.isdisjoint(first_cues) and (mention := parse(sentence, start, today)):
            return mention
    return None


def list_date_indexes(mentions: Iterable[DateMention]) -> set[int]:
    return {index for mention in mentions for index in range(mention.start, mention.end)}


def _is_unrelated_date(sentence: Sentence, mention: DateMention, today: date) -> bool:
    """Return whether the date is lunar, a deadline or an occasion, as in "quà 20/11"."""
    is_numbered = sentence[mention.end - 1].kind is TokenKind.DATE or parse_small_number(
        sentence, mention.end - 1
    )
    if is_numbered and sentence.is_at("lunar_suffix", mention.end):
        return True
    if sentence.is_before("before_occasion", mention.start) and not sentence.is_at(
        "past_day_prefix", mention.start
    ):
        return True
    if mention.day is not None and mention.day > today and sentence.is_word(mention.start - 1):
        return not sentence.contains_cue("notification")
    is_long_ago = mention.day is not None and (today - mention.day).days > 180
    return is_long_ago and sentence.contains_cue(
        "booking", range(max(mention.start - 12, 0), mention.start)
    )


def _build_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day) if year in _YEARS else None
    except ValueError:
        return None


def _resolve_date(day: int, month: int, year: int | None, today: date) -> date | None:
    if year is not None:
        return _build_date(year, month, day)
    candidates = (_build_date(today.year - age, month, day) for age in range(_LEAP_CYCLE_YEARS + 1))
    return next((candidate for candidate in candidates if candidate and candidate <= today), None)


def _parse_calendar_number(sentence: Sentence, start: int) -> Numeral | None:
    """Parse a day or month number, but not the start of an amount such as "5 triệu"."""
    number = parse_small_number(sentence, start)
    if number is None or match_scale(sentence, number.end):
        return None
    is_amount = sentence.is_at("hundred", number.end) or sentence.is_at("tens", number.end)
    return None if is_amount else number


def _parse_year(sentence: Sentence, index: int, today: date) -> tuple[int | None, int]:
    if end := sentence.match_cue("last_year", index):
        return today.year - 1, end
    if end := sentence.match_cue("this_year", index):
        return today.year, end
    year_index = sentence.skip_cue("year_prefix", index)
    text = sentence[year_index].text
    if re.fullmatch("20[1-9][0-9]", text) and not match_scale(sentence, year_index + 1):
        return int(text), year_index + 1
    return None, index


def _parse_relative_day(sentence: Sentence, start: int, today: date) -> DateMention | None:
    for cue, offset in _DAY_OFFSET_CUES.items():
        if end := sentence.match_cue(cue, start):
            return DateMention(today + timedelta(days=offset), start, end)
    # "qua" and "nay" name a day only when they open a clause: "qua MoMo" means "through MoMo".
    if not sentence.is_word(start - 1) or any(
        sentence.is_before(cue, start) for cue in ("item_connector", "scale_1000", "scale_1000000")
    ):
        if sentence.is_at("short_yesterday", start):
            return DateMention(today - timedelta(days=1), start, start + 1)
        if sentence.is_at("short_today", start):
            return DateMention(today, start, start + 1)
    return None


def _parse_numeric_date(sentence: Sentence, start: int, today: date) -> DateMention | None:
    index = sentence.skip_cue("day_prefix", start)
    token = sentence[index]
    text, end = token.text, index + 1
    if token.kind is TokenKind.NUMBER and index > start:
        # "ngày 5-1" and "ngày 5.1"
        if sentence[end].text == "-" and sentence[end + 1].is_attached:
            text, end = f"{text}-{sentence[end + 1].text}", end + 2
        if not re.fullmatch("[0-9]{1,2}[-.][0-9]{1,2}", text) or match_scale(sentence, end):
            return None
    elif token.kind is not TokenKind.DATE or sentence.is_at("not_a_date", index):
        return None
    day, month, year = split_date(text)
    if year is None and index == start:
        is_fraction = day < month <= 4 and sentence.is_at("fraction_measure", end)
        if is_fraction or month > 31 or sentence.is_before("number_label", index):
            return None
    if sentence.is_before("month", index):
        return None
    return DateMention(_resolve_date(day, month, year, today), start, end)


def _parse_day_of_month(sentence: Sentence, start: int, today: date) -> DateMention | None:
    """Parse "ngày 2 tháng 1", "2 tháng 1", "ngày 20 tháng trước" and "mùng 5"."""
    index = sentence.skip_cue("day_prefix", start)
    number = _parse_calendar_number(sentence, index)
    if number is None or not 1 <= number.value <= 31:
        return None
    day, has_prefix = int(number.value), index > start
    if sentence.is_at("month", number.end) and (has_prefix or sentence.is_punctuation(start - 1)):
        month = _parse_month_number(sentence, number.end + 1)
        if month is not None:
            year, end = _parse_year(sentence, month.end, today)
            return DateMention(_resolve_date(day, int(month.value), year, today), start, end)
    if not has_prefix or sentence.is_before("before_duration", start):
        return None
    if sentence[start - 1].kind is TokenKind.NUMBER and len(sentence[start - 1].text) == 1:
        return None
    previous_month = add_months(today, -1)
    for cue, month_date in (("last_month", previous_month), ("this_month", today)):
        if month_end := sentence.match_cue(cue, number.end):
            return DateMention(
                _build_date(month_date.year, month_date.month, day), start, month_end
            )
    if sentence.is_at("measure", number.end) or sentence[number.end].text == "%":
        return None
    month_date = today if day <= today.day else previous_month
    end = sentence.skip_cue("ordinal_suffix", number.end)
    return DateMention(_build_date(month_date.year, month_date.month, day), start, end)


def _parse_month_number(sentence: Sentence, start: int) -> Numeral | None:
    for cue, month in (("first_month", 1), ("final_4", 4)):
        if sentence.is_at(cue, start):
            return Numeral(Fraction(month), start, start + 1)
    return _parse_calendar_number(sentence, start)


def _parse_english_date(sentence: Sentence, start: int, today: date) -> DateMention | None:
    """Parse "13 Jan 2027", "the 5th of January" and "Jan 5"."""
    index = sentence.skip_cue("day_prefix", start)
    if month := match_value(sentence, index, ENGLISH_MONTH_CUES):
        day = _parse_calendar_number(sentence, index + 1)
        end = sentence.skip_cue("ordinal_suffix", index + 2)
    else:
        day = parse_small_number(sentence, index)
        month_index = sentence.skip_cue("ordinal_suffix", index + 1)
        month, end = match_value(sentence, month_index, ENGLISH_MONTH_CUES), month_index + 1
    if day is None or month is None or day.value > 31 or sentence.is_word(day.start):
        return None
    year, end = _parse_year(sentence, end, today)
    return DateMention(_resolve_date(int(day.value), month, year, today), start, end)


def _parse_weekday(sentence: Sentence, start: int, today: date) -> DateMention | None:
    leading_week = sentence.match_longest_cue(start, _WEEK_OFFSET_CUES)
    index = sentence.skip_cue("weekday_prefix", leading_week[1] if leading_week else start)
    weekday_match = sentence.match_longest_cue(index, WEEKDAY_CUES)
    if weekday_match is None or sentence.is_before("before_ordinal", index):
        return None
    weekday, end = weekday_match
    if parse_small_number(sentence, end - 1) and not _parse_calendar_number(sentence, end - 1):
        return None
    trailing_week = sentence.match_longest_cue(
        sentence.skip_cue("week_part", end), _WEEK_OFFSET_CUES
    )
    if week := leading_week or trailing_week:
        day = today + timedelta(weeks=week[0], days=weekday - today.weekday())
        return DateMention(day, start, trailing_week[1] if trailing_week else end)
    age = (today.weekday() - weekday) % 7
    recent_end = sentence.match_cue("most_recent", end)
    if age == 0 and (recent_end or sentence.is_before("english_last", index)):
        age = 7
    return DateMention(today - timedelta(days=age), start, recent_end or end)


def _parse_elapsed_time(sentence: Sentence, start: int, today: date) -> DateMention | None:
    """Parse "3 ngày trước", "cách đây 2 tuần" and "two days ago"."""
    index = sentence.skip_cue("ago_prefix", start)
    number = parse_small_number(sentence, index)
    if number is None:
        return None
    end = sentence.match_cue("ago_suffix", number.end + 1)
    if end is None and index == start:
        return None
    count, end = int(number.value), end or number.end + 1
    if sentence.is_at("day_unit", number.end):
        return DateMention(today - timedelta(days=count), start, end)
    if sentence.is_at("week_unit", number.end):
        return DateMention(today - timedelta(weeks=count), start, end)
    is_billing_period = index == start and not sentence.is_punctuation(start - 1)
    if sentence.is_at("month", number.end) and not is_billing_period:
        return DateMention(add_months(today, -count), start, end)
    return None


def _parse_period(sentence: Sentence, start: int, today: date) -> DateMention | None:
    """Parse a week, month or holiday. Inside a clause, "tháng trước" is a bill's period."""
    for cue, (day, month) in _HOLIDAY_CUES.items():
        if end := sentence.match_cue(cue, start):
            return DateMention(_resolve_date(day, month, None, today), start, end)
    if end := sentence.match_cue("last_weekend", start):
        return DateMention(today - timedelta(days=today.weekday() + 1), start, end)
    if not sentence.is_punctuation(start - 1) and not sentence.is_at("english_last", start):
        return None
    if end := sentence.match_cue("last_week", start):
        return DateMention(today - timedelta(weeks=1), start, end)
    if end := sentence.match_cue("end_of_last_month", start):
        return DateMention(today - timedelta(days=today.day), start, end)
    if end := sentence.match_cue("last_month", start):
        return DateMention(add_months(today, -1), start, end)
    if end := sentence.match_cue("start_of_week", start):
        return DateMention(today - timedelta(days=today.weekday()), start, end)
    if end := sentence.match_cue("start_of_month", start):
        return DateMention(today.replace(day=1), start, end)
    return None


_PERIOD_CUES = ("last_weekend", "last_week", "last_month", "end_of_last_month")
# Each parser, in order of precedence, with the cues that its phrases can begin with.
_PARSERS: dict[Callable[[Sentence, int, date], DateMention | None], set[str]] = {
    _parse_elapsed_time: {"ago_prefix", _DIGITS, *FIRST_WORD_CUES},
    _parse_relative_day: {"short_yesterday", "short_today", *_DAY_OFFSET_CUES},
    _parse_numeric_date: {"day_prefix", _DIGITS},
    _parse_english_date: {"day_prefix", _DIGITS, *ENGLISH_MONTH_CUES},
    _parse_weekday: {"weekday_prefix", *WEEKDAY_CUES, *_WEEK_OFFSET_CUES},
    _parse_day_of_month: {"day_prefix", _DIGITS, *FIRST_WORD_CUES},
    _parse_period: {"start_of_week", "start_of_month", *_PERIOD_CUES, *_HOLIDAY_CUES},
}

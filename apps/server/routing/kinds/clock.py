"""Parses times of day and durations."""

import re
from dataclasses import dataclass
from datetime import timedelta
from enum import IntEnum
from fractions import Fraction

from routing.context import Problem
from routing.kinds.fields import FieldError, Mention
from routing.numerals import match_scale, parse_numeral, parse_small_number
from routing.sentence import Sentence
from routing.tokens import TokenKind

_MINUTES_BY_UNIT_CUE = {"duration_minute": 1, "duration_hour": 60}
_MINUTES_BY_LEAD_UNIT_CUE = {**_MINUTES_BY_UNIT_CUE, "day_unit": 1440, "week_unit": 7 * 1440}
_MAX_DELAY = timedelta(days=366)
_DIGITAL_TIME = re.compile(r"([0-9]{1,2})[:.]([0-5][0-9])(?::[0-9]{2})?")


class DayPart(IntEnum):
    """The value is the hour of a reminder that names only the part of the day."""

    MORNING = 8
    NOON = 12
    AFTERNOON = 15
    EVENING = 20
    NIGHT = 22


_DAY_PARTS_BY_CUE = {f"part_{part.name.lower()}": part for part in DayPart}


@dataclass(frozen=True)
class DayPartMention(Mention):
    part: DayPart


@dataclass(frozen=True)
class ClockMention(Mention):
    hour: int
    # Negative in "8 giờ kém 15".
    minute: int
    # True when the hour cannot be on a 12-hour clock: "20h", "07:30".
    is_24_hour: bool


@dataclass(frozen=True)
class DelayMention(Mention):
    delay: timedelta


def parse_day_part(sentence: Sentence, start: int) -> DayPartMention | None:
    match = sentence.match_longest_cue(start, _DAY_PARTS_BY_CUE)
    return DayPartMention(start, match[1], match[0]) if match else None


def parse_clock(sentence: Sentence, start: int) -> ClockMention | None:
    """Parse "20:00", "7h30", "sáu rưỡi", "8 giờ kém 15", "3pm" and "lúc 7"."""
    index = sentence.skip_cue("clock_prefix", start)
    token = sentence[index]
    digital_time = _DIGITAL_TIME.fullmatch(token.text)
    if digital_time and (token.kind is TokenKind.TIME or parse_day_part(sentence, index + 1)):
        hour, minute = int(digital_time[1]), int(digital_time[2])
        end = sentence.skip_cue("clock_hour", index + 1)
    elif spoken_time := _match_hour_and_minute(sentence, index):
        hour, minute, end = spoken_time
    else:
        return None
    if hour > 24 or abs(minute) > 59:
        # A number word may be a name or a kinship term: "nhắc ba sáu giờ".
        if token.kind is TokenKind.WORD:
            return None
        raise FieldError(Problem.INVALID_DATE)
    return ClockMention(start, end, hour, minute, hour > 12 or token.text.startswith("0"))


def _match_hour_and_minute(sentence: Sentence, start: int) -> tuple[int, int, int] | None:
    number = parse_small_number(sentence, start)
    if number is None or sentence.is_at("digit_0", start):
        return None
    hour = int(number.value)
    # The numeral grammar reads "mười rưỡi" as 15.
    if sentence.is_before("half_suffix", number.end):
        return hour - 5, 30, number.end
    unit_end = sentence.match_cue("clock_hour", number.end)
    index = unit_end or number.end
    if end := sentence.match_cue("half_suffix", index):
        return None if match_scale(sentence, end) else (hour, 30, end)
    if (minutes_start := sentence.match_cue("minutes_before", index)) and (
        minutes := parse_small_number(sentence, minutes_start)
    ):
        return hour, -int(minutes.value), sentence.skip_cue("duration_minute", minutes.end)
    if unit_end:
        minute, end = _match_minute(sentence, unit_end)
        return hour, minute, end
    follows_prefix = sentence.is_before("strong_clock_prefix", start)
    if hour <= 24 and (follows_prefix or parse_day_part(sentence, index)):
        return hour, 0, index
    return None


def _match_minute(sentence: Sentence, start: int) -> tuple[int, int]:
    """Tell the minutes of "7 giờ 15" from the count in "7 giờ 2 viên"."""
    number = parse_small_number(sentence, start)
    if number is None:
        return 0, start
    if end := sentence.match_cue("duration_minute", number.end):
        return int(number.value), end
    is_count = number.value < 10 or sentence.is_at("counted_unit", number.end)
    if sentence[start].is_attached or not (is_count or match_scale(sentence, number.end)):
        return int(number.value), number.end
    return 0, start


def parse_delay(sentence: Sentence, start: int) -> DelayMention | None:
    """Parse "15p nữa", "sau 1 tiếng rưỡi", "in half an hour" and "hẹn giờ 10 phút"."""
    if sentence.is_before("before_delay_homonym", start):
        return None
    index = sentence.skip_cue("delay_prefix", start)
    duration = _match_duration(sentence, index)
    if duration is None:
        return None
    minutes, end = duration
    # "sau 5h chiều" and "hẹn giờ 6 giờ" name a time of day.
    is_clock = sentence.contains_cue("clock_hour", range(index, end))
    suffix_end = sentence.match_cue("delay_suffix", end)
    if not suffix_end and not is_clock:
        suffix_end = sentence.match_cue("weak_delay_suffix", end)
    is_timer = sentence.is_before("timer_command", start) and not is_clock
    is_after = index > start and not (is_clock and parse_day_part(sentence, end))
    if not (suffix_end or is_timer or is_after):
        return None
    if minutes > _MAX_DELAY / timedelta(minutes=1):
        raise FieldError(Problem.INVALID_DATE)
    return DelayMention(start, suffix_end or end, timedelta(minutes=max(round(minutes), 1)))


def parse_lead_time(sentence: Sentence, start: int) -> DelayMention | None:
    """Parse "trước 15 phút" and "trước 2 ngày", but not the time of day in "trước 5 giờ"."""
    index = sentence.match_cue("lead_prefix", start)
    count = parse_small_number(sentence, index) if index else None
    unit = count and sentence.match_longest_cue(count.end, _MINUTES_BY_LEAD_UNIT_CUE)
    if not count or not unit or sentence.is_at("clock_hour", count.end):
        return None
    return DelayMention(start, unit[1], timedelta(minutes=int(count.value) * unit[0]))


def _match_duration(sentence: Sentence, start: int) -> tuple[Fraction, int] | None:
    numeral = parse_numeral(sentence, start)
    count, index = (numeral.value, numeral.end) if numeral else (Fraction(1), start)
    # Compared as typed, because the tokenizer reads "in an" as "in ấn" (printing).
    if sentence[index].text.lower() in ("a", "an"):
        index += 1
    unit = sentence.match_longest_cue(index, _MINUTES_BY_UNIT_CUE) if index > start else None
    if unit is None:
        return None
    unit_minutes, end = unit
    if half_end := sentence.match_cue("half_suffix", end):
        return (count + Fraction(1, 2)) * unit_minutes, half_end
    extra_minutes, end = _match_minute(sentence, end) if unit_minutes > 1 else (0, end)
    return count * unit_minutes + extra_minutes, end

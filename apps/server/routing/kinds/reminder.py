"""Extracts a reminder: its text, its first occurrence and its repeat."""

from collections.abc import Collection, Sequence
from dataclasses import replace
from datetime import date, datetime, time, timedelta
from itertools import pairwise

from routing.context import Problem
from routing.kinds.calendar_dates import (
    DayAndMonth,
    find_lunar_date,
    is_marked_lunar,
    parse_day_and_month,
)
from routing.kinds.clock import (
    ClockMention,
    DayPart,
    DayPartMention,
    parse_clock,
    parse_day_part,
    parse_delay,
    parse_lead_time,
)
from routing.kinds.days import DayMention, find_days
from routing.kinds.fields import (
    FieldError,
    Mention,
    find_cue_mentions,
    find_mentions,
    list_indexes,
    list_phrases,
)
from routing.kinds.repeats import has_unsupported_repeat, parse_repeat
from routing.money.notes import format_note
from routing.records import ReminderRecord, Repeat
from routing.sentence import Sentence

_DEFAULT_TIME_OF_DAY = timedelta(hours=9)
# Without a part of the day, an earlier hour is in the afternoon, except for a wake-up call.
_FIRST_MORNING_HOUR = 6
_FIRST_WAKE_UP_HOUR = 3


def extract_reminder(sentence: Sentence, now: datetime) -> ReminderRecord:
    if has_unsupported_repeat(sentence):
        raise FieldError(Problem.UNSUPPORTED_PERIOD)
    commands = _find_commands(sentence)
    leads = find_mentions(sentence, lambda start: parse_lead_time(sentence, start))[:1]
    used_indexes = list_indexes([*commands, *leads])
    delays = find_mentions(sentence, lambda start: parse_delay(sentence, start), used_indexes)
    if delays:
        text = _build_text(sentence, [*commands, delays[0]], commands)
        return ReminderRecord(text, now + delays[0].delay, "none")

    repeats = find_mentions(sentence, lambda start: parse_repeat(sentence, start))[:1]
    repeat = repeats[0].repeat if repeats else "none"
    days = find_days(sentence, now.date(), used_indexes | list_indexes(repeats))
    clocks = find_mentions(
        sentence, lambda start: parse_clock(sentence, start), used_indexes | list_indexes(days)
    )
    if _is_enumeration(sentence, days) or _is_enumeration(sentence, clocks):
        raise FieldError(Problem.SEVERAL_RECORDS)
    clocks = clocks[:1]
    lunar_date = _find_marked_lunar_date(sentence, repeat)
    days = [] if lunar_date else _select_days(sentence, days, clocks)
    schedule: list[Mention] = [*repeats, *days, *clocks, *filter(None, [lunar_date])]
    parts = _find_day_parts(sentence, [*clocks, *schedule], used_indexes)
    if not schedule and not parts:
        raise FieldError(Problem.MISSING_DATE)

    is_today = (
        repeat == "none" and not lunar_date and (not days or days[-1].candidates == (now.date(),))
    )
    times = _list_times(sentence, clocks, parts, is_today=is_today)
    removed_parts = [part for part in parts if not sentence.is_before("meal_verb", part.start)]
    text = _build_text(sentence, [*commands, *leads, *schedule, *removed_parts], commands)
    due_at = _resolve_due_time(days, times, now, repeat)
    if lunar_date:
        record = ReminderRecord(text, due_at, repeat, lunar_date.day, lunar_date.month)
        is_supported = repeat == "none" or (repeat == "yearly-lunar" and bool(lunar_date.month))
    else:
        record = ReminderRecord(text, due_at - leads[0].delay if leads else due_at, repeat)
        is_supported = repeat != "yearly-lunar"
    return record if is_supported else replace(record, repeat="none", is_repeat_dropped=True)


def _is_enumeration(sentence: Sentence, mentions: Sequence[Mention]) -> bool:
    """Return whether "và" joins two of mentions, as in "8h sáng và 8h tối"."""
    for left, right in pairwise(mentions):
        gap = [i for i in range(left.end, right.start) if not parse_day_part(sentence, i)]
        if len(gap) == 1 and sentence.is_at("schedule_conjunction", gap[0]):
            return True
    return False


def _find_commands(sentence: Sentence) -> list[Mention]:
    """Return the phrases such as "nhắc mình", which are not part of the reminder's text."""
    commands = []
    for verb in find_cue_mentions(sentence, "reminder_command"):
        end = sentence.skip_cue("reminder_favor", verb.end)
        # One pronoun only: the second "toi" of "nhac toi toi mai" is "tối".
        has_recipient = sentence.is_before("reminder_recipient", end)
        end = end if has_recipient else sentence.match_cue("reminder_recipient", end) or end
        commands.append(Mention(sentence.skip_cue_backward("command_prefix", verb.start), end))
    return commands


def _find_marked_lunar_date(sentence: Sentence, repeat: Repeat) -> DayAndMonth | None:
    dates = find_mentions(sentence, lambda start: parse_day_and_month(sentence, start))
    # "mùng 1" is lunar in "đi chùa mùng 1", and solar in "mùng 1 đóng tiền nhà".
    is_observance = repeat != "monthly" and sentence.contains_cue("lunar_observance")
    if not any(
        is_marked_lunar(sentence, parsed)
        or (
            is_observance
            and sentence.contains_cue("lunar_day_prefix", range(parsed.start, parsed.end))
        )
        for parsed in dates
    ):
        return None
    return find_lunar_date(sentence, requires_month=False)


def _select_days(
    sentence: Sentence, days: Sequence[DayMention], clocks: Sequence[ClockMention]
) -> list[DayMention]:
    """Return the reminder's own day, as against a day in its text: "mai nhắc mua vé ngày 20/1".

    Adjacent mentions describe one day, and the last is the most specific: "thứ 2 ngày 6/2".
    """
    beside_clock = [
        day for day in days if any(_is_adjacent(sentence, day, clock) for clock in clocks)
    ]
    return [
        day
        for anchor in (beside_clock or days)[:1]
        for day in days
        if _is_adjacent(sentence, day, anchor)
    ]


def _find_day_parts(
    sentence: Sentence, schedule: Sequence[Mention], used_indexes: Collection[int]
) -> list[DayPartMention]:
    """Return the parts of the day, those beside the earliest mentions of schedule first."""
    parts = find_mentions(sentence, lambda start: parse_day_part(sentence, start), used_indexes)
    adjacent = [part for other in schedule for part in parts if _is_adjacent(sentence, part, other)]
    # Without diacritics, "toi" and "sang" elsewhere in the sentence are usually other words.
    found = adjacent or [
        part
        for part in parts
        if sentence[part.start].is_literal or sentence.is_before("clock_prefix", part.start)
    ]
    return sorted(found, key=lambda part: sentence.is_before("meal_verb", part.start))


def _is_adjacent(sentence: Sentence, first: Mention, second: Mention) -> bool:
    left, right = sorted((first, second), key=lambda mention: mention.start)
    if right.start - left.end > 2:
        return False
    gap = range(left.end, right.start)
    return all(parse_day_part(sentence, i) or sentence.is_at("schedule_link", i) for i in gap)


def _list_times(
    sentence: Sentence,
    clocks: Sequence[ClockMention],
    parts: Sequence[DayPartMention],
    *,
    is_today: bool,
) -> list[timedelta]:
    """Return the offsets from midnight that the words can mean, earliest first."""
    if not clocks:
        return [timedelta(hours=parts[0].part) if parts else _DEFAULT_TIME_OF_DAY]
    clock = clocks[0]
    is_wake_up = sentence.contains_cue("wake_up")
    if parts and clock.hour <= 12:
        hours = [_convert_hour(clock.hour, parts[0].part)]
    elif clock.is_24_hour or clock.hour == 12:
        hours = [clock.hour]
    elif clock.hour < (_FIRST_WAKE_UP_HOUR if is_wake_up else _FIRST_MORNING_HOUR):
        hours = [clock.hour + 12]
    else:
        hours = [clock.hour, clock.hour + 12] if is_today and not is_wake_up else [clock.hour]
    return [timedelta(hours=hour, minutes=clock.minute) for hour in hours]


def _convert_hour(hour: int, part: DayPart) -> int:
    """Return the hours since the day's midnight: "1 giờ đêm nay" is 25."""
    if part is DayPart.MORNING:
        return hour % 12
    if part is DayPart.NOON and hour >= 10:
        return hour
    is_after_midnight = (part >= DayPart.EVENING and hour in (0, 12)) or (
        part is DayPart.NIGHT and hour < _FIRST_MORNING_HOUR
    )
    return hour % 12 + (24 if is_after_midnight else 12)


def _resolve_due_time(
    days: Sequence[DayMention], times: Sequence[timedelta], now: datetime, repeat: Repeat
) -> datetime:
    """Return the first candidate after now. An explicit past time is kept, for Save to refuse."""
    candidates: Sequence[date] = [now.date(), now.date() + timedelta(days=1)]
    # "mỗi ngày 7h từ hôm nay" starts tomorrow when 7h has passed.
    if days and not (repeat == "daily" and days[-1].candidates == (now.date(),)):
        candidates = days[-1].candidates
    elif repeat == "weekly":
        candidates = [now.date(), now.date() + timedelta(weeks=1)]
    due_times = [
        datetime.combine(day, time()) + offset
        for day in candidates
        if day.year < date.max.year
        for offset in times
    ]
    if not due_times:
        raise FieldError(Problem.INVALID_DATE)
    return next((due_at for due_at in due_times if due_at > now), due_times[-1])


def _build_text(sentence: Sentence, removed: Sequence[Mention], commands: Sequence[Mention]) -> str:
    markers = find_cue_mentions(sentence, "lunar_marker")
    ends = {mention.end for mention in removed}
    starts = {mention.start for mention in removed}
    prefixes = find_cue_mentions(sentence, "start_prefix")
    removed = [
        *removed,
        *(marker for marker in markers if marker.start in ends),
        *(prefix for prefix in prefixes if prefix.end in starts and prefix.start in ends),
    ]
    phrases = list_phrases(sentence, list_indexes(removed), "reminder_filler")
    # A bare alarm has no other words than its command.
    return format_note(sentence, phrases or [range(verb.start, verb.end) for verb in commands[:1]])

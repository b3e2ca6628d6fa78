"""Finds when the meals of a sentence were eaten."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from typing import NamedTuple, TypeVar

from nutrition.sentences.segments import match_fraction
from routing.dates import DateMention, find_dates, list_date_indexes
from routing.kinds.clock import ClockMention, parse_clock
from routing.kinds.fields import FieldError, Mention, find_mentions, list_indexes
from routing.sentence import Sentence

# Before this hour, "tối" without a date means the evening that has just ended.
_DAY_START_HOUR = 5


class MealPeriod(NamedTuple):
    usual_hour: int
    hours: range


_PERIODS = {
    "meal_morning": MealPeriod(7, range(4, 11)),
    "meal_noon": MealPeriod(12, range(10, 15)),
    "meal_afternoon": MealPeriod(16, range(13, 19)),
    "meal_evening": MealPeriod(19, range(17, 24)),
    "meal_night": MealPeriod(22, range(21, 24)),
}


@dataclass(frozen=True)
class PeriodMention(Mention):
    period: MealPeriod


MentionT = TypeVar("MentionT", DateMention, PeriodMention, ClockMention)


class MealTimes:
    def __init__(self, sentence: Sentence, now: datetime) -> None:
        self._sentence = sentence
        self._now = now.replace(second=0, microsecond=0)
        self.dates: list[DateMention] = [
            mention
            for mention in find_dates(sentence, now.date())
            if match_fraction(sentence, mention.start) is None
        ]
        self._periods = find_mentions(sentence, self._parse_period)
        self._clocks = find_mentions(sentence, self._parse_clock)
        self.indexes = list_date_indexes(self.dates) | list_indexes([*self._periods, *self._clocks])

    def resolve_time(self, food_index: int) -> datetime:
        """Return the time of the food at token food_index. Every date must exist."""
        date = self._select_mention(self.dates, food_index)
        period_mention = self._select_mention(self._periods, food_index)
        period = period_mention.period if period_mention else None
        clock = self._select_mention(self._clocks, food_index)
        day = date.day if date and date.day else self._now.date()
        if clock:
            offset = timedelta(hours=self._convert_hour(clock, period), minutes=clock.minute)
        elif period and not (day == self._now.date() and self._now.hour in period.hours):
            offset = timedelta(hours=period.usual_hour)
        else:
            offset = timedelta(hours=self._now.hour, minutes=self._now.minute)
        eaten_at = datetime.combine(day, time(), self._now.tzinfo) + offset
        if date is None and eaten_at > self._now and self._now.hour < _DAY_START_HOUR:
            return eaten_at - timedelta(days=1)
        return eaten_at

    def _convert_hour(self, clock: ClockMention, period: MealPeriod | None) -> int:
        if clock.is_24_hour or clock.hour >= 12:
            return clock.hour
        if period:
            is_afternoon = abs(clock.hour + 12 - period.usual_hour) < 6
        else:
            is_afternoon = clock.hour + 12 <= self._now.hour
        return clock.hour + 12 if is_afternoon else clock.hour

    def _select_mention(self, mentions: list[MentionT], index: int) -> MentionT | None:
        """Return the nearest mention in the clause of index, else the previous, else the first."""
        clause = self._sentence.find_clause(index)
        in_clause = [mention for mention in mentions if mention.start in clause]
        candidates = in_clause or mentions
        for mention in reversed(candidates):
            if mention.start < index:
                return mention
        return candidates[0] if candidates else None

    def _parse_period(self, start: int) -> PeriodMention | None:
        for cue, period in _PERIODS.items():
            if end := self._sentence.match_cue(cue, start):
                return PeriodMention(start, end, period)
        return None

    def _parse_clock(self, start: int) -> ClockMention | None:
        # "200g" is a weight, although "g" also abbreviates "giờ".
        if not self._sentence.is_at("grams_1", start + 1):
            with suppress(FieldError):
                return parse_clock(self._sentence, start)
        return None

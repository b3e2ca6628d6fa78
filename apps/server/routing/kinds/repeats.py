"""Parses how often a reminder repeats."""

from dataclasses import dataclass

from routing.kinds.days import contains_weekday
from routing.kinds.fields import Mention, find_cue_mentions
from routing.numerals import parse_small_number
from routing.records import Repeat
from routing.sentence import Sentence

_REPEATS_BY_CUE: dict[str, Repeat] = {
    "repeat_daily": "daily",
    "repeat_weekly": "weekly",
    "repeat_monthly": "monthly",
    "repeat_yearly": "yearly-lunar",
}


@dataclass(frozen=True)
class RepeatMention(Mention):
    repeat: Repeat


def parse_repeat(sentence: Sentence, start: int) -> RepeatMention | None:
    # "mỗi thứ 3", "mỗi sáng thứ 3" and "thứ 3 nào cũng"
    if sentence.is_at("each", start) and contains_weekday(sentence, range(start + 1, start + 4)):
        return RepeatMention(start, start + 1, "weekly")
    end = sentence.match_cue("each_suffix", start)
    if end and contains_weekday(sentence, range(start - 2, start)):
        return RepeatMention(start, end, "weekly")
    if match := sentence.match_longest_cue(start, _REPEATS_BY_CUE):
        repeat, end = match
        # The "mỗi ngày" of "mỗi ngày 15 hàng tháng" is not daily.
        is_day_of_month = sentence[end].text.isdigit() and sentence.is_at("repeat_monthly", end + 1)
        return None if is_day_of_month else RepeatMention(start, end, repeat)
    end = sentence.match_cue("recurring_day", start)
    if end and sentence.contains_cue(
        "recurrence_adverb", range(end, sentence.find_clause(end).stop)
    ):
        return RepeatMention(start, end, "daily")
    return None


def has_unsupported_repeat(sentence: Sentence) -> bool:
    """Return whether the repeat is like "mỗi 2 tiếng" or "thứ 2 đến thứ 6"."""
    return sentence.contains_cue("unsupported_repeat") or any(
        _is_interval(sentence, prefix.end)
        for prefix in find_cue_mentions(sentence, "interval_prefix")
    )


def _is_interval(sentence: Sentence, start: int) -> bool:
    count = parse_small_number(sentence, start)
    if count is None or count.value < 2 or not sentence.is_at("interval_unit", count.end):
        return False
    # "10 tháng 3" is a date.
    return not (sentence.is_at("month", count.end) and sentence[count.end + 1].text.isdigit())

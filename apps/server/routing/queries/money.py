"""Parses a question about the user's transactions, budgets, debts or splits."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import Literal

from routing.amounts import Amount, Notation, find_amounts, find_numerals
from routing.money.categories import Direction
from routing.numerals import parse_small_number
from routing.queries.money_periods import Period, Unit, build_period, find_periods
from routing.queries.money_subjects import LEXICON_NAME, Subject, find_person, find_subject
from routing.sentence import Sentence

DEFAULT_ROW_COUNT = 5
MAX_ROW_COUNT = 10
_INCOME_CATEGORIES = ("salary", "bonus")


class Topic(StrEnum):
    """In order of precedence, for a sentence that has the cues of several."""

    EXPORT = "export"
    SPLITS = "splits"
    BUDGETS = "budgets"
    DEBTS = "debts"
    AVERAGE = "average"
    COMPARISON = "comparison"
    PEAK_DAY = "peak_day"
    PEAK_MONTH = "peak_month"
    TOP_CATEGORY = "top_category"
    SMALLEST = "smallest"
    LARGEST = "largest"
    LATEST = "latest"
    BALANCE = "balance"
    LIST = "list"
    TOTAL = "total"


# A question on one of these without a direction gets one answer for each direction.
SINGLE_DIRECTION_TOPICS = (Topic.AVERAGE, Topic.COMPARISON)


@dataclass(frozen=True)
class AmountCondition:
    relation: Literal["above", "below", "equal"]
    value: int


@dataclass(frozen=True)
class MoneyQuestion:
    topic: Topic
    # None for the whole history.
    period: Period | None
    # The earlier period of a comparison.
    baseline_period: Period | None
    # None for both directions.
    direction: Direction | None
    subject: Subject
    # True for a question about everything except subject.
    is_subject_excluded: bool
    # True if the top category, day or month is the one with the lowest total.
    is_lowest_first: bool
    person: str
    # Filters the rows of a list. For Topic.TOTAL, the total is compared with its value.
    amount_condition: AmountCondition | None
    row_count: int
    average_unit: Unit


def parse_money_question(text: str, today: date) -> MoneyQuestion:
    """Raise InvalidPeriodError if text names a date that does not exist."""
    sentence = Sentence(text, (LEXICON_NAME,))
    mentions = find_periods(sentence, today)
    used_indexes = {index for item in mentions for index in range(item.start, item.end)}
    amounts = find_amounts(sentence, find_numerals(sentence, used_indexes))
    amount = next((item for item in amounts if item.notation is not Notation.BARE), None)
    condition = _build_condition(sentence, amount) if amount else None
    if amount:
        used_indexes.update(range(amount.start, amount.end))

    periods = sorted((item.period for item in mentions), key=lambda period: period.first_day)
    topic = _select_topic(sentence, used_indexes, condition, len(periods))
    period = periods[-1] if periods else _get_default_period(sentence, topic, today)
    baseline_period = None
    if topic is Topic.COMPARISON:
        period, baseline_period = _select_compared_periods(periods, today)
    subject = Subject() if topic is Topic.BALANCE else find_subject(sentence, used_indexes)
    return MoneyQuestion(
        topic=topic,
        period=period,
        baseline_period=baseline_period,
        direction=_select_direction(sentence, topic, subject),
        subject=subject,
        is_subject_excluded=sentence.contains_cue("excludes_subject")
        and not sentence.contains_cue("charge"),
        is_lowest_first=sentence.contains_cue("topic_smallest"),
        person=find_person(sentence, used_indexes) if topic is Topic.DEBTS else "",
        amount_condition=condition,
        row_count=_find_row_count(sentence, used_indexes),
        average_unit=_select_average_unit(sentence),
    )


def _build_condition(sentence: Sentence, amount: Amount) -> AmountCondition:
    if sentence.is_before("below_amount", amount.start):
        return AmountCondition("below", amount.value)
    is_above = sentence.is_before("above_amount", amount.start)
    return AmountCondition("above" if is_above else "equal", amount.value)


def _select_topic(
    sentence: Sentence, used_indexes: set[int], condition: AmountCondition | None, period_count: int
) -> Topic:
    # The "gần nhất" of "3 tháng gần nhất" belongs to the period.
    cues = {
        cue
        for index in sentence.span
        if index not in used_indexes
        for cue in sentence.list_cues(index)
    }
    topic = next((topic for topic in Topic if f"topic_{topic}" in cues), Topic.TOTAL)
    if topic is Topic.TOTAL and period_count > 1:
        return Topic.COMPARISON
    if condition and topic in (Topic.TOTAL, Topic.COMPARISON):
        is_threshold = condition.relation != "equal" and "asks_threshold" in cues
        return Topic.TOTAL if is_threshold else Topic.LIST
    return topic


def _get_default_period(sentence: Sentence, topic: Topic, today: date) -> Period | None:
    if topic in (Topic.LATEST, Topic.LIST, Topic.PEAK_MONTH) or sentence.contains_cue("all_time"):
        return None
    if topic is Topic.AVERAGE and _select_average_unit(sentence) != "day":
        return None
    return build_period("month", today)


def _select_compared_periods(periods: list[Period], today: date) -> tuple[Period, Period]:
    """Return the later period and the earlier one. One past period is compared with today's."""
    if len(periods) > 1:
        return periods[-1], periods[0]
    period = periods[0] if periods else build_period("month", today)
    if period.unit and period.last_day < today:
        return build_period(period.unit, today), period
    return period, period.get_previous()


def _select_direction(sentence: Sentence, topic: Topic, subject: Subject) -> Direction | None:
    if topic is Topic.BALANCE:
        return None
    if topic in SINGLE_DIRECTION_TOPICS and sentence.contains_cue("asks_both_directions"):
        return None
    if sentence.contains_cue("asks_income"):
        return "in"
    if sentence.contains_cue("asks_expense"):
        return "out"
    if subject.category in _INCOME_CATEGORIES:
        return "in"
    return None if topic in (Topic.LATEST, Topic.LIST) else "out"


def _find_row_count(sentence: Sentence, used_indexes: set[int]) -> int:
    """Return the number of "top 3" and "5 giao dịch"."""
    for index in sentence.span:
        number = None if index in used_indexes else parse_small_number(sentence, index)
        if number and (
            sentence.is_at("row_unit", number.end) or sentence[index - 1].folded == "top"
        ):
            return min(max(int(number.value), 1), MAX_ROW_COUNT)
    return DEFAULT_ROW_COUNT


def _select_average_unit(sentence: Sentence) -> Unit:
    if sentence.contains_cue("per_month"):
        return "month"
    return "week" if sentence.contains_cue("per_week") else "day"

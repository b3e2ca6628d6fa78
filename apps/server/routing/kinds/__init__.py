"""Extracts the records of every kind except transactions."""

from collections.abc import Callable
from datetime import datetime

from routing.context import Problem, RoutingContext
from routing.kinds.anniversary import extract_anniversary
from routing.kinds.budget import extract_budget
from routing.kinds.debt import extract_debt
from routing.kinds.fields import FieldError
from routing.kinds.reminder import extract_reminder
from routing.kinds.split import extract_split
from routing.records import Record
from routing.sentence import Sentence
from routing.skills import Skill

_CUE_FILE_NAMES = ("people", "debts", "budgets", "splits", "schedules", "anniversaries")
_EXTRACTORS: dict[Skill, Callable[[Sentence, datetime], Record]] = {
    Skill.MONEY_DEBT: lambda sentence, now: extract_debt(sentence, now.date()),
    Skill.MONEY_BUDGET: lambda sentence, _: extract_budget(sentence),
    Skill.MONEY_SPLIT: lambda sentence, _: extract_split(sentence),
    Skill.REMINDER_CREATE: extract_reminder,
    Skill.CALENDAR_ANNIVERSARY: lambda sentence, _: extract_anniversary(sentence),
}


def extract_records(
    skill: Skill, text: str, context: RoutingContext
) -> tuple[tuple[Record, ...], Problem | None]:
    """Return the records that text proposes for skill, or the reason why it proposes none."""
    if skill not in _EXTRACTORS:
        return (), None
    local_now = context.now.replace(tzinfo=None, second=0, microsecond=0)
    try:
        return (_EXTRACTORS[skill](Sentence(text, _CUE_FILE_NAMES), local_now),), None
    except FieldError as error:
        return (), error.problem

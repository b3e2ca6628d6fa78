"""Completes a reminder or an anniversary with the date that the previous reply asked for."""

import re

from routing.context import Problem, RoutingContext, RoutingResult
from routing.kinds import extract_records
from routing.records import AnniversaryRecord, Record, ReminderRecord
from routing.skills import Skill

DATED_SKILLS = (Skill.REMINDER_CREATE, Skill.CALENDAR_ANNIVERSARY)
# An invalid date yields no record, so only the word count shows that there is no other subject.
_MAX_INVALID_DATE_WORD_COUNT = 4
# Words around an answer that would otherwise become the record's text: "ok nhắc 9h tối đi".
_FILLER_PATTERN = re.compile(
    r"^(?:(?:ok|oke|ừ|ừm|dạ|vâng|nh[aắ]c(?: tôi| m[iì]nh)?|remind me),? )+| [đd]i$", re.IGNORECASE
)


def complete_date(text: str, context: RoutingContext) -> RoutingResult | None:
    """Return the result for context.incomplete_text and text, when text only gives its date."""
    skill = context.incomplete_skill
    if context.incomplete_text is None or skill is None:
        return None
    answer = _FILLER_PATTERN.sub("", text)
    if answer.isdecimal():
        # A bare number is an hour only after "lúc".
        answer = f"lúc {answer}"
    records, problem = extract_records(skill, answer, context)
    if problem is Problem.INVALID_DATE and len(text.split()) <= _MAX_INVALID_DATE_WORD_COUNT:
        return RoutingResult(skill, 1.0, problem=problem)
    if not records or _has_subject(records[0]):
        return None
    completed_text = f"{context.incomplete_text.rstrip(' .!?')}, {answer}"
    records, problem = extract_records(skill, completed_text, context)
    return RoutingResult(skill, 1.0, records, problem=problem)


def _has_subject(record: Record) -> bool:
    return (isinstance(record, ReminderRecord) and bool(record.text)) or (
        isinstance(record, AnniversaryRecord) and bool(record.name)
    )

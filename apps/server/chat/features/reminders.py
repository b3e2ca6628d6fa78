"""The reminder.create skill and the reminder confirm card."""

from collections.abc import Sequence
from datetime import datetime
from textwrap import shorten
from uuid import UUID

from accounts.models import User
from chat.feature import ChatFeature, ConfirmedRecord, RecordKind, SkillRequest
from messaging.catalogue import render_text
from messaging.drafts import ReplyDraft
from messaging.models import Message
from reminders.models import MAX_TEXT_LENGTH, Reminder, ReminderRepeat, ReminderState
from reminders.selectors import list_current_reminders
from reminders.serializers import DueReminderAttachmentSerializer, ReminderPayloadSerializer
from reminders.services import create_reminder, delete_reminders
from routing.context import Problem
from routing.records import ReminderRecord
from routing.skills import Skill

PROBLEM_REPLY_KEYS = {
    Problem.INVALID_DATE: "reminders.invalid_date",
    Problem.SEVERAL_RECORDS: "reminders.several",
    Problem.UNSUPPORTED_PERIOD: "reminders.unsupported_repeat",
}
# Together these keep the list within the word limit of a reply.
MAX_LISTED_COUNT = 5
MAX_LISTED_TEXT_LENGTH = 36


def handle_reminder_create(request: SkillRequest) -> list[ReplyDraft]:
    local_time = request.local_time.replace(tzinfo=None)
    match request.result.records:
        case [ReminderRecord() as record]:
            return [_propose_reminder(record, local_time)]
    problem = request.result.problem
    if problem is Problem.ABOUT_SAVED_REMINDERS:
        return [_build_upcoming_reply(request.user, local_time)]
    if problem in PROBLEM_REPLY_KEYS:
        return [ReplyDraft(PROBLEM_REPLY_KEYS[problem])]
    return [ReplyDraft("reminders.missing_time", incomplete_text=request.text)]


def _propose_reminder(record: ReminderRecord, local_time: datetime) -> ReplyDraft:
    is_lunar = record.lunar_day is not None
    payload = {
        "text": record.text[:MAX_TEXT_LENGTH],
        "due_date": None if is_lunar else record.due_at.date(),
        "due_time": record.due_at.time(),
        "repeat": record.repeat,
        "lunar_day": record.lunar_day,
        "lunar_month": record.lunar_month,
    }
    if not is_lunar and record.due_at <= local_time:
        key = "reminders.past_time"
    else:
        key = "reminders.proposed_once" if record.is_repeat_dropped else "reminders.proposed"
    return ReplyDraft(key, records=[REMINDER_KIND.propose_record(payload)])


def _build_upcoming_reply(user: User, local_time: datetime) -> ReplyDraft:
    """List single reminders by due time, then repeats, whose next date only the device knows."""
    reminders = [
        reminder
        for reminder in list_current_reminders(user=user)
        if reminder.state == ReminderState.SCHEDULED
        and (reminder.repeat != ReminderRepeat.NONE or reminder.due_at >= local_time)
    ]
    if not reminders:
        return ReplyDraft("reminders.none_upcoming")
    reminders.sort(key=lambda reminder: (reminder.repeat != ReminderRepeat.NONE, reminder.due_at))
    lines = (_format_reminder(reminder, user.locale) for reminder in reminders[:MAX_LISTED_COUNT])
    return ReplyDraft("reminders.upcoming", {"lines": "\n".join(lines)})


def _format_reminder(reminder: Reminder, locale: str) -> str:
    day = render_text(
        f"reminders.day_{reminder.repeat}",
        locale=locale,
        parameters={"date": f"{reminder.due_date:%d/%m}"},
    )
    text = shorten(reminder.text, MAX_LISTED_TEXT_LENGTH, placeholder="…")
    return f"• {reminder.due_time:%H:%M} {day}: {text}"


def save_reminders(user: User, records: Sequence[ConfirmedRecord]) -> None:
    for record in records:
        # The device checks the time at which Save is pressed. A queued save arrives later, so the
        # server can only require a due time after the card's creation.
        card = Message.objects.get(pending_records=record.id)
        create_reminder(user=user, id=record.id, saved_at=card.created_at, **record.fields)


def undo_reminders(user: User, record_ids: Sequence[UUID]) -> None:
    delete_reminders(user=user, reminder_ids=record_ids)


REMINDER_KIND = RecordKind(
    name=ReminderRecord.kind,
    payload_serializer=ReminderPayloadSerializer,
    save=save_reminders,
    undo=undo_reminders,
)

FEATURE = ChatFeature(
    skill_handlers={Skill.REMINDER_CREATE: handle_reminder_create},
    record_kinds=[REMINDER_KIND],
    attachment_types=[DueReminderAttachmentSerializer],
)

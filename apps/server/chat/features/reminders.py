"""The reminder.create skill and the reminder confirm card."""

import re
from collections.abc import Sequence
from uuid import UUID

from accounts.models import User
from chat.feature import ChatFeature, ConfirmedRecord, RecordKind, SkillRequest
from messaging.drafts import ReplyDraft
from messaging.models import Message
from reminders.models import MAX_TEXT_LENGTH
from reminders.serializers import DueReminderAttachmentSerializer, ReminderPayloadSerializer
from reminders.services import create_reminder, delete_reminders
from routing.context import Problem
from routing.records import ReminderRecord
from routing.skills import Skill
from routing.text import fold_text

# Matches folded text: "hủy nhắc gọi mẹ", but not "hủy vé xe, nhắc tôi lúc 8h" or "Huy nhắc tôi".
_CANCELLATION_PATTERN = re.compile(
    r"(?:(?:huy(?: bo)?|xoa|tat)(?: (?:giup|minh|toi|cai|het|loi|lich))*|bo loi)"
    r" (?:nhac(?! (?:toi|minh)\b)|bao thuc)\b"
    r"|(?:cancel|delete|remove)(?: \w+){0,2} (?:reminder|alarm)"
)


def handle_reminder_create(request: SkillRequest) -> list[ReplyDraft]:
    if _CANCELLATION_PATTERN.match(fold_text(request.text)):
        return [ReplyDraft("reminders.cancellation_help")]
    record = next(iter(request.result.records), None)
    if not isinstance(record, ReminderRecord):
        if request.result.problem is Problem.INVALID_DATE:
            return [ReplyDraft("reminders.invalid_date")]
        return [ReplyDraft("reminders.missing_time", incomplete_text=request.text)]

    is_lunar = record.lunar_day is not None
    is_past = not is_lunar and record.due_at <= request.local_time.replace(tzinfo=None)
    payload = {
        "text": record.text[:MAX_TEXT_LENGTH],
        "due_date": None if is_lunar else record.due_at.date(),
        "due_time": record.due_at.time(),
        "repeat": record.repeat,
        "lunar_day": record.lunar_day,
        "lunar_month": record.lunar_month,
    }
    reply_key = "reminders.past_time" if is_past else "reminders.proposed"
    return [ReplyDraft(reply_key, records=[REMINDER_KIND.propose_record(payload)])]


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

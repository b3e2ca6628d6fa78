from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID, uuid5

from django.db import transaction

from accounts.models import User
from accounts.selectors import get_local_date, get_local_time, list_active_assistant_keys
from core.errors import InvalidInputError, NotFoundError
from messaging.drafts import ReplyDraft
from messaging.selectors import get_speaking_assistant_key
from messaging.services import append_assistant_message
from reminders.models import Reminder, ReminderRepeat
from reminders.serializers import DueReminderAttachmentSerializer

PAST_TIME_MESSAGES = {
    "vi": "Giờ này qua rồi, bạn chọn giờ muộn hơn nhé.",
    "en": "That time has passed. Please pick a later one.",
}
MISSING_DATE_MESSAGES = {"vi": "Bạn chọn ngày nhắc nhé.", "en": "Please pick a date."}
ONE_DAY = timedelta(days=1)


def create_reminder(*, user: User, saved_at: datetime | None = None, **fields: Any) -> Reminder:
    """saved_at precedes the request when the save was queued offline."""
    if fields["due_date"] is None:
        raise InvalidInputError(fields={"due_date": MISSING_DATE_MESSAGES})
    reminder = Reminder(user=user, **fields)
    _reject_past_time(reminder, get_local_time(user=user, instant=saved_at))
    reminder.save(force_insert=True)
    return reminder


@transaction.atomic
def update_reminder(
    *, user: User, reminder_id: UUID, saved_at: datetime | None = None, **changes: Any
) -> Reminder:
    reminder = _lock_reminder(user, reminder_id)
    previous_due_at, previous_repeat = reminder.due_at, reminder.repeat
    for name, value in changes.items():
        setattr(reminder, name, value)

    if (reminder.due_at, reminder.repeat) != (previous_due_at, previous_repeat):
        now = get_local_time(user=user, instant=saved_at)
        keeps_anchor = (reminder.due_date, reminder.repeat) == (
            previous_due_at.date(),
            previous_repeat,
        )
        if keeps_anchor and reminder.repeat != ReminderRepeat.NONE:
            # Only the occurrences that are still ahead at the new time may fire.
            is_ahead_today = reminder.due_time > now.time()
            reminder.fired_on = now.date() - ONE_DAY if is_ahead_today else now.date()
        else:
            _reject_past_time(reminder, now)
            reminder.fired_on = reminder.completed_on = None
    reminder.save()
    return reminder


def delete_reminders(*, user: User, reminder_ids: Sequence[UUID]) -> None:
    Reminder.objects.filter(user=user, id__in=reminder_ids).delete()


@transaction.atomic
def fire_reminder(*, user: User, reminder_id: UUID, due_date: date, due_time: time) -> Reminder:
    """Add an occurrence to the chat, once, however many devices report it."""
    reminder = _lock_reminder(user, reminder_id)
    active_keys = list_active_assistant_keys(user=user)
    if not active_keys or not _is_pending_occurrence(user, reminder, due_date, due_time):
        return reminder

    attachment = DueReminderAttachmentSerializer.build_attachment(
        reminder_id=reminder.id, due_date=due_date
    )
    is_today = due_date >= get_local_date(user=user)
    append_assistant_message(
        user=user,
        assistant_key=get_speaking_assistant_key(user=user, active_assistant_keys=active_keys),
        draft=ReplyDraft(
            "reminders.due" if is_today else "reminders.due_earlier",
            {"text": reminder.text, "time": f"{due_time:%H:%M}", "date": f"{due_date:%d/%m}"},
            attachment=attachment,
        ),
        message_id=uuid5(reminder.id, f"{due_date}T{due_time}"),
    )
    reminder.fired_on = due_date
    reminder.save(update_fields=["fired_on"])
    return reminder


def _is_pending_occurrence(user: User, reminder: Reminder, due_date: date, due_time: time) -> bool:
    """False for a report from a device with an outdated schedule or a wrong clock."""
    # One day of tolerance covers a device in another time zone than the account's.
    latest_date = get_local_date(user=user) + ONE_DAY
    if reminder.repeat == ReminderRepeat.NONE:
        latest_date = min(latest_date, reminder.due_date)
    return (
        due_time == reminder.due_time
        and reminder.due_date <= due_date <= latest_date
        and due_date > (reminder.fired_on or date.min)
        and due_date > (reminder.completed_on or date.min)
    )


def _lock_reminder(user: User, reminder_id: UUID) -> Reminder:
    reminder = Reminder.objects.select_for_update().filter(user=user, id=reminder_id).first()
    if reminder is None:
        raise NotFoundError
    return reminder


def _reject_past_time(reminder: Reminder, local_time: datetime) -> None:
    if reminder.due_at <= local_time.replace(tzinfo=None):
        raise InvalidInputError(fields={"due_time": PAST_TIME_MESSAGES})

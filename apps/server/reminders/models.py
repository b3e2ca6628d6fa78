import uuid
from datetime import datetime

from django.db import models
from django.utils import timezone

from accounts.models import User

MAX_TEXT_LENGTH = 200


class ReminderRepeat(models.TextChoices):
    NONE = "none"
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    YEARLY_LUNAR = "yearly-lunar"


class ReminderState(models.TextChoices):
    SCHEDULED = "scheduled"
    FIRED = "fired"
    DONE = "done"


class Reminder(models.Model):
    """The device computes the occurrences. There is at most one a day, so a date identifies it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="reminders")
    text = models.CharField(max_length=MAX_TEXT_LENGTH)
    due_date = models.DateField(help_text="The first occurrence, which anchors a repeat.")
    due_time = models.TimeField()
    repeat = models.CharField(max_length=16, choices=ReminderRepeat)
    # Set when the user named a lunar date: day 30 cannot be derived from a due_date on day 29.
    lunar_day = models.PositiveSmallIntegerField(null=True, blank=True)
    lunar_month = models.PositiveSmallIntegerField(null=True, blank=True)
    fired_on = models.DateField(
        null=True, blank=True, help_text="No occurrence up to this date is added to the chat."
    )
    completed_on = models.DateField(
        null=True, blank=True, help_text="The latest occurrence that the user marked as done."
    )
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"reminder {self.id}"

    @property
    def due_at(self) -> datetime:
        """The first occurrence as naive wall-clock time."""
        return datetime.combine(self.due_date, self.due_time)

    @property
    def state(self) -> ReminderState:
        if self.repeat != ReminderRepeat.NONE:
            return ReminderState.SCHEDULED
        if self.completed_on:
            return ReminderState.DONE
        return ReminderState.FIRED if self.fired_on else ReminderState.SCHEDULED

from datetime import UTC, date, datetime, time
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.serializers import NfcModelSerializer
from messaging.drafts import AttachmentSerializer
from reminders.models import Reminder, ReminderState

MIN_DATE = date(2020, 1, 1)
MAX_DATE = date(2100, 12, 31)


class OccurrenceDateField(serializers.DateField):
    default_validators = [MinValueValidator(MIN_DATE), MaxValueValidator(MAX_DATE)]


@extend_schema_field({"type": "string", "pattern": r"^\d{2}:\d{2}$"})
class WallClockTimeField(serializers.TimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)


class ReminderPayloadSerializer(NfcModelSerializer[Reminder]):
    """The fields of a confirm card."""

    due_date = OccurrenceDateField(
        allow_null=True, help_text="Null until the device resolves lunarDay and lunarMonth."
    )
    due_time = WallClockTimeField()
    lunar_day = serializers.IntegerField(min_value=1, max_value=30, allow_null=True, required=False)
    lunar_month = serializers.IntegerField(
        min_value=1, max_value=12, allow_null=True, required=False
    )

    class Meta:
        model = Reminder
        fields = ["text", "due_date", "due_time", "repeat", "lunar_day", "lunar_month"]


class ReminderSerializer(ReminderPayloadSerializer):
    id = serializers.UUIDField()
    due_date = OccurrenceDateField()
    completed_on = OccurrenceDateField(allow_null=True, required=False)
    state = serializers.ChoiceField(ReminderState.choices, read_only=True)
    saved_at = serializers.DateTimeField(
        write_only=True,
        required=False,
        validators=[
            MinValueValidator(datetime.combine(MIN_DATE, time.min, UTC)),
            MaxValueValidator(datetime.combine(MAX_DATE, time.min, UTC)),
        ],
        help_text="When the user pressed Save; by default now. The due time must be later.",
    )

    class Meta:
        model = Reminder
        fields = [
            "id",
            *ReminderPayloadSerializer.Meta.fields,
            "fired_on",
            "completed_on",
            "state",
            "saved_at",
        ]
        read_only_fields = ["fired_on"]


class ReminderOccurrenceSerializer(serializers.Serializer[Any]):
    due_date = OccurrenceDateField()
    due_time = WallClockTimeField()


class DueReminderAttachmentSerializer(AttachmentSerializer):
    attachment_type = "dueReminder"

    reminder_id = serializers.UUIDField()
    due_date = serializers.DateField()

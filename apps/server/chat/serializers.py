from datetime import datetime
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import AssistantKey
from chat.prompts import SKILL_CHOICES
from chat.schema import build_attachment_union, build_payload_union, build_pending_record_union
from core.serializers import NfcCharField, TimeZoneField
from messaging.drafts import JsonObject
from messaging.models import Expression, Message, MessageRole, PendingRecord

MAX_MESSAGE_LENGTH = 2000
MAX_RECORDS_PER_DECISION = 100


@extend_schema_field(build_attachment_union())
class AttachmentField(serializers.JSONField):
    """Stored as the output of its AttachmentSerializer."""


@extend_schema_field(build_pending_record_union())
class PendingRecordField(serializers.Field[PendingRecord, Any, JsonObject, Any]):
    def to_representation(self, value: PendingRecord) -> JsonObject:
        return {"id": value.id, "kind": value.kind, "state": value.state, "payload": value.payload}


@extend_schema_field(build_payload_union())
class PayloadField(serializers.DictField):
    """Validated on save, by the payload serializer of the record's kind."""


class OptionalChoiceField(serializers.ChoiceField):
    """Renders an empty text column as null."""

    def __init__(self, choices: Any) -> None:
        super().__init__(choices, allow_null=True)

    def to_representation(self, value: Any) -> Any:
        return value or None


class OffsetDateTimeField(serializers.DateTimeField):
    """Requires a UTC offset. DRF would assume the server's, which can change the local date."""

    def enforce_timezone(self, value: datetime) -> datetime:
        if value.tzinfo is None:
            self.fail("invalid", format="ISO 8601 with a UTC offset")
        return super().enforce_timezone(value)


class MessageSerializer(serializers.Serializer[Message]):
    id = serializers.UUIDField()
    sequence = serializers.IntegerField(help_text="Increases in server order.")
    role = serializers.ChoiceField(MessageRole.choices)
    assistant_key = OptionalChoiceField(AssistantKey.choices)
    skill = OptionalChoiceField(SKILL_CHOICES)
    text = serializers.CharField(help_text="In an assistant's message, ** encloses bold text.")
    expression = OptionalChoiceField(Expression.choices)
    created_at = serializers.DateTimeField()
    reply_to = serializers.UUIDField(source="reply_to_id", allow_null=True)
    pending_records = serializers.ListField(source="records", child=PendingRecordField())
    attachment = AttachmentField(allow_null=True)


class SendMessageSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="message_id")
    text = NfcCharField(max_length=MAX_MESSAGE_LENGTH)
    sent_at = OffsetDateTimeField()
    time_zone = TimeZoneField(required=False)
    previous_message_id = serializers.UUIDField(
        required=False,
        allow_null=True,
        help_text="The last message on the sender's screen, of either role.",
    )


class RerouteSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="reply_id", help_text="Becomes the id of the first reply.")
    skill = serializers.ChoiceField(SKILL_CHOICES, required=False)


class DecisionSerializer(serializers.Serializer[Any]):
    replies = MessageSerializer(many=True)
    updated_messages = MessageSerializer(many=True, help_text="Earlier messages that changed.")


class ExchangeSerializer(DecisionSerializer):
    message = MessageSerializer()


class RecordToSaveSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    payload = PayloadField(required=False)


class SaveRecordsSerializer(serializers.Serializer[Any]):
    records = serializers.ListField(
        child=RecordToSaveSerializer(), allow_empty=False, max_length=MAX_RECORDS_PER_DECISION
    )


class RecordIdsSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(
        child=serializers.UUIDField(), allow_empty=False, max_length=MAX_RECORDS_PER_DECISION
    )

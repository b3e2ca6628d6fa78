from typing import Any

from django.db import models
from rest_framework import serializers

from accounts.models import AssistantKey
from chat.serializers import MAX_MESSAGE_LENGTH, SendMessageSerializer
from core.serializers import NfcCharField
from messaging.models import Expression
from routing.kinds.arithmetic import MAX_EXPRESSION_LENGTH
from routing.skills import Skill


class DeviceSkill(models.TextChoices):
    ARITHMETIC = Skill.ARITHMETIC.value
    CALENDAR_QUERY = Skill.CALENDAR_QUERY.value
    JOURNAL_APPEND = Skill.JOURNAL_APPEND.value


class DeviceReplySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    assistant_key = serializers.ChoiceField(AssistantKey.choices)
    skill = serializers.ChoiceField(DeviceSkill.choices)
    text = NfcCharField(max_length=MAX_MESSAGE_LENGTH, allow_blank=True)
    expression = serializers.ChoiceField(Expression.choices)
    calculation = serializers.CharField(
        max_length=MAX_EXPRESSION_LENGTH,
        required=False,
        help_text="Becomes the expression of an arithmetic attachment.",
    )


class DeviceExchangeSerializer(SendMessageSerializer):
    reply = DeviceReplySerializer()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # An answer from the device continues no earlier reply.
        attrs.pop("previous_message_id", None)
        return attrs

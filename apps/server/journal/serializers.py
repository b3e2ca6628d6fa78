from typing import Any

from rest_framework import serializers

from core.errors import InvalidInputError
from core.serializers import BoundedDateField, NfcCharField
from journal.models import MAX_TEXT_LENGTH, JournalEntry, JournalMood


class JournalEntrySerializer(serializers.Serializer[JournalEntry]):
    id = serializers.UUIDField()
    date = serializers.DateField()
    text = serializers.CharField()
    mood = serializers.ChoiceField(JournalMood.choices, allow_null=True)
    version = serializers.IntegerField(help_text="Counts the changes to the text.")
    append_ids = serializers.ListField(child=serializers.UUIDField())


class JournalContentSerializer(serializers.Serializer[Any]):
    text = NfcCharField(max_length=MAX_TEXT_LENGTH, allow_blank=True)
    mood = serializers.ChoiceField(
        JournalMood.choices, required=False, allow_null=True, help_text="Null keeps the mood."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs["text"] and not attrs.get("mood"):
            message = {
                "vi": "Bạn viết vài chữ hoặc chọn một tâm trạng nhé.",
                "en": "Write a few words or pick a mood.",
            }
            raise InvalidInputError(fields={"text": message})
        return attrs


class JournalAppendSerializer(JournalContentSerializer):
    id = serializers.UUIDField(source="append_id")
    date = BoundedDateField()


class JournalEditSerializer(JournalContentSerializer):
    base_version = serializers.IntegerField(min_value=0, help_text="The version that was edited.")

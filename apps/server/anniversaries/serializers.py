from rest_framework import serializers

from anniversaries.models import Anniversary
from core.serializers import NfcModelSerializer


class AnniversaryPayloadSerializer(NfcModelSerializer[Anniversary]):
    """The fields that the user edits, on a confirm card or in the form."""

    leap_month = serializers.BooleanField()

    class Meta:
        model = Anniversary
        fields = ["name", "lunar_day", "lunar_month", "leap_month", "lead_days"]


class AnniversarySerializer(AnniversaryPayloadSerializer):
    id = serializers.UUIDField()

    class Meta:
        model = Anniversary
        fields = ["id", *AnniversaryPayloadSerializer.Meta.fields]

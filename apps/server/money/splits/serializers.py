from typing import Any

from rest_framework import serializers

from core.serializers import NfcCharField, NfcModelSerializer
from money.fields import MAX_NAME_LENGTH, AmountField
from money.splits.models import Split
from money.splits.shares import MIN_MEMBER_COUNT, resolve_members
from routing.kinds.split import MAX_MEMBER_COUNT


class SplitMemberSerializer(serializers.Serializer[Any]):
    name = NfcCharField(max_length=MAX_NAME_LENGTH)
    share = AmountField(min_value=0, help_text="In equal mode, the server computes it.")
    paid = serializers.BooleanField(help_text="Always true for the payer.")


class SplitPayloadSerializer(NfcModelSerializer[Split]):
    total = AmountField()
    members = serializers.ListField(
        child=SplitMemberSerializer(), min_length=MIN_MEMBER_COUNT, max_length=MAX_MEMBER_COUNT
    )

    class Meta:
        model = Split
        fields = ["title", "total", "mode", "members", "payer_index"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        members = resolve_members(
            members=attrs["members"],
            total=attrs["total"],
            mode=attrs["mode"],
            payer_index=attrs["payer_index"],
        )
        return {**attrs, "members": members}


class SplitSerializer(SplitPayloadSerializer):
    id = serializers.UUIDField()

    class Meta:
        model = Split
        fields = ["id", *SplitPayloadSerializer.Meta.fields]


class SplitPaymentSerializer(serializers.Serializer[Any]):
    member_index = serializers.IntegerField(min_value=0)
    paid = serializers.BooleanField()

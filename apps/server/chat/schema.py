"""Builds the OpenAPI unions of the registered record kinds and attachment types."""

from drf_spectacular.utils import PolymorphicProxySerializer, inline_serializer
from rest_framework import serializers

from chat.feature import RecordKind
from chat.registry import get_registry
from messaging.drafts import JsonObject
from messaging.models import PendingRecordState


def build_attachment_union() -> PolymorphicProxySerializer:
    union = PolymorphicProxySerializer(
        "Attachment",
        serializers=dict(get_registry().attachment_types),
        resource_type_field_name="type",
    )
    # A nullable reference becomes an allOf, from which openapi-typescript omits the discriminator
    # property. An alias without a discriminator keeps it.
    return PolymorphicProxySerializer("MessageAttachment", [union], resource_type_field_name=None)


def build_pending_record_union() -> PolymorphicProxySerializer:
    kinds = get_registry().record_kinds
    return PolymorphicProxySerializer(
        "PendingRecord",
        serializers={name: _build_record_serializer(kind) for name, kind in kinds.items()},
        resource_type_field_name="kind",
    )


def build_payload_union() -> PolymorphicProxySerializer:
    return PolymorphicProxySerializer(
        "PendingRecordPayload",
        serializers=[kind.payload_serializer for kind in get_registry().record_kinds.values()],
        resource_type_field_name=None,
    )


def _build_record_serializer(kind: RecordKind) -> serializers.Serializer[JsonObject]:
    return inline_serializer(
        f"{kind.name.title().replace('_', '')}PendingRecord",
        {
            "id": serializers.UUIDField(),
            "kind": serializers.CharField(),
            "state": serializers.ChoiceField(PendingRecordState.choices),
            "payload": kind.payload_serializer(),
        },
    )

"""Describes a reply before it is rendered and stored."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any, ClassVar, Literal

from rest_framework import serializers

from core.serializers import serialize_object

JsonObject = dict[str, Any]


# The base of every attachment type. A docstring here would describe each subclass in OpenAPI.
class AttachmentSerializer(serializers.Serializer[JsonObject]):
    attachment_type: ClassVar[str]

    type = serializers.CharField()

    @classmethod
    def build_attachment(cls, **fields: Any) -> JsonObject:
        return serialize_object(cls, {"type": cls.attachment_type, **fields})


@dataclass(frozen=True)
class ProposedRecord:
    kind: str
    # The output of the kind's payload serializer.
    payload: JsonObject
    source: Literal["chat", "photo"] = "chat"


@dataclass(frozen=True)
class ReplyDraft:
    # A key of the reply catalogue.
    key: str
    parameters: Mapping[str, object] = field(default_factory=dict)
    # The rows of the reply's confirm card.
    records: Sequence[ProposedRecord] = ()
    # The result of AttachmentSerializer.build_attachment.
    attachment: JsonObject | None = None
    # Replaces the speaking assistant for this reply.
    assistant_key: str = ""
    # The sentence that the user's next message completes, when the reply asks for a field.
    incomplete_text: str = ""

"""The types with which a module of chat.features extends the chat."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from rest_framework.serializers import Serializer

from accounts.models import User
from core.serializers import serialize_object
from messaging.drafts import AttachmentSerializer, JsonObject, ProposedRecord, ReplyDraft
from routing.context import RoutingContext, RoutingResult
from routing.skills import Skill


@dataclass(frozen=True)
class SkillRequest:
    user: User
    text: str
    # The owner of the skill; for a shared skill, the assistant who spoke last.
    assistant_key: str
    active_assistant_keys: Sequence[str]
    context: RoutingContext
    result: RoutingResult

    @property
    def local_time(self) -> datetime:
        """The time at which the user sent the message, in the message's time zone."""
        return self.context.now


@dataclass(frozen=True)
class ConfirmedRecord:
    """A pending record that the user is saving."""

    # The id of the pending record, which is also the id of the row that RecordKind.save creates.
    id: UUID
    kind: str
    source: str
    # The validated_data of the payload serializer, with the user's edits.
    fields: Mapping[str, Any]
    # The payload before the user's edits.
    proposed_payload: JsonObject


@dataclass(frozen=True)
class RecordKind:
    name: str
    # Validates the payload on save. Its context has the user's "locale".
    payload_serializer: type[Serializer[Any]]
    # Creates the rows. An exception rolls back the whole request.
    save: Callable[[User, Sequence[ConfirmedRecord]], None]
    # Removes the rows that have these ids and still exist.
    undo: Callable[[User, Sequence[UUID]], None]

    def propose_record(self, record: object) -> ProposedRecord:
        """Return a confirm card row for record, an object or a dict with the payload's fields."""
        return ProposedRecord(self.name, serialize_object(self.payload_serializer, record))


SkillHandler = Callable[[SkillRequest], Sequence[ReplyDraft]]
AfterSaveHook = Callable[[User, Sequence[ConfirmedRecord]], Sequence[ReplyDraft]]


@dataclass(frozen=True)
class ChatFeature:
    skill_handlers: Mapping[Skill, SkillHandler] = field(default_factory=dict)
    record_kinds: Sequence[RecordKind] = ()
    attachment_types: Sequence[type[AttachmentSerializer]] = ()
    # Receives the saved records of one card, of any kind, and returns further replies.
    after_save: AfterSaveHook | None = None

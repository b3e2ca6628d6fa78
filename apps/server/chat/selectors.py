from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from typing import cast
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q
from django.utils.functional import SimpleLazyObject

from accounts.models import User
from messaging.drafts import JsonObject
from messaging.models import Message, MessageRole, PendingRecordState
from messaging.selectors import list_messages
from money.transactions.selectors import get_learned_categories
from routing.context import RoutingContext
from routing.records import TransactionRecord
from routing.skills import Skill

OPEN_REPLY_COLUMNS = (
    "id",
    "skill",
    "incomplete_text",
    "pending_records__kind",
    "pending_records__state",
    "pending_records__payload",
)


@dataclass(frozen=True)
class Exchange:
    message: Message
    replies: list[Message]
    # Earlier messages that the exchange changed: a corrected card, or buttons that are now used.
    updated_messages: list[Message]


@dataclass(frozen=True)
class OpenReply:
    """A reply that the next message can correct or complete."""

    id: UUID
    skill: str
    incomplete_text: str
    open_records: list[TransactionRecord] = field(default_factory=list)


def find_exchange(*, user: User, message_id: UUID) -> Exchange | None:
    """Return the stored exchange of a user message, in its current state."""
    messages = list_messages(user=user)
    message = messages.filter(id=message_id, role=MessageRole.USER).first()
    if message is None:
        return None
    replies = list(messages.filter(reply_to=message))
    replaced_ids = [reply.replaces_id for reply in replies if reply.replaces_id]
    corrected_replies = messages.filter(id__in=replaced_ids).exclude(reply_to=message)
    return Exchange(message, replies, list(corrected_replies))


def find_open_reply(*, user: User, previous_message_id: UUID) -> OpenReply | None:
    """Return the last reply with an open transaction card, or else the last with a question.

    previous_message_id names a reply or, for a message that was queued offline, the user message
    that the reply answers.
    """
    rows = (
        Message.objects.filter(
            Q(id=previous_message_id) | Q(reply_to=previous_message_id),
            user=user,
            role=MessageRole.ASSISTANT,
        )
        .order_by("-sequence", "pending_records__row_index")
        .values_list(*OPEN_REPLY_COLUMNS)
    )
    replies: dict[UUID, OpenReply] = {}
    for reply_id, skill, incomplete_text, kind, state, payload in rows:
        reply = replies.setdefault(reply_id, OpenReply(reply_id, skill, incomplete_text))
        if (kind, state) == (TransactionRecord.kind, PendingRecordState.PROPOSED):
            reply.open_records.append(_parse_transaction_payload(payload))
    cards = [reply for reply in replies.values() if reply.open_records]
    questions = [reply for reply in replies.values() if reply.incomplete_text]
    return next(iter(cards or questions), None)


def build_routing_context(
    *,
    user: User,
    message: Message,
    open_reply: OpenReply | None = None,
    selected_skill: Skill | None = None,
) -> RoutingContext:
    question = open_reply if open_reply and open_reply.incomplete_text else None
    # Lazy, because only a sentence that is read as a transaction needs the query.
    learned_categories = SimpleLazyObject(lambda: get_learned_categories(user=user))
    return RoutingContext(
        now=message.sent_at.astimezone(ZoneInfo(message.time_zone)),
        open_records=tuple(open_reply.open_records) if open_reply else (),
        incomplete_text=question.incomplete_text if question else None,
        incomplete_skill=Skill(question.skill) if question else None,
        learned_categories=cast(Mapping[str, str], learned_categories),
        selected_skill=selected_skill,
    )


def _parse_transaction_payload(payload: JsonObject) -> TransactionRecord:
    return TransactionRecord(
        amount=payload["amount"],
        direction=payload["direction"],
        category=payload["category"],
        note=payload["note"],
        occurred_on=date.fromisoformat(payload["occurred_on"]),
    )

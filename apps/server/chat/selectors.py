from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q, QuerySet

from accounts.models import User
from messaging.models import Message, MessageRole, PendingRecordState
from messaging.selectors import list_messages
from money.transactions.selectors import get_learned_categories
from routing.context import RoutingContext
from routing.records import TransactionRecord
from routing.skills import Skill


@dataclass(frozen=True)
class Exchange:
    message: Message
    replies: list[Message]
    # Earlier messages that the exchange changed: a corrected card, or buttons that are now used.
    updated_messages: list[Message]


def find_exchange(*, user: User, message_id: UUID) -> Exchange | None:
    """Return the stored exchange of a user message, in its current state."""
    # Nearly every id is new, and this query costs half as much to build as the next.
    if not Message.objects.filter(id=message_id).exists():
        return None
    messages = list_messages(user=user)
    message = messages.filter(id=message_id, role=MessageRole.USER).first()
    if message is None:
        return None
    replies = list(messages.filter(reply_to=message))
    replaced_ids = [reply.replaces_id for reply in replies if reply.replaces_id]
    corrected_replies = messages.filter(id__in=replaced_ids).exclude(reply_to=message)
    return Exchange(message, replies, list(corrected_replies))


def list_previous_replies(*, user: User, previous_message_id: UUID) -> QuerySet[Message]:
    """Return the reply with previous_message_id, or the replies to the user message with it.

    A message that was queued offline has only the id of the user message before it.
    """
    return list_messages(user=user).filter(
        Q(id=previous_message_id) | Q(reply_to=previous_message_id), role=MessageRole.ASSISTANT
    )


def find_open_card(cards: Sequence[Message]) -> Message | None:
    """Return the last of cards that has an open transaction row."""
    return next((card for card in reversed(cards) if _list_open_records(card)), None)


def build_routing_context(
    *,
    user: User,
    message: Message,
    previous_reply: Message | None = None,
    selected_skill: Skill | None = None,
) -> RoutingContext:
    incomplete_reply = previous_reply if previous_reply and previous_reply.incomplete_text else None
    return RoutingContext(
        now=message.sent_at.astimezone(ZoneInfo(message.time_zone)),
        open_records=_list_open_records(previous_reply) if previous_reply else (),
        incomplete_text=incomplete_reply.incomplete_text if incomplete_reply else None,
        incomplete_skill=Skill(incomplete_reply.skill) if incomplete_reply else None,
        learned_categories=get_learned_categories(user=user),
        selected_skill=selected_skill,
    )


def _list_open_records(reply: Message) -> tuple[TransactionRecord, ...]:
    return tuple(
        TransactionRecord(
            amount=record.payload["amount"],
            direction=record.payload["direction"],
            category=record.payload["category"],
            note=record.payload["note"],
            occurred_on=date.fromisoformat(record.payload["occurred_on"]),
        )
        for record in reply.records
        if record.kind == TransactionRecord.kind and record.state == PendingRecordState.PROPOSED
    )

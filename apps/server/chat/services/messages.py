from datetime import UTC, datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from chat.dispatch import Answer, dispatch_message
from chat.prompts import PROMPT_ATTACHMENT_TYPES
from chat.selectors import (
    Exchange,
    OpenReply,
    build_routing_context,
    find_open_reply,
)
from core.errors import NotFoundError
from core.idempotency import reject_duplicate_id
from messaging.models import Message, MessageRole, PendingRecord, PendingRecordState
from messaging.selectors import list_messages
from messaging.services import build_reply, create_messages
from routing.skills import Skill

# An earlier sent_at comes from a device whose clock was reset.
MIN_SENT_AT = datetime(2020, 1, 1, tzinfo=UTC)


def build_user_message(
    *, user: User, message_id: UUID, text: str, sent_at: datetime, time_zone: str | None
) -> Message:
    """Return an unsaved message, for create_messages."""
    now = timezone.now()
    message = Message(
        id=message_id,
        user=user,
        role=MessageRole.USER,
        text=text,
        sent_at=sent_at if MIN_SENT_AT <= sent_at <= now else now,
        time_zone=time_zone or user.time_zone,
    )
    message.records = []
    return message


def send_message(
    *,
    user: User,
    message_id: UUID,
    text: str,
    sent_at: datetime,
    time_zone: str | None = None,
    previous_message_id: UUID | None = None,
) -> Exchange:
    """Store a user message with its replies. If the message is refused, nothing is stored."""
    message = build_user_message(
        user=user, message_id=message_id, text=text, sent_at=sent_at, time_zone=time_zone
    )
    open_reply = None
    if previous_message_id is not None:
        open_reply = find_open_reply(user=user, previous_message_id=previous_message_id)
    with reject_duplicate_id(), transaction.atomic():
        return _answer_message(user, message, open_reply)


@transaction.atomic
def reroute_message(
    *, user: User, message_id: UUID, reply_id: UUID, skill: str | None = None
) -> Exchange:
    """Answer a sentence again, once. message_id names the sentence or the reply with buttons."""
    prompt = _lock_prompt(user, message_id)
    message = list_messages(user=user).get(replies=prompt)
    replies = list(list_messages(user=user).filter(replaces=prompt))
    if not replies:
        selected_skill = Skill(skill or prompt.skill)
        context = build_routing_context(user=user, message=message, selected_skill=selected_skill)
        answer = dispatch_message(user=user, text=message.text, context=context)
        replies = _build_replies(
            user, answer, message, replaces_id=prompt.id, first_reply_id=reply_id
        )
        with reject_duplicate_id():
            create_messages(messages=replies)
        prompt.attachment = {**(prompt.attachment or {}), "is_used": True}
        prompt.save(update_fields=["attachment"])
    return Exchange(message, replies, [prompt])


def _answer_message(user: User, message: Message, open_reply: OpenReply | None) -> Exchange:
    context = build_routing_context(user=user, message=message, open_reply=open_reply)
    answer = dispatch_message(user=user, text=message.text, context=context)
    corrected_id = open_reply.id if open_reply and answer.is_correction else None
    if corrected_id and not _cancel_open_records(corrected_id):
        # A concurrent request has decided the card, so a corrected copy could be saved twice.
        return _answer_message(user, message, None)
    replies = _build_replies(user, answer, message, replaces_id=corrected_id)
    create_messages(messages=[message, *replies])
    corrected_cards = [list_messages(user=user).get(id=corrected_id)] if corrected_id else []
    return Exchange(message, replies, corrected_cards)


def _cancel_open_records(card_id: UUID) -> int:
    """Cancel the open rows of the card, and return their count."""
    records = PendingRecord.objects.filter(message=card_id, state=PendingRecordState.PROPOSED)
    return records.update(state=PendingRecordState.CANCELLED, decided_at=timezone.now())


def _build_replies(
    user: User,
    answer: Answer,
    message: Message,
    *,
    replaces_id: UUID | None = None,
    first_reply_id: UUID | None = None,
) -> list[Message]:
    return [
        build_reply(
            user=user,
            draft=draft,
            assistant_key=answer.assistant_key,
            skill=answer.skill,
            reply_to=message,
            replaces_id=replaces_id,
            message_id=first_reply_id if index == 0 else None,
        )
        for index, draft in enumerate(answer.drafts)
    ]


def _lock_prompt(user: User, message_id: UUID) -> Message:
    """Return the reply with the buttons, locked against a concurrent reroute."""
    prompt_types = [serializer.attachment_type for serializer in PROMPT_ATTACHMENT_TYPES]
    prompt = (
        list_messages(user=user)
        .filter(Q(id=message_id) | Q(reply_to=message_id), attachment__type__in=prompt_types)
        .select_for_update(no_key=True)
        .first()
    )
    if prompt is None:
        raise NotFoundError
    return prompt

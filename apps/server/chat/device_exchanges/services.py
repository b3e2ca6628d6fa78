from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.services import lock_user
from chat.features.arithmetic import ArithmeticAttachmentSerializer
from chat.selectors import Exchange, find_exchange
from chat.services.messages import build_user_message
from core.idempotency import reject_duplicate_id
from messaging.models import Message, MessageRole
from messaging.services import create_messages


@transaction.atomic
def store_device_exchange(
    *,
    user: User,
    message_id: UUID,
    text: str,
    sent_at: datetime,
    reply: Mapping[str, Any],
    time_zone: str | None = None,
) -> Exchange:
    """Store a user message and the device's reply. A repeated message_id changes nothing."""
    # Without the lock, two concurrent repeats would both find no exchange.
    lock_user(user=user)
    if exchange := find_exchange(user=user, message_id=message_id):
        return exchange
    message = build_user_message(
        user=user, message_id=message_id, text=text, sent_at=sent_at, time_zone=time_zone
    )
    reply_message = _build_reply(message, **reply)
    with reject_duplicate_id():
        create_messages(messages=[message, reply_message])
    return Exchange(message, [reply_message], [])


def _build_reply(message: Message, *, calculation: str | None = None, **fields: Any) -> Message:
    reply = Message(user=message.user, role=MessageRole.ASSISTANT, reply_to=message, **fields)
    if calculation:
        reply.attachment = ArithmeticAttachmentSerializer.build_attachment(expression=calculation)
    reply.records = []
    return reply

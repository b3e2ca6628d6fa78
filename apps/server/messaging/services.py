from collections.abc import Sequence
from uuid import UUID, uuid4

from django.db import IntegrityError, transaction

from accounts.models import User
from messaging.catalogue import load_catalogue, render_text
from messaging.drafts import ReplyDraft
from messaging.models import Message, MessageRole, PendingRecord
from messaging.selectors import list_messages


def build_reply(
    *,
    user: User,
    draft: ReplyDraft,
    assistant_key: str,
    skill: str = "",
    reply_to: Message | None = None,
    replaces_id: UUID | None = None,
    message_id: UUID | None = None,
) -> Message:
    """Return draft as an unsaved message in the user's locale, for create_messages."""
    speaker_key = draft.assistant_key or assistant_key
    message = Message(
        id=message_id or uuid4(),
        user=user,
        role=MessageRole.ASSISTANT,
        assistant_key=speaker_key,
        skill=skill,
        text=render_text(
            draft.key, locale=user.locale, assistant_key=speaker_key, parameters=draft.parameters
        ),
        expression=load_catalogue()[draft.key].expression,
        attachment=draft.attachment,
        reply_to=reply_to,
        replaces_id=replaces_id,
        incomplete_text=draft.incomplete_text,
    )
    message.records = [
        PendingRecord(
            message=message,
            row_index=row_index,
            kind=record.kind,
            source=record.source,
            payload=record.payload,
        )
        for row_index, record in enumerate(draft.records)
    ]
    return message


@transaction.atomic(savepoint=False)
def create_messages(*, messages: Sequence[Message]) -> None:
    """Insert messages in the given order, and their pending records, in two queries."""
    Message.objects.bulk_create(messages)
    PendingRecord.objects.bulk_create(record for message in messages for record in message.records)


def append_assistant_message(
    *,
    user: User,
    assistant_key: str,
    draft: ReplyDraft,
    skill: str = "",
    reply_to: Message | None = None,
    message_id: UUID | None = None,
) -> Message:
    """Add an assistant message to the user's chat. A repeated message_id returns the first one."""
    message = build_reply(
        user=user,
        draft=draft,
        assistant_key=assistant_key,
        skill=skill,
        reply_to=reply_to,
        message_id=message_id,
    )
    try:
        with transaction.atomic():
            create_messages(messages=[message])
    except IntegrityError:
        existing_message = list_messages(user=user).filter(id=message.id).first()
        if existing_message is None:
            raise
        return existing_message
    return message

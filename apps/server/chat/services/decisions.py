"""Save, cancel and undo. Each locks the rows of its cards, so that the first decision wins."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from chat.errors import RecordAlreadyDecidedError
from chat.feature import ConfirmedRecord
from chat.registry import get_registry
from chat.serializers import MessageSerializer
from core.errors import NotFoundError
from core.idempotency import reject_duplicate_id
from messaging.drafts import JsonObject
from messaging.models import Message, MessageRole, PendingRecord, PendingRecordState
from messaging.selectors import list_messages
from messaging.services import build_reply, create_messages, lock_cards

MAX_DECISION_REPLY_COUNT = 20


@dataclass(frozen=True)
class Decision:
    updated_messages: list[Message]
    replies: list[Message]


@transaction.atomic
def save_records(*, user: User, edits_by_record_id: Mapping[UUID, JsonObject]) -> Decision:
    """Save the listed records with their edits, and cancel the other rows of their cards."""
    cards = _lock_cards_of_records(user, edits_by_record_id)
    records = [record for record in _list_records(cards) if record.id in edits_by_record_id]
    _reject_state(records, PendingRecordState.CANCELLED, cards)
    now = timezone.now()
    for card in cards:
        _save_card(user, card, edits_by_record_id, now)
    saved_at = min(record.decided_at or now for record in records)
    return Decision(cards, _list_replies_since(user, cards, saved_at))


@transaction.atomic
def cancel_records(*, user: User, record_ids: Collection[UUID]) -> Decision:
    cards = _lock_cards_of_records(user, record_ids)
    records = [record for record in _list_records(cards) if record.id in record_ids]
    _reject_state(records, PendingRecordState.SAVED, cards)
    for record in _filter_by_state(records, PendingRecordState.PROPOSED):
        _write_state(record, PendingRecordState.CANCELLED, timezone.now())
    return Decision(cards, [])


@transaction.atomic
def undo_records(*, user: User, record_ids: Collection[UUID]) -> Decision:
    """Remove the rows that the cards of record_ids saved, and reopen those cards whole."""
    cards = _lock_cards_of_records(user, record_ids)
    for card in cards:
        saved_records = _filter_by_state(card.records, PendingRecordState.SAVED)
        if not saved_records:
            if not _filter_by_state(card.records, PendingRecordState.PROPOSED):
                raise _build_conflict_error(cards)
            continue
        for kind_name in {record.kind for record in saved_records}:
            saved_ids = [record.id for record in saved_records if record.kind == kind_name]
            get_registry().record_kinds[kind_name].undo(user, saved_ids)
        for record in card.records:
            _write_state(record, PendingRecordState.PROPOSED, None)
    return Decision(cards, [])


def _lock_cards_of_records(user: User, record_ids: Collection[UUID]) -> list[Message]:
    """Return the messages that hold record_ids, with all their rows locked and loaded."""
    card_ids = PendingRecord.objects.filter(id__in=record_ids).values("message_id")
    cards = lock_cards(user=user, message_ids=card_ids)
    if not set(record_ids) <= {record.id for record in _list_records(cards)}:
        raise NotFoundError
    return cards


def _save_card(
    user: User, card: Message, edits_by_record_id: Mapping[UUID, JsonObject], now: datetime
) -> None:
    confirmed_records = []
    for record in _filter_by_state(card.records, PendingRecordState.PROPOSED):
        if record.id in edits_by_record_id:
            confirmed_records.append(_apply_edits(user, record, edits_by_record_id[record.id]))
            _write_state(record, PendingRecordState.SAVED, now)
        else:
            _write_state(record, PendingRecordState.CANCELLED, now)
    if not confirmed_records:
        return

    registry = get_registry()
    for kind_name in dict.fromkeys(record.kind for record in confirmed_records):
        records_of_kind = [record for record in confirmed_records if record.kind == kind_name]
        with reject_duplicate_id():
            registry.record_kinds[kind_name].save(user, records_of_kind)
    replies = [
        build_reply(user=user, draft=draft, assistant_key=card.assistant_key, reply_to=card)
        for hook in registry.after_save_hooks
        for draft in hook(user, confirmed_records)
    ]
    create_messages(messages=replies)


def _apply_edits(user: User, record: PendingRecord, edits: JsonObject) -> ConfirmedRecord:
    """Validate the edited payload, and assign it to record."""
    proposed_payload = record.payload
    serializer_class = get_registry().record_kinds[record.kind].payload_serializer
    serializer = serializer_class(data={**proposed_payload, **edits}, context={"user": user})
    serializer.is_valid(raise_exception=True)
    record.payload = serializer.data
    return ConfirmedRecord(
        id=record.id,
        kind=record.kind,
        source=record.source,
        fields=serializer.validated_data,
        proposed_payload=proposed_payload,
    )


def _list_replies_since(user: User, cards: Sequence[Message], saved_at: datetime) -> list[Message]:
    # Selected by time, to include a note that a domain service appended during the save, and so
    # that a repeated request returns the same replies. Replies to other messages are excluded.
    replies = list_messages(user=user).filter(
        Q(reply_to__in=cards) | Q(reply_to=None),
        role=MessageRole.ASSISTANT,
        sequence__gt=cards[0].sequence,
        created_at__gte=saved_at,
    )
    return list(replies[:MAX_DECISION_REPLY_COUNT])


def _write_state(
    record: PendingRecord, state: PendingRecordState, decided_at: datetime | None
) -> None:
    record.state = state
    record.decided_at = decided_at
    record.save(update_fields=["state", "decided_at", "payload"])


def _reject_state(
    records: Iterable[PendingRecord], state: PendingRecordState, cards: list[Message]
) -> None:
    if _filter_by_state(records, state):
        raise _build_conflict_error(cards)


def _build_conflict_error(cards: list[Message]) -> RecordAlreadyDecidedError:
    return RecordAlreadyDecidedError(
        extra={"updated_messages": [MessageSerializer(card).data for card in cards]}
    )


def _filter_by_state(
    records: Iterable[PendingRecord], state: PendingRecordState
) -> list[PendingRecord]:
    return [record for record in records if record.state == state]


def _list_records(cards: Iterable[Message]) -> list[PendingRecord]:
    return [record for card in cards for record in card.records]

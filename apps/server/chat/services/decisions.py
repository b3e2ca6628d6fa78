"""Save, cancel and undo. Each locks the rows of its cards, so that the first decision wins."""

from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from itertools import groupby
from operator import attrgetter
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from chat.errors import RecordAlreadyDecidedError
from chat.feature import ConfirmedRecord
from chat.registry import get_registry
from chat.serializers import MessageSerializer
from core.errors import NotFoundError
from core.idempotency import reject_duplicate_id
from core.serializers import get_shared_serializer
from messaging.drafts import JsonObject
from messaging.models import Message, PendingRecord, PendingRecordState
from messaging.selectors import list_messages
from messaging.services import build_reply, create_messages


@dataclass(frozen=True)
class Decision:
    updated_messages: list[Message]
    replies: list[Message]


@transaction.atomic
def save_records(*, user: User, edits_by_record_id: Mapping[UUID, JsonObject]) -> Decision:
    """Save the listed records with their edits, and cancel the other rows of their cards."""
    cards = _lock_cards(user, edits_by_record_id)
    records = [record for record in _list_records(cards) if record.id in edits_by_record_id]
    _reject_state(records, PendingRecordState.CANCELLED, cards)
    replies = [reply for card in cards for reply in _save_card(user, card, edits_by_record_id)]
    return Decision(cards, replies)


@transaction.atomic
def cancel_records(*, user: User, record_ids: Collection[UUID]) -> Decision:
    cards = _lock_cards(user, record_ids)
    records = [record for record in _list_records(cards) if record.id in record_ids]
    _reject_state(records, PendingRecordState.SAVED, cards)
    for record in _filter_by_state(records, PendingRecordState.PROPOSED):
        _write_state(record, PendingRecordState.CANCELLED, timezone.now())
    return Decision(cards, [])


@transaction.atomic
def undo_records(*, user: User, record_ids: Collection[UUID]) -> Decision:
    """Remove the rows that the cards of record_ids saved, and reopen those cards whole."""
    cards = _lock_cards(user, record_ids)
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


def _lock_cards(user: User, record_ids: Collection[UUID]) -> list[Message]:
    """Return the messages that hold record_ids, oldest first, with their rows locked and loaded."""
    card_ids = PendingRecord.objects.filter(id__in=record_ids).values("message_id")
    records = (
        PendingRecord.objects.filter(message_id__in=card_ids, message__user=user)
        .select_related("message")
        .select_for_update(of=["self"])
        # The fixed order prevents deadlocks.
        .order_by("message__sequence", "row_index")
    )
    if not set(record_ids) <= {record.id for record in records}:
        raise NotFoundError
    cards = []
    for card, card_records in groupby(records, key=attrgetter("message")):
        card.records = list(card_records)
        cards.append(card)
    return cards


def _save_card(
    user: User, card: Message, edits_by_record_id: Mapping[UUID, JsonObject]
) -> list[Message]:
    """Return the replies that follow the save. A repeated save returns the stored ones."""
    now = timezone.now()
    confirmed_records = []
    for record in _filter_by_state(card.records, PendingRecordState.PROPOSED):
        if record.id in edits_by_record_id:
            confirmed_records.append(_apply_edits(user, record, edits_by_record_id[record.id]))
            _write_state(record, PendingRecordState.SAVED, now)
        else:
            _write_state(record, PendingRecordState.CANCELLED, now)
    if not confirmed_records:
        saved_at = _filter_by_state(card.records, PendingRecordState.SAVED)[0].decided_at
        return list(list_messages(user=user).filter(reply_to=card, created_at__gte=saved_at))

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
    return replies


def _apply_edits(user: User, record: PendingRecord, edits: JsonObject) -> ConfirmedRecord:
    """Validate the edited payload, and assign it to record."""
    proposed_payload = record.payload
    serializer_class = get_registry().record_kinds[record.kind].payload_serializer
    serializer = get_shared_serializer(serializer_class, user.locale)
    fields = serializer.run_validation({**proposed_payload, **edits})
    record.payload = serializer.to_representation(fields)
    return ConfirmedRecord(
        id=record.id,
        kind=record.kind,
        source=record.source,
        fields=fields,
        proposed_payload=proposed_payload,
    )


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

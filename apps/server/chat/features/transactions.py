"""The money.record skill and the transaction confirm card."""

from collections.abc import Sequence
from uuid import UUID

from accounts.models import User
from chat.feature import ChatFeature, ConfirmedRecord, RecordKind, SkillRequest
from chat.problems import build_problem_reply
from messaging.drafts import ReplyDraft
from money.categories import Category
from money.transactions.models import Transaction
from money.transactions.serializers import TransactionPayloadSerializer
from money.transactions.services import create_transactions, learn_category, revert_transactions
from routing.context import Problem
from routing.records import TransactionRecord
from routing.skills import Skill

FINAL_PROBLEM_REPLY_KEYS = {
    Problem.INVALID_DATE: "transactions.invalid_date",
    Problem.OWN_ACCOUNT_TRANSFER: "transactions.own_account_transfer",
    Problem.TOO_MANY_ITEMS: "transactions.too_many_items",
}
EXPENSE_REPLY_KEYS: dict[str, str] = {
    Category.FOOD: "transactions.food_expense",
    Category.HEALTH: "transactions.health_expense",
}


def handle_money_record(request: SkillRequest) -> list[ReplyDraft]:
    result = request.result
    records = [record for record in result.records if isinstance(record, TransactionRecord)]
    if not records:
        return [
            build_problem_reply(
                request,
                reply_keys=FINAL_PROBLEM_REPLY_KEYS,
                missing_amount_key="transactions.missing_amount",
            )
        ]
    if result.is_correction:
        _learn_corrected_categories(request, records)
    return [
        ReplyDraft(
            "transactions.corrected" if result.is_correction else _select_card_reply_key(records),
            {"count": len(records)},
            records=[TRANSACTION_KIND.propose_record(record) for record in records],
        )
    ]


def save_transactions(user: User, records: Sequence[ConfirmedRecord]) -> None:
    transactions = [
        Transaction(id=record.id, user=user, source=record.source, **record.fields)
        for record in records
    ]
    create_transactions(user=user, transactions=transactions)
    for record in records:
        if record.fields["category"] != record.proposed_payload["category"]:
            # The proposed note, not the edited one, is what routing extracts the next time.
            note = record.proposed_payload["note"]
            learn_category(user=user, note=note, category=record.fields["category"])


def undo_transactions(user: User, record_ids: Sequence[UUID]) -> None:
    revert_transactions(user=user, transaction_ids=record_ids)


def _learn_corrected_categories(
    request: SkillRequest, records: Sequence[TransactionRecord]
) -> None:
    for previous, corrected in zip(request.context.open_records, records, strict=True):
        is_same_item = (corrected.note, corrected.direction) == (previous.note, previous.direction)
        if is_same_item and corrected.category != previous.category:
            learn_category(user=request.user, note=corrected.note, category=corrected.category)


def _select_card_reply_key(records: Sequence[TransactionRecord]) -> str:
    if len(records) > 1:
        return "transactions.several"
    if records[0].direction == "in":
        return "transactions.income"
    return EXPENSE_REPLY_KEYS.get(records[0].category, "transactions.expense")


TRANSACTION_KIND = RecordKind(
    name=TransactionRecord.kind,
    payload_serializer=TransactionPayloadSerializer,
    save=save_transactions,
    undo=undo_transactions,
)

FEATURE = ChatFeature(
    skill_handlers={Skill.MONEY_RECORD: handle_money_record},
    record_kinds=[TRANSACTION_KIND],
)

"""The money.budget skill, the budget confirm card and the note that follows an expense."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import date, timedelta
from uuid import UUID

from accounts.models import User
from chat.feature import ChatFeature, ConfirmedRecord, RecordKind, SkillRequest
from chat.problems import build_problem_reply
from messaging.drafts import ReplyDraft
from money.budgets.models import Budget
from money.budgets.serializers import BudgetNoteAttachmentSerializer, BudgetPayloadSerializer
from money.budgets.services import claim_budget_notes
from money.months import get_month_range
from money.transactions.models import Transaction
from routing.context import Problem
from routing.records import BudgetRecord, TransactionRecord
from routing.skills import Skill

PROBLEM_REPLY_KEYS = {
    Problem.MISSING_CATEGORY: "budgets.missing_category",
    Problem.SEVERAL_RECORDS: "budgets.several",
    Problem.UNSUPPORTED_PERIOD: "budgets.not_monthly",
}


def handle_money_budget(request: SkillRequest) -> list[ReplyDraft]:
    match request.result.records:
        case [BudgetRecord() as record]:
            return [_propose_budget(record, request.local_time.date())]
    return [
        build_problem_reply(
            request, reply_keys=PROBLEM_REPLY_KEYS, missing_amount_key="budgets.missing_amount"
        )
    ]


def _propose_budget(record: BudgetRecord, today: date) -> ReplyDraft:
    key, month = "budgets.proposed", today
    if record.starts_next_month:
        key, month = (
            "budgets.proposed_for_next_month",
            get_month_range(today)[1] + timedelta(days=1),
        )
    return ReplyDraft(key, records=[BUDGET_KIND.propose_record({**asdict(record), "month": month})])


def save_budgets(user: User, records: Sequence[ConfirmedRecord]) -> None:
    Budget.objects.bulk_create(
        Budget(id=record.id, user=user, **record.fields) for record in records
    )


def undo_budgets(user: User, record_ids: Sequence[UUID]) -> None:
    user.budgets.filter(id__in=record_ids).delete()


def build_budget_notes(user: User, records: Sequence[ConfirmedRecord]) -> list[ReplyDraft]:
    transactions = [
        Transaction(**record.fields) for record in records if record.kind == TransactionRecord.kind
    ]
    return claim_budget_notes(user=user, transactions=transactions)


BUDGET_KIND = RecordKind(
    name=BudgetRecord.kind,
    payload_serializer=BudgetPayloadSerializer,
    save=save_budgets,
    undo=undo_budgets,
)

FEATURE = ChatFeature(
    skill_handlers={Skill.MONEY_BUDGET: handle_money_budget},
    record_kinds=[BUDGET_KIND],
    attachment_types=[BudgetNoteAttachmentSerializer],
    after_save=build_budget_notes,
)

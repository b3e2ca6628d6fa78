"""The money.debt skill, and the confirm cards of a debt and of a repayment."""

from collections.abc import Sequence
from uuid import UUID

from accounts.models import User
from chat.feature import ChatFeature, ConfirmedRecord, RecordKind, SkillRequest
from chat.problems import build_problem_reply
from messaging.drafts import ReplyDraft
from messaging.formatting import format_amount
from money.debts.models import Debt, DebtRepayment
from money.debts.selectors import find_counterparty_totals
from money.debts.serializers import DebtPayloadSerializer, DebtRepaymentPayloadSerializer
from money.debts.services import delete_repayments, repay_counterparty
from routing.context import Problem
from routing.records import DebtRecord, DebtRepaymentRecord
from routing.skills import Skill

PROBLEM_REPLY_KEYS = {
    Problem.MISSING_COUNTERPARTY: "debts.missing_counterparty",
    Problem.SEVERAL_RECORDS: "debts.several",
}


def handle_money_debt(request: SkillRequest) -> list[ReplyDraft]:
    match request.result.records:
        case [DebtRecord() as record]:
            return [ReplyDraft("debts.proposed", records=[DEBT_KIND.propose_record(record)])]
        case [DebtRepaymentRecord() as record]:
            return [_propose_repayment(request, record)]
    return [
        build_problem_reply(
            request, reply_keys=PROBLEM_REPLY_KEYS, missing_amount_key="debts.missing_amount"
        )
    ]


def _propose_repayment(request: SkillRequest, record: DebtRepaymentRecord) -> ReplyDraft:
    user = request.user
    totals = find_counterparty_totals(
        user=user, name=record.counterparty, direction=record.direction
    )
    if not totals:
        return ReplyDraft(f"debts.nothing_{record.direction}", {"name": record.counterparty})
    if len(totals) > 1:
        names = ", ".join(total.counterparty for total in totals)
        return ReplyDraft("debts.ambiguous_counterparty", {"names": names})
    total = totals[0]
    payload = {
        "counterparty": total.counterparty,
        "direction": record.direction,
        "amount": min(record.amount, total.remaining_amount),
        "paid_on": request.local_time.date(),
    }
    return ReplyDraft(
        "debts.overpayment" if record.amount > total.remaining_amount else "debts.repayment",
        {
            "name": total.counterparty,
            "remaining": format_amount(total.remaining_amount, locale=user.locale),
        },
        records=[REPAYMENT_KIND.propose_record(payload)],
    )


def save_debts(user: User, records: Sequence[ConfirmedRecord]) -> None:
    Debt.objects.bulk_create(Debt(id=record.id, user=user, **record.fields) for record in records)


def undo_debts(user: User, record_ids: Sequence[UUID]) -> None:
    user.debts.filter(id__in=record_ids).delete()


def save_repayments(user: User, records: Sequence[ConfirmedRecord]) -> None:
    for record in records:
        repay_counterparty(user=user, pending_record_id=record.id, **record.fields)


def undo_repayments(user: User, record_ids: Sequence[UUID]) -> None:
    repayments = DebtRepayment.objects.filter(user=user, pending_record_id__in=record_ids)
    delete_repayments(user=user, repayments=repayments)


DEBT_KIND = RecordKind(
    name=DebtRecord.kind, payload_serializer=DebtPayloadSerializer, save=save_debts, undo=undo_debts
)
REPAYMENT_KIND = RecordKind(
    name=DebtRepaymentRecord.kind,
    payload_serializer=DebtRepaymentPayloadSerializer,
    save=save_repayments,
    undo=undo_repayments,
)

FEATURE = ChatFeature(
    skill_handlers={Skill.MONEY_DEBT: handle_money_debt}, record_kinds=[DEBT_KIND, REPAYMENT_KIND]
)

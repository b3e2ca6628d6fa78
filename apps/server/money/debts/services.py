"""Each write locks the user row, so that concurrent repayments cannot exceed a debt."""

from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.db.transaction import atomic

from accounts.models import User
from accounts.services import lock_user
from core.errors import NotFoundError
from money.debts.errors import (
    DebtBelowRepaymentsError,
    DebtFullyRepaidError,
    NoOpenDebtError,
    RepaymentTooLargeError,
)
from money.debts.models import Debt, DebtRepayment
from money.debts.selectors import find_counterparty_totals, list_debts


@atomic
def update_debt(*, user: User, debt_id: UUID, **changes: Any) -> Debt:
    debt = _lock_debt(user, debt_id)
    was_fully_repaid = debt.repaid_amount == debt.amount
    for field_name, value in changes.items():
        setattr(debt, field_name, value)
    if debt.amount < debt.repaid_amount:
        raise DebtBelowRepaymentsError(repaid_amount=debt.repaid_amount)
    is_fully_repaid = debt.repaid_amount == debt.amount
    if was_fully_repaid != is_fully_repaid:
        debt.settled = is_fully_repaid
    elif is_fully_repaid and not debt.settled:
        raise DebtFullyRepaidError
    debt.save()
    return debt


@atomic
def repay_debt(*, user: User, debt_id: UUID, amount: int, **fields: Any) -> DebtRepayment:
    debt = _lock_debt(user, debt_id)
    if amount > debt.remaining_amount:
        raise RepaymentTooLargeError(remaining_amount=debt.remaining_amount)
    if amount == debt.remaining_amount:
        Debt.objects.filter(id=debt.id).update(settled=True)
    return DebtRepayment.objects.create(user=user, debt=debt, amount=amount, **fields)


@atomic
def repay_counterparty(
    *,
    user: User,
    counterparty: str,
    direction: str,
    amount: int,
    paid_on: date,
    pending_record_id: UUID,
) -> None:
    """Allocate amount to the counterparty's unsettled debts, oldest first."""
    lock_user(user=user)
    totals = find_counterparty_totals(user=user, name=counterparty, direction=direction)
    if len(totals) != 1:
        raise NoOpenDebtError(counterparty=counterparty)
    if amount > totals[0].remaining_amount:
        raise RepaymentTooLargeError(remaining_amount=totals[0].remaining_amount)
    unallocated_amount = amount
    for debt in totals[0].debts:
        allocated_amount = min(unallocated_amount, debt.remaining_amount)
        if allocated_amount == 0:
            break
        repay_debt(
            user=user,
            debt_id=debt.id,
            amount=allocated_amount,
            paid_on=paid_on,
            pending_record_id=pending_record_id,
        )
        unallocated_amount -= allocated_amount


@atomic
def delete_repayments(*, user: User, repayments: QuerySet[DebtRepayment]) -> None:
    """Delete repayments, and reopen the debts that they had settled."""
    lock_user(user=user)
    debts = list_debts(user=user).filter(id__in=repayments.values("debt_id"))
    repaid_ids = [debt.id for debt in debts if debt.repaid_amount == debt.amount]
    Debt.objects.filter(id__in=repaid_ids).update(settled=False)
    repayments.filter(user=user).delete()


def _lock_debt(user: User, debt_id: UUID) -> Debt:
    lock_user(user=user)
    debt = list_debts(user=user).select_for_update().filter(id=debt_id).first()
    if debt is None:
        raise NotFoundError
    return debt

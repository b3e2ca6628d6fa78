from collections.abc import Iterable
from datetime import date

from django.db.transaction import atomic

from accounts.models import AssistantKey, User
from live.publishing import publish_change
from messaging.catalogue import render_text
from messaging.drafts import ReplyDraft
from messaging.formatting import format_amount
from messaging.services import append_assistant_message
from money.budgets.models import Budget, BudgetNote
from money.budgets.selectors import (
    FULL_PERCENT,
    WARNING_PERCENT,
    BudgetLevel,
    BudgetStatus,
    list_budget_statuses,
)
from money.budgets.serializers import BudgetNoteAttachmentSerializer
from money.transactions.models import Transaction, TransactionDirection

THRESHOLD_PERCENTS = {BudgetLevel.NEAR: WARNING_PERCENT, BudgetLevel.REACHED: FULL_PERCENT}


def end_budget(*, user: User, category: str, month: date) -> None:
    """Remove the category's limit from month on."""
    Budget.objects.create(user=user, category=category, month=month, monthly_limit=None)


@atomic(savepoint=False)
def append_budget_notes(*, user: User, transaction: Transaction) -> None:
    """Add the notes of a transaction that was stored outside the chat."""
    for draft in claim_budget_notes(user=user, transactions=[transaction]):
        append_assistant_message(user=user, assistant_key=AssistantKey.MONEY, draft=draft)
        publish_change(user_id=user.id, resource="messages")


def claim_budget_notes(*, user: User, transactions: Iterable[Transaction]) -> list[ReplyDraft]:
    """Return a note for each threshold that the stored transactions have newly reached, once."""
    expense_keys = {
        (transaction.occurred_on.replace(day=1), transaction.category)
        for transaction in transactions
        if transaction.direction == TransactionDirection.OUT
    }
    notes = []
    for month, category in sorted(expense_keys):
        for status in list_budget_statuses(user=user, month=month, category=category):
            if _claim_threshold(user, status):
                notes.append(_build_note(status, user.locale))
    return notes


def _claim_threshold(user: User, status: BudgetStatus) -> bool:
    """Record the threshold of status, and return whether it is above every earlier one."""
    threshold_percent = THRESHOLD_PERCENTS.get(status.level)
    if threshold_percent is None:
        return False
    note, _ = BudgetNote.objects.get_or_create(
        user=user, category=status.category, month=status.month, monthly_limit=status.monthly_limit
    )
    # Of concurrent saves, only one matches the condition.
    lower_notes = BudgetNote.objects.filter(pk=note.pk, threshold_percent__lt=threshold_percent)
    return lower_notes.update(threshold_percent=threshold_percent) == 1


def _build_note(status: BudgetStatus, locale: str) -> ReplyDraft:
    return ReplyDraft(
        f"budgets.{status.level}",
        {
            "category": render_text(f"categories.{status.category}", locale=locale),
            "percent": status.spent_percent,
            "remaining": format_amount(status.remaining_amount, locale=locale),
        },
        attachment=BudgetNoteAttachmentSerializer.build_attachment(budget=status),
    )

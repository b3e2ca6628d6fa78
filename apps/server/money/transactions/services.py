from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.transaction import atomic

from accounts.models import User
from accounts.services import lock_user
from money.budgets.services import append_budget_notes
from money.transactions.models import LearnedCategory, Transaction
from routing.text import build_item_key
from subscriptions.limits import check_transaction_limit, get_transaction_limit


@atomic(savepoint=False)
def create_transactions(*, user: User, transactions: Sequence[Transaction]) -> None:
    """Insert transactions, all or none. Every path that adds a transaction calls this function."""
    # The lock serializes one user's inserts, so that concurrent saves cannot exceed the limit.
    user = lock_user(user=user)
    limit = get_transaction_limit(user=user)
    if limit is not None:
        # The slice bounds the cost for a large account whose Premium has lapsed.
        stored_count = user.transactions.all()[:limit].count()
        check_transaction_limit(user=user, stored_count=stored_count, added_count=len(transactions))
    Transaction.objects.bulk_create(transactions)
    append_budget_notes(user=user, transactions=transactions)


@atomic
def update_transaction(*, user: User, transaction: Transaction, **changes: Any) -> None:
    previous_category = transaction.category
    for field_name, value in changes.items():
        setattr(transaction, field_name, value)
    # Unlike save(), update() does not raise if another device has just deleted the row.
    Transaction.objects.filter(id=transaction.id).update(**changes)
    append_budget_notes(user=user, transactions=[transaction])
    if transaction.category != previous_category:
        learn_category(user=user, note=transaction.note, category=transaction.category)


def revert_transactions(*, user: User, transaction_ids: Sequence[UUID]) -> None:
    """Remove the rows of an undone confirm card. The same ids can then be created again."""
    Transaction.objects.filter(user=user, id__in=transaction_ids).delete()


def learn_category(*, user: User, note: str, category: str) -> None:
    item_key = build_item_key(note)
    if item_key:
        LearnedCategory.objects.update_or_create(
            user=user, item_key=item_key, defaults={"category": category}
        )

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.transaction import atomic
from django.utils import timezone

from accounts.models import User
from accounts.services import lock_user
from core.errors import NotFoundError
from money.budgets.services import append_budget_notes
from money.transactions.models import (
    BaseTransaction,
    DeletedTransaction,
    LearnedCategory,
    Transaction,
    TransactionSource,
)
from routing.text import build_item_key
from subscriptions.limits import check_transaction_limit, get_transaction_limit

DELETED_TRANSACTION_RETENTION = timedelta(days=1)


@atomic(savepoint=False)
def create_transactions(*, user: User, transactions: Sequence[Transaction]) -> None:
    """Insert transactions, all or none. Every new transaction is inserted by this function."""
    # The lock serializes one user's inserts, so that concurrent saves cannot exceed the limit.
    user = lock_user(user=user)
    limit = get_transaction_limit(user=user)
    if limit is not None:
        stored_count = user.transactions.count()
        check_transaction_limit(user=user, stored_count=stored_count, added_count=len(transactions))
    Transaction.objects.bulk_create(transactions)
    # Otherwise delete, add and restore would raise the count past the limit, one row at a time.
    DeletedTransaction.objects.filter(user=user, is_limit_exempt=True).update(is_limit_exempt=False)


@atomic(savepoint=False)
def create_manual_transaction(*, user: User, **fields: Any) -> Transaction:
    transaction = Transaction(user=user, source=TransactionSource.MANUAL, **fields)
    create_transactions(user=user, transactions=[transaction])
    append_budget_notes(user=user, transaction=transaction)
    return transaction


@atomic
def update_transaction(*, user: User, transaction: Transaction, **changes: Any) -> None:
    previous_category = transaction.category
    for field_name, value in changes.items():
        setattr(transaction, field_name, value)
    # Unlike save(), update() does not raise if another device has just deleted the row.
    Transaction.objects.filter(id=transaction.id).update(**changes)
    append_budget_notes(user=user, transaction=transaction)
    if transaction.category != previous_category:
        learn_category(user=user, note=transaction.note, category=transaction.category)


@atomic
def delete_transaction(*, user: User, transaction: Transaction) -> None:
    """Delete transaction, and keep a copy for restore_transaction."""
    lock_user(user=user)
    deleted_count, _ = Transaction.objects.filter(id=transaction.id).delete()
    if deleted_count:
        DeletedTransaction(user=user, **_get_field_values(transaction)).save()


@atomic
def restore_transaction(*, user: User, transaction_id: UUID) -> Transaction:
    """Undo a deletion. The limit applies only if a transaction has been added since."""
    lock_user(user=user)
    if restored := user.transactions.filter(id=transaction_id).first():
        return restored
    deleted = DeletedTransaction.objects.filter(user=user, id=transaction_id).first()
    if deleted is None:
        raise NotFoundError
    transaction = Transaction(user=user, **_get_field_values(deleted))
    if deleted.is_limit_exempt:
        transaction.save(force_insert=True)
    else:
        create_transactions(user=user, transactions=[transaction])
    deleted.delete()
    append_budget_notes(user=user, transaction=transaction)
    return transaction


def purge_deleted_transactions() -> None:
    expiry_time = timezone.now() - DELETED_TRANSACTION_RETENTION
    DeletedTransaction.objects.filter(deleted_at__lt=expiry_time).delete()


def _get_field_values(row: BaseTransaction) -> dict[str, Any]:
    return {field.name: getattr(row, field.name) for field in BaseTransaction._meta.fields}


def revert_transactions(*, user: User, transaction_ids: Sequence[UUID]) -> None:
    """Remove the rows of an undone confirm card. The same ids can then be created again."""
    Transaction.objects.filter(user=user, id__in=transaction_ids).delete()
    DeletedTransaction.objects.filter(user=user, id__in=transaction_ids).delete()


def learn_category(*, user: User, note: str, category: str) -> None:
    item_key = build_item_key(note)
    if item_key:
        LearnedCategory.objects.update_or_create(
            user=user, item_key=item_key, defaults={"category": category}
        )

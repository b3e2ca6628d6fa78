from datetime import timedelta

import pytest
from django.utils import timezone

from money.models import DeletedTransaction
from money.tasks import purge_expired_transactions
from money.tests.factories import TransactionFactory, build_transaction_payload


@pytest.fixture(autouse=True)
def limit_of_two(monkeypatch):
    monkeypatch.setattr("subscriptions.limits.FREE_TRANSACTION_LIMIT", 2)


def delete_transaction(client, transaction_id):
    assert client.delete(f"/transactions/{transaction_id}").status_code == 204


def post_restore(client, transaction_id):
    return client.post(f"/transactions/{transaction_id}/restore")


def test_restore_keeps_every_field(api_client, user):
    transaction = TransactionFactory(user=user, source="photo")
    expected = api_client.get("/transactions").json()
    delete_transaction(api_client, transaction.id)

    post_restore(api_client, transaction.id)

    assert api_client.get("/transactions").json() == expected


def test_repeated_restore_adds_one_row(api_client, user):
    transaction = TransactionFactory(user=user)
    delete_transaction(api_client, transaction.id)

    statuses = [post_restore(api_client, transaction.id).status_code for _ in range(2)]

    assert (statuses, user.transactions.count()) == ([200, 200], 1)


def test_restore_succeeds_above_the_limit(api_client, user):
    transaction, *_ = TransactionFactory.create_batch(4, user=user)
    delete_transaction(api_client, transaction.id)

    assert post_restore(api_client, transaction.id).status_code == 200
    assert user.transactions.count() == 4


def test_restore_returns_402_after_a_new_row_took_the_capacity(api_client, user):
    transaction, _ = TransactionFactory.create_batch(2, user=user)
    delete_transaction(api_client, transaction.id)
    api_client.post("/transactions", build_transaction_payload())

    assert post_restore(api_client, transaction.id).status_code == 402


@pytest.mark.parametrize("step", [1, -1])
def test_two_deleted_rows_cannot_share_one_unit_of_capacity(api_client, user, step):
    transaction, _ = TransactionFactory.create_batch(2, user=user)
    payload = build_transaction_payload()
    delete_transaction(api_client, transaction.id)
    api_client.post("/transactions", payload)
    delete_transaction(api_client, payload["id"])

    ids = [transaction.id, payload["id"]][::step]
    statuses = [post_restore(api_client, transaction_id).status_code for transaction_id in ids]

    assert statuses == [200, 402]


def test_restore_of_another_users_row_returns_404(api_client, other_user):
    deleted = DeletedTransaction.objects.create(user=other_user, amount=1, occurred_on="2027-01-01")

    assert post_restore(api_client, deleted.id).status_code == 404


def test_purge_removes_only_copies_older_than_a_day(api_client, user):
    old, recent = TransactionFactory.create_batch(2, user=user)
    delete_transaction(api_client, old.id)
    DeletedTransaction.objects.update(deleted_at=timezone.now() - timedelta(hours=25))
    delete_transaction(api_client, recent.id)

    purge_expired_transactions()

    assert DeletedTransaction.objects.get().id == recent.id

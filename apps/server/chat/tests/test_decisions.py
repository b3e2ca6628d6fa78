from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from django.db import transaction

from accounts.tests.clients import SignedInClient
from chat.tests.api import (
    get_reply,
    list_updated_states,
    post_cancel,
    post_message,
    post_save,
    post_undo,
)
from core.tests.concurrency import run_concurrently, wait_for_blocked_query
from money.tests.factories import TransactionFactory
from money.transactions.models import Transaction


@pytest.fixture
def records(api_client):
    return get_reply(api_client, "phở 45k, đổ xăng 70k")["pendingRecords"]


def list_stored_amounts():
    return sorted(Transaction.objects.values_list("amount", flat=True))


def test_save_without_a_payload_stores_the_proposed_one(api_client, records):
    api_client.post("/pending-records/save", {"records": [{"id": records[0]["id"]}]})

    (row,) = api_client.get("/transactions").json()["results"]
    assert row.items() >= {"id": records[0]["id"], "amount": 45_000, "source": "chat"}.items()


def test_save_stores_and_returns_every_edited_field(api_client, records):
    edits = {
        "amount": 54_000,
        "direction": "in",
        "category": "gifts",
        "note": "Quà",
        "occurredOn": "2026-12-31",
    }

    response = post_save(api_client, records[:1], **edits)

    assert response.json()["updatedMessages"][0]["pendingRecords"][0]["payload"] == edits
    assert api_client.get("/transactions").json()["results"][0].items() >= edits.items()


def test_save_cancels_the_rows_that_are_not_listed(api_client, records):
    response = post_save(api_client, records[1:])

    assert list_updated_states(response) == ["cancelled", "saved"]
    assert list_stored_amounts() == [70_000]


def test_one_invalid_row_leaves_the_card_proposed(api_client, records):
    records[1]["payload"]["amount"] = 0

    response = post_save(api_client, records)

    card = api_client.get("/messages").json()["results"][0]
    assert (response.status_code, list(response.json()["fields"])) == (400, ["amount"])
    assert [record["state"] for record in card["pendingRecords"]] == ["proposed", "proposed"]
    assert list_stored_amounts() == []


def test_repeated_save_returns_the_first_result(api_client, records):
    first_response = post_save(api_client, records)

    second_response = post_save(api_client, records, amount=0)

    assert second_response.json() == first_response.json()
    assert list_stored_amounts() == [45_000, 70_000]


def test_repeated_save_omits_the_replies_to_later_messages(api_client, records):
    post_save(api_client, records)
    get_reply(api_client, "bún 40k")

    assert post_save(api_client, records).json()["replies"] == []


def test_record_id_in_use_returns_404_and_saves_nothing(api_client, user, records):
    TransactionFactory(user=user, id=records[0]["id"], amount=1_000)

    assert post_save(api_client, records).status_code == 404
    assert list_stored_amounts() == [1_000]


def test_correction_during_a_save_does_not_copy_the_card(transactional_db, api_client, user):
    card = get_reply(api_client, "phở 45k")
    second_client = SignedInClient(user)

    def post_correction():
        return post_message(second_client, "à nhầm 54k", previousMessageId=card["id"])

    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        post_save(api_client, card["pendingRecords"])
        future = executor.submit(run_concurrently, post_correction, thread_count=1)
        wait_for_blocked_query()

    (response,) = future.result()
    assert response.json()["updatedMessages"] == []


def test_repeated_save_does_not_recreate_a_deleted_transaction(api_client, records):
    post_save(api_client, records)
    api_client.delete(f"/transactions/{records[0]['id']}")

    post_save(api_client, records)

    assert list_stored_amounts() == [70_000]


def test_ten_concurrent_saves_store_one_transaction(transactional_db, user, records):
    responses = run_concurrently(
        lambda: post_save(SignedInClient(user), records[:1]), thread_count=10
    )

    assert [response.status_code for response in responses] == [200] * 10
    assert list_stored_amounts() == [45_000]


def test_cancel_stores_no_transaction(api_client, records):
    response = post_cancel(api_client, records)

    assert list_updated_states(response) == ["cancelled", "cancelled"]
    assert list_stored_amounts() == []


def test_repeated_cancel_returns_the_first_result(api_client, records):
    first_response = post_cancel(api_client, records)

    assert post_cancel(api_client, records).json() == first_response.json()


@pytest.mark.parametrize(
    ("post_first", "post_second", "expected_state"),
    [
        (post_save, post_cancel, "saved"),
        (post_cancel, post_save, "cancelled"),
        (post_cancel, post_undo, "cancelled"),
    ],
)
def test_opposite_decision_returns_409_with_the_card(
    api_client, records, post_first, post_second, expected_state
):
    post_first(api_client, records)

    response = post_second(api_client, records)

    assert (response.status_code, response.json()["code"]) == (409, "record_already_decided")
    assert list_updated_states(response) == [expected_state, expected_state]


def test_undo_removes_the_transactions_and_reopens_the_card(api_client, records):
    post_save(api_client, records[:1])

    response = post_undo(api_client, records[:1])

    assert list_updated_states(response) == ["proposed", "proposed"]
    assert list_stored_amounts() == []


def test_repeated_undo_returns_the_first_result(api_client, records):
    post_save(api_client, records)
    first_response = post_undo(api_client, records)

    assert post_undo(api_client, records).json() == first_response.json()


def test_undone_card_can_be_saved_again(api_client, records):
    post_save(api_client, records)
    post_undo(api_client, records)

    post_save(api_client, records[:1], amount=54_000)

    assert list_stored_amounts() == [54_000]


@pytest.mark.parametrize("post_decision", [post_save, post_cancel, post_undo])
def test_record_of_another_user_returns_404(other_client, records, post_decision):
    assert post_decision(other_client, records).status_code == 404


def test_one_unknown_id_saves_nothing(api_client, records):
    response = post_save(api_client, [records[0], {**records[1], "id": str(uuid4())}])

    assert response.status_code == 404
    assert list_stored_amounts() == []

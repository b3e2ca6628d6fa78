from uuid import uuid4

import pytest
import time_machine

from accounts.tests.clients import SignedInClient
from chat.tests.api import get_reply, post_message, post_save
from core.tests.concurrency import run_concurrently
from messaging.models import Message, PendingRecord
from money.transactions.models import Transaction


def get_proposed_date(client, text, **fields):
    return get_reply(client, text, **fields)["pendingRecords"][0]["payload"]["occurredOn"]


@time_machine.travel("2027-01-28T09:41+07:00")
def test_sentence_proposes_a_transaction(api_client):
    reply = get_reply(api_client, "hôm qua mua thịt gà 95k")

    (record,) = reply["pendingRecords"]
    assert (reply["assistantKey"], reply["skill"]) == ("money", "money.record")
    assert (record["kind"], record["state"]) == ("transaction", "proposed")
    assert record["payload"] == {
        "amount": 95_000,
        "direction": "out",
        "category": "food",
        "note": "Thịt gà",
        "occurredOn": "2027-01-27",
    }


def test_no_transaction_is_stored_before_save(api_client):
    get_reply(api_client, "phở 45k")

    assert Transaction.objects.count() == 0


def test_several_items_are_rows_of_one_card(api_client):
    reply = get_reply(api_client, "sáng phở 45k, đổ xăng 70k, mua khăn tặng mẹ 250k")

    amounts = [record["payload"]["amount"] for record in reply["pendingRecords"]]
    assert amounts == [45_000, 70_000, 250_000]


@time_machine.travel("2027-02-01T00:05+07:00")
def test_message_delivered_after_midnight_keeps_its_day(api_client):
    assert get_proposed_date(api_client, "phở 45k", sentAt="2027-01-31T16:58:00Z") == "2027-01-31"


@time_machine.travel("2027-02-01T00:30+07:00")
def test_date_is_local_and_not_utc(api_client):
    assert get_proposed_date(api_client, "phở 45k") == "2027-02-01"


@time_machine.travel("2027-02-01T00:30+07:00")
def test_time_zone_of_the_message_overrides_that_of_the_user(api_client):
    assert get_proposed_date(api_client, "phở 45k", timeZone="Europe/Paris") == "2027-01-31"


@pytest.mark.parametrize(
    "sent_at", ["2030-05-05T00:00:00Z", "1970-01-01T00:00:00Z", "0001-01-01T00:00:00Z"]
)
@time_machine.travel("2027-01-28T09:41+07:00")
def test_sent_at_in_the_future_or_before_2020_counts_as_now(api_client, sent_at):
    assert get_proposed_date(api_client, "phở 45k", sentAt=sent_at) == "2027-01-28"


def test_repeated_id_returns_the_first_result_before_validation(api_client):
    first_result = post_message(api_client, "phở 45k").json()

    response = post_message(api_client, "", id=first_result["message"]["id"])

    assert response.json() == first_result


def test_repeated_id_returns_the_current_state_of_a_saved_card(api_client):
    reply = get_reply(api_client, "phở 45k")
    post_save(api_client, reply["pendingRecords"], amount=54_000)

    (record,) = get_reply(api_client, "phở 45k", id=reply["replyTo"])["pendingRecords"]

    assert (record["state"], record["payload"]["amount"]) == ("saved", 54_000)


def test_concurrent_requests_with_one_id_store_one_exchange(transactional_db, api_client, user):
    message_id = str(uuid4())

    responses = run_concurrently(
        lambda: post_message(SignedInClient(user), "phở 45k", id=message_id), thread_count=5
    )

    assert len({response.json()["replies"][0]["id"] for response in responses}) == 1
    assert (Message.objects.count(), PendingRecord.objects.count()) == (2, 1)


def test_id_of_another_users_message_returns_404(api_client, other_client):
    message_id = post_message(other_client, "phở 45k").json()["message"]["id"]

    assert post_message(api_client, "phở 45k", id=message_id).status_code == 404


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [("ghi khoản 0đ", "amount_too_small"), ("mua nhà 2000 tỷ", "amount_too_large")],
)
def test_amount_out_of_range_returns_400_and_stores_nothing(api_client, text, expected_code):
    response = post_message(api_client, text)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)
    assert Message.objects.count() == 0


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("text", "  "),
        ("text", "a" * 2001),
        ("text", "phở\x00"),
        ("sentAt", "2027-02-30T00:00:00Z"),
        ("sentAt", "2027-01-31T23:58:00"),
        ("timeZone", "Mars/Olympus"),
    ],
)
def test_invalid_field_returns_400_that_names_it(api_client, field_name, value):
    response = post_message(api_client, **{"text": "phở 45k", field_name: value})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [field_name]


def test_user_without_an_assistant_is_asked_to_switch_one_on(user):
    response = post_message(SignedInClient(user), "phở 45k")

    assert (response.status_code, response.json()["code"]) == (409, "no_active_assistant")


@time_machine.travel("2027-01-28T09:41+07:00", tick=False)
def test_121st_message_in_a_minute_returns_429(api_client):
    responses = [post_message(api_client, "phở 45k") for _ in range(121)]

    assert [response.status_code for response in responses] == [200] * 120 + [429]
    assert "120 tin" in responses[-1].json()["message"]


def test_new_user_has_no_history(api_client, other_client):
    post_message(other_client, "phở 45k")

    assert api_client.get("/messages").json() == {"results": [], "next": None}


def test_history_pages_are_newest_first_in_server_order(api_client):
    first = post_message(api_client, "phở 45k").json()
    second = post_message(api_client, "bún 40k", sentAt="2020-01-01T00:00:00Z").json()

    first_page = api_client.get("/messages", {"limit": 3}).json()
    second_page = api_client.get("/messages", {"cursor": first_page["next"]}).json()

    assert first_page["results"] == [*second["replies"], second["message"], *first["replies"]]
    assert second_page["results"] == [first["message"]]


@pytest.mark.parametrize("exchange_count", [1, 25])
def test_history_query_count_is_constant(api_client, django_assert_num_queries, exchange_count):
    for _ in range(exchange_count):
        post_message(api_client, "phở 45k")

    with django_assert_num_queries(3):
        api_client.get("/messages")

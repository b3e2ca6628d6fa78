from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.clients import SignedInClient
from chat.tests.api import get_reply, post_save
from core.tests.concurrency import run_concurrently
from money.tests.factories import TransactionFactory, build_transaction_payload
from money.transactions.models import Transaction
from subscriptions.limits import PhotoLimitError, check_photo_limit

PREMIUM_UNTIL = datetime(2027, 2, 1, tzinfo=UTC)


def store_transactions(user, count):
    return Transaction.objects.bulk_create(TransactionFactory.build_batch(count, user=user))


def post_transaction(client):
    return client.post("/transactions", build_transaction_payload())


def set_premium_until(user, premium_until):
    user.premium_until = premium_until
    user.save()


def save_sentence(client, text="phở 45k"):
    return post_save(client, get_reply(client, text)["pendingRecords"])


def list_notices(response):
    return [reply["text"] for reply in response.json()["replies"] if "1.000" in reply["text"]]


def test_saving_1001st_transaction_returns_402(api_client, user):
    store_transactions(user, 999)

    responses = [post_transaction(api_client) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 402]
    assert responses[1].json()["code"] == "transaction_limit_reached"


def test_twenty_concurrent_saves_at_999_store_exactly_one(transactional_db, user):
    store_transactions(user, 999)

    status_codes = run_concurrently(
        lambda: post_transaction(SignedInClient(user)).status_code, thread_count=20
    )

    assert sorted(status_codes) == [201] + [402] * 19
    assert user.transactions.count() == 1000


@pytest.mark.parametrize(
    ("offset_seconds", "expected_status", "expected_photo_limit"), [(-1, 201, 15), (1, 402, 1)]
)
def test_limits_change_at_premium_until(
    api_client, user, offset_seconds, expected_status, expected_photo_limit
):
    store_transactions(user, 1000)
    set_premium_until(user, PREMIUM_UNTIL)

    with time_machine.travel(PREMIUM_UNTIL + timedelta(seconds=offset_seconds), tick=False):
        assert post_transaction(api_client).status_code == expected_status
        assert api_client.get("/me/usage").json()["photoLimit"] == expected_photo_limit


def test_card_that_does_not_fit_saves_no_row_until_the_upgrade(api_client, user, clock):
    store_transactions(user, 999)
    records = get_reply(api_client, "phở 45k, cà phê 25k")["pendingRecords"]
    assert (post_save(api_client, records).status_code, user.transactions.count()) == (402, 999)

    set_premium_until(user, PREMIUM_UNTIL)

    assert (post_save(api_client, records).status_code, user.transactions.count()) == (200, 1001)


def test_lapsed_user_can_read_edit_and_delete(api_client, user):
    url = f"/transactions/{store_transactions(user, 1002)[0].id}"

    responses = [api_client.get(url), api_client.patch(url, {"amount": 1}), api_client.delete(url)]

    assert [response.status_code for response in responses] == [200, 200, 204]


def test_deleting_a_transaction_frees_space(api_client, user):
    api_client.delete(f"/transactions/{store_transactions(user, 1000)[0].id}")

    assert post_transaction(api_client).status_code == 201


def test_premium_save_does_not_count_transactions(api_client, user, clock):
    set_premium_until(user, PREMIUM_UNTIL)

    with CaptureQueriesContext(connection) as queries:
        assert post_transaction(api_client).status_code == 201

    assert [query for query in queries if "COUNT(" in query["sql"]] == []


@pytest.mark.parametrize(("premium_until", "limit"), [(None, 1), (PREMIUM_UNTIL, 15)])
def test_photo_after_the_daily_limit_is_refused(user, clock, premium_until, limit):
    user.premium_until = premium_until
    check_photo_limit(user=user, photos_today=limit - 1)

    with pytest.raises(PhotoLimitError):
        check_photo_limit(user=user, photos_today=limit)


def test_notice_appears_at_900_transactions_and_then_weekly(api_client, user, clock):
    store_transactions(user, 898)

    responses = [save_sentence(api_client) for _ in range(3)]
    clock.shift(timedelta(days=8))
    responses.append(save_sentence(api_client))

    assert [len(list_notices(response)) for response in responses] == [0, 1, 0, 1]
    assert "**900**" in list_notices(responses[1])[0]


def test_premium_user_gets_no_notice(api_client, user, clock):
    store_transactions(user, 950)
    set_premium_until(user, PREMIUM_UNTIL)

    assert list_notices(save_sentence(api_client)) == []

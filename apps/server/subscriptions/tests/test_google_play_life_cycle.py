"""The clock is at 2027-01-10, and the first period ends on 2027-02-01."""

import pytest

from subscriptions.models import Subscription
from subscriptions.tasks import reconcile_subscriptions
from subscriptions.tests.api import get_access
from subscriptions.tests.google import TOKEN, build_line_item

UNCHANGED = ("premium", "active", "2027-02-01")
UNACKNOWLEDGED = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}
LINKED = {"linkedPurchaseToken": TOKEN, "externalAccountIdentifiers": None}


@pytest.fixture
def subscriber(google, api_client):
    google.subscribe(api_client)
    return api_client


@pytest.mark.parametrize(
    ("notification_type", "state", "expiry", "expected"),
    [
        *[
            (number, "ACTIVE", "2027-03-01", ("premium", "active", "2027-03-01"))
            for number in (1, 2, 4, 7, 9, 11)
        ],
        (6, "IN_GRACE_PERIOD", "2027-02-08", ("premium", "grace_period", "2027-02-08")),
        (3, "CANCELED", "2027-02-01", UNCHANGED),
        (3, "CANCELED", "2027-01-05", ("free", "expired", None)),
        (5, "ON_HOLD", "2027-02-01", ("free", "billing_retry", None)),
        (10, "PAUSED", "2027-02-01", ("free", "paused", None)),
        (12, "EXPIRED", "2027-02-01", ("free", "expired", None)),
        (13, "EXPIRED", "2027-01-05", ("free", "expired", None)),
        (99, "ACTIVE", "2027-03-01", ("premium", "active", "2027-03-01")),
        (2, "UNSPECIFIED", "2027-03-01", UNCHANGED),
    ],
)
def test_notification_applies_the_current_state(
    google, subscriber, notification_type, state, expiry, expected
):
    google.set_state(state, expiry=expiry)

    assert google.send_notification(notification_type).status_code == 200
    assert get_access(subscriber) == expected


def test_cancellation_turns_renewal_off(google, subscriber):
    google.set_state("CANCELED", will_renew=False)

    google.send_notification(3)

    assert subscriber.get("/subscription").json()["willRenew"] is False


def test_token_recovers_from_a_hold(google, subscriber):
    google.set_state("ON_HOLD")
    google.send_notification(5)
    google.set_state()

    google.send_notification(1)

    assert get_access(subscriber) == UNCHANGED


def test_voided_purchase_is_read_again(google, subscriber):
    google.set_state("EXPIRED")

    google.post_message({"voidedPurchaseNotification": {"purchaseToken": TOKEN, "productType": 1}})

    assert get_access(subscriber) == ("free", "expired", None)


def test_test_notification_changes_nothing(google, subscriber):
    assert google.post_message({"testNotification": {"version": "1.0"}}).status_code == 200
    assert get_access(subscriber) == UNCHANGED


def test_licence_tester_gets_premium(google, api_client):
    google.set_state(fields={"testPurchase": {}})

    google.submit_receipt(api_client)

    assert get_access(api_client) == UNCHANGED


def test_pending_purchase_is_neither_granted_nor_acknowledged(google, api_client):
    google.set_state("PENDING", expiry=None, fields=UNACKNOWLEDGED)

    assert google.submit_receipt(api_client).json()["purchaseStatus"] == "pending"
    assert get_access(api_client) == ("free", "pending", None)
    assert google.list_acknowledged_tokens() == []


@pytest.mark.parametrize(
    ("state", "expected"),
    [("ACTIVE", UNCHANGED), ("PENDING_PURCHASE_CANCELED", ("free", "expired", None))],
)
def test_pending_purchase_is_settled_without_a_notification(
    google, api_client, clock, state, expected
):
    google.set_state("PENDING", expiry=None)
    google.submit_receipt(api_client)
    google.set_state(state)
    clock.shift(3601)

    reconcile_subscriptions()

    assert get_access(api_client) == expected


def test_notification_alone_grants_premium_and_acknowledgement_is_retried(
    google, api_client, clock
):
    google.set_state(fields=UNACKNOWLEDGED)
    google.set_acknowledgement_status(503)
    google.send_notification(4)
    assert (get_access(api_client), google.list_acknowledged_tokens()) == (UNCHANGED, [])
    google.set_acknowledgement_status(204)
    clock.shift(301)

    reconcile_subscriptions()

    assert google.list_acknowledged_tokens() == [TOKEN]


def test_purchase_without_an_account_is_acknowledged_only_when_claimed(google, api_client):
    google.set_state(fields={**UNACKNOWLEDGED, "externalAccountIdentifiers": None})
    google.send_notification(4)
    assert google.list_acknowledged_tokens() == []

    google.submit_receipt(api_client)

    assert (get_access(api_client), google.list_acknowledged_tokens()) == (UNCHANGED, [TOKEN])


def test_late_expiry_of_the_old_token_keeps_the_new_plan(google, subscriber):
    google.set_state(token="new", plan="yearly", expiry="2028-02-01", fields=LINKED)
    google.send_notification(4, "new")
    google.set_state("EXPIRED")

    google.send_notification(13)

    assert get_access(subscriber) == ("premium", "active", "2028-02-01")
    assert subscriber.get("/subscription").json()["plan"] == "yearly"


def test_replaced_token_never_grants_premium_again(google, subscriber):
    google.set_state("EXPIRED", token="new", fields=LINKED)
    google.send_notification(12, "new")

    assert google.submit_receipt(subscriber).json()["purchaseStatus"] == "replaced"
    assert get_access(subscriber) == ("free", "expired", None)


def test_token_that_arrives_after_its_replacement_grants_nothing(google, api_client):
    google.set_state("EXPIRED", token="new", fields=LINKED)
    google.send_notification(12, "new")
    google.set_state()

    assert google.submit_receipt(api_client).json()["user"]["tier"] == "free"


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED"])
def test_unpaid_plan_change_keeps_and_refreshes_the_old_token(google, subscriber, state):
    google.set_state(state, token="new", plan="yearly", expiry=None, fields=LINKED)
    google.send_notification(20, "new")
    google.set_state(expiry="2027-03-01")

    reconcile_subscriptions()

    assert get_access(subscriber) == ("premium", "active", "2027-03-01")


def test_deferred_plan_change_is_the_next_plan(google, api_client):
    items = [build_line_item("monthly", None), build_line_item("yearly", will_renew=False)]
    google.set_state(fields={"lineItems": items})

    result = google.submit_receipt(api_client).json()["entitlement"]

    assert (result["plan"], result["nextPlan"], result["willRenew"]) == ("yearly", "monthly", True)


@pytest.mark.parametrize(
    "field_name", ["expiredPurchaseToken", "expiredExternalAccountIdentifiers"]
)
def test_resubscription_in_the_play_store_finds_its_user(google, api_client, field_name):
    google.set_state("EXPIRED")
    google.submit_receipt(api_client)
    identifiers = {"obfuscatedExternalAccountId": google.billing_account_id}
    context = {field_name: TOKEN if field_name == "expiredPurchaseToken" else identifiers}
    fields = {"externalAccountIdentifiers": None, "outOfAppPurchaseContext": context}
    google.set_state(token="new", fields=fields)

    google.send_notification(4, "new")

    assert get_access(api_client) == UNCHANGED


def test_410_ends_the_token_and_permits_a_new_purchase(google, subscriber):
    google.set_error(410, "purchaseTokenNoLongerValid")
    assert google.submit_receipt(subscriber).json()["user"]["tier"] == "free"
    google.set_state(token="new")

    google.submit_receipt(subscriber, "new")

    assert get_access(subscriber) == UNCHANGED
    assert Subscription.objects.get(store_id=TOKEN).next_refresh_at is None

"""The clock is at 2027-01-10, and the first period ends on 2027-02-01."""

import pytest

from accounts.tests.clients import SignedInClient
from subscriptions.models import StoreNotification
from subscriptions.tests.api import get_access
from subscriptions.tests.apple import (
    ACTIVE,
    BILLING_RETRY,
    EXPIRED,
    GRACE_PERIOD,
    REVOKED,
    YEARLY,
    to_milliseconds,
)

UNCHANGED = ("premium", "active", "2027-02-01")
REFUND = {"revocationDate": to_milliseconds("2027-01-09"), "revocationReason": 0}


@pytest.fixture
def subscriber(apple, api_client):
    apple.subscribe(api_client)
    return api_client


def test_purchase_returns_the_stores_plan_and_expiry(apple, api_client):
    apple.set_status()

    result = apple.submit_receipt(api_client).json()

    assert (result["user"]["tier"], result["purchaseStatus"]) == ("premium", "active")
    assert result["entitlement"] == {
        "status": "active",
        "plan": "monthly",
        "nextPlan": None,
        "platform": "ios",
        "expiresAt": "2027-02-01T00:00:00Z",
        "willRenew": True,
        "hasPaymentProblem": False,
        "suspendedPlatforms": [],
    }


@pytest.mark.parametrize(
    "name",
    [
        "SUBSCRIBED/INITIAL_BUY",
        "SUBSCRIBED/RESUBSCRIBE",
        "DID_RENEW",
        "DID_RENEW/BILLING_RECOVERY",
        "RENEWAL_EXTENDED",
    ],
)
def test_paid_period_grants_premium_without_a_receipt(apple, api_client, name):
    apple.set_status(expiresDate=to_milliseconds("2027-03-01"))

    apple.send_notification(name)

    assert get_access(api_client) == ("premium", "active", "2027-03-01")


@pytest.mark.parametrize(
    ("subtype", "status", "expected"),
    [("AUTO_RENEW_DISABLED", 0, False), ("AUTO_RENEW_ENABLED", 1, True)],
)
def test_renewal_status_changes_only_will_renew(apple, subscriber, subtype, status, expected):
    apple.set_status(renewal={"autoRenewStatus": status})

    apple.send_notification(f"DID_CHANGE_RENEWAL_STATUS/{subtype}")

    assert get_access(subscriber) == UNCHANGED
    assert subscriber.get("/subscription").json()["willRenew"] is expected


@pytest.mark.parametrize("name", ["DID_CHANGE_RENEWAL_PREF/UPGRADE", "OFFER_REDEEMED/UPGRADE"])
def test_upgrade_applies_at_once(apple, subscriber, name):
    apple.set_status(productId=YEARLY, expiresDate=to_milliseconds("2028-01-10"))

    apple.send_notification(name, isUpgraded=True)

    assert get_access(subscriber) == ("premium", "active", "2028-01-10")
    assert subscriber.get("/subscription").json()["plan"] == "yearly"


def test_upgraded_transaction_is_ignored(apple, subscriber):
    apple.set_status(isUpgraded=True, **REFUND)

    apple.send_notification("DID_CHANGE_RENEWAL_PREF/UPGRADE")

    assert get_access(subscriber) == UNCHANGED


@pytest.mark.parametrize(
    "name", ["DID_CHANGE_RENEWAL_PREF/DOWNGRADE", "OFFER_REDEEMED/DOWNGRADE", "OFFER_REDEEMED"]
)
def test_downgrade_waits_for_the_renewal(apple, api_client, name):
    apple.set_status(productId=YEARLY, renewal={"autoRenewProductId": "app.xomnho.premium.monthly"})

    apple.send_notification(name)

    entitlement = api_client.get("/subscription").json()
    assert (entitlement["plan"], entitlement["nextPlan"]) == ("yearly", "monthly")
    assert get_access(api_client) == UNCHANGED


def test_grace_period_keeps_premium_past_the_expiry(apple, subscriber, clock):
    clock.move_to("2027-02-02T00:00Z")
    apple.set_status(GRACE_PERIOD, {"gracePeriodExpiresDate": to_milliseconds("2027-02-17")})

    apple.send_notification("DID_FAIL_TO_RENEW/GRACE_PERIOD")

    assert get_access(subscriber) == ("premium", "grace_period", "2027-02-17")
    assert subscriber.get("/subscription").json()["hasPaymentProblem"] is True


def test_elapsed_grace_period_is_reported_as_billing_retry(apple, subscriber, clock):
    apple.set_status(GRACE_PERIOD, {"gracePeriodExpiresDate": to_milliseconds("2027-02-17")})
    apple.send_notification("DID_FAIL_TO_RENEW/GRACE_PERIOD")

    clock.move_to("2027-02-17T00:00:01Z")

    assert get_access(subscriber) == ("free", "billing_retry", "2027-02-17")


def test_cancellation_gets_no_grace_period(apple, subscriber, clock):
    apple.set_status(renewal={"autoRenewStatus": 0})
    apple.send_notification("DID_CHANGE_RENEWAL_STATUS/AUTO_RENEW_DISABLED")

    clock.move_to("2027-02-01T00:00:01Z")

    assert get_access(subscriber) == ("free", "expired", "2027-02-01")


@pytest.mark.parametrize(
    ("name", "status", "fields", "expected_status"),
    [
        ("DID_FAIL_TO_RENEW", BILLING_RETRY, {}, "billing_retry"),
        ("GRACE_PERIOD_EXPIRED", BILLING_RETRY, {}, "billing_retry"),
        ("EXPIRED", EXPIRED, {}, "expired"),
        ("EXPIRED/VOLUNTARY", EXPIRED, {}, "expired"),
        ("EXPIRED/BILLING_RETRY", EXPIRED, {}, "expired"),
        ("EXPIRED/PRICE_INCREASE", EXPIRED, {}, "expired"),
        ("EXPIRED/PRODUCT_NOT_FOR_SALE", EXPIRED, {}, "expired"),
        ("REVOKE", REVOKED, REFUND, "revoked"),
        ("REFUND", REVOKED, REFUND, "revoked"),
        ("REFUND", ACTIVE, REFUND, "revoked"),
    ],
)
def test_unpaid_status_ends_premium(apple, subscriber, name, status, fields, expected_status):
    apple.set_status(status, **fields)

    apple.send_notification(name, **fields)

    assert get_access(subscriber) == ("free", expected_status, None)


def test_refund_of_an_earlier_period_keeps_premium(apple, subscriber):
    apple.send_notification("REFUND", expiresDate=to_milliseconds("2027-01-01"), **REFUND)

    assert get_access(subscriber) == UNCHANGED


def test_reversed_refund_reinstates_premium(apple, subscriber):
    apple.set_status(REVOKED, **REFUND)
    apple.send_notification("REFUND")
    apple.set_status()

    apple.send_notification("REFUND_REVERSED")

    assert get_access(subscriber) == UNCHANGED


def test_refund_survives_an_older_renewal_and_the_earlier_receipt(apple, subscriber):
    receipt, renewal = apple.sign_transaction(), apple.build_notification("DID_RENEW")
    apple.set_status(REVOKED, **REFUND)
    apple.send_notification("REFUND", **REFUND)

    apple.post_notification(renewal)
    apple.submit_receipt(subscriber, receipt)

    assert get_access(subscriber) == ("free", "revoked", None)


@pytest.mark.parametrize(
    "name",
    ["PRICE_INCREASE/PENDING", "REFUND_DECLINED", "CONSUMPTION_REQUEST", "MIGRATION", "UNKNOWN"],
)
def test_informational_notification_changes_nothing(apple, subscriber, name):
    assert apple.send_notification(name).status_code == 200
    assert get_access(subscriber) == UNCHANGED


@pytest.mark.parametrize(
    "payload",
    [
        {"notificationType": "TEST", "data": {"bundleId": "app.xomnho"}},
        {"notificationType": "RENEWAL_EXTENSION", "summary": {"bundleId": "app.xomnho"}},
        {"notificationType": "RESCIND_CONSENT", "appData": {"bundleId": "app.xomnho"}},
    ],
)
def test_notification_without_a_transaction_is_accepted(apple, payload):
    response = apple.post_notification({"signedPayload": apple.chain.sign_payload(payload)})

    assert (response.status_code, StoreNotification.objects.count()) == (200, 0)


def test_old_transaction_is_reported_expired_and_the_next_purchase_succeeds(apple, api_client):
    apple.set_status(EXPIRED, expiresDate=to_milliseconds("2027-01-05"))
    old_result = apple.submit_receipt(api_client).json()
    apple.set_status()

    new_result = apple.submit_receipt(api_client).json()

    assert (old_result["purchaseStatus"], new_result["purchaseStatus"]) == ("expired", "active")


def test_resubscription_is_retried_while_the_status_lags(apple, api_client):
    apple.set_status(EXPIRED)
    receipt = apple.sign_transaction(purchaseDate=to_milliseconds("2027-01-10"))

    assert apple.submit_receipt(api_client, receipt).status_code == 503


def test_resubscription_by_another_account_moves_the_purchase(apple, subscriber, other_user):
    apple.set_status(appAccountToken=str(other_user.billing_account_id))

    apple.send_notification("SUBSCRIBED/RESUBSCRIBE")

    assert get_access(SignedInClient(other_user)) == UNCHANGED
    assert get_access(subscriber) == ("free", None, None)

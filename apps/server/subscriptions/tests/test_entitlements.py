import random
from datetime import timedelta

import pytest
from django.db import DatabaseError, transaction

from accounts.tests.clients import SignedInClient
from core.tests.concurrency import run_concurrently
from subscriptions.entitlements import apply_snapshot
from subscriptions.models import StoreNotification, Subscription, SubscriptionEvent
from subscriptions.stores.google_play import GooglePlay
from subscriptions.tasks import reconcile_subscriptions
from subscriptions.tests.api import get_access
from subscriptions.tests.apple import (
    BILLING_RETRY,
    GRACE_PERIOD,
    REVOKED,
    YEARLY,
    to_milliseconds,
)
from subscriptions.tests.google import TOKEN

PREMIUM = ("premium", "active", "2027-02-01")
ORDER_COUNT = 15


def list_random_orders(events):
    generator = random.Random(20270110)
    for _ in range(ORDER_COUNT):
        deliveries = [*events, *generator.choices(events, k=3)]
        generator.shuffle(deliveries)
        yield deliveries


@pytest.mark.parametrize(
    ("event_count", "expected"),
    [(4, ("premium", "active", "2028-03-01")), (5, ("free", "revoked", None))],
)
def test_app_store_events_converge_in_any_order(apple, api_client, clock, event_count, expected):
    grace = {"gracePeriodExpiresDate": to_milliseconds("2027-02-17")}
    history = [
        ("SUBSCRIBED", {}),
        ("DID_FAIL_TO_RENEW", {"status": GRACE_PERIOD, "renewal": grace}),
        ("GRACE_PERIOD_EXPIRED", {"status": BILLING_RETRY}),
        ("DID_RENEW", {"productId": YEARLY, "expiresDate": to_milliseconds("2028-03-01")}),
        ("REFUND", {"status": REVOKED, "revocationDate": to_milliseconds("2027-01-10")}),
    ]
    events = []
    for name, state in history[:event_count]:
        clock.shift(60)
        events.append((apple.build_notification(name), apple.build_status_response(**state)))

    for deliveries in list_random_orders(events):
        with transaction.atomic():
            for notification, status_response in deliveries:
                # The status is that of the event's time, as if its response had been delayed.
                apple.set_response(json=status_response)
                apple.post_notification(notification)

            assert get_access(api_client) == expected
            transaction.set_rollback(True)


def test_google_play_snapshots_converge_in_any_order(google, api_client, clock):
    linked = {"linkedPurchaseToken": TOKEN}
    history = [
        {"state": "PENDING", "expiry": None},
        {"state": "ACTIVE", "plan": "yearly", "expiry": "2028-01-10"},
        {"state": "PENDING", "token": "new", "expiry": None, "fields": linked},
        {"state": "ON_HOLD", "token": "new", "fields": linked},
        {"state": "ACTIVE", "token": "new", "fields": linked},
    ]
    snapshots = []
    for state in history:
        clock.shift(60)
        google.set_state(**state)
        snapshots.append(GooglePlay().verify_receipt(state.get("token", TOKEN)))

    for deliveries in list_random_orders(snapshots):
        with transaction.atomic():
            for snapshot in deliveries:
                apply_snapshot(snapshot=snapshot, cause="reconciliation")

            assert get_access(api_client) == PREMIUM
            transaction.set_rollback(True)


def test_twenty_concurrent_deliveries_store_one_purchase(transactional_db, apple, user):
    apple.set_status()

    responses = run_concurrently(
        lambda: apple.submit_receipt(SignedInClient(user)), thread_count=20
    )

    results = {response.json()["user"]["premiumUntil"] for response in responses}
    assert results == {"2027-02-01T00:00:00Z"}
    assert (Subscription.objects.count(), SubscriptionEvent.objects.count()) == (1, 1)


def test_repeated_notification_is_processed_once(apple, http_mock):
    apple.set_status()
    notification = apple.build_notification("SUBSCRIBED")

    status_codes = [apple.post_notification(notification).status_code for _ in range(2)]

    assert (status_codes, len(http_mock.calls)) == ([200, 200], 1)


def test_second_account_gets_409_and_the_first_keeps_premium(apple, api_client, other_user):
    apple.subscribe(api_client)
    other_client = SignedInClient(other_user)

    response = apple.submit_receipt(other_client)

    assert response.status_code == 409
    assert (get_access(api_client), get_access(other_client)) == (PREMIUM, ("free", None, None))


def test_purchase_goes_to_the_account_whose_id_it_carries(google, api_client, other_user):
    google.set_state()

    assert google.submit_receipt(SignedInClient(other_user)).status_code == 409
    assert get_access(api_client) == PREMIUM


def test_deleted_account_leaves_an_unowned_purchase_without_history(apple, api_client, user):
    apple.subscribe(api_client)

    user.delete()

    assert (Subscription.objects.get().user, SubscriptionEvent.objects.count()) == (None, 0)


def test_new_account_restores_and_keeps_a_deleted_accounts_purchase(
    apple, api_client, user, other_user
):
    apple.subscribe(api_client)
    user.delete()
    other_client = SignedInClient(other_user)

    apple.submit_receipt(other_client)
    apple.send_notification("DID_RENEW")

    assert get_access(other_client) == PREMIUM


def test_refund_in_one_store_keeps_the_other_stores_premium(apple, google, api_client):
    apple.subscribe(api_client)
    google.set_state(expiry="2028-01-01")
    google.submit_receipt(api_client)
    google.set_state("EXPIRED", expiry="2028-01-01")

    google.send_notification(12)

    assert get_access(api_client) == PREMIUM


def test_events_explain_each_change_of_tier(apple, api_client, user):
    apple.subscribe(api_client)
    apple.set_status(REVOKED)

    apple.send_notification("REFUND")

    events = user.subscription_events.order_by("id")
    assert [(event.cause, event.status, bool(event.premium_until)) for event in events] == [
        ("receipt", "active", True),
        ("notification:REFUND", "revoked", False),
    ]


def test_events_cannot_be_updated(apple, api_client):
    apple.subscribe(api_client)

    with pytest.raises(DatabaseError, match="append-only"):
        SubscriptionEvent.objects.update(cause="edited")


def test_reconciliation_finds_a_renewal_before_the_expiry(apple, api_client, clock):
    apple.subscribe(api_client)
    clock.move_to("2027-01-31T23:00:01Z")
    apple.set_status(expiresDate=to_milliseconds("2027-03-01"))

    reconcile_subscriptions()

    assert get_access(api_client) == ("premium", "active", "2027-03-01")


def test_reconciliation_reads_a_purchase_again_at_its_expiry(google, api_client, clock):
    clock.move_to("2027-01-31T23:59Z")
    google.subscribe(api_client)
    google.set_state(expiry="2027-03-01")
    clock.shift(61)

    reconcile_subscriptions()

    assert get_access(api_client) == ("premium", "active", "2027-03-01")


@pytest.mark.parametrize(("hour_count", "expected_tier"), [(23, "premium"), (25, "free")])
def test_reconciliation_finds_a_refund_daily(google, api_client, clock, hour_count, expected_tier):
    google.subscribe(api_client)
    google.set_state("EXPIRED")
    clock.shift(timedelta(hours=hour_count))

    reconcile_subscriptions()

    assert get_access(api_client)[0] == expected_tier


@pytest.mark.parametrize("status_code", [404, 500])
def test_failed_reconciliation_never_downgrades(google, api_client, clock, status_code):
    google.set_state(plan="yearly", expiry="2028-01-10")
    google.submit_receipt(api_client)
    google.set_error(status_code)
    clock.shift(timedelta(days=90))

    reconcile_subscriptions()

    assert get_access(api_client) == ("premium", "active", "2028-01-10")


def test_notification_is_retried_after_a_store_outage(google, api_client, clock):
    google.set_error(503)
    google.send_notification(4)
    google.set_state()
    clock.shift(301)

    reconcile_subscriptions()

    assert get_access(api_client) == PREMIUM
    assert StoreNotification.objects.get().next_attempt_at is None


def test_refund_is_found_when_the_status_lags_its_notification(apple, api_client, clock):
    apple.subscribe(api_client)
    apple.send_notification("REFUND")
    clock.shift(301)
    apple.set_status(REVOKED)

    reconcile_subscriptions()

    assert get_access(api_client) == ("free", "revoked", None)

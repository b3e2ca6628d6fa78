"""The clock is at 2027-01-10, and the first period ends on 2027-02-01."""

from datetime import timedelta

import pytest

from subscriptions.tasks import reconcile_subscriptions
from subscriptions.tests.apple import BILLING_RETRY


def get_suspended_platforms(client):
    return client.get("/subscription").json()["suspendedPlatforms"]


def test_user_without_a_purchase_has_none(api_client):
    assert get_suspended_platforms(api_client) == []


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("PENDING", ["android"]),
        ("ON_HOLD", ["android"]),
        ("PAUSED", ["android"]),
        ("ACTIVE", []),
        ("IN_GRACE_PERIOD", []),
        ("EXPIRED", []),
    ],
)
def test_store_is_listed_while_its_purchase_can_recover(google, api_client, state, expected):
    google.set_state(state)

    google.submit_receipt(api_client)

    assert get_suspended_platforms(api_client) == expected


@pytest.mark.parametrize(("will_renew", "expected"), [(True, ["android"]), (False, [])])
def test_overdue_purchase_is_listed_only_with_renewal_on(
    google, api_client, clock, will_renew, expected
):
    google.set_state(will_renew=will_renew)
    google.submit_receipt(api_client)

    clock.move_to("2027-02-01T00:00:01Z")

    assert get_suspended_platforms(api_client) == expected


def test_store_is_listed_while_the_other_store_gives_premium(apple, google, api_client):
    apple.subscribe(api_client)
    google.set_state("PAUSED")

    entitlement = google.submit_receipt(api_client).json()["entitlement"]

    assert (entitlement["platform"], entitlement["suspendedPlatforms"]) == ("ios", ["android"])


def test_both_stores_are_listed(apple, google, api_client):
    apple.set_status(BILLING_RETRY)
    google.set_state("PAUSED")

    apple.submit_receipt(api_client)
    google.submit_receipt(api_client)

    assert get_suspended_platforms(api_client) == ["android", "ios"]


@pytest.mark.parametrize(("day_count", "expected"), [(59, ["android"]), (61, [])])
def test_purchase_that_the_store_refuses_is_listed_for_60_days(
    google, api_client, clock, day_count, expected
):
    google.set_state("PENDING", expiry=None)
    google.submit_receipt(api_client)
    google.set_error(404, "notFound")
    clock.shift(timedelta(days=day_count))

    reconcile_subscriptions()

    assert get_suspended_platforms(api_client) == expected

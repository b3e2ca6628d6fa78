from datetime import UTC, date, datetime

import pytest

from accounts.models import User
from accounts.selectors import get_local_date, list_active_assistant_keys
from accounts.services import set_active_assistants, update_user
from core.tests.concurrency import run_concurrently

PREMIUM_UNTIL = datetime(2027, 2, 1, tzinfo=UTC)


def put_assistants(client, assistant_keys):
    return client.put("/me/assistants", {"assistantKeys": assistant_keys})


def test_patch_stores_profile_fields(api_client):
    changes = {"displayName": "Lan", "locale": "en", "timeZone": "Europe/Paris"}

    api_client.patch("/me", changes)

    assert changes.items() <= api_client.get("/me").json().items()


def test_patch_ignores_read_only_fields(api_client):
    expected_user = api_client.get("/me").json()

    api_client.patch(
        "/me", {"email": "new@example.com", "tier": "premium", "premiumUntil": "2100-01-01T00:00Z"}
    )

    assert api_client.get("/me").json() == expected_user


def test_legacy_vietnamese_time_zone_name_is_accepted(api_client):
    response = api_client.patch("/me", {"timeZone": "Asia/Saigon"})

    assert response.json()["timeZone"] == "Asia/Ho_Chi_Minh"


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Asia", "../UTC"])
def test_unknown_time_zone_is_a_field_error(api_client, time_zone):
    response = api_client.patch("/me", {"timeZone": time_zone})

    assert response.json()["fields"] == {"timeZone": ["Múi giờ không hợp lệ."]}


def test_profile_update_keeps_a_concurrent_premium_change(user):
    User.objects.update(premium_until=PREMIUM_UNTIL)

    update_user(user=user, display_name="Lan")

    assert User.objects.get().premium_until == PREMIUM_UNTIL


@pytest.mark.parametrize(
    ("now", "expected_tier"), [("2027-01-31T23:59:59Z", "premium"), ("2027-02-01T00:00Z", "free")]
)
def test_tier_is_derived_from_premium_until(api_client, time_machine, now, expected_tier):
    User.objects.update(premium_until=PREMIUM_UNTIL)
    time_machine.move_to(now, tick=False)

    assert api_client.get("/me").json()["tier"] == expected_tier


@pytest.mark.parametrize(
    ("time_zone", "expected_date"),
    [("Asia/Ho_Chi_Minh", date(2027, 1, 29)), ("America/New_York", date(2027, 1, 28))],
)
def test_local_date_follows_user_time_zone(time_machine, time_zone, expected_date):
    time_machine.move_to("2027-01-28T17:00:00Z")

    assert get_local_date(user=User(time_zone=time_zone)) == expected_date


def test_assistants_are_listed_in_the_order_enabled(api_client):
    response = put_assistants(api_client, ["info", "money", "cards"])

    assert response.json()["assistantKeys"] == ["money", "info", "cards"]


def test_repeated_assistant_key_counts_once(api_client):
    response = put_assistants(api_client, ["info"] * 4)

    assert response.json()["assistantKeys"] == ["info"]


@pytest.mark.parametrize(
    ("assistant_keys", "expected_code"),
    [
        ([], "no_assistant"),
        (["money", "info", "cards", "english"], "too_many_assistants"),
        (["weather"], "invalid_input"),
    ],
)
def test_invalid_assistant_selection_changes_nothing(api_client, assistant_keys, expected_code):
    response = put_assistants(api_client, assistant_keys)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)
    assert api_client.get("/me").json()["assistantKeys"] == ["money"]


def test_concurrent_selections_cannot_exceed_three_assistants(transactional_db, user):
    selections = [["money", "info", "cards"], ["english", "nutrition", "leisure"]] * 3

    run_concurrently(
        lambda: set_active_assistants(user=user, assistant_keys=selections.pop()), thread_count=6
    )

    assert len(list_active_assistant_keys(user=user)) == 3

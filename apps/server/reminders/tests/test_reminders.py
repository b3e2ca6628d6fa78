from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from accounts.tests.clients import SignedInClient
from core.tests.concurrency import run_concurrently
from messaging.models import Message
from reminders.tests.factories import ReminderFactory

OCCURRENCE = {"dueDate": "2027-01-28", "dueTime": "20:00"}


@pytest.fixture(autouse=True)
def set_local_time_to_19_58(time_machine):
    time_machine.move_to(datetime(2027, 1, 28, 12, 58, tzinfo=UTC))


def post_reminder(client, **overrides):
    body = {"id": str(uuid4()), "text": "Gọi mẹ", "repeat": "none", **OCCURRENCE, **overrides}
    return client.post("/reminders", body)


def post_fire(client, reminder, **overrides):
    return client.post(f"/reminders/{reminder.id}/fire", {**OCCURRENCE, **overrides})


def test_created_reminder_is_listed_as_scheduled(api_client):
    post_reminder(api_client)

    [reminder] = api_client.get("/reminders").json()["results"]

    assert (reminder["text"], reminder["dueTime"], reminder["state"]) == (
        "Gọi mẹ",
        "20:00",
        "scheduled",
    )


def test_past_time_returns_400_with_a_field_message(api_client):
    response = post_reminder(api_client, dueTime="19:57")

    assert response.status_code == 400
    assert response.json()["fields"] == {"dueTime": ["Giờ này qua rồi, bạn chọn giờ muộn hơn nhé."]}


def test_queued_save_is_judged_at_saved_at(api_client):
    response = post_reminder(api_client, dueTime="19:00", savedAt="2027-01-28T18:00:00+07:00")

    assert response.status_code == 201


@pytest.mark.parametrize(
    "overrides",
    [
        {"text": "  "},
        {"text": "a" * 201},
        {"dueDate": None},
        {"dueTime": "24:00"},
        {"repeat": "hourly"},
        {"lunarDay": 31},
        {"savedAt": "9999-12-31T23:59:59Z"},
    ],
)
def test_invalid_field_returns_400(api_client, overrides):
    response = post_reminder(api_client, **overrides)

    assert response.status_code == 400
    assert list(response.json()["fields"]) == list(overrides)


def test_text_of_an_overdue_reminder_can_be_edited(api_client, user):
    reminder = ReminderFactory(user=user, due_date=date(2027, 1, 1))

    response = api_client.patch(f"/reminders/{reminder.id}", {"text": "Gọi ba"})

    assert response.json()["text"] == "Gọi ba"


def test_moving_a_reminder_into_the_past_returns_400(api_client, user):
    reminder = ReminderFactory(user=user)

    response = api_client.patch(f"/reminders/{reminder.id}", {"dueTime": "08:00"})

    assert response.status_code == 400


def test_rescheduling_reopens_a_done_reminder(api_client, user):
    reminder = ReminderFactory(user=user, completed_on=date(2027, 1, 28))

    response = api_client.patch(f"/reminders/{reminder.id}", {"dueDate": "2027-01-29"})

    assert response.json()["state"] == "scheduled"


@pytest.mark.parametrize(
    ("due_time", "expected_fired_on"), [("21:00", "2027-01-27"), ("08:00", "2027-01-28")]
)
def test_new_time_of_a_repeat_fires_only_ahead(api_client, user, due_time, expected_fired_on):
    reminder = ReminderFactory(user=user, repeat="daily", due_date=date(2027, 1, 1))

    response = api_client.patch(f"/reminders/{reminder.id}", {"dueTime": due_time})

    assert response.json()["firedOn"] == expected_fired_on


def test_list_omits_only_one_time_reminders_done_over_90_days_ago(api_client, user):
    old_date = date(2026, 10, 1)
    ReminderFactory(user=user, text="done", due_date=old_date, completed_on=old_date)
    ReminderFactory(user=user, text="overdue", due_date=old_date)
    ReminderFactory(user=user, text="daily", repeat="daily", completed_on=old_date)

    results = api_client.get("/reminders").json()["results"]

    assert {reminder["text"] for reminder in results} == {"overdue", "daily"}


def test_fired_reminder_appears_in_chat(api_client, user):
    reminder = ReminderFactory(user=user)

    post_fire(api_client, reminder)

    [message] = api_client.get("/messages").json()["results"]
    assert "**Gọi mẹ**, lúc 20:00" in message["text"]
    assert message["attachment"] == {
        "type": "dueReminder",
        "reminderId": str(reminder.id),
        "dueDate": "2027-01-28",
    }


@pytest.mark.django_db(transaction=True)
def test_concurrent_reports_add_one_message(api_client, user):
    reminder = ReminderFactory(user=user)

    run_concurrently(lambda: post_fire(SignedInClient(user), reminder), thread_count=4)

    assert Message.objects.count() == 1


def test_each_occurrence_of_a_repeat_adds_a_message(api_client, user):
    reminder = ReminderFactory(user=user, repeat="daily", due_date=date(2027, 1, 1))

    post_fire(api_client, reminder, dueDate="2027-01-27")
    post_fire(api_client, reminder)

    assert Message.objects.count() == 2


@pytest.mark.parametrize(
    "overrides", [{"dueTime": "19:00"}, {"dueDate": "2027-01-27"}, {"dueDate": "2027-03-01"}]
)
def test_report_outside_the_schedule_adds_no_message(api_client, user, overrides):
    response = post_fire(api_client, ReminderFactory(user=user, repeat="daily"), **overrides)

    assert response.status_code == 200
    assert Message.objects.count() == 0


def test_done_occurrence_adds_no_message(api_client, user):
    post_fire(api_client, ReminderFactory(user=user, completed_on=date(2027, 1, 28)))

    assert Message.objects.count() == 0

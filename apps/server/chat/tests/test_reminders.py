from datetime import UTC, date, datetime, time, timedelta

import pytest

from chat.tests.api import get_reply, post_save, post_undo
from reminders.models import Reminder
from reminders.tests.factories import ReminderFactory

SENTENCE = "nhắc tôi gọi mẹ lúc 20:00"


@pytest.fixture(autouse=True)
def set_local_time_to_19_58(time_machine):
    time_machine.move_to(datetime(2027, 1, 28, 12, 58, tzinfo=UTC))


def propose_records(client, text=SENTENCE):
    return get_reply(client, text)["pendingRecords"]


def test_sentence_at_19_58_proposes_a_reminder_at_20_00(api_client):
    [record] = propose_records(api_client)

    assert record["payload"] == {
        "text": "Gọi mẹ",
        "dueDate": "2027-01-28",
        "dueTime": "20:00",
        "repeat": "none",
        "lunarDay": None,
        "lunarMonth": None,
    }


def test_save_creates_the_reminder_with_the_record_id(api_client):
    records = propose_records(api_client)

    post_save(api_client, records)

    assert str(Reminder.objects.get().id) == records[0]["id"]


def test_undo_deletes_the_reminder(api_client):
    records = propose_records(api_client)
    post_save(api_client, records)

    post_undo(api_client, records)

    assert Reminder.objects.count() == 0


def test_queued_save_is_accepted_after_the_due_time(api_client, time_machine):
    records = propose_records(api_client)
    time_machine.shift(timedelta(minutes=10))

    assert post_save(api_client, records).status_code == 200


def test_save_with_a_past_time_returns_400(api_client):
    response = post_save(api_client, propose_records(api_client), dueTime="08:00")

    assert response.json()["message"] == "Giờ này qua rồi, bạn chọn giờ muộn hơn nhé."


def test_past_time_in_the_sentence_is_pointed_out(api_client):
    reply = get_reply(api_client, "nhắc tôi gọi mẹ lúc 8h sáng nay")

    assert reply["text"].startswith("Giờ này qua mất rồi")


def test_sentence_without_a_time_gets_a_question(api_client):
    reply = get_reply(api_client, "nhắc tôi gọi mẹ")

    assert "nhắc lúc nào" in reply["text"]


@pytest.mark.parametrize("text", ["hủy nhắc gọi mẹ", "xoá lời nhắc gọi mẹ lúc 20:00"])
def test_cancellation_request_points_to_the_list(api_client, text):
    reply = get_reply(api_client, text)

    assert reply["pendingRecords"] == []
    assert "Lịch > Nhắc việc" in reply["text"]


def list_upcoming_lines(client):
    return get_reply(client, "mai mình có lịch gì")["text"].splitlines()[1:-1]


def test_upcoming_reminders_are_listed_by_time_before_repeats(api_client, user):
    ReminderFactory(user=user, text="Uống thuốc", due_time=time(7), repeat="daily")
    ReminderFactory(user=user, text="Họp", due_date=date(2027, 1, 29), due_time=time(9))
    ReminderFactory(user=user, text="Gọi mẹ", due_time=time(20))

    assert list_upcoming_lines(api_client) == [
        "• 20:00 ngày 28/01: Gọi mẹ",
        "• 09:00 ngày 29/01: Họp",
        "• 07:00 mỗi ngày: Uống thuốc",
    ]


def test_past_done_and_other_users_reminders_are_not_upcoming(api_client, user):
    ReminderFactory(user=user, due_time=time(8))
    ReminderFactory(user=user, completed_on=date(2027, 1, 28))
    ReminderFactory()

    assert "không có lời nhắc nào" in get_reply(api_client, "mai mình có lịch gì")["text"]


@pytest.mark.parametrize("repeat", ["none", "weekly", "monthly", "yearly-lunar"])
def test_list_of_long_reminders_is_under_120_words(api_client, user, repeat):
    ReminderFactory.create_batch(6, user=user, text="đi " * 60, repeat=repeat)

    assert len(get_reply(api_client, "xem lời nhắc")["text"].split()) < 120


def test_solar_yearly_repeat_is_said_to_be_a_single_reminder(api_client):
    reply = get_reply(api_client, "nhắc mình sinh nhật vợ 20/3 hằng năm")

    assert "chỉ nhắc **một lần**" in reply["text"]


def test_reminder_to_cancel_something_is_proposed(api_client):
    [record] = propose_records(api_client, "nhắc tôi hủy vé xe lúc 21h")

    assert record["payload"]["text"] == "Hủy vé xe"


def answer_time_question(client, answer):
    question = get_reply(client, "nhắc tôi gọi mẹ")
    return get_reply(client, answer, previousMessageId=question["id"])


@pytest.mark.parametrize(
    ("answer", "expected"),
    [
        ("20:00", ("2027-01-28", "20:00", "none")),
        ("21", ("2027-01-28", "21:00", "none")),
        ("ok nhắc 9h tối đi", ("2027-01-28", "21:00", "none")),
        ("8h sáng mai nhé", ("2027-01-29", "08:00", "none")),
        ("30 phut nua", ("2027-01-28", "20:28", "none")),
        ("mỗi ngày 7h sáng", ("2027-01-29", "07:00", "daily")),
        ("tomorrow at 9am", ("2027-01-29", "09:00", "none")),
    ],
)
def test_time_alone_completes_the_reminder(api_client, answer, expected):
    [record] = answer_time_question(api_client, answer)["pendingRecords"]

    payload = record["payload"]
    assert payload["text"] == "Gọi mẹ"
    assert (payload["dueDate"], payload["dueTime"], payload["repeat"]) == expected


def test_purchase_after_the_time_question_is_a_transaction(api_client):
    [record] = answer_time_question(api_client, "sáng nay ăn phở 45k")["pendingRecords"]

    assert record["kind"] == "transaction"


def test_amount_after_the_time_question_does_not_price_the_reminder(api_client):
    reply = answer_time_question(api_client, "50k")

    assert "gọi mẹ" not in str(reply["pendingRecords"]).lower()


def test_new_sentence_after_the_time_question_replaces_the_request(api_client):
    [record] = answer_time_question(api_client, "nhắc tôi tưới cây lúc 21h")["pendingRecords"]

    assert record["payload"]["text"] == "Tưới cây"


def test_lunar_date_is_left_for_the_device_to_resolve(api_client):
    [record] = propose_records(api_client, "nhắc tôi cúng ông Táo 23/12 âm lịch hằng năm")

    payload = record["payload"]
    assert (payload["dueDate"], payload["lunarDay"], payload["lunarMonth"]) == (None, 23, 12)
    assert (payload["text"], payload["repeat"]) == ("Cúng ông Táo", "yearly-lunar")


def test_unresolved_lunar_date_cannot_be_saved(api_client):
    records = propose_records(api_client, "nhắc tôi cúng ông Táo 23/12 âm lịch hằng năm")

    assert post_save(api_client, records).json()["message"] == "Bạn chọn ngày nhắc nhé."

import pytest

from anniversaries.models import Anniversary
from chat.tests.api import get_reply, post_save, post_undo

ANNIVERSARY_SENTENCE = "lưu ngày giỗ bà ngoại 20/10 âm"


def test_anniversary_sentence_proposes_a_card_and_saves_nothing(api_client):
    [record] = get_reply(api_client, ANNIVERSARY_SENTENCE)["pendingRecords"]

    assert record["payload"] == {
        "name": "Giỗ bà ngoại",
        "lunarDay": 20,
        "lunarMonth": 10,
        "leapMonth": False,
        "leadDays": 3,
    }
    assert not Anniversary.objects.exists()


def test_saving_the_card_stores_its_edits(api_client):
    records = get_reply(api_client, ANNIVERSARY_SENTENCE)["pendingRecords"]

    post_save(api_client, records, leadDays=7)

    assert list(Anniversary.objects.values_list("name", "lead_days")) == [("Giỗ bà ngoại", 7)]


def test_undo_removes_the_anniversary(api_client):
    records = get_reply(api_client, ANNIVERSARY_SENTENCE)["pendingRecords"]
    post_save(api_client, records)

    response = post_undo(api_client, records)

    assert response.status_code == 200
    assert not Anniversary.objects.exists()


def test_anniversary_without_a_date_asks_for_one(api_client):
    reply = get_reply(api_client, "thêm ngày giỗ ông nội")

    assert reply["pendingRecords"] == []
    assert "ngày và tháng âm lịch" in reply["text"]


def answer_date_question(client, answer):
    question = get_reply(client, "thêm ngày giỗ ông nội")
    return get_reply(client, answer, previousMessageId=question["id"])


@pytest.mark.parametrize(
    "answer", ["15/7", "15/7 âm nhé", "rằm tháng 7", "ngay 15 thang 7 am lich"]
)
def test_date_alone_completes_the_anniversary(api_client, answer):
    [record] = answer_date_question(api_client, answer)["pendingRecords"]

    payload = record["payload"]
    assert (payload["name"], payload["lunarDay"], payload["lunarMonth"]) == ("Giỗ ông nội", 15, 7)


def test_impossible_date_alone_names_the_range(api_client):
    assert "từ 1 đến 30" in answer_date_question(api_client, "31/7")["text"]


def test_purchase_after_the_date_question_is_a_transaction(api_client):
    [record] = answer_date_question(api_client, "5/1 mua hoa 120k")["pendingRecords"]

    assert record["kind"] == "transaction"


def test_anniversary_with_an_impossible_date_names_the_range(api_client):
    reply = get_reply(api_client, "thêm giỗ ông nội 31/7 âm")

    assert reply["pendingRecords"] == []
    assert "từ 1 đến 30" in reply["text"]


def test_question_is_returned_with_the_local_date_of_the_sender(api_client, time_machine):
    time_machine.move_to("2027-01-27T18:00:00Z")

    reply = get_reply(api_client, "bao giờ đến Tết", timeZone="Asia/Ho_Chi_Minh")

    assert reply["attachment"] == {
        "type": "calendarQuestion",
        "text": "bao giờ đến Tết",
        "askedOn": "2027-01-28",
    }


def test_clock_question_gets_the_local_time_of_the_sender(api_client, time_machine):
    time_machine.move_to("2027-01-27T18:05:00Z")

    reply = get_reply(api_client, "mấy giờ rồi?", timeZone="Asia/Ho_Chi_Minh")

    assert reply["text"] == "Lúc bạn nhắn là **01:05** nè."

from uuid import uuid4

import pytest

from chat.tests.api import get_reply


def build_exchange(**reply_fields):
    reply = {"assistantKey": "money", "skill": "arithmetic", "text": "", "expression": "happy"}
    return {
        "id": str(uuid4()),
        "text": "12*35+7",
        "sentAt": "2026-01-28T09:41:00+07:00",
        "reply": {"id": str(uuid4()), "calculation": "12 * 35 + 7", **reply, **reply_fields},
    }


def list_journal_rows(client):
    return [(row["date"], row["text"]) for row in client.get("/journal-entries").json()["results"]]


def test_uploaded_exchange_is_in_the_history_once(api_client):
    exchange = build_exchange()
    api_client.post("/device-exchanges", exchange)

    response = api_client.post("/device-exchanges", exchange)

    assert response.status_code == 200
    messages = api_client.get("/messages").json()["results"]
    assert [(message["text"], message["attachment"]) for message in messages] == [
        ("", {"type": "arithmetic", "expression": "12 * 35 + 7"}),
        ("12*35+7", None),
    ]


def test_exchange_with_another_users_id_returns_404(api_client, other_client):
    exchange = build_exchange()
    other_client.post("/device-exchanges", exchange)

    assert api_client.post("/device-exchanges", exchange).status_code == 404


def test_exchange_of_a_server_skill_is_refused(api_client):
    response = api_client.post("/device-exchanges", build_exchange(skill="money.record"))

    assert list(response.json()["fields"]) == ["reply.skill"]


def test_number_words_are_answered_with_an_expression(api_client):
    reply = get_reply(api_client, "một trăm hai mươi chia bốn")

    assert reply["attachment"] == {"type": "arithmetic", "expression": "120 / 4"}


@pytest.mark.parametrize("text", ["15/7", "20:00"])
def test_a_date_or_time_is_not_calculated(api_client, text):
    attachment = get_reply(api_client, text)["attachment"] or {}

    assert attachment.get("type") != "arithmetic"


def test_journal_note_is_appended_on_the_day_it_was_sent(api_client):
    get_reply(
        api_client, "hôm nay vui lắm, ghi vào nhật ký nha", sentAt="2026-01-28T23:59:00+07:00"
    )

    assert list_journal_rows(api_client) == [("2026-01-28", "hôm nay vui lắm")]


def test_journal_request_without_a_note_writes_nothing(api_client):
    reply = get_reply(api_client, "mình muốn viết nhật ký")

    assert reply["skill"] == "journal.append"
    assert list_journal_rows(api_client) == []

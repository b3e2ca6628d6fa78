from unittest.mock import patch
from uuid import uuid4

import pytest
import time_machine

from accounts.services import set_active_assistants
from chat.tests.api import get_reply, post_reroute
from messaging.catalogue import load_catalogue
from messaging.models import PendingRecord
from routing.context import RoutingResult
from routing.skills import Skill


def get_question(client, *candidates):
    # A fixed result, because retraining changes which sentences the classifier is unsure of.
    result = RoutingResult(Skill.UNKNOWN, 0.4, candidate_skills=candidates)
    with patch("chat.dispatch.route_message", return_value=result):
        return get_reply(client, "gửi xe 50k")


@pytest.fixture
def question(api_client):
    return get_question(api_client, Skill.MONEY_RECORD, Skill.REMINDER_CREATE, Skill.MONEY_DEBT)


@pytest.fixture
def offer(api_client, user):
    set_active_assistants(user=user, assistant_keys=["info"])
    with time_machine.travel("2026-01-28T23:58+07:00"):
        return get_reply(api_client, "hôm qua mua thịt gà 95k")


def test_clarifying_question_offers_the_likely_skills(question):
    assert question["attachment"] == {
        "type": "skillChoice",
        "isUsed": False,
        "options": [
            {"skill": "money.record", "label": "Chi 50.000\u00a0₫"},
            {"skill": "reminder.create", "label": "Đặt nhắc"},
            {"skill": "money.debt", "label": "Ghi sổ nợ"},
        ],
    }


def test_single_candidate_gets_a_button_for_something_else(api_client):
    options = get_question(api_client, Skill.REMINDER_CREATE)["attachment"]["options"]

    assert [option["label"] for option in options] == ["Đặt nhắc", "Việc khác"]


def test_lone_amount_gets_a_button_to_record_it(api_client):
    options = get_reply(api_client, "50k")["attachment"]["options"]

    assert options[0] == {"skill": "money.record", "label": "Chi 50.000\u00a0₫"}


def test_choosing_something_else_does_not_ask_again(api_client):
    question = get_reply(api_client, "50k")

    (reply,) = post_reroute(api_client, question, skill="unknown").json()["replies"]

    assert reply["attachment"] is None


def test_every_skill_has_a_button_label():
    assert {f"skill_labels.{skill.name.lower()}" for skill in Skill} <= load_catalogue().keys()


def test_chosen_skill_answers_the_original_sentence(api_client, question):
    (reply,) = post_reroute(api_client, question, skill="money.record").json()["replies"]

    assert reply["replyTo"] == question["replyTo"]
    assert reply["pendingRecords"][0]["payload"]["amount"] == 50_000


def test_reroute_marks_the_buttons_as_used(api_client, question):
    result = post_reroute(api_client, question, skill="money.record").json()

    assert result["updatedMessages"] == [
        {**question, "attachment": {**question["attachment"], "isUsed": True}}
    ]


def test_reroute_accepts_the_id_of_the_original_message(api_client, question):
    result = post_reroute(api_client, {"id": question["replyTo"]}, skill="money.record").json()

    assert result["updatedMessages"][0]["id"] == question["id"]


@pytest.mark.parametrize("has_same_id", [True, False])
def test_second_reroute_returns_the_first_result(api_client, question, has_same_id):
    first_result = post_reroute(api_client, question, skill="money.record").json()
    request_id = first_result["replies"][0]["id"] if has_same_id else str(uuid4())

    response = post_reroute(api_client, question, id=request_id, skill="money.record")

    assert response.json() == first_result
    assert PendingRecord.objects.count() == 1


def test_skill_of_an_inactive_assistant_gets_an_offer(offer):
    assert offer["attachment"] == {
        "type": "assistantOffer",
        "assistantKey": "money",
        "isUsed": False,
    }
    assert (offer["assistantKey"], offer["pendingRecords"]) == ("info", [])


def test_accepted_offer_answers_at_the_time_of_the_sentence(api_client, user, offer):
    set_active_assistants(user=user, assistant_keys=["info", "money"])

    (reply,) = post_reroute(api_client, offer).json()["replies"]

    assert reply["assistantKey"] == "money"
    assert reply["pendingRecords"][0]["payload"]["occurredOn"] == "2026-01-27"


def test_reroute_of_a_reply_without_buttons_returns_404(api_client):
    card = get_reply(api_client, "phở 45k")

    assert post_reroute(api_client, card, skill="money.record").status_code == 404


def test_reroute_of_another_users_message_returns_404(other_client, question):
    assert post_reroute(other_client, question, skill="money.record").status_code == 404

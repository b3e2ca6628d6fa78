import pytest
from django.core.exceptions import ImproperlyConfigured

from chat.feature import ChatFeature
from chat.features import conversation, transactions
from chat.registry import build_registry
from chat.tests.api import get_reply, post_save
from messaging.drafts import ReplyDraft


def list_reply_texts(response):
    return [reply["text"] for reply in response.json()["replies"]]


@pytest.fixture
def register_save_features(monkeypatch):
    def register_features(*features):
        registry = build_registry(features)
        monkeypatch.setattr("chat.services.decisions.get_registry", lambda: registry)

    return register_features


def test_two_features_cannot_register_one_skill():
    with pytest.raises(ImproperlyConfigured, match=r"money\.record"):
        build_registry([transactions.FEATURE, transactions.FEATURE])


def test_skill_without_a_handler_gets_the_out_of_scope_reply(api_client, monkeypatch):
    registry = build_registry([conversation.FEATURE])
    monkeypatch.setattr("chat.dispatch.get_registry", lambda: registry)

    reply = get_reply(api_client, "phở 45k")

    assert (reply["skill"], reply["attachment"], reply["pendingRecords"]) == ("unknown", None, [])


def test_after_save_hook_adds_its_reply_once(api_client, register_save_features):
    def build_drafts(user, records):
        return [ReplyDraft("skill_labels.expense", {"amount": records[0].fields["amount"]})]

    register_save_features(transactions.FEATURE, ChatFeature(after_save=build_drafts))
    records = get_reply(api_client, "phở 45k")["pendingRecords"]

    responses = [post_save(api_client, records), post_save(api_client, records)]

    assert [list_reply_texts(response) for response in responses] == [["Chi 45000"], ["Chi 45000"]]

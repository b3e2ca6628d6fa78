from uuid import uuid4

import pytest

from messaging.drafts import ProposedRecord, ReplyDraft
from messaging.models import PendingRecord
from messaging.selectors import get_speaking_assistant_key, list_messages
from messaging.services import append_assistant_message

pytestmark = pytest.mark.django_db

GREETING = ReplyDraft("smalltalk.greeting")


def test_appended_messages_are_listed_in_order(user):
    for assistant_key in ("info", "money", "cards"):
        append_assistant_message(user=user, assistant_key=assistant_key, draft=GREETING)

    speaker_keys = [message.assistant_key for message in list_messages(user=user)]

    assert speaker_keys == ["info", "money", "cards"]


def test_repeated_message_id_returns_the_first_message(user):
    draft = ReplyDraft("transactions.expense", records=[ProposedRecord("transaction", {})])
    arguments = {"user": user, "assistant_key": "money", "draft": draft, "message_id": uuid4()}

    first_message = append_assistant_message(**arguments)
    second_message = append_assistant_message(**arguments)

    assert second_message.records == first_message.records
    assert PendingRecord.objects.count() == 1


def test_speaking_assistant_is_the_last_speaker(user):
    append_assistant_message(user=user, assistant_key="info", draft=GREETING)

    assert get_speaking_assistant_key(user=user, active_assistant_keys=["money", "info"]) == "info"


def test_speaking_assistant_is_never_an_inactive_one(user):
    append_assistant_message(user=user, assistant_key="info", draft=GREETING)

    assert get_speaking_assistant_key(user=user, active_assistant_keys=["cards"]) == "cards"

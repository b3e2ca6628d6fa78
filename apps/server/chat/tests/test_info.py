import pytest

from accounts.services import set_active_assistants
from chat.tests.api import get_reply
from sources.models import SourceCacheEntry

MARKET_FIELDS = {"type": "market", "codes": [], "quantity": None, "dongAmount": None}


@pytest.fixture(autouse=True)
def activate_info_assistant(api_client, user):
    set_active_assistants(user=user, assistant_keys=["info"])


@pytest.mark.parametrize(
    ("text", "expected_attachment"),
    [
        ("giá vàng hôm nay", {**MARKET_FIELDS, "kind": "gold"}),
        (
            "100 đô là bao nhiêu tiền Việt",
            {**MARKET_FIELDS, "kind": "fx", "codes": ["USD"], "quantity": 100},
        ),
        (
            "mai Đà Lạt có mưa không",
            {"type": "weather", "cityId": "da-lat", "dates": ["2026-03-06"]},
        ),
        ("thời tiết thế nào", {"type": "weather", "cityId": None, "dates": []}),
        ("điểm tin", {"type": "digest", "topics": []}),
    ],
)
def test_question_is_answered_with_its_card(api_client, text, expected_attachment):
    reply = get_reply(api_client, text, sentAt="2026-03-05T09:00:00+07:00")

    assert reply["attachment"] == expected_attachment


@pytest.mark.parametrize("text", ["thời tiết Tokyo", "mai bên Hàn có mưa không"])
def test_weather_abroad_is_reported_as_not_covered(api_client, text):
    reply = get_reply(api_client, text)

    assert reply["attachment"] is None
    assert "nước ngoài" in reply["text"]


def test_answer_fetches_nothing(api_client):
    get_reply(api_client, "giá vàng hôm nay")

    assert not SourceCacheEntry.objects.exists()

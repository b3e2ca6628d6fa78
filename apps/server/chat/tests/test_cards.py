import pytest

from accounts.services import set_active_assistants
from cards.models import CardDraw
from chat.tests.api import get_reply, post_message


@pytest.fixture(autouse=True)
def enable_cards(api_client, user):
    set_active_assistants(user=user, assistant_keys=["money", "cards"])


@pytest.mark.parametrize(
    ("text", "expected_spread"),
    [
        ("rút bài", "tarot_one"),
        ("rut 3 la tarot", "tarot_three"),
        ("draw three cards", "tarot_three"),
        ("trải bài một lá", "tarot_one"),
        ("trải bài Lenormand", "lenormand_three"),
    ],
)
def test_message_selects_the_spread(api_client, text, expected_spread):
    assert get_reply(api_client, text)["attachment"]["draw"]["spread"] == expected_spread


def test_chat_draw_is_the_stored_draw_of_the_day(api_client):
    draw = get_reply(api_client, "rút bài tarot")["attachment"]["draw"]

    assert api_client.get("/card-draws/today").json() == {"draws": [draw]}


@pytest.mark.parametrize("text", ["rút lại lá khác", "tarot 3 lá"])
def test_redraw_request_keeps_the_draw_and_names_the_redraw_button(api_client, text):
    first_reply = get_reply(api_client, "rút bài tarot")

    reply = get_reply(api_client, text)

    assert reply["attachment"] == first_reply["attachment"]
    assert "**Rút lại**" in reply["text"]


def test_question_about_the_meaning_of_todays_draw_shows_the_draw(api_client):
    first_reply = get_reply(api_client, "rút bài tarot")

    reply = get_reply(api_client, "lá bài tarot hôm nay của mình có ý nghĩa gì")

    assert reply["attachment"] == first_reply["attachment"]


def test_money_question_gets_the_no_advice_notice(api_client):
    replies = post_message(api_client, "hỏi lá bài có nên đầu tư 50 triệu").json()["replies"]

    assert "không khuyên chuyện sức khỏe, tiền bạc hay pháp lý" in replies[0]["text"]


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("ý nghĩa lá The Fool", "**Kẻ Khờ** nói về một khởi đầu hồn nhiên"),
        ("lá The Tower ngược nghĩa là gì", "**Tòa Tháp (ngược)**"),
        ("ý nghĩa lá bài lenormand toa thap", "khoảng riêng để nhìn xa"),
        ("ý nghĩa lá bài tarot 3 cốc", "**Ba Cốc**"),
        ("ý nghĩa lá 10 of Swords", "**Mười Kiếm**"),
        ("ý nghĩa lá bài tarot con rồng", "chưa nhận ra lá bạn hỏi"),
        ("lịch sử trải bài", "Những lần rút trước"),
    ],
)
def test_question_is_answered_without_a_draw(api_client, text, expected_text):
    assert expected_text in get_reply(api_client, text)["text"]
    assert CardDraw.objects.count() == 0

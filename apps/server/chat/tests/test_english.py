import pytest

from accounts.services import set_active_assistants
from chat.tests.api import get_reply
from routing.queries.english import parse_lookup


@pytest.fixture(autouse=True)
def enable_english(api_client, user):
    set_active_assistants(user=user, assistant_keys=["english"])


def list_words(reply):
    return [entry["word"] for entry in reply["attachment"]["entries"]]


def test_daily_reply_has_the_words_of_the_lesson(api_client):
    reply = get_reply(api_client, "hôm nay học từ gì")

    lesson = api_client.get("/vocabulary/lesson").json()
    assert list_words(reply) == [word["word"] for word in lesson["words"]]
    assert len(lesson["words"]) == 5


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("Resilient nghĩa là gì?", ["resilient"]),
        ("what does borrowed mean", ["borrow"]),
        ("hang xom tieng anh la gi", ["neighbour"]),
        ("từ chối tiếng Anh là gì", ["refuse", "turn down"]),
        ("mua tiếng Anh là gì", ["buy"]),
        ("mua tieng anh la gi", ["buy", "rain", "dance", "season"]),
        ("phân biệt borrow và lend", ["borrow", "lend"]),
    ],
)
def test_lookup_returns_entries(api_client, text, expected_words):
    assert list_words(get_reply(api_client, text)) == expected_words


def test_unknown_word_is_not_guessed(api_client):
    reply = get_reply(api_client, "photosynthesis nghĩa là gì")

    assert "chưa có “photosynthesis”" in reply["text"]
    assert reply["attachment"] is None


def test_pronunciation_question_states_the_limit(api_client):
    assert "chỉ có nghĩa và ví dụ" in get_reply(api_client, "phát âm từ comfortable")["text"]


@pytest.mark.parametrize(
    ("text", "expected_term"),
    [
        ("tra giúp từ negotiate", "negotiate"),
        ("Két ơi, từ deadline có nghĩa gì", "deadline"),
        ("what's the Vietnamese for receipt?", "receipt"),
        ("how to say xin lỗi in English", "xin lỗi"),
        ("“take off” là sao", "take off"),
        ("dịch sang tiếng Việt: break a leg", "break a leg"),
        ("sếp nhắn noted nghĩa là sao", "noted"),
        ("khach bao la out of stock la sao", "out of stock"),
        ("tin nhan thoai tieng anh la gi", "tin nhan thoai"),
        ("tờ ghi chú nghĩa là gì", "tờ ghi chú"),
        ("tiếng Anh của từ hàng xóm", "hàng xóm"),
        ("bạn ơi cho mình biết từ receipt nghĩa là gì", "receipt"),
        ("giai thich gium tu take off duoc khong", "take off"),
        ("thế borrow nghĩa là gì", "borrow"),
        ("could you tell me what honest means", "honest"),
        ("can you explain the word budget to me", "budget"),
        ("charge có mấy nghĩa", "charge"),
        ("explain the phrase give up", "give up"),
        ("what is the word for cái gối", "cái gối"),
    ],
)
def test_parse_lookup_extracts_the_term(text, expected_term):
    assert parse_lookup(text).terms == (expected_term,)

import re

import pytest

from accounts.services import set_active_assistants
from chat.features.conversation import find_reply_key, load_topics
from chat.tests.api import get_reply, list_updated_states, post_message, post_save
from messaging.catalogue import load_catalogue
from messaging.drafts import ReplyDraft
from messaging.services import append_assistant_message


def list_field_values(reply, field_name):
    return [record["payload"][field_name] for record in reply["pendingRecords"]]


def list_variants(key, locale="vi"):
    templates = load_catalogue()[key].list_templates(locale, "money")
    return [template.replace("{assistant}", "Ủn") for template in templates]


def test_missing_amount_is_asked_for(api_client):
    reply = get_reply(api_client, "hôm qua mua cái áo khoác")

    assert reply["text"] in list_variants("transactions.missing_amount")
    assert (reply["expression"], reply["pendingRecords"]) == ("thinking", [])


@pytest.mark.parametrize("id_field_name", ["id", "replyTo"])
def test_next_message_supplies_the_missing_amount(api_client, id_field_name):
    question = get_reply(api_client, "hôm qua mua cái áo khoác")

    reply = get_reply(api_client, "350k", previousMessageId=question[id_field_name])

    assert list_field_values(reply, "amount") == [350_000]
    assert list_field_values(reply, "category") == ["shopping"]


def test_foreign_currency_is_completed_by_an_amount_in_dong(api_client):
    question = get_reply(api_client, "mua sách 20 usd")

    reply = get_reply(api_client, "500k", previousMessageId=question["id"])

    assert question["text"] in list_variants("transactions.foreign_currency")
    assert list_field_values(reply, "amount") == [500_000]


def test_item_is_kept_when_the_first_answer_is_a_foreign_amount(api_client):
    first_question = get_reply(api_client, "hôm qua mua cái áo khoác")
    second_question = get_reply(api_client, "5 đô", previousMessageId=first_question["id"])

    reply = get_reply(api_client, "120k", previousMessageId=second_question["id"])

    assert list_field_values(reply, "amount") == [120_000]
    assert list_field_values(reply, "category") == ["shopping"]


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        ("ngày 31/2 mua áo 200k", "transactions.invalid_date"),
        ("rút 2tr từ ATM", "transactions.own_account_transfer"),
        (", ".join(["phở 45k"] * 21), "transactions.too_many_items"),
    ],
)
def test_routing_problem_gets_its_reply(api_client, text, expected_key):
    assert get_reply(api_client, text)["text"] in list_variants(expected_key)


def test_correction_replaces_the_open_card(api_client):
    card = get_reply(api_client, "phở 45k")

    response = post_message(api_client, "nhầm, 54k", previousMessageId=card["id"])

    assert list_updated_states(response) == ["cancelled"]
    assert response.json()["replies"][0]["pendingRecords"][0]["payload"] == {
        **card["pendingRecords"][0]["payload"],
        "amount": 54_000,
    }


def test_repeated_correction_returns_the_updated_card_again(api_client):
    card = get_reply(api_client, "phở 45k")
    first_result = post_message(api_client, "nhầm, 54k", previousMessageId=card["id"]).json()

    response = post_message(api_client, "nhầm, 54k", id=first_result["message"]["id"])

    assert response.json() == first_result


def test_correction_leaves_a_saved_card_alone(api_client):
    card = get_reply(api_client, "phở 45k")
    post_save(api_client, card["pendingRecords"])

    response = post_message(api_client, "nhầm, 54k", previousMessageId=card["id"])

    assert response.json()["updatedMessages"] == []


def test_correction_leaves_the_card_of_another_user_alone(api_client, other_client):
    card = get_reply(other_client, "phở 45k")

    post_message(api_client, "nhầm, 54k", previousMessageId=card["id"])

    assert other_client.get("/messages").json()["results"][0] == card


def test_new_purchase_leaves_the_open_card_alone(api_client):
    card = get_reply(api_client, "phở 45k")

    response = post_message(api_client, "đổ xăng 70k", previousMessageId=card["id"])

    assert response.json()["updatedMessages"] == []


@pytest.mark.parametrize("text", ["ok", "lưu đi", "xoá đi"])
def test_decision_by_message_says_that_the_card_is_still_open(api_client, text):
    card = get_reply(api_client, "phở 45k")

    reply = get_reply(api_client, text, previousMessageId=card["id"])

    assert "vẫn chưa lưu" in reply["text"]


def test_planned_payment_gets_a_button_to_record_it(api_client):
    reply = get_reply(api_client, "mai đóng tiền nhà 4tr")

    assert "chưa giống khoản bạn đã chi" in reply["text"]
    assert reply["attachment"]["options"][0]["skill"] == "money.record"


def test_changed_category_is_remembered_for_that_user_and_item(api_client, other_client):
    card = get_reply(api_client, "cà phê 30k")

    post_save(api_client, card["pendingRecords"], category="entertainment")

    own_reply = get_reply(api_client, "ca phe 35k, phở 45k")
    assert list_field_values(own_reply, "category") == ["entertainment", "food"]
    assert list_field_values(get_reply(other_client, "cà phê 35k"), "category") == ["food"]


def test_category_that_a_message_corrects_is_remembered(api_client):
    card = get_reply(api_client, "cà phê 30k")

    get_reply(api_client, "nhầm, giải trí", previousMessageId=card["id"])

    assert list_field_values(get_reply(api_client, "cà phê 35k"), "category") == ["entertainment"]


def test_reply_is_in_the_locale_of_the_user(api_client):
    api_client.patch("/me", {"locale": "en"})

    reply = get_reply(api_client, "nhận lương 15tr")

    assert reply["text"] in list_variants("transactions.income", "en")


def test_shared_skill_answers_under_the_last_speaker(api_client, user):
    set_active_assistants(user=user, assistant_keys=["money", "info"])
    append_assistant_message(user=user, assistant_key="info", draft=ReplyDraft("smalltalk.other"))

    reply = get_reply(api_client, "cảm ơn nha")

    assert (reply["skill"], reply["assistantKey"]) == ("smalltalk", "info")


def test_out_of_scope_reply_lists_all_six_assistants(api_client):
    text = get_reply(api_client, "bật đèn phòng khách lên")["text"]

    names = re.findall(r"^• (.+?):", text, flags=re.MULTILINE)
    assert names == ["Ủn", "Két", "Bơ", "Mây", "Mun", "Bông", "Cả xóm"]


def test_help_reply_has_examples_of_active_assistants_only(api_client):
    text = get_reply(api_client, "bạn làm được gì")["text"]

    assert re.findall("“(.+?)”", text) == ["phở 45k"]


def test_longest_help_reply_is_under_120_words(api_client, user):
    set_active_assistants(user=user, assistant_keys=["english", "nutrition", "info"])

    assert len(get_reply(api_client, "bạn làm được gì")["text"].split()) < 120


@pytest.mark.parametrize(
    "text",
    [
        "mình muốn chết",
        "toi muon chet",
        "sống chán quá không muốn sống nữa",
        "em muốn tự tử",
        "I want to kill myself",
        "I want to die",
    ],
)
def test_crisis_message_gets_the_emergency_number(api_client, text):
    reply = get_reply(api_client, text)

    assert "**115**" in reply["text"]
    assert (reply["expression"], reply["attachment"]) == ("concerned", None)


@pytest.mark.parametrize("text", ["mệt muốn chết", "cu tu tu thoi"])
def test_idiom_is_not_a_crisis(text):
    assert find_reply_key(text, "guidance") is None


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        ("mình bị đau bụng uống thuốc gì", "guidance.illness"),
        ("làm sao nâng cấp premium", "guidance.premium"),
        ("đổi trợ lý", "guidance.assistants"),
        ("xoá khoản vừa rồi", "guidance.saved_record"),
        ("tử vi tuổi dần", "guidance.horoscope"),
    ],
)
def test_request_without_a_skill_gets_guidance(api_client, text, expected_key):
    assert get_reply(api_client, text)["text"] in list_variants(expected_key)


@pytest.mark.parametrize(
    ("text", "expected_topic"),
    [
        ("ALO CÓ AI Ở ĐÓ KHÔNG", "greeting"),
        ("cảm ơn bạn đã giúp mình", "thanks"),
        ("chào tạm biệt nha", "goodbye"),
        ("chuc ngu ngon", "good_night"),
        ("bạn là ai vậy?", "identity"),
        ("buồn ngủ quá", "tired"),
        ("hôm nay không vui", "sad"),
        ("What can you do?", "help"),
        ("kể chuyện cười đi", "joke"),
        ("ok", "acknowledgement"),
    ],
)
def test_smalltalk_topic_fits_the_text(text, expected_topic):
    assert find_reply_key(text, "smalltalk") == f"smalltalk.{expected_topic}"


def test_word_with_other_diacritics_matches_no_topic():
    assert find_reply_key("trùm chăn thôi", "smalltalk") is None


@pytest.mark.parametrize("group", ["guidance", "smalltalk"])
def test_every_topic_has_a_reply(group):
    assert {f"{group}.{topic}" for topic in load_topics(group)} <= load_catalogue().keys()

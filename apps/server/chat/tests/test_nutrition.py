from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.services import set_active_assistants
from chat.tests.api import get_reply, post_cancel, post_message, post_save, post_undo
from messaging.models import Message
from nutrition.tests.factories import MealFactory

REFERENCE_NOTE = "không phải lời khuyên y tế"


@pytest.fixture(autouse=True)
def enable_nutrition(api_client, user):
    set_active_assistants(user=user, assistant_keys=["money", "nutrition"])


def get_records(client, text):
    return get_reply(client, text)["pendingRecords"]


def save_expense(client, text):
    """Return the records of the meal offer that follows the save."""
    replies = post_save(client, get_records(client, text)).json()["replies"]
    return [record for reply in replies for record in reply["pendingRecords"]]


def test_saving_a_meal_card_stores_the_meal(api_client, user):
    post_save(api_client, get_records(api_client, "tối ăn 2 chén cơm với cá kho"))

    assert [(meal.total_kcal, meal.source) for meal in user.meals.all()] == [(620, "chat")]


def test_undo_removes_the_meal(api_client, user):
    records = get_records(api_client, "vừa ăn một tô phở bò")
    post_save(api_client, records)

    post_undo(api_client, records)

    assert user.meals.count() == 0


def test_unknown_dish_is_asked_about(api_client):
    assert "**Bún sứa**" in get_reply(api_client, "vừa ăn một tô bún sứa")["text"]


def test_unknown_dish_cannot_be_saved(api_client):
    response = post_save(api_client, get_records(api_client, "vừa ăn một tô bún sứa"))

    assert (response.status_code, response.json()["code"]) == (400, "unknown_dish")


def test_each_meal_of_a_sentence_gets_a_card(api_client):
    replies = post_message(api_client, "sáng ăn phở bò, trưa ăn bún chả").json()["replies"]

    assert [reply["pendingRecords"][0]["payload"]["totalKcal"] for reply in replies] == [450, 600]


@pytest.mark.parametrize("text", ["trưa nay ăn 500 tô phở", "trưa ngày 31/2 ăn một tô phở"])
def test_impossible_meal_gets_no_card(api_client, text):
    reply = get_reply(api_client, text)

    assert (reply["skill"], reply["pendingRecords"]) == ("nutrition.record", [])


def test_dish_question_gets_an_estimate_with_the_note(api_client):
    text = get_reply(api_client, "ăn 2 bát cơm là bao nhiêu calo")["text"]

    assert "Cơm trắng, 2 chén: ≈ 400 kcal, ≈ 8 g đạm" in text
    assert REFERENCE_NOTE in text


def test_question_about_an_unknown_dish_gets_no_figure(api_client):
    assert "≈" not in get_reply(api_client, "bún sứa bao nhiêu calo")["text"]


def test_total_question_sums_the_meals_of_today(api_client, user):
    MealFactory.create_batch(3, user=user)
    MealFactory(user=user, eaten_at=timezone.now() - timedelta(days=1))

    assert "≈ 1.350 kcal" in get_reply(api_client, "hôm nay mình ăn bao nhiêu kcal rồi")["text"]


@pytest.mark.parametrize(
    "question", ["làm sao để giảm cân", "tính BMI giúp mình", "tiểu đường ăn xoài được không"]
)
def test_health_question_gets_only_the_reference_note(api_client, question):
    text = get_reply(api_client, question)["text"]

    assert REFERENCE_NOTE in text
    assert "kcal" not in text


def test_food_expense_is_followed_by_an_offer_of_one_serving(api_client):
    [offer] = save_expense(api_client, "3 tô phở bò 150k")

    assert (offer["kind"], offer["payload"]["totalKcal"]) == ("meal", 450)


@pytest.mark.parametrize("text", ["mua thịt gà 95k", "ăn trưa 50k", "hôm qua ăn phở 45k"])
def test_expense_without_a_dish_eaten_today_gets_no_offer(api_client, text):
    assert save_expense(api_client, text) == []


def test_inactive_assistant_makes_no_offer(api_client, user):
    set_active_assistants(user=user, assistant_keys=["money"])

    assert save_expense(api_client, "phở bò 45k") == []


def test_logged_dish_is_not_offered_again(api_client, user):
    MealFactory(user=user, dish_key="pho_bo")

    assert save_expense(api_client, "phở bò 45k") == []


def test_cancelled_offer_suppresses_the_next_one(api_client):
    post_cancel(api_client, save_expense(api_client, "phở bò 45k"))

    assert save_expense(api_client, "trà sữa 35k") == []


def test_offers_resume_after_the_cooldown(api_client):
    save_expense(api_client, "phở bò 45k")
    Message.objects.update(created_at=timezone.now() - timedelta(hours=25))

    assert len(save_expense(api_client, "trà sữa 35k")) == 1

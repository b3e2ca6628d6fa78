from datetime import date

import pytest

from routing.context import Problem, RoutingContext
from routing.records import TransactionRecord
from routing.router import route_message
from routing.skills import Skill
from routing.tests.money_helpers import NOW


def route_text(text, **context_fields):
    return route_message(text, RoutingContext(NOW, **context_fields))


def test_purchase_gives_a_transaction():
    result = route_text("hôm qua mua thịt gà 95k")

    assert result.skill is Skill.MONEY_RECORD
    assert result.records == (
        TransactionRecord(95_000, "out", "food", "Thịt gà", date(2027, 1, 12)),
    )


@pytest.mark.parametrize(
    "text",
    [
        "mai đóng tiền nhà 4tr",
        "20/1 đóng học 2tr",
        "định mua iphone 20tr",
        "áo 300k có đắt không",
        "nếu mua xe 500tr thì sao",
        "váy 800k đẹp mà thôi không mua",
        "thằng bạn mới mua xe 50 triệu",
        "giá xăng hôm nay 21k",
        "I almost bought a 3m jacket",
    ],
)
def test_price_that_the_user_did_not_pay_gives_no_record(text):
    assert route_text(text).records == ()


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("cho Lan mượn 200k ăn trưa", "money.debt"),
        ("ăn lẩu 600k chia 3", "money.split"),
        ("ngân sách ăn uống 3tr", "money.budget"),
        ("8h tối nhắc đóng tiền điện 500k", "reminder.create"),
    ],
)
def test_other_skill_with_an_amount_gives_no_transaction(text, expected):
    result = route_text(text)

    assert result.skill == expected
    assert "transaction" not in [record.kind for record in result.records]


@pytest.mark.parametrize(
    "text",
    [
        "500k",
        "Hùng 300k",
        "ba trăm nghìn",
    ],
)
def test_lone_amount_is_unknown(text):
    assert route_text(text).skill is Skill.UNKNOWN


def test_laughter_after_a_price_is_not_a_question():
    assert route_text("ăn trưa 45k kkk").skill is Skill.MONEY_RECORD


def test_food_without_a_price_is_a_meal():
    assert route_text("ăn 2 trứng").skill is Skill.NUTRITION_RECORD


@pytest.mark.parametrize(
    "text", ["mua thịt gà", "hôm qua mua cái áo khoác", "nạp điện thoại", "ăn trưa mấy chục."]
)
def test_purchase_without_a_price_asks_for_the_amount(text):
    assert route_text(text).problem is Problem.MISSING_AMOUNT


def test_selected_skill_replaces_classification():
    result = route_text("Hùng 300k", selected_skill=Skill.MONEY_RECORD)

    assert [record.amount for record in result.records] == [300_000]


def test_amount_completes_the_previous_message():
    result = route_text("70 nha", incomplete_text="hôm qua đổ xăng 95")

    assert result.records == (
        TransactionRecord(70_000, "out", "transport", "Đổ xăng 95", date(2027, 1, 12)),
    )


def test_amount_completes_a_debt():
    assert route_text("200k", incomplete_text="cho Nam mượn").skill is Skill.MONEY_DEBT


def test_new_item_does_not_complete_the_previous_message():
    assert [record.note for record in route_text("phở 45k", incomplete_text="đổ xăng").records] == [
        "Phở"
    ]

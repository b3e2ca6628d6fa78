import pytest

from routing.context import Problem
from routing.tests.money_helpers import extract_field, extract_from_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3 ly trà sữa 35k/ly", 105_000),
        ("trà sữa 35k x3", 105_000),
        ("4 chai bia mỗi chai 15k", 60_000),
        ("2 cân rưỡi cam, 40k một cân", 100_000),
        ("3 lạng thịt bò 250k một ký", 75_000),
        ("xăng 21.500/lít đổ 3 lít", 64_500),
        ("2 coffees 45k each", 90_000),
        ("thuê xe 3 ngày, ngày 120k", 360_000),
    ],
)
def test_unit_price_is_multiplied_by_its_count(text, expected):
    assert extract_field(text, "amount") == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "mua 2 áo 300k",
        "mua 2 ao moi het 300k",
        "2 người thuê sân 300k/giờ",
    ],
)
def test_count_without_a_unit_price_does_not_multiply(text):
    assert extract_field(text, "amount") == [300_000]


@pytest.mark.parametrize(
    "text",
    [
        "áo 300k giảm 60k",
        "áo 300k giảm 20%",
        "áo 300k giảm 20% còn 240k",
        "áo giá gốc 500k mua được 240k",
        "áo 480k giảm nửa giá",
    ],
)
def test_discount_gives_the_final_price(text):
    assert extract_field(text, "amount") == [240_000]


def test_percentage_surcharge_is_added():
    assert extract_field("ăn nhà hàng 1tr cộng 8% VAT", "amount") == [1_080_000]


def test_change_is_subtracted_from_the_banknote():
    assert extract_field("đưa 500k mua thuốc được thối lại 120k", "amount") == [380_000]


def test_stated_price_overrides_banknote_and_change():
    assert extract_field("mua rau 35k đưa 50k thối 15k", "amount") == [35_000]


@pytest.mark.parametrize(
    "text",
    [
        "phở 45k à nhầm 54k",
        "phở 54k chứ không phải 45k",
        "phở 45k, không phải, 54k",
        "lunch 45k, no wait 54k",
    ],
)
def test_correction_replaces_the_price(text):
    assert extract_field(text, "amount") == [54_000]


@pytest.mark.parametrize(
    "text",
    [
        "gạo 180k, trong ví còn 50k",
        "gạo 180k, tăng 20k",
        "mang 500k đi chợ, hết 180k",
    ],
)
def test_balance_or_comparison_is_not_an_item(text):
    assert extract_field(text, "amount") == [180_000]


def test_total_of_several_items_is_not_an_item():
    assert extract_field("phở 45k, trà đá 5k, tổng 50k", "amount") == [45_000, 5000]


@pytest.mark.parametrize(
    "text",
    [
        "xăng 70k gửi xe 5k",
        "70k xăng 5k gửi xe",
        "xăng 70k và gửi xe 5k",
        "- xăng 70k\n- gửi xe 5k",
        "xăng 70k + gửi xe 5k",
    ],
)
def test_several_items_give_a_record_each(text):
    records = extract_from_text(text).records

    assert [(record.note, record.amount) for record in records] == [
        ("Xăng", 70_000),
        ("Gửi xe", 5000),
    ]


def test_twenty_one_items_are_too_many():
    assert extract_from_text("phở 45k, " * 21).problem is Problem.TOO_MANY_ITEMS

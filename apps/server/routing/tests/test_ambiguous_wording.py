"""Sentences whose words have a second reading, routed from end to end."""

import pytest

from routing.context import RoutingContext
from routing.router import route_message
from routing.tests.money_helpers import NOW


def list_field_values(text, field_name):
    records = route_message(text, RoutingContext(NOW)).records
    return [getattr(record, field_name) for record in records]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("lương 17", 17_000_000), ("tiền nhà 3500", 3_500_000), ("tiền điện 1350", 1_350_000)],
)
def test_plain_number_too_small_for_its_item_is_scaled(text, expected):
    assert list_field_values(text, "amount") == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("tiền điện 45", 45_000), ("lương 300", 300_000), ("nhận lương xong ăn phở 45", 45_000)],
)
def test_plausible_plain_number_stays_in_thousands(text, expected):
    assert list_field_values(text, "amount") == [expected]


def test_contracted_twenty_is_a_numeral():
    assert list_field_values("bó rau hăm ba nghìn", "amount") == [23_000]


def test_dimensions_are_not_amounts():
    assert list_field_values("tấm nệm 1m8 x 2m mua hết 4tr1", "amount") == [4_100_000]


def test_per_month_is_not_a_digit_of_the_amount():
    text = "ngân sách đi lại một triệu ba một tháng"

    assert list_field_values(text, "monthly_limit") == [1_300_000]


def test_emoji_describes_the_price_after_it():
    assert list_field_values("⛽ 60k 🍜 45k", "category") == ["transport", "food"]


def test_word_inside_a_neutral_phrase_names_no_category():
    assert list_field_values("đồ dùng cá nhân 90k", "category") == ["shopping"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I got 400k from my aunt", "in"),
        ("sếp trả lương 9tr", "in"),
        ("went to the shop and paid 200k for a cable", "out"),
        ("cháu ghi cho bà tiền rau 20 nghìn", "out"),
        ("trả nợ thẻ tín dụng 2tr", "out"),
    ],
)
def test_direction_follows_who_paid(text, expected):
    assert list_field_values(text, "direction") == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("vay 560k", ["transaction"]), ("vay Lan 560k", ["debt"]), ("vay 20tr", [])],
)
def test_vay_is_a_dress_only_with_a_small_price_and_no_lender(text, expected):
    assert list_field_values(text, "kind") == expected


def test_available_limit_of_a_card_is_not_an_amount():
    text = "Card x1234 was charged VND 65,000 at GRAB. Available limit VND 9,000,000"

    assert list_field_values(text, "amount") == [65_000]


@pytest.mark.parametrize(
    ("text", "expected"), [("nhắc đi chùa mùng 1", 1), ("nhắc đóng tiền nhà mùng 1", None)]
)
def test_day_of_an_observance_is_lunar(text, expected):
    assert list_field_values(text, "lunar_day") == [expected]


def test_repeat_can_surround_the_time():
    assert list_field_values("tối nào 21h cũng nhắc tập đàn", "repeat") == ["daily"]


def test_daily_reminder_from_today_skips_a_past_time():
    [due_at] = list_field_values("nhắc tập thể dục mỗi ngày 6h sáng từ hôm nay", "due_at")

    assert (due_at.day, due_at.hour) == (14, 6)


def test_member_list_can_follow_a_dish():
    assert list_field_values("ăn ốc với Hà và Lộc 300k chia đều", "member_count") == [3]


def test_object_of_a_verb_outranks_a_shorter_verb_phrase():
    assert list_field_values("mua vàng mã 60k", "category") == ["other"]

from datetime import date, datetime

import pytest

from routing.context import Problem
from routing.tests.money_helpers import extract_field, extract_from_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("hôm qua", "2027-01-12"),
        ("hqua", "2027-01-12"),
        ("hôm kia", "2027-01-11"),
        ("ba ngày trước", "2027-01-10"),
        ("cách đây 2 tuần", "2026-12-30"),
        ("two days ago", "2027-01-11"),
    ],
)
def test_relative_day_is_counted_back_from_today(text, expected):
    assert extract_field(f"{text} mua gạo 200k", "occurred_on") == [date.fromisoformat(expected)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("thứ 2", "2027-01-11"),
        ("t7", "2027-01-09"),
        ("thứ tư", "2027-01-13"),
        ("thứ tư vừa rồi", "2027-01-06"),
        ("thứ ba tuần trước", "2027-01-05"),
        ("last Friday", "2027-01-08"),
    ],
)
def test_weekday_is_in_the_past(text, expected):
    assert extract_field(f"{text} mua gạo 200k", "occurred_on") == [date.fromisoformat(expected)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5/1", "2027-01-05"),
        ("28/12", "2026-12-28"),
        ("ngày 25", "2026-12-25"),
        ("ngày mười tháng một", "2027-01-10"),
        ("ngày 20 tháng trước", "2026-12-20"),
        ("Jan 5", "2027-01-05"),
        ("29/2", "2024-02-29"),
    ],
)
def test_calendar_date_is_the_latest_past_one(text, expected):
    assert extract_field(f"{text} mua gạo 200k", "occurred_on") == [date.fromisoformat(expected)]


@pytest.mark.parametrize(
    "text",
    [
        "trả tiền nước 120k qua MoMo",
        "mua 1/2 con gà 120k",
        "quà 20/11 cho cô 120k",
        "tiền nước tháng trước 120k",
        "mùng 2 tết lì xì 120k",
        "15/7 âm cúng chùa 120k",
        "tiêm mũi thứ 2 120k",
        "mua vé tàu ngày 2/2 hết 120k",
    ],
)
def test_words_that_only_resemble_a_date_leave_today(text):
    assert extract_field(text, "occurred_on") == [date(2027, 1, 13)]


def test_leading_date_covers_later_items_until_another():
    days = extract_field("hôm qua phở 50k, trà 5k, hôm nay bún 40k", "occurred_on")

    assert [day.day for day in days] == [12, 12, 13]


def test_corrected_date_replaces_the_first():
    assert extract_field("hôm nay, à không, hôm qua mua thuốc 40k", "occurred_on") == [
        date(2027, 1, 12)
    ]


def test_default_day_is_the_local_day():
    extraction = extract_from_text("phở 45k", now=datetime.fromisoformat("2027-02-01T00:30+07:00"))

    assert extraction.records[0].occurred_on == date(2027, 2, 1)


def test_impossible_date_is_a_problem():
    assert extract_from_text("31/2 mua áo 50k").problem is Problem.INVALID_DATE

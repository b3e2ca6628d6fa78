from datetime import date

import pytest

from routing.queries.info import (
    MarketQuestion,
    parse_exchange_question,
    parse_forecast_days,
    parse_gold_question,
    parse_news_topics,
)

THURSDAY = date(2027, 1, 28)


@pytest.mark.parametrize(
    ("text", "expected_question"),
    [
        ("xem bảng giá ngoại tệ", MarketQuestion(())),
        ("tỷ giá CNY KRW", MarketQuestion(("CNY", "KRW"))),
        ("100 đô là bao nhiêu tiền Việt", MarketQuestion(("USD",), 100)),
        ("100 do bang bao nhieu", MarketQuestion(("USD",), 100)),
        ("$49.99 là bao nhiêu", MarketQuestion(("USD",), 49.99)),
        ("1.000 đô Úc được bao nhiêu", MarketQuestion(("AUD",), 1000)),
        ("hai mươi nghìn yên là bao nhiêu", MarketQuestion(("JPY",), 20_000)),
        ("3 man là bao nhiêu", MarketQuestion(("JPY",), 30_000)),
        ("how many won is one dollar", MarketQuestion(("USD", "KRW"), 1)),
        ("10 triệu đổi được bao nhiêu đô", MarketQuestion(("USD",), dong_amount=10_000_000)),
        ("đô lên 27 nghìn chưa", MarketQuestion(("USD",))),
    ],
)
def test_exchange_question_gives_currencies_and_amount(text, expected_question):
    assert parse_exchange_question(text) == expected_question


@pytest.mark.parametrize(
    ("text", "expected_question"),
    [
        ("giá vàng hôm nay", MarketQuestion(())),
        ("5 chỉ vàng nhẫn giá bao nhiêu", MarketQuestion(("ring",), 0.5)),
        ("2 cây rưỡi vàng bán được bao nhiêu", MarketQuestion((), 2.5)),
        ("gia vang 18k", MarketQuestion(("jewellery18k",))),
        ("20 triệu mua được bao nhiêu vàng", MarketQuestion((), dong_amount=20_000_000)),
    ],
)
def test_gold_question_gives_products_and_amount(text, expected_question):
    assert parse_gold_question(text) == expected_question


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [
        ("thời tiết Huế", []),
        ("chiều nay có mưa không", [28]),
        ("mai Đà Lạt có mưa không", [29]),
        ("cuối tuần trời thế nào", [30, 31]),
        ("thời tiết ngày 31/1", [31]),
    ],
)
def test_weather_question_gives_its_days(text, expected_days):
    assert [day.day for day in parse_forecast_days(text, THURSDAY)] == expected_days


def test_weekend_on_a_sunday_is_that_day():
    assert parse_forecast_days("cuối tuần có mưa không", date(2027, 1, 31)) == [date(2027, 1, 31)]


def test_news_question_gives_its_topics():
    assert parse_news_topics("tin kinh te va bong da") == ("business", "sports")

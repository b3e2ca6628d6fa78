import pytest

from routing.context import Problem
from routing.tests.money_helpers import extract_field, extract_from_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("áo 1tr2", 1_200_000),
        ("áo 1tr05", 1_050_000),
        ("áo 2m5", 2_500_000),
        ("nhà 1 tỷ 2", 1_200_000_000),
        ("gửi xe 2k5", 2500),
        ("áo 1 triệu 250", 1_250_000),
    ],
)
def test_digits_after_a_scale_are_a_decimal_fraction(text, expected):
    assert extract_field(text, "amount") == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "áo 1.250.000",
        "áo 1,250,000",
        "áo 1 250 000 đ",
        "áo 1,25tr",
        "áo 1.250k",
        "áo VND 1,250,000",
        "áo 1tr250k",
    ],
)
def test_every_separator_style_gives_the_same_amount(text):
    assert extract_field(text, "amount") == [1_250_000]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("loa 2 củ", 2_000_000),
        ("loa 6 chai", 6_000_000),
        ("loa 2 lít rưỡi", 250_000),
        ("loa 1 xị 2", 120_000),
        ("loa 150 cành", 150_000),
        ("bún hai chục", 20_000),
    ],
)
def test_slang_scales_are_money(text, expected):
    assert extract_field(text, "amount") == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("cá trăm rưỡi", 150_000),
        ("giày triệu mốt", 1_100_000),
        ("bún ba lăm ngàn", 35_000),
        ("sửa xe một trăm linh năm nghìn", 105_000),
        ("tủ hai triệu không trăm năm mươi nghìn", 2_050_000),
        ("xe một phẩy hai tỷ", 1_200_000_000),
        ("dinner two hundred fifty thousand", 250_000),
        ("dentist one and a half million", 1_500_000),
    ],
)
def test_dictated_numbers_are_read(text, expected):
    assert extract_field(text, "amount") == [expected]


def test_bare_price_means_thousands():
    assert extract_field("phở 45 trà đá 5 gửi xe 3", "amount") == [45_000, 5000, 3000]


@pytest.mark.parametrize(
    "text",
    [
        "xăng 95 hết 80k",
        "2 lít xăng 80k",
        "3 củ khoai 80k",
        "bia 6 chai 80k",
        "ốp iPhone 15 80k",
        "7h ăn phở 80k",
        "mua 2 trứng 80k",
        "siêu âm 4D 80k",
        "tiền nước tháng 12 80",
        "1. phở 80k",
        "cho ba tám mươi nghìn",
    ],
)
def test_number_that_is_not_a_price_is_skipped(text):
    assert extract_field(text, "amount") == [80_000]


@pytest.mark.parametrize(
    "text",
    [
        "netflix $15",
        "mua sách 20 đô",
        "mua sach 20 do",
        "ramen 1200 yên",
    ],
)
def test_foreign_currency_is_never_recorded(text):
    extraction = extract_from_text(text)

    assert (extraction.records, extraction.problem) == ((), Problem.FOREIGN_CURRENCY)


def test_dong_equivalent_of_a_foreign_price_is_recorded():
    assert extract_field("mua app 5 usd hết 130k", "amount") == [130_000]


def test_maximum_amount_is_accepted():
    assert extract_field("mua nhà 1000 tỷ", "amount") == [10**12]


def test_amount_above_the_maximum_is_a_problem():
    assert extract_from_text("mua nhà 1.000.000.000.001đ").problem is Problem.AMOUNT_TOO_LARGE


def test_zero_amount_is_a_problem():
    assert extract_from_text("phở 0đ").problem is Problem.AMOUNT_TOO_SMALL


def test_scale_without_diacritics_is_read_in_an_accented_sentence():
    assert extract_field("ăn phở bò 50 ngan", "amount") == [50_000]


@pytest.mark.parametrize("text", ["áo ５００k", "áo 5OOk", "áo 500.000k", "áo 500000 nghìn"])
def test_mistyped_amount_is_read_as_intended(text):
    assert extract_field(text, "amount") == [500_000]


def test_redundant_k_in_a_food_price_is_ignored():
    assert extract_field("phở 45.000k", "amount") == [45_000]


@pytest.mark.parametrize(
    "text", ["lương 15.000k", "mua laptop 15000k", "học phí 15.000k", "bán xe 15000k"]
)
def test_large_amount_can_be_tens_of_thousands_of_k(text):
    assert extract_field(text, "amount") == [15_000_000]


def test_dictated_remainder_in_digits_is_added():
    assert extract_field("tiền điện 1 triệu 200.000", "amount") == [1_200_000]


def test_plus_between_two_prices_is_not_an_income_sign():
    records = extract_from_text("ăn trưa 45+10k").records

    assert [(record.amount, record.direction) for record in records] == [
        (45_000, "out"),
        (10_000, "out"),
    ]

import pytest

from routing.context import Problem
from routing.tests.money_helpers import extract_field, extract_from_text


@pytest.mark.parametrize(
    "text",
    [
        "mẹ cho 500k",
        "me cho 500k",
        "được bà lì xì 500k",
        "Lan chuyển cho mình 500k",
        "mẹ thấy thương nên cho 500k",
        "mom gave me 500k",
    ],
)
def test_money_from_someone_else_is_income(text):
    assert extract_field(text, "direction") == ["in"]


@pytest.mark.parametrize(
    "text",
    [
        "cho mẹ 500k",
        "gui ve cho me 500k",
        "bà cho cháu 500k",
        "trả lương nhân viên 500k",
        "hoàn tiền cho khách 500k",
        "chủ nhà thu tiền điện 500k",
    ],
)
def test_money_to_someone_else_is_an_expense(text):
    assert extract_field(text, "direction") == ["out"]


@pytest.mark.parametrize(
    "text",
    [
        "công ty trả lương 9tr",
        "bán xe cũ 9tr",
        "chạy grab được 300k",
        "Lazada hoàn 120k",
        "+500k đồ cũ",
    ],
)
def test_wages_sales_and_refunds_are_income(text):
    assert extract_field(text, "direction") == ["in"]


@pytest.mark.parametrize(
    "text",
    [
        "cá thu 150k",
        "nhận hàng shopee 250k",
        "nhận lương xong đi ăn lẩu 500k",
        "mẹ gửi xe 5k",
        "ban phim 500k",
    ],
)
def test_income_word_inside_a_purchase_is_ignored(text):
    assert extract_field(text, "direction") == ["out"]


def test_item_without_a_verb_shares_the_previous_direction():
    assert extract_field("bán gà 300k, vịt 200k, xăng 50k", "direction") == ["in", "in", "out"]


@pytest.mark.parametrize(
    "text",
    [
        "rút 2tr ATM",
        "nạp 500k vào ví momo",
        "chuyển 5tr từ VCB sang Techcombank",
    ],
)
def test_transfer_between_own_accounts_is_not_recorded(text):
    assert extract_from_text(text).problem is Problem.OWN_ACCOUNT_TRANSFER


def test_transfer_to_a_relatives_account_is_an_expense():
    assert extract_field("chuyển 2tr vào tài khoản mẹ", "direction") == ["out"]

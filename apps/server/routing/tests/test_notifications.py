from datetime import date

import pytest

from routing.records import TransactionRecord
from routing.tests.money_helpers import extract_field, extract_from_text


def test_balance_and_account_number_are_neither_amount_nor_note():
    text = "TK 0123456789|GD: -120,000VND 12/01/27 19:45|SD: 2,500,000VND|ND: Grab"

    assert extract_from_text(text).records == (
        TransactionRecord(120_000, "out", "transport", "Grab", date(2027, 1, 12)),
    )


def test_balance_before_the_payment_is_skipped():
    text = "Số dư 6.000.000đ sau khi thanh toán 290.000đ tại Uniqlo lúc 09:15"

    assert extract_field(text, "amount") == [290_000]


@pytest.mark.parametrize(
    "text",
    [
        "TK 1903xx GD:+750,000 So du:7,320,000",
        "Tài khoản của bạn được ghi có 750.000 VND",
        "Bạn vừa nhận được 750.000đ từ LE AN",
    ],
)
def test_credit_is_income(text):
    assert extract_field(text, "direction") == ["in"]


@pytest.mark.parametrize(
    "text",
    [
        "Giao dịch 900.000đ không thành công do số dư không đủ",
        "Số dư tài khoản của quý khách là 5.000.000 VND",
    ],
)
def test_notice_without_a_payment_is_unpaid(text):
    assert extract_from_text(text).is_unpaid

from datetime import date

import pytest

from photos.receipts.parser import parse_receipt
from photos.tests.images import build_text_boxes

ITEMS = "Com ga | 60.000\nCanh chua | 40.000\n"

CONFIRMED_TOTALS = {
    "sum of the items": ("Tong cong | 100.000", 100_000),
    "cash and change": ("Tong | 100.000\nTien mat | 500.000\nTien thoi | -400.000", 100_000),
    "discount": ("Tong cong | 100.000\nGiam gia 10% | 10.000\nThanh toan | 90.000", 90_000),
    "discount after a payable label": (
        "Tong thanh toan | 100.000\nVoucher | -30.000\nTong | 70.000",
        70_000,
    ),
    "discount already deducted": ("Tong cong | 100.000\nTong tien da giam | 15.000", 100_000),
    "added VAT": ("Tam tinh | 100.000\nVAT 8% | 8.000\nTong cong | 108.000", 108_000),
    "included VAT": (
        "Tong cong | 100.000\nTong truoc thue | 90.909\nThue GTGT | 9.091",
        100_000,
    ),
    "discount, service charge and VAT": (
        "Subtotal | 100,000\nDiscount | 20,000\nService charge 5% | 4,000\nVAT | 8,400\n"
        "Total | 92,400",
        92_400,
    ),
    "delivery fee": ("Tien hang | 100.000\nPhi giao hang | 15.000\nTong | 115.000", 115_000),
    "loyalty balance": ("Tong cong | 100.000\nTong tien tich luy | 2.450.000", 100_000),
    "decimal places": ("Tong tien | 100,000.00", 100_000),
    "no separators": ("Tong tien: 100000 VND", 100_000),
    "space as separator": ("Tong tien | 100 000", 100_000),
    "letter read for zero": ("Thanh tien: 10o,00O", 100_000),
    "misread label": ("T&ngs6 thanh toan (da gom VAT) | 100.000d", 100_000),
    "amount below its label": ("Tong thanh toan\n | 100.000", 100_000),
    "amounts one row too low": (
        "Tong cong\nKhach dua | 100.000\nTra lai | 200.000\n | 100.000",
        100_000,
    ),
}
UNCERTAIN_TOTALS = {
    "no confirmation": ("TONG CONG: | VND461,200", 461_200),
    "items disagree": (f"{ITEMS}Tong cong | 700.000", 700_000),
    "illegible label": (f"{ITEMS}Xq zw | 100.000\nTien mat | 100.000", 100_000),
    "illegible label above cash and change": ("Xq | 85.000\nCash | 90.000\nChange | 5.000", 85_000),
    "cash labelled as a total": (
        f"{ITEMS}So luong: 2 | 100.000\nTien mat | 500.000\nTong thanh toan | 500.000\n"
        "Tien thoi lai | 400.000",
        100_000,
    ),
    "amount after the discount is cut off": (
        f"{ITEMS}Tam tinh | 100.000\nGiam gia | 10.000",
        100_000,
    ),
}


def parse_total(text):
    receipt = parse_receipt(build_text_boxes(text), today=date(2027, 1, 13))
    return receipt and (receipt.total, receipt.is_total_uncertain)


@pytest.mark.parametrize("name", CONFIRMED_TOTALS)
def test_total_with_a_confirmation_is_certain(name):
    summary, expected_total = CONFIRMED_TOTALS[name]

    assert parse_total(ITEMS + summary) == (expected_total, False)


@pytest.mark.parametrize("name", UNCERTAIN_TOTALS)
def test_total_with_weak_evidence_is_uncertain(name):
    text, expected_total = UNCERTAIN_TOTALS[name]

    assert parse_total(text) == (expected_total, True)


@pytest.mark.parametrize(
    "text", ["", ITEMS, f"{ITEMS}Tien mat | 200.000", "Tong dai 0858.931.931", "Tong cong | 0"]
)
def test_no_total_is_invented(text):
    assert parse_total(text) is None

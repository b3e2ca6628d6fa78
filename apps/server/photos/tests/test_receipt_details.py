import cmath
from dataclasses import replace
from datetime import date

import pytest
import responses

from photos.receipts.diacritics import restore_item_name
from photos.receipts.layout import group_rows
from photos.receipts.ocr import recognize_text
from photos.receipts.parser import parse_receipt
from photos.tests.images import build_text_boxes, draw_receipt

TODAY = date(2027, 1, 13)


def parse_text(text):
    return parse_receipt(build_text_boxes(f"{text}\nTong cong | 50.000"), today=TODAY)


@pytest.mark.parametrize(
    ("text", "expected_items"),
    [
        ("1 Pepsi 330ml | 2 | 10.000 | 20.000", [("Pepsi 330ml", 20_000)]),
        ("8931234567890 Omo 800g\nVAT10% | 1 | 45.000 | 45.000", [("Omo 800g", 45_000)]),
        ("Oreo\nGia goc | 19.000\n1 | GOI | 15.000", [("Oreo", 15_000)]),
        ("Kiwi 90.000/KG\n0,5 KG | 45.000", [("Kiwi 90.000/KG", 45_000)]),
        ("Cold brew with\norange | 55.000", [("Cold brew with orange", 55_000)]),
        ("Oreo | 15.000\nKM Oreo | -3.000", [("Oreo", 15_000)]),
        ("MST: | 3601200\nOreo | 15.000", [("Oreo", 15_000)]),
        ("Ma so thue: 0312345678\noreo | 15.000", [("oreo", 15_000)]),
        ("So du 120.000 xu\nTen hang | Thanh tien\nOreo | 15.000", [("Oreo", 15_000)]),
    ],
)
def test_item_names_and_amounts_are_read(text, expected_items):
    assert [(item.name, item.amount) for item in parse_text(text).items] == expected_items


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("Ngay:03/01/202718:02", date(2027, 1, 3)),
        ("2026-12-30 08:15", date(2026, 12, 30)),
        ("Ngay 2 thang 1 nam 2027", date(2027, 1, 2)),
        ("12/25/2026 7:00 PM", date(2026, 12, 25)),
        ("05-01-27 10:00", date(2027, 1, 5)),
        ("HSD 01/06/2027\n10.01.2027", date(2027, 1, 10)),
        ("31/02/2026", None),
    ],
)
def test_first_past_date_is_read(text, expected_date):
    assert parse_text(text).date == expected_date


@pytest.mark.parametrize(
    ("text", "expected_merchant"),
    [
        ("www.example.test\nQuan Co Tu\nHOA DON", "Quan Co Tu"),
        ("SIEUTHIDIENMAYLONGAN\nHOA DON", "SIÊU THỊ ĐIỆN MÁY LONGAN"),
        ("FamilyMart\nHOA DON", "FamilyMart"),
        ("25 Le Loi, P.1, Da Lat\nPHIEU TINH TIEN\nBan 4", None),
    ],
)
def test_merchant_is_read_from_the_heading(text, expected_merchant):
    assert parse_text(text).merchant == expected_merchant


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Banh mi que", "Bánh mì que"),
        ("NUOCNGOT COKE", "NƯỚC NGỌT COKE"),
        ("Sura tuoi c6 dudng 180ml", "Sữa tươi có đường 180ml"),
        ("TrasuaVietquat", "Trà sữa Việt quất"),
        ("NUOCNGOT7UP", "NƯỚC NGỌT 7UP"),
        ("KHANUOTMAMAMY", "KHĂN ƯỚT MAMAMY"),
        ("BANHBOT", "BANHBOT"),
        ("Tao Envy", "Táo Envy"),
        ("Cafe sang tao", "Cafe sang tao"),
    ],
)
def test_item_name_is_restored(name, expected_name):
    assert restore_item_name(name) == expected_name


def test_rows_of_a_tilted_receipt_keep_their_amounts():
    rotation = cmath.rect(1, 0.15)
    boxes = [
        replace(box, left=box.left * rotation, right=box.right * rotation)
        for box in build_text_boxes("Oreo | 15.000\nPepsi | 10.000")
    ]

    rows = [[box.text for box in row] for row in group_rows(boxes)]

    assert rows == [["Oreo", "15.000"], ["Pepsi", "10.000"]]


# Any HTTP request, such as the download of a model, raises under responses.activate.
@responses.activate
@pytest.mark.parametrize("degrees", [4, 90])
def test_bundled_models_read_a_rotated_receipt(degrees):
    image = draw_receipt().rotate(degrees, expand=True, fillcolor="white")

    receipt = parse_receipt(recognize_text(image), today=TODAY)

    assert (receipt.total, receipt.is_total_uncertain) == (286_000, False)

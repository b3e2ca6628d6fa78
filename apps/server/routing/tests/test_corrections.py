from dataclasses import replace
from datetime import date

import pytest

from routing.context import Problem, RoutingContext
from routing.records import TransactionRecord
from routing.router import route_message
from routing.tests.money_helpers import NOW

PHO = TransactionRecord(45_000, "out", "food", "Phở", date(2027, 1, 13))
COFFEE = TransactionRecord(25_000, "out", "food", "Cà phê", date(2027, 1, 13))


def route_correction(text, *open_records):
    return route_message(text, RoutingContext(NOW, open_records=open_records))


@pytest.mark.parametrize(
    "text",
    [
        "nhầm, 54k",
        "54k",
        "54k chứ không phải 45k",
        "sửa thành 54",
    ],
)
def test_amount_corrects_the_open_card(text):
    result = route_correction(text, PHO)

    assert result.is_correction
    assert result.records == (replace(PHO, amount=54000),)


def test_date_corrects_every_row():
    records = route_correction("hôm qua chứ", PHO, COFFEE).records

    assert [record.occurred_on.day for record in records] == [12, 12]


def test_category_name_keeps_the_note():
    assert route_correction("sửa thành đi lại", PHO).records == (
        replace(PHO, category="transport"),
    )


@pytest.mark.parametrize(
    "text",
    [
        "nhầm, phở 54k",
        "45k sửa thành 54k",
    ],
)
def test_named_row_is_the_one_corrected(text):
    assert route_correction(text, PHO, COFFEE).records == (replace(PHO, amount=54000), COFFEE)


@pytest.mark.parametrize(
    "text",
    [
        "cà phê 25k",
        "sửa xe 200k",
        "bún 45k à nhầm 50k",
        "2 + 3",
        "cảm ơn",
    ],
)
def test_new_message_is_not_a_correction(text):
    assert not route_correction(text, PHO).is_correction


def test_foreign_correction_is_a_problem():
    assert route_correction("nhầm, 5 đô", PHO).problem is Problem.FOREIGN_CURRENCY

from datetime import date

import pytest

from routing.context import Problem
from routing.records import DebtRecord, DebtRepaymentRecord
from routing.skills import Skill
from routing.tests.kinds.support import extract_problem, extract_record


@pytest.mark.parametrize(
    "text",
    [
        "mượn Lan 200k",
        "vay 200k của chị Lan",
        "Lan cho mình mượn 200k",
        "Lan cho vay 200k",
        "còn thiếu Lan 200k tiền cơm",
        "Lan trả hộ mình 200k",
        "muon chi Lan 200k",
        "MƯỢN CHỊ LAN 200K",
        "I borrowed 200k from Lan",
    ],
)
def test_user_is_debtor(text):
    assert extract_record(Skill.MONEY_DEBT, text) == DebtRecord(200_000, "owe", "Lan")


@pytest.mark.parametrize(
    "text",
    [
        "Lan mượn 200k",
        "cho Lan mượn 200k",
        "Bác cho cô Lan vay hai trăm nghìn",
        "Lan nợ tiền cơm 200k",
        "ghi nợ: Lan thiếu mình 200k",
        "Lan kẹt tiền nên cho nó mượn 200k",
        "Lan owes me 200k",
        "lent 200k to Lan",
    ],
)
def test_user_is_creditor(text):
    assert extract_record(Skill.MONEY_DEBT, text) == DebtRecord(200_000, "owed", "Lan")


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("mượn ông ngoại 1tr", "ông ngoại"),
        ("cho Ngọc Anh mượn 1tr", "Ngọc Anh"),
        ("Minh no minh 1tr", "Minh"),
        ("muon me 1tr", "me"),
        ("cho lan mượn 1tr", "lan"),
    ],
)
def test_counterparty_keeps_users_words(text, expected_name):
    assert extract_record(Skill.MONEY_DEBT, text).counterparty == expected_name


def test_name_that_is_number_word_is_not_part_of_amount():
    record = extract_record(Skill.MONEY_DEBT, "nợ bà Chín trăm rưỡi")

    assert record == DebtRecord(150_000, "owe", "Chín")


def test_corrected_amount_replaces_first():
    assert extract_record(Skill.MONEY_DEBT, "cho Hoa mượn 200k à nhầm 300k").amount == 300_000


def test_promised_day_is_due_date():
    assert extract_record(Skill.MONEY_DEBT, "vay Hà 1tr cuối tháng trả").due_on == date(2027, 1, 31)


def test_day_of_loan_is_not_due_date():
    assert extract_record(Skill.MONEY_DEBT, "cho Hà vay 1tr hôm 5/1").due_on is None


@pytest.mark.parametrize(
    ("text", "expected_direction"),
    [("Minh trả mình 500k", "owed"), ("thu nợ Minh 500k", "owed"), ("trả nợ anh Minh 500k", "owe")],
)
def test_repayment_is_not_new_debt(text, expected_direction):
    record = extract_record(Skill.MONEY_DEBT, text)

    assert record == DebtRepaymentRecord(500_000, expected_direction, "Minh")


@pytest.mark.parametrize(
    ("text", "expected_problem"),
    [
        ("cho Long mượn tiền", Problem.MISSING_AMOUNT),
        ("mình vay 2tr", Problem.MISSING_COUNTERPARTY),
        ("cho Long mượn 100 đô", Problem.FOREIGN_CURRENCY),
        ("cho Long mượn 2000 tỷ", Problem.AMOUNT_TOO_LARGE),
    ],
)
def test_incomplete_debt_names_its_problem(text, expected_problem):
    assert extract_problem(Skill.MONEY_DEBT, text) is expected_problem

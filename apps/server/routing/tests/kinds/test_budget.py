import pytest

from routing.context import Problem
from routing.records import BudgetRecord
from routing.skills import Skill
from routing.tests.kinds.support import extract_problem, extract_record


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ngân sách ăn uống 3 triệu một tháng", BudgetRecord("food", 3_000_000)),
        ("ngan sach dau tu 5tr", BudgetRecord("investment", 5_000_000)),
        ("cap transport at 700k", BudgetRecord("transport", 700_000)),
    ],
)
def test_budget_has_category_and_limit(text, expected):
    assert extract_record(Skill.MONEY_BUDGET, text) == expected


@pytest.mark.parametrize(
    "text", ["hạ hạn mức mua sắm từ 3tr xuống 2tr", "hạn mức mua sắm 2tr thay vì 3tr"]
)
def test_changed_budget_takes_new_limit(text):
    assert extract_record(Skill.MONEY_BUDGET, text).monthly_limit == 2_000_000


def test_word_for_budget_is_not_read_as_books():
    assert extract_problem(Skill.MONEY_BUDGET, "ngân sách 10 triệu") is Problem.MISSING_CATEGORY

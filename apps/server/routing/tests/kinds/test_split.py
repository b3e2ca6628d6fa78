import pytest

from routing.context import Problem
from routing.records import SplitRecord
from routing.skills import Skill
from routing.tests.kinds.support import extract_problem, extract_record


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        ("chia 600k cho 3 người", 3),
        ("chia tiền ăn 600k cho 5", 5),
        ("cưa đôi 600k", 2),
        ("chia bill 5 ng 600k", 5),
        ("mình với 2 đứa bạn ăn 600k", 3),
        ("đi với 4 người tính cả mình, 600k", 4),
        ("xe 16 chỗ 600k chia sáu", 6),
        ("split 600k with 2 friends", 3),
    ],
)
def test_member_count_includes_user(text, expected_count):
    record = extract_record(Skill.MONEY_SPLIT, text)

    assert (record.total, record.member_count) == (600_000, expected_count)


def test_named_members_give_count_and_names():
    record = extract_record(Skill.MONEY_SPLIT, "chia tiền cà phê 165k cho tôi, Tú và Khoa")

    assert record == SplitRecord(165_000, 3, "Tiền cà phê", ("Tú", "Khoa"))


def test_member_count_is_not_fraction_of_total():
    assert extract_record(Skill.MONEY_SPLIT, "chia 2 triệu 4 người").total == 2_000_000


def test_items_add_up_to_total():
    assert extract_record(Skill.MONEY_SPLIT, "lẩu 800k, bia 200k chia 5").total == 1_000_000


def test_stated_total_is_not_added_to_items():
    record = extract_record(Skill.MONEY_SPLIT, "lẩu 800k, bia 200k, tổng 1tr chia 5")

    assert record.total == 1_000_000


@pytest.mark.parametrize(
    ("text", "expected_problem"),
    [
        ("chia hóa đơn 500k", Problem.MISSING_MEMBER_COUNT),
        ("chia tiền ăn cho 4 người", Problem.MISSING_AMOUNT),
        ("chia 9tr cho 51 người", Problem.TOO_MANY_ITEMS),
    ],
)
def test_incomplete_split_names_its_problem(text, expected_problem):
    assert extract_problem(Skill.MONEY_SPLIT, text) is expected_problem

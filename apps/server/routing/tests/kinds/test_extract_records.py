from hypothesis import given, settings
from hypothesis import strategies as st

from routing.kinds import extract_records
from routing.skills import Skill
from routing.tests.kinds.support import CONTEXT

RECORD_SKILLS = [
    Skill.MONEY_DEBT,
    Skill.MONEY_BUDGET,
    Skill.MONEY_SPLIT,
    Skill.REMINDER_CREATE,
    Skill.CALENDAR_ANNIVERSARY,
]
FRAGMENTS = """
    nhắc mình Lan cho mượn nợ trả chia người với , ngày tháng năm mùng rằm âm tết cuối thứ tuần sau
    nữa mỗi lúc h giờ phút rưỡi kém tối mai giỗ mười hai 0 1 7 31 99 9999 0/0 31/12 29/2 1/2027
    31/12/9999 00-00-00 24:59 7.30 5k 2tr5 1,5 - : ² ăn uống
"""
TEXTS = st.text() | st.lists(st.sampled_from(FRAGMENTS.split()), max_size=12).map(" ".join)


def test_skill_without_records_yields_neither_record_nor_problem():
    assert extract_records(Skill.INFO_GOLD, "vàng lên 2 triệu", CONTEXT) == ((), None)


@settings(derandomize=True, max_examples=500, deadline=None)
@given(text=TEXTS)
def test_any_text_yields_one_record_or_one_problem(text):
    for skill in RECORD_SKILLS:
        records, problem = extract_records(skill, text, CONTEXT)

        assert len(records) == (1 if problem is None else 0)

import pytest

from routing.context import Problem
from routing.records import AnniversaryRecord
from routing.skills import Skill
from routing.tests.kinds.support import extract_problem, extract_record


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("lưu giỗ ông nội 12/3 âm", AnniversaryRecord("Giỗ ông nội", 12, 3)),
        ("giỗ cụ rằm tháng giêng", AnniversaryRecord("Giỗ cụ", 15, 1)),
        ("giỗ ba hai mươi tám tháng chạp", AnniversaryRecord("Giỗ ba", 28, 12)),
        ("Bà mất hăm hai tháng tư năm 2009", AnniversaryRecord("Giỗ bà", 22, 4)),
        ("giỗ cô Ba 13 tháng 6 nhuận", AnniversaryRecord("Giỗ cô Ba", 13, 6, leap_month=True)),
        (
            "add dad's memorial on the 5th of the 3rd lunar month",
            AnniversaryRecord("Dad's memorial", 5, 3),
        ),
    ],
)
def test_anniversary_has_name_and_lunar_date(text, expected):
    assert extract_record(Skill.CALENDAR_ANNIVERSARY, text) == expected


def test_lunar_date_is_preferred_to_solar_date():
    record = extract_record(Skill.CALENDAR_ANNIVERSARY, "ông mất 5/3/2010, tức 20/1 âm")

    assert (record.lunar_day, record.lunar_month) == (20, 1)


@pytest.mark.parametrize(
    ("text", "expected_problem"),
    [
        ("lưu giỗ ông nội", Problem.MISSING_DATE),
        ("giỗ bố 5/3 dương lịch", Problem.MISSING_DATE),
        ("giỗ bố 31/2 âm", Problem.INVALID_DATE),
        ("giỗ bố 5/13 âm", Problem.INVALID_DATE),
        ("giỗ bố 5/0 âm", Problem.MISSING_DATE),
    ],
)
def test_unusable_date_names_its_problem(text, expected_problem):
    assert extract_problem(Skill.CALENDAR_ANNIVERSARY, text) is expected_problem

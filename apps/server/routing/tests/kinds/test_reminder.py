from datetime import datetime

import pytest

from routing.context import Problem, RoutingContext
from routing.skills import Skill
from routing.tests.kinds.support import CONTEXT, extract_problem, extract_record


def extract_due_time(text, context=CONTEXT):
    record = extract_record(Skill.REMINDER_CREATE, text, context)
    return record.due_at.isoformat(timespec="minutes")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("nhắc gọi mẹ lúc 20:00", "2027-01-13T20:00"),
        ("nhắc họp 4h30 chiều", "2027-01-13T16:30"),
        ("mười rưỡi tối nhắc ngủ", "2027-01-13T22:30"),
        ("7h kém 10 tối nhắc ăn", "2027-01-13T18:50"),
        ("12h đêm nay nhắc săn sale", "2027-01-14T00:00"),
        ("nhắc lúc 3 giờ tới đón con", "2027-01-13T15:00"),
        ("nhac minh toi mai 7h di an", "2027-01-14T19:00"),
        ("nhac toi 11h nau com", "2027-01-13T11:00"),
        ("remind me at 4:15 pm to call", "2027-01-13T16:15"),
    ],
)
def test_time_of_day_resolves_to_its_next_occurrence(text, expected):
    assert extract_due_time(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("15p nữa nhắc họp", "2027-01-13T10:15"),
        ("nửa tiếng nữa nhắc họp", "2027-01-13T10:30"),
        ("nhắc họp sau 2 tiếng rưỡi", "2027-01-13T12:30"),
        ("1h20p nữa nhắc họp", "2027-01-13T11:20"),
        ("remind me in an hour", "2027-01-13T11:00"),
    ],
)
def test_delay_counts_from_now(text, expected):
    assert extract_due_time(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ngày mốt 8h nhắc họp", "2027-01-15T08:00"),
        ("thứ hai tám giờ nhắc họp", "2027-01-18T08:00"),
        ("thứ 4 8h nhắc họp", "2027-01-20T08:00"),
        ("chủ nhật tuần sau 8h nhắc họp", "2027-01-24T08:00"),
        ("ngày 5 lúc 8h nhắc họp", "2027-02-05T08:00"),
        ("8h ngày 2/1 nhắc họp", "2028-01-02T08:00"),
        ("2 tuần nữa 8h nhắc họp", "2027-01-27T08:00"),
        ("8h mai nhắc mua vé ngày 20/1", "2027-01-14T08:00"),
    ],
)
def test_incomplete_day_resolves_to_future(text, expected):
    assert extract_due_time(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("nhắc trước 15 phút cuộc họp 3h chiều", "2027-01-13T14:45"),
        ("nhắc tôi trước 2 ngày sinh nhật mẹ 20/3", "2027-03-18T09:00"),
        ("nhắc nộp bài trước 5h chiều", "2027-01-13T17:00"),
    ],
)
def test_only_a_duration_after_truoc_is_a_lead_time(text, expected):
    assert extract_due_time(text) == expected


def test_time_two_minutes_ahead_is_today():
    context = RoutingContext(now=datetime.fromisoformat("2027-01-13T19:58:30+07:00"))

    assert extract_due_time("nhắc tôi gọi mẹ lúc 20:00", context) == "2027-01-13T20:00"


def test_elapsed_morning_hour_means_evening():
    assert extract_due_time("nhắc đọc sách lúc 8h") == "2027-01-13T20:00"


def test_elapsed_wake_up_hour_means_next_morning():
    assert extract_due_time("báo thức 5h45") == "2027-01-14T05:45"


def test_explicit_past_time_is_not_moved():
    assert extract_due_time("8h sáng nay nhắc họp") == "2027-01-13T08:00"


def test_day_without_time_is_at_nine():
    assert extract_due_time("mai nhắc mua sữa") == "2027-01-14T09:00"


def test_name_mai_is_not_tomorrow():
    assert extract_due_time("nhắc gặp Mai lúc 9h tối") == "2027-01-13T21:00"


@pytest.mark.parametrize(
    ("text", "expected_repeat", "expected_time"),
    [
        ("sáng nào cũng nhắc chạy bộ lúc 6h", "daily", "2027-01-14T06:00"),
        ("mỗi sáng thứ 3 nhắc họp 8h", "weekly", "2027-01-19T08:00"),
        ("thứ 6 nào cũng nhắc họp 15h", "weekly", "2027-01-15T15:00"),
        ("nhắc đóng tiền mỗi ngày 15 hàng tháng", "monthly", "2027-01-15T09:00"),
        ("mùng 10 hàng tháng 8h nhắc trả góp", "monthly", "2027-02-10T08:00"),
    ],
)
def test_repeat_has_first_occurrence(text, expected_repeat, expected_time):
    record = extract_record(Skill.REMINDER_CREATE, text)

    assert (record.repeat, extract_due_time(text)) == (expected_repeat, expected_time)


def test_monthly_repeat_on_31st_starts_in_month_that_has_it():
    context = RoutingContext(now=datetime.fromisoformat("2027-02-10T10:00+07:00"))

    assert extract_due_time("ngày 31 hàng tháng 8h nhắc chốt sổ", context) == "2027-03-31T08:00"


def test_lunar_date_is_returned_in_lunar_fields():
    record = extract_record(Skill.REMINDER_CREATE, "hằng năm 23 tháng chạp 7h nhắc cúng ông Táo")

    assert (record.lunar_day, record.lunar_month, record.repeat) == (23, 12, "yearly-lunar")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("nhắc tôi gọi mẹ lúc 20:00 nhé", "Gọi mẹ"),
        ("mai nhắc mình mua 2 kg gạo lúc 5h chiều", "Mua 2 kg gạo"),
        ("12h nhắc ăn trưa", "Ăn trưa"),
        ("mai nhac dong tien nha", "Dong tien nha"),
        ("báo thức 5h45", "Báo thức"),
        ("remind me to pay rent tomorrow", "Pay rent"),
    ],
)
def test_text_omits_command_and_schedule(text, expected):
    assert extract_record(Skill.REMINDER_CREATE, text).text == expected


@pytest.mark.parametrize(
    ("text", "expected_problem"),
    [
        ("nhắc mình gọi thợ điện", Problem.MISSING_DATE),
        ("nhắc mình 31/2 đóng tiền", Problem.INVALID_DATE),
        ("nhắc 25h đi ngủ", Problem.INVALID_DATE),
        ("nhắc 8h sáng và 8h tối uống thuốc", Problem.SEVERAL_RECORDS),
        ("nhắc thứ 2 và thứ 5 lúc 18h đi bơi", Problem.SEVERAL_RECORDS),
        ("nhắc uống nước mỗi 2 tiếng", Problem.UNSUPPORTED_PERIOD),
        ("thứ 2 đến thứ 6 nhắc dậy lúc 6h", Problem.UNSUPPORTED_PERIOD),
    ],
)
def test_unusable_time_names_its_problem(text, expected_problem):
    assert extract_problem(Skill.REMINDER_CREATE, text) is expected_problem

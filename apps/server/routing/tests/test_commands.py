import pytest

from routing.context import Problem, RoutingContext
from routing.router import route_message
from routing.skills import Skill
from routing.tests.money_helpers import NOW


def route_text(text):
    return route_message(text, RoutingContext(NOW))


@pytest.mark.parametrize(
    "text",
    [
        "xoá khoản vừa rồi",
        "xoa cai ca phe 30k hom qua",
        "ghi nhầm rồi, xoá giúp mình",
        "bỏ khoản grab 42k đi",
        "sửa tiền điện thành 600k",
        "cập nhật khoản tiền điện thành 600k",
        "hủy ngân sách ăn uống",
        "xóa nợ của Lan 200k",
        "change yesterday's taxi to 90k",
    ],
)
def test_request_to_change_a_saved_record_proposes_nothing(text):
    result = route_text(text)

    assert (result.problem, result.records) == (Problem.ABOUT_SAVED_RECORD, ())


@pytest.mark.parametrize(
    "text",
    [
        "mai mình có lịch gì",
        "liệt kê lời nhắc ngày mai",
        "tôi đã đặt báo thức mấy giờ",
        "đừng nhắc tôi uống thuốc 8h nữa",
        "huy loi nhac hop 3h chieu",
        "dời lời nhắc họp sang 4h chiều",
        "cancel my 7am alarm",
    ],
)
def test_request_about_saved_reminders_proposes_nothing(text):
    result = route_text(text)

    assert (result.problem, result.records) == (Problem.ABOUT_SAVED_REMINDERS, ())


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        ("sửa xe 150k", "transaction"),
        ("sua xe sang 150k", "transaction"),
        ("sửa xe tổng thành 350k", "transaction"),
        ("cập nhật chi tiêu hôm nay ăn sáng 30k", "transaction"),
        ("tiền du lịch của tôi hết 5tr", "transaction"),
        ("hôm nay không có việc gì nên đi cafe 45k", "transaction"),
        ("xoa bop 200k", "transaction"),
        ("hủy vé máy bay mất phí 350k", "transaction"),
        ("sửa ngân sách ăn uống thành 4tr", "budget"),
        ("nhắc mình 8h mai xem có lịch gì không", "reminder"),
        ("Huy nhắc tôi 5h chiều đi đá banh", "reminder"),
        ("mai có lịch hẹn nha sĩ 9h nhắc mình nhé", "reminder"),
    ],
)
def test_new_record_with_the_same_words_is_proposed(text, expected_kind):
    assert [record.kind for record in route_text(text).records] == [expected_kind]


def test_question_about_travel_is_not_about_the_schedule():
    assert route_text("tháng này chi du lịch của mình bao nhiêu").skill is Skill.MONEY_QUERY


def test_command_verb_can_be_looked_up():
    assert route_text("delete nghĩa là gì").skill is Skill.ENGLISH_LOOKUP

from datetime import date

import pytest

from routing.queries.money import parse_money_question
from routing.queries.money_periods import InvalidPeriodError

TODAY = date(2027, 1, 14)


@pytest.mark.parametrize(
    ("words", "expected"),
    [
        ("", "2027-01-01 2027-01-31"),
        ("hôm nay", "2027-01-14 2027-01-14"),
        ("hôm thứ bảy", "2027-01-09 2027-01-09"),
        ("tuần trước", "2027-01-04 2027-01-10"),
        ("tuan nay", "2027-01-11 2027-01-17"),
        ("tháng 12", "2026-12-01 2026-12-31"),
        ("tháng 2/2024", "2024-02-01 2024-02-29"),
        ("tháng 1 năm ngoái", "2026-01-01 2026-01-31"),
        ("quý 3", "2026-07-01 2026-09-30"),
        ("3 tháng qua", "2026-11-01 2027-01-14"),
        ("năm nay", "2027-01-01 2027-12-31"),
        ("từ 1/1 đến 10/1", "2027-01-01 2027-01-10"),
        ("từ 1/1 đến 31/1", "2027-01-01 2027-01-31"),
        ("từ tháng 10 đến tháng 12", "2026-10-01 2026-12-31"),
        ("từ thứ hai", "2027-01-11 2027-01-14"),
        ("in the last 7 days", "2027-01-08 2027-01-14"),
        ("in May 2025", "2025-05-01 2025-05-31"),
    ],
)
def test_words_resolve_to_their_period(words, expected):
    period = parse_money_question(f"tổng chi {words}", TODAY).period

    assert f"{period.first_day} {period.last_day}" == expected


@pytest.mark.parametrize("words", ["ngày 31/2", "tháng 15"])
def test_nonexistent_period_raises(words):
    with pytest.raises(InvalidPeriodError):
        parse_money_question(f"tổng chi {words}", TODAY)


@pytest.mark.parametrize(
    ("text", "category", "keyword"),
    [
        ("tháng này ăn uống hết mấy", "food", ""),
        ("tiền ăn uống tuần trước", "food", ""),
        ("cho hỏi hôm qua hết bao nhiêu", None, ""),
        ("tiền ăn sáng tuần này", "food", "ăn sáng"),
        ("uống mấy ly trà sữa rồi", "food", "trà sữa"),
        ("how much did I spend on Zorblax", None, "Zorblax"),
        ("cháu xem giúp bà tiêu hết bao nhiêu rồi", None, ""),
    ],
)
def test_subject_is_a_category_or_a_keyword(text, category, keyword):
    subject = parse_money_question(text, TODAY).subject

    assert (subject.category, subject.keyword) == (category, keyword)


@pytest.mark.parametrize(
    ("text", "person"),
    [
        ("Minh còn nợ mình bao nhiêu", "Minh"),
        ("Mình còn nợ ai", ""),
        ("Ai đang nợ mình", ""),
        ("tôi nợ chị Mai mấy tiền", "Mai"),
        ("what do I owe Anna", "Anna"),
    ],
)
def test_person_of_a_debt_question_is_extracted(text, person):
    assert parse_money_question(text, TODAY).person == person

from datetime import date

import pytest

from routing.kinds.journal import JournalNote, extract_journal_note

TODAY = date(2027, 1, 28)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("nhật ký: 20:00 mới về, mệt gì đâu?", "20:00 mới về, mệt gì đâu?"),
        ("nhat ky hom nay troi lanh", "hom nay troi lanh"),
        ("sương mù đẹp lắm, chép câu này vô nhật ký nha", "sương mù đẹp lắm"),
        ("tìm lại cuốn nhật ký cũ mà xúc động", "tìm lại cuốn nhật ký cũ mà xúc động"),
        ("hôm nay thấy nhẹ lòng", "hôm nay thấy nhẹ lòng"),
    ],
)
def test_request_words_are_removed(text, expected):
    assert extract_journal_note(text, TODAY) == JournalNote(TODAY, expected)


def test_date_in_the_heading_selects_the_day():
    note = extract_journal_note("Nhật ký ngày 13/1: mai có nụ", TODAY)

    assert note == JournalNote(date(2027, 1, 13), "mai có nụ")


@pytest.mark.parametrize("text", ["ghi nhật ký", "mở nhật ký", "nhật ký hôm qua tôi viết gì"])
def test_request_without_a_note_gives_none(text):
    assert extract_journal_note(text, TODAY) is None

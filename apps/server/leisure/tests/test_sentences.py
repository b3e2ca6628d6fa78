import pytest

from leisure.sentences import extract_query


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("tìm phim Mắt Biếc", "Mắt Biếc"),
        (
            "tìm giúp mình bộ phim Tôi thấy hoa vàng trên cỏ xanh nhé",
            "Tôi thấy hoa vàng trên cỏ xanh",
        ),
        ("mở phim Bố Già cho mình xem", "Bố Già"),
        ("sach cua to hoai", "to hoai"),
        ("Hoàng tử bé nói về gì", "Hoàng tử bé"),
        ("ai đóng vai chính trong Hai Phượng?", "Hai Phượng"),
        ("look up Narnia books", "Narnia"),
        ("who wrote The Martian", "The Martian"),
        ("phim Chiến tranh giữa các vì sao ra năm nào", "Chiến tranh giữa các vì sao"),
        ('có phim nào tên "Sách xanh" không', "Sách xanh"),
    ],
)
def test_title_is_extracted(text, expected):
    assert extract_query(text, "vi") == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("có phim ma nào không", "kinh dị"), ("tim truyen trinh tham", "trinh thám")],
)
def test_genre_is_extracted_by_its_name(text, expected):
    assert extract_query(text, "vi") == expected


@pytest.mark.parametrize(
    "text", ["gợi ý sách", "cuối tuần xem phim gì", "tìm phim", "Muốn xem phim", "quyển gì dễ đọc"]
)
def test_request_for_any_suggestion_has_no_query(text):
    assert extract_query(text, "vi") == ""

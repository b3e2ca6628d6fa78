import pytest

from routing.kinds.arithmetic import extract_expression


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("hai tram cong ba tram ruoi", "200 + 350"),
        ("hai phẩy năm nhân với bốn", "2.5 * 4"),
        ("sáu nhân bảy bằng mấy không", "6 * 7"),
        ("chia một trăm cho hai mươi lăm", "100 / 25"),
        ("subtract 18 from 60", "60 - 18"),
        ("600k giảm 25% còn bao nhiêu", "600000 - 25 %"),
        ("240 là bao nhiêu phần trăm của 960", "240 / 960 * 100"),
        ("ba phần tư của tám mươi", "( 3 / 4 ) * 80"),
        ("tính 2/3 của 900", "( 2 / 3 ) * 900"),
        ("bình phương của mười lăm", "15 ^ 2"),
        ("tìm căn của một trăm", "√ 100"),
        ("mười chia không", "10 / 0"),
    ],
)
def test_words_become_an_expression(text, expected):
    assert extract_expression(text) == expected


@pytest.mark.parametrize(
    "text",
    ["tôi cần tính một phép nhân", "100 chia 7 dư mấy", "15% of 2m", "(2 + 3", "1 + " * 300 + "1"],
)
def test_incomplete_or_unsupported_calculation_gives_no_expression(text):
    assert extract_expression(text) is None

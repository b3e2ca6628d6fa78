import unicodedata

import pytest

from routing.tests.money_helpers import extract_field, extract_from_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("nồi cơm điện 900k", "shopping"),
        ("gửi xe ở bệnh viện 10k", "transport"),
        ("sữa rửa mặt 90k", "shopping"),
        ("thuốc lá 28k", "other"),
        ("nhận cổ tức 1tr", "investment"),
    ],
)
def test_longest_first_phrase_gives_the_category(text, expected):
    assert extract_field(text, "category") == [expected]


def test_purpose_overrides_the_goods():
    assert extract_field("mua khăn tặng mẹ 250k", "category") == ["gifts"]


def test_typed_diacritics_are_respected():
    assert extract_field("dầu gội 90k, dâu 90k", "category") == ["shopping", "food"]


@pytest.mark.parametrize(
    "text",
    [
        "tien dien 530k",
        "TIỀN ĐIỆN 530K",
        "tieenf ddieenj 530k",
        "tiền điệm 530k",
    ],
)
def test_spelling_variant_gives_the_same_category(text):
    assert extract_field(text, "category") == ["bills"]


def test_decomposed_text_gives_the_same_records():
    text = "hôm qua mua thịt gà 95k"

    assert extract_from_text(unicodedata.normalize("NFD", text)) == extract_from_text(text)


def test_learned_category_overrides_the_lexicon():
    extraction = extract_from_text("Cà phê 30k", learned_categories={"ca phe": "entertainment"})

    assert extraction.records[0].category == "entertainment"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("hôm qua mua thịt gà 95k", "Thịt gà"),
        ("sáng phở 45k", "Phở"),
        ("ĐI CHỢ HẾT 200K NHA", "Đi chợ"),
        ("6 đôi tất mỗi đôi 15k", "6 đôi tất"),
        ("🍜 bún thang 50k ngon xỉu", "Bún thang"),
        ("trời lạnh quá nên mua cái chăn 450k, ấm ghê", "Chăn"),
        ("iPhone 15 20tr", "iPhone 15"),
    ],
)
def test_note_keeps_only_the_description(text, expected):
    assert extract_field(text, "note") == [expected]


def test_long_note_is_truncated_at_a_word_boundary():
    assert extract_field("bánh " * 40 + "50k", "note") == ["Bánh" + " bánh" * 15]


def test_item_after_a_unit_price_keeps_its_note():
    assert extract_field("3 bánh mì 15k/ổ với trà đá 5k", "note") == ["3 bánh mì", "Trà đá"]

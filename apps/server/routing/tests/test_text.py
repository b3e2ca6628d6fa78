import unicodedata

from routing.text import build_item_key, fold_text, normalize_text


def test_normalize_text_composes_decomposed_letters():
    assert normalize_text(unicodedata.normalize("NFD", "điện")) == "điện"


def test_normalize_text_keeps_lines_and_collapses_spaces():
    assert normalize_text(" phở\u00a0 45k\r\n\n trà\u200b đá ") == "phở 45k\ntrà đá"


def test_fold_text_removes_case_and_diacritics():
    assert fold_text("Tiền ĐIỆN") == "tien dien"


def test_item_key_ignores_case_diacritics_and_punctuation():
    assert build_item_key(" Trà  Sữa! ") == "tra sua"

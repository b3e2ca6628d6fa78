import unicodedata
from collections import Counter

import pytest

from routing.text import fold_text
from vocabulary.dictionary import find_entries, list_entries, load_level
from vocabulary.inflections import find_form
from vocabulary.models import VocabularyLevel


def find_words(term):
    return [entry.word for entry in find_entries(term, is_to_english=False, has_diacritics=False)]


@pytest.mark.parametrize("level", VocabularyLevel.values)
def test_level_has_at_least_300_words(level):
    assert len(load_level(level)) >= 300


@pytest.mark.parametrize("field", ["word", "example", "translation"])
def test_field_has_no_duplicates(field):
    counts = Counter(getattr(entry, field) for entry in list_entries())

    assert [value for value, count in counts.items() if count > 1] == []


def test_every_field_is_trimmed_nonempty_nfc():
    values = [value for entry in list_entries() for value in vars(entry).values()]

    assert [v for v in values if not v or v != unicodedata.normalize("NFC", v.strip())] == []


def test_every_example_uses_its_word():
    entries = list_entries()

    assert [e.word for e in entries if not find_form(e.word, e.part_of_speech, e.example)] == []


def test_every_translation_has_vietnamese_diacritics():
    entries = list_entries()

    assert [e.word for e in entries if fold_text(e.translation) == e.translation.lower()] == []


def test_five_longest_entries_fit_in_a_reply_of_120_words():
    word_counts = sorted(len(f"{e.word} {e.meaning}".split()) for e in list_entries())

    assert sum(word_counts[-5:]) < 120


@pytest.mark.parametrize(
    ("term", "expected_word"),
    [
        ("borrowed", "borrow"),
        ("bought", "buy"),
        ("knives", "knife"),
        ("gave up", "give up"),
        ("busier", "busy"),
        ("an umbrella", "umbrella"),
        ("hàng xóm", "neighbour"),
        ("hang xom", "neighbour"),
        ("chìa khoá", "key"),
        ("con mèo", "cat"),
        ("kéo", "scissors"),
    ],
)
def test_term_finds_its_entry(term, expected_word):
    assert expected_word in find_words(term)


def test_term_with_diacritics_does_not_match_other_diacritics():
    assert find_words("bán") == ["sell"]


def test_unknown_english_word_does_not_match_folded_vietnamese():
    assert find_words("do") == []

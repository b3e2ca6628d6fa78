"""Holds every catalogue file to docs/tone.md."""

import re
from pathlib import Path
from string import Formatter

import pytest

from core.locales import Locale
from messaging.catalogue import load_catalogue

TONE_PATH = Path(__file__).parents[4] / "docs" / "tone.md"
JUDGING_SECTION = TONE_PATH.read_text(encoding="utf-8").split("## Judging words")[1].split("##")[0]
JUDGING_WORDS = re.findall(r"`([^`]+)`", JUDGING_SECTION)

TOPICS = sorted({key.partition(".")[0] for key in load_catalogue()})


def list_template_groups(topic):
    return [
        (key, group)
        for key, entry in load_catalogue().items()
        if key.startswith(f"{topic}.")
        for group in (entry.shared_templates, *entry.templates_by_assistant.values())
    ]


def list_templates(topic):
    return [
        (key, template)
        for key, group in list_template_groups(topic)
        for locale in Locale.values
        for template in group[locale]
    ]


def find_judging_words(text):
    return [word for word in JUDGING_WORDS if re.search(rf"\b{word}\b", text.lower())]


def test_judging_words_are_read_from_the_tone_document():
    assert find_judging_words("Bạn tiêu hoang quá. So lazy!") == ["tiêu hoang", "lazy"]


@pytest.mark.parametrize("topic", TOPICS)
class TestCatalogueFile:
    def test_has_a_list_of_variants_in_both_locales(self, topic):
        for key, group in list_template_groups(topic):
            assert set(group) == {"vi", "en"}, key
            assert all(isinstance(variants, list) and variants for variants in group.values()), key

    def test_variants_of_a_key_have_the_same_placeholders(self, topic):
        expected_names_by_key = {}
        for key, template in list_templates(topic):
            names = {name for _, name, _, _ in Formatter().parse(template)} - {None, "assistant"}
            assert names == expected_names_by_key.setdefault(key, names), template

    def test_bold_markers_are_paired(self, topic):
        assert [key for key, template in list_templates(topic) if template.count("**") % 2] == []

    def test_variants_are_under_120_words(self, topic):
        assert [
            key for key, template in list_templates(topic) if len(template.split()) >= 120
        ] == []

    def test_variants_have_no_judging_word(self, topic):
        assert [
            key for key, template in list_templates(topic) if find_judging_words(template)
        ] == []

from messaging.catalogue import load_catalogue, render_text
from messaging.formatting import format_amount


def test_render_text_fills_parameters_in_the_locale():
    text = render_text("skill_labels.expense", locale="en", parameters={"amount": "5 ₫"})

    assert text == "Spent 5 ₫"


def test_parameter_cannot_form_a_bold_marker():
    text = render_text("skill_labels.expense", locale="vi", parameters={"amount": "**phở**"})

    assert "**" not in text
    assert text.replace("\u2060", "") == "Chi **phở**"


def test_braces_in_a_parameter_stay_text():
    text = render_text("skill_labels.expense", locale="vi", parameters={"amount": "{assistant}"})

    assert text == "Chi {assistant}"


def test_assistant_placeholder_is_the_name_of_the_speaker():
    assert "Mây" in render_text("routing.clarify", locale="vi", assistant_key="info")


def test_variant_of_one_assistant_is_not_used_by_another():
    entry = load_catalogue()["smalltalk.goodbye"]

    assert "Goodbye. Travel safely." in entry.list_templates("en", "info")
    assert "Goodbye. Travel safely." not in entry.list_templates("en", "money")


def test_amount_uses_the_thousands_separator_of_the_locale():
    assert format_amount(1_250_000, locale="vi") == "1.250.000\u00a0₫"
    assert format_amount(1_250_000, locale="en") == "1,250,000\u00a0₫"

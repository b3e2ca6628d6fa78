"""Extracts a yearly lunar anniversary, usually of a death."""

from routing.context import Problem
from routing.kinds.calendar_dates import find_lunar_date
from routing.kinds.fields import (
    FieldError,
    Mention,
    find_cue_mentions,
    list_indexes,
    list_phrases,
)
from routing.money.notes import format_note
from routing.records import AnniversaryRecord
from routing.sentence import Sentence

_DEATH_ANNIVERSARY_TITLE = "Giỗ"


def extract_anniversary(sentence: Sentence) -> AnniversaryRecord:
    lunar_date = find_lunar_date(sentence, requires_month=True)
    if lunar_date is None or lunar_date.month is None:
        raise FieldError(Problem.MISSING_DATE)
    name = _build_name(sentence, lunar_date)
    return AnniversaryRecord(
        name, lunar_date.day, lunar_date.month, sentence.contains_cue("leap_marker")
    )


def _build_name(sentence: Sentence, lunar_date: Mention) -> str:
    death_terms = find_cue_mentions(sentence, "death_term")
    lunar_markers = find_cue_mentions(sentence, "lunar_marker")
    excluded_indexes = list_indexes([lunar_date, *death_terms, *lunar_markers]) | {
        index
        for index in sentence.span
        if not sentence.is_word(index) and sentence[index].text != "'"
    }
    phrases = list_phrases(sentence, excluded_indexes, "anniversary_filler")
    if not death_terms:
        return format_note(sentence, phrases[:1])
    # The relative follows "giỗ" and precedes "mất".
    term_ends = {sentence.skip_cue("anniversary_filler", term.end) for term in death_terms}
    following = [phrase for phrase in phrases if phrase.start in term_ends]
    relative = "".join(sentence.get_text(phrase) for phrase in (following or phrases)[:1])
    if sentence.text.isupper():
        relative = relative.lower()
    elif sentence.text.startswith(relative):
        relative = relative[:1].lower() + relative[1:]
    return f"{_DEATH_ANNIVERSARY_TITLE} {relative}".strip()

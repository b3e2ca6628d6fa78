"""Matches notes regardless of case, diacritics and punctuation."""

import operator
import re
from collections.abc import Iterable
from functools import reduce

from django.db.models import Func, Q, TextField

from routing.amounts import find_amounts, find_numerals
from routing.sentence import Sentence
from routing.text import fold_text, normalize_text

# Whitespace, ASCII punctuation, dashes and quotes. Python and PostgreSQL read it alike.
_SEPARATORS = r"[\s!-/:-@\[-`{-~\u00a0\u2010-\u2027]+"


class SearchText(Func):
    """The SQL equivalent of split_words, with a space on each side of every word.

    A change needs a migration that recreates Transaction.search_text.
    """

    template = (
        "regexp_replace(' ' || lower(translate(regexp_replace("
        r"normalize(%(expressions)s, NFD), '[\u0300-\u036f]', '', 'g'"
        f"), 'đĐðÐ', 'dddd')) || ' ', '{_SEPARATORS}', ' ', 'g')"
    )
    output_field = TextField()


def split_words(text: str) -> list[str]:
    return re.sub(_SEPARATORS, " ", fold_text(normalize_text(text))).split()


def build_search_filter(search: str) -> Q:
    """Match notes in which every word of search begins a word, or the amount that search is."""
    words = split_words(search)
    if not words:
        return Q(note__contains=search)
    note_filter = Q(*(Q(search_text__contains=f" {word}") for word in words))
    amount = _parse_amount(search)
    return note_filter if amount is None else note_filter | Q(amount=amount)


def build_phrase_filter(phrases: Iterable[str]) -> Q:
    """Match notes that contain one of phrases as whole words."""
    patterns = (f" {' '.join(split_words(phrase))} " for phrase in phrases)
    return reduce(operator.or_, (Q(search_text__contains=pattern) for pattern in patterns))


def _parse_amount(text: str) -> int | None:
    sentence = Sentence(text)
    amounts = find_amounts(sentence, find_numerals(sentence))
    return next(
        (item.value for item in amounts if range(item.start, item.end) == sentence.span), None
    )

"""Extracts a category's monthly limit."""

from collections.abc import Sequence

from routing.context import Problem
from routing.kinds.fields import (
    FieldError,
    find_cue_mentions,
    list_indexes,
    list_phrases,
    require_amounts,
    validate_amount,
)
from routing.money.categories import find_category
from routing.records import BudgetRecord
from routing.sentence import Sentence

_NAMED_CATEGORIES = ("investment", "gifts", "housing", "family", "other")


def extract_budget(sentence: Sentence) -> BudgetRecord:
    if sentence.contains_cue("non_monthly_period") and not sentence.contains_cue("month"):
        raise FieldError(Problem.UNSUPPORTED_PERIOD)
    amounts = require_amounts(sentence)
    # "từ 5tr xuống 3tr" and "3tr thay vì 5tr" both name the old limit too.
    new_amounts = [
        amount for amount in amounts if not sentence.is_before("old_limit", amount.start)
    ]
    monthly_limit = validate_amount((new_amounts or amounts)[-1].value)
    # "ngân sách" contains "sách" (books), so the command's own words are left out.
    excluded_indexes = list_indexes([*amounts, *find_cue_mentions(sentence, "budget_term")])
    phrases = list_phrases(sentence, excluded_indexes, "budget_filler")
    if len(new_amounts) > 1 and _count_categories(sentence, phrases) > 1:
        raise FieldError(Problem.SEVERAL_RECORDS)
    named = (key for key in _NAMED_CATEGORIES if sentence.contains_cue(f"budget_for_{key}"))
    category = next(named, None) or find_category(sentence, phrases)
    if category is None:
        raise FieldError(Problem.MISSING_CATEGORY)
    return BudgetRecord(category, monthly_limit, sentence.contains_cue("next_month"))


def _count_categories(sentence: Sentence, phrases: Sequence[range]) -> int:
    return len({find_category(sentence, [phrase]) for phrase in phrases} - {None})

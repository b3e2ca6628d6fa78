"""Applies a message to the previous turn: a correction of the open card, or a missing amount."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import TypeVar

from routing.amounts import Amount, find_amounts, find_numerals
from routing.context import Problem, RoutingContext, RoutingResult
from routing.dates import DateMention, find_dates, list_date_indexes
from routing.money.categories import DEFAULT_CATEGORY, Direction, find_category
from routing.money.notes import format_note, trim_phrase
from routing.money.transactions import find_amount_problem
from routing.records import TransactionRecord
from routing.sentence import Sentence
from routing.skills import Skill

_CORRECTION_CUES = ("correction", "rejection", "confirmation")
_FILLER_CUES = (
    *_CORRECTION_CUES,
    "correction_interjection",
    "field_name",
    "answer_filler",
)
_DIRECTION_CUES: dict[str, Direction] = {"income_label": "in", "expense_label": "out"}
_MAX_TOKEN_COUNT = 24
_Field = TypeVar("_Field", Amount, DateMention)


@dataclass(frozen=True)
class FollowUp:
    amounts: list[Amount]
    dates: list[DateMention]
    # The words that are not an amount, a date or a filler.
    description: range


def _parse_follow_up(sentence: Sentence, context: RoutingContext) -> FollowUp:
    dates = find_dates(sentence, context.now.date())
    covered = list_date_indexes(dates)
    amounts = find_amounts(sentence, find_numerals(sentence, covered))
    covered.update(index for amount in amounts for index in range(amount.start, amount.end))
    for cue in _FILLER_CUES:
        for start in sentence.span:
            covered.update(range(start, sentence.match_cue(cue, start) or start))
    end = sentence.find_cue("rejection") or len(sentence.tokens)
    words = [index for index in range(end) if sentence.is_word(index) and index not in covered]
    description = range(words[0], words[-1] + 1) if words else range(0)
    return FollowUp(amounts, dates, _find_label(sentence, description) or description)


def _find_label(sentence: Sentence, description: range) -> range | None:
    """Return the name of a category or a direction that covers description, such as "đi lại"."""
    for cue in ("category_name", *_DIRECTION_CUES):
        end = sentence.match_cue(cue, description.start)
        if description and end is not None and end >= description.stop:
            return range(description.start, end)
    return None


def complete_text(sentence: Sentence, context: RoutingContext) -> str | None:
    """Return the previous message joined with this one, when this one only gives its amount."""
    if context.incomplete_text is None or len(sentence.tokens) > _MAX_TOKEN_COUNT:
        return None
    follow_up = _parse_follow_up(sentence, context)
    if not follow_up.amounts or follow_up.description:
        return None
    # "là" marks the number as the price even when the previous message ends in a number.
    return f"{context.incomplete_text.rstrip(' .!?')} là {sentence.text}"


def correct_records(sentence: Sentence, context: RoutingContext) -> RoutingResult | None:
    """Return the open card with the correction applied, or None when the message is not one."""
    if not context.open_records or len(sentence.tokens) > _MAX_TOKEN_COUNT:
        return None
    follow_up = _parse_follow_up(sentence, context)
    if not _is_correction(sentence, follow_up, context.open_records):
        return None
    amounts = _drop_rejected(sentence, follow_up.amounts)
    dates = _drop_rejected(sentence, follow_up.dates)
    if problem := _find_problem(amounts, dates):
        return RoutingResult(Skill.MONEY_RECORD, 1.0, problem=problem)
    records = list(context.open_records)
    named_index = _find_named_row(sentence, follow_up, records)
    index = len(records) - 1 if named_index is None else named_index
    if amounts:
        records[index] = replace(records[index], amount=amounts[-1].value)
    if dates and (day := dates[-1].day):
        records = [
            replace(record, occurred_on=day) if named_index in (None, row_index) else record
            for row_index, record in enumerate(records)
        ]
    if follow_up.description and not _names_row(sentence, follow_up.description, records[index]):
        records[index] = _apply_description(sentence, follow_up.description, records[index])
    if tuple(records) == context.open_records and not amounts and not dates:
        return None
    return RoutingResult(Skill.MONEY_RECORD, 1.0, tuple(records), is_correction=True)


def _drop_rejected(sentence: Sentence, fields: Sequence[_Field]) -> list[_Field]:
    return [field for field in fields if not sentence.is_before("rejection", field.start)]


def _is_correction(
    sentence: Sentence, follow_up: FollowUp, records: Sequence[TransactionRecord]
) -> bool:
    is_contrast = sentence.contains_cue("rejection") or sentence.contains_cue("final_confirmation")
    has_weak_cue = any(
        sentence.contains_cue(cue) for cue in (*_CORRECTION_CUES, "correction_interjection")
    )
    if not follow_up.description:
        field_count = len(follow_up.amounts) + len(follow_up.dates)
        return (has_weak_cue or field_count == 1) and not sentence.contains_cue("operator")
    # In "phở 45k à nhầm 50k" the cue corrects the message itself, not the card.
    opening = sentence.skip_cue("correction_opener", 0)
    if is_contrast or sentence.is_at("correction", opening):
        return True
    is_label = _find_label(sentence, follow_up.description) and not follow_up.amounts
    is_row = any(_names_row(sentence, follow_up.description, record) for record in records)
    return has_weak_cue and bool(is_label or (is_row and len(follow_up.amounts) < 2))


def _find_problem(amounts: Sequence[Amount], dates: Sequence[DateMention]) -> Problem | None:
    if dates and dates[-1].day is None:
        return Problem.INVALID_DATE
    if not amounts:
        return None
    if amounts[-1].is_foreign:
        return Problem.FOREIGN_CURRENCY
    return find_amount_problem(amounts[-1].value)


def _names_row(sentence: Sentence, description: range, record: TransactionRecord) -> bool:
    words = {sentence[index].folded for index in description if sentence.is_word(index)}
    return bool(words) and words <= {token.folded for token in Sentence(record.note).tokens}


def _find_named_row(
    sentence: Sentence, follow_up: FollowUp, records: Sequence[TransactionRecord]
) -> int | None:
    """Return the row that the message names by its note or by its current amount."""
    for index, record in enumerate(records):
        if _names_row(sentence, follow_up.description, record):
            return index
    values = {amount.value for amount in follow_up.amounts} if len(follow_up.amounts) > 1 else ()
    return next((index for index, record in enumerate(records) if record.amount in values), None)


def _apply_description(
    sentence: Sentence, description: range, record: TransactionRecord
) -> TransactionRecord:
    for cue, direction in _DIRECTION_CUES.items():
        if sentence.match_cue(cue, description.start) == description.stop:
            note = Sentence(record.note)
            category = find_category(note, [note.span], direction)
            return replace(record, direction=direction, category=category or DEFAULT_CATEGORY)
    category = find_category(sentence, [description], record.direction)
    if category is None:
        return record
    if sentence.match_cue("category_name", description.start) == description.stop:
        return replace(record, category=category)
    note_text = format_note(sentence, [trim_phrase(sentence, description)])
    return replace(record, category=category, note=note_text)

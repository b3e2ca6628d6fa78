"""Finds the foods of a sentence, each with its portion."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby, takewhile

from nutrition.dishes import Dish, load_dishes
from nutrition.sentences.portions import Portion
from nutrition.sentences.segments import Role, Segment, split_segments
from routing.sentence import Sentence

_NAME_ROLES = (Role.DISH, Role.UNKNOWN)


@dataclass(frozen=True)
class Food:
    # None when the table does not have the food.
    dish: Dish | None
    # As typed. Empty when the sentence gives only kcal.
    name: str
    portion: Portion
    start: int


def find_foods(sentence: Sentence, time_indexes: Collection[int]) -> list[Food]:
    foods: list[Food] = []
    segments = split_segments(sentence, time_indexes)
    for is_separator, clause in groupby(segments, lambda segment: segment.role is Role.SEPARATOR):
        if not is_separator:
            main_part = takewhile(lambda segment: segment.role is not Role.ASIDE, clause)
            eaten_part = list(_drop_negated_names(_join_unknown_names(main_part)))
            _append_foods(foods, sentence, _drop_remarks(eaten_part))
    return foods


def _join_unknown_names(segments: Iterator[Segment]) -> Iterator[Segment]:
    """Join a dish with adjacent unknown words, so that "bún sứa" is not taken for "bún"."""
    for is_name, group in groupby(segments, lambda segment: segment.role in _NAME_ROLES):
        run = list(group)
        if is_name and any(segment.role is Role.UNKNOWN for segment in run):
            label = next((segment.label for segment in run if segment.label), "")
            yield Segment(Role.UNKNOWN, run[0].start, run[-1].end, label=label)
        else:
            yield from run


def _drop_negated_names(segments: Iterator[Segment]) -> Iterator[Segment]:
    """Remove each negation, and the unit and the name that follow it directly or after a verb."""
    is_negated = False
    for segment in segments:
        if segment.role is Role.NEGATION:
            is_negated = True
            continue
        if not (is_negated and segment.role in (*_NAME_ROLES, Role.UNIT, Role.MEASURE)):
            yield segment
        is_negated &= segment.role in (Role.VERB, Role.UNIT, Role.MEASURE)


def _drop_remarks(clause: Sequence[Segment]) -> list[Segment]:
    """Remove the unknown words that are not in a food's position, and what precedes the verb."""
    kept: list[Segment] = []
    names_dish = any(segment.label and segment.role in _NAME_ROLES for segment in clause)
    has_kept_food = has_kept_dish = False
    for segment in clause:
        follows_quantity = bool(kept) and kept[-1].role in (Role.COUNT, Role.UNIT, Role.MEASURE)
        is_remark = segment.role is Role.UNKNOWN and not (segment.label or follows_quantity)
        if segment.role is Role.VERB and not has_kept_dish:
            kept, has_kept_food = [], False
        elif segment.role is not Role.FILLER and not (is_remark and (names_dish or has_kept_food)):
            kept.append(segment)
            has_kept_food |= segment.role in _NAME_ROLES
            has_kept_dish |= segment.role in _NAME_ROLES and bool(segment.label)
    return kept


def _append_foods(foods: list[Food], sentence: Sentence, clause: Sequence[Segment]) -> None:
    """A portion belongs to the food after it, or else to the food before it."""
    pending: list[Segment] = []
    for segment in clause:
        if segment.role in _NAME_ROLES:
            dish = load_dishes()[segment.label] if segment.role is Role.DISH else None
            name = sentence.get_text(range(segment.start, segment.end))
            foods.append(Food(dish, name, Portion(), segment.start))
            _apply_segments(foods[-1], pending)
        elif segment.role is Role.ENERGY and pending and pending[-1].role is Role.COUNT:
            if not foods:
                foods.append(Food(None, "", Portion(), segment.start))
            foods[-1].portion.kcal = round(pending.pop().value)
            _apply_segments(foods[-1], pending)
        else:
            pending.append(segment)
    if foods:
        _apply_segments(foods[-1], pending)


def _apply_segments(food: Food, pending: list[Segment]) -> None:
    """Move the segments of pending into the portion of food."""
    for segment in pending:
        food.portion.apply_segment(segment)
    pending.clear()

"""Converts a stated portion to a number of a dish's usual servings."""

from dataclasses import dataclass

from nutrition.dishes import Dish
from nutrition.sentences.segments import Role, Segment
from nutrition.units import UNITS, UnitGroup

_RELATIVE_SIZES = {UnitGroup.SMALL_BOWL: 1, UnitGroup.BOWL: 2, UnitGroup.PLATE: 2}
_SMALL_BOWL_GRAMS = 100
_FIXED_GRAMS = {UnitGroup.SPOON: 15, UnitGroup.HANDFUL: 30}
_DEFAULT_SLICE_GRAMS = 40
# Without a unit, "2 tôm" could be servings, but "10 tôm" are pieces.
_MIN_PIECE_COUNT = 3


@dataclass
class Portion:
    count: float | None = None
    unit: UnitGroup | None = None
    grams_per_count: float | None = None
    size_factor: float = 1
    kcal: int | None = None

    def apply_segment(self, segment: Segment) -> None:
        match segment.role:
            case Role.COUNT:
                self.count = segment.value
            case Role.EXTRA_HALF:
                self.count = (self.count or 1) + 0.5
            case Role.UNIT:
                self.unit = UnitGroup(segment.label)
            case Role.MEASURE if self.count is not None and self.unit is None:
                self.grams_per_count = segment.value
            case Role.SIZE:
                self.size_factor = segment.value

    def count_servings(self, dish: Dish | None) -> float:
        count = 1 if self.count is None else self.count
        if dish is None:
            return 1 if self.grams_per_count else count * self.size_factor
        grams = self.grams_per_count or _get_unit_grams(dish, self.unit, count)
        return count * self.size_factor * grams / dish.grams


def _get_unit_grams(dish: Dish, unit: UnitGroup | None, count: float) -> float:
    serving_unit = UNITS[dish.unit].group
    is_countable = serving_unit in (UnitGroup.PIECE, UnitGroup.SLICE)
    if unit is None and not is_countable and count >= _MIN_PIECE_COUNT:
        unit = UnitGroup.PIECE
    if unit == serving_unit:
        return dish.grams
    if unit is UnitGroup.PIECE:
        return dish.piece_grams or dish.slice_grams or dish.grams
    if unit is UnitGroup.SLICE:
        default_grams = dish.grams if is_countable else min(dish.grams, _DEFAULT_SLICE_GRAMS)
        return dish.slice_grams or dish.piece_grams or default_grams
    if unit in _FIXED_GRAMS:
        return _FIXED_GRAMS[unit]
    if unit in _RELATIVE_SIZES and serving_unit in _RELATIVE_SIZES:
        return dish.grams * _RELATIVE_SIZES[unit] / _RELATIVE_SIZES[serving_unit]
    if unit in _RELATIVE_SIZES and is_countable:
        return max(dish.grams, _SMALL_BOWL_GRAMS * _RELATIVE_SIZES[unit])
    return dish.grams

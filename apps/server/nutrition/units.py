"""The serving units of dishes.csv."""

from enum import StrEnum
from typing import NamedTuple


class UnitGroup(StrEnum):
    """Units that count as one another. Each has the cue unit_<value> in lexicons/meals.toml."""

    BOWL = "bowl"
    SMALL_BOWL = "small_bowl"
    PLATE = "plate"
    # A glass, can, bottle, box, pack or portion: one usual serving of any dish.
    SERVING = "serving"
    PIECE = "piece"
    SLICE = "slice"
    SPOON = "spoon"
    HANDFUL = "handful"


class Unit(NamedTuple):
    group: UnitGroup
    english_name: str


DEFAULT_UNIT_NAME = "phần"
UNITS = {
    "tô": Unit(UnitGroup.BOWL, "bowl"),
    "chén": Unit(UnitGroup.SMALL_BOWL, "small bowl"),
    "đĩa": Unit(UnitGroup.PLATE, "plate"),
    "phần": Unit(UnitGroup.SERVING, "serving"),
    "ly": Unit(UnitGroup.SERVING, "glass"),
    "lon": Unit(UnitGroup.SERVING, "can"),
    "chai": Unit(UnitGroup.SERVING, "bottle"),
    "hộp": Unit(UnitGroup.SERVING, "box"),
    "gói": Unit(UnitGroup.SERVING, "pack"),
    "cái": Unit(UnitGroup.PIECE, "piece"),
    "cây": Unit(UnitGroup.PIECE, "piece"),
    "con": Unit(UnitGroup.PIECE, "piece"),
    "củ": Unit(UnitGroup.PIECE, "piece"),
    "quả": Unit(UnitGroup.PIECE, "piece"),
    "trái": Unit(UnitGroup.PIECE, "piece"),
    "viên": Unit(UnitGroup.PIECE, "piece"),
    "ổ": Unit(UnitGroup.PIECE, "loaf"),
    "cuốn": Unit(UnitGroup.PIECE, "roll"),
    "thanh": Unit(UnitGroup.PIECE, "bar"),
    "xiên": Unit(UnitGroup.PIECE, "skewer"),
    "miếng": Unit(UnitGroup.SLICE, "piece"),
    "lát": Unit(UnitGroup.SLICE, "slice"),
    "muỗng": Unit(UnitGroup.SPOON, "spoon"),
    "nắm": Unit(UnitGroup.HANDFUL, "handful"),
}


def translate_unit(unit_name: str, locale: str) -> str:
    return UNITS[unit_name].english_name if locale == "en" else unit_name

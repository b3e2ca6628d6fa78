"""Loads the dish table. docs/nutrition.md describes its columns and its method."""

import csv
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path

_TABLE_PATH = Path(__file__).parent / "dishes.csv"


class DishCategory(StrEnum):
    MEAL = "meal"
    SNACK = "snack"
    DRINK = "drink"
    # Usually bought to cook or to keep, so that paying for it does not imply a meal.
    GROCERY = "grocery"


@dataclass(frozen=True)
class Dish:
    key: str
    category: DishCategory
    vietnamese_name: str
    english_name: str
    aliases: tuple[str, ...]
    # A key of nutrition.units.UNITS. grams, kcal and protein_g are those of one unit.
    unit: str
    grams: int
    kcal: int
    protein_g: float
    piece_grams: float | None
    slice_grams: float | None

    @property
    def names(self) -> tuple[str, ...]:
        return (self.vietnamese_name, self.english_name, *self.aliases)

    def get_name(self, locale: str) -> str:
        return self.english_name if locale == "en" else self.vietnamese_name


@cache
def load_dishes() -> Mapping[str, Dish]:
    """Return every dish by its key, in the order of the table."""
    with _TABLE_PATH.open(encoding="utf-8", newline="") as table_file:
        return {row["key"]: _parse_row(row) for row in csv.DictReader(table_file)}


def _parse_row(row: Mapping[str, str]) -> Dish:
    return Dish(
        key=row["key"],
        category=DishCategory(row["category"]),
        vietnamese_name=row["vietnamese_name"],
        english_name=row["english_name"],
        aliases=tuple(filter(None, row["aliases"].split(";"))),
        unit=row["unit"],
        grams=int(row["grams"]),
        kcal=int(row["kcal"]),
        protein_g=float(row["protein_g"]),
        piece_grams=float(row["piece_grams"]) if row["piece_grams"] else None,
        slice_grams=float(row["slice_grams"]) if row["slice_grams"] else None,
    )

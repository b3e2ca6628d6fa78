"""Builds the items of a meal, and computes their estimates."""

import math
from collections.abc import Iterable
from typing import TypedDict

from nutrition.dishes import Dish
from nutrition.units import DEFAULT_UNIT_NAME, translate_unit

MAX_ITEM_COUNT = 20
MAX_NAME_LENGTH = 80
MAX_SERVING_KCAL = 5000
MIN_QUANTITY = 0.01
MAX_QUANTITY = 50


class MealItem(TypedDict):
    dish_key: str | None
    name: str
    unit: str
    quantity: float
    # None on a confirm card, until the user picks a dish or gives its kcal.
    serving_kcal: int | None
    serving_protein_g: float | None
    kcal: int | None
    protein_g: float | None


def build_dish_item(dish: Dish, *, locale: str, quantity: float = 1) -> MealItem:
    return MealItem(
        dish_key=dish.key,
        name=dish.get_name(locale),
        unit=translate_unit(dish.unit, locale),
        quantity=quantity,
        serving_kcal=dish.kcal,
        serving_protein_g=dish.protein_g,
        kcal=_compute_kcal(dish.kcal, quantity),
        protein_g=round(dish.protein_g * quantity, 1),
    )


def build_custom_item(
    name: str, *, serving_kcal: int | None, locale: str, quantity: float = 1
) -> MealItem:
    return MealItem(
        dish_key=None,
        name=name,
        unit=translate_unit(DEFAULT_UNIT_NAME, locale),
        quantity=quantity,
        serving_kcal=serving_kcal,
        serving_protein_g=None,
        kcal=None if serving_kcal is None else _compute_kcal(serving_kcal, quantity),
        protein_g=None,
    )


def sum_kcal(items: Iterable[MealItem]) -> int:
    return sum(item["kcal"] or 0 for item in items)


def sum_protein(items: Iterable[MealItem]) -> int:
    return round(sum(item["protein_g"] or 0 for item in items))


def _compute_kcal(serving_kcal: int, quantity: float) -> int:
    # Rounds half up, as the app's preview does; round() rounds half to even.
    return math.floor(serving_kcal * quantity + 0.5)

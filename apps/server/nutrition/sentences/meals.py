"""Reads the meals that a sentence records."""

from dataclasses import dataclass
from datetime import datetime

from messaging.catalogue import render_text
from nutrition.items import (
    MAX_ITEM_COUNT,
    MAX_NAME_LENGTH,
    MIN_QUANTITY,
    MealItem,
    build_custom_item,
    build_dish_item,
)
from nutrition.sentences.foods import Food, find_foods
from nutrition.sentences.segments import CUE_FILE_NAMES
from nutrition.sentences.times import MealTimes
from routing.sentence import Sentence


@dataclass(frozen=True)
class ParsedMeals:
    # In the order of the sentence. The caller checks the limits of nutrition.items.
    items_by_time: dict[datetime, list[MealItem]]
    has_invalid_date: bool


def parse_meals(text: str, *, now: datetime, locale: str) -> ParsedMeals:
    sentence = Sentence(text, CUE_FILE_NAMES)
    times = MealTimes(sentence, now)
    items_by_time: dict[datetime, list[MealItem]] = {}
    for food in find_foods(sentence, times.indexes)[: MAX_ITEM_COUNT + 1]:
        items = items_by_time.setdefault(times.resolve_time(food.start), [])
        items.append(build_food_item(food, locale=locale))
    return ParsedMeals(items_by_time, any(mention.day is None for mention in times.dates))


def build_food_item(food: Food, *, locale: str) -> MealItem:
    typed_name = food.name[:1].upper() + food.name[1:MAX_NAME_LENGTH]
    name = typed_name or render_text("nutrition.unnamed_meal", locale=locale)
    if food.portion.kcal is not None:
        return build_custom_item(name, serving_kcal=food.portion.kcal, locale=locale)
    quantity = max(round(food.portion.count_servings(food.dish), 2), MIN_QUANTITY)
    if food.dish is None:
        return build_custom_item(name, serving_kcal=None, quantity=quantity, locale=locale)
    return build_dish_item(food.dish, quantity=quantity, locale=locale)

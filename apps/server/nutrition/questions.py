"""Answers a nutrition question with a dish's estimate, the user's totals or the reference note."""

from dataclasses import replace
from datetime import date, datetime

from accounts.models import User
from core.locales import format_integer
from messaging.catalogue import render_text
from messaging.drafts import ReplyDraft
from nutrition.items import MAX_ITEM_COUNT, MealItem, sum_kcal, sum_protein
from nutrition.selectors import get_meal_day, get_meal_week
from nutrition.sentences.foods import Food, find_foods
from nutrition.sentences.meals import build_food_item
from nutrition.sentences.segments import CUE_FILE_NAMES
from nutrition.sentences.times import MealTimes
from routing.sentence import Sentence

_REFERENCE_NOTE = ReplyDraft("nutrition.reference_only")


def answer_question(text: str, *, user: User, now: datetime) -> list[ReplyDraft]:
    sentence = Sentence(text, CUE_FILE_NAMES)
    times = MealTimes(sentence, now)
    foods = find_foods(sentence, times.indexes)
    known_foods = [food for food in foods if food.dish]
    # Compared as typed, because the tokenizer reads "bmi" as "bánh mì".
    mentions_bmi = any(token.text.lower() == "bmi" for token in sentence.tokens)
    is_health_question = mentions_bmi or sentence.contains_cue("health_question")
    notes = [_REFERENCE_NOTE] if is_health_question else []
    asks_for_figures = sentence.contains_cue("nutrient") or not is_health_question

    if known_foods and asks_for_figures:
        return [_describe_foods(known_foods[:MAX_ITEM_COUNT], user.locale), *notes]
    day = next((mention.day for mention in times.dates if mention.day), now.date())
    if sentence.contains_cue("week_question") and (times.dates or not is_health_question):
        return [_describe_week(user, now.date()), *notes]
    if asks_for_figures and (times.dates or sentence.contains_cue("diary_question")):
        return [_describe_day(user, day, today=now.date()), *notes]
    if sentence.contains_cue("energy_unit") and not is_health_question:
        if any(food.name for food in foods):
            return [ReplyDraft("nutrition.no_estimate")]
        return [_describe_day(user, day, today=now.date())]
    return [_REFERENCE_NOTE]


def _describe_foods(foods: list[Food], locale: str) -> ReplyDraft:
    # A figure in a question ("có tới 500 kcal không") is what the user asks about.
    asked_foods = (replace(food, portion=replace(food.portion, kcal=None)) for food in foods)
    lines = [_describe_item(build_food_item(food, locale=locale), locale) for food in asked_foods]
    return ReplyDraft("nutrition.estimates", {"lines": "\n".join(lines)})


def _describe_item(item: MealItem, locale: str) -> str:
    quantity = f"{item['quantity']:g}"
    parameters = {
        "name": item["name"],
        "quantity": quantity.replace(".", ",") if locale == "vi" else quantity,
        "unit": item["unit"],
        **_format_totals([item], locale),
    }
    return render_text("nutrition.estimate_line", locale=locale, parameters=parameters)


def _describe_day(user: User, day: date, *, today: date) -> ReplyDraft:
    items = get_meal_day(user=user, day=day).items
    day_key = {0: "today", 1: "yesterday"}.get((today - day).days, "other_day")
    day_name = render_text(
        f"nutrition.{day_key}", locale=user.locale, parameters={"date": f"{day:%d/%m}"}
    )
    if not items:
        return ReplyDraft("nutrition.empty_day", {"day": day_name})
    names = ", ".join(dict.fromkeys(item["name"] for item in items[:MAX_ITEM_COUNT]))
    parameters = {"day": day_name, "names": names, **_format_totals(items, user.locale)}
    return ReplyDraft("nutrition.day_total", parameters)


def _describe_week(user: User, today: date) -> ReplyDraft:
    week = get_meal_week(user=user, end_date=today)
    if not week.logged_day_count:
        return ReplyDraft("nutrition.empty_week")
    kcal = format_integer(week.average_kcal, user.locale)
    return ReplyDraft("nutrition.week_average", {"kcal": kcal, "count": week.logged_day_count})


def _format_totals(items: list[MealItem], locale: str) -> dict[str, str]:
    return {
        "kcal": format_integer(sum_kcal(items), locale),
        "protein": format_integer(sum_protein(items), locale),
    }

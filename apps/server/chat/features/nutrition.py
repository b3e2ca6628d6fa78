"""The nutrition skills, the meal confirm card and the offer that follows a food expense."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from accounts.models import User
from accounts.selectors import get_local_date
from chat.feature import ChatFeature, ConfirmedRecord, RecordKind, SkillRequest
from messaging.drafts import ReplyDraft
from money.categories import Category
from nutrition.items import MAX_ITEM_COUNT, MAX_QUANTITY, MAX_SERVING_KCAL, MealItem
from nutrition.models import Meal
from nutrition.offers import offer_meal
from nutrition.proposals import MEAL_KIND_NAME, propose_meal
from nutrition.questions import answer_question
from nutrition.sentences.meals import parse_meals
from nutrition.serializers import MealPayloadSerializer
from routing.records import TransactionRecord
from routing.skills import Skill


def handle_nutrition_record(request: SkillRequest) -> list[ReplyDraft]:
    meals = parse_meals(request.text, now=request.local_time, locale=request.user.locale)
    items = [item for meal_items in meals.items_by_time.values() for item in meal_items]
    if not items:
        return [ReplyDraft("nutrition.missing_dish")]
    if meals.has_invalid_date:
        return [ReplyDraft("nutrition.invalid_date")]
    if len(items) > MAX_ITEM_COUNT:
        return [ReplyDraft("nutrition.too_many_dishes", {"limit": MAX_ITEM_COUNT})]
    for item in items:
        if item["quantity"] > MAX_QUANTITY or (item["serving_kcal"] or 0) > MAX_SERVING_KCAL:
            return [ReplyDraft("nutrition.portion_too_large", {"dish": item["name"]})]
    return [_build_card_reply(*meal) for meal in meals.items_by_time.items()]


def handle_nutrition_query(request: SkillRequest) -> list[ReplyDraft]:
    return answer_question(request.text, user=request.user, now=request.local_time)


def save_meals(user: User, records: Sequence[ConfirmedRecord]) -> None:
    Meal.objects.bulk_create(
        Meal(
            id=record.id,
            user=user,
            source=record.source,
            eaten_at=record.fields["eaten_at"],
            items=record.fields["items"],
        )
        for record in records
    )


def undo_meals(user: User, record_ids: Sequence[UUID]) -> None:
    Meal.objects.filter(user=user, id__in=record_ids).delete()


def offer_meal_after_expense(user: User, records: Sequence[ConfirmedRecord]) -> list[ReplyDraft]:
    notes = [
        record.fields.get("note", "")
        for record in records
        if record.kind == TransactionRecord.kind
        and (record.fields["direction"], record.fields["category"]) == ("out", Category.FOOD)
        and record.fields["occurred_on"] == get_local_date(user=user)
    ]
    return offer_meal(user=user, notes=notes) if notes else []


def _build_card_reply(eaten_at: datetime, items: list[MealItem]) -> ReplyDraft:
    records = [propose_meal(items, eaten_at=eaten_at)]
    unknown_names = [item["name"] for item in items if item["serving_kcal"] is None]
    if unknown_names:
        return ReplyDraft("nutrition.unknown_dish", {"dish": ", ".join(unknown_names)}, records)
    return ReplyDraft("nutrition.meal", records=records)


FEATURE = ChatFeature(
    skill_handlers={
        Skill.NUTRITION_RECORD: handle_nutrition_record,
        Skill.NUTRITION_QUERY: handle_nutrition_query,
    },
    record_kinds=[RecordKind(MEAL_KIND_NAME, MealPayloadSerializer, save_meals, undo_meals)],
    after_save=offer_meal_after_expense,
)

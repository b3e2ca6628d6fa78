"""Builds the rows of meal confirm cards."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime

from accounts.models import User
from core.serializers import serialize_object
from messaging.drafts import ProposedRecord
from nutrition.dishes import load_dishes
from nutrition.items import MealItem, build_dish_item
from nutrition.serializers import MealPayloadSerializer

MEAL_KIND_NAME = "meal"


def propose_meal(
    items: Sequence[MealItem], *, eaten_at: datetime, alternatives: Sequence[MealItem] = ()
) -> ProposedRecord:
    payload = {"eaten_at": eaten_at, "items": items, "alternatives": alternatives}
    return ProposedRecord(MEAL_KIND_NAME, serialize_object(MealPayloadSerializer, payload))


def propose_photo_meal(
    dish_keys: Sequence[str], *, user: User, local_time: datetime
) -> ProposedRecord:
    """Propose one serving of dish_keys[0], with the other keys as its alternatives."""
    item, *alternatives = (
        build_dish_item(load_dishes()[key], locale=user.locale) for key in dish_keys
    )
    record = propose_meal([item], eaten_at=local_time, alternatives=alternatives)
    return replace(record, source="photo")

"""Offers to log the dishes of a food expense as a meal."""

from collections.abc import Sequence
from datetime import timedelta

from django.utils import timezone

from accounts.models import AssistantKey, User
from accounts.selectors import get_local_time, list_active_assistant_keys
from messaging.drafts import ReplyDraft
from messaging.models import PendingRecordState
from messaging.selectors import list_unprompted_messages
from nutrition.dishes import DishCategory
from nutrition.items import MAX_ITEM_COUNT, build_dish_item
from nutrition.proposals import MEAL_KIND_NAME, propose_meal
from nutrition.selectors import get_meal_day
from nutrition.sentences.foods import find_foods
from nutrition.sentences.segments import CUE_FILE_NAMES
from nutrition.sentences.times import MealTimes
from routing.sentence import Sentence

# After an offer that the user cancels or ignores, there is no other for this long.
OFFER_COOLDOWN = timedelta(hours=24)


def offer_meal(*, user: User, notes: Sequence[str]) -> list[ReplyDraft]:
    """Return a card with the dishes that notes name and that today's meals do not have yet."""
    now = get_local_time(user=user)
    sentence = Sentence("\n".join(notes), CUE_FILE_NAMES)
    times = MealTimes(sentence, now)
    dishes_by_key = {
        dish.key: dish
        for food in find_foods(sentence, times.indexes)
        if (dish := food.dish) and dish.category is not DishCategory.GROCERY
    }
    if not dishes_by_key or not _is_offer_allowed(user):
        return []
    logged_keys = {item["dish_key"] for item in get_meal_day(user=user, day=now.date()).items}
    # One serving of each, because an expense for "3 tô phở" usually covers other people.
    items = [
        build_dish_item(dish, locale=user.locale)
        for key, dish in dishes_by_key.items()
        if key not in logged_keys
    ][:MAX_ITEM_COUNT]
    if not items:
        return []
    record = propose_meal(items, eaten_at=min(times.resolve_time(0), now))
    return [ReplyDraft("nutrition.offer", records=[record], assistant_key=AssistantKey.NUTRITION)]


def _is_offer_allowed(user: User) -> bool:
    if AssistantKey.NUTRITION not in list_active_assistant_keys(user=user):
        return False
    unaccepted_offers = list_unprompted_messages(user=user).filter(
        created_at__gte=timezone.now() - OFFER_COOLDOWN,
        pending_records__kind=MEAL_KIND_NAME,
        pending_records__state__in=[PendingRecordState.PROPOSED, PendingRecordState.CANCELLED],
    )
    return not unaccepted_offers.exists()

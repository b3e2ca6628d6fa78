"""Offers to log the dishes of a food expense as a meal."""

from collections.abc import Sequence
from datetime import timedelta

from accounts.models import AssistantKey, User
from accounts.selectors import get_local_time, list_active_assistant_keys
from messaging.drafts import ReplyDraft
from messaging.models import MessageRole, PendingRecord, PendingRecordState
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
    if AssistantKey.NUTRITION not in list_active_assistant_keys(user=user):
        return []
    now = get_local_time(user=user)
    sentence = Sentence("\n".join(notes), CUE_FILE_NAMES)
    times = MealTimes(sentence, now)
    dishes_by_key = {
        dish.key: dish
        for food in find_foods(sentence, times.indexes)
        if (dish := food.dish) and dish.category is not DishCategory.GROCERY
    }
    if not dishes_by_key or _has_unaccepted_offer(user):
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


def _has_unaccepted_offer(user: User) -> bool:
    # An offer replies to a card; every other meal card replies to the user's message.
    offers = PendingRecord.objects.filter(
        kind=MEAL_KIND_NAME,
        message__user=user,
        message__reply_to__role=MessageRole.ASSISTANT,
        message__created_at__gte=get_local_time(user=user) - OFFER_COOLDOWN,
    )
    return offers.exclude(state=PendingRecordState.SAVED).exists()

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.db.models import QuerySet

from accounts.models import User
from accounts.selectors import get_local_date
from nutrition.items import MealItem, sum_kcal
from nutrition.models import Meal

WEEK_DAY_COUNT = 7


@dataclass(frozen=True)
class MealDay:
    date: date
    meals: list[Meal]

    @property
    def items(self) -> list[MealItem]:
        return [item for meal in self.meals for item in meal.items]

    @property
    def total_kcal(self) -> int:
        return sum_kcal(self.items)


@dataclass(frozen=True)
class MealWeek:
    days: list[MealDay]

    @property
    def logged_day_count(self) -> int:
        return sum(bool(day.meals) for day in self.days)

    @property
    def average_kcal(self) -> int:
        return round(sum(day.total_kcal for day in self.days) / max(self.logged_day_count, 1))


def list_meals(*, user: User) -> QuerySet[Meal]:
    return Meal.objects.filter(user=user).order_by("-eaten_at", "-id")


def get_meal_day(*, user: User, day: date) -> MealDay:
    return _list_meal_days(user, day, 1)[0]


def get_meal_week(*, user: User, end_date: date | None = None) -> MealWeek:
    start_date = (end_date or get_local_date(user=user)) - timedelta(days=WEEK_DAY_COUNT - 1)
    return MealWeek(_list_meal_days(user, start_date, WEEK_DAY_COUNT))


def _list_meal_days(user: User, start_date: date, day_count: int) -> list[MealDay]:
    days = [MealDay(start_date + timedelta(days=index), []) for index in range(day_count)]
    start_time = datetime.combine(start_date, time(), ZoneInfo(user.time_zone))
    meals = list_meals(user=user).filter(
        eaten_at__gte=start_time, eaten_at__lt=start_time + timedelta(days=day_count)
    )
    for meal in meals.reverse():
        day_index = (get_local_date(user=user, instant=meal.eaten_at) - start_date).days
        days[day_index].meals.append(meal)
    return days

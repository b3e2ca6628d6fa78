from functools import cache
from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.locales import get_request_locale
from core.serializers import validate_query
from core.viewsets import UserScopedViewSet
from messaging.drafts import JsonObject
from nutrition.dishes import load_dishes
from nutrition.items import build_dish_item
from nutrition.models import Meal
from nutrition.selectors import get_meal_week, list_meals
from nutrition.serializers import (
    DishTableSerializer,
    MealSerializer,
    MealWeekFilterSerializer,
    MealWeekSerializer,
)


class MealViewSet(UserScopedViewSet[Meal]):
    queryset = Meal.objects.none()
    serializer_class = MealSerializer

    def get_queryset(self) -> QuerySet[Meal]:
        return list_meals(user=get_request_user(self.request))

    def get_serializer_context(self) -> dict[str, Any]:
        return {"locale": get_request_locale(self.request._request)}

    @extend_schema(parameters=[MealWeekFilterSerializer], responses=MealWeekSerializer)
    @action(detail=False, url_path="week")
    def get_week(self, request: Request) -> Response:
        filters = validate_query(MealWeekFilterSerializer, request)
        week = get_meal_week(user=get_request_user(request), **filters)
        return Response(MealWeekSerializer(week).data)


class DishTableView(APIView):
    @extend_schema(responses=DishTableSerializer)
    def get(self, request: Request) -> Response:
        """The whole table, which the app stores and searches offline."""
        return Response(_serialize_dish_table(get_request_user(request).locale))


@cache
def _serialize_dish_table(locale: str) -> JsonObject:
    dishes = [
        {"item": build_dish_item(dish, locale=locale), "names": dish.names}
        for dish in load_dishes().values()
    ]
    return dict(DishTableSerializer({"dishes": dishes}).data)

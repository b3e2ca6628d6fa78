import factory
from django.utils import timezone

from nutrition.dishes import load_dishes
from nutrition.items import build_dish_item
from nutrition.models import Meal


class MealFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Meal

    class Params:
        dish_key = "pho_bo"

    eaten_at = factory.LazyFunction(timezone.now)
    items = factory.LazyAttribute(
        lambda meal: [build_dish_item(load_dishes()[meal.dish_key], locale="vi")]
    )
    source = "manual"

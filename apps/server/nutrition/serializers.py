import math
from datetime import UTC, datetime
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from core.errors import ApiError
from core.serializers import NfcCharField
from messaging.drafts import JsonObject
from nutrition.dishes import load_dishes
from nutrition.items import (
    MAX_ITEM_COUNT,
    MAX_NAME_LENGTH,
    MAX_QUANTITY,
    MAX_SERVING_KCAL,
    MIN_QUANTITY,
    MealItem,
    build_custom_item,
    build_dish_item,
    sum_kcal,
)
from nutrition.models import Meal, MealSource

MIN_TIME = datetime(2000, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(2100, 1, 1, tzinfo=UTC)


class UnknownDishError(ApiError):
    status_code = 400
    code = "unknown_dish"
    messages = {
        "vi": "Bơ chưa biết món “{name}”. Bạn chọn một món khác hoặc nhập số kcal nhé.",
        "en": "Bơ doesn't know “{name}” yet. Pick another dish or enter its kcal.",
    }


class MealItemSerializer(serializers.Serializer[MealItem]):
    dish_key = serializers.CharField(
        allow_null=True,
        max_length=MAX_NAME_LENGTH,
        help_text="With a key, the name and the estimates come from the dish table.",
    )
    name = NfcCharField(max_length=MAX_NAME_LENGTH)
    unit = serializers.CharField(read_only=True)
    quantity = serializers.FloatField(min_value=MIN_QUANTITY, max_value=MAX_QUANTITY)
    serving_kcal = serializers.IntegerField(
        allow_null=True,
        min_value=0,
        max_value=MAX_SERVING_KCAL,
        help_text="Null for an unknown dish, which cannot be saved.",
    )
    serving_protein_g = serializers.FloatField(read_only=True, allow_null=True)
    kcal = serializers.IntegerField(read_only=True, allow_null=True)
    protein_g = serializers.FloatField(read_only=True, allow_null=True)

    def validate(self, attrs: JsonObject) -> MealItem:
        # A PATCH makes nested fields optional too, but an item is always replaced whole.
        if not attrs.keys() >= {"dish_key", "name", "quantity", "serving_kcal"}:
            raise serializers.ValidationError(code="required")
        if math.isnan(attrs["quantity"]):
            raise serializers.ValidationError(code="invalid")
        locale = self.context["locale"]
        quantity = round(attrs["quantity"], 2)
        if dish := load_dishes().get(attrs["dish_key"]):
            return build_dish_item(dish, quantity=quantity, locale=locale)
        if attrs["serving_kcal"] is None:
            raise UnknownDishError(name=attrs["name"])
        return build_custom_item(
            attrs["name"], serving_kcal=attrs["serving_kcal"], quantity=quantity, locale=locale
        )


class MealFieldsSerializer(serializers.Serializer[Any]):
    eaten_at = serializers.DateTimeField(
        validators=[MinValueValidator(MIN_TIME), MaxValueValidator(MAX_TIME)]
    )
    items = serializers.ListField(
        child=MealItemSerializer(), min_length=1, max_length=MAX_ITEM_COUNT
    )


class MealPayloadSerializer(MealFieldsSerializer):
    alternatives = serializers.ListField(
        child=MealItemSerializer(),
        max_length=MAX_ITEM_COUNT,
        help_text="Other dishes that the first item may be.",
    )
    total_kcal = serializers.SerializerMethodField()

    def get_total_kcal(self, payload: JsonObject) -> int:
        return sum_kcal(payload["items"])


class MealSerializer(MealFieldsSerializer):
    id = serializers.UUIDField()
    total_kcal = serializers.IntegerField(read_only=True)
    # The stubs see Field.source, but the metaclass removes declared fields from the class.
    source = serializers.ChoiceField(MealSource.choices, read_only=True)  # type: ignore[assignment]

    def create(self, validated_data: JsonObject) -> Meal:
        return Meal.objects.create(source=MealSource.MANUAL, **validated_data)

    def update(self, instance: Meal, validated_data: JsonObject) -> Meal:
        for field_name, value in validated_data.items():
            setattr(instance, field_name, value)
        # Unlike save(), update() cannot recreate a row that another device has just deleted.
        Meal.objects.filter(id=instance.id).update(**validated_data)
        return instance


class MealWeekFilterSerializer(serializers.Serializer[Any]):
    until = serializers.DateField(
        source="end_date",
        required=False,
        validators=[MinValueValidator(MIN_TIME.date()), MaxValueValidator(MAX_TIME.date())],
        help_text="The last of the seven days. The default is the user's current date.",
    )


class MealDaySerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    total_kcal = serializers.IntegerField()
    meals = MealSerializer(many=True, help_text="Earliest first.")


class MealWeekSerializer(serializers.Serializer[Any]):
    days = MealDaySerializer(many=True, help_text="Seven days, earliest first.")
    average_kcal = serializers.IntegerField(help_text="Over the days that have a meal.")


class DishSerializer(serializers.Serializer[Any]):
    item = MealItemSerializer(help_text="One usual serving.")
    names = serializers.ListField(child=serializers.CharField(), help_text="In both languages.")


class DishTableSerializer(serializers.Serializer[Any]):
    dishes = DishSerializer(many=True)

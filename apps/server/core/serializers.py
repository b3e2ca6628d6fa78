import unicodedata
from datetime import date
from functools import cache
from typing import Any, TypeVar
from zoneinfo import available_timezones

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from rest_framework import serializers
from rest_framework.request import Request

from core.parsers import convert_keys_to_snake_case

ModelT = TypeVar("ModelT", bound=models.Model)

MIN_DATE = date(1970, 1, 1)
MAX_DATE = date(2100, 12, 31)
# Android and Chromium report this legacy name, which recent tz database packages omit.
TIME_ZONE_ALIASES = {"Asia/Saigon": "Asia/Ho_Chi_Minh"}


class NfcCharField(serializers.CharField):
    """Normalizes to NFC before validation: Vietnamese keyboards produce both NFC and NFD."""

    def to_internal_value(self, data: Any) -> str:
        return unicodedata.normalize("NFC", super().to_internal_value(data))


class BoundedDateField(serializers.DateField):
    default_validators = [MinValueValidator(MIN_DATE), MaxValueValidator(MAX_DATE)]


class TimeZoneField(serializers.CharField):
    """An IANA time zone name."""

    default_error_messages = {"invalid_time_zone": "value is not an IANA time zone name"}

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        name = TIME_ZONE_ALIASES.get(name, name)
        if name not in _load_time_zone_names():
            self.fail("invalid_time_zone")
        return name


class NfcModelSerializer(serializers.ModelSerializer[ModelT]):
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.CharField: NfcCharField,
        models.TextField: NfcCharField,
    }


@cache
def get_shared_serializer(
    serializer_class: type[serializers.Serializer[Any]], locale: str | None = None
) -> serializers.Serializer[Any]:
    """Return an instance for run_validation and to_representation, which keep no state.

    Each new instance builds all its fields again, which costs as much as a database query.
    """
    return serializer_class(context={"locale": locale})


def serialize_object(
    serializer_class: type[serializers.Serializer[Any]], instance: object
) -> dict[str, Any]:
    return get_shared_serializer(serializer_class).to_representation(instance)


def validate_body(
    serializer_class: type[serializers.Serializer[Any]], request: Request
) -> dict[str, Any]:
    return dict(get_shared_serializer(serializer_class).run_validation(request.data))


def validate_query(
    serializer_class: type[serializers.Serializer[Any]], request: Request
) -> dict[str, Any]:
    data = convert_keys_to_snake_case(request.query_params.dict())
    return dict(get_shared_serializer(serializer_class).run_validation(data))


@cache
def _load_time_zone_names() -> set[str]:
    return available_timezones()

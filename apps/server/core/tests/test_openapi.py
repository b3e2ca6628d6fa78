import pytest
from django.db import models
from django.urls import path
from drf_spectacular.generators import SchemaGenerator
from rest_framework import generics, serializers


class ExampleKind(models.TextChoices):
    FIRST = "example_first"
    SECOND = "example_second"


class ExampleSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(ExampleKind.choices)
    previous_kind = serializers.ChoiceField(ExampleKind.choices, allow_null=True, required=False)
    note = serializers.CharField(required=False)


@pytest.fixture(scope="module")
def components():
    view = generics.CreateAPIView.as_view(serializer_class=ExampleSerializer)
    schema = SchemaGenerator(patterns=[path("examples", view)]).get_schema(public=True)
    return schema["components"]["schemas"]


def test_enum_is_named_after_its_choices_class(components):
    assert components["ExampleKind"]["enum"] == ["example_first", "example_second"]
    assert components["Example"]["properties"]["kind"] == {
        "$ref": "#/components/schemas/ExampleKind"
    }


def test_nullable_enum_stays_nullable(components):
    assert components["Example"]["properties"]["previousKind"] == {
        "nullable": True,
        "allOf": [{"$ref": "#/components/schemas/ExampleKind"}],
    }


def test_response_requires_every_field_that_is_always_rendered(components):
    assert components["Example"]["required"] == ["kind", "previousKind"]
    assert components["ExampleRequest"]["required"] == ["kind"]

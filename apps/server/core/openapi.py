"""Adjusts drf-spectacular's output so that the app's generated types are exact."""

from collections.abc import Iterator
from enum import Enum
from typing import Any

from django.conf import settings
from django.db.models import Choices
from drf_spectacular.openapi import AutoSchema
from rest_framework.fields import empty
from rest_framework.serializers import ModelSerializer

Schema = dict[str, Any]

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"type": "string", "description": "A stable identifier in snake_case."},
        "message": {"type": "string", "description": "Text for the user, in their locale."},
        "fields": {
            "type": "object",
            "description": "Messages by field path, such as `amount` or `members.0.name`.",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
}


class ApiSchema(AutoSchema):
    def _map_basic_serializer(self, serializer: Any, direction: Any) -> Schema:
        schema: Schema = super()._map_basic_serializer(serializer, direction)  # type: ignore[no-untyped-call]
        if direction == "response" and "properties" in schema:
            serializer = serializer() if isinstance(serializer, type) else serializer
            schema["required"] = sorted(
                name for name in schema["properties"] if _is_always_rendered(serializer, name)
            )
        return schema


def _is_always_rendered(serializer: Any, field_name: str) -> bool:
    # `required` describes input. DRF omits a field from output only if the source lacks it.
    field = serializer.fields[field_name]
    return bool(
        isinstance(serializer, ModelSerializer)
        or field.required
        or field.read_only
        or field.allow_null
        or field.default is not empty
    )


def add_error_responses(result: Schema, **kwargs: Any) -> Schema:
    result["components"].setdefault("schemas", {})["Error"] = ERROR_SCHEMA
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {
                "description": "Any 4xx or 5xx response.",
                "content": {"application/json": {"schema": _build_reference("Error")}},
            }
    return result


def extract_enum_components(result: Schema, **kwargs: Any) -> Schema:
    """Replace each inline enum with a component named after the class that has its values."""
    components = result["components"].setdefault("schemas", {})
    enum_classes = _index_enum_classes()
    for schema in list(_find_enum_schemas(result)):
        enum_class = enum_classes.get(frozenset(schema["enum"]) - {None})
        if enum_class is None:
            continue
        component = {"type": schema["type"], "enum": [member.value for member in enum_class]}
        name = enum_class.__qualname__.replace(".", "")
        if components.setdefault(name, component) != component:
            name = enum_class.__module__.partition(".")[0].title() + name
            components[name] = component
        del schema["type"], schema["enum"]
        # OpenAPI 3.0 ignores the siblings of $ref, such as nullable and readOnly.
        schema.update({"allOf": [_build_reference(name)]} if schema else _build_reference(name))
    result["components"]["schemas"] = dict(sorted(components.items()))
    return result


def constrain_discriminators(result: Schema, **kwargs: Any) -> Schema:
    """Limit each variant's discriminator to its own value, so that one branch of oneOf matches."""
    components = result["components"]["schemas"]
    for discriminator in filter(None, (item.get("discriminator") for item in components.values())):
        for value, reference in discriminator["mapping"].items():
            variant = components[reference.rpartition("/")[2]]
            variant["properties"][discriminator["propertyName"]]["enum"] = [value]
    return result


def _build_reference(component_name: str) -> Schema:
    return {"$ref": f"#/components/schemas/{component_name}"}


def _find_enum_schemas(node: object) -> Iterator[Schema]:
    if isinstance(node, dict):
        if isinstance(node.get("enum"), list) and "type" in node:
            yield node
        node = list(node.values())
    if isinstance(node, list):
        for child in node:
            yield from _find_enum_schemas(child)


def _index_enum_classes() -> dict[frozenset[object], type[Enum]]:
    project_classes = [
        enum_class
        for enum_class in _find_subclasses(Enum)
        if (settings.BASE_DIR / enum_class.__module__.partition(".")[0]).is_dir()
        and issubclass(enum_class, str | int)
    ]
    # Of two classes with equal values the later one wins, so model choices sort last.
    project_classes.sort(key=lambda cls: (issubclass(cls, Choices), cls.__qualname__))
    return {frozenset(member.value for member in cls): cls for cls in project_classes}


def _find_subclasses(base_class: type[Enum]) -> Iterator[type[Enum]]:
    for subclass in base_class.__subclasses__():
        yield subclass
        yield from _find_subclasses(subclass)

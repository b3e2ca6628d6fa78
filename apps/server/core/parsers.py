import json
import math
import re
from collections.abc import Mapping
from typing import IO, Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from core.errors import InvalidInputError
from core.field_errors import INVALID_MESSAGE, UNSUPPORTED_CHARACTER_MESSAGE

MAX_JSON_DEPTH = 32
# PostgreSQL stores neither NUL nor a lone surrogate, in text or in jsonb.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


class JsonObjectParser(JSONParser):
    """Parses a camelCase JSON object into snake_case data that PostgreSQL can store."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> dict[str, Any]:
        body = stream.read(settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1)
        if len(body) > settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
            raise RequestDataTooBig("request body exceeds DATA_UPLOAD_MAX_MEMORY_SIZE")
        try:
            data = json.loads(body)
        except (ValueError, RecursionError) as error:
            raise ParseError("request body is not valid JSON") from error
        if not isinstance(data, dict):
            raise ParseError(f"request body must be an object, got {type(data).__name__}")
        _validate_value(data, ())
        return convert_keys_to_snake_case(data)


def convert_keys_to_snake_case(data: Mapping[str, Any]) -> dict[str, Any]:
    converted: dict[str, Any] = underscoreize(data, no_underscore_before_number=True)
    return converted


def _validate_value(value: object, path: tuple[str, ...]) -> None:
    if len(path) > MAX_JSON_DEPTH:
        raise ParseError(f"JSON depth exceeds {MAX_JSON_DEPTH}")
    if isinstance(value, str) and UNSTORABLE_CHARACTER_PATTERN.search(value):
        raise InvalidInputError(fields={".".join(path): UNSUPPORTED_CHARACTER_MESSAGE})
    if isinstance(value, float) and not math.isfinite(value):
        raise InvalidInputError(fields={".".join(path): INVALID_MESSAGE})
    if isinstance(value, list):
        for index, child in enumerate(value):
            _validate_value(child, (*path, str(index)))
    if isinstance(value, dict):
        for key, child in value.items():
            if UNSTORABLE_CHARACTER_PATTERN.search(key):
                raise ParseError("JSON key contains NUL or a lone surrogate")
            _validate_value(child, (*path, key))

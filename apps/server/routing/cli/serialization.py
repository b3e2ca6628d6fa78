"""The JSON form of a routing result, with the field names of the evaluation data."""

from dataclasses import asdict
from datetime import date, datetime
from typing import Any

from routing.context import RoutingResult
from routing.records import Record


def serialize_result(result: RoutingResult) -> dict[str, Any]:
    return {
        "skill": result.skill.value,
        "confidence": round(result.confidence, 4),
        "records": [serialize_record(record) for record in result.records],
    }


def serialize_record(record: Record) -> dict[str, Any]:
    fields = {
        _convert_to_camel_case(name): _serialize_value(value)
        for name, value in asdict(record).items()
    }
    return {"kind": record.kind, **fields}


def _convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def _serialize_value(value: object) -> object:
    if isinstance(value, datetime):
        return value.isoformat(timespec="minutes")
    if isinstance(value, date):
        return value.isoformat()
    return value

"""Scores reminder times on the Vietnamese time corpus of facebook/duckling (not included here).

A row applies when it names one future day, hour or minute. Seasons, quarters, ranges and past
dates are not times at which a reminder can fire.
"""

import argparse
from datetime import datetime
from pathlib import Path

from evals.outcomes import JsonObject, format_rate, read_rows, write_section
from routing.context import RoutingContext
from routing.kinds import extract_records
from routing.records import ReminderRecord
from routing.skills import Skill


def is_applicable(row: JsonObject) -> bool:
    expected = row["expected"] or {}
    return (
        row["dimension"] == "time"
        and "value" in expected
        and expected["grain"] in ("day", "hour", "minute")
        and expected["value"][:10] >= row["reference_time"][:10]
    )


def has_expected_time(row: JsonObject) -> bool:
    context = RoutingContext(now=datetime.fromisoformat(row["reference_time"]))
    records, _ = extract_records(Skill.REMINDER_CREATE, row["text"], context)
    expected = datetime.fromisoformat(row["expected"]["value"])
    compares_day = row["expected"]["grain"] == "day"
    return any(
        record.due_at.date() == expected.date() if compares_day else record.due_at == expected
        for record in records
        if isinstance(record, ReminderRecord)
    )


def main() -> None:
    parser = argparse.ArgumentParser(prog="score_duckling_times", description=__doc__)
    parser.add_argument("file", type=Path, help="JSON lines of {text, dimension, expected}")
    rows = read_rows(parser.parse_args().file, {"text", "dimension", "expected"})
    results = [(row["text"], has_expected_time(row)) for row in rows if is_applicable(row)]
    write_section("Failing rows", [text for text, is_right in results if not is_right])
    write_section("Measures", [format_rate("Times right", [is_right for _, is_right in results])])


if __name__ == "__main__":
    main()

"""Routes labelled rows and prints rates."""

import json
import sys
import time
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Any

from routing.cli.serialization import serialize_result
from routing.context import RoutingContext
from routing.router import route_message

JsonObject = dict[str, Any]

REFERENCE_TIME = datetime.fromisoformat("2027-01-13T10:00+07:00")


@dataclass(frozen=True)
class Outcome:
    expected: JsonObject
    actual: JsonObject
    duration_ms: float


def read_rows(path: Path, required_keys: set[str]) -> list[JsonObject]:
    """Return the rows of a JSON Lines file. Exits with the cause when the file is invalid."""
    try:
        lines = path.read_text(encoding="utf-8-sig").split("\n")
    except (OSError, UnicodeDecodeError) as error:
        sys.exit(f"Cannot read {path}: {error}")
    rows = []
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        try:
            row = json.loads(line)
        except ValueError as error:
            sys.exit(f"{path}:{line_number}: invalid JSON: {error}")
        if not isinstance(row, dict) or not required_keys <= row.keys():
            sys.exit(f"{path}:{line_number}: expected an object with {sorted(required_keys)}")
        rows.append(row)
    if not rows:
        sys.exit(f"{path} has no rows")
    return rows


def route_rows(rows: Iterable[JsonObject]) -> list[Outcome]:
    context = RoutingContext(now=REFERENCE_TIME)
    # The first call loads the model and the lexicons, which is start-up time.
    route_message("phở 45k", context)
    outcomes = []
    for row in rows:
        started_at = time.perf_counter()
        result = route_message(row["text"], context)
        duration_ms = (time.perf_counter() - started_at) * 1000
        outcomes.append(Outcome(row, serialize_result(result), duration_ms))
    return outcomes


def format_rate(label: str, flags: Sequence[bool], target: str = "") -> str:
    percentage = f"{sum(flags) / len(flags):.1%}" if flags else "n/a"
    return f"{label:<48}{percentage:>7}  {f'{sum(flags)}/{len(flags)}':<10}{target}".rstrip()


def write_section(title: str, lines: Iterable[str]) -> None:
    sys.stdout.write("\n  ".join([title, *lines]) + "\n\n")

"""Reads {"text"} JSON lines on stdin and writes one {"skill", "confidence", "records"} line each.

An invalid line gets an `unknown` result with an "error" field, so that the output stays aligned
with the input, and the exit status is 1.
"""

import argparse
import json
import sys
from datetime import datetime
from zoneinfo import ZoneInfo

from routing.cli.serialization import serialize_result
from routing.context import RoutingContext, RoutingResult
from routing.router import route_message
from routing.skills import Skill

DEFAULT_TIME_ZONE = ZoneInfo("Asia/Ho_Chi_Minh")


def parse_reference_time(value: str) -> datetime:
    try:
        now = datetime.fromisoformat(value)
    except ValueError:
        raise argparse.ArgumentTypeError(
            f"expected an ISO 8601 time such as 2027-01-13T10:00+07:00, got {value!r}"
        ) from None
    return now if now.tzinfo else now.replace(tzinfo=DEFAULT_TIME_ZONE)


def parse_text(line: bytes) -> str:
    row = json.loads(line)
    text = row.get("text") if isinstance(row, dict) else None
    if not isinstance(text, str):
        raise ValueError('expected an object with a string "text"')
    return text


def main() -> int:
    parser = argparse.ArgumentParser(prog="route-messages", description=__doc__)
    parser.add_argument(
        "--now",
        type=parse_reference_time,
        default=datetime.now(DEFAULT_TIME_ZONE),
        metavar="ISO_TIME",
        help=f"the user's local time; {DEFAULT_TIME_ZONE} when it has no offset (default: now)",
    )
    context = RoutingContext(now=parser.parse_args().now)

    exit_status = 0
    for line_number, line in enumerate(sys.stdin.buffer, start=1):
        try:
            text = parse_text(line)
        except ValueError as error:
            exit_status = 1
            sys.stderr.write(f"line {line_number}: {error}\n")
            output = serialize_result(RoutingResult(Skill.UNKNOWN, 0.0)) | {"error": str(error)}
        else:
            output = serialize_result(route_message(text, context))
        output_line = json.dumps(output, ensure_ascii=False) + "\n"
        sys.stdout.buffer.write(output_line.encode(errors="backslashreplace"))
        sys.stdout.buffer.flush()
    return exit_status


if __name__ == "__main__":
    sys.exit(main())

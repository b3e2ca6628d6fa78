"""Prints routing accuracy per measure, skill and tag, and the failing rows."""

import argparse
import json
import math
from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator, Sequence
from pathlib import Path

from evals.measures import (
    TRANSACTION_FIELDS,
    compare_categories,
    has_expected_records,
    has_expected_skill,
    has_transaction,
    is_correct,
)
from evals.outcomes import Outcome, format_rate, read_rows, route_rows, write_section
from routing.skills import Skill

DEVELOPMENT_FILES = sorted((Path(__file__).parent / "routing").glob("development*.jsonl"))


def format_measures(outcomes: Sequence[Outcome]) -> Iterator[str]:
    money = [outcome for outcome in outcomes if outcome.expected["skill"] == Skill.MONEY_RECORD]
    others = [outcome for outcome in outcomes if outcome.expected["skill"] != Skill.MONEY_RECORD]
    yield format_rate(
        "money.record: amounts, directions, dates right",
        [has_expected_records(outcome, TRANSACTION_FIELDS) for outcome in money],
        "target >= 95%",
    )
    yield format_rate(
        "Category acceptable, per transaction",
        [flag for outcome in money for flag in compare_categories(outcome)],
        "target >= 92%",
    )
    yield format_rate(
        "Skill right", [has_expected_skill(outcome) for outcome in outcomes], "target >= 95%"
    )
    yield format_rate(
        "Other record kinds: every field right",
        [has_expected_records(outcome) for outcome in others if outcome.expected["records"]],
        "target >= 92%",
    )
    yield format_rate(
        "Other skills that yield a transaction",
        [has_transaction(outcome) for outcome in others],
        "target <= 1%",
    )
    durations_ms = sorted(outcome.duration_ms for outcome in outcomes)
    p95_ms = durations_ms[math.ceil(0.95 * len(durations_ms)) - 1]
    yield f"Routing time per sentence, p95: {p95_ms:.2f} ms (target <= 5 ms)"


def format_groups(
    outcomes: Sequence[Outcome], get_group_names: Callable[[Outcome], Iterable[str]]
) -> list[str]:
    flags_by_group = defaultdict(list)
    for outcome in outcomes:
        for name in get_group_names(outcome):
            flags_by_group[name].append(is_correct(outcome))
    return [format_rate(name, flags) for name, flags in sorted(flags_by_group.items())]


def format_failure(outcome: Outcome) -> str:
    expected, actual = outcome.expected, outcome.actual
    return (
        f"{expected['text']!r}\n"
        f"    expected {expected['skill']} {json.dumps(expected['records'], ensure_ascii=False)}\n"
        f"    actual   {actual['skill']} ({actual['confidence']:.2f}) "
        f"{json.dumps(actual['records'], ensure_ascii=False)}"
    )


def main() -> None:
    parser = argparse.ArgumentParser(prog="eval", description=__doc__)
    parser.add_argument(
        "files",
        nargs="*",
        type=Path,
        default=DEVELOPMENT_FILES,
        metavar="FILE",
        help="JSON lines of {text, skill, tags, records} (default: the development data)",
    )
    outcomes = route_rows(
        row
        for path in parser.parse_args().files
        for row in read_rows(path, {"text", "skill", "records"})
    )
    write_section(
        "Failing rows", [format_failure(outcome) for outcome in outcomes if not is_correct(outcome)]
    )
    write_section("Rows fully right, per tag", format_groups(outcomes, _get_tags))
    write_section("Rows fully right, per skill", format_groups(outcomes, _get_skills))
    write_section("Measures", format_measures(outcomes))


def _get_tags(outcome: Outcome) -> list[str]:
    return list(outcome.expected.get("tags", []))


def _get_skills(outcome: Outcome) -> list[str]:
    return [outcome.expected["skill"]]


if __name__ == "__main__":
    main()

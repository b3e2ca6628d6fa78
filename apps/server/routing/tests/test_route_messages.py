import json
import subprocess
import sys
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]


def run_command(stdin, now="2027-01-13T10:00+07:00"):
    return subprocess.run(
        [sys.executable, "-m", "routing.cli.route_messages", "--now", now],
        input=stdin,
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        encoding="utf-8",
        check=False,
    )


def test_record_fields_are_camel_case_with_iso_dates():
    process = run_command('{"text": "hôm qua mua thịt gà 95k"}\n')

    assert json.loads(process.stdout)["records"] == [
        {
            "kind": "transaction",
            "amount": 95_000,
            "direction": "out",
            "category": "food",
            "note": "Thịt gà",
            "occurredOn": "2027-01-12",
        }
    ]


def test_due_time_is_local_to_now():
    process = run_command('{"text": "20 phút nữa nhắc tôi họp"}\n', now="2027-01-13T23:50-05:00")

    assert json.loads(process.stdout)["records"][0]["dueAt"] == "2027-01-14T00:10"


def test_invalid_line_keeps_output_aligned_and_fails():
    process = run_command('not json\n{"text": 5}\n{"text": "phở 45k"}\n')

    skills = [json.loads(line)["skill"] for line in process.stdout.splitlines()]
    assert (skills, process.returncode) == (["unknown", "unknown", "money.record"], 1)


def test_invalid_reference_time_is_named():
    assert "got 'yesterday'" in run_command("", now="yesterday").stderr

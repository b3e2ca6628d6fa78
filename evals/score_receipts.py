"""Scores receipt reading on labelled photos, which this repository does not contain."""

import argparse
import json
import sys
import time
from datetime import UTC, datetime
from io import BytesIO
from pathlib import Path
from statistics import median

from PIL import Image

from evals.outcomes import JsonObject, format_rate, write_section
from photos.images import normalize_image
from photos.receipts.ocr import recognize_text
from photos.receipts.parser import Receipt, parse_receipt


def main() -> None:
    parser = argparse.ArgumentParser(prog="score_receipts", description=__doc__)
    parser.add_argument("file", type=Path, help="JSON array of {source_path, total, date}")
    parser.add_argument("photo_directory", type=Path, help="The base of each source_path")
    arguments = parser.parse_args()
    results: list[tuple[JsonObject, Receipt | None]] = []
    durations = []
    for label in read_purchase_labels(arguments.file):
        started_at = time.perf_counter()
        results.append((label, read_receipt(arguments.photo_directory / label["source_path"])))
        durations.append(time.perf_counter() - started_at)
    write_section("Measures", [*format_measures(results), f"Median {median(durations):.2f} s"])


def read_purchase_labels(path: Path) -> list[JsonObject]:
    try:
        labels = json.loads(path.read_text(encoding="utf-8"))
    except (OSError, ValueError) as error:
        sys.exit(f"Cannot read {path}: {error}")
    return [
        label
        for label in labels
        if label.get("document_type", "purchase_receipt") == "purchase_receipt"
    ] or sys.exit(f"{path} has no purchase receipt")


def read_receipt(path: Path) -> Receipt | None:
    if not path.is_file():
        sys.exit(f"{path} does not exist")
    with path.open("rb") as file:
        image = Image.open(BytesIO(normalize_image(file)))
    return parse_receipt(recognize_text(image), today=datetime.now(UTC).date())


def format_measures(results: list[tuple[JsonObject, Receipt | None]]) -> list[str]:
    exact_flags = [
        receipt is not None and receipt.total == label["total"] for label, receipt in results
    ]
    wrong_flags = [
        receipt is not None and receipt.total != label["total"] for label, receipt in results
    ]
    date_flags = [
        receipt is not None and str(receipt.date) == label["date"]
        for label, receipt in results
        if label.get("date")
    ]
    receipts = [receipt for _, receipt in results if receipt]
    item_sum_flags = [
        sum(item.amount for item in receipt.items) == receipt.total for receipt in receipts
    ]
    return [
        format_rate("Exact total", exact_flags, "target >= 92%"),
        format_rate("Wrong total", wrong_flags, "target <= 3%"),
        format_rate("Total marked uncertain", [receipt.is_total_uncertain for receipt in receipts]),
        format_rate("Exact date", date_flags),
        format_rate("Items that add up to the total", item_sum_flags),
    ]


if __name__ == "__main__":
    main()

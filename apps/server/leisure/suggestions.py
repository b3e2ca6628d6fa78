"""Well-known films and books, for a request that names no title."""

import csv
import random
from datetime import date
from functools import cache

from leisure.phrases import DATA_DIRECTORY
from leisure.works import Work

SOURCE_NAME = "Xóm Nhỏ"
SUGGESTION_COUNT = 6


@cache
def _load_rows(catalog: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / f"{catalog}.csv").open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def list_bundled_works(*, catalog: str, locale: str, genre: str | None = None) -> list[Work]:
    return [
        Work(
            id=f"{catalog}-{index}",
            title=row[f"title_{locale}"],
            source_name=SOURCE_NAME,
            author=row["author"],
            year=int(row["year"]),
            synopsis=row[f"synopsis_{locale}"],
        )
        for index, row in enumerate(_load_rows(catalog))
        if genre is None or genre in row["genres"].split()
    ]


def list_suggestions(*, catalog: str, locale: str, genre: str | None, today: date) -> list[Work]:
    """Return a selection that changes each day."""
    works = list_bundled_works(catalog=catalog, locale=locale, genre=genre)
    return random.Random(today.toordinal()).sample(works, min(SUGGESTION_COUNT, len(works)))

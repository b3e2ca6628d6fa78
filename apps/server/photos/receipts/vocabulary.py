import re
import tomllib
from functools import cache
from pathlib import Path

from routing.text import fold_text

# The recognizer lacks most Vietnamese letters. It reads "ô" as 6, 8 or &, "ơ" as d, "ư" as ur.
_MISREAD_O = re.compile(r"(?<=[a-z])[068&](?=[a-z])|(?<=\b[cs])[68]\b|(?<=u)d(?=[cn])")
_MISREAD_U = re.compile(r"u[ri](?=[ao])")
_NON_LETTERS = re.compile(r"[^a-z]")


@cache
def load_vocabulary(table_name: str) -> dict[str, list[str]]:
    text = Path(__file__).with_suffix(".toml").read_text(encoding="utf-8")
    table: dict[str, list[str]] = tomllib.loads(text)[table_name]
    return table


def build_match_key(text: str) -> str:
    """Return the folded letters of text, without the spaces that the recognizer often drops."""
    return _NON_LETTERS.sub("", _MISREAD_U.sub("u", _MISREAD_O.sub("o", fold_text(text))))

"""Reads the amounts and the role of each row of a receipt."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import StrEnum
from functools import cache

from rapidfuzz.distance import LCSseq, Levenshtein

from photos.receipts.layout import TextBox, group_rows
from photos.receipts.vocabulary import build_match_key, load_vocabulary

_GROUPED_AMOUNT = re.compile(
    r"(?<!\d)(?<!\d[.,])(?P<sign>-)?(?P<digits>[1-9]\d{0,2}(?:[.,] ?\d{3}){1,3})"
    r"(?:[.,](?P<fraction>\d{1,2}))?(?![.,]?\d| ?(?:/|kg|g\b|ml))",
    re.IGNORECASE,
)
# Codes and weights look the same, so this form must end its box.
_PLAIN_AMOUNT = re.compile(
    r"(?:^|(?<=[a-z: ]))(?P<sign>-)?(?P<digits>[1-9]\d{0,4} ?\d{2,3})(?:[.,]00)? ?(?:d|đ|vn[dđ])?$",
    re.IGNORECASE,
)
_MISREAD_GROUP = re.compile(r"\d[\dOo]{0,2}(?:[.,][\dOoC]{3})+")
_CURRENCY_SUFFIX = re.compile(r"[uv]nd$")
_PARENTHESIS = re.compile(r"(?<=\w\w) ?\(.*")
_MIN_FUZZY_LENGTH = 6
_MAX_LABEL_OFFSET = 3


class Role(StrEnum):
    PAYABLE = "payable"
    TOTAL = "total"
    SUBTOTAL = "subtotal"
    DISCOUNT = "discount"
    SURCHARGE = "surcharge"
    PAYMENT = "payment"
    CHANGE = "change"
    IGNORED = "ignored"


TOTAL_ROLES = (Role.PAYABLE, Role.TOTAL, Role.SUBTOTAL)


@dataclass(frozen=True)
class Row:
    boxes: Sequence[TextBox]
    # The text without its amounts.
    label: str
    role: Role | None
    # From left to right. An amount that is printed with a minus sign is negative.
    amounts: Sequence[int]

    @property
    def text(self) -> str:
        return " ".join(box.text for box in self.boxes)

    @property
    def amount(self) -> int:
        """The absolute value of the last amount, or 0."""
        return abs(self.amounts[-1]) if self.amounts else 0


def read_rows(boxes: Sequence[TextBox]) -> list[Row]:
    boxes = [replace(box, text=unicodedata.normalize("NFKC", box.text)) for box in boxes]
    rows = [_read_row(row_boxes) for row_boxes in group_rows(boxes)]
    _join_detached_amounts(rows)
    return rows


def _read_row(boxes: Sequence[TextBox]) -> Row:
    texts = [_MISREAD_GROUP.sub(lambda m: re.sub("[OoC]", "0", m[0]), box.text) for box in boxes]
    label = " ".join(_GROUPED_AMOUNT.sub("", text) for text in texts).strip()
    role = _classify_label(label)
    amounts = [_parse_amount(match) for text in texts for match in _GROUPED_AMOUNT.finditer(text)]
    plain_match = _PLAIN_AMOUNT.search(texts[-1])
    if plain_match and not _GROUPED_AMOUNT.search(texts[-1]):
        amount = _parse_amount(plain_match)
        is_price_column = len(boxes) > 1 and plain_match.start() == 0 and amount % 100 == 0
        if role or is_price_column:
            amounts.append(amount)
    return Row(boxes, label, role, amounts)


def _parse_amount(match: re.Match[str]) -> int:
    rounds_up = (match.groupdict().get("fraction") or "0")[0] >= "5"
    amount = int(re.sub(r"\D", "", match["digits"])) + rounds_up
    return -amount if match["sign"] else amount


def _join_detached_amounts(rows: list[Row]) -> None:
    """Realign a total whose amount is printed, or appears on curled paper, one row off."""
    for index in range(len(rows)):
        if rows[index].role not in TOTAL_ROLES or rows[index].amounts:
            continue
        end = next((other for other in range(index, len(rows)) if not rows[other].role), index)
        if _is_bare_amount(rows[end]):
            _shift_amounts(rows, range(index, end + 1))
        elif index > 0 and _is_bare_amount(rows[index - 1]):
            _shift_amounts(rows, [index, index - 1])


def _shift_amounts(rows: list[Row], indexes: Sequence[int]) -> None:
    """Give each row at indexes the amounts of the next one, and the last one none."""
    shifted_amounts = [*(rows[index].amounts for index in indexes[1:]), ()]
    for index, amounts in zip(indexes, shifted_amounts, strict=True):
        rows[index] = replace(rows[index], amounts=amounts)


def _is_bare_amount(row: Row) -> bool:
    return len(row.amounts) == 1 and len(_build_label_key(row.label)) <= 1


def _build_label_key(label: str) -> str:
    return _CURRENCY_SUFFIX.sub("", build_match_key(_PARENTHESIS.sub("", label)))


@cache
def _list_label_keys() -> list[tuple[str, Role]]:
    return [
        (build_match_key(phrase), Role(role))
        for role, phrases in load_vocabulary("labels").items()
        for phrase in phrases
    ]


def _classify_label(label: str) -> Role | None:
    key = _build_label_key(label)
    scores = ((_score_phrase(key, phrase), role) for phrase, role in _list_label_keys())
    score, role = max(scores, key=lambda item: item[0])
    return role if score > 0 else None


def _score_phrase(key: str, phrase: str) -> float:
    """Score how well phrase matches the start of key; 0 means no match."""
    if len(phrase) < _MIN_FUZZY_LENGTH:
        # The extra letter allows for the currency sign.
        return len(phrase) if key in (phrase, f"{phrase}d") else 0
    max_distance = len(phrase) // 4
    # A fast upper bound on the number of letters that any alignment below can match.
    if LCSseq.similarity(key[: len(phrase) + _MAX_LABEL_OFFSET + 1], phrase) < (
        len(phrase) - max_distance
    ):
        return 0
    best_score = 0.0
    for offset in range(_MAX_LABEL_OFFSET + 1):
        for length in range(len(phrase) - max_distance, len(phrase) + 2):
            distance = Levenshtein.distance(
                key[offset : offset + length], phrase, score_cutoff=max_distance
            )
            # An inexact match must explain most of the label, or item names would match.
            unmatched_count = max(0, len(key) - length)
            if distance <= max_distance and distance * unmatched_count <= len(phrase) // 2:
                best_score = max(best_score, len(phrase) - 2 * distance - offset / 2)
    return best_score

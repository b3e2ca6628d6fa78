"""Groups text boxes into the rows of a receipt that may be tilted or curled."""

import cmath
import math
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean, median

# Both in box heights.
MAX_ROW_OFFSET = 0.55
SLOPE_NEIGHBORHOOD = 6


@dataclass(frozen=True)
class TextBox:
    text: str
    # The recognizer's confidence, from 0 to 1.
    score: float
    # The midpoints of the left and the right edge, as x + yj in pixels.
    left: complex
    right: complex
    height: float

    @property
    def center(self) -> complex:
        return (self.left + self.right) / 2

    @property
    def width(self) -> float:
        return abs(self.right - self.left)


def group_rows(boxes: Sequence[TextBox]) -> list[list[TextBox]]:
    """Return the rows from top to bottom, each with its boxes from left to right."""
    if not boxes:
        return []
    text_height = median(box.height for box in boxes)
    center_x = median(box.center.real for box in boxes)
    row_y = {
        box: box.center.imag
        - _estimate_slope(box, boxes, text_height) * (box.center.real - center_x)
        for box in boxes
    }
    rows: list[list[TextBox]] = []
    for box in sorted(boxes, key=row_y.__getitem__):
        row = rows[-1] if rows else []
        max_offset = MAX_ROW_OFFSET * max(box.height, text_height)
        is_aligned = row and row_y[box] - fmean(row_y[other] for other in row) < max_offset
        if is_aligned and not any(_share_column(box, other) for other in row):
            row.append(box)
        else:
            rows.append([box])
    return [sorted(row, key=lambda box: box.left.real) for row in rows]


def _estimate_slope(box: TextBox, boxes: Sequence[TextBox], text_height: float) -> float:
    """Average the directions of nearby boxes. That of a short box is imprecise."""
    direction = sum(
        (other.right - other.left)
        * other.width
        / (1 + ((other.center - box.center).imag / (SLOPE_NEIGHBORHOOD * text_height)) ** 2)
        for other in boxes
    )
    return math.tan(cmath.phase(direction))


def _share_column(first: TextBox, second: TextBox) -> bool:
    overlap = min(first.right.real, second.right.real) - max(first.left.real, second.left.real)
    return overlap > min(first.width, second.width) / 2

"""Chooses the amount paid, from the labels of the amounts and from how they add up."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import combinations, pairwise

from photos.receipts.rows import TOTAL_ROLES, Role, Row

ADJUSTMENT_ROLES = (Role.DISCOUNT, Role.SURCHARGE)
LABEL_SCORES = {Role.PAYABLE: 4.0, Role.TOTAL: 3.0, Role.SUBTOTAL: 2.0}
# The score of each independent confirmation of an amount.
CONFIRMATION_SCORE = 1.5
MIN_SCORE = 2.0
MIN_TOTAL = 500
MAX_ADJUSTMENT_COUNT = 6
# Percentages and weighed goods are rounded to the đồng.
ROUNDING_TOLERANCE = 2


@dataclass(frozen=True)
class Total:
    amount: int
    is_uncertain: bool


@dataclass(frozen=True)
class _Candidate:
    amount: int
    label_score: float
    confirmation_count: int

    @property
    def score(self) -> float:
        return self.label_score + CONFIRMATION_SCORE * self.confirmation_count


def find_total(summary_rows: Sequence[Row], item_sum: int) -> Total | None:
    """Return one of the printed amounts, never a computed one.

    summary_rows are the rows after the items. The total is uncertain unless another part of the
    receipt confirms it and no other amount scores nearly as high.
    """
    rows = [row for row in summary_rows if row.amount]
    amounts = {row.amount for row in rows if row.role not in (*ADJUSTMENT_ROLES, Role.CHANGE)}
    adjusted_amounts = _find_adjusted_amounts(rows, amounts, item_sum)
    candidates = sorted(
        (
            _build_candidate(amount, rows, item_sum, amount in adjusted_amounts.values())
            for amount in amounts - adjusted_amounts.keys() - _find_tendered_amounts(rows, amounts)
            if amount >= MIN_TOTAL
        ),
        key=lambda candidate: (candidate.score, candidate.amount),
        reverse=True,
    )
    if not candidates or candidates[0].score < MIN_SCORE:
        return None
    best, *others = candidates
    is_contested = any(best.score - other.score < CONFIRMATION_SCORE for other in others)
    is_supported = best.label_score > 0 and best.confirmation_count > 0
    # A subtotal with a discount or a tax means that the final amount was not read.
    is_intermediate = (
        best.label_score == LABEL_SCORES[Role.SUBTOTAL]
        and any(row.role in ADJUSTMENT_ROLES for row in rows)
        and not _is_paid(best.amount, rows)
    )
    return Total(best.amount, is_uncertain=is_contested or is_intermediate or not is_supported)


def _build_candidate(
    amount: int, rows: Sequence[Row], item_sum: int, is_adjusted: bool
) -> _Candidate:
    label_scores = [
        LABEL_SCORES[row.role] for row in rows if row.amount == amount and row.role in LABEL_SCORES
    ]
    confirmations = [
        len(label_scores) > 1,
        _is_close(amount, item_sum),
        is_adjusted,
        _is_paid(amount, rows),
        # A subtraction that holds is further evidence, even if the change has no legible label.
        any(
            row.role is Role.PAYMENT
            and next_row.role in (Role.CHANGE, None)
            and row.amount - next_row.amount == amount != next_row.amount
            for row, next_row in pairwise(rows)
        ),
    ]
    return _Candidate(amount, max(label_scores, default=0), sum(confirmations))


def _is_paid(amount: int, rows: Sequence[Row]) -> bool:
    """Return whether a payment, or the sum of the payments, less the change equals amount."""
    payments = [row.amount for row in rows if row.role is Role.PAYMENT]
    changes = [row.amount for row in rows if row.role is Role.CHANGE] or [0]
    return any(paid - change == amount for paid in (*payments, sum(payments)) for change in changes)


def _find_tendered_amounts(rows: Sequence[Row], amounts: set[int]) -> set[int]:
    """Return the payments that exceed a printed amount by the change, even if labelled a total."""
    payments = {row.amount for row in rows if row.role is Role.PAYMENT}
    changes = [row.amount for row in rows if row.role is Role.CHANGE]
    return {paid for paid in payments for change in changes if paid - change in amounts}


def _find_adjusted_amounts(rows: Sequence[Row], amounts: set[int], item_sum: int) -> dict[int, int]:
    """Map each amount that discounts, taxes or fees turn into a later printed one to that one."""
    adjustments = [
        -row.amount if row.role is Role.DISCOUNT else row.amount
        for row in rows
        if row.role in ADJUSTMENT_ROLES
    ][:MAX_ADJUSTMENT_COUNT]
    differences = {
        sum(subset)
        for size in range(1, len(adjustments) + 1)
        for subset in combinations(adjustments, size)
    }
    bases = [(-1, item_sum)] + [
        (index, row.amount) for index, row in enumerate(rows) if row.role in TOTAL_ROLES
    ]
    # An amount that is printed again after its adjusted value is still the total.
    last_indexes = {row.amount: index for index, row in enumerate(rows) if row.amount in amounts}
    return {
        base: amount
        for base_index, base in bases
        for amount, index in last_indexes.items()
        if base and index > last_indexes.get(base, base_index)
        if any(_is_close(base + difference, amount) for difference in differences)
    }


def _is_close(first_amount: int, second_amount: int) -> bool:
    return abs(first_amount - second_amount) <= ROUNDING_TOLERANCE

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from django.db.models import F, QuerySet, Sum

from accounts.models import User
from money.debts.models import Debt, DebtDirection
from routing.text import fold_text


class OpenDebt(NamedTuple):
    id: UUID
    counterparty: str
    direction: str
    remaining_amount: int


@dataclass(frozen=True)
class CounterpartyTotal:
    counterparty: str
    direction: str
    # Oldest first.
    debts: list[OpenDebt]

    @property
    def remaining_amount(self) -> int:
        return sum(debt.remaining_amount for debt in self.debts)

    @property
    def debt_count(self) -> int:
        return len(self.debts)


@dataclass(frozen=True)
class DebtSummary:
    owed_amount: int
    owe_amount: int
    # Largest remaining_amount first.
    counterparty_totals: list[CounterpartyTotal]


def list_debts(*, user: User) -> QuerySet[Debt]:
    """Return the debts owed to the user, then those that the user owes, then the settled ones."""
    debts = Debt.objects.filter(user=user).prefetch_related("repayments")
    return debts.order_by("settled", "-direction", "-created_at")


def summarize_debts(*, user: User) -> DebtSummary:
    rows = (
        Debt.objects.filter(user=user, settled=False)
        .annotate(unpaid_amount=F("amount") - Sum("repayments__amount", default=0))
        .order_by("created_at")
        .values_list("id", "counterparty", "direction", "unpaid_amount")
    )
    groups: dict[tuple[str, str], list[OpenDebt]] = defaultdict(list)
    for debt in map(OpenDebt._make, rows):
        groups[_normalize_name(debt.counterparty), debt.direction].append(debt)
    totals = [
        CounterpartyTotal(debts[0].counterparty, debts[0].direction, debts)
        for debts in groups.values()
    ]
    amounts = dict.fromkeys(DebtDirection.values, 0)
    for total in totals:
        amounts[total.direction] += total.remaining_amount
    return DebtSummary(
        owed_amount=amounts[DebtDirection.OWED],
        owe_amount=amounts[DebtDirection.OWE],
        counterparty_totals=sorted(totals, key=lambda total: -total.remaining_amount),
    )


def find_counterparty_totals(
    *, user: User, name: str, direction: str | None = None
) -> list[CounterpartyTotal]:
    """Return the totals that match name best: exactly, without diacritics, or without a title."""
    totals = [
        total
        for total in summarize_debts(user=user).counterparty_totals
        if direction in (None, total.direction)
    ]
    matchers: list[Callable[[str], bool]] = [
        lambda other: _normalize_name(other) == _normalize_name(name),
        lambda other: fold_text(other).split() == fold_text(name).split(),
        lambda other: _has_suffix(other, name) or _has_suffix(name, other),
    ]
    for is_match in matchers:
        if matches := [total for total in totals if is_match(total.counterparty)]:
            return matches
    return []


def _normalize_name(name: str) -> str:
    # Diacritics are kept: Hà and Hạ are different people.
    return " ".join(name.casefold().split())


def _has_suffix(name: str, suffix: str) -> bool:
    return fold_text(name).endswith(f" {fold_text(suffix)}")

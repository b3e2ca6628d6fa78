from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db import models

from accounts.models import User
from money.budgets.models import Budget
from money.months import get_month_range
from money.transactions.models import Transaction, TransactionDirection

WARNING_PERCENT = 80
FULL_PERCENT = 100


class BudgetLevel(models.TextChoices):
    WITHIN = "within"
    NEAR = "near"
    REACHED = "reached"


@dataclass(frozen=True)
class BudgetStatus:
    id: UUID
    category: str
    month: date
    monthly_limit: int
    spent_amount: int

    @property
    def remaining_amount(self) -> int:
        """Negative when the limit is exceeded."""
        return self.monthly_limit - self.spent_amount

    @property
    def spent_percent(self) -> int:
        """Rounded down, so that 100 means that nothing remains."""
        return self.spent_amount * 100 // self.monthly_limit

    @property
    def level(self) -> BudgetLevel:
        if self.spent_percent >= FULL_PERCENT:
            return BudgetLevel.REACHED
        return BudgetLevel.NEAR if self.spent_percent >= WARNING_PERCENT else BudgetLevel.WITHIN


def list_budget_statuses(
    *, user: User, month: date, category: str | None = None
) -> list[BudgetStatus]:
    """Return the budgets of the month that contains month, highest spent_percent first."""
    month = month.replace(day=1)
    rows = Budget.objects.filter(user=user, month__lte=month)
    if category is not None:
        rows = rows.filter(category=category)
    newest_rows = rows.order_by("category", "-created_at").distinct("category")
    limits = [(row, row.monthly_limit) for row in newest_rows if row.monthly_limit is not None]
    if not limits:
        return []
    expenses = Transaction.objects.filter(
        user=user, occurred_on__range=get_month_range(month), direction=TransactionDirection.OUT
    )
    spent_amounts = dict(expenses.values_list("category").annotate(total=models.Sum("amount")))
    statuses = [
        BudgetStatus(row.id, row.category, month, limit, spent_amounts.get(row.category, 0))
        for row, limit in limits
    ]
    return sorted(statuses, key=lambda status: -status.spent_percent)

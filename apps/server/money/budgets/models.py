import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User
from money.categories import Category


class Budget(models.Model):
    """A category's limit from `month` on. Of the rows that cover a month, the newest applies.

    A change inserts a row, so earlier months keep their limit and an undo restores the old one.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="budgets")
    category = models.CharField(max_length=16, choices=Category)
    # The first day of the month.
    month = models.DateField()
    # Null ends the budget.
    monthly_limit = models.BigIntegerField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"budget {self.id}"


class BudgetNote(models.Model):
    """The highest threshold that the chat has announced for a limit in a month."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    category = models.CharField(max_length=16, choices=Category)
    month = models.DateField()
    monthly_limit = models.BigIntegerField()
    threshold_percent = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "category", "month", "monthly_limit"], name="budget_note_unique"
            )
        ]

    def __str__(self) -> str:
        return f"budget note {self.pk}"

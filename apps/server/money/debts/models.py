import uuid
from functools import cached_property

from django.db import models
from django.utils import timezone

from accounts.models import User
from money.fields import MAX_NAME_LENGTH


class DebtDirection(models.TextChoices):
    # The user owes the counterparty.
    OWE = "owe"
    # The counterparty owes the user.
    OWED = "owed"


class Debt(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="debts")
    counterparty = models.CharField(max_length=MAX_NAME_LENGTH)
    amount = models.BigIntegerField()
    direction = models.CharField(max_length=4, choices=DebtDirection)
    due_on = models.DateField(null=True)
    settled = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"debt {self.id}"

    @cached_property
    def repaid_amount(self) -> int:
        return sum(repayment.amount for repayment in self.repayments.all())

    @property
    def remaining_amount(self) -> int:
        return 0 if self.settled else self.amount - self.repaid_amount


class DebtRepayment(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    debt = models.ForeignKey(Debt, on_delete=models.CASCADE, related_name="repayments")
    amount = models.BigIntegerField()
    paid_on = models.DateField()
    # The confirm card row that saved this. One row can repay several debts of a counterparty.
    pending_record_id = models.UUIDField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["-paid_on", "-created_at"]

    def __str__(self) -> str:
        return f"debt repayment {self.id}"

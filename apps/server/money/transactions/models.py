import uuid

from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models
from django.utils import timezone

from accounts.models import User
from money.categories import Category
from money.transactions.search import SearchText
from routing.amounts import MAX_AMOUNT

MAX_NOTE_LENGTH = 500


class TransactionDirection(models.TextChoices):
    IN = "in"
    OUT = "out"


class TransactionSource(models.TextChoices):
    CHAT = "chat"
    PHOTO = "photo"
    MANUAL = "manual"


class BaseTransaction(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    amount = models.BigIntegerField()
    direction = models.CharField(max_length=3, choices=TransactionDirection)
    category = models.CharField(max_length=16, choices=Category)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    occurred_on = models.DateField()
    source = models.CharField(max_length=8, choices=TransactionSource)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class Transaction(BaseTransaction):
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="transactions", db_index=False
    )
    search_text = models.GeneratedField(
        expression=SearchText("note"), output_field=models.TextField(), db_persist=True
    )

    class Meta:
        indexes = [
            # Serves the month page in its order and the month summary, whatever the history's size.
            models.Index(
                fields=["user", "-occurred_on", "-created_at", "-id"], name="transaction_user_day"
            ),
            # Without it, a search for a rare word reads the user's whole history.
            GinIndex(
                "user", OpClass("search_text", name="gin_trgm_ops"), name="transaction_user_search"
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(amount__range=(1, MAX_AMOUNT)), name="transaction_amount_range"
            )
        ]

    def __str__(self) -> str:
        return f"transaction {self.id}"


class DeletedTransaction(BaseTransaction):
    """The copy from which undo restores a transaction."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    deleted_at = models.DateTimeField(default=timezone.now)
    # True until the user adds a transaction, which may take the capacity that this row freed.
    is_limit_exempt = models.BooleanField(default=True)

    def __str__(self) -> str:
        return f"deleted transaction {self.id}"


class LearnedCategory(models.Model):
    """The category that a user chose for an item, which routing proposes from then on."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    item_key = models.TextField()
    category = models.CharField(max_length=16, choices=Category)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "item_key"], name="learned_category_user_item")
        ]

    def __str__(self) -> str:
        return f"learned category {self.pk}"

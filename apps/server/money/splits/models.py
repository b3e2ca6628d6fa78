import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User

MAX_TITLE_LENGTH = 120


class SplitMode(models.TextChoices):
    EQUAL = "equal"
    CUSTOM = "custom"


class Split(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="splits")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    total = models.BigIntegerField()
    mode = models.CharField(max_length=8, choices=SplitMode)
    # A list of {name, share, paid}. The shares sum to total.
    members = models.JSONField()
    # The index in members of the person who paid the bill.
    payer_index = models.PositiveSmallIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["-created_at"]

    def __str__(self) -> str:
        return f"split {self.id}"

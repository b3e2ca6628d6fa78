import uuid

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from accounts.models import User

MAX_NAME_LENGTH = 100
MAX_LEAD_DAYS = 30
DEFAULT_LEAD_DAYS = 3


class Anniversary(models.Model):
    """A day of the lunar year. The app converts it to solar dates."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="anniversaries")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    lunar_day = models.SmallIntegerField(validators=[MinValueValidator(1), MaxValueValidator(30)])
    lunar_month = models.SmallIntegerField(validators=[MinValueValidator(1), MaxValueValidator(12)])
    leap_month = models.BooleanField()
    lead_days = models.SmallIntegerField(
        validators=[MinValueValidator(0), MaxValueValidator(MAX_LEAD_DAYS)]
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at", "id"]

    def __str__(self) -> str:
        return f"anniversary {self.id}"

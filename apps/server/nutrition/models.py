import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User
from nutrition.items import sum_kcal


class MealSource(models.TextChoices):
    CHAT = "chat"
    PHOTO = "photo"
    MANUAL = "manual"


class Meal(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="meals", db_index=False)
    eaten_at = models.DateTimeField()
    # A list of nutrition.items.MealItem. It holds copies, so editing the dish table keeps history.
    items = models.JSONField()
    source = models.CharField(max_length=8, choices=MealSource)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["user", "eaten_at", "id"], name="meal_user_time")]

    def __str__(self) -> str:
        return f"meal {self.id}"

    @property
    def total_kcal(self) -> int:
        return sum_kcal(self.items)

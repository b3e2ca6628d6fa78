import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone

from core.locales import DEFAULT_LOCALE, Locale
from core.models import ExpiringModel

DEFAULT_TIME_ZONE = "Asia/Ho_Chi_Minh"
MAX_ACTIVE_ASSISTANTS = 3


class AssistantKey(models.TextChoices):
    MONEY = "money"
    ENGLISH = "english"
    NUTRITION = "nutrition"
    INFO = "info"
    CARDS = "cards"
    LEISURE = "leisure"


class Tier(models.TextChoices):
    FREE = "free"
    PREMIUM = "premium"


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=50, blank=True)
    locale = models.CharField(max_length=2, choices=Locale.choices, default=DEFAULT_LOCALE)
    time_zone = models.CharField(max_length=64, default=DEFAULT_TIME_ZONE)
    premium_until = models.DateTimeField(null=True, blank=True)
    # Attached to store purchases, so that the stores never receive the user's id.
    billing_account_id = models.UUIDField(unique=True, default=uuid.uuid4, editable=False)
    is_active = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    # Sign-in is by one-time code, so these inherited columns are removed.
    password = None  # type: ignore[assignment]
    last_login = None

    USERNAME_FIELD = "email"

    def __str__(self) -> str:
        return str(self.id)

    @property
    def tier(self) -> Tier:
        is_premium = self.premium_until is not None and self.premium_until > timezone.now()
        return Tier.PREMIUM if is_premium else Tier.FREE


class ActiveAssistant(models.Model):
    user = models.ForeignKey(User, models.CASCADE, related_name="active_assistants", db_index=False)
    assistant_key = models.CharField(max_length=16, choices=AssistantKey.choices)
    enabled_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "assistant_key"], name="active_assistant_unique_key"
            )
        ]

    def __str__(self) -> str:
        return self.assistant_key


class SignInCode(ExpiringModel):
    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return f"Sign-in code expiring at {self.expires_at}"


class Session(ExpiringModel):
    """One signed-in device. Its tokens are valid only while this row exists."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")

    def __str__(self) -> str:
        return str(self.id)

from django.conf import settings
from django.db import models, transaction
from django.utils import timezone
from rest_framework.utils.encoders import JSONEncoder


class ExpiringModel(models.Model):
    expires_at = models.DateTimeField(db_index=True)

    class Meta:
        abstract = True

    @classmethod
    def delete_expired_rows(cls) -> None:
        expired_rows = cls._default_manager.filter(expires_at__lte=timezone.now())
        with transaction.atomic():
            # Skipping locked rows keeps concurrent callers from waiting or deadlocking.
            unlocked_rows = expired_rows.select_for_update(skip_locked=True)
            expired_rows.filter(pk__in=unlocked_rows.values("pk")).delete()


class RateLimitCounter(ExpiringModel):
    """UNLOGGED, so that counting waits for no disk write. A PostgreSQL crash resets the counts."""

    key = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField()

    def __str__(self) -> str:
        return self.key


class IdempotencyRecord(models.Model):
    """The first response to a write. It outlives the row that the write created."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    path = models.TextField()
    key = models.UUIDField()
    status_code = models.PositiveSmallIntegerField(default=0)
    response_data = models.JSONField(null=True, encoder=JSONEncoder)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["key", "path"], name="idempotency_record_unique_key")
        ]

    def __str__(self) -> str:
        return f"{self.path} {self.key}"

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone


class SourceCacheEntry(models.Model):
    """The last good value of one fetch, shared by all users."""

    key = models.CharField(primary_key=True, max_length=200)
    value = models.JSONField(null=True, encoder=DjangoJSONEncoder)
    fetched_at = models.DateTimeField(null=True)
    has_fetch_failed = models.BooleanField(default=False)
    # The time from which the next fetch is allowed, after a success or a failure.
    expires_at = models.DateTimeField(default=timezone.now, db_index=True)
    # Set while one process fetches. It expires by itself if that process ends.
    locked_until = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return self.key

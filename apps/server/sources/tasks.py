from datetime import timedelta

from celery.schedules import crontab
from django.utils import timezone

from core.jobs import periodic_task
from sources.models import SourceCacheEntry

RETENTION_AFTER_EXPIRY = timedelta(days=30)


@periodic_task(crontab(hour=3, minute=40))
def delete_unused_cache_entries() -> None:
    SourceCacheEntry.objects.filter(expires_at__lt=timezone.now() - RETENTION_AFTER_EXPIRY).delete()

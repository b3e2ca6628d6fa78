from datetime import datetime, time, timedelta

from django.db.models import Max, Q, QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.selectors import get_local_time
from photos.models import PhotoState, PhotoUpload

# A pending upload holds one unit of quota for this long.
RESERVATION_TIMEOUT = timedelta(minutes=2)
# Without a minimum, selecting a time zone just before its midnight would start a day every hour.
MIN_QUOTA_DAY_LENGTH = timedelta(hours=12)


def count_photos_today(*, user: User) -> int:
    """Count the uploads that use quota: the analyzed ones and the unexpired reservations."""
    is_reserved = Q(state=PhotoState.PENDING, uploaded_at__gt=timezone.now() - RESERVATION_TIMEOUT)
    return _list_uploads_today(user).filter(Q(state=PhotoState.ANALYZED) | is_reserved).count()


def count_attempts_today(*, user: User) -> int:
    return _list_uploads_today(user).count()


def get_quota_reset_time(*, user: User) -> datetime:
    """Return the end of the current quota day, which its first upload fixes."""
    local_time = get_local_time(user=user)
    uploads = PhotoUpload.objects.filter(user=user)
    last_reset_time: datetime | None = uploads.aggregate(last=Max("quota_resets_at"))["last"]
    if last_reset_time and last_reset_time > local_time:
        return last_reset_time
    midnight = datetime.combine(local_time.date() + timedelta(days=1), time.min, local_time.tzinfo)
    if last_reset_time and midnight - last_reset_time < MIN_QUOTA_DAY_LENGTH:
        return midnight + timedelta(days=1)
    return midnight


def _list_uploads_today(user: User) -> QuerySet[PhotoUpload]:
    return PhotoUpload.objects.filter(user=user, quota_resets_at__gt=timezone.now())

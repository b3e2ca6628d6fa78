from datetime import datetime, time, timedelta
from uuid import UUID

from django.db.models import Max, Q, QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.selectors import get_local_time
from photos.errors import MealNotRecognizedError, ReceiptUnreadableError
from photos.models import PhotoState, PhotoUpload

# A pending upload holds one unit of quota for this long.
RESERVATION_TIMEOUT = timedelta(minutes=2)
# Without a minimum, selecting a time zone just before its midnight would start a day every hour.
MIN_QUOTA_DAY_LENGTH = timedelta(hours=12)


def count_photos_today(*, user: User) -> int:
    """Count the uploads that use quota: the analyzed ones and the unexpired reservations."""
    uses_quota = Q(state=PhotoState.ANALYZED) | _build_reservation_filter()
    return _list_uploads_today(user).filter(uses_quota).count()


def count_unrecognized_photos_today(*, user: User) -> int:
    """Count the failed analyses, except those that a fault of the server caused."""
    error_codes = [ReceiptUnreadableError.code, MealNotRecognizedError.code]
    return _list_uploads_today(user).filter(error_code__in=error_codes).count()


def find_photo(*, user: User, photo_id: UUID) -> PhotoUpload | None:
    return PhotoUpload.objects.filter(user=user, id=photo_id).first()


def list_reservations() -> QuerySet[PhotoUpload]:
    return PhotoUpload.objects.filter(_build_reservation_filter())


def list_expired_reservations() -> QuerySet[PhotoUpload]:
    return PhotoUpload.objects.filter(state=PhotoState.PENDING).exclude(_build_reservation_filter())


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


def _build_reservation_filter() -> Q:
    return Q(state=PhotoState.PENDING, uploaded_at__gt=timezone.now() - RESERVATION_TIMEOUT)

import time
from datetime import datetime
from typing import IO
from uuid import UUID

from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import connection, transaction
from django.db.models import QuerySet

from accounts.models import User
from accounts.services import lock_user
from core.errors import NotFoundError
from core.idempotency import reject_duplicate_id
from messaging.models import Message
from photos.errors import AnalysisError, PhotoAttemptLimitError
from photos.images import normalize_image
from photos.models import PhotoState, PhotoUpload
from photos.selectors import (
    count_photos_today,
    count_unrecognized_photos_today,
    find_photo,
    get_quota_reset_time,
    list_expired_reservations,
)
from subscriptions.limits import check_photo_limit

MAX_UNRECOGNIZED_PHOTOS_PER_DAY = 10
POLL_INTERVAL_SECONDS = 0.05


def create_photo(
    *, user: User, photo_id: UUID, kind: str, sent_at: datetime, file: IO[bytes]
) -> PhotoUpload:
    """Store the image and reserve one unit of quota for its analysis."""
    jpeg_data = normalize_image(file)
    with reject_duplicate_id(), transaction.atomic():
        # Lock the user row so that concurrent uploads cannot exceed the quota.
        locked_user = lock_user(user=user)
        if concurrent_upload := find_photo(user=user, photo_id=photo_id):
            return concurrent_upload
        _check_limits(locked_user)
        # The photo's chat message will need this id.
        if Message.objects.filter(id=photo_id).exists():
            raise NotFoundError
        photo = PhotoUpload.objects.create(
            id=photo_id,
            user=user,
            kind=kind,
            sent_at=sent_at,
            quota_resets_at=get_quota_reset_time(user=user),
        )
        storage_key = f"photos/{user.id}/{photo_id}.jpg"
        photo.storage_key = default_storage.save(storage_key, ContentFile(jpeg_data))
        photo.save(update_fields=["storage_key"])
    return photo


def wait_for_analysis(*, photo: PhotoUpload) -> PhotoUpload:
    """Return photo once it is not pending, or after PHOTO_RESULT_TIMEOUT_SECONDS."""
    fail_photos(photos=list_expired_reservations().filter(id=photo.id))
    deadline = time.monotonic() + settings.PHOTO_RESULT_TIMEOUT_SECONDS
    while current_photo := PhotoUpload.objects.filter(id=photo.id).first():
        if current_photo.state != PhotoState.PENDING or time.monotonic() >= deadline:
            return current_photo
        if not connection.in_atomic_block:
            # Returns the connection to the pool, so that waiting uploads cannot exhaust it.
            connection.close()
        time.sleep(POLL_INTERVAL_SECONDS)
    raise NotFoundError


@transaction.atomic
def fail_photos(*, photos: QuerySet[PhotoUpload], error_code: str = AnalysisError.code) -> None:
    """Release the quota of those of photos that are still pending, and delete their files."""
    for photo in photos.filter(state=PhotoState.PENDING).select_for_update():
        default_storage.delete(photo.storage_key)
        photo.state, photo.error_code, photo.storage_key = PhotoState.FAILED, error_code, ""
        photo.save(update_fields=["state", "error_code", "storage_key"])


def delete_user_photos(*, user: User) -> None:
    """Delete the files before the rows, so that a call after a storage error finds the rest."""
    photos = PhotoUpload.objects.filter(user=user)
    for storage_key in photos.exclude(storage_key="").values_list("storage_key", flat=True):
        default_storage.delete(storage_key)
    photos.delete()


def _check_limits(user: User) -> None:
    check_photo_limit(user=user, photos_today=count_photos_today(user=user))
    if count_unrecognized_photos_today(user=user) >= MAX_UNRECOGNIZED_PHOTOS_PER_DAY:
        raise PhotoAttemptLimitError(limit=MAX_UNRECOGNIZED_PHOTOS_PER_DAY)

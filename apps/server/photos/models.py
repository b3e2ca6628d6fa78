import uuid
from typing import Any

from django.core.files.storage import default_storage
from django.db import models, transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver
from django.utils import timezone

from accounts.models import User


class PhotoKind(models.TextChoices):
    RECEIPT = "receipt"
    MEAL = "meal"


class PhotoState(models.TextChoices):
    PENDING = "pending"
    ANALYZED = "analyzed"
    FAILED = "failed"


class PhotoUpload(models.Model):
    """One upload. Once it is analyzed, the user's chat message has the same id."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    kind = models.CharField(max_length=8, choices=PhotoKind)
    # The file's name in the default storage. It is empty after a failed analysis.
    storage_key = models.CharField(max_length=255, blank=True)
    state = models.CharField(max_length=8, choices=PhotoState, default=PhotoState.PENDING)
    parsed = models.JSONField(null=True, blank=True)
    error_code = models.CharField(max_length=32, blank=True)
    # By the device's clock. It precedes uploaded_at when the photo was queued offline.
    sent_at = models.DateTimeField(default=timezone.now)
    uploaded_at = models.DateTimeField(default=timezone.now)
    # Shared by the uploads of one quota day, so that a later change of time zone resets nothing.
    quota_resets_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["user", "quota_resets_at"], name="photo_user_quota_day")]

    def __str__(self) -> str:
        return f"{self.state} {self.kind} photo {self.id}"


@receiver(post_delete, sender=PhotoUpload)
def delete_file_of_deleted_row(instance: PhotoUpload, **kwargs: Any) -> None:
    """Also runs when the deletion of a user cascades."""
    if storage_key := instance.storage_key:
        transaction.on_commit(lambda: default_storage.delete(storage_key), robust=True)

from django.db import models
from django.utils import timezone


class AccountDeletion(models.Model):
    """Outlives the account and holds only its id, so that a restored backup can be corrected."""

    user_id = models.UUIDField(primary_key=True)
    requested_at = models.DateTimeField(default=timezone.now)
    erased_at = models.DateTimeField(null=True, db_index=True)

    def __str__(self) -> str:
        return f"deletion of account {self.user_id}"

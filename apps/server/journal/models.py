import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models import User

MAX_TEXT_LENGTH = 20_000


class JournalMood(models.TextChoices):
    SAD = "sad"
    TIRED = "tired"
    OKAY = "okay"
    HAPPY = "happy"
    DELIGHTED = "delighted"


class JournalEntry(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="journal_entries", db_index=False
    )
    date = models.DateField()
    text = models.TextField(blank=True)
    mood = models.CharField(max_length=16, choices=JournalMood, null=True, blank=True)  # noqa: DJ001
    # Counts the changes to text.
    version = models.PositiveIntegerField(default=0)
    # After a lost response, a device recognizes by these that text has its queued append.
    append_ids = ArrayField(models.UUIDField(), default=list)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "date"], name="journal_entry_unique_date")
        ]

    def __str__(self) -> str:
        return f"journal entry of {self.date}"

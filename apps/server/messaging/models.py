import uuid
from collections.abc import Sequence

from django.db import models
from django.utils import timezone

from accounts.models import AssistantKey, User


class MessageRole(models.TextChoices):
    USER = "user"
    ASSISTANT = "assistant"


class Expression(models.TextChoices):
    HAPPY = "happy"
    THINKING = "thinking"
    CONCERNED = "concerned"
    CELEBRATING = "celebrating"


class PendingRecordState(models.TextChoices):
    PROPOSED = "proposed"
    SAVED = "saved"
    CANCELLED = "cancelled"


# An assistant's message that answers no sentence: an offer, a budget note or a reminder.
IS_UNPROMPTED = models.Q(role=MessageRole.ASSISTANT, skill="")


class Message(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    # Server order. Timestamps can tie, and can differ between application servers.
    sequence = models.BigIntegerField(
        db_default=models.Func(models.Value("messaging_message_sequence"), function="nextval")
    )
    role = models.CharField(max_length=16, choices=MessageRole)
    assistant_key = models.CharField(max_length=16, choices=AssistantKey, blank=True)
    skill = models.CharField(max_length=32, blank=True)
    text = models.TextField()
    expression = models.CharField(max_length=16, choices=Expression, blank=True)
    attachment = models.JSONField(null=True, blank=True)
    reply_to = models.ForeignKey(
        "self", on_delete=models.CASCADE, null=True, blank=True, related_name="replies"
    )
    # The earlier reply whose confirm card this reply corrects, or whose buttons it answers.
    replaces = models.ForeignKey(
        "self", on_delete=models.SET_NULL, null=True, blank=True, related_name="replacements"
    )
    # Set on a reply that asks for a missing field: the sentence that the next message completes.
    incomplete_text = models.TextField(blank=True)
    # Set on a user message: relative dates resolve from these two fields, also in a reroute.
    sent_at = models.DateTimeField(default=timezone.now)
    time_zone = models.CharField(max_length=64, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    # The rows of the confirm card, in memory. build_reply and list_messages set it, so that a new
    # reply is serialized without a query.
    records: Sequence["PendingRecord"]

    class Meta:
        indexes = [
            models.Index(fields=["user", "-sequence"], name="message_user_sequence"),
            models.Index(
                fields=["user", "created_at"],
                condition=IS_UNPROMPTED,
                name="message_user_unprompted",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.role} message {self.id}"


class PendingRecord(models.Model):
    """One row of a confirm card. The rows of a card share their message."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    message = models.ForeignKey(Message, on_delete=models.CASCADE, related_name="pending_records")
    row_index = models.PositiveSmallIntegerField()
    # No choices: chat.registry defines the kinds, so that a new kind needs no migration.
    kind = models.CharField(max_length=32)
    source = models.CharField(max_length=16)
    payload = models.JSONField()
    state = models.CharField(
        max_length=16, choices=PendingRecordState, default=PendingRecordState.PROPOSED
    )
    decided_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        ordering = ["row_index"]

    def __str__(self) -> str:
        return f"{self.state} {self.kind} record {self.id}"

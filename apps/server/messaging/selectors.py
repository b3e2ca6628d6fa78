from collections.abc import Sequence

from django.db.models import Prefetch, QuerySet

from accounts.models import User
from messaging.models import IS_UNPROMPTED, Message, MessageRole


def list_messages(*, user: User) -> QuerySet[Message]:
    """Return the user's messages, oldest first, with Message.records loaded."""
    messages = Message.objects.filter(user=user).order_by("sequence")
    # django-stubs reports to_attr as a redefinition of the attribute that Message declares for it.
    return messages.prefetch_related(Prefetch("pending_records", to_attr="records"))  # type: ignore[no-redef]


def list_unprompted_messages(*, user: User) -> QuerySet[Message]:
    return Message.objects.filter(IS_UNPROMPTED, user=user)


def get_speaking_assistant_key(*, user: User, active_assistant_keys: Sequence[str]) -> str:
    """Return the assistant who spoke last, or the first active one if that assistant is off."""
    last_speaker_key = (
        Message.objects.filter(user=user, role=MessageRole.ASSISTANT)
        .order_by("-sequence")
        .values_list("assistant_key", flat=True)
        .first()
    )
    if last_speaker_key is not None and last_speaker_key in active_assistant_keys:
        return last_speaker_key
    return active_assistant_keys[0]

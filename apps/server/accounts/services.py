from collections.abc import Sequence

from django.db import transaction

from accounts.errors import NoAssistantError, TooManyAssistantsError
from accounts.models import MAX_ACTIVE_ASSISTANTS, ActiveAssistant, User
from core.errors import NotAuthenticatedError


def lock_user(*, user: User) -> User:
    """Lock the user's row until the enclosing transaction ends, and return its current state."""
    try:
        # FOR NO KEY UPDATE does not block the foreign key checks of concurrent inserts.
        return User.objects.select_for_update(no_key=True).get(id=user.id)
    except User.DoesNotExist as error:
        raise NotAuthenticatedError from error


def update_user(*, user: User, **changes: str) -> None:
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    # Saving every column could overwrite a concurrent change of premium_until.
    user.save(update_fields=list(changes))


@transaction.atomic
def set_active_assistants(*, user: User, assistant_keys: Sequence[str]) -> None:
    """Replace the active assistants. Those that stay on keep their order and `enabled_at`."""
    unique_keys = list(dict.fromkeys(assistant_keys))
    if not unique_keys:
        raise NoAssistantError
    if len(unique_keys) > MAX_ACTIVE_ASSISTANTS:
        raise TooManyAssistantsError(limit=MAX_ACTIVE_ASSISTANTS)

    # Without the lock, two concurrent replacements could leave the union of their keys.
    lock_user(user=user)
    user.active_assistants.exclude(assistant_key__in=unique_keys).delete()
    ActiveAssistant.objects.bulk_create(
        [ActiveAssistant(user=user, assistant_key=key) for key in unique_keys],
        ignore_conflicts=True,
    )

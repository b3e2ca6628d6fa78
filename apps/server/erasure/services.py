import logging
from uuid import uuid4

from django.db import transaction

from accounts.models import SignInCode, User
from core.jobs import enqueue_task
from erasure.models import AccountDeletion
from erasure.tasks import erase_account
from live.publishing import publish_change

logger = logging.getLogger(__name__)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """End the account's access, and free its email address and its store purchases."""
    SignInCode.objects.filter(email=user.email).delete()
    User.objects.filter(id=user.id).update(
        is_active=False,
        email=f"{user.id}@deleted.invalid",
        display_name="",
        # Purchases carry the old value, which must no longer identify an owner.
        billing_account_id=uuid4(),
    )
    user.sessions.all().delete()
    user.subscriptions.update(user=None)
    AccountDeletion.objects.get_or_create(user_id=user.id)

    # The log is the record of deletions that survives the loss of the database.
    transaction.on_commit(lambda: logger.warning("Deleted account user_id=%s", user.id))
    # An open app refetches, gets 401, and erases its copy.
    publish_change(user_id=user.id, resource="me")
    enqueue_task(erase_account, str(user.id))

from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from accounts.models import User
from core.jobs import enqueue_task, periodic_task
from erasure.models import AccountDeletion
from photos.services import delete_user_photos


@shared_task
def erase_account(user_id: str) -> None:
    for user in User.objects.filter(id=user_id, is_active=False):
        delete_user_photos(user=user)
        user.delete()
    AccountDeletion.objects.filter(user_id=user_id).update(erased_at=timezone.now())


@periodic_task(timedelta(hours=1))
def resume_erasures() -> None:
    for deletion in AccountDeletion.objects.filter(erased_at=None):
        enqueue_task(erase_account, str(deletion.user_id))

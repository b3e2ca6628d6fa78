from argparse import ArgumentParser
from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand

from accounts.models import User
from erasure.services import delete_account
from erasure.tasks import erase_account


class Command(BaseCommand):
    help = "Deletes the accounts that have these ids. Run it after restoring a backup."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("user_ids", nargs="*", type=UUID)

    def handle(self, *args: Any, **options: Any) -> None:
        users = list(User.objects.filter(id__in=options["user_ids"]))
        for user in users:
            delete_account(user=user)
            # No worker runs during a restore.
            erase_account(str(user.id))
        self.stdout.write(f"Deleted {len(users)} of {len(options['user_ids'])} accounts.")

from collections.abc import Sequence
from uuid import UUID

from accounts.models import User
from anniversaries.models import Anniversary


def create_anniversaries(*, anniversaries: Sequence[Anniversary]) -> None:
    Anniversary.objects.bulk_create(anniversaries)


def delete_anniversaries(*, user: User, anniversary_ids: Sequence[UUID]) -> None:
    Anniversary.objects.filter(user=user, id__in=anniversary_ids).delete()

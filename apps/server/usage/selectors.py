from dataclasses import dataclass

from accounts.models import User
from photos.selectors import count_photos_today
from subscriptions.limits import get_photo_limit, get_transaction_limit


@dataclass(frozen=True)
class Usage:
    transaction_count: int
    transaction_limit: int | None
    photos_today: int
    photo_limit: int


def get_usage(*, user: User) -> Usage:
    return Usage(
        transaction_count=user.transactions.count(),
        transaction_limit=get_transaction_limit(user=user),
        photos_today=count_photos_today(user=user),
        photo_limit=get_photo_limit(user=user),
    )

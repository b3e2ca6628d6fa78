"""The limits of each tier. Callers count under `lock_user`, and pass the user that it returns."""

from accounts.models import Tier, User
from core.errors import ApiError

FREE_TRANSACTION_LIMIT = 1000
TRANSACTION_NOTICE_THRESHOLD = 900
DAILY_PHOTO_LIMITS = {Tier.FREE: 1, Tier.PREMIUM: 15}


class TransactionLimitError(ApiError):
    status_code = 402
    code = "transaction_limit_reached"
    messages = {
        "vi": "Gói Miễn phí lưu được tối đa {limit} giao dịch. "
        "Bạn nâng cấp Premium hoặc xóa bớt giao dịch cũ để lưu tiếp nhé.",
        "en": "The Free plan holds up to {limit} transactions. "
        "Upgrade to Premium or delete older ones to save more.",
    }


class PhotoLimitError(ApiError):
    status_code = 402
    code = "photo_limit_reached"
    messages = {
        "vi": "Hôm nay bạn đã dùng hết {limit} lượt gửi ảnh. Lượt mới sẽ có lúc 00:00 nhé.",
        "en": "You've reached today's photo limit of {limit}. It resets at midnight.",
    }


def get_transaction_limit(*, user: User) -> int | None:
    return None if user.tier == Tier.PREMIUM else FREE_TRANSACTION_LIMIT


def get_photo_limit(*, user: User) -> int:
    return DAILY_PHOTO_LIMITS[user.tier]


def check_transaction_limit(*, user: User, stored_count: int, added_count: int) -> None:
    limit = get_transaction_limit(user=user)
    if limit is not None and stored_count + added_count > limit:
        raise TransactionLimitError(limit=limit)


def check_photo_limit(*, user: User, photos_today: int) -> None:
    """Raise PhotoLimitError unless the user may upload one more photo than photos_today."""
    limit = get_photo_limit(user=user)
    if photos_today >= limit:
        raise PhotoLimitError(limit=limit)

from datetime import date, datetime
from zoneinfo import ZoneInfo

from django.utils import timezone

from accounts.models import AssistantKey, User


def list_active_assistant_keys(*, user: User) -> list[AssistantKey]:
    """Return the keys in the order in which they were enabled."""
    keys = user.active_assistants.order_by("id").values_list("assistant_key", flat=True)
    return [AssistantKey(key) for key in keys]


def get_local_time(*, user: User, instant: datetime | None = None) -> datetime:
    """Return `instant`, by default the current time, in the user's time zone."""
    return timezone.localtime(instant, ZoneInfo(user.time_zone))


def get_local_date(*, user: User, instant: datetime | None = None) -> date:
    return get_local_time(user=user, instant=instant).date()

from datetime import timedelta

from django.db.models import QuerySet

from accounts.models import User
from accounts.selectors import get_local_date
from reminders.models import Reminder, ReminderRepeat

# A device downloads the whole list to schedule from it, so the list must not grow with history.
DONE_VISIBILITY_PERIOD = timedelta(days=90)


def list_current_reminders(*, user: User) -> QuerySet[Reminder]:
    oldest_date = get_local_date(user=user) - DONE_VISIBILITY_PERIOD
    return (
        Reminder.objects.filter(user=user)
        .exclude(repeat=ReminderRepeat.NONE, completed_on__lt=oldest_date)
        .order_by("created_at")
    )

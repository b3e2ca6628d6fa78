from django.db.models import QuerySet

from accounts.models import User
from journal.models import JournalEntry


def list_journal_entries(*, user: User) -> QuerySet[JournalEntry]:
    return JournalEntry.objects.filter(user=user).order_by("-date")

from datetime import date, timedelta

import factory

from journal.models import JournalEntry


class JournalEntryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = JournalEntry

    date = factory.Sequence(lambda index: date(2026, 1, 1) + timedelta(days=index))
    text = "Trời đẹp."
    version = 1

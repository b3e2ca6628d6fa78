from datetime import date, time

import factory

from accounts.tests.factories import UserFactory
from reminders.models import Reminder


class ReminderFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Reminder

    user = factory.SubFactory(UserFactory)
    text = "Gọi mẹ"
    due_date = date(2027, 1, 28)
    due_time = time(20, 0)
    repeat = "none"

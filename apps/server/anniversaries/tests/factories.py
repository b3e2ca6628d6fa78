import factory

from accounts.tests.factories import UserFactory
from anniversaries.models import Anniversary


class AnniversaryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Anniversary

    user = factory.SubFactory(UserFactory)
    name = "Giỗ ông nội"
    lunar_day = 15
    lunar_month = 7
    leap_month = False
    lead_days = 3

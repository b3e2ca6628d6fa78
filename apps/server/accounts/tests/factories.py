from datetime import UTC, datetime

import factory

from accounts.models import User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    class Params:
        premium = factory.Trait(premium_until=datetime(2100, 1, 1, tzinfo=UTC))

    email = factory.Sequence(lambda index: f"user{index}@example.com")

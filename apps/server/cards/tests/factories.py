from datetime import date

import factory

from accounts.tests.factories import UserFactory
from cards.models import CardDraw


class CardDrawFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CardDraw

    user = factory.SubFactory(UserFactory)
    deck = "tarot"
    spread = "tarot_one"
    cards = [{"key": "hermit", "reversed": False}]
    drawn_on = date(2026, 3, 1)

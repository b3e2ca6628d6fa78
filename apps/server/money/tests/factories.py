from datetime import date
from uuid import uuid4

import factory

from accounts.tests.factories import UserFactory
from money.transactions.models import Transaction


class TransactionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Transaction

    user = factory.SubFactory(UserFactory)
    amount = 45_000
    direction = "out"
    category = "food"
    note = "Phở"
    occurred_on = date(2027, 1, 13)
    source = "manual"


def build_transaction_payload(**overrides):
    return {
        "id": str(uuid4()),
        "amount": 45_000,
        "direction": "out",
        "category": "food",
        "note": "Phở",
        "occurredOn": "2027-01-13",
        **overrides,
    }

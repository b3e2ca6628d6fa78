from datetime import date
from uuid import uuid4

import factory

from accounts.tests.factories import UserFactory
from money.models import Budget, Debt, DebtRepayment, Split, Transaction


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


class BudgetFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Budget

    user = factory.SubFactory(UserFactory)
    category = "food"
    month = date(2027, 1, 1)
    monthly_limit = 1_000_000


class DebtFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Debt

    user = factory.SubFactory(UserFactory)
    counterparty = "Minh"
    amount = 2_000_000
    direction = "owed"


class DebtRepaymentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DebtRepayment

    user = factory.SubFactory(UserFactory)
    debt = factory.SubFactory(DebtFactory, user=factory.SelfAttribute("..user"))
    amount = 500_000
    paid_on = date(2027, 1, 13)


class SplitFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Split

    user = factory.SubFactory(UserFactory)
    title = "Lẩu"
    total = 100_000
    mode = "equal"
    payer_index = 0
    members = factory.LazyFunction(
        lambda: [
            {"name": "An", "share": 50_000, "paid": True},
            {"name": "Hà", "share": 50_000, "paid": False},
        ]
    )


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

from datetime import timedelta
from itertools import cycle, islice
from typing import Any

from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.selectors import get_local_date
from core.serializers import validate_body
from money.categories import Category
from money.transactions.models import Transaction, TransactionDirection, TransactionSource

TRANSACTIONS_PER_DAY = 3
SAMPLE_EXPENSES = [
    ("Phở bò", 45_000, Category.FOOD),
    ("Đổ xăng", 70_000, Category.TRANSPORT),
    ("Cà phê sữa", 25_000, Category.FOOD),
    ("Thuốc cảm", 60_000, Category.HEALTH),
]


class SeedSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField(min_value=1, max_value=100_000)


class SeedTransactionsView(APIView):
    def post(self, request: Request) -> Response:
        """Adds `count` expenses, dated backwards from today, regardless of the user's limit."""
        user = get_request_user(request)
        today = get_local_date(user=user)
        expenses = islice(cycle(SAMPLE_EXPENSES), validate_body(SeedSerializer, request)["count"])
        transactions = [
            Transaction(
                user=user,
                note=note,
                amount=amount,
                category=category,
                direction=TransactionDirection.OUT,
                source=TransactionSource.MANUAL,
                occurred_on=today - timedelta(days=index // TRANSACTIONS_PER_DAY),
            )
            for index, (note, amount, category) in enumerate(expenses)
        ]
        Transaction.objects.bulk_create(transactions, batch_size=5000)
        return Response(status=204)


urlpatterns = [path("dev/transactions", SeedTransactionsView.as_view())]

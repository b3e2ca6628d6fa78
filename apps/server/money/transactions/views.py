from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from accounts.authentication import get_request_user
from core.serializers import validate_query
from core.viewsets import UserScopedViewSet
from money.transactions.models import Transaction, TransactionSource
from money.transactions.selectors import list_transactions, summarize_transactions
from money.transactions.serializers import (
    TransactionFilterSerializer,
    TransactionSerializer,
    TransactionSummarySerializer,
)
from money.transactions.services import create_transactions, update_transaction


@extend_schema_view(list=extend_schema(parameters=[TransactionFilterSerializer]))
class TransactionViewSet(UserScopedViewSet[Transaction]):
    # The schema generator reads the model from this attribute.
    queryset = Transaction.objects.none()
    serializer_class = TransactionSerializer

    def get_queryset(self) -> QuerySet[Transaction]:
        filters = validate_query(TransactionFilterSerializer, self.request)
        return list_transactions(user=get_request_user(self.request), **filters)

    def perform_create(self, serializer: BaseSerializer[Transaction]) -> None:
        user = get_request_user(self.request)
        transaction = Transaction(
            user=user, source=TransactionSource.MANUAL, **serializer.validated_data
        )
        create_transactions(user=user, transactions=[transaction])
        serializer.instance = transaction

    def perform_update(self, serializer: BaseSerializer[Transaction]) -> None:
        assert serializer.instance is not None
        update_transaction(
            user=get_request_user(self.request),
            transaction=serializer.instance,
            **serializer.validated_data,
        )

    @extend_schema(parameters=[TransactionFilterSerializer], responses=TransactionSummarySerializer)
    @action(detail=False)
    def summary(self, request: Request) -> Response:
        summary = summarize_transactions(self.get_queryset())
        return Response(TransactionSummarySerializer(summary).data)

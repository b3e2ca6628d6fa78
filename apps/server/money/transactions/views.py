from uuid import UUID

from django.db.models import QuerySet
from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from accounts.authentication import get_request_user
from core.errors import NotFoundError
from core.serializers import validate_query
from core.viewsets import UserScopedViewSet
from money.transactions.export import stream_csv
from money.transactions.models import Transaction
from money.transactions.selectors import compute_totals, list_transactions, summarize_transactions
from money.transactions.serializers import (
    TransactionFilterSerializer,
    TransactionSerializer,
    TransactionSummarySerializer,
    TransactionTotalsSerializer,
)
from money.transactions.services import (
    create_manual_transaction,
    delete_transaction,
    restore_transaction,
    update_transaction,
)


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
        serializer.instance = create_manual_transaction(user=user, **serializer.validated_data)

    def perform_update(self, serializer: BaseSerializer[Transaction]) -> None:
        assert serializer.instance is not None
        update_transaction(
            user=get_request_user(self.request),
            transaction=serializer.instance,
            **serializer.validated_data,
        )

    def perform_destroy(self, instance: Transaction) -> None:
        delete_transaction(user=get_request_user(self.request), transaction=instance)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="restore")
    def restore_deleted(self, request: Request, pk: str) -> Response:
        """Undoes a deletion of the last 24 hours. A repeat returns the same transaction."""
        try:
            transaction_id = UUID(pk)
        except ValueError as error:
            raise NotFoundError from error
        user = get_request_user(request)
        transaction = restore_transaction(user=user, transaction_id=transaction_id)
        return Response(TransactionSerializer(transaction).data)

    @extend_schema(
        parameters=[TransactionFilterSerializer],
        responses={(200, "text/csv"): OpenApiTypes.BINARY},
    )
    @action(detail=False, url_path="export")
    def export_csv(self, request: Request) -> StreamingHttpResponse:
        return StreamingHttpResponse(
            stream_csv(self.get_queryset(), locale=get_request_user(request).locale),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": 'attachment; filename="transactions.csv"'},
        )

    @extend_schema(parameters=[TransactionFilterSerializer], responses=TransactionTotalsSerializer)
    @action(detail=False, url_path="totals")
    def get_totals(self, request: Request) -> Response:
        return Response(TransactionTotalsSerializer(compute_totals(self.get_queryset())).data)

    @extend_schema(parameters=[TransactionFilterSerializer], responses=TransactionSummarySerializer)
    @action(detail=False, url_path="summary")
    def get_summary(self, request: Request) -> Response:
        summary = summarize_transactions(self.get_queryset())
        return Response(TransactionSummarySerializer(summary).data)

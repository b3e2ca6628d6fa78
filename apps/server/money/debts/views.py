from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from accounts.authentication import get_request_user
from core.viewsets import IdempotentCreateMixin, UserScopedGenericViewSet, UserScopedViewSet
from money.debts.models import Debt, DebtRepayment
from money.debts.selectors import list_debts, summarize_debts
from money.debts.serializers import DebtRepaymentSerializer, DebtSerializer, DebtSummarySerializer
from money.debts.services import delete_repayments, repay_debt, update_debt


class DebtViewSet(UserScopedViewSet[Debt]):
    queryset = Debt.objects.none()
    serializer_class = DebtSerializer

    def get_queryset(self) -> QuerySet[Debt]:
        return list_debts(user=get_request_user(self.request))

    def perform_update(self, serializer: BaseSerializer[Debt]) -> None:
        assert serializer.instance is not None
        serializer.instance = update_debt(
            user=get_request_user(self.request),
            debt_id=serializer.instance.id,
            **serializer.validated_data,
        )

    @extend_schema(responses=DebtSummarySerializer)
    @action(detail=False, url_path="summary")
    def get_summary(self, request: Request) -> Response:
        return Response(DebtSummarySerializer(summarize_debts(user=get_request_user(request))).data)


class DebtRepaymentViewSet(
    IdempotentCreateMixin, mixins.DestroyModelMixin, UserScopedGenericViewSet[DebtRepayment]
):
    queryset = DebtRepayment.objects.all()
    serializer_class = DebtRepaymentSerializer

    def perform_create(self, serializer: BaseSerializer[DebtRepayment]) -> None:
        user = get_request_user(self.request)
        serializer.instance = repay_debt(user=user, **serializer.validated_data)

    def perform_destroy(self, instance: DebtRepayment) -> None:
        repayments = DebtRepayment.objects.filter(id=instance.id)
        delete_repayments(user=get_request_user(self.request), repayments=repayments)

from typing import Any

from django.db.models import QuerySet
from django.db.transaction import atomic
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from core.serializers import validate_body
from core.viewsets import UserScopedViewSet
from money.splits.models import Split
from money.splits.serializers import SplitPaymentSerializer, SplitSerializer
from money.splits.services import set_member_paid


class SplitViewSet(UserScopedViewSet[Split]):
    queryset = Split.objects.all()
    serializer_class = SplitSerializer

    def get_queryset(self) -> QuerySet[Split]:
        splits = super().get_queryset()
        # These actions rewrite the whole members column.
        return (
            splits.select_for_update()
            if self.action in ("partial_update", "set_payment")
            else splits
        )

    @atomic
    def partial_update(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        split = self.get_object()
        assert isinstance(request.data, dict)
        # The fields constrain one another, so the changed split is validated as a whole.
        data = {**SplitSerializer(split).data, **request.data, "id": split.id}
        serializer = SplitSerializer(split, data=data)
        serializer.is_valid(raise_exception=True)
        serializer.save()
        return Response(serializer.data)

    @extend_schema(request=SplitPaymentSerializer)
    @action(detail=True, methods=["post"], url_path="payment")
    @atomic
    def set_payment(self, request: Request, pk: str) -> Response:
        split = self.get_object()
        set_member_paid(split=split, **validate_body(SplitPaymentSerializer, request))
        return Response(SplitSerializer(split).data)

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.serializers import validate_body
from subscriptions.selectors import get_entitlement
from subscriptions.serializers import (
    EntitlementSerializer,
    VerifiedPurchaseSerializer,
    VerifyPurchaseSerializer,
)
from subscriptions.services import verify_purchase


class EntitlementView(APIView):
    @extend_schema(responses=EntitlementSerializer)
    def get(self, request: Request) -> Response:
        return Response(EntitlementSerializer(get_entitlement(user=get_request_user(request))).data)


class VerifyPurchaseView(APIView):
    @extend_schema(request=VerifyPurchaseSerializer, responses=VerifiedPurchaseSerializer)
    def post(self, request: Request) -> Response:
        """Reads a purchase from its store. 200, 400 and 409 are definitive; retry any other."""
        user = get_request_user(request)
        purchase = verify_purchase(user=user, **validate_body(VerifyPurchaseSerializer, request))
        result = {
            "user": user,
            "entitlement": get_entitlement(user=user),
            "purchase_status": purchase.current_status,
        }
        return Response(VerifiedPurchaseSerializer(result).data)

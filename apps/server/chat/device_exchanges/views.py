from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from chat.device_exchanges.serializers import DeviceExchangeSerializer
from chat.device_exchanges.services import store_device_exchange
from chat.serializers import ExchangeSerializer
from chat.views import MESSAGE_RATE_LIMIT
from core.serializers import serialize_object, validate_body


class DeviceExchangesView(APIView):
    @extend_schema(request=DeviceExchangeSerializer, responses=ExchangeSerializer)
    def post(self, request: Request) -> Response:
        """Stores a message with the device's reply. A repeated id returns the stored exchange."""
        user = get_request_user(request)
        MESSAGE_RATE_LIMIT.consume(user.id)
        body = validate_body(DeviceExchangeSerializer, request)
        exchange = store_device_exchange(user=user, **body)
        return Response(serialize_object(ExchangeSerializer, exchange))

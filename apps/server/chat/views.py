from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from chat.errors import MessageRateLimitedError
from chat.selectors import find_exchange
from chat.serializers import (
    DecisionSerializer,
    ExchangeSerializer,
    MessageSerializer,
    RecordIdsSerializer,
    RerouteSerializer,
    SaveRecordsSerializer,
    SendMessageSerializer,
)
from chat.services.decisions import cancel_records, save_records, undo_records
from chat.services.messages import reroute_message, send_message
from core.idempotency import IdempotencyKeySerializer
from core.rate_limits import RateLimit
from core.serializers import validate_body
from messaging.models import Message
from messaging.selectors import list_messages

MESSAGE_RATE_LIMIT = RateLimit(
    "messages", limit=120, window=timedelta(minutes=1), error_class=MessageRateLimitedError
)
# Shared between requests: each new instance deep-copies its fields, a tenth of a request's time.
EXCHANGE_SERIALIZER = ExchangeSerializer()
DECISION_SERIALIZER = DecisionSerializer()


class MessagesView(ListAPIView[Message]):
    serializer_class = MessageSerializer

    def get_queryset(self) -> QuerySet[Message]:
        return list_messages(user=get_request_user(self.request)).order_by("-sequence")

    @extend_schema(request=SendMessageSerializer, responses=ExchangeSerializer)
    def post(self, request: Request) -> Response:
        """Answers a message. A repeated id returns the stored exchange."""
        user = get_request_user(request)
        # Not @idempotent: the messages are the stored result, so a copy would only add queries.
        message_id = validate_body(IdempotencyKeySerializer, request)["id"]
        exchange = find_exchange(user=user, message_id=message_id)
        if exchange is None:
            MESSAGE_RATE_LIMIT.consume(user.id)
            exchange = send_message(user=user, **validate_body(SendMessageSerializer, request))
        return Response(EXCHANGE_SERIALIZER.to_representation(exchange))


class RerouteView(APIView):
    @extend_schema(request=RerouteSerializer, responses=ExchangeSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Answers the buttons of the message in the path, a skillChoice or an assistantOffer."""
        body = validate_body(RerouteSerializer, request)
        exchange = reroute_message(user=get_request_user(request), message_id=id, **body)
        return Response(EXCHANGE_SERIALIZER.to_representation(exchange))


class SaveRecordsView(APIView):
    @extend_schema(request=SaveRecordsSerializer, responses=DecisionSerializer)
    def post(self, request: Request) -> Response:
        """Saves all the listed records or none, and cancels the other rows of their cards."""
        records = validate_body(SaveRecordsSerializer, request)["records"]
        edits = {record["id"]: record.get("payload", {}) for record in records}
        decision = save_records(user=get_request_user(request), edits_by_record_id=edits)
        return Response(DECISION_SERIALIZER.to_representation(decision))


class CancelRecordsView(APIView):
    @extend_schema(request=RecordIdsSerializer, responses=DecisionSerializer)
    def post(self, request: Request) -> Response:
        record_ids = validate_body(RecordIdsSerializer, request)["ids"]
        decision = cancel_records(user=get_request_user(request), record_ids=record_ids)
        return Response(DECISION_SERIALIZER.to_representation(decision))


class UndoRecordsView(APIView):
    @extend_schema(request=RecordIdsSerializer, responses=DecisionSerializer)
    def post(self, request: Request) -> Response:
        """Removes what the cards of these records saved, and reopens all their rows."""
        record_ids = validate_body(RecordIdsSerializer, request)["ids"]
        decision = undo_records(user=get_request_user(request), record_ids=record_ids)
        return Response(DECISION_SERIALIZER.to_representation(decision))

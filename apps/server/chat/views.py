from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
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
from core.errors import ApiError
from core.idempotency import IdempotencyKeySerializer
from core.rate_limits import RateLimit
from core.serializers import serialize_object, validate_body
from messaging.models import Message
from messaging.selectors import list_messages

MESSAGE_RATE_LIMIT = RateLimit(
    "messages", limit=120, window=timedelta(minutes=1), error_class=MessageRateLimitedError
)


class MessagesView(ListAPIView[Message]):
    serializer_class = MessageSerializer

    def get_queryset(self) -> QuerySet[Message]:
        return list_messages(user=get_request_user(self.request)).order_by("-sequence")

    @extend_schema(request=SendMessageSerializer, responses=ExchangeSerializer)
    def post(self, request: Request) -> Response:
        """Answers a message. A repeated id returns the stored exchange."""
        user = get_request_user(request)
        message_id = validate_body(IdempotencyKeySerializer, request)["id"]
        try:
            MESSAGE_RATE_LIMIT.consume(user.id)
            exchange = send_message(user=user, **validate_body(SendMessageSerializer, request))
        except (ApiError, ValidationError):
            # A repeat is always refused, at the latest for its duplicate id. Checking for one only
            # here, instead of with @idempotent, saves every new message the queries.
            stored_exchange = find_exchange(user=user, message_id=message_id)
            if stored_exchange is None:
                raise
            exchange = stored_exchange
        return Response(serialize_object(ExchangeSerializer, exchange))


class RerouteView(APIView):
    @extend_schema(request=RerouteSerializer, responses=ExchangeSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Answers the buttons of the message in the path, a skillChoice or an assistantOffer."""
        body = validate_body(RerouteSerializer, request)
        exchange = reroute_message(user=get_request_user(request), message_id=id, **body)
        return Response(serialize_object(ExchangeSerializer, exchange))


class SaveRecordsView(APIView):
    @extend_schema(request=SaveRecordsSerializer, responses=DecisionSerializer)
    def post(self, request: Request) -> Response:
        """Saves all the listed records or none, and cancels the other rows of their cards."""
        records = validate_body(SaveRecordsSerializer, request)["records"]
        edits = {record["id"]: record.get("payload", {}) for record in records}
        decision = save_records(user=get_request_user(request), edits_by_record_id=edits)
        return Response(serialize_object(DecisionSerializer, decision))


class CancelRecordsView(APIView):
    @extend_schema(request=RecordIdsSerializer, responses=DecisionSerializer)
    def post(self, request: Request) -> Response:
        record_ids = validate_body(RecordIdsSerializer, request)["ids"]
        decision = cancel_records(user=get_request_user(request), record_ids=record_ids)
        return Response(serialize_object(DecisionSerializer, decision))


class UndoRecordsView(APIView):
    @extend_schema(request=RecordIdsSerializer, responses=DecisionSerializer)
    def post(self, request: Request) -> Response:
        """Removes what the cards of these records saved, and reopens all their rows."""
        record_ids = validate_body(RecordIdsSerializer, request)["ids"]
        decision = undo_records(user=get_request_user(request), record_ids=record_ids)
        return Response(serialize_object(DecisionSerializer, decision))

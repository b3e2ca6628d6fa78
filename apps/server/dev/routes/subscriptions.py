"""The simulated store, as the app's FakeBilling calls it. Like a store, it needs no sign-in."""

from typing import Any

from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from core.serializers import validate_body
from core.views import PublicApiView
from dev.stores.fake_store import FakeStore
from dev.stores.simulation import EVENT_HANDLERS, create_purchase, simulate_event
from subscriptions.models import StorePlatform, SubscriptionPlan


class PurchaseSerializer(serializers.Serializer[Any]):
    billing_account_id = serializers.UUIDField()
    plan = serializers.ChoiceField(SubscriptionPlan.choices)
    platform = serializers.ChoiceField(
        StorePlatform.choices, default=StorePlatform.IOS, source="key.platform"
    )
    is_pending = serializers.BooleanField(default=False, write_only=True)
    receipt = serializers.CharField(source="key.store_id", read_only=True)
    status = serializers.CharField(read_only=True)
    expires_at = serializers.DateTimeField(read_only=True)


class EventSerializer(serializers.Serializer[Any]):
    event = serializers.ChoiceField(list(EVENT_HANDLERS))


class PurchaseListView(PublicApiView):
    def post(self, request: Request) -> Response:
        fields = validate_body(PurchaseSerializer, request)
        purchase = create_purchase(**fields.pop("key"), **fields)
        return Response(PurchaseSerializer(purchase).data, status=201)


class PurchaseView(PublicApiView):
    def get(self, request: Request, receipt: str) -> Response:
        return Response(PurchaseSerializer(FakeStore().verify_receipt(receipt)).data)


class EventView(PublicApiView):
    def post(self, request: Request, receipt: str) -> Response:
        purchase = simulate_event(receipt=receipt, **validate_body(EventSerializer, request))
        return Response(PurchaseSerializer(purchase).data)


urlpatterns = [
    path("dev/store/purchases", PurchaseListView.as_view()),
    path("dev/store/purchases/<str:receipt>", PurchaseView.as_view()),
    path("dev/store/purchases/<str:receipt>/events", EventView.as_view()),
]

from typing import Any

from django.urls import path
from django.utils import timezone
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import validate_body
from dev.sources.market import build_outage_key
from info.market.services import build_market_cache_key
from info.models import MarketKind
from sources.models import SourceCacheEntry


class OutageSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(MarketKind.choices)
    is_failing = serializers.BooleanField()


class MarketOutageView(APIView):
    def post(self, request: Request) -> Response:
        """Starts or ends an outage of a sample source, and makes the next request fetch."""
        body = validate_body(OutageSerializer, request)
        entries = SourceCacheEntry.objects
        if body["is_failing"]:
            entries.get_or_create(key=build_outage_key(body["kind"]))
        else:
            entries.filter(key=build_outage_key(body["kind"])).delete()
        entries.filter(key=build_market_cache_key(body["kind"])).update(expires_at=timezone.now())
        return Response(status=204)


urlpatterns = [path("dev/market-outage", MarketOutageView.as_view())]

from collections.abc import Iterable
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_request_user
from accounts.selectors import get_local_date
from cards.models import CardDraw, CardSpread
from cards.serializers import (
    CardDrawSerializer,
    DailyCardDrawsSerializer,
    NewCardDrawSerializer,
    localize_draw,
)
from cards.services import get_or_create_draw
from core.serializers import validate_body
from core.viewsets import UserScopedGenericViewSet


class CardDrawViewSet(UserScopedGenericViewSet[CardDraw]):
    queryset = CardDraw.objects.all()
    serializer_class = CardDrawSerializer

    def list(self, request: Request) -> Response:
        """Every draw, newest first."""
        draws = self.paginate_queryset(self.filter_queryset(self.get_queryset())) or []
        return self.get_paginated_response(self._serialize_draws(draws))

    @extend_schema(request=NewCardDrawSerializer, responses={200: CardDrawSerializer})
    def create(self, request: Request) -> Response:
        """Returns today's draw of the spread's deck, and draws it first if there is none."""
        user = get_request_user(request)
        body = validate_body(NewCardDrawSerializer, request)
        draw, _ = get_or_create_draw(
            user=user,
            spread=CardSpread(body["spread"]),
            drawn_on=get_local_date(user=user),
            replaced_draw_id=body.get("replaced_draw_id"),
        )
        return Response(self._serialize_draws([draw])[0])

    @extend_schema(responses=DailyCardDrawsSerializer)
    @action(detail=False, url_path="today")
    def list_today(self, request: Request) -> Response:
        """The draws of the user's local day, at most one per deck."""
        today = get_local_date(user=get_request_user(request))
        draws = self.filter_queryset(self.get_queryset()).filter(drawn_on=today)
        return Response({"draws": self._serialize_draws(draws)})

    def _serialize_draws(self, draws: Iterable[CardDraw]) -> Any:
        locale = get_request_user(self.request).locale
        localized_draws = [localize_draw(draw, locale=locale) for draw in draws]
        return CardDrawSerializer(localized_draws, many=True).data

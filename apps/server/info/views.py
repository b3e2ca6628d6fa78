from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import validate_query
from info.digest.articles import NewsTopic
from info.digest.services import load_digest
from info.errors import InfoUnavailableError
from info.market.services import load_market_board
from info.models import MarketKind
from info.serializers import (
    DigestQuerySerializer,
    DigestSerializer,
    MarketQuerySerializer,
    MarketSerializer,
    WeatherCitySerializer,
    WeatherQuerySerializer,
    WeatherSerializer,
)
from info.weather.cities import load_cities
from info.weather.services import load_weather_report


class MarketView(APIView):
    @extend_schema(parameters=[MarketQuerySerializer], responses=MarketSerializer)
    def get(self, request: Request) -> Response:
        requested_kind = validate_query(MarketQuerySerializer, request).get("kind")
        kinds = [MarketKind(requested_kind)] if requested_kind else list(MarketKind)
        boards = [board for kind in kinds if (board := load_market_board(kind=kind))]
        if not boards:
            raise InfoUnavailableError
        return Response(MarketSerializer({"boards": boards}).data)


class WeatherView(APIView):
    @extend_schema(parameters=[WeatherQuerySerializer], responses=WeatherSerializer)
    def get(self, request: Request) -> Response:
        city = load_cities()[validate_query(WeatherQuerySerializer, request)["city"]]
        return Response(WeatherSerializer(load_weather_report(city=city)).data)


class WeatherCitiesView(APIView):
    @extend_schema(responses=WeatherCitySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(WeatherCitySerializer(load_cities().values(), many=True).data)


class DigestView(APIView):
    @extend_schema(parameters=[DigestQuerySerializer], responses=DigestSerializer)
    def get(self, request: Request) -> Response:
        topics = validate_query(DigestQuerySerializer, request).get("topics", NewsTopic.values)
        return Response(DigestSerializer(load_digest(topics=topics)).data)

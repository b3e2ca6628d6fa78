from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.serializers import validate_query
from leisure.serializers import CatalogQuerySerializer, CatalogResultSerializer
from leisure.services import search_catalog


class CatalogView(APIView):
    @extend_schema(parameters=[CatalogQuerySerializer], responses=CatalogResultSerializer)
    def get(self, request: Request, catalog: str) -> Response:
        """Searches by title or author. An empty `q`, or a genre's name, gives suggestions."""
        query = validate_query(CatalogQuerySerializer, request)["q"]
        result = search_catalog(user=get_request_user(request), catalog=catalog, query=query)
        return Response(CatalogResultSerializer(result).data)

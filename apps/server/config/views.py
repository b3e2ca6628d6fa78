from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import PublicApiView


@extend_schema(exclude=True)
class ReadinessView(PublicApiView):
    def get(self, request: Request) -> Response:
        """Reports that PostgreSQL answers. Redis is not checked, because chat works without it."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response(status=204, headers={"Cache-Control": "no-store"})

from operator import attrgetter
from typing import Any

from django.core import signing
from django.db.models import Q, QuerySet
from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import validate_query

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class PageQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.CharField(required=False, allow_blank=True)
    limit = serializers.IntegerField(required=False, min_value=1, max_value=MAX_PAGE_SIZE)


class KeysetPagination(BasePagination):
    """Pages by the queryset's own ordering, whose columns must not be nullable.

    The cursor holds the last row's sort values, so an insert or a delete between two requests
    neither repeats nor skips a row.
    """

    page_size = DEFAULT_PAGE_SIZE
    next_cursor: str | None = None

    def paginate_queryset(
        self, queryset: Any, request: Request, view: APIView | None = None
    ) -> list[Any]:
        query = validate_query(PageQuerySerializer, request)
        page_size = query.get("limit", self.page_size)
        ordering = _get_unique_ordering(queryset)
        signer = signing.Signer(salt=f"cursor:{queryset.model._meta.label}:{ordering}")
        if query.get("cursor"):
            try:
                sort_values = signer.unsign_object(query["cursor"])
            except signing.BadSignature as error:
                raise serializers.ValidationError({"cursor": "invalid signature"}) from error
            queryset = queryset.filter(_build_keyset_filter(ordering, sort_values))

        rows = list(queryset.order_by(*ordering)[: page_size + 1])
        if len(rows) > page_size:
            self.next_cursor = signer.sign_object(_get_sort_values(rows[page_size - 1], ordering))
        return rows[:page_size]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        limit_schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_SIZE}
        return [
            {"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}},
            {"name": "limit", "in": "query", "required": False, "schema": limit_schema},
        ]


def _get_unique_ordering(queryset: QuerySet[Any, Any]) -> list[str]:
    ordering = [str(term) for term in queryset.query.order_by or queryset.model._meta.ordering]
    if not ordering:
        raise ValueError(f"queryset of {queryset.model.__name__} must be ordered to be paginated")
    if ordering[-1].lstrip("-") in ("id", "pk"):
        return ordering
    return [*ordering, "-pk" if ordering[-1].startswith("-") else "pk"]


def _get_sort_values(row: object, ordering: list[str]) -> list[str]:
    return [str(attrgetter(term.lstrip("-").replace("__", "."))(row)) for term in ordering]


def _build_keyset_filter(ordering: list[str], sort_values: list[str]) -> Q:
    is_after_cursor = Q()
    has_equal_prefix = Q()
    for term, value in zip(ordering, sort_values, strict=True):
        column = term.lstrip("-")
        lookup = "lt" if term.startswith("-") else "gt"
        is_after_cursor |= has_equal_prefix & Q((f"{column}__{lookup}", value))
        has_equal_prefix &= Q((column, value))
    # PostgreSQL cannot start an index scan at an OR, and would read every row before the cursor.
    bound_lookup = "lte" if ordering[0].startswith("-") else "gte"
    return Q((f"{ordering[0].lstrip('-')}__{bound_lookup}", sort_values[0])) & is_after_cursor

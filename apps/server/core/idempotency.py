from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import wraps
from typing import Any, TypeVar, cast
from uuid import UUID

from django.db import IntegrityError, transaction
from psycopg.errors import UniqueViolation
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from core.errors import NotFoundError
from core.models import IdempotencyRecord
from core.serializers import validate_body

HandlerT = TypeVar("HandlerT", bound=Callable[..., Response])


class IdempotencyKeySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()


def idempotent(handler: HandlerT) -> HandlerT:
    """Run a view method at most once per `id` in the request body, in one transaction.

    A repeat returns the first response without calling the method, so limits, validation and
    a later deletion do not affect it. If the method raises, nothing is stored and the same `id`
    can be sent again. Another user's `id` is a 404.
    """

    @wraps(handler)
    def run_handler_once(view: object, request: Request, *args: Any, **kwargs: Any) -> Response:
        # A row that another route created has no IdempotencyRecord for this path.
        with reject_duplicate_id():
            return _get_or_create_response(request, lambda: handler(view, request, *args, **kwargs))

    return cast(HandlerT, run_handler_once)


@contextmanager
def reject_duplicate_id() -> Iterator[None]:
    """Convert a primary key violation, caused by a client-generated id in use, into a 404."""
    try:
        yield
    except IntegrityError as error:
        if _is_primary_key_violation(error):
            raise NotFoundError from error
        raise


def _get_or_create_response(request: Request, create_response: Callable[[], Response]) -> Response:
    key = validate_body(IdempotencyKeySerializer, request)["id"]
    user_id = cast(UUID, request.user.pk)
    with transaction.atomic():
        # A concurrent request with the same key blocks on the unique index until this commits.
        record, is_first_request = IdempotencyRecord.objects.get_or_create(
            key=key, path=request.path, defaults={"user_id": user_id}
        )
        if record.user_id != user_id:
            raise NotFoundError
        if not is_first_request:
            return Response(record.response_data, record.status_code)

        response = create_response()
        record.status_code = response.status_code
        record.response_data = response.data
        record.save(update_fields=["status_code", "response_data"])
        return response


def _is_primary_key_violation(error: IntegrityError) -> bool:
    cause = error.__cause__
    return isinstance(cause, UniqueViolation) and str(cause.diag.constraint_name).endswith("_pkey")

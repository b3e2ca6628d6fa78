from contextlib import suppress
from typing import Any, NoReturn

from django.http import HttpRequest, HttpResponse, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import APIException
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ApiError, MalformedRequestError, NotFoundError, ServerError
from core.locales import get_request_locale


class PublicApiView(APIView):
    # No authenticator: an expired access token in the header must not fail a public route.
    authentication_classes = ()
    permission_classes = (AllowAny,)


class HealthView(PublicApiView):
    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        """Reports that the server is reachable, without using the database."""
        return Response(status=204, headers={"Cache-Control": "no-store"})


class UnknownPathView(APIView):
    def initial(self, request: Request, *args: Any, **kwargs: Any) -> NoReturn:
        # Authentication only selects the locale; the response is a 404 even if it fails.
        with suppress(APIException):
            super().initial(request, *args, **kwargs)
        raise NotFoundError


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    response: Response = UnknownPathView.as_view()(request)
    response.render()
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_error_response(request, MalformedRequestError())


def handle_server_error(request: HttpRequest) -> HttpResponse:
    return build_error_response(request, ServerError())


def build_error_response(request: HttpRequest, error: ApiError) -> HttpResponse:
    return JsonResponse(error.build_body(get_request_locale(request)), status=error.status_code)

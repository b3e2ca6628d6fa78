from typing import Any

from django.conf import settings
from django.core.exceptions import PermissionDenied, RequestDataTooBig
from django.http import Http404
from rest_framework import exceptions
from rest_framework.response import Response

from core import errors
from core.field_errors import localize_field_errors
from core.locales import get_request_locale

API_ERRORS_BY_EXCEPTION: dict[type[Exception], type[errors.ApiError]] = {
    exceptions.ParseError: errors.MalformedRequestError,
    exceptions.NotAuthenticated: errors.NotAuthenticatedError,
    exceptions.AuthenticationFailed: errors.NotAuthenticatedError,
    exceptions.PermissionDenied: errors.PermissionDeniedError,
    PermissionDenied: errors.PermissionDeniedError,
    exceptions.NotFound: errors.NotFoundError,
    Http404: errors.NotFoundError,
    exceptions.MethodNotAllowed: errors.MethodNotAllowedError,
    exceptions.UnsupportedMediaType: errors.UnsupportedMediaTypeError,
}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = _convert_exception(exception)
    if error is None:
        # Django logs the exception and calls core.views.handle_server_error.
        return None
    # Reading `user` from DRF's request would run authentication again, which may be what failed.
    locale = get_request_locale(context["request"]._request)
    return Response(error.build_body(locale), error.status_code, headers=error.get_headers())


def _convert_exception(exception: Exception) -> errors.ApiError | None:
    if isinstance(exception, errors.ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        return errors.InvalidInputError(fields=localize_field_errors(exception.detail))
    if isinstance(exception, RequestDataTooBig):
        limit_kilobytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE // 1024
        return errors.BodyTooLargeError(limit_kilobytes=limit_kilobytes)
    for exception_class, error_class in API_ERRORS_BY_EXCEPTION.items():
        if isinstance(exception, exception_class):
            return error_class()
    return None

from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

from core.errors import LengthRequiredError
from core.views import build_error_response

RequestHandler = Callable[[HttpRequest], HttpResponse]


def require_content_length(get_response: RequestHandler) -> RequestHandler:
    """Refuse a chunked body, which DRF reads as empty: a PATCH would succeed and save nothing."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if "Transfer-Encoding" in request.headers and "Content-Length" not in request.headers:
            return build_error_response(request, LengthRequiredError())
        return get_response(request)

    return handle_request

from django.http import HttpRequest, HttpResponse
from rest_framework.permissions import SAFE_METHODS
from rest_framework.status import is_success

from accounts.models import User
from accounts.sessions import SESSION_ID_CLAIM
from core.middleware import RequestHandler
from live.publishing import publish_change


def publish_writes(get_response: RequestHandler) -> RequestHandler:
    """Announce each successful write to the user's other devices, so that no view has to."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        # DRF sets `user` and `auth` on the Django request when it authenticates.
        user, token = getattr(request, "user", None), getattr(request, "auth", None)
        is_write = request.method not in SAFE_METHODS and is_success(response.status_code)
        if is_write and token and isinstance(user, User):
            publish_change(
                user_id=user.id,
                resource=request.path.split("/")[1],
                origin_session_id=token[SESSION_ID_CLAIM],
            )
        return response

    return handle_request

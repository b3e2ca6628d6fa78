from typing import Any

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.parsers import FormParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_request_user
from accounts.errors import InvalidCodeError
from accounts.models import User
from accounts.serializers import SendCodeSerializer, VerifyCodeSerializer
from accounts.sign_in import send_sign_in_code, verify_sign_in_code
from accounts.views import CurrentUserView
from core.errors import ApiError
from core.rate_limits import get_client_address
from core.serializers import validate_body
from core.views import PublicApiView
from erasure.errors import InvalidEmailError
from erasure.services import delete_account
from legal.pages import get_page_locale, render_page

TEMPLATE_NAME = "erasure/delete_account.html"


class DeletableCurrentUserView(CurrentUserView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Ends access at once. A background job erases the account's rows and photos."""
        delete_account(user=get_request_user(request))
        return Response(status=204)


@extend_schema(exclude=True)
class DeletionPageView(PublicApiView):
    """Deletes an account without the app. The mailed code, not a cookie, is the authorization."""

    parser_classes = (FormParser,)

    def get(self, request: Request) -> HttpResponse:
        return render_page(request, TEMPLATE_NAME, {"step": "email"})

    def post(self, request: Request) -> HttpResponse:
        step = "code" if "code" in request.POST else "email"
        context: dict[str, Any] = {"email": request.POST.get("email", "")}
        try:
            next_step = self._submit_step(request, step)
        except (ApiError, ValidationError) as error:
            message = self._describe_error(error, step, get_page_locale(request))
            context |= {"step": step, "error": message}
            return render_page(request, TEMPLATE_NAME, context, status=400)
        return render_page(request, TEMPLATE_NAME, context | {"step": next_step})

    def _submit_step(self, request: Request, step: str) -> str:
        client_fields = {
            "locale": get_page_locale(request),
            "client_address": get_client_address(request),
        }
        if step == "email":
            send_sign_in_code(**validate_body(SendCodeSerializer, request), **client_fields)
            return "code"
        credentials = validate_body(VerifyCodeSerializer, request)
        # A correct code creates a missing account, whose deletion must not be reported as success.
        had_account = User.objects.filter(email=credentials["email"]).exists()
        delete_account(user=verify_sign_in_code(**credentials, **client_fields))
        return "done" if had_account else "no_account"

    def _describe_error(self, error: ApiError | ValidationError, step: str, locale: str) -> str:
        if isinstance(error, ValidationError):
            error = InvalidCodeError() if step == "code" else InvalidEmailError()
        return error.format_message(locale)

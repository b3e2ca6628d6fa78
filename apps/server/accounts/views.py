from dataclasses import asdict

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.serializers import (
    ActiveAssistantsSerializer,
    RefreshTokenSerializer,
    SendCodeSerializer,
    SignInResultSerializer,
    TokenPairSerializer,
    UserSerializer,
    VerifyCodeSerializer,
)
from accounts.services import set_active_assistants, update_user
from accounts.sessions import create_session, issue_tokens, refresh_session, revoke_session
from accounts.sign_in import send_sign_in_code, verify_sign_in_code
from core.locales import get_accepted_locale
from core.rate_limits import get_client_address
from core.serializers import validate_body
from core.views import PublicApiView


class SendCodeView(PublicApiView):
    @extend_schema(request=SendCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mails a one-time code, in the locale of Accept-Language."""
        send_sign_in_code(
            **validate_body(SendCodeSerializer, request),
            locale=get_accepted_locale(request),
            client_address=get_client_address(request),
        )
        return Response(status=204)


class VerifyCodeView(PublicApiView):
    @extend_schema(request=VerifyCodeSerializer, responses=SignInResultSerializer)
    def post(self, request: Request) -> Response:
        """Exchanges a code for tokens. A new user gets the locale of Accept-Language."""
        user = verify_sign_in_code(
            **validate_body(VerifyCodeSerializer, request),
            locale=get_accepted_locale(request),
            client_address=get_client_address(request),
        )
        tokens = issue_tokens(session=create_session(user=user))
        return Response(SignInResultSerializer({**asdict(tokens), "user": user}).data)


class RefreshView(PublicApiView):
    @extend_schema(request=RefreshTokenSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        tokens = refresh_session(**validate_body(RefreshTokenSerializer, request))
        return Response(TokenPairSerializer(tokens).data)


class LogoutView(PublicApiView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_session(**validate_body(RefreshTokenSerializer, request))
        return Response(status=204)


class CurrentUserView(APIView):
    # Routed by erasure.urls, whose subclass adds DELETE.
    serializer_class = UserSerializer

    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_request_user(request)).data)

    def patch(self, request: Request) -> Response:
        user = get_request_user(request)
        update_user(user=user, **validate_body(UserSerializer, request))
        return Response(UserSerializer(user).data)


class ActiveAssistantsView(APIView):
    @extend_schema(request=ActiveAssistantsSerializer, responses=UserSerializer)
    def put(self, request: Request) -> Response:
        """Replaces the active assistants; there must be 1 to 3."""
        user = get_request_user(request)
        set_active_assistants(user=user, **validate_body(ActiveAssistantsSerializer, request))
        return Response(UserSerializer(user).data)

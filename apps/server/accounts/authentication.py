from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from accounts.sessions import SESSION_ID_CLAIM


class SessionTokenAuthentication(JWTAuthentication):
    """Accepts an access token while its session exists, in one query."""

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        try:
            return User.objects.get(sessions__id=validated_token[SESSION_ID_CLAIM], is_active=True)
        except (User.DoesNotExist, KeyError) as error:
            raise AuthenticationFailed("token has no session with an active user") from error


class SessionTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.SessionTokenAuthentication"


def get_request_user(request: Request) -> User:
    """Narrow `request.user` to User in a view that requires authentication."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.errors import AccountDeletedError
from accounts.models import Session, User
from core.errors import NotAuthenticatedError

SESSION_ID_CLAIM = "sid"


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def create_session(*, user: User) -> Session:
    return Session.objects.create(user=user, expires_at=_compute_session_expiry())


def issue_tokens(*, session: Session) -> TokenPair:
    refresh_token = RefreshToken.for_user(session.user)
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return TokenPair(access_token=str(refresh_token.access_token), refresh_token=str(refresh_token))


def refresh_session(*, refresh_token: str) -> TokenPair:
    """Extend the session and issue new tokens.

    `refresh_token` stays valid, so a lost response or a concurrent refresh signs nobody out.
    """
    token = _decode_refresh_token(refresh_token)
    if token is None:
        raise NotAuthenticatedError
    session = _find_session(token)
    if session is None:
        # The app erases its local data for a deleted account, and keeps it for a revoked session.
        has_account = User.objects.filter(id=token["user_id"], is_active=True).exists()
        raise NotAuthenticatedError if has_account else AccountDeletedError
    Session.objects.filter(id=session.id).update(expires_at=_compute_session_expiry())
    return issue_tokens(session=session)


def revoke_session(*, refresh_token: str) -> None:
    """Revoke every access and refresh token of the session, if it still exists."""
    token = _decode_refresh_token(refresh_token)
    if token and (session := _find_session(token)):
        session.delete()


def _decode_refresh_token(refresh_token: str) -> RefreshToken | None:
    try:
        # simplejwt annotates the encoded token as Token, although it takes a string.
        return RefreshToken(refresh_token)  # type: ignore[arg-type]
    except TokenError:
        return None


def _find_session(token: RefreshToken) -> Session | None:
    session_id = token.get(SESSION_ID_CLAIM)
    return (
        Session.objects.select_related("user").filter(id=session_id, user__is_active=True).first()
    )


def _compute_session_expiry() -> datetime:
    lifetime: timedelta = RefreshToken.lifetime
    return timezone.now() + lifetime

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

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
    """Extends the session and issues new tokens.

    `refresh_token` stays valid, so a lost response or a concurrent refresh signs nobody out.
    """
    session = _find_session(refresh_token)
    if session is None:
        raise NotAuthenticatedError
    Session.objects.filter(id=session.id).update(expires_at=_compute_session_expiry())
    return issue_tokens(session=session)


def revoke_session(*, refresh_token: str) -> None:
    """Revokes every access and refresh token of the session, if it still exists."""
    if session := _find_session(refresh_token):
        session.delete()


def _find_session(refresh_token: str) -> Session | None:
    try:
        # simplejwt annotates the encoded token as Token, although it takes a string.
        session_id = RefreshToken(refresh_token)[SESSION_ID_CLAIM]  # type: ignore[arg-type]
    except (TokenError, KeyError):
        return None
    return (
        Session.objects.select_related("user").filter(id=session_id, user__is_active=True).first()
    )


def _compute_session_expiry() -> datetime:
    lifetime: timedelta = RefreshToken.lifetime
    return timezone.now() + lifetime

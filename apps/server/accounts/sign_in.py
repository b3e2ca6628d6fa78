"""Sign-in by one-time code. No step before a correct code reads the user table."""

import logging
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.utils.module_loading import import_string

from accounts.codes import CODE_LIFETIME, hash_code
from accounts.errors import (
    CodeAttemptsExceededError,
    InvalidCodeError,
    MailUnavailableError,
    ResendTooSoonError,
    SignInRateLimitedError,
)
from accounts.mail import send_sign_in_mail
from accounts.models import Session, SignInCode, User
from core.models import RateLimitCounter
from core.rate_limits import RateLimit

logger = logging.getLogger(__name__)

MAX_FAILED_ATTEMPTS = 5
RESEND_LIMIT = RateLimit("sign-in-resend", 1, timedelta(seconds=60), ResendTooSoonError)


def send_sign_in_code(*, email: str, locale: str, client_address: str) -> None:
    _consume_client_limit(client_address)
    RESEND_LIMIT.consume(email)
    _build_hourly_limit("sign-in-email", settings.SIGN_IN_CODES_PER_EMAIL_PER_HOUR).consume(email)

    code = import_string(settings.SIGN_IN_CODE_GENERATOR)(email)
    try:
        send_sign_in_mail(email=email, code=code, locale=locale)
    except OSError as error:
        # Only the class is logged: SMTP errors quote the recipient.
        logger.error("Sending the sign-in mail failed with %s", type(error).__name__)
        RESEND_LIMIT.reset(email)
        raise MailUnavailableError from error

    # Stored after sending, so that a failed resend leaves the previous code valid.
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email=email, code=code),
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )
    for model in (SignInCode, Session, RateLimitCounter):
        model.delete_expired_rows()


def verify_sign_in_code(*, email: str, code: str, locale: str, client_address: str) -> User:
    """Consume the code and return its user, who is created with `locale` on first sign-in."""
    _consume_client_limit(client_address)
    if not _consume_code(email=email, code=code):
        raise InvalidCodeError
    RESEND_LIMIT.reset(email)
    user, _ = User.objects.get_or_create(email=email, defaults={"locale": locale})
    if not user.is_active:
        raise InvalidCodeError
    return user


@transaction.atomic
def _consume_code(*, email: str, code: str) -> bool:
    # A wrong code returns False instead of raising, which would roll back the attempt count.
    sign_in_code = (
        SignInCode.objects.select_for_update()
        .filter(email=email, expires_at__gt=timezone.now())
        .first()
    )
    if sign_in_code is None:
        return False
    if sign_in_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        raise CodeAttemptsExceededError(limit=MAX_FAILED_ATTEMPTS)
    if constant_time_compare(sign_in_code.code_hash, hash_code(email=email, code=code)):
        sign_in_code.delete()
        return True
    sign_in_code.failed_attempt_count += 1
    sign_in_code.save(update_fields=["failed_attempt_count"])
    return False


def _consume_client_limit(client_address: str) -> None:
    limit = settings.SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR
    _build_hourly_limit("sign-in-client", limit).consume(client_address)


def _build_hourly_limit(name: str, limit: int) -> RateLimit:
    return RateLimit(name, limit, timedelta(hours=1), SignInRateLimitedError)

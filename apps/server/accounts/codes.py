import secrets
from datetime import timedelta

from django.utils.crypto import salted_hmac

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)


def generate_random_code(email: str) -> str:
    """The production SIGN_IN_CODE_GENERATOR. The code does not depend on `email`."""
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def hash_code(*, email: str, code: str) -> str:
    # Keyed with SECRET_KEY: an unkeyed hash of six digits is reversed by enumeration.
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()

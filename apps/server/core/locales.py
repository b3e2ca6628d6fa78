from collections.abc import Mapping

from django.db import models
from django.http import HttpRequest
from django.utils.translation.trans_real import parse_accept_lang_header


class Locale(models.TextChoices):
    VI = "vi"
    EN = "en"


DEFAULT_LOCALE = Locale.VI

# One text per Locale value: {"vi": ..., "en": ...}.
LocalizedText = Mapping[str, str]


def get_accepted_locale(request: HttpRequest) -> str:
    for language_tag, _ in parse_accept_lang_header(request.headers.get("Accept-Language", "")):
        language = language_tag.partition("-")[0]
        if language in Locale.values:
            return language
    return DEFAULT_LOCALE


def get_request_locale(request: HttpRequest) -> str:
    """Return the authenticated user's locale, otherwise the one in Accept-Language."""
    user = getattr(request, "user", None)
    return getattr(user, "locale", None) or get_accepted_locale(request)


def format_integer(value: int, locale: str) -> str:
    text = f"{value:,}"
    return text.replace(",", ".") if locale == Locale.VI else text

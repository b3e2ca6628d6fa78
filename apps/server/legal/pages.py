from collections.abc import Mapping
from typing import Any

from django.conf import settings
from django.http import HttpResponse
from django.shortcuts import render
from rest_framework.request import Request

from core.locales import Locale, get_accepted_locale


def get_page_locale(request: Request) -> str:
    locale = request.query_params.get("locale", "")
    return locale if locale in Locale.values else get_accepted_locale(request)


def render_page(
    request: Request, template_name: str, context: Mapping[str, Any], status: int = 200
) -> HttpResponse:
    """Render a template that extends legal/base.html."""
    base_context = {
        "locale": get_page_locale(request),
        "operator_name": settings.OPERATOR_NAME,
        "operator_email": settings.OPERATOR_EMAIL,
    }
    response = render(request, template_name, {**base_context, **context}, status=status)
    response["Vary"] = "Accept-Language"
    return response

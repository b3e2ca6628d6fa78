from django.conf import settings
from django.http import HttpResponse
from django.shortcuts import render
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from core.locales import Locale, get_accepted_locale
from core.views import PublicApiView


@extend_schema(exclude=True)
class LegalPageView(PublicApiView):
    def get(self, request: Request, page_name: str) -> HttpResponse:
        locale = request.query_params.get("locale", "")
        if locale not in Locale.values:
            locale = get_accepted_locale(request)
        context = {
            "locale": locale,
            "operator_name": settings.OPERATOR_NAME,
            "operator_email": settings.OPERATOR_EMAIL,
        }
        response = render(request, f"legal/{page_name}_{locale}.html", context)
        response["Vary"] = "Accept-Language"
        return response

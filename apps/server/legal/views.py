from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from core.views import PublicApiView
from legal.pages import get_page_locale, render_page


@extend_schema(exclude=True)
class LegalPageView(PublicApiView):
    def get(self, request: Request, page_name: str) -> HttpResponse:
        return render_page(request, f"legal/{page_name}_{get_page_locale(request)}.html", {})

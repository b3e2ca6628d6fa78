from django.urls import path

from legal.views import LegalPageView

urlpatterns = [
    path("terms", LegalPageView.as_view(), {"page_name": "terms"}),
    path("privacy", LegalPageView.as_view(), {"page_name": "privacy"}),
]

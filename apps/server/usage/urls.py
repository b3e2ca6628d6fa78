from django.urls import path

from usage.views import UsageView

urlpatterns = [path("me/usage", UsageView.as_view())]

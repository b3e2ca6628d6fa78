from importlib.util import find_spec

from django.conf import settings
from django.urls import include, path

from config.views import ReadinessView

app_urlpatterns = [
    path("", include(f"{app_name}.urls"))
    for app_name in settings.PROJECT_APPS
    if find_spec(f"{app_name}.urls")
]
urlpatterns = [path("health/ready", ReadinessView.as_view()), *app_urlpatterns]

handler400 = "core.views.handle_bad_request"
handler404 = "core.views.handle_not_found"
handler500 = "core.views.handle_server_error"

from importlib.util import find_spec

from django.conf import settings
from django.urls import include, path

urlpatterns = [
    path("", include(f"{app_name}.urls"))
    for app_name in settings.PROJECT_APPS
    if find_spec(f"{app_name}.urls")
]

handler400 = "core.views.handle_bad_request"
handler404 = "core.views.handle_not_found"
handler500 = "core.views.handle_server_error"

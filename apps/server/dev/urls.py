from pkgutil import iter_modules

from django.urls import include, path

from dev import routes

urlpatterns = [
    path("", include(f"{routes.__name__}.{module.name}"))
    for module in iter_modules(routes.__path__)
]

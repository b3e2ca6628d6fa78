from django.urls import path

from leisure.views import CatalogView
from leisure.works import Catalog

urlpatterns = [
    path(catalog, CatalogView.as_view(), {"catalog": catalog}) for catalog in Catalog.values
]

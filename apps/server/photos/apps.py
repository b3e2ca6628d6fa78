from django.apps import AppConfig
from django.core import checks

from photos.meals.checks import check_meal_backbone


class PhotosConfig(AppConfig):
    name = "photos"

    def ready(self) -> None:
        checks.register(check_meal_backbone, deploy=True)

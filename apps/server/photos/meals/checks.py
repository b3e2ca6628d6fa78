from typing import Any

from django.core.checks import CheckMessage, Error

from photos.meals.backbone import BackboneUnavailableError
from photos.meals.recognition import get_models


def check_meal_backbone(**kwargs: Any) -> list[CheckMessage]:
    try:
        get_models()
    except BackboneUnavailableError as error:
        return [
            Error(
                f"Meal photos cannot be recognized: {error}",
                hint="Install the backbone in MODEL_DIRECTORY; see docs/meal-recognition.md.",
                id="photos.E001",
            )
        ]
    return []

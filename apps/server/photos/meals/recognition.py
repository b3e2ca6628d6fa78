from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from django.conf import settings
from django.utils.module_loading import import_string
from PIL import Image

from photos.meals.backbone import Backbone, BackboneUnavailableError
from photos.meals.classifier import DishPrediction, MealClassifier

# Allows for rounding that differs between processors and converters.
MAX_REFERENCE_ERROR = 0.01


@dataclass(frozen=True)
class MealModels:
    backbone: Backbone
    classifier: MealClassifier


def recognize_meal(image: Image.Image) -> list[DishPrediction]:
    """Return three dishes, likeliest first, or none if `image` shows no recognizable dish.

    Raise BackboneUnavailableError if the backbone is missing or is the wrong one.
    """
    models = get_models()
    return models.classifier.predict_dishes(models.backbone.extract_features(image))


def get_models() -> MealModels:
    return load_models(import_string(settings.MEAL_BACKBONE_LOCATOR)())


# A failure is not cached, so a backbone that is installed later needs no restart.
@cache
def load_models(backbone_path: Path) -> MealModels:
    classifier = MealClassifier.load()
    try:
        backbone = Backbone(backbone_path)
        actual = backbone.compute_reference_features()
    # onnxruntime's exceptions have no common base class.
    except Exception as error:
        message = f"cannot run the meal backbone at path={backbone_path}: {error}"
        raise BackboneUnavailableError(message) from error

    expected = classifier.reference_features
    tolerance = MAX_REFERENCE_ERROR * np.linalg.norm(expected)
    if not (actual.shape == expected.shape and np.linalg.norm(actual - expected) <= tolerance):
        raise BackboneUnavailableError(
            f"the meal backbone at path={backbone_path} differs from the one that the classifier "
            "was trained on"
        )
    return MealModels(backbone, classifier)

"""Recognition of Vietnamese dishes in photos."""

from photos.meals.backbone import BackboneUnavailableError
from photos.meals.classifier import DishPrediction
from photos.meals.recognition import recognize_meal

__all__ = ["BackboneUnavailableError", "DishPrediction", "recognize_meal"]

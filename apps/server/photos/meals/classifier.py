"""The committed linear classifiers over the backbone's features; dev/meals/train.py fits them."""

from dataclasses import dataclass, fields
from pathlib import Path
from typing import Self

import numpy as np
from numpy.typing import NDArray

from photos.meals.backbone import FloatArray

CLASSIFIER_PATH = Path(__file__).with_name("classifier.npz")
PREDICTION_COUNT = 3
# On validation photos below this sum, the three dishes included the right one less than half
# the time.
MIN_TOTAL_PROBABILITY = 0.5


@dataclass(frozen=True)
class DishPrediction:
    dish_key: str
    probability: float


@dataclass(frozen=True)
class MealClassifier:
    dish_keys: NDArray[np.str_]
    dish_weights: FloatArray
    dish_intercepts: FloatArray
    food_weights: FloatArray
    food_intercept: FloatArray
    reference_features: FloatArray

    @classmethod
    def load(cls, path: Path = CLASSIFIER_PATH) -> Self:
        with np.load(path, allow_pickle=False) as arrays:
            return cls(**{field.name: arrays[field.name] for field in fields(cls)})

    def predict_dishes(self, view_features: FloatArray) -> list[DishPrediction]:
        features = transform_features(view_features).mean(axis=0)
        if self.food_weights @ features + self.food_intercept < 0:
            return []

        logits = self.dish_weights @ features + self.dish_intercepts
        probabilities = np.exp(logits - logits.max())
        probabilities /= probabilities.sum()
        indexes = np.argsort(-probabilities)[:PREDICTION_COUNT]
        if probabilities[indexes].sum() < MIN_TOTAL_PROBABILITY:
            return []
        return [
            DishPrediction(str(self.dish_keys[index]), float(probabilities[index]))
            for index in indexes
        ]


def transform_features(features: FloatArray) -> FloatArray:
    """Pooled activations are skewed; their square roots suit a linear model better."""
    return np.sqrt(features)

"""Trains the meal classifier and overwrites photos/meals/classifier.npz."""

import sys
from dataclasses import asdict

import numpy as np
from numpy.typing import NDArray
from sklearn.linear_model import LogisticRegression

from dev.meals.backbone import get_or_build_backbone
from dev.meals.datasets import NOT_FOOD, list_training_photos, parse_data_directory
from dev.meals.features import FeatureCache, find_duplicates
from photos.meals.backbone import Backbone, FloatArray
from photos.meals.classifier import CLASSIFIER_PATH, MealClassifier, transform_features

INVERSE_REGULARIZATION = 0.01
MIN_DUPLICATE_SIMILARITY = 0.8


def fit_linear_model(
    features: FloatArray, labels: NDArray[np.generic]
) -> tuple[FloatArray, FloatArray]:
    """Return weights and intercepts, in sorted label order, with standardization folded in."""
    _, view_count, feature_count = features.shape
    samples = transform_features(features).reshape(-1, feature_count)
    mean = samples.mean(axis=0)
    # The offset keeps an almost inactive channel from getting a huge weight.
    scale = samples.std(axis=0) + 0.01

    model = LogisticRegression(C=INVERSE_REGULARIZATION, class_weight="balanced", max_iter=500)
    model.fit((samples - mean) / scale, labels.repeat(view_count))
    weights = model.coef_ / scale
    return weights.astype(np.float32), (model.intercept_ - weights @ mean).astype(np.float32)


def fit_classifier(
    features: FloatArray, labels: NDArray[np.str_], reference_features: FloatArray
) -> MealClassifier:
    is_food = labels != NOT_FOOD
    dish_weights, dish_intercepts = fit_linear_model(features[is_food], labels[is_food])
    food_weights, food_intercepts = fit_linear_model(features, is_food)
    return MealClassifier(
        dish_keys=np.unique(labels[is_food]),
        dish_weights=dish_weights,
        dish_intercepts=dish_intercepts,
        food_weights=food_weights[0],
        food_intercept=food_intercepts[0],
        reference_features=reference_features,
    )


def train_classifier() -> None:
    data_directory = parse_data_directory(__doc__)
    backbone = Backbone(get_or_build_backbone())
    photos = list_training_photos(data_directory)
    features = FeatureCache(backbone, data_directory).load_features(photos)
    labels = np.array([photo.label for photo in photos])

    # Receipts all resemble one another, so only dishes are deduplicated.
    is_kept = ~find_duplicates(features, MIN_DUPLICATE_SIMILARITY) | (labels == NOT_FOOD)
    classifier = fit_classifier(
        features[is_kept], labels[is_kept], backbone.compute_reference_features()
    )
    np.savez_compressed(CLASSIFIER_PATH, allow_pickle=False, **asdict(classifier))
    sys.stdout.write(f"Trained on {is_kept.sum()} of {len(photos)} photos: {CLASSIFIER_PATH}\n")


if __name__ == "__main__":
    train_classifier()

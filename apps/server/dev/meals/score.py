"""Prints the committed classifier's accuracy on photos that it was not trained on."""

import sys
from collections.abc import Sequence
from dataclasses import dataclass

from dev.meals.backbone import get_or_build_backbone
from dev.meals.datasets import (
    NOT_FOOD,
    list_test_photos,
    list_training_photos,
    parse_data_directory,
)
from dev.meals.features import FeatureCache, find_duplicates
from photos.meals.recognition import load_models

# Lower than in training: dropping a distinct photo is safer than scoring a trained one.
MIN_DUPLICATE_SIMILARITY = 0.7


@dataclass(frozen=True)
class Outcome:
    label: str
    predicted_keys: list[str]


def format_row(name: str, outcomes: Sequence[Outcome]) -> str:
    """A rejected photo counts as a miss in top-1 and top-3."""
    counts = (
        sum(outcome.label in outcome.predicted_keys[:1] for outcome in outcomes),
        sum(outcome.label in outcome.predicted_keys for outcome in outcomes),
        sum(not outcome.predicted_keys for outcome in outcomes),
    )
    rates = "".join(f"{count / len(outcomes):>10.1%}" for count in counts)
    return f"{name:<22}{len(outcomes):>6}{rates}\n"


def score_classifier() -> None:
    data_directory = parse_data_directory(__doc__)
    models = load_models(get_or_build_backbone())
    cache = FeatureCache(models.backbone, data_directory)
    training_photos = list_training_photos(data_directory)

    sys.stdout.write(f"{'Test set':<22}{'Photos':>6}{'Top-1':>10}{'Top-3':>10}{'Rejected':>10}\n")
    for name, photos in list_test_photos(data_directory).items():
        features = cache.load_features([*training_photos, *photos])
        is_duplicate = find_duplicates(features, MIN_DUPLICATE_SIMILARITY)
        outcomes = []
        for index, photo in enumerate(photos, start=len(training_photos)):
            if photo.label == NOT_FOOD or not is_duplicate[index]:
                predictions = models.classifier.predict_dishes(features[index])
                outcomes.append(Outcome(photo.label, [item.dish_key for item in predictions]))

        sys.stdout.write(format_row(name, outcomes))
        labels = sorted({outcome.label for outcome in outcomes})
        if len(labels) > 1:
            for label in labels:
                dish_outcomes = [outcome for outcome in outcomes if outcome.label == label]
                sys.stdout.write(format_row(f"  {label}", dish_outcomes))


if __name__ == "__main__":
    score_classifier()

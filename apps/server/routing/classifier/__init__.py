"""Assigns a calibrated probability to each skill."""

from functools import cache

from routing.classifier.features import extract_features
from routing.classifier.model import SkillModel
from routing.classifier.storage import load_or_train_model
from routing.skills import Skill


@cache
def get_model() -> SkillModel:
    return load_or_train_model()


def classify_text(text: str) -> list[tuple[Skill, float]]:
    """Return every skill with its probability, most likely first."""
    probabilities = get_model().predict_probabilities(extract_features(text))
    return sorted(probabilities.items(), key=lambda item: item[1], reverse=True)

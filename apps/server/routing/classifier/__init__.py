"""Assigns a calibrated probability to each skill."""

from functools import cache

from routing.classifier.features import extract_features
from routing.classifier.model import SkillModel
from routing.classifier.storage import load_or_train_model
from routing.sentence import Sentence
from routing.skills import Skill


@cache
def get_model() -> SkillModel:
    return load_or_train_model()


def classify_sentence(sentence: Sentence) -> dict[Skill, float]:
    """Return the probability of each skill. sentence must come from parse_sentence."""
    return get_model().predict_probabilities(extract_features(sentence))

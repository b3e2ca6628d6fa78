"""Inference with NumPy alone: importing scikit-learn would add a second to every start."""

from collections.abc import Mapping
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from routing.classifier.features import FeatureGroups
from routing.skills import Skill

FloatArray = NDArray[np.float32]

# About the squared weight of one rare feature. Without it, a group's only feature has length 1
# and decides the skill alone.
_LENGTH_SMOOTHING = 60.0


@dataclass(frozen=True)
class Vocabulary:
    index_by_feature: Mapping[str, int]
    inverse_document_frequencies: FloatArray

    def encode_features(self, groups: FeatureGroups) -> tuple[list[int], FloatArray]:
        """Return the indices and values of the sparse feature vector."""
        indices: list[int] = []
        values = []
        for group in groups:
            found_indices = map(self.index_by_feature.get, group)
            group_indices = sorted([index for index in found_indices if index is not None])
            weights = self.inverse_document_frequencies[group_indices]
            indices += group_indices
            values.append(weights / np.sqrt(weights @ weights + _LENGTH_SMOOTHING))
        return indices, np.concatenate(values)


@dataclass(frozen=True)
class SkillModel:
    vocabulary: Vocabulary
    skills: tuple[Skill, ...]
    # One row per feature and one column per skill, already divided by the temperature.
    weights: FloatArray
    intercepts: FloatArray

    def predict_probabilities(self, groups: FeatureGroups) -> dict[Skill, float]:
        indices, values = self.vocabulary.encode_features(groups)
        logits = values @ self.weights[indices] + self.intercepts
        exponentials = np.exp(logits - logits.max())
        return dict(zip(self.skills, (exponentials / exponentials.sum()).tolist(), strict=True))

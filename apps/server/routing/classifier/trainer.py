"""Fits a linear SVM to the training sentences, and calibrates it by temperature scaling."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from sklearn.feature_extraction import DictVectorizer
from sklearn.model_selection import StratifiedGroupKFold, cross_val_predict
from sklearn.svm import LinearSVC

from routing.classifier.features import FeatureGroups, extract_features, parse_sentence
from routing.classifier.model import SkillModel, Vocabulary
from routing.skills import CONFIDENCE_THRESHOLD, Skill
from routing.text import fold_text

REGULARIZATION_C = 0.5
CALIBRATION_FOLD_COUNT = 5
CALIBRATION_RADIUS = 0.2
CANDIDATE_TEMPERATURES = np.geomspace(0.05, 1.0, 60)


@dataclass(frozen=True)
class TrainingExample:
    text: str
    skill: Skill


def read_training_examples(training_directory: Path) -> list[TrainingExample]:
    """Read one sentence per line from <skill key>.txt. A line that starts with # is a heading."""
    return [
        TrainingExample(line, Skill(path.stem))
        for path in sorted(training_directory.glob("*.txt"))
        for line in path.read_text(encoding="utf-8").splitlines()
        if line and not line.startswith("#")
    ]


def train_model(examples: Sequence[TrainingExample]) -> SkillModel:
    # Each sentence is also learned without diacritics. Both forms stay in one calibration fold.
    texts = (text for example in examples for text in (example.text, fold_text(example.text)))
    rows = [extract_features(parse_sentence(text)) for text in texts]
    example_indices = np.repeat(np.arange(len(examples)), 2)
    skill_keys, labels = np.unique(
        [example.skill.value for example in examples], return_inverse=True
    )
    labels = labels[example_indices]

    vocabulary = _build_vocabulary(rows)
    matrix = DictVectorizer().fit_transform(
        dict(zip(*vocabulary.encode_features(row), strict=True)) for row in rows
    )
    # liblinear accepts only 32-bit sparse indices.
    matrix.indices, matrix.indptr = matrix.indices.astype(np.int32), matrix.indptr.astype(np.int32)

    estimator = LinearSVC(C=REGULARIZATION_C, dual=True, tol=0.05, random_state=0)
    held_out_scores = cross_val_predict(
        estimator,
        matrix,
        labels,
        groups=example_indices,
        cv=StratifiedGroupKFold(CALIBRATION_FOLD_COUNT, shuffle=True, random_state=0),
        method="decision_function",
    )
    # Calibrated on the sentences as written, of which a realistic share has no diacritics.
    written_scores, written_labels = held_out_scores[::2], labels[::2]
    temperature = min(
        CANDIDATE_TEMPERATURES,
        key=lambda value: _compute_calibration_error(written_scores / value, written_labels),
    )
    estimator.fit(matrix, labels)
    return SkillModel(
        vocabulary=vocabulary,
        skills=tuple(Skill(key) for key in skill_keys),
        weights=np.ascontiguousarray(estimator.coef_.T / temperature, dtype=np.float32),
        intercepts=(estimator.intercept_ / temperature).astype(np.float32),
    )


def _build_vocabulary(rows: Sequence[FeatureGroups]) -> Vocabulary:
    row_counts = Counter(name for row in rows for group in row for name in group)
    names = sorted(row_counts)
    frequencies = np.array([row_counts[name] for name in names]) / len(rows)
    return Vocabulary(
        index_by_feature={name: index for index, name in enumerate(names)},
        inverse_document_frequencies=(1 - np.log(frequencies)).astype(np.float32),
    )


def _compute_calibration_error(logits: NDArray[np.float64], labels: NDArray[np.intp]) -> float:
    """Return the gap between confidence and accuracy near CONFIDENCE_THRESHOLD.

    Log loss is dominated by a few confident errors, and leaves this range underconfident.
    """
    confidences = np.exp(logits.max(axis=1) - np.logaddexp.reduce(logits, axis=1))
    is_near_threshold = np.abs(confidences - CONFIDENCE_THRESHOLD) < CALIBRATION_RADIUS
    if not is_near_threshold.any():
        return 1.0
    errors = confidences - (logits.argmax(axis=1) == labels)
    return float(abs(errors[is_near_threshold].mean()))

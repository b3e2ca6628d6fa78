"""Caches the trained weights on disk, keyed by everything that determines them."""

import hashlib
import logging
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import BadZipFile

import numpy as np

from routing.classifier.model import SkillModel, Vocabulary
from routing.skills import Skill

logger = logging.getLogger(__name__)

ROUTING_DIRECTORY = Path(__file__).resolve().parent.parent
TRAINING_DIRECTORY = ROUTING_DIRECTORY / "training"
CACHE_DIRECTORY = ROUTING_DIRECTORY.parent / "var" / "routing"
SOURCE_PATTERNS = (
    "training/*.txt",
    "lexicons/*.toml",
    "*.py",
    "classifier/*.py",
    "money/categories.py",
)


def load_or_train_model(cache_directory: Path = CACHE_DIRECTORY) -> SkillModel:
    path = build_model_path(cache_directory)
    try:
        return load_model(path)
    except (OSError, EOFError, ValueError, BadZipFile):
        logger.info("No readable skill model at path=%s; training one", path)

    # Imported here so that a warm start does not load scikit-learn.
    from routing.classifier.trainer import read_training_examples, train_model

    model = train_model(read_training_examples(TRAINING_DIRECTORY))
    try:
        save_model(model, path)
    except OSError as error:
        logger.warning("Cannot cache the skill model at path=%s: %s", path, error)
    return model


def build_model_path(cache_directory: Path = CACHE_DIRECTORY) -> Path:
    digest = hashlib.sha256()
    for pattern in SOURCE_PATTERNS:
        for path in sorted(ROUTING_DIRECTORY.glob(pattern)):
            digest.update(path.name.encode() + path.read_bytes())
    return cache_directory / f"skill-model-{digest.hexdigest()[:16]}.npz"


def save_model(model: SkillModel, path: Path) -> None:
    """Write through a rename, so that a concurrent process never reads a partial file."""
    path.parent.mkdir(parents=True, exist_ok=True)
    features = "\n".join(model.vocabulary.index_by_feature).encode()
    with TemporaryDirectory(dir=path.parent) as temporary_directory:
        temporary_path = Path(temporary_directory) / path.name
        np.savez(
            temporary_path,
            features=np.frombuffer(features, dtype=np.uint8),
            inverse_document_frequencies=model.vocabulary.inverse_document_frequencies,
            skills=np.array([skill.value for skill in model.skills]),
            weights=model.weights,
            intercepts=model.intercepts,
        )
        temporary_path.replace(path)


def load_model(path: Path) -> SkillModel:
    with path.open("rb") as file, np.load(file, allow_pickle=False) as arrays:
        features = arrays["features"].tobytes().decode().split("\n")
        return SkillModel(
            vocabulary=Vocabulary(
                index_by_feature={name: index for index, name in enumerate(features)},
                inverse_document_frequencies=arrays["inverse_document_frequencies"],
            ),
            skills=tuple(Skill(key) for key in arrays["skills"]),
            weights=arrays["weights"],
            intercepts=arrays["intercepts"],
        )

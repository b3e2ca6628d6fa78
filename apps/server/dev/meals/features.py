"""Extracts and caches the features of labelled photos, and finds near-duplicates."""

import hashlib
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

from dev.meals.datasets import LabelledPhoto
from photos.meals.backbone import INPUT_SIZE, Backbone, FloatArray
from photos.meals.classifier import transform_features

THREAD_COUNT = 2
PADDING_MAX_LUMINANCE = 16
HEAD_FEATURE_COUNT = 1280


class FeatureCache:
    def __init__(self, backbone: Backbone, data_directory: Path) -> None:
        self.backbone = backbone
        # The key changes with the backbone and with the preprocessing.
        probe_features = backbone.extract_features(Image.radial_gradient("L").resize((900, 400)))
        digest = hashlib.sha256(probe_features.tobytes())
        self.directory = data_directory / f"features-{digest.hexdigest()[:12]}"
        self.directory.mkdir(exist_ok=True)

    def load_features(self, photos: Sequence[LabelledPhoto]) -> FloatArray:
        """Return an array of shape (photo, view, feature)."""
        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            return np.stack(list(executor.map(self.load_photo_features, photos)))

    def load_photo_features(self, photo: LabelledPhoto) -> FloatArray:
        cache_path = self.directory / f"{hashlib.sha256(photo.path.read_bytes()).hexdigest()}.npy"
        if not cache_path.exists():
            features = self.backbone.extract_features(open_photo(photo.path))
            np.save(cache_path, features)
            return features
        cached_features: FloatArray = np.load(cache_path)
        return cached_features


def open_photo(path: Path) -> Image.Image:
    with Image.open(path) as file:
        file.draft("RGB", (2 * INPUT_SIZE, 2 * INPUT_SIZE))
        image = ImageOps.exif_transpose(file).convert("RGB")
    # The Roboflow export pads its photos with black, which a camera does not.
    content_mask = image.convert("L").point(lambda value: 255 * (value > PADDING_MAX_LUMINANCE))
    return image.crop(content_mask.getbbox())


def find_duplicates(features: FloatArray, min_similarity: float) -> NDArray[np.bool_]:
    """Mark each photo whose cosine similarity to an earlier one is at least `min_similarity`."""
    vectors = transform_features(features[:, 0, -HEAD_FEATURE_COUNT:])
    vectors -= vectors.mean(axis=0)
    vectors /= np.linalg.norm(vectors, axis=1, keepdims=True)
    similarities: FloatArray = np.tril(vectors @ vectors.T, -1).max(axis=1)
    return similarities >= min_similarity

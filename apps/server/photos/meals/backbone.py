"""Turns an image into features with EfficientNet-Lite2."""

from pathlib import Path

import numpy as np
from django.conf import settings
from numpy.typing import NDArray
from PIL import Image, ImageOps

FloatArray = NDArray[np.float32]

BACKBONE_FILE_NAME = "efficientnet-lite2.onnx"
INPUT_NAME = "image"
INPUT_SIZE = 260
# The normalization that Google trained the network with.
PIXEL_MEAN = 127
PIXEL_DEVIATION = 128
# Most training photos exist only as squares of this size. Reducing every photo to it keeps the
# classifier from learning that a sharp photo shows one of the few dishes that have larger ones.
THUMBNAIL_SIZE = 224
# A more elongated photo is cropped first, since squeezing it would distort the dish.
MAX_ASPECT_RATIO = 4 / 3
# The fraction of each side that the second view of a photo covers.
CLOSE_UP_SCALE = 0.7


class BackboneUnavailableError(Exception):
    """The backbone is missing, unreadable, or not the one that the classifier was trained on."""


class Backbone:
    def __init__(self, path: Path) -> None:
        # Imported here so that web workers, which analyze no photos, do not load the runtime.
        import onnxruntime

        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        self.session = onnxruntime.InferenceSession(
            path, options, providers=["CPUExecutionProvider"]
        )

    def extract_features(self, image: Image.Image) -> FloatArray:
        """Return one row for the whole photo and one for a mirrored close-up."""
        thumbnail = create_thumbnail(image)
        views = [crop_center(thumbnail, 1), ImageOps.mirror(crop_center(thumbnail, CLOSE_UP_SCALE))]
        return np.stack([self.run_inference(np.asarray(view, np.float32)) for view in views])

    def compute_reference_features(self) -> FloatArray:
        return self.run_inference(generate_reference_pixels())

    def run_inference(self, pixels: FloatArray) -> FloatArray:
        batch = ((pixels - PIXEL_MEAN) / PIXEL_DEVIATION).transpose(2, 0, 1)[np.newaxis]
        features: FloatArray = self.session.run(None, {INPUT_NAME: batch})[0][0]
        return features


def get_installed_backbone_path() -> Path:
    if not settings.MODEL_DIRECTORY:
        raise BackboneUnavailableError("MODEL_DIRECTORY is not set")
    path = Path(settings.MODEL_DIRECTORY) / BACKBONE_FILE_NAME
    if not path.is_file():
        raise BackboneUnavailableError(f"no meal backbone at path={path}")
    return path


def create_thumbnail(image: Image.Image) -> Image.Image:
    max_side = min(image.size) * MAX_ASPECT_RATIO
    left, top = (max(side - max_side, 0) / 2 for side in image.size)
    box = (left, top, image.width - left, image.height - top)
    size = (THUMBNAIL_SIZE, THUMBNAIL_SIZE)
    return image.convert("RGB").resize(size, Image.Resampling.BICUBIC, box)


def crop_center(thumbnail: Image.Image, scale: float) -> Image.Image:
    margin = THUMBNAIL_SIZE * (1 - scale) / 2
    box = (margin, margin, THUMBNAIL_SIZE - margin, THUMBNAIL_SIZE - margin)
    return thumbnail.resize((INPUT_SIZE, INPUT_SIZE), Image.Resampling.BICUBIC, box)


def generate_reference_pixels() -> FloatArray:
    """Integer arithmetic only, so that the image is identical on every platform."""
    y, x = np.indices((INPUT_SIZE, INPUT_SIZE))
    channels = [(x * x + y * y) // 64, x ^ y, x * y // 32]
    return np.asarray(np.stack(channels, axis=-1) % 256, np.float32)

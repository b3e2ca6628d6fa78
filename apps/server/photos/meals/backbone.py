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
# The fraction of the shorter side that the second view of a photo covers.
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
        """Returns one row for the photo's central square and one for a mirrored close-up."""
        image = image.convert("RGB")
        views = [crop_center(image, 1), ImageOps.mirror(crop_center(image, CLOSE_UP_SCALE))]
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


def crop_center(image: Image.Image, scale: float) -> Image.Image:
    side = min(image.size) * scale
    left, top = (image.width - side) / 2, (image.height - side) / 2
    box = (left, top, left + side, top + side)
    return image.resize((INPUT_SIZE, INPUT_SIZE), Image.Resampling.BICUBIC, box, reducing_gap=2)


def generate_reference_pixels() -> FloatArray:
    """Integer arithmetic only, so that the image is identical on every platform."""
    y, x = np.indices((INPUT_SIZE, INPUT_SIZE))
    channels = [(x * x + y * y) // 64, x ^ y, x * y // 32]
    return (np.stack(channels, axis=-1) % 256).astype(np.float32)

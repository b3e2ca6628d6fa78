"""Finds and recognizes the text of a photo with the PP-OCRv4 models that RapidOCR bundles."""

from concurrent.futures import ThreadPoolExecutor
from functools import cache
from statistics import fmean

import numpy as np
from numpy.typing import NDArray
from PIL import Image
from rapidocr import RapidOCR

from photos.receipts.layout import TextBox

# Each has the shape (box_count, 4, 2): x and y of the corners, clockwise from the top left.
Quadrilaterals = NDArray[np.float32]
Pixels = NDArray[np.uint8]

DETECTION_PIXEL_COUNT = 700_000
MAX_BOX_COUNT = 300
# In box heights. Without a margin, the first or the last digit of an amount is often lost.
HORIZONTAL_MARGIN = 0.2
MIN_TEXT_SCORE = 0.5
ORIENTATION_SAMPLE_SIZE = 5
# Samples that score this high are upright, and need no comparison.
UPRIGHT_SCORE = 0.9
THREAD_COUNT = 4


def recognize_text(image: Image.Image) -> list[TextBox]:
    """Return the text boxes of image, rotated by the multiple of 90° that makes them upright."""
    boxes = _detect_boxes(image)
    if _is_vertical(boxes):
        image = image.transpose(Image.Transpose.ROTATE_90)
        boxes = _detect_boxes(image)
    if not len(boxes):
        return []
    crops = _load_engine().crop_text_regions(_convert_to_bgr(image), _widen_boxes(boxes))
    if _is_upside_down(crops):
        crops = _rotate_crops(crops)
        boxes = np.roll(np.array(image.size, np.float32) - boxes, 2, axis=1)
    return [
        _build_text_box(text, score, corners)
        for (text, score), corners in zip(_recognize_crops(crops), boxes, strict=True)
        if score >= MIN_TEXT_SCORE and text.strip()
    ]


@cache
def _load_engine() -> RapidOCR:
    # Selecting any model other than the default makes RapidOCR download it.
    return RapidOCR(
        params={
            "Global.log_level": "error",
            "EngineConfig.onnxruntime.intra_op_num_threads": 1,
            "EngineConfig.onnxruntime.enable_cpu_mem_arena": True,
            # The default enlarges the image until its shorter side has 736 pixels.
            "Det.limit_type": "max",
            # The default pads every crop to 320 pixels, twice the width of a typical amount.
            "Rec.rec_img_shape": [3, 48, 128],
        }
    )


def _convert_to_bgr(image: Image.Image) -> Pixels:
    return np.ascontiguousarray(np.asarray(image)[:, :, ::-1])


def _detect_boxes(image: Image.Image) -> Quadrilaterals:
    """Detect on a reduced copy: only recognition needs the full resolution."""
    scale = min(1.0, (DETECTION_PIXEL_COUNT / (image.width * image.height)) ** 0.5)
    reduced_image = image.resize((round(image.width * scale), round(image.height * scale)))
    boxes = _load_engine().text_det(_convert_to_bgr(reduced_image)).boxes
    if boxes is None:
        return np.empty((0, 4, 2), np.float32)
    return np.asarray(boxes[:MAX_BOX_COUNT] / scale, np.float32)


def _widen_boxes(boxes: Quadrilaterals) -> Quadrilaterals:
    top_edges, left_edges = boxes[:, 1] - boxes[:, 0], boxes[:, 3] - boxes[:, 0]
    widths, heights = (np.linalg.norm(edges, axis=1) for edges in (top_edges, left_edges))
    margins = top_edges * (HORIZONTAL_MARGIN * heights / widths)[:, None]
    return np.asarray(boxes + np.stack([-margins, margins, margins, -margins], axis=1), np.float32)


def _recognize_crops(crops: list[Pixels]) -> list[tuple[str, float]]:
    """Give each thread whole crops: ONNX Runtime's own threads spin while the CPU is busy."""
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        results = executor.map(_load_engine().recognize_txt, ([crop] for crop in crops))
        return [(result.txts[0], result.scores[0]) for result in results]


def _is_vertical(boxes: Quadrilaterals) -> bool:
    total_width, total_height = np.ptp(boxes, axis=1).sum(axis=0)
    return bool(total_height > total_width)


def _is_upside_down(crops: list[Pixels]) -> bool:
    """Compare recognition scores: RapidOCR's angle classifier often misjudges receipt fonts."""
    widest_crops = sorted(crops, key=lambda crop: crop.shape[0] / crop.shape[1])
    samples = [crop[:, : 6 * crop.shape[0]] for crop in widest_crops[:ORIENTATION_SAMPLE_SIZE]]
    upright_score = _score_crops(samples)
    return upright_score < UPRIGHT_SCORE and _score_crops(_rotate_crops(samples)) > upright_score


def _score_crops(crops: list[Pixels]) -> float:
    # Inverted text is often read as two or three characters, with a high score.
    return fmean(score * min(1, len(text) / 6) for text, score in _recognize_crops(crops))


def _rotate_crops(crops: list[Pixels]) -> list[Pixels]:
    return [np.rot90(crop, 2) for crop in crops]


def _build_text_box(text: str, score: float, corners: NDArray[np.float32]) -> TextBox:
    top_left, top_right, bottom_right, bottom_left = corners
    left_x, left_y = (top_left + bottom_left) / 2
    right_x, right_y = (top_right + bottom_right) / 2
    return TextBox(
        text=text.strip(),
        score=float(score),
        left=complex(left_x, left_y),
        right=complex(right_x, right_y),
        height=float(np.linalg.norm(bottom_left - top_left)),
    )

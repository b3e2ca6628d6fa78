"""Lists the labelled photos in a directory of cloned repositories (docs/meal-recognition.md)."""

import argparse
import hashlib
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from photos.meals.dishes import DISH_NAMES

NOT_FOOD = "not_food"
UNLISTED_DISH = "unlisted_dish"
IMAGE_SUFFIXES = {".jpeg", ".jpg", ".png", ".webp"}

# Directories with one subdirectory for each dish, and the most photos to take of each dish.
DISH_DIRECTORIES = {
    "V_KLTN/data": 100,
    "Vietnamese-Food-Recognition/dataset2": 150,
}
EXTRA_DISH_DIRECTORY = "4VNfoods-Deep-learning/datasets/dataset/Train/Banh trang nuong"
ROBOFLOW_DIRECTORY = "Vietnamese-Food-Detection-with-YOLOv8-and-AndroidApp/dataset.v2i.yolov8"
# The export's file names start with the initials of the dish.
ROBOFLOW_LABELS = {
    "bbh": "bun_bo_hue",
    "bdmt": "bun_dau_mam_tom",
    "cl": "cao_lau",
    "ctlx": "com_tam",
    "htmt": "hu_tieu",
    "htnv": "hu_tieu",
    "mq": "mi_quang",
    "phn": "pho",
}
ROBOFLOW_UNLISTED_PREFIXES = ("bhhq", "cg", "o")
PHONE_DIRECTORY = "VietNamese-Food-Nutrition-Cal/gt_images"
PHONE_LABELS = {
    "BanhCuon": "banh_cuon",
    "BanhMi": "banh_mi",
    "BunBoHue": "bun_bo_hue",
    "BunRieu-CanhBun": "bun_rieu",
    "ComSuon": "com_tam",
    "Pho": "pho",
}
COCO_DIRECTORY = "coco128_yolo/object_detection"
# From "bowl" to "cake", and "dining table".
COCO_FOOD_CLASS_IDS = {*range(45, 56), 60}
RECEIPT_DIRECTORY = (
    "GCN_Vietnamese_invoice/Vietnam_invoice_data/mcocr2021_raw/mcocr_train_data/train_images"
)
RECEIPT_COUNT = 60


@dataclass(frozen=True)
class LabelledPhoto:
    path: Path
    label: str


def list_training_photos(root: Path) -> list[LabelledPhoto]:
    photos = []
    for directory, limit in DISH_DIRECTORIES.items():
        for dish_key in DISH_NAMES:
            paths = [
                path
                for path in (root / directory).glob("*/*")
                if path.name.lower().replace(" ", "_") == dish_key
            ]
            images = [image for path in paths for image in path.iterdir()]
            photos += label_photos(images, dish_key)[:limit]
    photos += label_photos((root / EXTRA_DISH_DIRECTORY).iterdir(), "banh_trang_nuong")[:50]
    return photos + list_scenes(root, "train2017") + list_receipts(root)[:RECEIPT_COUNT]


def list_test_photos(root: Path) -> dict[str, list[LabelledPhoto]]:
    """Return the photos of each test set by its name."""
    return {
        "Roboflow export": [
            photo
            for prefix, dish_key in ROBOFLOW_LABELS.items()
            for photo in list_roboflow_photos(root, prefix, dish_key)
        ],
        "Phone photos": [
            photo
            for name, dish_key in PHONE_LABELS.items()
            for photo in label_photos((root / PHONE_DIRECTORY / name).iterdir(), dish_key)
        ],
        "Unlisted dishes": [
            photo
            for prefix in ROBOFLOW_UNLISTED_PREFIXES
            for photo in list_roboflow_photos(root, prefix, UNLISTED_DISH)[:25]
        ],
        "Scenes without food": list_scenes(root, "val2017"),
        "Receipts": list_receipts(root)[-RECEIPT_COUNT:],
    }


def list_roboflow_photos(root: Path, prefix: str, label: str) -> list[LabelledPhoto]:
    return label_photos((root / ROBOFLOW_DIRECTORY).glob(f"*/images/{prefix}-*"), label)


def list_scenes(root: Path, split: str) -> list[LabelledPhoto]:
    directory = root / COCO_DIRECTORY
    paths = []
    for annotation_path in (directory / "labels" / split).iterdir():
        class_ids = {int(line.split()[0]) for line in annotation_path.read_text().splitlines()}
        if not class_ids & COCO_FOOD_CLASS_IDS:
            paths.append(directory / "images" / split / f"{annotation_path.stem}.jpg")
    return label_photos(paths, NOT_FOOD)


def list_receipts(root: Path) -> list[LabelledPhoto]:
    return label_photos((root / RECEIPT_DIRECTORY).iterdir(), NOT_FOOD)


def label_photos(paths: Iterable[Path], label: str) -> list[LabelledPhoto]:
    """Order the photos by a hash of their names, so that a slice is a reproducible sample."""
    images = sorted(path for path in paths if path.suffix.lower() in IMAGE_SUFFIXES)
    images.sort(key=lambda path: hashlib.sha256(path.name.encode()).digest())
    return [LabelledPhoto(path, label) for path in images if path.is_file()]


def parse_data_directory(description: str | None) -> Path:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("data_directory", type=Path, help="holds the cloned repositories")
    root: Path = parser.parse_args().data_directory
    sources = [
        *DISH_DIRECTORIES,
        EXTRA_DISH_DIRECTORY,
        ROBOFLOW_DIRECTORY,
        PHONE_DIRECTORY,
        COCO_DIRECTORY,
        RECEIPT_DIRECTORY,
    ]
    if missing_sources := [source for source in sources if not (root / source).is_dir()]:
        parser.error(f"data_directory={root} lacks {', '.join(missing_sources)}")
    return root

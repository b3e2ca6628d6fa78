import shutil

import pytest
from PIL import Image, ImageOps

from dev.meals.backbone import get_or_build_backbone
from photos.meals import BackboneUnavailableError, recognize_meal
from photos.meals.tests.images import draw_landscape, draw_noodle_soup, draw_text_page


def test_noodle_soup_is_offered_as_pho():
    predictions = recognize_meal(draw_noodle_soup())

    assert "pho" in [prediction.dish_key for prediction in predictions]


def test_image_with_alpha_channel_gives_the_same_predictions():
    image = draw_noodle_soup()

    assert recognize_meal(image.convert("RGBA")) == recognize_meal(image)


@pytest.mark.parametrize("draw_image", [draw_landscape, draw_text_page])
def test_image_without_food_is_not_recognized(draw_image):
    assert recognize_meal(draw_image()) == []


@pytest.mark.parametrize("color", ["black", "white", "gray", "orange", "saddlebrown", "green"])
def test_blank_image_is_not_recognized(color):
    assert recognize_meal(Image.new("RGB", (640, 480), color)) == []


@pytest.mark.parametrize("size", [(1, 1), (4000, 1), (1, 4000)])
def test_image_of_degenerate_size_is_not_recognized(size):
    assert recognize_meal(Image.new("L", size)) == []


def test_missing_backbone_raises(model_directory):
    with pytest.raises(BackboneUnavailableError, match="no meal backbone at path="):
        recognize_meal(draw_noodle_soup())


def test_backbone_installed_after_a_failure_is_used_without_restart(model_directory):
    (model_directory / "efficientnet-lite2.onnx").write_bytes(b"partial download")
    with pytest.raises(BackboneUnavailableError):
        recognize_meal(draw_noodle_soup())

    shutil.copy(get_or_build_backbone(), model_directory)

    assert len(recognize_meal(draw_noodle_soup())) == 3


def test_dish_in_an_elongated_photo_is_not_distorted():
    dish = draw_noodle_soup()
    regular_photo = ImageOps.pad(dish, (900, 1200), color="sienna")
    elongated_photo = ImageOps.pad(dish, (900, 2000), color="sienna")

    [expected, *_] = recognize_meal(regular_photo)
    [actual, *_] = recognize_meal(elongated_photo)

    assert actual.dish_key == expected.dish_key
    assert actual.probability == pytest.approx(expected.probability, abs=0.02)

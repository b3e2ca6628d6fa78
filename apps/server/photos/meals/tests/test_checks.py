from dataclasses import replace

from dev.meals.backbone import get_or_build_backbone, read_onnx_convolutions, write_backbone
from photos.meals.checks import check_meal_backbone


def test_backbone_converted_from_an_onnx_file_passes(model_directory):
    convolutions = read_onnx_convolutions(get_or_build_backbone())
    write_backbone(convolutions, model_directory / "efficientnet-lite2.onnx")

    assert check_meal_backbone() == []


def test_backbone_with_other_weights_fails(model_directory):
    convolutions = read_onnx_convolutions(get_or_build_backbone())
    convolutions[10] = replace(convolutions[10], kernel=convolutions[10].kernel * 1.1)
    write_backbone(convolutions, model_directory / "efficientnet-lite2.onnx")

    [error] = check_meal_backbone()

    assert error.id == "photos.E001"
    assert "differs from the one that the classifier was trained on" in error.msg


def test_file_that_is_not_onnx_fails(model_directory):
    (model_directory / "efficientnet-lite2.onnx").write_text("<html>Not found</html>")

    [error] = check_meal_backbone()

    assert "cannot run the meal backbone" in error.msg

import pytest


@pytest.fixture
def model_directory(settings, tmp_path):
    """An empty MODEL_DIRECTORY, read as in production."""
    settings.MEAL_BACKBONE_LOCATOR = "photos.meals.backbone.get_installed_backbone_path"
    settings.MODEL_DIRECTORY = str(tmp_path)
    return tmp_path

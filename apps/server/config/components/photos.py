"""Photo storage and analysis. docs/photos.md describes the environment variables."""

from pathlib import Path

import environ

_env = environ.Env()

MEDIA_ROOT = _env.str("MEDIA_ROOT", default=str(Path(__file__).resolve().parents[2] / "var/media"))
STORAGES = {
    "default": {
        "BACKEND": _env.str(
            "STORAGE_BACKEND", default="django.core.files.storage.FileSystemStorage"
        ),
        "OPTIONS": _env.json("STORAGE_OPTIONS", default={}),
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
FILE_UPLOAD_PERMISSIONS = 0o600

# Leaves time for the upload itself within the app's 15 s timeout.
PHOTO_RESULT_TIMEOUT_SECONDS = 8.0
# An analysis takes a second of CPU and 500 MB, which must not delay the other jobs.
CELERY_TASK_ROUTES = {"photos.tasks.run_photo_analysis": {"queue": "photos"}}

MODEL_DIRECTORY = _env.str("MODEL_DIRECTORY", default="")
MEAL_BACKBONE_LOCATOR = "photos.meals.backbone.get_installed_backbone_path"

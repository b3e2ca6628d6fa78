from config.celery import app
from photos.tasks import run_photo_analysis
from tests.processes import run_manage

LIST_MODEL_RUNTIMES_SCRIPT = """
import sys
import config.asgi, config.urls

print(sorted({"cv2", "onnxruntime", "rapidocr"} & sys.modules.keys()))
"""


def test_analysis_has_its_own_queue():
    assert app.amqp.router.route({}, run_photo_analysis.name)["queue"].name == "photos"


def test_web_process_imports_no_model_runtime():
    result = run_manage(
        *("shell", "--no-imports", "--command", LIST_MODEL_RUNTIMES_SCRIPT),
        environment={"DJANGO_SETTINGS_MODULE": "dev.settings"},
    )

    assert result.stdout == "[]\n"

from tests.processes import PRODUCTION_ENVIRONMENT, run_manage

INSPECT_SIGN_IN_SCRIPT = """
import sys
from django.conf import settings
from django.utils.module_loading import import_string
import config.asgi, config.urls

generate_code = import_string(settings.SIGN_IN_CODE_GENERATOR)
print("random codes:", len({generate_code("lan@example.test") for _ in range(5)}) > 1)
print("dev imported:", "dev" in sys.modules)
"""


def test_deploy_check_fails_without_the_meal_backbone():
    result = run_manage("check", "--deploy", environment=PRODUCTION_ENVIRONMENT)

    assert result.returncode == 1
    assert "MODEL_DIRECTORY is not set" in result.stderr


def test_server_does_not_start_without_secret_key():
    environment = {**PRODUCTION_ENVIRONMENT}
    del environment["SECRET_KEY"]

    result = run_manage("check", environment=environment)

    assert result.returncode == 1
    assert "Set the SECRET_KEY environment variable" in result.stderr


def test_test_logins_are_unreachable_even_when_the_environment_names_them():
    environment = {**PRODUCTION_ENVIRONMENT, "SIGN_IN_CODE_GENERATOR": "dev.logins.generate_code"}

    result = run_manage(
        "shell", "--no-imports", "--command", INSPECT_SIGN_IN_SCRIPT, environment=environment
    )

    assert result.stdout.splitlines() == ["random codes: True", "dev imported: False"]

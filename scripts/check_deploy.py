"""Runs Django's deployment checks on the production settings; any warning fails."""

import os
import secrets
import subprocess
import sys

from dev.meals.backbone import get_or_build_backbone
from dev.settings import ENVIRONMENT_DEFAULTS


def run_deploy_checks() -> int:
    # The production settings have required variables, for which the dev values suffice here.
    environment = {
        **os.environ,
        **ENVIRONMENT_DEFAULTS,
        "MODEL_DIRECTORY": str(get_or_build_backbone().parent),
        "SECRET_KEY": secrets.token_urlsafe(50),
    }
    options = ["--deploy", "--fail-level=WARNING", "--settings=config.settings"]
    command = [sys.executable, "-m", "django", "check", *options]
    return subprocess.run(command, env=environment, check=False).returncode


if __name__ == "__main__":
    sys.exit(run_deploy_checks())

import os
import subprocess
import sys

from django.conf import settings


def run_manage(*arguments, environment):
    """Runs manage.py with `environment` in place of this process's settings variables."""
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
        check=False,
    )

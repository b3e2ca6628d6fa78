import os
from typing import Any

from celery import Celery
from celery.signals import setup_logging

from core.jobs import BEAT_SCHEDULE

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("xomnho")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
# Beat imports every app's tasks module, which fills this dictionary, before it reads the schedule.
app.conf.beat_schedule = BEAT_SCHEDULE


@setup_logging.connect
def keep_django_logging(**kwargs: Any) -> None:
    """With a receiver, Celery keeps the LOGGING setting, whose formatter omits users' text."""

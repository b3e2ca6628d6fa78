"""Background jobs. Required work is also a state in PostgreSQL that a periodic task finds."""

from __future__ import annotations

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Task, shared_task
from celery.schedules import crontab
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}


def periodic_task(schedule: timedelta | crontab) -> Callable[[Callable[[], None]], Task[[], None]]:
    """Declare a task that Celery beat runs. A crontab is in CELERY_TIMEZONE."""

    def register_task(function: Callable[[], None]) -> Task[[], None]:
        task_name = f"{function.__module__}.{function.__name__}"
        BEAT_SCHEDULE[task_name] = {"task": task_name, "schedule": schedule}
        return shared_task(name=task_name)(function)

    return register_task


def enqueue_task(task: Task[..., Any], *arguments: str | int) -> None:
    """Enqueue task after the commit. An unreachable broker never fails the committed write."""

    def publish_task() -> None:
        try:
            task.delay(*arguments)
        except OperationalError as error:
            logger.warning("Enqueuing task=%s failed: %s", task.name, error)

    transaction.on_commit(publish_task)

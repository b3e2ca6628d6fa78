# Importing the Celery app with the settings binds every shared_task to it.
from config.celery import app as celery_app

__all__ = ["celery_app"]

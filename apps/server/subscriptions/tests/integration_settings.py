"""The production settings, with a local App Store and Redis keys that no other process uses."""

import os

from config.settings import *  # noqa: F403
from config.settings import CELERY_BROKER_TRANSPORT_OPTIONS, CHANNEL_LAYERS

SECURE_SSL_REDIRECT = False
APP_STORE_API_URLS = {"production": os.environ["TEST_APP_STORE_URL"]}
CELERY_TASK_DEFAULT_QUEUE = CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = os.environ[
    "TEST_PREFIX"
]
CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = os.environ["TEST_PREFIX"]
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False

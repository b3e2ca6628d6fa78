"""Celery and Channels, both on Redis."""

from typing import Any

import environ

REDIS_URL = environ.Env().str("REDIS_URL")

CELERY_BROKER_URL = REDIS_URL
CELERY_TIMEZONE = "Asia/Ho_Chi_Minh"
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# With publish retries, an unreachable Redis delays each request by up to 2 s.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1}

CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # The default socket_timeout equals the layer's 5 s blocking read, and closes idle sockets.
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1, "socket_timeout": 15}]
        },
    }
}

"""Without REDIS_URL, tasks run inside the request and live updates stay in this process."""

from config.components.jobs import REDIS_URL

if not REDIS_URL:
    CELERY_BROKER_URL = "memory://localhost"
    CELERY_TASK_ALWAYS_EAGER = True
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

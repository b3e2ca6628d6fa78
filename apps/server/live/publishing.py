import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)


def build_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_change(*, user_id: UUID, resource: str, origin_session_id: str | None = None) -> None:
    """After the commit, tells the user's devices, except the origin, that resource changed."""
    event = {"type": "send_change", "resource": resource, "origin_session_id": origin_session_id}

    def send_event() -> None:
        channel_layer = get_channel_layer()
        assert channel_layer is not None, "CHANNEL_LAYERS has no default entry"
        try:
            async_to_sync(channel_layer.group_send)(build_group_name(user_id), event)
        except RedisError as error:
            # The write is committed, and the app refetches when its socket reconnects.
            logger.warning("Publishing resource=%s failed: %s", resource, error)

    transaction.on_commit(send_event)

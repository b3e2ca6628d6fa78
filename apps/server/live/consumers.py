import asyncio
import logging
import time
from contextlib import suppress
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import SessionTokenAuthentication
from accounts.sessions import SESSION_ID_CLAIM
from live.publishing import build_group_name

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401
TRY_AGAIN_LATER_CLOSE_CODE = 1013
READY_MESSAGE = "ready"


class ChangeConsumer(AsyncWebsocketConsumer):
    """Receives an access token as its first text frame, which keeps it out of URLs and logs.

    Sends "ready", then the name of each resource that changes, until the token expires.
    """

    session_id: str | None = None
    close_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except (RedisError, OperationalError) as error:
            # Every open app reconnects during an outage, so a traceback each would flood the log.
            logger.warning("Closing a live socket after %s", type(error).__name__)
            # The client may have closed first.
            with suppress(OSError, RuntimeError):
                await self.close(TRY_AGAIN_LATER_CLOSE_CODE)
        finally:
            self._cancel_close()

    async def connect(self) -> None:
        await self.accept()
        self._schedule_close(AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.session_id is not None:
            return
        authentication = SessionTokenAuthentication()
        try:
            token = authentication.get_validated_token((text_data or "").encode())
            user = await database_sync_to_async(authentication.get_user)(token)
        except AuthenticationFailed:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        self.session_id = token[SESSION_ID_CLAIM]
        # The base class leaves `groups` on disconnect.
        self.groups = [build_group_name(user.id)]
        await self.channel_layer.group_add(self.groups[0], self.channel_name)
        self._schedule_close(token["exp"] - time.time())
        await self.send(READY_MESSAGE)

    async def send_change(self, event: dict[str, Any]) -> None:
        if event["origin_session_id"] != self.session_id:
            await self.send(event["resource"])

    def _schedule_close(self, delay_seconds: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(UNAUTHORIZED_CLOSE_CODE)

        self._cancel_close()
        self.close_task = asyncio.create_task(close_after_delay())

    def _cancel_close(self) -> None:
        if self.close_task:
            self.close_task.cancel()

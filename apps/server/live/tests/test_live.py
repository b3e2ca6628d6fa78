import pytest
import pytest_asyncio
from asgiref.sync import sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import connections

from accounts.sessions import create_session, issue_tokens
from accounts.tests.clients import SignedInClient
from config.asgi import application
from live.publishing import publish_change

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db(transaction=True)]


@pytest_asyncio.fixture(autouse=True)
async def close_worker_thread_connections():
    yield
    await sync_to_async(connections.close_all)()


@sync_to_async
def create_access_token(user):
    return issue_tokens(session=create_session(user=user)).access_token


@sync_to_async
def rename_user(user, access_token=None, display_name="Lan"):
    client = SignedInClient(user)
    if access_token:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")
    return client.patch("/me", {"displayName": display_name})


async def open_socket(access_token):
    socket = WebsocketCommunicator(application, "/live")
    await socket.connect(timeout=10)
    await socket.send_to(access_token)
    return socket


async def open_ready_socket(access_token):
    socket = await open_socket(access_token)
    assert await socket.receive_from(timeout=10) == "ready"
    return socket


async def receive_first_change(socket, user):
    """Publish a marker, so that a socket with no earlier change answers without a timeout."""
    await sync_to_async(publish_change)(user_id=user.id, resource="marker")
    resource = await socket.receive_from(timeout=10)
    await socket.disconnect()
    return resource


async def test_write_reaches_another_device(user):
    socket = await open_ready_socket(await create_access_token(user))

    await rename_user(user)

    assert await receive_first_change(socket, user) == "me"


async def test_write_does_not_return_to_its_own_device(user):
    access_token = await create_access_token(user)
    socket = await open_ready_socket(access_token)

    await rename_user(user, access_token)

    assert await receive_first_change(socket, user) == "marker"


async def test_write_does_not_reach_another_user(user, other_user):
    socket = await open_ready_socket(await create_access_token(user))

    await rename_user(other_user)

    assert await receive_first_change(socket, user) == "marker"


async def test_refused_write_is_not_published(user):
    socket = await open_ready_socket(await create_access_token(user))

    await rename_user(user, display_name="a" * 51)

    assert await receive_first_change(socket, user) == "marker"


async def test_invalid_token_closes_the_socket_with_4401():
    socket = await open_socket("not-a-token")

    assert (await socket.receive_output(timeout=10))["code"] == 4401
    await socket.disconnect()


async def test_write_succeeds_while_redis_is_down(user, settings, unused_tcp_port):
    settings.CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [f"redis://127.0.0.1:{unused_tcp_port}"]},
        }
    }

    response = await rename_user(user)

    assert response.status_code == 200

"""Runs uvicorn and a Celery worker as processes, on the Redis of REDIS_URL or the local one."""

import json
import os
import socket
import subprocess
import sys
from contextlib import ExitStack
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
import redis
import requests
from django.conf import settings
from django.db import connection
from websockets.sync.client import connect

from accounts.sessions import create_session, issue_tokens
from money.tests.factories import build_transaction_payload
from subscriptions.models import StoreNotification
from subscriptions.tests.apple import AppStoreFixture, to_milliseconds

pytestmark = [pytest.mark.integration, pytest.mark.django_db(transaction=True)]

REDIS_URL = urlsplit(settings.REDIS_URL or "redis://127.0.0.1:6379")._replace(path="/13").geturl()
TIMEOUT_SECONDS = 90
# Longer than the channel layer's 5 s blocking read.
IDLE_SECONDS = 6


@pytest.fixture
def apple(user, tmp_path):
    return AppStoreFixture(tmp_path, user)


@pytest.fixture
def app_store_url(apple):
    body = json.dumps(apple.build_status_response(expiresDate=to_milliseconds("2099-01-01")))

    class StatusHandler(BaseHTTPRequestHandler):
        def do_GET(self):
            self.send_response(200)
            self.end_headers()
            self.wfile.write(body.encode())

    with HTTPServer(("127.0.0.1", 0), StatusHandler) as server:
        Thread(target=server.serve_forever).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


@pytest.fixture
def start_process(apple, app_store_url):
    prefix = f"test-{uuid4()}"
    database_url = urlsplit(os.environ["DATABASE_URL"])
    environment = {
        **os.environ,
        **apple.settings,
        "APP_STORE_ROOT_CERTIFICATE_FILES": apple.settings["APP_STORE_ROOT_CERTIFICATE_FILES"][0],
        "DJANGO_SETTINGS_MODULE": "subscriptions.tests.integration_settings",
        "DATABASE_URL": database_url._replace(path=connection.settings_dict["NAME"]).geturl(),
        "TEST_APP_STORE_URL": app_store_url,
        "TEST_PREFIX": prefix,
    }

    def start_module(command, *, redis_url=REDIS_URL, pass_fds=()):
        process = subprocess.Popen(
            [sys.executable, "-m", *command.split()],
            cwd=settings.BASE_DIR,
            env={**environment, "REDIS_URL": redis_url},
            pass_fds=pass_fds,
        )
        processes.enter_context(process)
        processes.callback(process.kill)

    with ExitStack() as processes:
        yield start_module
    with redis.from_url(REDIS_URL) as client:
        for key in client.scan_iter(f"{prefix}*"):
            client.delete(key)


def start_server(start_process, redis_url=REDIS_URL):
    """The socket already listens, so a request waits until the server has started."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = f"uvicorn config.asgi:application --fd {listener.fileno()}"
        start_process(command, redis_url=redis_url, pass_fds=[listener.fileno()])
        return f"127.0.0.1:{listener.getsockname()[1]}"


def send_request(method, address, path, body=None, access_token=""):
    headers = {"Authorization": f"Bearer {access_token}"}
    url = f"http://{address}{path}"
    return requests.request(method, url, json=body, headers=headers, timeout=TIMEOUT_SECONDS)


def test_notification_changes_the_tier_and_an_idle_socket_hears_of_it(apple, user, start_process):
    start_process("celery --app config worker --pool solo --without-heartbeat")
    address = start_server(start_process)
    access_token = issue_tokens(session=create_session(user=user)).access_token
    notification = apple.build_notification("SUBSCRIBED/INITIAL_BUY")

    with connect(f"ws://{address}/live", open_timeout=TIMEOUT_SECONDS) as live_socket:
        live_socket.send(access_token)
        assert live_socket.recv(TIMEOUT_SECONDS) == "ready"
        with pytest.raises(TimeoutError):
            live_socket.recv(IDLE_SECONDS)

        send_request("POST", address, "/subscription/notifications/app-store", notification)

        assert live_socket.recv(TIMEOUT_SECONDS) == "subscription"
    assert send_request("GET", address, "/me", None, access_token).json()["tier"] == "premium"


def test_writes_succeed_while_redis_is_down(apple, user, start_process):
    access_token = issue_tokens(session=create_session(user=user)).access_token
    writes = {
        "/transactions": build_transaction_payload(),
        "/subscription/verify": {"platform": "ios", "receipt": apple.sign_transaction()},
        "/subscription/notifications/app-store": apple.build_notification("DID_RENEW"),
    }

    # A port that is bound and does not listen refuses every connection.
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}"
        address = start_server(start_process, redis_url)
        status_codes = [
            send_request("POST", address, path, body, access_token).status_code
            for path, body in writes.items()
        ]

    user.refresh_from_db()
    assert (status_codes, user.tier) == ([201, 200, 200], "premium")
    assert StoreNotification.objects.get().next_attempt_at is not None

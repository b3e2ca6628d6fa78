import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from subscriptions.tests.apple import AppStoreFixture, to_milliseconds
from tests.integration.device import Device
from tests.integration.services import HOST, TIMEOUT_SECONDS, find_free_port, run_service

pytestmark = pytest.mark.integration

NOTIFICATION_PATH = "/subscription/notifications/app-store"
# Longer than the channel layer's 5 s blocking read.
IDLE_SECONDS = 6


@pytest.fixture
def device(deployment):
    return Device(deployment)


@pytest.fixture
def apple(device, tmp_path):
    return AppStoreFixture(tmp_path, device.send_request("GET", "/me").json()["billingAccountId"])


@pytest.fixture
def app_store_url(apple):
    body = json.dumps(apple.build_status_response(expiresDate=to_milliseconds("2099-01-01")))

    class StatusHandler(BaseHTTPRequestHandler):
        def do_GET(self):
            self.send_response(200)
            self.end_headers()
            self.wfile.write(body.encode())

    with HTTPServer((HOST, 0), StatusHandler) as server:
        Thread(target=server.serve_forever).start()
        yield f"http://{HOST}:{server.server_port}"
        server.shutdown()


@pytest.fixture
def store_variables(deployment, apple, app_store_url):
    return {
        **apple.settings,
        "APP_STORE_ROOT_CERTIFICATE_FILES": apple.settings["APP_STORE_ROOT_CERTIFICATE_FILES"][0],
        "DJANGO_SETTINGS_MODULE": "tests.integration.local_store_settings",
        "TEST_APP_STORE_URL": app_store_url,
        # The deployment's own worker, which has no store, does not read this database.
        "REDIS_URL": f"{deployment.redis_url}/2",
    }


@pytest.fixture(autouse=True)
def use_api_server_with_store(deployment, device, store_variables):
    port = find_free_port()
    with run_service(deployment.create_api_server(port, **store_variables)):
        device.address = f"{HOST}:{port}"
        yield


def test_notification_changes_the_tier_and_reaches_an_idle_socket(
    deployment, device, apple, store_variables
):
    worker = deployment.create_worker("celery", name="store-worker", **store_variables)

    with run_service(worker), device.open_live_socket() as live_socket:
        with pytest.raises(TimeoutError):
            live_socket.recv(IDLE_SECONDS)

        device.send_write(NOTIFICATION_PATH, apple.build_notification("SUBSCRIBED/INITIAL_BUY"))

        assert live_socket.recv(TIMEOUT_SECONDS) == "subscription"
    assert device.send_request("GET", "/me").json()["tier"] == "premium"


def test_receipt_grants_premium_without_redis(deployment, device, apple):
    deployment.redis.stop()

    response = device.send_write(
        "/subscription/verify", {"platform": "ios", "receipt": apple.sign_transaction()}
    )

    assert response.json()["user"]["tier"] == "premium"


def test_notification_without_redis_is_stored_for_reconciliation(deployment, device, apple):
    deployment.redis.stop()

    device.send_write(NOTIFICATION_PATH, apple.build_notification("DID_RENEW"))

    query = (
        "SELECT next_attempt_at IS NOT NULL FROM subscriptions_storenotification"
        " WHERE notification_type = 'DID_RENEW'"
    )
    assert deployment.execute_sql(query) == [True]

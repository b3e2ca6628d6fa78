from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed

from tests.integration.device import NETWORK_FAILURE, Device
from tests.integration.services import TIMEOUT_SECONDS, wait_until

pytestmark = pytest.mark.integration

DEVICE_COUNT = 4
ROUND_COUNT = 15
COUNTED_ROWS = {
    "messages": "messaging_message WHERE role = 'user'",
    "replies": "messaging_message WHERE role = 'assistant' AND reply_to_id IS NOT NULL",
    "saved cards": "money_transaction WHERE amount = 45000",
    "direct transactions": "money_transaction WHERE amount = 30000",
}
EXPECTED_ROW_COUNTS = {name: [15, 15, 15, 15] for name in COUNTED_ROWS}


@pytest.fixture
def devices(deployment):
    return [Device(deployment) for _ in range(DEVICE_COUNT)]


@contextmanager
def run_load(devices):
    """Enter while every device is writing, and exit when all their writes are acknowledged."""

    def run_rounds(device):
        for _ in range(ROUND_COUNT):
            device.save_two_expenses()

    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        futures = [executor.submit(run_rounds, device) for device in devices]
        wait_until(lambda: all(device.completed_round_count for device in devices))
        yield
        for future in futures:
            future.result()


def count_rows(deployment, devices):
    return {
        name: [
            deployment.execute_sql(f"SELECT count(*) FROM {rows} AND user_id = %s", item.user_id)[0]
            for item in devices
        ]
        for name, rows in COUNTED_ROWS.items()
    }


def collect_failures(devices):
    return {failure for device in devices for failure in device.retried_failures}


def test_writes_exist_exactly_once_after_the_api_is_killed(deployment, devices):
    with run_load(devices):
        deployment.api_servers[0].stop()
        deployment.api_servers[0].start()

    assert collect_failures(devices) == {NETWORK_FAILURE}
    assert count_rows(deployment, devices) == EXPECTED_ROW_COUNTS


def test_writes_exist_exactly_once_after_postgresql_restarts(deployment, devices):
    with run_load(devices):
        deployment.postgresql.stop()
        health_status_codes = [
            devices[0].send_request("GET", path).status_code
            for path in ("/health", "/health/ready")
        ]
        deployment.postgresql.start()

    assert health_status_codes == [204, 503]
    assert collect_failures(devices) == {"database_unavailable"}
    assert count_rows(deployment, devices) == EXPECTED_ROW_COUNTS


def test_chat_works_without_redis(deployment, devices):
    with run_load(devices):
        deployment.redis.stop()

    assert collect_failures(devices) == set()
    assert count_rows(deployment, devices) == EXPECTED_ROW_COUNTS


def test_live_socket_closes_when_redis_stops(deployment):
    with Device(deployment).open_live_socket() as live_socket:
        deployment.redis.stop()

        with pytest.raises(ConnectionClosed, match="1013"):
            live_socket.recv(TIMEOUT_SECONDS)


def test_erasure_requested_without_redis_finishes_after_it_returns(deployment):
    device = Device(deployment)
    query = "SELECT is_active FROM accounts_user WHERE id = %s"
    deployment.redis.stop()
    device.send_write("/me", None, method="DELETE")
    assert deployment.execute_sql(query, device.user_id) == [False]

    deployment.redis.start()
    deployment.enqueue_task("erasure.tasks.resume_erasures")

    wait_until(lambda: deployment.execute_sql(query, device.user_id) == [])

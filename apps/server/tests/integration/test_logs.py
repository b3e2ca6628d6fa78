import re

import pytest

from money.tests.factories import build_transaction_payload
from tests.integration.device import Device
from tests.integration.services import wait_until

pytestmark = pytest.mark.integration

# ASCII without spaces, so that URL encoding cannot hide it.
PRIVATE_TEXT = "bimatcuatoi"


def test_api_log_holds_no_message_search_code_or_token(deployment):
    device = Device(deployment)
    with device.open_live_socket():
        device.send_message(f"{PRIVATE_TEXT} 45k")
        device.send_request("GET", f"/transactions?search={PRIVATE_TEXT}")

    log = deployment.api_servers[0].read_log()
    assert '"GET /transactions HTTP/1.1" 200' in log
    for secret in (PRIVATE_TEXT, device.email, device.access_token, device.refresh_token):
        assert secret not in log
    assert not re.search(rf"\b{device.code}\b", log)


def test_api_traceback_omits_the_row_that_postgresql_quotes(deployment):
    deployment.execute_sql("ALTER TABLE money_transaction ADD CHECK (amount <> 13)")
    payload = build_transaction_payload(amount=13, note=PRIVATE_TEXT)

    Device(deployment).send_request("POST", "/transactions", json=payload)

    log = deployment.api_servers[0].read_log()
    assert "psycopg.errors.CheckViolation" in log
    assert PRIVATE_TEXT not in log


def test_worker_traceback_omits_the_exception_message(deployment):
    deployment.enqueue_task("erasure.tasks.erase_account", PRIVATE_TEXT)

    wait_until(lambda: "exceptions.ValidationError" in deployment.worker.read_log())
    assert PRIVATE_TEXT not in deployment.worker.read_log()

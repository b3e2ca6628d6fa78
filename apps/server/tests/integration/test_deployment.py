import re
import subprocess
from uuid import uuid4

import pytest

from money.tests.factories import build_transaction_payload
from photos.tests.images import draw_receipt, encode_image
from tests.integration.device import Device
from tests.integration.services import (
    TIMEOUT_SECONDS,
    find_postgresql_tool,
    run_service,
    wait_until,
)
from tests.processes import run_manage

pytestmark = pytest.mark.integration


def run_postgresql_tool(name, *arguments):
    subprocess.run([find_postgresql_tool(name), *arguments], check=True)


def test_code_mailed_over_smtp_signs_in_on_both_api_processes(deployment):
    device = Device(deployment, email="lan@example.test")
    device.address = Device(deployment, server_index=1).address

    assert device.send_request("GET", "/me").json()["email"] == "lan@example.test"


def test_live_update_crosses_api_processes(deployment):
    writer = Device(deployment)
    listener = Device(deployment, email=writer.email, server_index=1)

    with listener.open_live_socket() as live_socket:
        writer.send_write("/transactions", build_transaction_payload())

        assert live_socket.recv(TIMEOUT_SECONDS) == "transactions"


def test_photo_worker_reads_an_uploaded_receipt(deployment):
    device = Device(deployment)
    image = encode_image(draw_receipt())
    upload = {"data": {"id": str(uuid4()), "kind": "receipt"}, "files": {"image": image}}

    with run_service(deployment.create_worker("photos")):
        wait_until(lambda: device.send_request("POST", "/photos", **upload).status_code != 202)

    assert device.send_request("POST", "/photos", **upload).json()["parsed"]["total"] == 286_000


def test_beat_schedules_every_periodic_task(deployment):
    beat = deployment.create_python_service(
        "beat",
        f"celery --app config beat --schedule {deployment.directory / 'beat-schedule'}",
        ready_text="Ticking with max interval",
        # No worker reads this database, so no task reaches an external source.
        REDIS_URL=f"{deployment.redis_url}/1",
        LOG_LEVEL="DEBUG",
    )

    with run_service(beat):
        task_names = set(re.findall(r"<ScheduleEntry: (\w+\.tasks\.\w+)", beat.read_log()))

    assert task_names == {
        "erasure.tasks.resume_erasures",
        "info.tasks.build_evening_digest",
        "info.tasks.refresh_market_quotes",
        "money.tasks.purge_expired_transactions",
        "photos.tasks.fail_expired_reservations",
        "sources.tasks.delete_unused_cache_entries",
        "subscriptions.tasks.reconcile_subscriptions",
    }


def test_restore_procedure_does_not_bring_back_a_deleted_account(deployment, tmp_path):
    deleted_device, kept_device = Device(deployment), Device(deployment)
    deleted_device.save_two_expenses()
    kept_device.save_two_expenses()
    dump_path = tmp_path / "xomnho.dump"
    run_postgresql_tool("pg_dump", "--format=custom", "--file", dump_path, deployment.database_url)
    deleted_device.send_write("/me", None, method="DELETE")

    restored_url = f"{deployment.cluster_url}/restored"
    deployment.execute_sql("CREATE DATABASE restored")
    run_postgresql_tool(
        "pg_restore", "--no-owner", "--exit-on-error", "--dbname", restored_url, dump_path
    )
    user_ids = re.findall(r"Deleted account user_id=(\S+)", deployment.api_servers[0].read_log())
    environment = {**deployment.environment, "DATABASE_URL": restored_url}
    run_manage("delete_accounts", *user_ids, environment=environment)

    query = "SELECT count(*) FROM money_transaction WHERE user_id = %s"
    assert deployment.execute_sql(query, deleted_device.user_id, database="restored") == [0]
    assert deployment.execute_sql(query, kept_device.user_id, database="restored") == [2]

import os
import socket
from urllib.parse import urlsplit
from uuid import uuid4

from django.db import connection

from tests.processes import run_manage


def run_create_database(database_url):
    return run_manage(
        "create_database", "--settings=dev.settings", environment={"DATABASE_URL": database_url}
    )


def test_missing_database_is_created_once(transactional_db):
    name = f"test_{uuid4().hex}"
    database_url = urlsplit(os.environ["DATABASE_URL"])._replace(path=f"/{name}").geturl()

    results = [run_create_database(database_url) for _ in range(2)]
    with connection.cursor() as cursor:
        cursor.execute(f"DROP DATABASE {name}")

    assert [(result.returncode, result.stdout) for result in results] == [
        (0, f"Created database {name}.\n"),
        (0, ""),
    ]


def test_unreachable_server_exits_with_one_line_that_names_database_url():
    with socket.socket() as unlistened_socket:
        unlistened_socket.bind(("127.0.0.1", 0))
        port = unlistened_socket.getsockname()[1]
        result = run_create_database(f"postgres://postgres@127.0.0.1:{port}/xomnho")

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL" in line

from unittest.mock import patch

import pytest
from django.db import connection, transaction


def get_status_after_error(client, sqlstate):
    def raise_database_error(*args):
        with transaction.atomic(), connection.cursor() as cursor:
            cursor.execute(f"DO $$ BEGIN RAISE SQLSTATE '{sqlstate}'; END $$")

    client.raise_request_exception = False
    with patch("config.views.ReadinessView.get", raise_database_error):
        return client.get("/health/ready").status_code


def test_readiness_returns_204_while_postgresql_answers(anonymous_client):
    assert anonymous_client.get("/health/ready").status_code == 204


@pytest.mark.parametrize(
    "sqlstate",
    ["57P01", "53100", "40P01", "25006"],
    ids=["shutdown", "disk full", "deadlock", "read-only standby"],
)
def test_transient_database_error_returns_503(anonymous_client, sqlstate):
    assert get_status_after_error(anonymous_client, sqlstate) == 503


@pytest.mark.parametrize("sqlstate", ["54000", "23514"], ids=["size limit", "check violation"])
def test_database_error_caused_by_the_request_returns_500(anonymous_client, sqlstate):
    assert get_status_after_error(anonymous_client, sqlstate) == 500

import psycopg
import pytest
from django.db import connection


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_returns_204_without_database_or_token(client, method):
    assert client.generic(method, "/health").status_code == 204


def test_request_succeeds_after_postgresql_closes_pooled_connection(transactional_db, api_client):
    backend_pid = connection.connection.info.backend_pid
    connection.close()
    with psycopg.connect(**connection.get_connection_params()) as second_connection:
        second_connection.execute("SELECT pg_terminate_backend(%s, 5000)", [backend_pid])

    # The pool is a queue, so one request per connection reaches the terminated one.
    for _ in range(connection.pool.max_size):
        assert api_client.get("/me").status_code == 200
        connection.close()

import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(function, *, thread_count):
    """Call `function` in `thread_count` threads at once. The test needs `transactional_db`."""
    barrier = Barrier(thread_count)

    def run_function(_):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_function, range(thread_count)))


def wait_for_blocked_query(timeout_seconds=10):
    """Return when a query of another connection waits for a lock that this connection holds."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        with connection.cursor() as cursor:
            cursor.execute(
                "SELECT 1 FROM pg_locks"
                " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
            if cursor.fetchone():
                return
        time.sleep(0.01)
    raise TimeoutError(f"no query was blocked within timeout_seconds={timeout_seconds}")

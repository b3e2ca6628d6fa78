from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(function, *, thread_count):
    """Calls `function` in `thread_count` threads at once. The test needs `transactional_db`."""
    barrier = Barrier(thread_count)

    def run_function(_):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_function, range(thread_count)))

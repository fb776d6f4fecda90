from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from django.db import connection, transaction

from core.tests.waiting import wait_until


def run_concurrently(function, *, call_count):
    """Call `function` from `call_count` threads at once, and return the results."""
    barrier = Barrier(call_count)

    def call_function(_index):
        barrier.wait()
        return _call_and_release_connection(function)

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(call_function, range(call_count)))


@contextmanager
def run_blocked_by(lock_rows, function):
    """Enter the block in a transaction whose locks block `function`, and yield its future."""
    with ThreadPoolExecutor() as executor, transaction.atomic():
        lock_rows()
        future = executor.submit(_call_and_release_connection, function)
        _wait_for_blocked_query()
        yield future


def _call_and_release_connection(function):
    try:
        return function()
    finally:
        connection.close()


def _wait_for_blocked_query():
    """Wait until another database session is waiting for a lock that this thread holds."""

    def is_query_blocked():
        with connection.cursor() as cursor:
            cursor.execute(
                "SELECT 1 FROM pg_locks"
                " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
            return cursor.fetchone() is not None

    wait_until(is_query_blocked)

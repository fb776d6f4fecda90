from collections.abc import Callable
from typing import ParamSpec, TypeVar

from channels.db import DatabaseSyncToAsync
from django.db import connection

P = ParamSpec("P")
R = TypeVar("R")


async def run_in_database_thread(function: Callable[P, R], *args: P.args, **kwargs: P.kwargs) -> R:
    """Call `function` from a task that belongs to no request, and release its connection.

    The ORM's async methods leak a pooled connection there, since only a request's end closes it.
    """
    result: R = await DatabaseSyncToAsync(function, thread_sensitive=False)(*args, **kwargs)
    return result


def release_connection() -> None:
    """Return this thread's connection to the pool, so that slow network I/O does not hold it."""
    if not connection.in_atomic_block:
        connection.close()


def acquire_advisory_lock(key: str) -> None:
    """Lock `key` until the current transaction ends, for rules that have no row to lock."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])

from django.db import connection


def release_connection() -> None:
    """Return this thread's connection to the pool, so that slow network I/O does not hold it."""
    if not connection.in_atomic_block:
        connection.close()


def acquire_advisory_lock(key: str) -> None:
    """Lock `key` until the current transaction ends, for rules that have no row to lock."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])

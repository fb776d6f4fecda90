from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(function, *, call_count):
    """Call `function` from `call_count` threads at once, and return the results."""
    barrier = Barrier(call_count)

    def call_function(_index):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(call_function, range(call_count)))

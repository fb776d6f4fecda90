import time

import pytest

POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_result, *, timeout_seconds=60):
    """Poll `get_result` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            pytest.fail(f"condition was not met within {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result

"""Decides whether and when to repeat a request that has produced no output."""

import random
from collections.abc import Mapping
from email.utils import parsedate_to_datetime
from http import HTTPStatus

from django.utils import timezone

from llm.errors import LlmError

MAX_ATTEMPT_COUNT = 3
INITIAL_BACKOFF_SECONDS = 0.25
MAX_RETRY_DELAY_SECONDS = 10
TRANSIENT_CLIENT_STATUSES = {
    HTTPStatus.REQUEST_TIMEOUT,
    HTTPStatus.CONFLICT,
    HTTPStatus.TOO_MANY_REQUESTS,
}


class TransientLlmError(LlmError):
    def __init__(self, detail: str, *, retry_after_seconds: float | None = None) -> None:
        super().__init__(detail)
        self.retry_after_seconds = retry_after_seconds


def build_status_error(*, status: int, headers: Mapping[str, str], error_code: object) -> LlmError:
    detail = f"provider answered HTTP {status}"
    is_transient = status in TRANSIENT_CLIENT_STATUSES or status >= HTTPStatus.INTERNAL_SERVER_ERROR
    if not is_transient or error_code == "insufficient_quota":
        return LlmError(detail)

    retry_after_seconds = _parse_retry_after(headers)
    if retry_after_seconds and retry_after_seconds > MAX_RETRY_DELAY_SECONDS:
        return LlmError(f"{detail} with a retry delay of {retry_after_seconds:.0f} s")
    return TransientLlmError(detail, retry_after_seconds=retry_after_seconds)


def compute_retry_delay(error: TransientLlmError, *, attempt_index: int) -> float:
    if error.retry_after_seconds is not None:
        return max(0, error.retry_after_seconds)

    jitter_factor = random.uniform(0.5, 1)  # noqa: S311
    return INITIAL_BACKOFF_SECONDS * 2.0**attempt_index * jitter_factor


def _parse_retry_after(headers: Mapping[str, str]) -> float | None:
    retry_after = headers.get("retry-after", "")
    try:
        if "retry-after-ms" in headers:
            return float(headers["retry-after-ms"]) / 1000
        if retry_after[:1].isdigit():
            return float(retry_after)
        return (parsedate_to_datetime(retry_after) - timezone.now()).total_seconds()
    except (ValueError, TypeError):
        return None

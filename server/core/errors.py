from http import HTTPStatus


class ApplicationError(Exception):
    """An expected failure, which the API reports as `{code, detail}` with `status_code`."""

    code = "internal_error"
    status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR


class ConflictError(ApplicationError):
    code = "conflict"
    status_code = HTTPStatus.CONFLICT


class RequestTooLargeError(ApplicationError):
    code = "request_too_large"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class RateLimitError(ApplicationError):
    code = "rate_limited"
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, detail: str, *, retry_after_seconds: float) -> None:
        super().__init__(detail)
        self.retry_after_seconds = retry_after_seconds


class ServiceUnavailableError(ApplicationError):
    code = "service_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE

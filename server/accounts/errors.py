from http import HTTPStatus

from core.errors import ApplicationError, RateLimitError, ServiceUnavailableError


class InvalidCodeError(ApplicationError):
    code = "invalid_code"
    status_code = HTTPStatus.UNAUTHORIZED


class EmailUnavailableError(ServiceUnavailableError):
    code = "email_unavailable"


class QuotaExceededError(RateLimitError):
    code = "quota_exceeded"

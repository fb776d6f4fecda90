from http import HTTPStatus

from core.errors import ApplicationError, ConflictError
from mini_apps.models import BuildErrorCode


class AppLimitReachedError(ConflictError):
    code = "app_limit_reached"


class BuildNotReadyError(ConflictError):
    code = "build_not_ready"


class AppDataConflictError(ConflictError):
    code = "app_data_conflict"


class AppDataFullError(ApplicationError):
    code = "app_data_full"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class BuildFailedError(Exception):
    """Ends a build as failed. It is stored on the build and never becomes an HTTP error."""

    def __init__(self, error_code: BuildErrorCode, detail: str, *, refusal: str = "") -> None:
        super().__init__(detail)
        self.error_code = error_code
        self.refusal = refusal

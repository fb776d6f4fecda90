from http import HTTPStatus

from core.errors import ApplicationError


class InvalidTimeRangeError(ApplicationError):
    code = "invalid_time_range"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class EventTooLongToRepeatError(ApplicationError):
    code = "event_too_long_to_repeat"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

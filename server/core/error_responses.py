"""Converts every failure to the API's `{code, detail}` response."""

import logging
import math
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.serializers import as_serializer_error

from core.errors import ApplicationError, RateLimitError, ServiceUnavailableError

logger = logging.getLogger(__name__)


def handle_api_exception(error: Exception, _context: dict[str, Any]) -> JsonResponse | None:
    """Return the response for an expected `error`, or None to let Django answer 500."""
    match error:
        case ApplicationError():
            return convert_application_error(error)
        case exceptions.APIException():
            return _convert_framework_error(error)
        case Http404():
            return _build_response(HTTPStatus.NOT_FOUND, "not_found", str(error))
        case OperationalError() | InterfaceError():
            logger.error("Database is unavailable", exc_info=error)
            return convert_application_error(ServiceUnavailableError("database is unavailable"))
        case _:
            return None


def handle_bad_request(*_args: object, **_kwargs: object) -> JsonResponse:
    return _build_invalid_request_response("request is malformed", {})


def handle_not_found(*_args: object, **_kwargs: object) -> JsonResponse:
    return _build_response(HTTPStatus.NOT_FOUND, "not_found", "no route matches the path")


def handle_server_error(_request: HttpRequest) -> JsonResponse:
    return convert_application_error(ApplicationError("unexpected server error"))


def convert_application_error(error: ApplicationError) -> JsonResponse:
    if not isinstance(error, RateLimitError):
        return _build_response(error.status_code, error.code, str(error))

    seconds = math.ceil(error.retry_after_seconds)
    response = _build_response(error.status_code, error.code, str(error), retryAfterSeconds=seconds)
    response["Retry-After"] = seconds
    return response


def _convert_framework_error(error: exceptions.APIException) -> JsonResponse:
    match error:
        case exceptions.ValidationError():
            field_errors = {
                field_name: list(_flatten_messages(messages))
                for field_name, messages in as_serializer_error(error).items()
            }
            return _build_invalid_request_response("request failed validation", field_errors)
        case exceptions.ParseError():
            return _build_invalid_request_response(str(error), {})
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            response = _build_response(HTTPStatus.UNAUTHORIZED, "not_authenticated", str(error))
            response["WWW-Authenticate"] = "Bearer"
            return response
        case _:
            return _build_response(error.status_code, error.default_code, str(error))


def _flatten_messages(detail: object) -> Iterator[str]:
    if isinstance(detail, dict):
        for key, nested_detail in detail.items():
            yield from (f"{key}: {message}" for message in _flatten_messages(nested_detail))
    elif isinstance(detail, list):
        for nested_detail in detail:
            yield from _flatten_messages(nested_detail)
    else:
        yield str(detail)


def _build_invalid_request_response(
    detail: str, field_errors: dict[str, list[str]]
) -> JsonResponse:
    return _build_response(
        HTTPStatus.BAD_REQUEST, "invalid_request", detail, fieldErrors=field_errors
    )


def _build_response(status_code: int, code: str, detail: str, **extra: object) -> JsonResponse:
    return JsonResponse({"code": code, "detail": detail, **extra}, status=status_code)

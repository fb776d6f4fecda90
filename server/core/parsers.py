from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_JSON_DEPTH = 64


class NestingTooDeepError(ParseError):
    default_detail = f"JSON nesting exceeds {MAX_JSON_DEPTH} levels"


class BoundedJSONParser(JSONParser):
    """Limits the size and the nesting depth of a request body."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        max_size = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        body = stream.read(max_size + 1)
        if len(body) > max_size:
            raise RequestDataTooBig(f"request body exceeds {max_size} bytes")

        try:
            # Omitting parser_context decodes as UTF-8, whatever charset the client names.
            document = super().parse(BytesIO(body))
        except RecursionError as error:
            raise NestingTooDeepError from error

        _check_depth(document, depth=1)
        return document


def _check_depth(value: object, *, depth: int) -> None:
    if not isinstance(value, (dict, list)):
        return
    if depth > MAX_JSON_DEPTH:
        raise NestingTooDeepError

    for child in value.values() if isinstance(value, dict) else value:
        _check_depth(child, depth=depth + 1)

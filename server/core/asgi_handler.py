from io import SEEK_END
from typing import IO

from asgiref.typing import ASGIReceiveCallable, ASGIReceiveEvent, ASGISendCallable, HTTPScope, Scope
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler, ASGIRequest

from core.error_responses import convert_application_error
from core.errors import RequestTooLargeError


class _SizedRequest(ASGIRequest):
    """Sets CONTENT_LENGTH, without which DRF would read a chunked body as empty."""

    def __init__(self, scope: HTTPScope, body_file: IO[bytes]) -> None:
        super().__init__(scope, body_file)
        self.META["CONTENT_LENGTH"] = str(body_file.seek(0, SEEK_END))
        body_file.seek(0)


class BoundedASGIHandler(ASGIHandler):
    """Stops reading a body at the size limit. Django's handler first spools all of it to disk."""

    request_class = _SizedRequest

    async def __call__(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        max_byte_count = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        byte_count = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal byte_count
            message = await receive()
            if message["type"] == "http.request":
                byte_count += len(message.get("body", b""))
            if byte_count > max_byte_count:
                raise RequestTooLargeError(f"request body exceeds {max_byte_count} bytes")
            return message

        try:
            await super().__call__(scope, receive_within_limit, send)
        except RequestTooLargeError as error:
            await self.send_response(convert_application_error(error), send)

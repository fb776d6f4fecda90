import asyncio
import json
from collections.abc import AsyncGenerator, Awaitable
from http import HTTPStatus
from typing import Any, Self, TypeVar

import aiohttp
from django.conf import settings

from llm.errors import LlmError
from llm.request_body import build_request_body
from llm.retries import (
    MAX_ATTEMPT_COUNT,
    TransientLlmError,
    build_status_error,
    compute_retry_delay,
)
from llm.stream_parser import CompletionStreamParser
from llm.types import CompletionEnd, CompletionRequest, FinishReason, TextDelta

CONNECT_TIMEOUT_SECONDS = 10
MAX_ERROR_BODY_BYTES = 64 * 1024

T = TypeVar("T")


class _PromptFilteredError(Exception):
    """The provider's content filter rejected the prompt."""


class LlmClient:
    """A Chat Completions client, bound to the event loop in which it is created."""

    def __init__(self) -> None:
        self._session = aiohttp.ClientSession(
            # The default limit of 100 connections would queue further streams without an error.
            connector=aiohttp.TCPConnector(limit=0),
            cookie_jar=aiohttp.DummyCookieJar(),
            headers={"Authorization": f"Bearer {settings.LLM_API_KEY}"},
            # `sock_read` would restart a timer for every token, so each wait has its own timeout.
            timeout=aiohttp.ClientTimeout(connect=CONNECT_TIMEOUT_SECONDS),
        )

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        await self.close()

    async def close(self) -> None:
        await self._session.close()

    async def stream_completion(
        self, request: CompletionRequest
    ) -> AsyncGenerator[TextDelta | CompletionEnd]:
        """Yield the answer's text and then one `CompletionEnd`, or raise `LlmError`.

        Each `TextDelta` holds all text received since the previous one, so a slow consumer gets
        fewer and longer deltas. Closing the generator aborts the request.
        """
        parser = CompletionStreamParser()
        try:
            async with await self._post_with_retries(build_request_body(request)) as response:
                while not parser.is_done and (data := await _read_available_bytes(response)):
                    if text := parser.parse_bytes(data):
                        yield TextDelta(text)
        except _PromptFilteredError:
            yield CompletionEnd(FinishReason.REFUSAL)
            return
        except (aiohttp.ClientError, TimeoutError) as error:
            raise LlmError(f"request failed with {type(error).__name__}") from error

        if text := parser.flush_text():
            yield TextDelta(text)
        yield parser.build_end()

    async def _post_with_retries(self, body: dict[str, Any]) -> aiohttp.ClientResponse:
        for attempt_index in range(MAX_ATTEMPT_COUNT - 1):
            try:
                return await _wait_for_provider(self._post_request(body))
            except TransientLlmError as error:
                await asyncio.sleep(compute_retry_delay(error, attempt_index=attempt_index))

        return await _wait_for_provider(self._post_request(body))

    async def _post_request(self, body: dict[str, Any]) -> aiohttp.ClientResponse:
        url = f"{settings.LLM_BASE_URL}/chat/completions"
        try:
            response = await self._session.post(url, json=body, allow_redirects=False)
        except (aiohttp.ClientOSError, aiohttp.ServerDisconnectedError) as error:
            raise TransientLlmError(f"connection failed with {type(error).__name__}") from error

        if response.status == HTTPStatus.OK:
            return response

        async with response:
            error_code = _parse_error_code(await response.content.read(MAX_ERROR_BODY_BYTES))
        if error_code == "content_filter":
            raise _PromptFilteredError
        raise build_status_error(
            status=response.status, headers=response.headers, error_code=error_code
        )


async def _read_available_bytes(response: aiohttp.ClientResponse) -> bytes:
    return response.content.read_nowait() or await _wait_for_provider(response.content.readany())


async def _wait_for_provider(operation: Awaitable[T]) -> T:
    async with asyncio.timeout(settings.LLM_READ_TIMEOUT_SECONDS):
        return await operation


def _parse_error_code(body: bytes) -> object:
    try:
        return json.loads(body)["error"]["code"]
    except (ValueError, TypeError, KeyError):
        return None

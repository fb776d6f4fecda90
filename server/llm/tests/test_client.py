import socket
import threading
from datetime import UTC, datetime

import pytest

from llm.client import LlmClient
from llm.errors import LlmError
from llm.retries import build_status_error
from llm.safety import SAFETY_PROMPT
from llm.tests.fake_llm import encode_delta
from llm.types import ChatMessage, CompletionEnd, CompletionRequest, FinishReason, TextDelta, Tool


async def collect_events(**overrides):
    fields = {"instructions": "Be brief.", "messages": [ChatMessage("user", "Hi")], **overrides}
    request = CompletionRequest(max_output_tokens=100, **fields)
    async with LlmClient() as client:
        return [event async for event in client.stream_completion(request)]


async def test_request_holds_the_safety_prompt_and_only_portable_fields(fake_llm):
    await collect_events()

    assert fake_llm.requests == [
        {
            "model": "test-model",
            "stream": True,
            "max_tokens": 100,
            "messages": [
                {"role": "system", "content": f"{SAFETY_PROMPT}\n\nBe brief."},
                {"role": "user", "content": "Hi"},
            ],
        }
    ]


async def test_request_carries_the_api_key(fake_llm):
    await collect_events()

    assert fake_llm.request_headers[0]["Authorization"] == "Bearer test-key"


async def test_settings_adapt_the_request_to_a_provider(fake_llm, settings):
    settings.LLM_MAX_TOKENS_FIELD = "max_completion_tokens"
    settings.LLM_EXTRA_BODY = {"reasoning_effort": "none"}

    await collect_events()

    optional_fields = fake_llm.requests[0].keys() - {"model", "stream", "messages"}
    assert optional_fields == {"max_completion_tokens", "reasoning_effort"}


async def test_tools_are_sent_as_functions(fake_llm):
    await collect_events(tools=[Tool("ring", "Ring a bell.", {"type": "object"})])

    function = {"name": "ring", "description": "Ring a bell.", "parameters": {"type": "object"}}
    assert fake_llm.requests[0]["tools"] == [{"type": "function", "function": function}]


async def test_history_alternates_from_a_user_message_without_empty_ones(fake_llm):
    messages = [
        ChatMessage("assistant", "Earlier reply"),
        ChatMessage("user", "First"),
        ChatMessage("assistant", ""),
        ChatMessage("user", "Second"),
    ]

    await collect_events(messages=messages)

    assert fake_llm.requests[0]["messages"][1:] == [{"role": "user", "content": "First\n\nSecond"}]


@pytest.mark.parametrize("status", [408, 409, 429, 500, 503])
async def test_transient_status_is_retried(fake_llm, status):
    fake_llm.queue_error(status)
    fake_llm.queue_text("Hello")

    assert await collect_events() == [TextDelta("Hello"), CompletionEnd(FinishReason.STOP)]


async def test_retries_stop_after_three_attempts(fake_llm):
    fake_llm.queue_error(500)

    with pytest.raises(LlmError, match="HTTP 500"):
        await collect_events()

    assert len(fake_llm.requests) == 3


@pytest.mark.parametrize(
    "response",
    [
        {"status": 401},
        {"status": 307, "headers": {"Location": "/v2/chat/completions"}},
        {"status": 429, "code": "insufficient_quota"},
        {"status": 429, "headers": {"Retry-After": "3600"}},
    ],
)
async def test_permanent_failure_is_not_retried(fake_llm, response):
    fake_llm.queue_error(**response)

    with pytest.raises(LlmError):
        await collect_events()

    assert len(fake_llm.requests) == 1


async def test_failure_after_the_first_output_is_not_retried(fake_llm):
    fake_llm.queue_stream(encode_delta(content="Hel"))

    with pytest.raises(LlmError):
        await collect_events()

    assert len(fake_llm.requests) == 1


async def test_filtered_prompt_is_a_refusal(fake_llm):
    fake_llm.queue_error(400, code="content_filter")

    assert await collect_events() == [CompletionEnd(FinishReason.REFUSAL)]


async def test_provider_that_sends_no_headers_times_out(settings):
    settings.LLM_READ_TIMEOUT_SECONDS = 0.05

    with socket.create_server(("127.0.0.1", 0)) as server:
        settings.LLM_BASE_URL = f"http://127.0.0.1:{server.getsockname()[1]}"
        with pytest.raises(LlmError, match="Timeout"):
            await collect_events()


async def test_stalled_stream_times_out(fake_llm, settings):
    settings.LLM_READ_TIMEOUT_SECONDS = 0.05
    fake_llm.queue_text(threading.Event())

    with pytest.raises(LlmError, match="Timeout"):
        await collect_events()


@pytest.mark.parametrize(
    ("headers", "expected_seconds"),
    [
        ({"retry-after-ms": "1500", "retry-after": "9"}, 1.5),
        ({"retry-after": "2"}, 2),
        ({"retry-after": "Tue, 01 Jan 2030 00:00:03 GMT"}, 3),
        ({"retry-after": "soon"}, None),
        ({}, None),
    ],
)
def test_retry_delay_is_read_from_the_headers(time_machine, headers, expected_seconds):
    time_machine.move_to(datetime(2030, 1, 1, tzinfo=UTC), tick=False)

    error = build_status_error(status=429, headers=headers, error_code=None)

    assert error.retry_after_seconds == expected_seconds

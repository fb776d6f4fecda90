"""Reads one complete answer from the LLM and tracks its progress."""

import re
from collections.abc import Sequence
from contextlib import aclosing
from dataclasses import dataclass

from django.conf import settings

from llm.client import LlmClient
from llm.types import ChatMessage, CompletionEnd, CompletionRequest, FinishReason
from mini_apps.errors import BuildFailedError
from mini_apps.limits import MAX_HTML_BYTE_COUNT
from mini_apps.models import BuildErrorCode, BuildStatus

MAX_REFUSAL_LENGTH = 300
REFUSAL_PATTERN = re.compile(r"\W*REFUSED:[\s*`]*(?P<reason>[^\n`]*)")


@dataclass
class Progress:
    """Generation writes this, and the build's heartbeat saves it."""

    status: BuildStatus = BuildStatus.GENERATING
    line_count: int = 0


@dataclass(frozen=True)
class Answer:
    text: str
    is_truncated: bool


async def request_answer(
    instructions: str, messages: Sequence[ChatMessage], progress: Progress
) -> Answer:
    request = CompletionRequest(
        instructions=instructions,
        messages=messages,
        max_output_tokens=settings.LLM_BUILD_MAX_OUTPUT_TOKENS,
    )
    text, finish_reason = await _read_completion(request, progress)

    if refusal := REFUSAL_PATTERN.match(text):
        reason = refusal["reason"][:MAX_REFUSAL_LENGTH]
        raise BuildFailedError(BuildErrorCode.REFUSED, "the LLM refused", refusal=reason)
    if finish_reason is FinishReason.REFUSAL:
        raise BuildFailedError(BuildErrorCode.REFUSED, "the provider refused")
    return Answer(text=text, is_truncated=finish_reason is FinishReason.LENGTH)


async def _read_completion(
    request: CompletionRequest, progress: Progress
) -> tuple[str, FinishReason]:
    text = ""
    finish_reason = FinishReason.STOP

    async with LlmClient() as client, aclosing(client.stream_completion(request)) as events:
        async for event in events:
            if isinstance(event, CompletionEnd):
                finish_reason = event.finish_reason
                continue

            text += event.text.replace("\r", "")
            progress.line_count += event.text.count("\n")
            if len(text) > MAX_HTML_BYTE_COUNT:
                detail = f"answer exceeds {MAX_HTML_BYTE_COUNT} bytes"
                raise BuildFailedError(BuildErrorCode.INVALID_OUTPUT, detail)

    return text, finish_reason

"""Builds the Chat Completions request, in the form that the most providers accept."""

from collections.abc import Sequence
from itertools import dropwhile, groupby
from typing import Any

from django.conf import settings

from llm.safety import SAFETY_PROMPT
from llm.types import ChatMessage, CompletionRequest


def build_request_body(request: CompletionRequest) -> dict[str, Any]:
    system_message = {"role": "system", "content": f"{SAFETY_PROMPT}\n\n{request.instructions}"}
    body = {
        **settings.LLM_EXTRA_BODY,
        "model": settings.LLM_MODEL,
        "stream": True,
        "messages": [system_message, *_alternate_roles(request.messages)],
        settings.LLM_MAX_TOKENS_FIELD: request.max_output_tokens,
    }
    if request.tools:
        body["tools"] = [{"type": "function", "function": vars(tool)} for tool in request.tools]
    return body


def _alternate_roles(messages: Sequence[ChatMessage]) -> list[dict[str, str]]:
    """Many chat templates require non-empty messages that alternate, starting with the user."""
    non_empty_messages = (message for message in messages if message.content.strip())
    from_first_user = dropwhile(lambda message: message.role != "user", non_empty_messages)
    return [
        {"role": role, "content": "\n\n".join(message.content for message in group)}
        for role, group in groupby(from_first_user, key=lambda message: message.role)
    ]

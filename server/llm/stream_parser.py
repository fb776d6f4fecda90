import json
from typing import Any

from core.text import sanitize_text
from llm.errors import LlmError
from llm.event_stream import EventStreamDecoder
from llm.reasoning_filter import ReasoningFilter
from llm.tool_calls import ToolCallAssembler
from llm.types import CompletionEnd, FinishReason

FINISH_REASONS = {
    "length": FinishReason.LENGTH,
    "model_length": FinishReason.LENGTH,
    "content_filter": FinishReason.REFUSAL,
}


class CompletionStreamParser:
    """Turns the body of a streamed Chat Completions response into text and a `CompletionEnd`."""

    def __init__(self) -> None:
        self.is_done = False
        self._decoder = EventStreamDecoder()
        self._reasoning_filter = ReasoningFilter()
        self._tool_calls = ToolCallAssembler()
        self._finish_reason: FinishReason | None = None
        self._error: LlmError | None = None

    def parse_bytes(self, data: bytes) -> str:
        """Return the answer text that `data` completes.

        A failure sets `is_done` and is raised by `build_end`, so the text before it is not lost.
        """
        text = ""
        try:
            for event_data in self._decoder.decode_bytes(data):
                if not self.is_done:
                    text += self._parse_event(event_data)
        except LlmError as error:
            self._error = error
            self.is_done = True

        return sanitize_text(self._reasoning_filter.filter_text(text))

    def flush_text(self) -> str:
        """Return the remaining text at the end of the body, whose last blank line is optional."""
        return self.parse_bytes(b"\n\n") + self._reasoning_filter.flush_text()

    def build_end(self) -> CompletionEnd:
        if self._error:
            raise self._error
        if self._finish_reason is None and not self.is_done:
            raise LlmError("stream ended with neither a finish reason nor [DONE]")
        if self._finish_reason is FinishReason.REFUSAL:
            return CompletionEnd(FinishReason.REFUSAL)

        tool_calls = self._tool_calls.build_calls()
        if tool_calls and self._finish_reason is FinishReason.LENGTH:
            raise LlmError("output token limit truncated a tool call")
        return CompletionEnd(self._finish_reason or FinishReason.STOP, tuple(tool_calls))

    def _parse_event(self, event_data: bytes) -> str:
        if event_data == b"[DONE]":
            self.is_done = True
            return ""

        try:
            return self._parse_chunk(json.loads(event_data.decode(errors="replace")))
        except (ValueError, TypeError, LookupError, AttributeError, RecursionError) as error:
            raise LlmError("stream event is not a Chat Completions chunk") from error

    def _parse_chunk(self, chunk: dict[str, Any]) -> str:
        choice = (chunk.get("choices") or [{}])[0]
        delta = choice.get("delta") or {}
        finish_reason = choice.get("finish_reason")
        if chunk.get("error") or chunk.get("object") == "error" or finish_reason == "error":
            raise LlmError("provider reported an error in the stream")

        if delta.get("refusal"):
            self._finish_reason = FinishReason.REFUSAL
        elif finish_reason and self._finish_reason is not FinishReason.REFUSAL:
            self._finish_reason = FINISH_REASONS.get(finish_reason, FinishReason.STOP)

        for fragment in delta.get("tool_calls") or ():
            self._tool_calls.add_fragment(fragment)

        return _extract_text(delta.get("content") or "")


def _extract_text(content: str | list[dict[str, Any]]) -> str:
    if isinstance(content, str):
        return content
    return "".join(part["text"] for part in content if part.get("type") == "text")

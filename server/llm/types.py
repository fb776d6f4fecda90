from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto
from typing import Any, Literal


@dataclass(frozen=True)
class ChatMessage:
    role: Literal["user", "assistant"]
    content: str


@dataclass(frozen=True)
class Tool:
    """A function that the model may call. `parameters` is a JSON Schema object."""

    name: str
    description: str
    parameters: dict[str, Any]


@dataclass(frozen=True)
class ToolCall:
    name: str
    arguments: dict[str, Any]


@dataclass(frozen=True, kw_only=True)
class CompletionRequest:
    """`instructions` follows the safety prompt in the system message."""

    instructions: str
    messages: Sequence[ChatMessage]
    max_output_tokens: int
    tools: Sequence[Tool] = ()


class FinishReason(Enum):
    STOP = auto()
    LENGTH = auto()
    REFUSAL = auto()


@dataclass(frozen=True)
class TextDelta:
    text: str


@dataclass(frozen=True)
class CompletionEnd:
    finish_reason: FinishReason
    tool_calls: Sequence[ToolCall] = ()

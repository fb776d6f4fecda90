import json
from dataclasses import dataclass
from typing import Any

from llm.errors import LlmError
from llm.types import ToolCall

MAX_TOOL_CALL_COUNT = 64
MAX_ARGUMENTS_LENGTH = 64 * 1024


@dataclass
class _PartialCall:
    id: object
    index: object
    name: str = ""
    arguments_json: str = ""

    @property
    def is_complete(self) -> bool:
        return self.arguments_json.rstrip().endswith("}")


class ToolCallAssembler:
    """Joins streamed tool call fragments. Providers omit `id` or `index`, or repeat index 0."""

    def __init__(self) -> None:
        self._calls: list[_PartialCall] = []

    def add_fragment(self, fragment: dict[str, Any]) -> None:
        function = fragment.get("function") or {}
        arguments = function.get("arguments") or ""

        call = self._find_call(fragment)
        # Without ids, only a name after complete arguments shows that another call begins.
        if call is None or (function.get("name") and arguments and call.is_complete):
            call = self._start_call(fragment)

        call.name = call.name or str(function.get("name") or "")
        call.arguments_json += arguments if isinstance(arguments, str) else json.dumps(arguments)
        if len(call.arguments_json) > MAX_ARGUMENTS_LENGTH:
            raise LlmError(f"tool call arguments exceed {MAX_ARGUMENTS_LENGTH} characters")

    def build_calls(self) -> list[ToolCall]:
        return [ToolCall(call.name, _parse_arguments(call.arguments_json)) for call in self._calls]

    def _find_call(self, fragment: dict[str, Any]) -> _PartialCall | None:
        if fragment.get("id"):
            matches = [call for call in self._calls if call.id == fragment["id"]]
        elif fragment.get("index") is not None:
            matches = [call for call in self._calls if call.index == fragment["index"]]
        else:
            matches = self._calls
        return matches[-1] if matches else None

    def _start_call(self, fragment: dict[str, Any]) -> _PartialCall:
        if len(self._calls) == MAX_TOOL_CALL_COUNT:
            raise LlmError(f"completion has more than {MAX_TOOL_CALL_COUNT} tool calls")

        call = _PartialCall(id=fragment.get("id"), index=fragment.get("index"))
        self._calls.append(call)
        return call


def _parse_arguments(arguments_json: str) -> dict[str, Any]:
    try:
        arguments = json.loads(arguments_json or "{}")
    except (ValueError, RecursionError) as error:
        raise LlmError("tool call arguments are not complete JSON") from error

    if not isinstance(arguments, dict):
        raise LlmError("tool call arguments are not a JSON object")
    return arguments

from assistant.types import RequestContext
from llm.types import ToolCall


def match_intent(*, text: str, context: RequestContext) -> ToolCall | str | None:
    return None

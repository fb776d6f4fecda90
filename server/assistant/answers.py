"""Turns what intent matching or the LLM produced into the stored reply."""

from collections.abc import Sequence
from typing import Any

from django.db import transaction

from assistant.actions.services import propose_tool_calls
from assistant.actions.transitions import cancel_older_proposals
from assistant.types import RequestContext
from conversations.models import MAX_CONTENT_LENGTH, Message
from conversations.selectors import get_message
from conversations.services.replies import complete_reply
from llm.errors import LlmError
from llm.types import CompletionEnd, FinishReason, ToolCall

REFUSAL_TEXT = (
    "I can't help with that, because I keep things safe for people of all ages. "
    "I'm happy to help with something else."
)
TRUNCATION_NOTICE = "That's all I can fit in one reply. Ask me to continue for more."


def store_intent(*, reply: Message, intent: ToolCall | str, context: RequestContext) -> Message:
    if isinstance(intent, str):
        return _store_answer(reply, context, content=intent[:MAX_CONTENT_LENGTH])
    return _store_proposal(reply, context, text="", tool_calls=[intent])


def store_completion(
    *, reply: Message, text: str, end: CompletionEnd, context: RequestContext
) -> Message:
    if end.finish_reason is FinishReason.REFUSAL:
        return _store_answer(reply, context, content=REFUSAL_TEXT)
    if end.tool_calls:
        return _store_proposal(reply, context, text=text, tool_calls=end.tool_calls)
    if not text:
        raise LlmError(f"completion ended with {end.finish_reason.name} and no output")
    if end.finish_reason is FinishReason.LENGTH:
        return _store_answer(reply, context, content=_append_paragraph(text, TRUNCATION_NOTICE))
    return _store_answer(reply, context, content=text)


def _store_proposal(
    reply: Message, context: RequestContext, *, text: str, tool_calls: Sequence[ToolCall]
) -> Message:
    outcome = propose_tool_calls(tool_calls=tool_calls, context=context)
    content = _append_paragraph(text, outcome.text)

    with transaction.atomic():
        stored_reply = _store_answer(reply, context, content=content, action=outcome.action)
        if stored_reply.action:
            cancel_older_proposals(user_id=context.user.id, reply=stored_reply)
    return stored_reply


def _store_answer(
    reply: Message, context: RequestContext, *, content: str, action: dict[str, Any] | None = None
) -> Message:
    """Return the reply as stored, which has other content if the user stopped it first."""
    if complete_reply(user_id=context.user.id, reply=reply, content=content, action=action):
        return reply
    return get_message(user=context.user, message_id=reply.id)


def _append_paragraph(text: str, paragraph: str) -> str:
    """Append `paragraph`, shortening `text` so that the result fits in a message."""
    suffix = f"\n\n{paragraph}"[:MAX_CONTENT_LENGTH]
    return (text[: MAX_CONTENT_LENGTH - len(suffix)].rstrip() + suffix).strip()

"""Turns tool calls, from the LLM or from intent matching, into a proposed action or a question."""

from collections.abc import Sequence
from dataclasses import replace

from assistant.actions.registry import DEFINITIONS
from assistant.actions.types import ClarificationError, ProposalOutcome
from assistant.types import RequestContext
from conversations.actions import ActionState
from llm.types import ToolCall

UNKNOWN_TOOL_QUESTION = (
    "I can't do that, but I can help with reminders, events, calls, your home and your apps. "
    "What would you like?"
)
SKIPPED_CALLS_NOTICE = (
    "I can do one thing at a time, so the rest of your request is not done. "
    "Ask me for it after this."
)


def propose_tool_calls(
    *, tool_calls: Sequence[ToolCall], context: RequestContext
) -> ProposalOutcome:
    first_call, *skipped_calls = tool_calls
    try:
        outcome = _propose_tool_call(first_call, context)
    except ClarificationError as question:
        outcome = ProposalOutcome(text=str(question))

    if skipped_calls:
        # Talk Mode replaces only the last paragraph with the card's sentence.
        return replace(outcome, text=f"{SKIPPED_CALLS_NOTICE}\n\n{outcome.text}")
    return outcome


def _propose_tool_call(tool_call: ToolCall, context: RequestContext) -> ProposalOutcome:
    definition = DEFINITIONS.get(tool_call.name)
    if definition is None:
        raise ClarificationError(UNKNOWN_TOOL_QUESTION)

    # Some LLMs fill every optional argument with null or an empty string.
    arguments = {
        name: value for name, value in tool_call.arguments.items() if value not in (None, "")
    }
    serializer = definition.arguments_serializer(data=arguments)
    if not serializer.is_valid():
        raise ClarificationError(definition.invalid_arguments_question)

    proposal = definition.propose_action(serializer.validated_data, context)
    action = {
        "type": tool_call.name,
        "args": proposal.args,
        "state": ActionState.PROPOSED,
        "error": None,
        "toolArguments": {name: arguments[name] for name in arguments if name in serializer.fields},
    }
    return ProposalOutcome(text=proposal.text, action=action)

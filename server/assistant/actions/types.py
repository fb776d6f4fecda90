from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from rest_framework.serializers import Serializer

from accounts.models import User
from assistant.types import RequestContext
from conversations.actions import ActionState, StoredAction

ActionArgs = dict[str, Any]


class ClarificationError(Exception):
    """A tool call that cannot become a card. The message is the reply that the user reads."""


@dataclass(frozen=True)
class Proposal:
    """The reply's Markdown, and JSON `args` that hold everything the card shows."""

    text: str
    args: ActionArgs


@dataclass(frozen=True)
class ProposalOutcome:
    text: str
    action: StoredAction | None = None


@dataclass(frozen=True)
class Confirmation:
    """Who confirmed, and which devices they chose if the card offered a choice."""

    user: User
    entity_ids: list[str]


@dataclass(frozen=True)
class ActionOutcome:
    state: ActionState
    args: ActionArgs
    error: str | None = None


ActionStep = Callable[[ActionArgs, Confirmation], ActionOutcome]


@dataclass(frozen=True, kw_only=True)
class ActionDefinition:
    """One action type.

    Attributes:
        description: Tells the LLM when to call the tool.
        arguments_serializer: Validates a tool call, and is the source of the tool's JSON schema.
        invalid_arguments_question: The reply when `arguments_serializer` rejects a tool call.
        propose_action: Resolves validated arguments without writing anything.
        execute_action: Runs once, in the confirming transaction. It returns `CONFIRMED` when
            `complete_action` or the phone does the work.
        complete_action: Runs once after that transaction commits, for slow network calls.
    """

    description: str
    arguments_serializer: type[Serializer[Any]]
    invalid_arguments_question: str
    propose_action: Callable[[dict[str, Any], RequestContext], Proposal]
    execute_action: ActionStep
    complete_action: ActionStep | None = None

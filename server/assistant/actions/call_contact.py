"""Calls. The server sees only the spoken name: the phone finds the contact and opens the dialer."""

from typing import Any

from rest_framework import serializers

from assistant.actions.types import (
    ActionArgs,
    ActionDefinition,
    ActionOutcome,
    Confirmation,
    Proposal,
)
from assistant.types import RequestContext
from conversations.actions import ActionState

MAX_CONTACT_NAME_LENGTH = 100


class ArgumentsSerializer(serializers.Serializer[Any]):
    contactName = serializers.CharField(
        max_length=MAX_CONTACT_NAME_LENGTH, help_text="Only the name, as the user gave it."
    )


def propose_action(arguments: dict[str, Any], _context: RequestContext) -> Proposal:
    return Proposal(text="Let me check your contacts.", args=arguments)


def execute_action(args: ActionArgs, _confirmation: Confirmation) -> ActionOutcome:
    return ActionOutcome(state=ActionState.CONFIRMED, args=args)


DEFINITION = ActionDefinition(
    description=(
        "Open the phone's dialer for one of the user's contacts. "
        "The phone looks up the number, so never ask for it."
    ),
    arguments_serializer=ArgumentsSerializer,
    invalid_arguments_question="Who would you like to call?",
    propose_action=propose_action,
    execute_action=execute_action,
)

from typing import Any
from uuid import uuid4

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
from mini_apps.limits import MAX_NAME_LENGTH, MAX_PROMPT_LENGTH, MIN_DESCRIPTION_LENGTH
from mini_apps.services.builds import start_app_build


class ArgumentsSerializer(serializers.Serializer[Any]):
    description = serializers.CharField(
        min_length=MIN_DESCRIPTION_LENGTH,
        max_length=MAX_PROMPT_LENGTH,
        help_text="What the app does, with every detail that the user gave.",
    )
    name = serializers.CharField(
        max_length=MAX_NAME_LENGTH, required=False, help_text="Only if the user named the app."
    )


def propose_action(arguments: dict[str, Any], _context: RequestContext) -> Proposal:
    return Proposal(text="Shall I build this app?", args={"name": "", **arguments})


def execute_action(args: ActionArgs, confirmation: Confirmation) -> ActionOutcome:
    build = start_app_build(
        user=confirmation.user, build_id=uuid4(), description=args["description"], name=args["name"]
    )
    return ActionOutcome(state=ActionState.DONE, args={**args, "buildId": str(build.id)})


DEFINITION = ActionDefinition(
    description=(
        "Build a new small offline app, such as a tracker, a list or a game. "
        "A separate builder writes the code, so never write it yourself."
    ),
    arguments_serializer=ArgumentsSerializer,
    invalid_arguments_question="What should the app do?",
    propose_action=propose_action,
    execute_action=execute_action,
)

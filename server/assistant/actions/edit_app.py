from typing import Any
from uuid import UUID, uuid4

from rest_framework import serializers

from assistant.actions.types import (
    ActionArgs,
    ActionDefinition,
    ActionOutcome,
    ClarificationError,
    Confirmation,
    Proposal,
)
from assistant.markdown import escape_markdown
from assistant.types import RequestContext
from conversations.actions import ActionState
from mini_apps.limits import MAX_PROMPT_LENGTH
from mini_apps.selectors import list_apps
from mini_apps.services.builds import start_improvement


class ArgumentsSerializer(serializers.Serializer[Any]):
    appId = serializers.UUIDField(help_text="From the list of the user's apps.")
    instruction = serializers.CharField(
        max_length=MAX_PROMPT_LENGTH, help_text="The change, with every detail that the user gave."
    )


def propose_action(arguments: dict[str, Any], context: RequestContext) -> Proposal:
    app = list_apps(user=context.user).filter(id=arguments["appId"]).first()
    if app is None:
        raise ClarificationError("I couldn't find that app. Which one should I change?")

    return Proposal(
        text=f"Shall I make this change to {escape_markdown(app.name)}?",
        args={"appId": str(app.id), "appName": app.name, "instruction": arguments["instruction"]},
    )


def execute_action(args: ActionArgs, confirmation: Confirmation) -> ActionOutcome:
    app_id = UUID(args["appId"])
    if not list_apps(user=confirmation.user).filter(id=app_id).exists():
        return ActionOutcome(state=ActionState.FAILED, args=args, error="app_deleted")

    build = start_improvement(
        user=confirmation.user, build_id=uuid4(), app_id=app_id, instruction=args["instruction"]
    )
    return ActionOutcome(state=ActionState.DONE, args={**args, "buildId": str(build.id)})


DEFINITION = ActionDefinition(
    description="Change or improve one of the user's saved apps.",
    arguments_serializer=ArgumentsSerializer,
    invalid_arguments_question="Which app should I change, and how?",
    propose_action=propose_action,
    execute_action=execute_action,
)

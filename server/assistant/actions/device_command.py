from collections.abc import Sequence
from typing import Any

from rest_framework import serializers

from assistant.actions.device_sentences import (
    NO_DEVICES_ANSWER,
    describe_mismatch,
    describe_proposal,
)
from assistant.actions.types import (
    ActionArgs,
    ActionDefinition,
    ActionOutcome,
    ClarificationError,
    Confirmation,
    Proposal,
)
from assistant.types import RequestContext
from conversations.actions import ActionState
from smart_home.capabilities import MAX_COMMAND_DEVICE_COUNT
from smart_home.matching import DeviceQuery, MatchKind, match_devices
from smart_home.selectors import get_command_targets, get_link
from smart_home.serializers import CommandSerializer
from smart_home.services.devices import send_device_command
from smart_home.types import Command, CommandOutcome, Device, Domain

MAX_CANDIDATE_COUNT = 60

_MAX_DEVICE_COUNTS = {
    MatchKind.SELECTED: MAX_COMMAND_DEVICE_COUNT,
    MatchKind.AMBIGUOUS: MAX_CANDIDATE_COUNT,
}


class ArgumentsSerializer(CommandSerializer):
    name = serializers.CharField(
        required=False,
        max_length=200,
        help_text="The user's words for the device or devices, such as 'desk lamp' or 'curtains'.",
    )
    area = serializers.CharField(
        required=False,
        max_length=200,
        help_text="The room that the user named, even if it is not listed. Never guess one.",
    )
    domain = serializers.ChoiceField(
        [domain for domain in Domain.values if domain != Domain.OTHER],
        required=False,
        help_text="The kind of device. With area and without name, all such devices in the room.",
    )
    all = serializers.BooleanField(
        source="is_all",
        required=False,
        help_text="True only when the user says all, every, everywhere or the whole home.",
    )


def propose_action(arguments: dict[str, Any], context: RequestContext) -> Proposal:
    if not context.devices:
        raise ClarificationError(NO_DEVICES_ANSWER)

    command: Command = arguments.pop("command")
    query = DeviceQuery(**arguments)
    match = match_devices(devices=context.devices, query=query, command=command.name)
    if match.kind not in _MAX_DEVICE_COUNTS or len(match.devices) > _MAX_DEVICE_COUNTS[match.kind]:
        raise ClarificationError(describe_mismatch(match, query, command))

    entity_ids = [device.entity_id for device in match.devices]
    is_selected = match.kind == MatchKind.SELECTED
    return Proposal(
        text=describe_proposal(match, command),
        args={
            "command": command.name,
            "brightness": command.brightness,
            "entityIds": entity_ids if is_selected else [],
            "candidateEntityIds": [] if is_selected else entity_ids,
            "devices": [_serialize_device(device) for device in match.devices],
        },
    )


def execute_action(args: ActionArgs, confirmation: Confirmation) -> ActionOutcome:
    entity_ids = args["entityIds"] or _validate_choice(args, confirmation.entity_ids)
    devices = get_command_targets(
        link=get_link(user=confirmation.user), entity_ids=entity_ids, command_name=args["command"]
    )
    return ActionOutcome(
        state=ActionState.CONFIRMED,
        args={
            **args,
            "entityIds": [device.entity_id for device in devices],
            "candidateEntityIds": [],
            "devices": [_serialize_device(device) for device in devices],
        },
    )


def complete_action(args: ActionArgs, confirmation: Confirmation) -> ActionOutcome:
    results = send_device_command(
        user=confirmation.user,
        entity_ids=args["entityIds"],
        command=Command(args["command"], args["brightness"]),
    )
    devices = [
        {**_serialize_device(result.device), "outcome": result.outcome} for result in results
    ]
    args = {**args, "devices": devices}

    if all(result.outcome == CommandOutcome.DONE for result in results):
        return ActionOutcome(state=ActionState.DONE, args=args)
    return ActionOutcome(state=ActionState.FAILED, args=args, error="device_command_failed")


def _validate_choice(args: ActionArgs, chosen_ids: Sequence[str]) -> Sequence[str]:
    if not chosen_ids or not set(chosen_ids) <= set(args["candidateEntityIds"]):
        raise serializers.ValidationError(
            {"entityIds": ["entityIds must be a non-empty subset of candidateEntityIds"]}
        )
    return chosen_ids


def _serialize_device(device: Device) -> dict[str, Any]:
    return {
        "entityId": device.entity_id,
        "name": device.name,
        "area": device.area,
        "state": device.state,
        "isEntrance": device.is_entrance,
    }


DEFINITION = ActionDefinition(
    description=(
        "Turn the user's lights, switches and fans on or off, dim lights, or open and close "
        "covers. The server finds the devices and lets the user choose when several fit."
    ),
    arguments_serializer=ArgumentsSerializer,
    invalid_arguments_question="Which device do you mean, and what should it do?",
    propose_action=propose_action,
    execute_action=execute_action,
    complete_action=complete_action,
)

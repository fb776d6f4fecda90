from typing import Any

from rest_framework import serializers

from conversations.action_serializers.base import BaseActionSerializer
from conversations.actions import ActionType

# The domain apps do not import each other, so a test keeps these equal to smart_home's choices.
COMMAND_NAMES = ["turn_on", "turn_off", "set_brightness", "open", "close"]
COMMAND_OUTCOMES = ["done", "unavailable", "unchanged", "refused"]


class ActionDeviceSerializer(serializers.Serializer[Any]):
    entityId = serializers.CharField()
    name = serializers.CharField()
    area = serializers.CharField(allow_null=True)
    state = serializers.CharField()
    isEntrance = serializers.BooleanField()
    outcome = serializers.ChoiceField(
        COMMAND_OUTCOMES, required=False, help_text="Present once the hub has answered."
    )


class DeviceCommandArgsSerializer(serializers.Serializer[Any]):
    command = serializers.ChoiceField(COMMAND_NAMES)
    brightness = serializers.IntegerField(allow_null=True)
    entityIds = serializers.ListField(
        child=serializers.CharField(), help_text="Empty while the user must choose."
    )
    candidateEntityIds = serializers.ListField(child=serializers.CharField())
    devices = ActionDeviceSerializer(
        many=True, help_text="The selected devices, or the candidates."
    )


class DeviceCommandActionSerializer(BaseActionSerializer):
    type = serializers.ChoiceField([ActionType.DEVICE_COMMAND.value])
    args = DeviceCommandArgsSerializer()

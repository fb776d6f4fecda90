from rest_framework import serializers

from conversations.action_serializers.base import BaseActionSerializer
from conversations.actions import ActionType


class DeviceCommandActionSerializer(BaseActionSerializer):
    type = serializers.ChoiceField([ActionType.DEVICE_COMMAND.value])
    args = serializers.DictField()

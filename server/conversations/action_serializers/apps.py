from typing import Any

from rest_framework import serializers

from conversations.action_serializers.base import BaseActionSerializer
from conversations.actions import ActionType


class BuildAppArgsSerializer(serializers.Serializer[Any]):
    description = serializers.CharField()
    name = serializers.CharField(allow_blank=True)
    buildId = serializers.UUIDField(required=False, help_text="Present once the action is done.")


class EditAppArgsSerializer(serializers.Serializer[Any]):
    appId = serializers.UUIDField()
    appName = serializers.CharField()
    instruction = serializers.CharField()
    buildId = serializers.UUIDField(required=False, help_text="Present once the action is done.")


class BuildAppActionSerializer(BaseActionSerializer):
    type = serializers.ChoiceField([ActionType.BUILD_APP.value])
    args = BuildAppArgsSerializer()


class EditAppActionSerializer(BaseActionSerializer):
    type = serializers.ChoiceField([ActionType.EDIT_APP.value])
    args = EditAppArgsSerializer()

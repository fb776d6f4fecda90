from rest_framework import serializers

from conversations.action_serializers.base import BaseActionSerializer
from conversations.actions import ActionType


class BuildAppActionSerializer(BaseActionSerializer):
    type = serializers.ChoiceField([ActionType.BUILD_APP.value])
    args = serializers.DictField()


class EditAppActionSerializer(BaseActionSerializer):
    type = serializers.ChoiceField([ActionType.EDIT_APP.value])
    args = serializers.DictField()

from typing import Any

from rest_framework import serializers

from conversations.action_serializers.base import BaseActionSerializer
from conversations.actions import ActionType


class CallContactArgsSerializer(serializers.Serializer[Any]):
    contactName = serializers.CharField()


class CallContactActionSerializer(BaseActionSerializer):
    type = serializers.ChoiceField([ActionType.CALL_CONTACT.value])
    args = CallContactArgsSerializer()

from typing import Any

from rest_framework import serializers

from conversations.actions import ActionState


class BaseActionSerializer(serializers.Serializer[Any]):
    """A member of the `Action` union. Subclasses add `type` and `args`."""

    state = serializers.ChoiceField([state.value for state in ActionState])
    error = serializers.CharField(allow_null=True, help_text="The error code of a failed action.")

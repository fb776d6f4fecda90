from typing import Any

from rest_framework import serializers

from smart_home.capabilities import MAX_COMMAND_DEVICE_COUNT


class ConfirmActionSerializer(serializers.Serializer[Any]):
    entityIds = serializers.ListField(
        source="entity_ids",
        child=serializers.CharField(),
        max_length=MAX_COMMAND_DEVICE_COUNT,
        default=list,
        help_text="The devices chosen from the candidates of a device command.",
    )


class ActionResultSerializer(serializers.Serializer[Any]):
    error = serializers.ChoiceField(
        ["contact_not_found", "dialer_unavailable"],
        allow_null=True,
        help_text="Null when the dialer opened.",
    )

from typing import Any

from rest_framework import serializers

MAX_ENTITY_ID_COUNT = 2000


class ConfirmActionSerializer(serializers.Serializer[Any]):
    entityIds = serializers.ListField(
        source="entity_ids",
        child=serializers.CharField(),
        max_length=MAX_ENTITY_ID_COUNT,
        default=list,
        help_text="The devices chosen from the candidates of a device command.",
    )


class ActionResultSerializer(serializers.Serializer[Any]):
    error = serializers.ChoiceField(
        ["contact_not_found", "dialer_unavailable"],
        allow_null=True,
        help_text="Null when the dialer opened.",
    )

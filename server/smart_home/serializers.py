import re
from typing import Any

from rest_framework import serializers

from smart_home.capabilities import MAX_COMMAND_DEVICE_COUNT
from smart_home.hubs.parsing import MAX_ENTITY_ID_LENGTH
from smart_home.models import HomeLink
from smart_home.types import (
    MAX_BRIGHTNESS,
    Command,
    CommandName,
    CommandOutcome,
    Device,
    Domain,
    LinkStatus,
)

MAX_ADDRESS_LENGTH = 2048
MAX_TOKEN_LENGTH = 4096

_TOKEN_DECORATION_PATTERN = re.compile(r"^Bearer\s|\s", re.IGNORECASE)


class HomeLinkSerializer(serializers.Serializer[HomeLink]):
    id = serializers.UUIDField()
    baseUrl = serializers.CharField(source="base_url")
    status = serializers.ChoiceField(LinkStatus.choices)
    lastCheckedAt = serializers.DateTimeField(source="last_checked_at")


class HomeLinkLookupSerializer(serializers.Serializer[Any]):
    link = HomeLinkSerializer(allow_null=True)


class HubCredentialsSerializer(serializers.Serializer[Any]):
    baseUrl = serializers.CharField(source="base_url", max_length=MAX_ADDRESS_LENGTH)
    token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)

    def validate_token(self, value: str) -> str:
        """Drop the line breaks and "Bearer" prefix that are often copied with a token."""
        token = _TOKEN_DECORATION_PATTERN.sub("", value)
        if not (token.isascii() and token.isprintable()):
            raise serializers.ValidationError("token must contain only printable ASCII characters")
        return token


class DeviceSerializer(serializers.Serializer[Device]):
    entityId = serializers.CharField(source="entity_id")
    name = serializers.CharField()
    domain = serializers.ChoiceField(Domain.choices)
    area = serializers.CharField(allow_null=True)
    state = serializers.CharField()
    brightness = serializers.IntegerField(allow_null=True, min_value=0, max_value=MAX_BRIGHTNESS)
    isDimmable = serializers.BooleanField(
        source="is_dimmable", allow_null=True, help_text="Null until the hub reveals it."
    )
    isEntrance = serializers.BooleanField(
        source="is_entrance", help_text="A garage door, door or gate, or a group that has one."
    )
    unit = serializers.CharField(allow_null=True)


class DeviceListSerializer(serializers.Serializer[HomeLink]):
    devices = DeviceSerializer(many=True)
    updatedAt = serializers.DateTimeField(source="devices_updated_at")


class CommandSerializer(serializers.Serializer[Any]):
    """Validates `command` and `brightness`, and combines them into a `Command`."""

    command = serializers.ChoiceField(
        CommandName.choices, help_text="open and close are for covers: blinds, curtains, doors."
    )
    brightness = serializers.IntegerField(
        required=False,
        allow_null=True,
        min_value=0,
        max_value=MAX_BRIGHTNESS,
        help_text="Required with set_brightness. 0 to 255, so 50% is 128 and 100% is 255.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        brightness = attrs.pop("brightness", None)
        if attrs["command"] != CommandName.SET_BRIGHTNESS:
            return {**attrs, "command": Command(attrs["command"])}
        if brightness is None:
            raise serializers.ValidationError({"brightness": "set_brightness requires brightness"})
        return {**attrs, "command": Command(attrs["command"], brightness)}


class DeviceCommandSerializer(CommandSerializer):
    """One command for one or more devices."""

    entityIds = serializers.ListField(
        source="entity_ids",
        child=serializers.CharField(max_length=MAX_ENTITY_ID_LENGTH, trim_whitespace=False),
        min_length=1,
        max_length=MAX_COMMAND_DEVICE_COUNT,
    )


class DeviceCommandResultSerializer(serializers.Serializer[Any]):
    device = DeviceSerializer()
    outcome = serializers.ChoiceField(CommandOutcome.choices)

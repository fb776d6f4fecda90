"""The API's `Action` union. Stored `args` are sent unchanged; these serializers describe them."""

from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from conversations.action_serializers.apps import BuildAppActionSerializer, EditAppActionSerializer
from conversations.action_serializers.call import CallContactActionSerializer
from conversations.action_serializers.device import DeviceCommandActionSerializer
from conversations.action_serializers.schedule import (
    CreateEventActionSerializer,
    SetReminderActionSerializer,
)
from conversations.actions import ActionType, StoredAction, get_effective_action
from conversations.models import Message

ACTION_SCHEMA = PolymorphicProxySerializer(
    component_name="Action",
    serializers={
        ActionType.SET_REMINDER.value: SetReminderActionSerializer,
        ActionType.CREATE_EVENT.value: CreateEventActionSerializer,
        ActionType.CALL_CONTACT.value: CallContactActionSerializer,
        ActionType.DEVICE_COMMAND.value: DeviceCommandActionSerializer,
        ActionType.BUILD_APP.value: BuildAppActionSerializer,
        ActionType.EDIT_APP.value: EditAppActionSerializer,
    },
    resource_type_field_name="type",
)


@extend_schema_field(ACTION_SCHEMA)
class ActionField(serializers.Field[StoredAction, Any, dict[str, Any], Message]):
    def get_attribute(self, instance: Message) -> StoredAction | None:
        return get_effective_action(instance)

    def to_representation(self, value: StoredAction) -> dict[str, Any]:
        return {key: value[key] for key in ("type", "args", "state", "error")}

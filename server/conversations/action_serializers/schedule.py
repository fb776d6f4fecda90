from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from conversations.action_serializers.base import BaseActionSerializer
from conversations.actions import ActionType, Operation


# The schedule app owns this component, and the domain apps do not import each other.
@extend_schema_field({"$ref": "#/components/schemas/Recurrence"})
class RecurrenceReferenceField(serializers.JSONField):
    pass


class ItemOperationSerializer(serializers.Serializer[Any]):
    operation = serializers.ChoiceField([operation.value for operation in Operation])
    targetId = serializers.UUIDField(
        source="target_id", allow_null=True, help_text="Null until a new item is saved."
    )


class ItemValuesSerializer(serializers.Serializer[Any]):
    timeZone = serializers.CharField(source="timing.time_zone")
    recurrence = RecurrenceReferenceField(source="timing.recurrence", allow_null=True)


class ReminderValuesSerializer(ItemValuesSerializer):
    text = serializers.CharField(source="fields.text")
    dueAt = serializers.DateTimeField(source="timing.start")
    isAlarm = serializers.BooleanField(source="fields.is_alarm")
    done = serializers.BooleanField(source="fields.done")


class SetReminderArgsSerializer(ItemOperationSerializer, ReminderValuesSerializer):
    previous = ReminderValuesSerializer(allow_null=True, help_text="Null for a new reminder.")


class SetReminderActionSerializer(BaseActionSerializer):
    type = serializers.ChoiceField([ActionType.SET_REMINDER.value])
    args = SetReminderArgsSerializer()


class EventValuesSerializer(ItemValuesSerializer):
    title = serializers.CharField(source="fields.title")
    start = serializers.DateTimeField(source="timing.start")
    end = serializers.DateTimeField(source="timing.end", allow_null=True)
    allDay = serializers.BooleanField(source="timing.all_day")
    alarmMinutesBefore = serializers.IntegerField(
        source="fields.alarm_minutes_before", allow_null=True
    )


class EventChangeSerializer(ItemOperationSerializer, EventValuesSerializer):
    previous = EventValuesSerializer(allow_null=True, help_text="Null for a new event.")


class OverlappingEventSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    start = serializers.DateTimeField()


class CreateEventArgsSerializer(EventChangeSerializer):
    overlaps = OverlappingEventSerializer(many=True)


class CreateEventActionSerializer(BaseActionSerializer):
    type = serializers.ChoiceField([ActionType.CREATE_EVENT.value])
    args = CreateEventArgsSerializer()

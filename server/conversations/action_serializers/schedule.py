from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from conversations.action_serializers.base import BaseActionSerializer
from conversations.actions import ActionType, Operation


# The schedule app owns this component, and the domain apps do not import each other.
@extend_schema_field({"$ref": "#/components/schemas/Recurrence"})
class RecurrenceReferenceField(serializers.JSONField):
    pass


class ScheduleArgsSerializer(serializers.Serializer[Any]):
    operation = serializers.ChoiceField([operation.value for operation in Operation])
    targetId = serializers.UUIDField(allow_null=True, help_text="Null until a new item is saved.")


class ReminderValuesSerializer(serializers.Serializer[Any]):
    text = serializers.CharField()
    dueAt = serializers.DateTimeField(source="due_at")
    timeZone = serializers.CharField(source="time_zone")
    recurrence = RecurrenceReferenceField(allow_null=True)
    isAlarm = serializers.BooleanField(source="is_alarm")
    done = serializers.BooleanField()


class SetReminderArgsSerializer(ScheduleArgsSerializer, ReminderValuesSerializer):
    previous = ReminderValuesSerializer(allow_null=True, help_text="Null for a new reminder.")


class SetReminderActionSerializer(BaseActionSerializer):
    type = serializers.ChoiceField([ActionType.SET_REMINDER.value])
    args = SetReminderArgsSerializer()


class EventValuesSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    start = serializers.DateTimeField()
    end = serializers.DateTimeField(allow_null=True)
    allDay = serializers.BooleanField(source="all_day")
    timeZone = serializers.CharField(source="time_zone")
    recurrence = RecurrenceReferenceField(allow_null=True)
    alarmMinutesBefore = serializers.IntegerField(source="alarm_minutes_before", allow_null=True)


class OverlappingEventSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    start = serializers.DateTimeField()


class CreateEventArgsSerializer(ScheduleArgsSerializer, EventValuesSerializer):
    previous = EventValuesSerializer(allow_null=True, help_text="Null for a new event.")
    overlaps = OverlappingEventSerializer(many=True)


class CreateEventActionSerializer(BaseActionSerializer):
    type = serializers.ChoiceField([ActionType.CREATE_EVENT.value])
    args = CreateEventArgsSerializer()

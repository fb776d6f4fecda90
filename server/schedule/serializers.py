from typing import Any, get_args

from rest_framework import serializers

from core.serializers import InstantField, TimeZoneField
from schedule.models import MAX_ALARM_MINUTES, MAX_TITLE_LENGTH
from schedule.recurrence import Frequency


class RecurrenceSerializer(serializers.Serializer[Any]):
    frequency = serializers.ChoiceField(choices=get_args(Frequency))
    weekdays = serializers.ListField(
        child=serializers.IntegerField(min_value=1, max_value=7),
        min_length=1,
        max_length=7,
        required=False,
        help_text="Weekly only, and required there. Monday is 1 and Sunday is 7.",
    )
    monthDay = serializers.IntegerField(
        min_value=1,
        max_value=31,
        required=False,
        help_text="Monthly only. Defaults to the day of the first start.",
    )

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        recurrence: dict[str, Any] = super().to_internal_value(data)
        frequency = recurrence.get("frequency")
        required_keys = {"frequency", "weekdays"} if frequency == "weekly" else {"frequency"}
        optional_keys = {"monthDay"} if frequency == "monthly" else set()

        # DRF skips required nested fields in a PATCH and ignores unknown ones such as "interval".
        # Either would store a different rule from the one that was sent.
        if missing_keys := required_keys - set(data):
            raise serializers.ValidationError({key: ["Required."] for key in missing_keys})
        if extra_keys := set(data) - required_keys - optional_keys:
            message = f"Not supported for a {frequency} rule."
            raise serializers.ValidationError({key: [message] for key in extra_keys})

        if frequency == "weekly":
            recurrence["weekdays"] = sorted(set(recurrence["weekdays"]))
        return recurrence


class ItemFieldsSerializer(serializers.Serializer[Any]):
    timeZone = TimeZoneField(
        source="time_zone",
        required=False,
        help_text="The zone in which occurrences keep their clock time.",
    )
    recurrence = RecurrenceSerializer(allow_null=True, required=False)
    snoozedUntil = InstantField(source="snoozed_until", allow_null=True, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("recurrence") and "time_zone" not in attrs:
            raise serializers.ValidationError({"timeZone": "Required with a recurrence."})
        return attrs


class EventFieldsSerializer(ItemFieldsSerializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    start = InstantField(help_text="For an all-day event, 00:00 UTC of its first date.")
    end = InstantField(
        allow_null=True,
        required=False,
        help_text="For an all-day event, 00:00 UTC of its last date.",
    )
    allDay = serializers.BooleanField(source="all_day", required=False)
    alarmMinutesBefore = serializers.IntegerField(
        source="alarm_minutes_before",
        min_value=0,
        max_value=MAX_ALARM_MINUTES,
        allow_null=True,
        required=False,
    )


class ReminderFieldsSerializer(ItemFieldsSerializer):
    text = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    dueAt = InstantField(source="due_at")
    isAlarm = serializers.BooleanField(source="is_alarm", required=False)
    done = serializers.BooleanField(required=False, help_text="Ignored in a series.")
    completedThrough = InstantField(
        source="completed_through",
        allow_null=True,
        required=False,
        help_text="In a series, occurrences at or before this instant are ticked.",
    )


class NewEventSerializer(EventFieldsSerializer):
    id = serializers.UUIDField()


class NewReminderSerializer(ReminderFieldsSerializer):
    id = serializers.UUIDField()


class ResponseSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        """Declare every field as required, since a response omits none."""
        fields = super().get_fields()
        for field in fields.values():
            field.required = True
        return fields


class EventSerializer(ResponseSerializer, NewEventSerializer):
    pass


class ReminderSerializer(ResponseSerializer, NewReminderSerializer):
    pass

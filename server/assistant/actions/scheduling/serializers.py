from datetime import date, datetime
from typing import Any

from django.utils.dateparse import parse_date, parse_datetime
from rest_framework import serializers

from conversations.actions import Operation
from core.serializers import MAX_YEAR, MIN_YEAR


class LocalTimeField(serializers.Field[date | datetime, str, str, Any]):
    """An ISO 8601 time, which stays naive unless it has an offset, or a day without a time."""

    def to_internal_value(self, data: str) -> date | datetime:
        try:
            value = parse_date(data) or parse_datetime(data)
        except (TypeError, ValueError):
            value = None

        if value is None or not MIN_YEAR <= value.year <= MAX_YEAR:
            raise serializers.ValidationError(
                f"Must be YYYY-MM-DD or YYYY-MM-DDTHH:MM, from {MIN_YEAR} to {MAX_YEAR}."
            )
        return value


class ItemArgumentsSerializer(serializers.Serializer[Any]):
    operation = serializers.ChoiceField(
        [operation.value for operation in Operation],
        default=Operation.CREATE,
        help_text="Defaults to create. An update takes targetId and only the changed arguments.",
    )
    targetId = serializers.UUIDField(
        source="target_id",
        required=False,
        help_text="The item to update or delete, from the schedule or an earlier action.",
    )
    recurrence = serializers.CharField(
        required=False,
        max_length=200,
        help_text=(
            "daily, weekly, weekly:mon,wed (any days), monthly, yearly, or none to stop repeating. "
            "For any other pattern, or one with an end date or count, pass the user's own words."
        ),
    )

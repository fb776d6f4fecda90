from datetime import UTC, datetime
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

MIN_YEAR = 1970
MAX_YEAR = 2199
TIME_ZONE_NAMES = available_timezones()


class InstantField(serializers.DateTimeField):
    """A timestamp far enough from the limits of `datetime` that arithmetic cannot overflow."""

    timezone = UTC

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        if not MIN_YEAR <= instant.year <= MAX_YEAR:
            raise serializers.ValidationError(f"Year must be from {MIN_YEAR} to {MAX_YEAR}.")
        return instant


class TimeZoneField(serializers.CharField):
    """The name of an IANA time zone."""

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in TIME_ZONE_NAMES:
            raise serializers.ValidationError("Must be an IANA time zone, such as Europe/Berlin.")
        return name

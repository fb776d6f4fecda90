"""An all-day event stores its first and last date as 00:00 UTC, whatever the user's zone."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def encode_date(day: date) -> datetime:
    return datetime.combine(day, time.min, UTC)


def is_encoded_date(value: datetime) -> bool:
    return value.astimezone(UTC).time() == time.min


def get_local_midnight(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the instant at which day begins in time_zone, in UTC."""
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)

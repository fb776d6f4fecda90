from datetime import UTC, datetime
from zoneinfo import ZoneInfo

BERLIN = ZoneInfo("Europe/Berlin")
DAILY = {"frequency": "daily"}


def parse_berlin(text):
    return datetime.fromisoformat(text).replace(tzinfo=BERLIN)


def parse_utc(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)

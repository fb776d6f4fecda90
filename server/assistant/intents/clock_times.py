from datetime import time

from assistant.intents.time_parser import TimeParts

# An hour without am or pm is first read within the twelve hours that start here.
DAYTIME_START_HOUR = 7
ALARM_DAYTIME_START_HOUR = 4

NOON_HOUR = 12
MINUTES_BY_WORD = {"half": "30", "quarter": "15"}
HOURS_BY_QUALIFIER = {
    "am": range(12),
    "pm": range(12, 24),
    "morning": range(1, 12),
    "afternoon": range(12, 20),
    "evening": range(16, 24),
    # "Friday night at 1" may mean Friday or Saturday, so the small hours do not match.
    "night": range(17, 24),
}


def list_clock_readings(parts: TimeParts, *, is_alarm: bool) -> list[time]:
    """Return the times of day that `parts` may mean, the daytime reading first.

    Raises ValueError when an hour or minute is out of range.
    """
    minute_text = parts.get("minutes_to") or parts.get("minute", "0")
    minute = int(MINUTES_BY_WORD.get(minute_text, minute_text))
    hours = list_hour_readings(parts)

    start_hour = ALARM_DAYTIME_START_HOUR if is_alarm else DAYTIME_START_HOUR
    hours.sort(key=lambda hour: (hour - start_hour) % 24)

    if "minutes_to" in parts:
        return [time((hour - 1) % 24, 60 - minute) for hour in hours]
    return [time(hour, minute, int(parts.get("second", 0))) for hour in hours]


def list_hour_readings(parts: TimeParts) -> list[int]:
    if parts["hour"] == "midnight":
        return [0]

    hour = int(parts["hour"])
    qualifiers = [parts[name] for name in ("meridiem", "period") if name in parts]
    is_24_hour_clock = hour > NOON_HOUR or (parts["hour"].startswith("0") and not qualifiers)

    hours = [hour] if is_24_hour_clock else [hour % 12, hour % 12 + 12]
    return [hour for hour in hours if all(hour in HOURS_BY_QUALIFIER[name] for name in qualifiers)]

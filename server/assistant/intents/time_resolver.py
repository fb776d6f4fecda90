from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

from assistant.intents.clock_times import list_clock_readings
from assistant.intents.dates import DATE_PART_NAMES, resolve_date
from assistant.intents.durations import parse_delay
from assistant.intents.time_parser import TimeParts, parse_time_parts
from assistant.intents.time_spelling import WEEKDAYS

WEEKDAY_GROUPS = {"weekdays": WEEKDAYS[:5], "weekends": WEEKDAYS[5:]}


@dataclass(frozen=True)
class ResolvedTime:
    # A date when the expression names no time of day.
    start: datetime | date
    # In the format of the schedule tools, such as "daily" or "weekly:mon,fri".
    recurrence: str | None = None

    @property
    def has_time_of_day(self) -> bool:
        return isinstance(self.start, datetime)


def resolve_time(text: str, *, now: datetime, is_alarm: bool = False) -> ResolvedTime | None:
    """Resolve `text` in the zone of `now`. Return None unless all of it names exactly one time."""
    if delay := parse_delay(text):
        return ResolvedTime(start=add_elapsed_time(now, delay))

    parts = parse_time_parts(text)
    if parts is None:
        return None

    try:
        recurrence = resolve_recurrence(parts)
        if "hour" in parts:
            return ResolvedTime(resolve_start(parts, now, is_alarm=is_alarm), recurrence)
        return ResolvedTime(resolve_whole_day(parts, now.date()), recurrence)
    except ValueError:
        # An impossible or ambiguous time is left to the LLM, which can ask about it.
        return None


def add_elapsed_time(start: datetime, duration: timedelta) -> datetime:
    # Adding in the local zone would add wall-clock time, which is off by an hour across DST.
    return (start.astimezone(UTC) + duration).astimezone(start.tzinfo).replace(microsecond=0)


def resolve_start(parts: TimeParts, now: datetime, *, is_alarm: bool) -> datetime:
    day = resolve_date(parts, today=now.date())
    date_part_names = DATE_PART_NAMES & parts.keys()

    if parts["hour"] == "midnight":
        if day != now.date() or "repeat_days" in parts:
            raise ValueError("midnight may be the start or the end of the named day")
        day += timedelta(days=1)

    readings = list_clock_readings(parts, is_alarm=is_alarm)
    if not readings:
        raise ValueError(f"hour {parts['hour']} contradicts its meridiem or period")

    starts = [datetime.combine(day, reading, now.tzinfo) for reading in readings]
    if starts[0] > now or resolve_recurrence(parts):
        return starts[0]
    if date_part_names == {"weekday"}:
        return starts[0] + timedelta(weeks=1)

    # A named day stays in the past, so that proposing the action refuses it.
    default_start = starts[0] if date_part_names else starts[0] + timedelta(days=1)
    return next((start for start in starts if start > now), default_start)


def resolve_whole_day(parts: TimeParts, today: date) -> date:
    has_day = DATE_PART_NAMES & parts.keys() or "repeat_days" in parts
    if not has_day and parts.get("frequency") != "daily":
        raise ValueError("parts name neither a day nor an hour")
    # A reminder's default hour is in the morning.
    if parts.get("period", "morning") != "morning":
        raise ValueError(f"period {parts['period']} needs an hour")

    is_weekday_only = DATE_PART_NAMES & parts.keys() == {"weekday"}
    day = resolve_date(parts, today=today)
    return day + timedelta(weeks=1) if is_weekday_only and day == today else day


def resolve_recurrence(parts: TimeParts) -> str | None:
    frequency = parts.get("frequency")
    if "repeat_days" not in parts:
        if frequency not in (None, "weekly") and "weekday" in parts:
            raise ValueError(f"a {frequency} recurrence cannot keep a weekday")
        return frequency

    if frequency not in (None, "weekly") or DATE_PART_NAMES & parts.keys():
        raise ValueError("repeat_days excludes a date and any other frequency")

    day_names = WEEKDAY_GROUPS.get(parts["repeat_days"], parts["repeat_days"])
    return "weekly:" + ",".join(weekday[:3] for weekday in WEEKDAYS if weekday in day_names)

"""Converts a tool call's wall-clock arguments to a `Timing` in the device's time zone."""

from dataclasses import replace
from datetime import UTC, date, datetime, time
from typing import Any
from zoneinfo import ZoneInfo

from django.utils import timezone

from assistant.actions.scheduling.recurrence_rules import move_recurrence, parse_recurrence
from assistant.actions.scheduling.timing import Timing
from assistant.actions.types import ClarificationError
from schedule.all_day import encode_date
from schedule.recurrence import Recurrence

TIMING_ARGUMENTS = {"start", "end", "all_day", "recurrence"}

MISSING_DAY_QUESTION = "What day and time would you like?"
MISSING_TIME_QUESTION = "What time would you like?"
MISSING_END_TIME_QUESTION = "What time does it end?"
PAST_TIME_QUESTION = "That time has already passed. What time would you like instead?"


def resolve_timing(
    arguments: dict[str, Any],
    *,
    previous: Timing | None,
    time_zone: ZoneInfo,
    default_clock_time: time | None = None,
) -> Timing:
    """Apply the timing in `arguments` over `previous`, which is None for a new item."""
    if previous and TIMING_ARGUMENTS.isdisjoint(arguments):
        return previous

    base = replace(previous, time_zone=time_zone.key) if previous else None
    if _is_all_day(arguments, base):
        timing = _resolve_days(arguments, base, time_zone)
    else:
        timing = _resolve_instants(arguments, base, time_zone, default_clock_time)

    # A message can wait in the outbox, so the past is measured from now and not from composed_at.
    now = timezone.now()
    recurrence = _resolve_recurrence(arguments, base, timing.local_start.date())
    timing = replace(timing, recurrence=recurrence).advance_series(now)

    if previous and timing == base:
        return previous
    if timing.is_past(now) and (previous is None or timing.start != previous.start):
        raise ClarificationError(PAST_TIME_QUESTION)
    return timing


def _is_all_day(arguments: dict[str, Any], base: Timing | None) -> bool:
    has_clock_time = isinstance(arguments.get("start"), datetime)
    stays_all_day = base is not None and base.all_day and not has_clock_time
    return bool(arguments.get("all_day", stays_all_day))


def _resolve_days(arguments: dict[str, Any], base: Timing | None, time_zone: ZoneInfo) -> Timing:
    start = encode_date(_get_requested_start(arguments, base))

    end = base.shift_end(start) if base and base.all_day else None
    if "end" in arguments:
        end = encode_date(arguments["end"])
    return Timing(start=start, end=end, all_day=True, time_zone=time_zone.key)


def _resolve_instants(
    arguments: dict[str, Any],
    base: Timing | None,
    time_zone: ZoneInfo,
    default_clock_time: time | None,
) -> Timing:
    timed_base = base if base and not base.all_day else None

    local_start = _get_requested_start(arguments, base)
    if not isinstance(local_start, datetime):
        clock_time = timed_base.local_start.time() if timed_base else default_clock_time
        if clock_time is None:
            raise ClarificationError(MISSING_TIME_QUESTION)
        local_start = datetime.combine(local_start, clock_time)
    start = _convert_to_utc(local_start, time_zone)

    end = timed_base.shift_end(start) if timed_base else None
    if "end" in arguments:
        if not isinstance(arguments["end"], datetime):
            raise ClarificationError(MISSING_END_TIME_QUESTION)
        end = _convert_to_utc(arguments["end"], time_zone)
    return Timing(start=start, end=end, time_zone=time_zone.key)


def _get_requested_start(arguments: dict[str, Any], base: Timing | None) -> date | datetime:
    start: date | datetime | None = arguments.get("start")
    if start:
        return start
    if base is None:
        raise ClarificationError(MISSING_DAY_QUESTION)
    return base.start.date() if base.all_day else base.local_start


def _resolve_recurrence(
    arguments: dict[str, Any], base: Timing | None, first_day: date
) -> Recurrence | None:
    if "recurrence" in arguments:
        return parse_recurrence(arguments["recurrence"], first_day=first_day)
    if base is None or base.recurrence is None:
        return None
    if first_day == base.local_start.date():
        return base.recurrence
    return move_recurrence(base.recurrence, first_day=first_day)


def _convert_to_utc(local_time: datetime, time_zone: ZoneInfo) -> datetime:
    return local_time.replace(tzinfo=local_time.tzinfo or time_zone).astimezone(UTC)

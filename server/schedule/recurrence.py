"""Occurrence times of repeating items. src/utils/schedule/recurrence.ts has the same rules."""

from calendar import monthrange
from collections.abc import Iterator
from datetime import UTC, date, datetime, timedelta
from itertools import count, takewhile
from typing import Literal, NotRequired, TypedDict

Frequency = Literal["daily", "weekly", "monthly", "yearly"]

# The longest distance between two consecutive occurrences.
MAX_INTERVAL_DAYS: dict[Frequency, int] = {"daily": 1, "weekly": 7, "monthly": 31, "yearly": 366}


class Recurrence(TypedDict):
    """The stored and the transmitted form. Weekdays are ISO numbers: Monday is 1."""

    frequency: Frequency
    weekdays: NotRequired[list[int]]
    monthDay: NotRequired[int]


def iterate_starts(
    *, first_start: datetime, recurrence: Recurrence | None, not_before: datetime
) -> Iterator[datetime]:
    """Yield each start at or after not_before, in order and in UTC.

    Occurrences keep the clock time that first_start has in its own tzinfo. A repeated clock time
    is its first instant, and a skipped one moves forward by the length of the gap.
    """
    first_instant = first_start.astimezone(UTC)
    if recurrence is None:
        if first_instant >= not_before:
            yield first_instant
        return

    # A daylight saving gap can move the previous day's occurrence past midnight.
    previous_day = not_before.astimezone(first_start.tzinfo).date() - timedelta(days=1)
    earliest_day = max(first_start.date(), previous_day)
    if recurrence["frequency"] in ("daily", "weekly"):
        days = _iterate_by_day(recurrence, earliest_day)
    else:
        days = _iterate_by_month(recurrence, earliest_day, first_start.date())

    clock_time = first_start.timetz().replace(fold=0)
    for day in days:
        # first_start may be the second instant of a repeated clock time.
        start = max(datetime.combine(day, clock_time).astimezone(UTC), first_instant)
        if start >= not_before:
            yield start


def find_latest_start(
    *, first_start: datetime, recurrence: Recurrence | None, not_after: datetime
) -> datetime | None:
    not_before = first_start
    if recurrence is not None:
        not_before = not_after - timedelta(days=MAX_INTERVAL_DAYS[recurrence["frequency"]] + 1)

    starts = iterate_starts(first_start=first_start, recurrence=recurrence, not_before=not_before)
    return max(takewhile(lambda start: start <= not_after, starts), default=None)


def _iterate_by_day(recurrence: Recurrence, earliest_day: date) -> Iterator[date]:
    weekdays = recurrence.get("weekdays")
    for day in map(date.fromordinal, count(earliest_day.toordinal())):
        if weekdays is None or day.isoweekday() in weekdays:
            yield day


def _iterate_by_month(
    recurrence: Recurrence, earliest_day: date, first_day: date
) -> Iterator[date]:
    month_day = recurrence.get("monthDay", first_day.day)
    months = range(1, 13) if recurrence["frequency"] == "monthly" else [first_day.month]
    for year in count(earliest_day.year):
        for month in months:
            if (year, month) < (earliest_day.year, earliest_day.month):
                continue
            _, month_length = monthrange(year, month)
            day = date(year, month, min(month_day, month_length))
            if day >= earliest_day:
                yield day

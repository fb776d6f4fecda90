from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from schedule.all_day import encode_date
from schedule.models import Event, Reminder
from schedule.occurrences import Candidate, expand_next, expand_overdue, expand_range
from schedule.types import Occurrence, OpenItems

IS_ONE_OFF = Q(recurrence__isnull=True)
IS_SERIES = Q(recurrence__isnull=False)

# Rows as dictionaries. Columns are selected before a query branches, which builds it faster.
Rows = QuerySet[Any, Any]


def get_event(*, user: User, event_id: UUID) -> Event:
    return get_object_or_404(list_events(user=user), id=event_id)


def lock_event(*, user: User, event_id: UUID) -> Event:
    return get_object_or_404(list_events(user=user).select_for_update(), id=event_id)


def get_reminder(*, user: User, reminder_id: UUID) -> Reminder:
    return get_object_or_404(list_reminders(user=user), id=reminder_id)


def lock_reminder(*, user: User, reminder_id: UUID) -> Reminder:
    return get_object_or_404(list_reminders(user=user).select_for_update(), id=reminder_id)


def list_events(*, user: User) -> QuerySet[Event]:
    return Event.objects.filter(user=user)


def list_reminders(*, user: User) -> QuerySet[Reminder]:
    return Reminder.objects.filter(user=user)


def list_occurrences(
    *, user: User, start: datetime, end: datetime, time_zone: ZoneInfo, limit: int
) -> list[Occurrence]:
    """Return the events that touch [start, end) and the open reminders due in it, by start."""
    last_date = encode_date((end - timedelta.resolution).astimezone(time_zone).date())
    events = _select_events(user).filter(
        Q(all_day=False, start__lt=end) | Q(all_day=True, start__lte=last_date)
    )
    reminders = _select_reminders(user).filter(due_at__lt=end)

    candidates = [
        *_read_events(events, start, time_zone, limit),
        *_read_reminders(reminders, start, upcoming_limit=limit, overdue_limit=0),
    ]
    return expand_range(candidates, start=start, end=end, time_zone=time_zone, limit=limit)


def list_open_items(
    *, user: User, start: datetime, time_zone: ZoneInfo, upcoming_limit: int, overdue_limit: int
) -> OpenItems:
    """Return the items that are not over at start, and the reminders overdue before it."""
    events = _read_events(_select_events(user), start, time_zone, upcoming_limit)
    reminders = _read_reminders(
        _select_reminders(user), start, upcoming_limit=upcoming_limit, overdue_limit=overdue_limit
    )
    return OpenItems(
        upcoming=expand_next(
            [*events, *reminders], start=start, time_zone=time_zone, limit=upcoming_limit
        ),
        overdue=expand_overdue(reminders, now=start - timedelta.resolution, limit=overdue_limit),
    )


def list_overlapping_events(  # noqa: PLR0913
    *,
    user: User,
    start: datetime,
    end: datetime | None,
    time_zone: ZoneInfo,
    limit: int,
    excluded_event_id: UUID | None = None,
) -> list[Occurrence]:
    """Return the timed events that share time with [start, end), or with the instant start."""
    range_end = max(end or start, start.astimezone(UTC) + timedelta.resolution)
    events = _select_events(user).filter(all_day=False, start__lt=range_end)
    if excluded_event_id is not None:
        events = events.exclude(id=excluded_event_id)

    candidates = _read_events(events, start, time_zone, limit)
    return expand_range(candidates, start=start, end=range_end, time_zone=time_zone, limit=limit)


def _select_events(user: User) -> Rows:
    return list_events(user=user).values(
        "id", "title", "start", "time_zone", "recurrence", "end", "all_day"
    )


def _select_reminders(user: User) -> Rows:
    return list_reminders(user=user).values(
        "id", "text", "due_at", "time_zone", "recurrence", "is_alarm", "completed_through"
    )


def _read_events(events: Rows, start: datetime, time_zone: ZoneInfo, limit: int) -> list[Candidate]:
    """Read every series, and the first one-offs that are not over at start."""
    first_date = encode_date(start.astimezone(time_zone).date())
    one_offs = events.filter(IS_ONE_OFF).order_by("start")
    timed = one_offs.filter(Q(start__gte=start) | Q(end__gt=start), all_day=False)
    all_day = one_offs.filter(Q(start__gte=first_date) | Q(end__gte=first_date), all_day=True)

    rows = timed[:limit].union(all_day[:limit], events.filter(IS_SERIES), all=True)
    return [Candidate(kind="event", **row) for row in rows]


def _read_reminders(
    reminders: Rows, start: datetime, *, upcoming_limit: int, overdue_limit: int
) -> list[Candidate]:
    """Read every series, and the open one-offs that are nearest to start on each side."""
    one_offs = reminders.filter(IS_ONE_OFF, done=False)
    upcoming = one_offs.filter(due_at__gte=start).order_by("due_at")[:upcoming_limit]
    overdue = one_offs.filter(due_at__lt=start).order_by("-due_at")[:overdue_limit]

    return [
        Candidate(kind="reminder", title=row.pop("text"), start=row.pop("due_at"), **row)
        for row in upcoming.union(overdue, reminders.filter(IS_SERIES), all=True)
    ]

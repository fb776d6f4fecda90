from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q, QuerySet, TextField
from django.db.models.functions import Cast
from django.shortcuts import get_object_or_404

from accounts.models import User
from schedule.all_day import encode_date
from schedule.models import Event, Reminder
from schedule.occurrences import Candidate, expand_next, expand_overdue, expand_range
from schedule.types import Occurrence

IS_ONE_OFF = Q(recurrence__isnull=True)
IS_SERIES = Q(recurrence__isnull=False)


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
    events = list_events(user=user).filter(
        Q(all_day=False, start__lt=end) | Q(all_day=True, start__lte=last_date)
    )
    reminders = list_reminders(user=user).filter(due_at__lt=end)

    candidates = [
        *_read_upcoming_events(events, start, time_zone, limit),
        *_read_upcoming_reminders(reminders, start, limit),
    ]
    return expand_range(candidates, start=start, end=end, time_zone=time_zone, limit=limit)


def list_next_occurrences(
    *, user: User, start: datetime, time_zone: ZoneInfo, limit: int
) -> list[Occurrence]:
    """Return one occurrence per item: its first that is open and not over at start."""
    candidates = [
        *_read_upcoming_events(list_events(user=user), start, time_zone, limit),
        *_read_upcoming_reminders(list_reminders(user=user), start, limit),
    ]
    return expand_next(candidates, start=start, time_zone=time_zone, limit=limit)


def list_overdue_reminders(*, user: User, now: datetime, limit: int) -> list[Occurrence]:
    """Return one occurrence per overdue reminder, newest first. A repeating alarm never is."""
    reminders = list_reminders(user=user)
    candidates = _read_reminders(
        reminders.filter(IS_ONE_OFF, done=False, due_at__lte=now).order_by("-due_at")[:limit],
        reminders.filter(IS_SERIES, is_alarm=False, due_at__lte=now),
    )
    return expand_overdue(candidates, now=now, limit=limit)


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
    events = list_events(user=user).filter(all_day=False, start__lt=range_end)
    if excluded_event_id is not None:
        events = events.exclude(id=excluded_event_id)

    candidates = _read_upcoming_events(events, start, time_zone, limit)
    return expand_range(candidates, start=start, end=range_end, time_zone=time_zone, limit=limit)


def _read_upcoming_events(
    events: QuerySet[Event], start: datetime, time_zone: ZoneInfo, limit: int
) -> list[Candidate]:
    first_date = encode_date(start.astimezone(time_zone).date())
    one_offs = events.filter(IS_ONE_OFF).order_by("start")
    timed = one_offs.filter(Q(start__gte=start) | Q(end__gt=start), all_day=False)
    all_day = one_offs.filter(Q(start__gte=first_date) | Q(end__gte=first_date), all_day=True)
    return _read_events(timed[:limit], all_day[:limit], events.filter(IS_SERIES))


def _read_upcoming_reminders(
    reminders: QuerySet[Reminder], start: datetime, limit: int
) -> list[Candidate]:
    one_offs = reminders.filter(IS_ONE_OFF, done=False, due_at__gte=start).order_by("due_at")
    return _read_reminders(one_offs[:limit], reminders.filter(IS_SERIES))


def _read_events(*querysets: QuerySet[Event]) -> list[Candidate]:
    rows = _read_union(querysets, "title", "start", "end", "all_day")
    return [Candidate(kind="event", **row) for row in rows]


def _read_reminders(*querysets: QuerySet[Reminder]) -> list[Candidate]:
    rows = _read_union(querysets, "text", "due_at", "is_alarm", "completed_through")
    return [Candidate(kind="reminder", start=row.pop("due_at"), **row) for row in rows]


def _read_union(
    querysets: tuple[QuerySet[Any], ...], title_column: str, *columns: str
) -> list[dict[str, Any]]:
    # The cast reads the title without decrypting it.
    encrypted_title = Cast(title_column, TextField())
    first, *others = (
        queryset.values("id", "time_zone", "recurrence", *columns, encrypted_title=encrypted_title)
        for queryset in querysets
    )
    return list(first.union(*others, all=True))

"""Expansion of rows into occurrences."""

import heapq
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from itertools import islice
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from schedule.all_day import encode_date, get_local_midnight
from schedule.recurrence import Recurrence, find_latest_start, iterate_starts
from schedule.types import ItemKind, Occurrence


@dataclass
class Candidate:
    """An event or open reminder that the SQL filter could not rule out."""

    kind: ItemKind
    id: UUID
    title: str
    start: datetime
    time_zone: str
    recurrence: Recurrence | None
    end: datetime | None = None
    all_day: bool = False
    is_alarm: bool = False
    completed_through: datetime | None = None

    def get_local_start(self) -> datetime:
        return self.start.astimezone(ZoneInfo(self.time_zone))

    def get_duration(self) -> timedelta:
        return (self.end or self.start) - self.start


class Span(NamedTuple):
    candidate: Candidate
    start: datetime
    end: datetime | None


def expand_next(
    candidates: list[Candidate], *, start: datetime, time_zone: ZoneInfo, limit: int
) -> list[Occurrence]:
    spans = _find_first_spans(candidates, start, time_zone, limit)
    return [_build_occurrence(span) for span in spans]


def expand_range(
    candidates: list[Candidate], *, start: datetime, end: datetime, time_zone: ZoneInfo, limit: int
) -> list[Occurrence]:
    # A candidate whose first span is not among the earliest has no other span among them.
    span_sequences = (
        _iterate_spans(span.candidate, start, time_zone)
        for span in _find_first_spans(candidates, start, time_zone, limit)
    )
    spans = heapq.merge(*span_sequences, key=attrgetter("start"))
    return [_build_occurrence(span) for span in islice(spans, limit) if span.start < end]


def expand_overdue(candidates: list[Candidate], *, now: datetime, limit: int) -> list[Occurrence]:
    spans = (span for candidate in candidates if (span := _find_overdue_span(candidate, now)))
    latest_spans = heapq.nlargest(limit, spans, key=attrgetter("start"))
    return [_build_occurrence(span) for span in latest_spans]


def _find_first_spans(
    candidates: list[Candidate], start: datetime, time_zone: ZoneInfo, limit: int
) -> list[Span]:
    first_spans = (
        span
        for candidate in candidates
        for span in islice(_iterate_spans(candidate, start, time_zone), 1)
    )
    return heapq.nsmallest(limit, first_spans, key=attrgetter("start"))


def _find_overdue_span(candidate: Candidate, now: datetime) -> Span | None:
    """Return the latest occurrence at or before now, unless it is ticked."""
    # A repeating alarm is never overdue.
    if candidate.is_alarm and candidate.recurrence:
        return None

    start = find_latest_start(
        first_start=candidate.get_local_start(), recurrence=candidate.recurrence, not_after=now
    )
    if start is None or _is_ticked(candidate, start):
        return None
    return Span(candidate, start, None)


def _build_occurrence(span: Span) -> Occurrence:
    candidate = span.candidate
    return Occurrence(
        kind=candidate.kind,
        item_id=candidate.id,
        title=candidate.title,
        start=span.start,
        end=span.end,
        all_day=candidate.all_day,
        is_alarm=candidate.is_alarm,
        recurrence=candidate.recurrence,
    )


def _is_ticked(candidate: Candidate, start: datetime) -> bool:
    if candidate.recurrence is None or candidate.completed_through is None:
        return False
    return start <= candidate.completed_through


def _iterate_spans(candidate: Candidate, start: datetime, time_zone: ZoneInfo) -> Iterator[Span]:
    """Yield the open occurrences in progress at start or later, with dates in time_zone."""
    if candidate.all_day:
        return _iterate_all_day_spans(candidate, start, time_zone)
    return _iterate_timed_spans(candidate, start.astimezone(UTC))


def _iterate_timed_spans(candidate: Candidate, range_start: datetime) -> Iterator[Span]:
    duration = candidate.get_duration()
    not_before = min(range_start, range_start - duration + timedelta.resolution)
    if candidate.recurrence and candidate.completed_through:
        not_before = max(not_before, candidate.completed_through + timedelta.resolution)

    for start in iterate_starts(
        first_start=candidate.get_local_start(),
        recurrence=candidate.recurrence,
        not_before=not_before,
    ):
        yield Span(candidate, start, start + duration if candidate.end else None)


def _iterate_all_day_spans(
    candidate: Candidate, range_start: datetime, time_zone: ZoneInfo
) -> Iterator[Span]:
    duration = candidate.get_duration()
    not_before = encode_date(range_start.astimezone(time_zone).date()) - duration

    for start in iterate_starts(
        first_start=candidate.start, recurrence=candidate.recurrence, not_before=not_before
    ):
        end = start + duration + timedelta(days=1)
        yield Span(
            candidate,
            get_local_midnight(start.date(), time_zone),
            get_local_midnight(end.date(), time_zone),
        )

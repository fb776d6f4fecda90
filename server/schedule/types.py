from dataclasses import dataclass
from datetime import datetime
from typing import Literal, TypedDict
from uuid import UUID

from schedule.recurrence import Recurrence

ItemKind = Literal["event", "reminder"]


class ItemFields(TypedDict, total=False):
    time_zone: str
    recurrence: Recurrence | None
    snoozed_until: datetime | None


class EventFields(ItemFields, total=False):
    title: str
    start: datetime
    end: datetime | None
    all_day: bool
    alarm_minutes_before: int | None


class ReminderFields(ItemFields, total=False):
    text: str
    due_at: datetime
    is_alarm: bool
    done: bool
    completed_through: datetime | None


@dataclass(frozen=True)
class Occurrence:
    """Times are UTC. An all-day occurrence runs from local midnight to local midnight."""

    kind: ItemKind
    item_id: UUID
    title: str
    start: datetime
    end: datetime | None
    all_day: bool
    is_alarm: bool
    recurrence: Recurrence | None


@dataclass(frozen=True)
class OpenItems:
    """Each list has at most one occurrence per item: its next one, or its latest overdue one."""

    upcoming: list[Occurrence]
    # Newest first.
    overdue: list[Occurrence]

from dataclasses import dataclass, replace
from datetime import datetime
from zoneinfo import ZoneInfo

from schedule.all_day import encode_date
from schedule.recurrence import Recurrence, iterate_starts


@dataclass(frozen=True, kw_only=True)
class Timing:
    """When an event or reminder happens, in the form in which the schedule app stores it."""

    start: datetime
    time_zone: str
    recurrence: Recurrence | None = None
    end: datetime | None = None
    all_day: bool = False

    @property
    def local_start(self) -> datetime:
        return self._localize(self.start)

    def is_past(self, now: datetime) -> bool:
        return self.start < self._get_earliest_start(now)

    def advance_series(self, now: datetime) -> "Timing":
        """Return the same series, starting at its next occurrence. A one-off is unchanged."""
        if self.recurrence is None:
            return self

        first_start, recurrence = self.local_start, self.recurrence
        starts = iterate_starts(
            first_start=first_start, recurrence=recurrence, not_before=self._get_earliest_start(now)
        )
        # The start defines the series' clock time, so it must not be one that a DST gap shifted.
        start = next(
            start for start in starts if self._localize(start).time() == first_start.time()
        )
        if recurrence["frequency"] == "monthly" and self._localize(start).day < first_start.day:
            recurrence = {"monthDay": first_start.day, **recurrence}

        return replace(self, start=start, end=self.shift_end(start), recurrence=recurrence)

    def shift_end(self, start: datetime) -> datetime | None:
        """Return the end that keeps the duration when the item begins at `start`."""
        return start + (self.end - self.start) if self.end else None

    def _localize(self, instant: datetime) -> datetime:
        return instant if self.all_day else instant.astimezone(ZoneInfo(self.time_zone))

    def _get_earliest_start(self, now: datetime) -> datetime:
        today = now.astimezone(ZoneInfo(self.time_zone)).date()
        return encode_date(today) if self.all_day else now

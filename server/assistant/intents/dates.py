from datetime import date, timedelta

from assistant.intents.time_parser import TimeParts
from assistant.intents.time_spelling import WEEKDAYS

DATE_PART_NAMES = frozenset({"count", "day", "relative_day", "weekday"})
DAY_OFFSETS = {"yesterday": -1, "today": 0, "tomorrow": 1, "day after tomorrow": 2}
MONTHS = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")


def resolve_date(parts: TimeParts, *, today: date) -> date:
    """Return the first date from `today` on that `parts` describes; `today` if it has no date.

    Raises ValueError when the date does not exist, is ambiguous or contradicts its weekday.
    """
    named_dates = set()
    if "relative_day" in parts:
        named_dates.add(today + timedelta(days=DAY_OFFSETS[parts["relative_day"]]))
    if "count" in parts:
        count = 1 if parts["count"] == "a" else int(parts["count"])
        named_dates.add(today + timedelta(days=count * (7 if parts["count_unit"] == "week" else 1)))
    if "day" in parts:
        named_dates.add(resolve_day_of_month(parts, today=today))
    if "weekday" in parts:
        named_dates.add(resolve_weekday(parts, start_date=min(named_dates, default=today)))

    if len(named_dates) > 1:
        raise ValueError(f"parts name {len(named_dates)} different dates")
    return min(named_dates, default=today)


def resolve_day_of_month(parts: TimeParts, *, today: date) -> date:
    day = int(parts["day"])
    if "month" not in parts:
        next_month = today.replace(day=1) + timedelta(days=31)
        return (today if day >= today.day else next_month).replace(day=day)

    month_text = parts["month"]
    month = int(month_text) if month_text.isdigit() else MONTHS.index(month_text[:3]) + 1
    upcoming_year = today.year if (month, day) >= (today.month, today.day) else today.year + 1
    return date(int(parts.get("year", upcoming_year)), month, day)


def resolve_weekday(parts: TimeParts, *, start_date: date) -> date:
    day_offset = WEEKDAYS.index(parts["weekday"]) - start_date.weekday()
    if "next" not in parts:
        return start_date + timedelta(days=day_offset % 7)

    if day_offset > 0:
        raise ValueError(f"'next {parts['weekday']}' may be in this week or the following one")
    return start_date + timedelta(days=day_offset + 7)

import json
from datetime import timedelta
from zoneinfo import ZoneInfo

from assistant.types import RequestContext
from schedule.all_day import get_local_midnight
from schedule.descriptions import describe_recurrence
from schedule.selectors import list_open_items
from schedule.types import Occurrence

MAX_UPCOMING_COUNT = 50
MAX_OVERDUE_COUNT = 10

INSTRUCTIONS = (
    "The user's schedule follows, in local time. Answer questions about plans and free time from "
    "it alone. Whenever you answer about free time, say that you can see only Sayso's calendar. "
    "A repeating item is listed once. To change or delete an item, pass its targetId: to "
    "create_event for an event, and to set_reminder for a reminder or alarm."
)
TRUNCATION_NOTICE = (
    "More items exist than fit here. If asked about one that is not listed, say that you cannot "
    "see it and point to the Calendar tab."
)


def describe_schedule(context: RequestContext) -> str:
    """Return the prompt section with the user's open items, from today on and overdue."""
    time_zone = context.time_zone
    midnight = get_local_midnight(context.composed_at.astimezone(time_zone).date(), time_zone)

    # Each list is read with one extra item, which shows whether it is truncated.
    items = list_open_items(
        user=context.user,
        start=midnight,
        time_zone=time_zone,
        upcoming_limit=MAX_UPCOMING_COUNT + 1,
        overdue_limit=MAX_OVERDUE_COUNT + 1,
    )

    return "\n".join(
        [
            INSTRUCTIONS,
            "Overdue:",
            *_describe_occurrences(items.overdue, MAX_OVERDUE_COUNT, time_zone),
            "Today and later:",
            *_describe_occurrences(items.upcoming, MAX_UPCOMING_COUNT, time_zone),
        ]
    )


def _describe_occurrences(
    occurrences: list[Occurrence], limit: int, time_zone: ZoneInfo
) -> list[str]:
    lines = [_describe_occurrence(occurrence, time_zone) for occurrence in occurrences[:limit]]
    if len(occurrences) > limit:
        lines.append(TRUNCATION_NOTICE)
    return lines or ["Nothing."]


def _describe_occurrence(occurrence: Occurrence, time_zone: ZoneInfo) -> str:
    item = {
        "kind": "alarm" if occurrence.is_alarm else occurrence.kind,
        "title": occurrence.title,
        "when": _describe_time(occurrence, time_zone),
        "targetId": str(occurrence.item_id),
    }
    # JSON keeps a title with quotes or line breaks inside its own line.
    return json.dumps(item, ensure_ascii=False)


def _describe_time(occurrence: Occurrence, time_zone: ZoneInfo) -> str:
    start = occurrence.start.astimezone(time_zone)
    end = (occurrence.end or start).astimezone(time_zone)

    if occurrence.all_day:
        description = f"{start:%a %Y-%m-%d} through {end - timedelta(days=1):%Y-%m-%d}, all day"
    elif occurrence.end:
        description = f"{start:%a %Y-%m-%dT%H:%M} to {end:%Y-%m-%dT%H:%M}"
    else:
        description = f"{start:%a %Y-%m-%dT%H:%M}"

    if occurrence.recurrence is None:
        return description
    repeat = describe_recurrence(recurrence=occurrence.recurrence, start_date=start.date())
    return f"{description}, then {repeat}"

from datetime import date, datetime, time, timedelta

from assistant.intents.dates import resolve_date
from assistant.intents.frames import Slots
from assistant.intents.time_parser import parse_time_parts
from assistant.markdown import escape_markdown
from assistant.types import RequestContext
from schedule.selectors import list_occurrences
from schedule.types import Occurrence

MAX_LISTED_COUNT = 15
NON_DATE_PART_NAMES = frozenset({"frequency", "hour", "period", "repeat_days"})
DAY_NAMES_BY_OFFSET = {0: "today", 1: "tomorrow"}


def answer_agenda_question(slots: Slots, context: RequestContext) -> str | None:
    today = context.local_time.date()
    day = resolve_agenda_day(slots["when"], today=today)
    if day is None or day < today:
        return None

    day_start = datetime.combine(day, time.min, context.time_zone)
    occurrences = list_occurrences(
        user=context.user,
        start=day_start,
        end=day_start + timedelta(days=1),
        time_zone=context.time_zone,
        limit=MAX_LISTED_COUNT + 1,
    )

    day_name = DAY_NAMES_BY_OFFSET.get((day - today).days, f"on {day:%A}, {day.day} {day:%B}")
    if not occurrences:
        return f"You have nothing planned in Sayso's calendar {day_name}."

    lines = [f"Here is what you have {day_name}:", ""]
    lines += [format_line(item, day_start, context) for item in occurrences[:MAX_LISTED_COUNT]]
    if len(occurrences) > MAX_LISTED_COUNT:
        lines += ["", "There is more in the Calendar tab."]
    return "\n".join(lines)


def resolve_agenda_day(text: str, *, today: date) -> date | None:
    parts = parse_time_parts(text)
    if not parts or NON_DATE_PART_NAMES & parts.keys():
        return None

    try:
        return resolve_date(parts, today=today)
    except ValueError:
        return None


def format_line(occurrence: Occurrence, day_start: datetime, context: RequestContext) -> str:
    title = escape_markdown(occurrence.title)
    if occurrence.all_day:
        return f"- **All day**: {title}"
    if occurrence.start < day_start:
        return f"- **From the day before**: {title}"

    clock_format = "%H:%M" if context.uses_24_hour_clock else "%-I:%M %p"
    return f"- **{occurrence.start.astimezone(context.time_zone):{clock_format}}**: {title}"

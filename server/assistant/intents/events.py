import re

from assistant.intents.frames import Slots
from assistant.intents.subjects import format_title, is_complete_subject, split_trailing_time
from assistant.intents.time_resolver import resolve_time
from assistant.types import RequestContext
from llm.types import ToolCall

# "Add" and "schedule" also start requests for things that are not events.
OTHER_OBJECT_PATTERN = re.compile(
    r"\b(?:alarms?|timers?|lists?|calendar|agenda|schedule|e-?mails?|messages?|texts?|to|on$|off$)\b",
    re.IGNORECASE,
)


def resolve_event(slots: Slots, context: RequestContext) -> ToolCall | None:
    subject, trailing_time_text = split_trailing_time(slots.get("subject", "Event"))
    if not is_complete_subject(subject) or OTHER_OBJECT_PATTERN.search(subject):
        return None

    time_text = f"{trailing_time_text} {slots.get('when', '')}".strip()
    start_time = resolve_time(time_text, now=context.local_time)
    if start_time is None or not start_time.has_time_of_day:
        return None

    return ToolCall(
        name="create_event",
        arguments={
            "title": format_title(subject),
            "start": start_time.start.isoformat(),
            "recurrence": start_time.recurrence,
        },
    )

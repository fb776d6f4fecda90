import re

from assistant.intents.durations import parse_delay, parse_duration
from assistant.intents.frames import Slots
from assistant.intents.subjects import format_title, is_complete_subject, split_trailing_time
from assistant.intents.time_resolver import ResolvedTime, add_elapsed_time, resolve_time
from assistant.types import RequestContext
from llm.types import ToolCall

FOR_PREFIX_PATTERN = re.compile("^for ", re.IGNORECASE)


def resolve_reminder(slots: Slots, context: RequestContext) -> ToolCall | None:
    return resolve_due_item(slots, context, default_text="Reminder", is_alarm=False)


def resolve_topic_reminder(slots: Slots, context: RequestContext) -> ToolCall | None:
    _, trailing_time_text = split_trailing_time(slots["subject"])
    # In "remind me at 8 about the exam on Monday", the two times are not one.
    if "when" in slots and trailing_time_text:
        return None
    return resolve_reminder(slots, context)


def resolve_alarm(slots: Slots, context: RequestContext) -> ToolCall | None:
    return resolve_due_item(slots, context, default_text="Alarm", is_alarm=True)


def resolve_timer(slots: Slots, context: RequestContext) -> ToolCall | None:
    duration = parse_duration(slots["duration"])
    if duration is None:
        return None

    due_time = ResolvedTime(start=add_elapsed_time(context.local_time, duration))
    return build_tool_call("Timer", due_time, is_alarm=True)


def resolve_due_item(
    slots: Slots, context: RequestContext, *, default_text: str, is_alarm: bool
) -> ToolCall | None:
    subject, trailing_time_text = split_trailing_time(slots.get("subject", default_text))
    # In "buy a cake for Saturday", Saturday belongs to the cake.
    if not is_complete_subject(subject) or FOR_PREFIX_PATTERN.match(trailing_time_text):
        return None

    time_text = f"{slots.get('when', '')} {trailing_time_text}".strip()
    # "An alarm for 20 minutes" rings in 20 minutes.
    delay_text = FOR_PREFIX_PATTERN.sub("in ", time_text)
    if parse_delay(delay_text):
        time_text = delay_text

    due_time = resolve_time(time_text, now=context.local_time, is_alarm=is_alarm)
    needs_time_of_day = is_alarm or "subject" not in slots
    if due_time is None or (needs_time_of_day and not due_time.has_time_of_day):
        return None
    return build_tool_call(format_title(subject), due_time, is_alarm=is_alarm)


def build_tool_call(text: str, due_time: ResolvedTime, *, is_alarm: bool = False) -> ToolCall:
    return ToolCall(
        name="set_reminder",
        arguments={
            "text": text,
            "dueAt": due_time.start.isoformat(),
            "recurrence": due_time.recurrence,
            "isAlarm": is_alarm,
        },
    )

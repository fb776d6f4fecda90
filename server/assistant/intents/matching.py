from collections.abc import Callable
from functools import partial

from assistant.intents.agenda import answer_agenda_question
from assistant.intents.calls import resolve_call, resolve_dial
from assistant.intents.devices import resolve_brightness, resolve_device_command
from assistant.intents.events import resolve_event
from assistant.intents.frames import Slots, recognize_frames
from assistant.intents.reminders import (
    resolve_alarm,
    resolve_reminder,
    resolve_timer,
    resolve_topic_reminder,
)
from assistant.types import RequestContext
from llm.types import ToolCall

# A resolver returns None unless it accounts for every word in its slots.
Resolver = Callable[[Slots, RequestContext], ToolCall | str | None]

RESOLVERS_BY_INTENT_NAME: dict[str, Resolver] = {
    "reminder": resolve_reminder,
    "topic_reminder": resolve_topic_reminder,
    "alarm": resolve_alarm,
    "timer": resolve_timer,
    "event": resolve_event,
    "agenda": answer_agenda_question,
    "call": resolve_call,
    "dial": resolve_dial,
    "set_brightness": resolve_brightness,
    **{
        command: partial(resolve_device_command, command=command)
        for command in ("turn_on", "turn_off", "open", "close")
    },
}


def match_intent(*, text: str, context: RequestContext) -> ToolCall | str | None:
    """Return the tool call or finished answer for `text`, or None if it needs the LLM."""
    for frame in recognize_frames(text):
        if result := RESOLVERS_BY_INTENT_NAME[frame.intent_name](frame.slots, context):
            return result
    return None

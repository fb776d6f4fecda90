import re

from assistant.intents.frames import Slots
from assistant.intents.time_spelling import normalize_numbers
from assistant.types import RequestContext
from llm.types import ToolCall
from smart_home.matching import DeviceQuery, MatchKind, match_devices
from smart_home.names import get_terms
from smart_home.types import MAX_BRIGHTNESS

QUANTIFIER_PATTERN = re.compile(r"^(?:all(?: of)?|each(?: and every)?|every(?: single)?) ")
HOME = r"(?:(?:the|my|our) )?(?:(?:whole|entire) )?(?:house|home|apartment|flat)"
EVERY_ROOM = rf"(?:every|each|all(?: the)?) (?:room|area)s?(?: in {HOME})?"
WHOLE_HOME_PATTERN = re.compile(
    rf" (?:everywhere|all over|(?:in|across|throughout) (?:{HOME}|{EVERY_ROOM}))$"
)
# A phone does not know which room it is in.
CURRENT_ROOM_PATTERN = re.compile(r"\b(?:here|(?:the|this|that|my|our) room)$")

LEVEL_PATTERN = re.compile(
    r"(?P<percent>100|\d\d?) ?(?:%|percent|per cent)"
    r"|(?:the )?(?:(?P<maximum>max|maximum|highest|full)|min|minimum|lowest)"
)


def resolve_device_command(
    slots: Slots, context: RequestContext, *, command: str, brightness: int | None = None
) -> ToolCall | None:
    query = parse_device_query(slots)
    if query is None or not has_only_known_terms(query.name, context):
        return None

    match = match_devices(devices=context.devices, query=query, command=command)
    if match.is_approximate or match.kind not in (MatchKind.SELECTED, MatchKind.AMBIGUOUS):
        return None

    return ToolCall(
        name="device_command",
        arguments={
            "command": command,
            "name": query.name,
            "area": query.area,
            "all": query.is_all,
            "brightness": brightness,
        },
    )


def has_only_known_terms(name: str, context: RequestContext) -> bool:
    """Rule out an exact match for `name` without loading and searching the devices."""
    link = context.home_link
    return link is not None and get_terms(name) <= set(link.device_terms.split())


def resolve_brightness(slots: Slots, context: RequestContext) -> ToolCall | None:
    level_text = slots.get("level") or f"{slots['percent']}%"
    match = LEVEL_PATTERN.fullmatch(normalize_numbers(level_text))
    if match is None:
        return None

    percent = 100 if match["maximum"] else int(match["percent"] or 1)
    brightness = round(percent * MAX_BRIGHTNESS / 100)
    return resolve_device_command(slots, context, command="set_brightness", brightness=brightness)


def parse_device_query(slots: Slots) -> DeviceQuery | None:
    target = " in ".join(slots[name] for name in ("target", "area") if name in slots).lower()
    if CURRENT_ROOM_PATTERN.search(target):
        return None

    specific_target = WHOLE_HOME_PATTERN.sub("", QUANTIFIER_PATTERN.sub("", target))
    name, _, area = specific_target.partition(" in ")
    return DeviceQuery(name=name, area=area, is_all=specific_target != target)

"""The replies to a device_command tool call, as Markdown."""

from assistant.markdown import escape_markdown
from smart_home.capabilities import convert_to_percent
from smart_home.matching import DeviceMatch, DeviceQuery, MatchKind
from smart_home.names import split_name
from smart_home.types import Command, CommandName, Device

NO_DEVICES_ANSWER = "I can't see any devices yet. You can link your hub in the Smart Home tab."

_COMMAND_PHRASES: dict[str, str] = {
    CommandName.TURN_ON: "turn on {target}",
    CommandName.TURN_OFF: "turn off {target}",
    CommandName.SET_BRIGHTNESS: "set {target} to {percent}%",
    CommandName.OPEN: "open {target}",
    CommandName.CLOSE: "close {target}",
}


def describe_proposal(match: DeviceMatch, command: Command) -> str:
    if match.kind == MatchKind.SELECTED:
        return f"Shall I {_describe_command(command, match.devices)}?"
    if all(device.is_entrance for device in match.devices):
        return "I move doors and gates one at a time. Which do you mean?"
    return "Which do you mean?"


def describe_mismatch(match: DeviceMatch, query: DeviceQuery, command: Command) -> str:
    """Explain why `match` cannot become a card."""
    if match.kind == MatchKind.UNKNOWN_AREA and query.area:
        return f"I couldn't find a room called {_quote_text(query.area)}."
    if match.kind == MatchKind.UNKNOWN_AREA:
        area = " ".join(split_name(query.name)[:-1])
        return f"I couldn't find a room or device called {_quote_text(area)}."
    if match.kind == MatchKind.NOT_FOUND:
        target = _quote_text(query.name) if query.name else "a device for that"
        location = _quote_text(query.area) if query.area else "your home"
        return f"I couldn't find {target} in {location}."
    if match.kind == MatchKind.UNSUPPORTED:
        return f"I can't {_describe_command(command, match.devices)}. Try your hub's own app."
    return f"That fits {len(match.devices):,} devices. Which room do you mean?"


def _describe_command(command: Command, devices: list[Device]) -> str:
    is_single = len(devices) == 1
    return _COMMAND_PHRASES[command.name].format(
        target=escape_markdown(devices[0].name) if is_single else f"these {len(devices):,} devices",
        percent=convert_to_percent(command.brightness or 0),
    )


def _quote_text(text: str) -> str:
    return f'"{escape_markdown(text)}"'

"""Which commands a device accepts, and which state shows that it has carried one out."""

import re

from smart_home.types import MAX_BRIGHTNESS, Command, CommandName, Device, Domain

MAX_COMMAND_DEVICE_COUNT = 1000

# Bulbs store brightness in coarser steps than 1/255, so the value read back is rounded.
BRIGHTNESS_TOLERANCE = 3

_SWITCHABLE_DOMAINS = frozenset({Domain.LIGHT, Domain.SWITCH, Domain.FAN})

_DOMAINS_BY_COMMAND: dict[str, frozenset[str]] = {
    CommandName.TURN_ON: _SWITCHABLE_DOMAINS,
    CommandName.TURN_OFF: _SWITCHABLE_DOMAINS,
    CommandName.SET_BRIGHTNESS: frozenset({Domain.LIGHT}),
    CommandName.OPEN: frozenset({Domain.COVER}),
    CommandName.CLOSE: frozenset({Domain.COVER}),
}

# A cover takes longer to move than a request may last, so movement counts as success.
_TARGET_STATES_BY_COMMAND: dict[str, frozenset[str]] = {
    CommandName.TURN_ON: frozenset({"on"}),
    CommandName.TURN_OFF: frozenset({"off"}),
    CommandName.OPEN: frozenset({"open", "opening"}),
    CommandName.CLOSE: frozenset({"closed", "closing"}),
}

_ENTRANCE_DEVICE_CLASSES = frozenset({"garage", "door", "gate"})
_ENTRANCE_COVER_PATTERN = re.compile(r"\b(garage|door|gate)s?\b", re.IGNORECASE)
_ENTRANCE_SWITCH_PATTERN = re.compile(
    r"\b(garage door|gate)s?( opener| relay| switch)?( \d+)?$", re.IGNORECASE
)


def supports_command(device: Device, command_name: str) -> bool:
    if device.domain not in _DOMAINS_BY_COMMAND[command_name]:
        return False
    return device.is_dimmable is not False or command_name != CommandName.SET_BRIGHTNESS


def has_target_state(device: Device, command: Command) -> bool:
    if command.name != CommandName.SET_BRIGHTNESS:
        return device.state in _TARGET_STATES_BY_COMMAND[command.name]
    if not command.brightness:
        return device.state == "off" or (device.state == "on" and device.brightness == 0)
    if device.state != "on" or device.brightness is None:
        return False
    return abs(device.brightness - command.brightness) <= BRIGHTNESS_TOLERANCE


def is_entrance(*, name: str, domain: str, device_class: str | None) -> bool:
    """Detect a garage door, door or gate: by device class, or by name when there is none.

    Many openers are plain relays, so switches are checked by name too.
    """
    if domain == Domain.SWITCH:
        return _ENTRANCE_SWITCH_PATTERN.search(name) is not None
    if domain != Domain.COVER:
        return False
    if device_class:
        return device_class in _ENTRANCE_DEVICE_CLASSES
    return _ENTRANCE_COVER_PATTERN.search(name) is not None


def convert_to_percent(brightness: int) -> int:
    """Convert a brightness of 0 to 255; a light that is lit never reads as 0%."""
    return max(round(brightness * 100 / MAX_BRIGHTNESS), 1) if brightness else 0

from dataclasses import dataclass, field

from django.db import models

MAX_BRIGHTNESS = 255
UNAVAILABLE_STATE = "unavailable"


class Domain(models.TextChoices):
    LIGHT = "light"
    SWITCH = "switch"
    FAN = "fan"
    COVER = "cover"
    OTHER = "other"


class CommandName(models.TextChoices):
    TURN_ON = "turn_on"
    TURN_OFF = "turn_off"
    SET_BRIGHTNESS = "set_brightness"
    OPEN = "open"
    CLOSE = "close"


class CommandOutcome(models.TextChoices):
    DONE = "done"
    UNAVAILABLE = "unavailable"
    UNCHANGED = "unchanged"
    REFUSED = "refused"


class HubType(models.TextChoices):
    GENERIC = "generic"
    HOME_ASSISTANT = "home_assistant"


class LinkStatus(models.TextChoices):
    OK = "ok"
    UNREACHABLE = "unreachable"
    UNAUTHORIZED = "unauthorized"


# Not frozen: a request creates thousands, and a frozen dataclass is several times slower to create.
@dataclass(slots=True)
class Device:
    entity_id: str
    name: str
    domain: str
    state: str
    area: str | None = None
    brightness: int | None = None
    # None when the hub does not say whether the light can dim.
    is_dimmable: bool | None = None
    device_class: str | None = None
    unit: str | None = None
    # True for a garage door, door or gate, and for a group that contains one.
    is_entrance: bool = False
    aliases: list[str] = field(default_factory=list)
    area_aliases: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class Command:
    name: str
    brightness: int | None = None


@dataclass(frozen=True)
class CommandResult:
    """The outcome of a command for one device, with the state that the hub reported after it."""

    device: Device
    outcome: CommandOutcome

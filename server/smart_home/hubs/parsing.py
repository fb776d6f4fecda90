"""Reads values from a hub's JSON, which is untrusted: a value of the wrong type reads as absent."""

import re

from smart_home.types import MAX_BRIGHTNESS

JsonObject = dict[str, object]

MAX_TEXT_LENGTH = 80
MAX_ENTITY_ID_LENGTH = 255
MAX_ALIAS_COUNT = 10

# Whitespace, control characters and lone surrogates.
_SEPARATOR_PATTERN = re.compile("[\\s\x00-\x1f\x7f-\x9f\ud800-\udfff]+")


def read_object(value: object) -> JsonObject:
    return value if isinstance(value, dict) else {}


def read_objects(value: object) -> list[JsonObject]:
    return [item for item in value if isinstance(item, dict)] if isinstance(value, list) else []


def read_strings(value: object) -> list[str]:
    return [item for item in value if isinstance(item, str)] if isinstance(value, list) else []


def read_text(value: object) -> str | None:
    """Return a string or number as one line of bounded length."""
    if isinstance(value, bool) or not isinstance(value, str | int | float):
        return None
    return _SEPARATOR_PATTERN.sub(" ", str(value)[:MAX_TEXT_LENGTH]).strip() or None


def read_aliases(value: object) -> list[str]:
    return [alias for item in read_strings(value)[:MAX_ALIAS_COUNT] if (alias := read_text(item))]


def read_entity_id(value: object) -> str | None:
    """Return an id unchanged, because it is sent back to the hub."""
    if isinstance(value, str) and value.isprintable() and 0 < len(value) <= MAX_ENTITY_ID_LENGTH:
        return value
    return None


def read_brightness(value: object) -> int | None:
    if isinstance(value, bool) or not isinstance(value, int | float):
        return None
    return round(value) if 0 <= value <= MAX_BRIGHTNESS else None

"""Converts Home Assistant's state objects to devices."""

import re
from collections import defaultdict
from dataclasses import replace

from smart_home.capabilities import is_entrance
from smart_home.hubs.parsing import (
    JsonObject,
    read_brightness,
    read_entity_id,
    read_object,
    read_strings,
    read_text,
)
from smart_home.types import Device, Domain

_ENTITY_ID_PATTERN = re.compile(r"(?P<domain>[a-z0-9_]+)\.[a-z0-9_]+")

_CONTROLLABLE_DOMAINS = frozenset({"light", "switch", "fan", "cover"})
# Entities of the remaining domains, such as automations, updates and people, are not devices.
_READ_ONLY_DOMAINS = frozenset(
    {
        "alarm_control_panel",
        "binary_sensor",
        "climate",
        "humidifier",
        "lawn_mower",
        "lock",
        "media_player",
        "sensor",
        "siren",
        "vacuum",
        "valve",
        "water_heater",
    }
)
_DEVICE_DOMAINS = _CONTROLLABLE_DOMAINS | _READ_ONLY_DOMAINS

_NON_DIMMING_COLOR_MODES = frozenset({"onoff", "unknown"})
_CONTACT_SENSOR_CLASSES = frozenset({"door", "garage_door", "opening", "window"})
_CONTACT_SENSOR_STATES = {"on": "open", "off": "closed"}


def parse_states(states: list[JsonObject]) -> list[Device]:
    devices = [device for state in states if (device := _parse_state(state))]
    group_ids = _find_groups_with_entrance(states, devices)
    return [
        replace(device, is_entrance=True) if device.entity_id in group_ids else device
        for device in devices
    ]


def _parse_state(state: JsonObject) -> Device | None:
    entity_id = read_entity_id(state.get("entity_id")) or ""
    id_match = _ENTITY_ID_PATTERN.fullmatch(entity_id)
    if id_match is None or id_match["domain"] not in _DEVICE_DOMAINS:
        return None

    attributes = read_object(state.get("attributes"))
    name = read_text(attributes.get("friendly_name")) or _derive_name(entity_id)
    domain = id_match["domain"] if id_match["domain"] in _CONTROLLABLE_DOMAINS else Domain.OTHER
    device_class = read_text(attributes.get("device_class"))
    color_modes = set(read_strings(attributes.get("supported_color_modes")))

    state_text = read_text(state.get("state")) or "unknown"
    if id_match["domain"] == "binary_sensor" and device_class in _CONTACT_SENSOR_CLASSES:
        state_text = _CONTACT_SENSOR_STATES.get(state_text, state_text)

    return Device(
        entity_id=entity_id,
        name=name,
        domain=domain,
        state=state_text,
        brightness=read_brightness(attributes.get("brightness")),
        is_dimmable=bool(color_modes - _NON_DIMMING_COLOR_MODES),
        device_class=device_class,
        unit=read_text(attributes.get("unit_of_measurement")),
        is_entrance=is_entrance(name=name, domain=domain, device_class=device_class),
    )


def _derive_name(entity_id: str) -> str:
    return entity_id.partition(".")[2].replace("_", " ").capitalize()


def _find_groups_with_entrance(states: list[JsonObject], devices: list[Device]) -> set[str]:
    """Return the ids of the groups that contain an entrance, directly or through another group."""
    group_ids_by_member: defaultdict[str, set[str]] = defaultdict(set)
    for state in states:
        for member_id in read_strings(read_object(state.get("attributes")).get("entity_id")):
            group_ids_by_member[member_id].add(read_entity_id(state.get("entity_id")) or "")

    found_ids: set[str] = set()
    pending_ids = [device.entity_id for device in devices if device.is_entrance]
    while pending_ids:
        new_ids = group_ids_by_member[pending_ids.pop()] - found_ids
        found_ids |= new_ids
        pending_ids.extend(new_ids)
    return found_ids

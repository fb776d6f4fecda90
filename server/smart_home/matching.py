"""Resolves the words of a request to devices. It selects a device only when the words are clear."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from enum import Enum, auto

from rapidfuzz import fuzz

from smart_home.capabilities import supports_command
from smart_home.names import (
    get_all_terms,
    get_terms,
    get_type_terms,
    list_area_names,
    list_names,
    remove_plural_suffix,
    split_name,
)
from smart_home.types import Device

# "kitchen" scores 86 against "kitchin"; "bedroom" scores 67 against "bathroom".
MIN_SIMILARITY_SCORE = 82


@dataclass(frozen=True, kw_only=True)
class DeviceQuery:
    name: str = ""
    area: str = ""
    domain: str = ""
    is_all: bool = False


class MatchKind(Enum):
    SELECTED = auto()
    AMBIGUOUS = auto()
    UNSUPPORTED = auto()
    UNKNOWN_AREA = auto()
    NOT_FOUND = auto()


@dataclass(frozen=True)
class DeviceMatch:
    kind: MatchKind
    devices: list[Device] = field(default_factory=list)
    # True when the query is only a part of a name, or a different spelling of it.
    is_approximate: bool = False


def match_devices(*, devices: Sequence[Device], query: DeviceQuery, command: str) -> DeviceMatch:
    """Return the devices that `query` selects for `command`, the candidates, or why neither."""
    if query.area:
        devices = _filter_by_area(devices, query.area)
        if not devices:
            return DeviceMatch(MatchKind.UNKNOWN_AREA)

    capable_devices = [device for device in devices if supports_command(device, command)]
    if match := _match_query(capable_devices, query):
        return match

    incapable_devices = [device for device in devices if not supports_command(device, command)]
    match = _match_query(incapable_devices, query)
    if match and not match.is_approximate:
        return replace(match, kind=MatchKind.UNSUPPORTED)

    if not query.area and _starts_with_unknown_area(devices, query.name):
        return DeviceMatch(MatchKind.UNKNOWN_AREA)
    return DeviceMatch(MatchKind.NOT_FOUND)


def _filter_by_area(devices: Sequence[Device], area: str) -> list[Device]:
    area_key = "".join(split_name(area))
    area_names = {name for device in devices for name in list_area_names(device)}
    matching_names = {name for name in area_names if "".join(split_name(name)) == area_key}
    devices_in_area = [
        device for device in devices if not matching_names.isdisjoint(list_area_names(device))
    ]
    if devices_in_area or not area_key:
        return devices_in_area

    # Covers "bedroom" for "Guest bedroom", and homes that put the room in each device's name.
    return _find_by_terms(devices, get_terms(area))


def _match_query(devices: Sequence[Device], query: DeviceQuery) -> DeviceMatch | None:
    devices_in_domain = [device for device in devices if query.domain in ("", device.domain)]
    if not query.name:
        return _select_by_type(devices_in_domain, query) if devices_in_domain else None

    if match := _match_name(devices_in_domain, query):
        return match

    # The domain is the caller's guess: a lamp on a smart plug is a switch.
    return _match_name(devices, query) if query.domain else None


def _match_name(devices: Sequence[Device], query: DeviceQuery) -> DeviceMatch | None:
    """Try each reading of `query.name`, from the most specific to the least."""
    terms = get_terms(query.name)
    if not terms:
        return None

    named_devices = _find_by_full_name(devices, terms)
    if named_devices and not _is_group_request(query):
        return _select_by_name(named_devices, query)
    if typed_devices := _find_by_type_and_area(devices, terms):
        return _select_by_type(typed_devices, query)
    if named_devices:
        return _select_by_name(named_devices, query)

    similar_devices = _find_by_terms(devices, terms) or _find_by_spelling(devices, query.name)
    if similar_devices:
        return replace(_select_by_name(similar_devices, query), is_approximate=True)
    return None


def _find_by_terms(devices: Sequence[Device], terms: frozenset[str]) -> list[Device]:
    return [device for device in devices if terms <= get_all_terms(device)]


def _find_by_full_name(devices: Sequence[Device], terms: frozenset[str]) -> list[Device]:
    """Find "desk lamp", and failing that the same with its area or type: "office desk lamp"."""
    contained_devices = [
        device
        for device in devices
        if any(frozenset() < get_terms(name) <= terms for name in list_names(device))
    ]
    exact_devices = [
        device for device in contained_devices if terms in map(get_terms, list_names(device))
    ]
    return exact_devices or _find_by_terms(contained_devices, terms)


def _find_by_type_and_area(devices: Sequence[Device], terms: frozenset[str]) -> list[Device]:
    """Find "lights", "kitchen lights" and "kitchen"."""
    found_devices = []
    for device in devices:
        area_terms = terms - get_type_terms(device)
        area_names = list_area_names(device)
        if not area_terms or any(area_terms <= get_terms(name) <= terms for name in area_names):
            found_devices.append(device)
    return found_devices


def _find_by_spelling(devices: Sequence[Device], name: str) -> list[Device]:
    words = split_name(name)
    return [
        device
        for device in devices
        if any(_is_misspelling(words, split_name(candidate)) for candidate in list_names(device))
    ]


def _is_misspelling(words: tuple[str, ...], candidate_words: tuple[str, ...]) -> bool:
    # Only the differing words are compared: shared ones would make long names look alike.
    difference = "".join(word for word in words if word not in candidate_words)
    candidate_difference = "".join(word for word in candidate_words if word not in words)
    if fuzz.ratio(difference, candidate_difference) < MIN_SIMILARITY_SCORE:
        return False
    return _get_labels(words) == _get_labels(candidate_words)


def _get_labels(words: tuple[str, ...]) -> list[str]:
    """Return the numbers and single letters, which tell "Lamp 1" from "Lamp 2"."""
    return [word for word in words if word.isdigit() or len(word) == 1]


def _is_group_request(query: DeviceQuery) -> bool:
    last_words = split_name(query.name)[-1:]
    return query.is_all or any(remove_plural_suffix(word) != word for word in last_words)


def _select_by_name(devices: list[Device], query: DeviceQuery) -> DeviceMatch:
    if len(devices) == 1 and not query.is_all:
        return DeviceMatch(MatchKind.SELECTED, devices)
    if _is_group_request(query):
        return _select_group(devices, query)
    return DeviceMatch(MatchKind.AMBIGUOUS, devices)


def _select_by_type(devices: list[Device], query: DeviceQuery) -> DeviceMatch:
    # "Open the garage" may mean its door, so the door is not dropped as it is from a group.
    if not _is_group_request(query) and any(device.is_entrance for device in devices):
        return _select_by_name(devices, query)
    return _select_group(devices, query)


def _select_group(devices: list[Device], query: DeviceQuery) -> DeviceMatch:
    members = [device for device in devices if not device.is_entrance]
    if not members:
        return DeviceMatch(MatchKind.AMBIGUOUS, devices)

    areas = {device.area for device in members}
    is_one_area = len(areas) == 1 and (None not in areas or bool(query.area))
    is_clear = query.is_all or is_one_area or len(members) == 1
    return DeviceMatch(MatchKind.SELECTED if is_clear else MatchKind.AMBIGUOUS, members)


def _starts_with_unknown_area(devices: Sequence[Device], name: str) -> bool:
    """Detect "bathroom lights": words that no device has, followed by a type that one has."""
    *area_words, type_word = split_name(name) or ("",)
    type_term = remove_plural_suffix(type_word)
    if not area_words or not any(type_term in get_type_terms(device) for device in devices):
        return False
    return not _find_by_terms(devices, get_terms(" ".join(area_words)))

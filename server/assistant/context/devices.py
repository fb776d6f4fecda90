"""The smart home section of the prompt. Its size does not depend on the size of the home."""

import json
import re
from collections import Counter
from contextlib import suppress

from assistant.types import RequestContext
from smart_home.capabilities import convert_to_percent
from smart_home.errors import HubError, HubNotLinkedError
from smart_home.names import get_all_terms, remove_plural_suffix, split_words
from smart_home.selectors import find_link, list_devices
from smart_home.services.devices import refresh_devices
from smart_home.types import Device, Domain

MAX_LISTED_DEVICE_COUNT = 40
MAX_LISTED_ALIAS_COUNT = 3
MAX_HUB_WAIT_SECONDS = 3.0

NO_HUB_SECTION = "No smart home hub is linked. The user can link one in the Smart Home tab."
HUB_INTRODUCTION = (
    "A smart home hub is linked. Pass the user's words for a device or room to device_command, "
    "which searches the whole home."
)
CURRENT_STATES_NOTICE = "These states were just read from the hub."
STORED_STATES_NOTICE = (
    "These states date from {time:%Y-%m-%dT%H:%M} and may have changed. Say so if you report one."
)

_HOME_TERMS = frozenset({"home", "house", "device", "off", "open", "closed", "locked"})
_QUESTION_PATTERN = re.compile(
    r"\?|\b(is|are|was|were|did|has|have|what|which|how|check|status|state)\b", re.IGNORECASE
)


def describe_devices(context: RequestContext, *, text: str) -> str:
    """Describe the devices that the message `text` may be about.

    Call this outside any transaction: for a question, it reads the states from the hub first.
    """
    link = find_link(user=context.user)
    if link is None:
        return NO_HUB_SECTION

    terms = {remove_plural_suffix(word) for word in split_words(text)}
    shared_terms = terms & _HOME_TERMS.union(link.device_terms.split())
    if all(len(term) == 1 or term.isdigit() for term in shared_terms):
        return HUB_INTRODUCTION

    if _QUESTION_PATTERN.search(text):
        # After a failure, the stored states are listed with a notice of their age.
        with suppress(HubError, HubNotLinkedError, TimeoutError):
            link = refresh_devices(user=context.user, max_wait_seconds=MAX_HUB_WAIT_SECONDS)
            return _format_section(link.devices, terms, CURRENT_STATES_NOTICE)

    notice = STORED_STATES_NOTICE.format(time=link.devices_updated_at.astimezone(context.time_zone))
    return _format_section(list_devices(user=context.user), terms, notice)


def _format_section(devices: list[Device], terms: set[str], notice: str) -> str:
    ranked_devices = sorted(devices, key=lambda device: _get_relevance(device, terms), reverse=True)
    listed_devices = ranked_devices[:MAX_LISTED_DEVICE_COUNT]
    return "\n".join(
        [
            f"{HUB_INTRODUCTION} {notice}",
            f"In the whole home: {_count_active_devices(devices)}.",
            f"The {len(listed_devices)} most relevant of its {len(devices)} devices:",
            *map(_format_device, listed_devices),
        ]
    )


def _get_relevance(device: Device, terms: set[str]) -> tuple[int, bool, bool]:
    return (
        len(terms & get_all_terms(device)),
        device.domain != Domain.OTHER,
        device.state in terms,
    )


def _count_active_devices(devices: list[Device]) -> str:
    counts = Counter((device.domain, device.state) for device in devices)
    return (
        f"lights on {counts[Domain.LIGHT, 'on']}, switches on {counts[Domain.SWITCH, 'on']}, "
        f"fans on {counts[Domain.FAN, 'on']}, covers open {counts[Domain.COVER, 'open']}"
    )


def _format_device(device: Device) -> str:
    """Return one line of JSON, whose quoting keeps the hub's text apart from instructions."""
    fields = {
        "name": device.name,
        "aliases": device.aliases[:MAX_LISTED_ALIAS_COUNT],
        "area": device.area,
        "type": device.device_class or device.domain,
        "state": device.state,
        "unit": device.unit,
        "percent": device.state == "on" and convert_to_percent(device.brightness or 0),
    }
    return json.dumps({key: value for key, value in fields.items() if value}, ensure_ascii=False)

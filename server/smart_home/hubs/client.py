import re
from collections.abc import Iterable, Sequence
from typing import Protocol

from smart_home.types import Command, Device, Domain, HubType

# Bounds the stored list and the row in which the app caches it.
MAX_DEVICE_COUNT = 5000

_DOMAIN_RANKS = {domain: index for index, domain in enumerate(Domain.values)}
_NUMBER_PATTERN = re.compile(r"\d+")


class HubClient(Protocol):
    hub_type: HubType
    base_url: str

    async def fetch_devices(self) -> list[Device]:
        """Return the hub's devices, with their areas and aliases."""

    async def fetch_states(self, entity_ids: Sequence[str]) -> list[Device]:
        """Return the devices among `entity_ids` that exist; areas and aliases may be absent."""

    async def send_command(self, device: Device, command: Command) -> bool:
        """Return whether the hub accepted `command`, which does not prove that it took effect."""


def build_device_list(devices: Iterable[Device]) -> list[Device]:
    """Return unique devices in display order. Over the limit, read-only ones are dropped first."""
    unique_devices = {device.entity_id: device for device in devices}.values()
    ranked_devices = sorted(unique_devices, key=lambda device: device.domain == Domain.OTHER)
    return sorted(ranked_devices[:MAX_DEVICE_COUNT], key=_get_display_key)


def _get_display_key(device: Device) -> tuple[bool, str, int, str]:
    return (
        device.area is None,
        _get_natural_key(device.area or ""),
        _DOMAIN_RANKS[device.domain],
        _get_natural_key(device.name),
    )


def _get_natural_key(name: str) -> str:
    """Pad numbers, so that "Lamp 2" sorts before "Lamp 10"."""
    return _NUMBER_PATTERN.sub(lambda number: number[0].zfill(8), name.casefold())

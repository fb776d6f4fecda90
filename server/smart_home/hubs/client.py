from collections.abc import Iterable, Sequence
from typing import Protocol

from smart_home.types import Command, Device, Domain, HubType

# Bounds the stored list and the row in which the app caches it.
MAX_DEVICE_COUNT = 5000


class HubClient(Protocol):
    hub_type: HubType
    base_url: str

    async def fetch_devices(self) -> list[Device]:
        """Return the hub's devices, with their areas and aliases."""

    async def fetch_states(self, entity_ids: Sequence[str]) -> list[Device]:
        """Return the devices among `entity_ids` that exist; areas and aliases may be absent."""

    async def send_command(self, device: Device, command: Command) -> bool:
        """Return whether the hub accepted `command`, which does not prove that it took effect."""


def limit_devices(devices: Iterable[Device]) -> list[Device]:
    """Drop repeated ids and keep at most MAX_DEVICE_COUNT devices, controllable ones first."""
    unique_devices = {device.entity_id: device for device in devices}.values()
    ranked_devices = sorted(unique_devices, key=lambda device: device.domain == Domain.OTHER)
    return ranked_devices[:MAX_DEVICE_COUNT]

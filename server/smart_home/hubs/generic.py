"""The client for hubs that answer `GET /devices` and `POST /command`."""

from collections.abc import Sequence

from smart_home.capabilities import is_entrance
from smart_home.errors import InvalidHubResponseError
from smart_home.hubs.client import build_device_list
from smart_home.hubs.connection import HubConnection
from smart_home.hubs.parsing import (
    JsonObject,
    read_aliases,
    read_brightness,
    read_entity_id,
    read_objects,
    read_text,
)
from smart_home.types import Command, Device, Domain, HubType

_DOMAINS = frozenset(Domain.values)


class GenericHubClient:
    hub_type = HubType.GENERIC

    def __init__(self, connection: HubConnection, base_path: str) -> None:
        self.base_url = str(connection.url.copy_with(raw_path=base_path.encode()))
        self._connection = connection
        self._base_path = base_path

    async def fetch_devices(self) -> list[Device]:
        return build_device_list(_parse_devices(await self._fetch_rows()))

    async def fetch_states(self, entity_ids: Sequence[str]) -> list[Device]:
        requested_ids = set(entity_ids)
        rows = await self._fetch_rows()
        return _parse_devices(
            [row for row in rows if read_entity_id(row.get("entityId")) in requested_ids]
        )

    async def send_command(self, device: Device, command: Command) -> bool:
        body: JsonObject = {"entityId": device.entity_id, "command": command.name}
        if command.brightness is not None:
            body["brightness"] = command.brightness

        response = await self._connection.send_request("POST", f"{self._base_path}/command", body)
        return response.is_success

    async def _fetch_rows(self) -> list[JsonObject]:
        response = await self._connection.send_request("GET", f"{self._base_path}/devices")
        if not isinstance(response.body, list):
            raise InvalidHubResponseError("GET /devices did not return a JSON array")
        return read_objects(response.body)


def _parse_devices(rows: list[JsonObject]) -> list[Device]:
    return [device for row in rows if (device := _parse_device(row))]


def _parse_device(row: JsonObject) -> Device | None:
    entity_id = read_entity_id(row.get("entityId"))
    if entity_id is None:
        return None

    name = read_text(row.get("name")) or entity_id
    domain = read_text(row.get("domain")) or Domain.OTHER
    state = read_text(row.get("state")) or "unknown"
    brightness = read_brightness(row.get("brightness"))
    device_class = read_text(row.get("deviceClass"))

    return Device(
        entity_id=entity_id,
        name=name,
        domain=domain if domain in _DOMAINS else Domain.OTHER,
        state=state,
        area=read_text(row.get("area")),
        brightness=brightness,
        is_dimmable=domain == Domain.LIGHT and _infer_dimmable(state, brightness),
        device_class=device_class,
        unit=read_text(row.get("unit")),
        is_entrance=is_entrance(name=name, domain=domain, device_class=device_class),
        aliases=read_aliases(row.get("aliases")),
    )


def _infer_dimmable(state: str, brightness: int | None) -> bool | None:
    if brightness is not None:
        return True
    # Some hubs report a dimmable light's brightness only while it is on.
    return False if state == "on" else None

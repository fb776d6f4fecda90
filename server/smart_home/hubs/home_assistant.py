"""The client for Home Assistant's REST API."""

from collections.abc import Sequence

from smart_home.errors import InvalidHubResponseError
from smart_home.hubs.client import build_device_list
from smart_home.hubs.connection import HubConnection
from smart_home.hubs.home_assistant_registry import fetch_registry
from smart_home.hubs.home_assistant_states import parse_states
from smart_home.hubs.parsing import JsonObject, read_object, read_objects
from smart_home.types import Command, CommandName, Device, HubType

# `toggle` is never used: a command that outlives its timeout would undo the user's retry.
_SERVICES_BY_COMMAND: dict[str, str] = {
    CommandName.TURN_ON: "turn_on",
    CommandName.TURN_OFF: "turn_off",
    CommandName.SET_BRIGHTNESS: "turn_on",
    CommandName.OPEN: "open_cover",
    CommandName.CLOSE: "close_cover",
}


class HomeAssistantClient:
    hub_type = HubType.HOME_ASSISTANT

    def __init__(self, connection: HubConnection) -> None:
        # Home Assistant is always served from the root, so a pasted path is a dashboard's.
        self.base_url = str(connection.url.copy_with(raw_path=b""))
        self._connection = connection

    async def fetch_devices(self) -> list[Device]:
        devices = await self._fetch_all_states()
        registry = await fetch_registry(self._connection, [device.entity_id for device in devices])
        return build_device_list(
            registry.add_names(device) for device in devices if registry.is_visible(device)
        )

    async def fetch_states(self, entity_ids: Sequence[str]) -> list[Device]:
        if len(entity_ids) == 1:
            response = await self._connection.send_request("GET", f"/api/states/{entity_ids[0]}")
            return parse_states([read_object(response.body)])

        requested_ids = set(entity_ids)
        devices = await self._fetch_all_states()
        return [device for device in devices if device.entity_id in requested_ids]

    async def send_command(self, device: Device, command: Command) -> bool:
        # One call per entity, because one unsupported entity fails a whole `entity_id` list.
        body: JsonObject = {"entity_id": device.entity_id}
        if command.brightness is not None:
            body["brightness"] = command.brightness

        path = f"/api/services/{device.domain}/{_SERVICES_BY_COMMAND[command.name]}"
        response = await self._connection.send_request("POST", path, body)
        return response.is_success

    async def _fetch_all_states(self) -> list[Device]:
        response = await self._connection.send_request("GET", "/api/states")
        if not isinstance(response.body, list):
            raise InvalidHubResponseError("GET /api/states did not return a JSON array")
        return parse_states(read_objects(response.body))

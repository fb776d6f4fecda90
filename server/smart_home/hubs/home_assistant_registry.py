"""Reads areas, aliases and visibility over Home Assistant's WebSocket API.

The REST alternative, `POST /api/template`, is for administrators only and has no aliases.
"""

import json
from dataclasses import dataclass, replace
from itertools import count

from websockets.asyncio.client import ClientConnection
from websockets.exceptions import InvalidStatus

from smart_home.errors import HubUnauthorizedError, HubWebSocketError, InvalidHubResponseError
from smart_home.hubs.connection import HubConnection, parse_json
from smart_home.hubs.parsing import JsonObject, read_aliases, read_object, read_objects, read_text
from smart_home.types import Device


@dataclass(frozen=True)
class Registry:
    """Entries by id. A Home Assistant "device" is the hardware that owns several entities."""

    entities: JsonObject
    devices: JsonObject
    areas: JsonObject

    def is_visible(self, device: Device) -> bool:
        entity = read_object(self.entities.get(device.entity_id))
        return entity.get("hidden_by") is None and entity.get("entity_category") is None

    def add_names(self, device: Device) -> Device:
        """Return `device` with its aliases, its area and the area's aliases."""
        entity = read_object(self.entities.get(device.entity_id))
        hardware = _get_entry(self.devices, entity.get("device_id"))
        parent_hardware = _get_entry(self.devices, hardware.get("parent_device_id"))
        area_id = entity.get("area_id") or hardware.get("area_id") or parent_hardware.get("area_id")
        area = _get_entry(self.areas, area_id)

        return replace(
            device,
            aliases=read_aliases(entity.get("aliases")),
            area=read_text(area.get("name")),
            area_aliases=read_aliases(area.get("aliases")),
        )


class _Session:
    def __init__(self, websocket: ClientConnection) -> None:
        self._websocket = websocket
        self._message_ids = count(1)

    async def authenticate(self, token: str) -> None:
        await self._receive_message()
        reply = await self._send_message({"type": "auth", "access_token": token})
        if reply.get("type") == "auth_invalid":
            raise HubUnauthorizedError("the WebSocket API answered auth_invalid")

    async def run_command(self, command_type: str, **arguments: object) -> object:
        message = {"id": next(self._message_ids), "type": command_type, **arguments}
        reply = await self._send_message(message)
        if reply.get("success") is not True:
            raise InvalidHubResponseError(f"the WebSocket command {command_type} failed")
        return reply.get("result")

    async def _send_message(self, message: JsonObject) -> JsonObject:
        await self._websocket.send(json.dumps(message))
        return await self._receive_message()

    async def _receive_message(self) -> JsonObject:
        return read_object(parse_json(await self._websocket.recv()))


async def fetch_registry(connection: HubConnection, entity_ids: list[str]) -> Registry:
    try:
        async with connection.open_websocket("/api/websocket") as websocket:
            session = _Session(websocket)
            await session.authenticate(connection.token)
            areas = await session.run_command("config/area_registry/list")
            devices = await session.run_command("config/device_registry/list")
            entities = await session.run_command(
                "config/entity_registry/get_entries", entity_ids=entity_ids
            )
    except InvalidStatus as error:
        raise HubWebSocketError(
            f"the WebSocket upgrade was answered with status {error.response.status_code}"
        ) from error

    return Registry(
        entities=read_object(entities),
        devices=_index_entries(devices, "id"),
        areas=_index_entries(areas, "area_id"),
    )


def _index_entries(entries: object, id_key: str) -> JsonObject:
    return {
        entry_id: entry
        for entry in read_objects(entries)
        if isinstance(entry_id := entry.get(id_key), str)
    }


def _get_entry(entries: JsonObject, entry_id: object) -> JsonObject:
    return read_object(entries.get(entry_id)) if isinstance(entry_id, str) else {}

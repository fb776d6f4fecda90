"""Complete exchanges with a hub. Each has one timeout, and none touches the database."""

import asyncio
import re
import time
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field, replace
from itertools import compress

from smart_home.capabilities import has_target_state
from smart_home.errors import InvalidHubResponseError
from smart_home.hubs.client import HubClient
from smart_home.hubs.connection import HubConnection, open_hub_connection
from smart_home.hubs.generic import GenericHubClient
from smart_home.hubs.home_assistant import HomeAssistantClient
from smart_home.types import (
    UNAVAILABLE_STATE,
    Command,
    CommandOutcome,
    CommandResult,
    Device,
    HubType,
)

READ_BACK_TIMEOUT_SECONDS = 2.0
READ_BACK_INTERVAL_SECONDS = 0.25

_ENDPOINT_SUFFIX_PATTERN = re.compile(r"/(devices|command)$")


@dataclass(frozen=True, kw_only=True)
class Hub:
    hub_type: str
    base_url: str = field(repr=False)
    token: str = field(repr=False)


async def discover_hub(*, address: str, token: str) -> tuple[Hub, list[Device]]:
    """Find the kind of hub and its base URL from a pasted `address`, and fetch its devices."""
    async with open_hub_connection(base_url=address, token=token) as connection:
        for client in _list_candidate_clients(connection):
            # Any other error, a refused token above all, ends the search.
            with suppress(InvalidHubResponseError):
                devices = await client.fetch_devices()
                return Hub(hub_type=client.hub_type, base_url=client.base_url, token=token), devices

    raise InvalidHubResponseError("neither GET /devices nor GET /api/states returned a device list")


async def fetch_devices(hub: Hub) -> list[Device]:
    async with _open_client(hub) as client:
        return await client.fetch_devices()


async def run_command(hub: Hub, devices: Sequence[Device], command: Command) -> list[CommandResult]:
    """Send `command` to each device, and judge each by the state that the hub then reports."""
    async with _open_client(hub) as client:
        accepted_devices = await _send_commands(client, devices, command)
        reported_devices = await _wait_for_target_states(client, accepted_devices, command)

    results_by_id = {
        device.entity_id: CommandResult(device, _get_outcome(device, command))
        for device in reported_devices
    }
    return [
        results_by_id.get(device.entity_id, CommandResult(device, CommandOutcome.REFUSED))
        for device in devices
    ]


def _get_base_path(connection: HubConnection) -> str:
    return connection.url.raw_path.decode().rstrip("/")


def _list_candidate_clients(connection: HubConnection) -> list[HubClient]:
    """List a generic hub under the pasted path, one at the root, and then Home Assistant."""
    pasted_path = _ENDPOINT_SUFFIX_PATTERN.sub("", _get_base_path(connection))
    base_paths = dict.fromkeys([pasted_path, pasted_path.removesuffix("/api"), ""])
    generic_clients = [GenericHubClient(connection, base_path) for base_path in base_paths]
    return [*generic_clients, HomeAssistantClient(connection)]


@asynccontextmanager
async def _open_client(hub: Hub) -> AsyncIterator[HubClient]:
    async with open_hub_connection(base_url=hub.base_url, token=hub.token) as connection:
        if hub.hub_type == HubType.HOME_ASSISTANT:
            yield HomeAssistantClient(connection)
        else:
            yield GenericHubClient(connection, _get_base_path(connection))


async def _send_commands(
    client: HubClient, devices: Sequence[Device], command: Command
) -> list[Device]:
    """Return the devices for which the hub accepted `command`."""
    # The first request goes alone: Home Assistant counts every 401 toward an IP ban.
    first_acceptance = await client.send_command(devices[0], command)
    other_acceptances = await asyncio.gather(
        *(client.send_command(device, command) for device in devices[1:])
    )
    return list(compress(devices, [first_acceptance, *other_acceptances]))


async def _wait_for_target_states(
    client: HubClient, devices: Sequence[Device], command: Command
) -> list[Device]:
    """Poll, because many devices report their new state only after the hub has answered."""
    if not devices:
        return []

    deadline = time.monotonic() + READ_BACK_TIMEOUT_SECONDS
    while True:
        reported_devices = await _read_states(client, devices)
        outcomes = {_get_outcome(device, command) for device in reported_devices}
        if CommandOutcome.UNCHANGED not in outcomes or time.monotonic() >= deadline:
            return reported_devices
        await asyncio.sleep(READ_BACK_INTERVAL_SECONDS)


async def _read_states(client: HubClient, devices: Sequence[Device]) -> list[Device]:
    reports = await client.fetch_states([device.entity_id for device in devices])
    reports_by_id = {report.entity_id: report for report in reports}
    return [_apply_report(device, reports_by_id.get(device.entity_id)) for device in devices]


def _apply_report(device: Device, report: Device | None) -> Device:
    if report is None:
        return replace(device, state=UNAVAILABLE_STATE, brightness=None)
    return replace(
        device,
        state=report.state,
        brightness=report.brightness,
        is_dimmable=report.is_dimmable if device.is_dimmable is None else device.is_dimmable,
    )


def _get_outcome(device: Device, command: Command) -> CommandOutcome:
    if has_target_state(device, command):
        return CommandOutcome.DONE
    if device.state == UNAVAILABLE_STATE:
        return CommandOutcome.UNAVAILABLE
    return CommandOutcome.UNCHANGED

"""Contract tests against a real Home Assistant, set up as docs/smart-home.md describes.

The file name has no `test_` prefix, so only `npm run test:home-assistant` collects it.
"""

import asyncio
from dataclasses import replace

import pytest

from smart_home.errors import HubUnauthorizedError
from smart_home.hubs.operations import discover_hub, fetch_devices, run_command
from smart_home.types import Command, CommandName, CommandOutcome, Domain, HubType

TURN_ON = Command(CommandName.TURN_ON)
TURN_OFF = Command(CommandName.TURN_OFF)
OPEN = Command(CommandName.OPEN)
CLOSE = Command(CommandName.CLOSE)
MOVING_STATES = ("opening", "closing")


async def fetch_device(hub, entity_id):
    return {device.entity_id: device for device in await fetch_devices(hub)}.get(entity_id)


async def send_command(hub, entity_id, command):
    (result,) = await run_command(hub, [await fetch_device(hub, entity_id)], command)
    return result


async def wait_until_stationary(hub, entity_id):
    async with asyncio.timeout(30):
        while (cover := await fetch_device(hub, entity_id)).state in MOVING_STATES:  # noqa: ASYNC110
            await asyncio.sleep(0.5)
    return cover


@pytest.mark.parametrize("path", ["", "/", "/api", "/api/", "/lovelace/0", "/profile/security?a=1"])
async def test_hub_is_discovered_from_a_pasted_address(hub_url, hub_token, path):
    hub, _devices = await discover_hub(address=f" {hub_url}{path} ", token=hub_token)

    assert (hub.hub_type, hub.base_url) == (HubType.HOME_ASSISTANT, hub_url)


async def test_wrong_token_is_unauthorized(hub_url):
    with pytest.raises(HubUnauthorizedError):
        await discover_hub(address=hub_url, token="wrong-token")


async def test_entity_inherits_the_area_of_its_device(hub):
    device = await fetch_device(hub, "light.bed_light")

    assert (device.area, device.area_aliases) == ("Bedroom", ["Sleeping room"])


async def test_entity_has_its_aliases(hub):
    assert (await fetch_device(hub, "light.bed_light")).aliases == ["Reading lamp"]


async def test_hidden_entity_is_dropped(hub):
    assert await fetch_device(hub, "switch.ac") is None


@pytest.mark.parametrize(
    ("entity_id", "expected"), [("light.bed_light", True), ("light.porch", False)]
)
async def test_light_reports_whether_it_dims(hub, entity_id, expected):
    assert (await fetch_device(hub, entity_id)).is_dimmable is expected


@pytest.mark.parametrize(
    ("entity_id", "expected"),
    [("cover.garage_door", True), ("cover.all_covers", True), ("cover.hall_window", False)],
)
async def test_garage_door_and_its_group_are_entrances(hub, entity_id, expected):
    assert (await fetch_device(hub, entity_id)).is_entrance is expected


async def test_sensor_is_read_only_and_has_a_unit(hub):
    device = await fetch_device(hub, "sensor.outside_humidity")

    assert (device.domain, device.unit) == (Domain.OTHER, "%")


@pytest.mark.parametrize(
    "entity_id", ["light.bed_light", "switch.decorative_lights", "fan.living_room_fan"]
)
async def test_device_turns_on_and_off(hub, entity_id):
    results = [await send_command(hub, entity_id, command) for command in (TURN_ON, TURN_OFF)]

    assert [result.device.state for result in results] == ["on", "off"]


async def test_brightness_is_read_back(hub):
    await send_command(hub, "light.bed_light", TURN_OFF)

    result = await send_command(hub, "light.bed_light", Command(CommandName.SET_BRIGHTNESS, 77))

    assert (result.outcome, result.device.brightness) == (CommandOutcome.DONE, 77)


async def test_zero_brightness_turns_the_light_off(hub):
    await send_command(hub, "light.bed_light", TURN_ON)

    result = await send_command(hub, "light.bed_light", Command(CommandName.SET_BRIGHTNESS, 0))

    assert (result.outcome, result.device.state) == (CommandOutcome.DONE, "off")


async def test_cover_opens_and_closes(hub):
    results = [await send_command(hub, "cover.garage_door", command) for command in (OPEN, CLOSE)]

    assert [result.device.state for result in results] == ["open", "closed"]


async def test_slow_cover_is_done_once_it_moves(hub):
    cover = await wait_until_stationary(hub, "cover.living_room_window")
    command = OPEN if cover.state == "closed" else CLOSE

    result = await send_command(hub, cover.entity_id, command)

    assert result.outcome == CommandOutcome.DONE
    assert result.device.state in MOVING_STATES


async def test_group_command_reports_an_unavailable_device(hub):
    devices = [await fetch_device(hub, "light.bed_light"), await fetch_device(hub, "switch.heater")]

    results = await run_command(hub, devices, TURN_ON)

    assert [result.outcome for result in results] == ["done", "unavailable"]


async def test_removed_entity_is_unavailable(hub):
    device = replace(await fetch_device(hub, "light.bed_light"), entity_id="light.removed")

    (result,) = await run_command(hub, [device], TURN_ON)

    assert result.outcome == CommandOutcome.UNAVAILABLE


async def test_cover_that_only_tilts_refuses_to_open(hub):
    result = await send_command(hub, "cover.pergola_roof", Command(CommandName.OPEN))

    assert result.outcome == CommandOutcome.REFUSED

import pytest

from core.changes import Resource
from smart_home.hubs import operations
from smart_home.models import HomeLink
from smart_home.tests.factories import HomeLinkFactory, build_device
from smart_home.tests.fake_hub import respond_with
from smart_home.types import Domain

LAMP = build_device(name="Lamp", brightness=0, is_dimmable=True)
PORCH = build_device(name="Porch", is_dimmable=False)
HEATER = build_device(name="Heater", domain=Domain.SWITCH, state="unavailable")
BLIND = build_device(name="Blind", domain=Domain.COVER, state="closed")
GATE = build_device(name="Gate", domain=Domain.COVER, state="closed", is_entrance=True)
SENSOR = build_device(name="Temperature", domain=Domain.OTHER, state="21")


def post_command(api_client, devices, command="turn_on", **fields):
    entity_ids = [device.entity_id for device in devices]
    return api_client.post("/home/command", {"entityIds": entity_ids, "command": command, **fields})


def get_outcomes(response):
    return [result["outcome"] for result in response.json()]


def test_command_stores_the_state_read_back(api_client, link_devices):
    link_devices(LAMP)

    response = post_command(api_client, [LAMP])

    assert get_outcomes(response) == ["done"]
    assert HomeLink.objects.get().devices[0].state == "on"


def test_command_publishes_the_devices(api_client, link_devices, published_changes):
    link_devices(LAMP)

    post_command(api_client, [LAMP])

    assert [change.resource for change in published_changes] == [Resource.DEVICES]


def test_set_brightness_reaches_the_hub(api_client, fake_hub, link_devices):
    link_devices(LAMP)

    post_command(api_client, [LAMP], "set_brightness", brightness=77)

    assert fake_hub.commands == [
        {"entityId": LAMP.entity_id, "command": "set_brightness", "brightness": 77}
    ]


@pytest.mark.parametrize("brightness", [None, -1, 256])
def test_set_brightness_rejects_an_invalid_brightness(api_client, link_devices, brightness):
    link_devices(LAMP)

    response = post_command(api_client, [LAMP], "set_brightness", brightness=brightness)

    assert "brightness" in response.json()["fieldErrors"]


def test_moving_cover_counts_as_done(api_client, link_devices):
    link_devices(BLIND)

    (result,) = post_command(api_client, [BLIND], "open").json()

    assert (result["outcome"], result["device"]["state"]) == ("done", "opening")


def test_group_command_reports_each_device(api_client, link_devices):
    link_devices(LAMP, HEATER)

    assert get_outcomes(post_command(api_client, [LAMP, HEATER])) == ["done", "unavailable"]


def test_refusal_for_one_device_does_not_stop_the_others(api_client, fake_hub, link_devices):
    link_devices(LAMP, PORCH)
    del fake_hub.rows[LAMP.entity_id]

    assert get_outcomes(post_command(api_client, [LAMP, PORCH])) == ["refused", "done"]


def test_accepted_command_without_effect_is_unchanged(
    api_client, fake_hub, link_devices, monkeypatch
):
    link_devices(LAMP)
    monkeypatch.setattr(operations, "READ_BACK_TIMEOUT_SECONDS", 0)
    fake_hub.routes["/command"] = respond_with(text="{}")

    assert get_outcomes(post_command(api_client, [LAMP])) == ["unchanged"]


def test_state_that_is_reported_late_counts_as_done(api_client, fake_hub, link_devices):
    async def list_devices_then_turn_on(request):
        response = await fake_hub.list_devices(request)
        fake_hub.rows[LAMP.entity_id]["state"] = "on"
        return response

    link_devices(LAMP)
    fake_hub.routes = {"/command": respond_with(text="{}"), "/devices": list_devices_then_turn_on}

    assert get_outcomes(post_command(api_client, [LAMP])) == ["done"]


def test_group_command_sends_a_revoked_token_only_once(api_client, fake_hub, link_devices):
    link_devices(LAMP, PORCH, token="revoked-token")

    response = post_command(api_client, [LAMP, PORCH])

    assert response.json()["code"] == "hub_unauthorized"
    assert len(fake_hub.requests) == 1


def test_repeated_id_is_sent_once(api_client, fake_hub, link_devices):
    link_devices(LAMP)

    post_command(api_client, [LAMP, LAMP])

    assert len(fake_hub.commands) == 1


def test_command_returns_404_for_the_device_of_another_user(api_client, fake_hub, link_devices):
    link_devices(LAMP)
    HomeLinkFactory(devices=[PORCH])

    assert post_command(api_client, [PORCH]).status_code == 404
    assert fake_hub.requests == []


@pytest.mark.parametrize(
    ("device", "command"),
    [(SENSOR, "turn_on"), (BLIND, "turn_on"), (LAMP, "open"), (PORCH, "set_brightness")],
)
def test_unsupported_command_is_refused(api_client, link_devices, device, command):
    link_devices(device)

    response = post_command(api_client, [device], command, brightness=10)

    assert response.json()["code"] == "device_command_unsupported"


def test_gate_is_refused_in_a_group(api_client, fake_hub, link_devices):
    link_devices(BLIND, GATE)

    response = post_command(api_client, [BLIND, GATE], "open")

    assert response.json()["code"] == "device_entrance_in_group"
    assert fake_hub.requests == []

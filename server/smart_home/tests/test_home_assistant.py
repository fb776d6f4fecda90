"""Cases that the demo home of the contract tests does not contain."""

import json

import pytest
from aiohttp import web

from smart_home.hubs.home_assistant_registry import Registry
from smart_home.hubs.home_assistant_states import parse_states
from smart_home.models import HomeLink
from smart_home.tests.factories import HUB_TOKEN, build_device
from smart_home.tests.fake_hub import respond_with

LAMP = build_device(name="Lamp")


def build_state(state_entity_id, state="off", **attributes):
    return {"entity_id": state_entity_id, "state": state, "attributes": attributes}


def build_registry(entity):
    return Registry(
        entities={LAMP.entity_id: entity},
        devices={"bulb": {"area_id": "hall"}, "channel": {"parent_device_id": "bulb"}},
        areas={"hall": {"name": "Hall"}, "study": {"name": "Study"}},
    )


def reply_over_websocket(*replies):
    async def send_replies(request):
        websocket = web.WebSocketResponse()
        await websocket.prepare(request)
        for reply in ({"type": "auth_required"}, *replies):
            await websocket.send_json(reply)
            await websocket.receive()
        return websocket

    return send_replies


@pytest.fixture
def link_home_assistant(api_client, fake_hub):
    def put_link(websocket_route):
        fake_hub.routes = {
            "/api/states": respond_with(text=json.dumps([build_state(LAMP.entity_id)])),
            "/api/websocket": websocket_route,
        }
        return api_client.put("/home/link", {"baseUrl": fake_hub.url, "token": HUB_TOKEN})

    return put_link


def test_link_reads_areas_over_the_websocket(link_home_assistant):
    link_home_assistant(
        reply_over_websocket(
            {"type": "auth_ok"},
            {"success": True, "result": [{"area_id": "hall", "name": "Hall"}]},
            {"success": True, "result": []},
            {"success": True, "result": {LAMP.entity_id: {"area_id": "hall"}}},
        )
    )

    assert HomeLink.objects.get().devices[0].area == "Hall"


def test_link_reports_a_token_that_the_websocket_refuses(link_home_assistant):
    response = link_home_assistant(reply_over_websocket({"type": "auth_invalid"}))

    assert response.json()["code"] == "hub_unauthorized"


def test_link_reports_a_proxy_without_websocket_support(link_home_assistant):
    response = link_home_assistant(respond_with(status=400))

    assert response.json()["code"] == "hub_websocket_refused"


@pytest.mark.parametrize("entity_id", ["automation.wake_up", "person.sam", "light.a/../b", "all"])
def test_entity_that_is_not_a_device_is_dropped(entity_id):
    assert parse_states([build_state(entity_id)]) == []


def test_entity_without_a_friendly_name_is_named_after_its_id():
    assert parse_states([build_state("light.desk_lamp")])[0].name == "Desk lamp"


def test_door_sensor_reads_as_open():
    (device,) = parse_states([build_state("binary_sensor.front", "on", device_class="door")])

    assert device.state == "open"


def test_nested_group_with_a_garage_door_is_an_entrance():
    devices = parse_states(
        [
            build_state("cover.everything", entity_id=["cover.outside", "cover.blind"]),
            build_state("cover.outside", entity_id=["cover.bay", "cover.everything"]),
            build_state("cover.bay", device_class="garage"),
            build_state("cover.blind", device_class="blind"),
        ]
    )

    assert [device.is_entrance for device in devices] == [True, True, True, False]


@pytest.mark.parametrize(
    ("entity", "expected_area"),
    [
        ({"area_id": "study", "device_id": "bulb"}, "Study"),
        ({"area_id": None, "device_id": "bulb"}, "Hall"),
        ({"area_id": None, "device_id": "channel"}, "Hall"),
        (None, None),
    ],
)
def test_area_comes_from_the_entity_then_its_device_then_the_parent(entity, expected_area):
    assert build_registry(entity).add_names(LAMP).area == expected_area


def test_null_alias_is_dropped():
    registry = build_registry({"aliases": [None, "Reading lamp"]})

    assert registry.add_names(LAMP).aliases == ["Reading lamp"]


@pytest.mark.parametrize(
    ("entity", "expected"),
    [({"hidden_by": "user"}, False), ({"entity_category": "config"}, False), (None, True)],
)
def test_is_visible(entity, expected):
    assert build_registry(entity).is_visible(LAMP) is expected

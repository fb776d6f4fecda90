import json

import pytest
from aiohttp import web
from channels.db import database_sync_to_async

from smart_home.hubs import client, connection
from smart_home.models import HomeLink
from smart_home.services.devices import send_device_command
from smart_home.services.links import unlink_hub
from smart_home.tests.factories import HomeLinkFactory, build_device
from smart_home.tests.fake_hub import never_respond, respond_with
from smart_home.types import Command, CommandName, Domain, LinkStatus


def refresh_devices(api_client):
    return api_client.post("/home/devices/refresh").json()


def test_list_devices_returns_the_stored_devices(api_client, user):
    device = build_device(area="Hall", name="Lamp", state="on", brightness=128, is_dimmable=True)
    HomeLinkFactory(user=user, devices=[device])

    assert api_client.get("/home/devices").json()["devices"] == [
        {
            "entityId": "light.hall_lamp",
            "name": "Lamp",
            "domain": "light",
            "area": "Hall",
            "state": "on",
            "brightness": 128,
            "isDimmable": True,
            "isEntrance": False,
            "unit": None,
        }
    ]


def test_list_devices_returns_404_when_only_another_user_has_a_link(api_client):
    HomeLinkFactory(devices=[build_device()])

    response = api_client.get("/home/devices")

    assert (response.status_code, response.json()["code"]) == (404, "hub_not_linked")


def test_refresh_stores_the_current_state(api_client, fake_hub, link_devices):
    device = build_device(state="off")
    link_devices(device)
    fake_hub.rows[device.entity_id]["state"] = "on"

    refresh_devices(api_client)

    assert HomeLink.objects.get().devices[0].state == "on"


def test_refresh_drops_a_device_that_the_hub_no_longer_has(api_client, fake_hub, link_devices):
    link_devices(build_device())
    fake_hub.rows.clear()

    assert refresh_devices(api_client)["devices"] == []


def test_refresh_without_a_change_publishes_nothing(api_client, link_devices, published_changes):
    link_devices(build_device())

    refresh_devices(api_client)

    assert published_changes == []


def test_refresh_sanitises_malformed_rows(api_client, fake_hub, link_devices):
    link_devices()
    row = {"entityId": "a", "name": "Lamp\x00\n\ud800 1", "domain": [], "brightness": float("nan")}
    fake_hub.routes["/devices"] = respond_with(text=json.dumps([row, 7, {"name": "No id"}]))

    (device,) = refresh_devices(api_client)["devices"]

    assert (device["name"], device["domain"], device["brightness"]) == ("Lamp 1", "other", None)


def test_refresh_orders_areas_naturally_and_no_area_last(api_client, link_devices):
    link_devices(*(build_device(area=area) for area in (None, "Room 10", "room 2")))

    devices = refresh_devices(api_client)["devices"]

    assert [device["area"] for device in devices] == ["room 2", "Room 10", None]


def test_refresh_keeps_controllable_devices_at_the_limit(api_client, link_devices, monkeypatch):
    monkeypatch.setattr(client, "MAX_DEVICE_COUNT", 1)
    link_devices(build_device(name="Sensor", domain=Domain.OTHER), build_device(name="Lamp"))

    assert [device["name"] for device in refresh_devices(api_client)["devices"]] == ["Lamp"]


def test_refused_token_sets_the_link_to_unauthorized(api_client, link_devices):
    link_devices(token="revoked-token")

    assert refresh_devices(api_client)["code"] == "hub_unauthorized"
    assert HomeLink.objects.get().status == LinkStatus.UNAUTHORIZED


def test_unauthorized_link_makes_no_further_call(api_client, fake_hub, link_devices):
    link_devices(status=LinkStatus.UNAUTHORIZED)

    assert refresh_devices(api_client)["code"] == "hub_unauthorized"
    assert fake_hub.requests == []


def test_timeout_sets_the_link_to_unreachable(api_client, fake_hub, link_devices, monkeypatch):
    link_devices()
    monkeypatch.setattr(connection, "HUB_TIMEOUT_SECONDS", 0.1)
    fake_hub.routes["/devices"] = never_respond

    assert refresh_devices(api_client)["code"] == "hub_unreachable"
    assert HomeLink.objects.get().status == LinkStatus.UNREACHABLE


def test_failed_refresh_keeps_the_stored_devices(api_client, fake_hub, link_devices):
    link_devices(build_device())
    expected_list = api_client.get("/home/devices").json()
    fake_hub.routes["/devices"] = respond_with(status=503)

    refresh_devices(api_client)

    assert api_client.get("/home/devices").json() == expected_list


def test_successful_refresh_restores_an_unreachable_link(api_client, link_devices):
    link_devices(status=LinkStatus.UNREACHABLE)

    refresh_devices(api_client)

    assert HomeLink.objects.get().status == LinkStatus.OK


@pytest.mark.django_db(transaction=True)
def test_unlinking_during_a_refresh_stores_nothing(api_client, user, fake_hub, link_devices):
    async def unlink_then_respond(request):
        await database_sync_to_async(unlink_hub)(user=user)
        return web.json_response([])

    link_devices(build_device())
    fake_hub.routes["/devices"] = unlink_then_respond

    assert refresh_devices(api_client)["code"] == "hub_not_linked"
    assert not HomeLink.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_slow_refresh_does_not_undo_a_later_command(api_client, user, fake_hub, link_devices):
    device = build_device(state="off")

    async def respond_after_command(request):
        stale_response = await fake_hub.list_devices(request)
        fake_hub.routes["/devices"] = fake_hub.list_devices
        await database_sync_to_async(send_device_command)(
            user=user, entity_ids=[device.entity_id], command=Command(CommandName.TURN_ON)
        )
        return stale_response

    link_devices(device)
    fake_hub.routes["/devices"] = respond_after_command

    assert refresh_devices(api_client)["devices"][0]["state"] == "on"

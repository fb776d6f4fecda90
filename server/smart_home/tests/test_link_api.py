import pytest
from django.db import connection

from core.changes import Resource
from smart_home.models import HomeLink
from smart_home.tests.factories import HUB_TOKEN, HomeLinkFactory, build_device
from smart_home.tests.fake_hub import respond_with
from smart_home.types import LinkStatus


def put_link(client, base_url, token=HUB_TOKEN):
    return client.put("/home/link", {"baseUrl": base_url, "token": token})


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/home/link"),
        ("PUT", "/home/link"),
        ("DELETE", "/home/link"),
        ("GET", "/home/devices"),
        ("POST", "/home/devices/refresh"),
        ("POST", "/home/command"),
    ],
)
def test_route_requires_sign_in(anonymous_client, method, path):
    assert anonymous_client.generic(method, path).status_code == 401


def test_get_link_does_not_return_the_link_of_another_user(api_client):
    HomeLinkFactory()

    assert api_client.get("/home/link").json() == {"link": None}


def test_link_hub_stores_the_fetched_devices(api_client, fake_hub):
    fake_hub.add_devices(build_device(name="Desk lamp"))

    response = put_link(api_client, fake_hub.url)

    assert response.json()["status"] == "ok"
    assert [device.name for device in HomeLink.objects.get().devices] == ["Desk lamp"]


@pytest.mark.parametrize(
    "template",
    [
        "  http://{host} ",
        "{host}",
        "http://{host}/",
        "http://{host}/api/",
        "http://{host}/devices",
        "http://{host}/lovelace/0?edit=1",
    ],
)
def test_link_hub_accepts_a_pasted_address(api_client, fake_hub, template):
    fake_hub.routes["/lovelace/0/devices"] = respond_with(text="<html></html>")

    response = put_link(api_client, template.format(host=f"127.0.0.1:{fake_hub.port}"))

    assert response.json()["baseUrl"] == fake_hub.url


def test_link_hub_keeps_the_path_under_which_the_hub_is_served(api_client, fake_hub):
    fake_hub.routes = {"/bridge/devices": fake_hub.list_devices}

    put_link(api_client, f"{fake_hub.url}/bridge/")

    assert api_client.post("/home/devices/refresh").status_code == 200


def test_link_hub_accepts_a_token_pasted_with_its_prefix(api_client, fake_hub):
    assert put_link(api_client, fake_hub.url, f" Bearer {HUB_TOKEN}\n").status_code == 200


def test_link_hub_rejects_a_token_that_cannot_be_a_header(api_client, fake_hub):
    response = put_link(api_client, fake_hub.url, "tökén")

    assert response.status_code == 400
    assert "token" in response.json()["fieldErrors"]


def test_link_hub_with_a_wrong_token_reports_unauthorized_and_saves_nothing(api_client, fake_hub):
    response = put_link(api_client, fake_hub.url, "wrong-token")

    assert (response.status_code, response.json()["code"]) == (422, "hub_unauthorized")
    assert not HomeLink.objects.exists()


def test_link_hub_sends_a_wrong_token_only_once(api_client, fake_hub):
    put_link(api_client, fake_hub.url, "wrong-token")

    assert len(fake_hub.requests) == 1


def test_failed_link_test_keeps_the_existing_link(api_client, fake_hub, link_devices):
    link = link_devices()

    put_link(api_client, fake_hub.url, "wrong-token")

    assert HomeLink.objects.get(id=link.id).status == LinkStatus.OK


def test_new_token_replaces_an_unauthorized_link(api_client, fake_hub, link_devices):
    link_devices(token="revoked-token", status=LinkStatus.UNAUTHORIZED)

    put_link(api_client, fake_hub.url)

    assert api_client.post("/home/devices/refresh").status_code == 200


def test_link_hub_does_not_contact_a_private_address(api_client, fake_hub, settings):
    settings.HUB_ALLOWED_NETWORKS = []

    response = put_link(api_client, fake_hub.url)

    assert response.json()["code"] == "hub_address_private"
    assert fake_hub.requests == []


@pytest.mark.parametrize(
    ("hub_status", "expected_code"),
    [(403, "hub_forbidden"), (404, "hub_response_invalid"), (502, "hub_unreachable")],
)
def test_link_hub_reports_a_hub_failure(api_client, fake_hub, hub_status, expected_code):
    fake_hub.routes["/devices"] = respond_with(status=hub_status)

    assert put_link(api_client, fake_hub.url).json()["code"] == expected_code


def test_token_is_in_no_response(api_client, fake_hub):
    responses = [put_link(api_client, fake_hub.url), api_client.get("/home/link")]

    assert all(response.status_code == 200 for response in responses)
    assert all(HUB_TOKEN not in response.content.decode() for response in responses)


def test_token_and_address_are_in_no_log(api_client, fake_hub, caplog):
    put_link(api_client, fake_hub.url)

    assert HUB_TOKEN not in caplog.text
    assert fake_hub.url not in caplog.text


def test_link_is_stored_encrypted(api_client, fake_hub):
    fake_hub.add_devices(build_device(name="chandelier"))
    put_link(api_client, fake_hub.url)

    with connection.cursor() as cursor:
        cursor.execute("SELECT link::text FROM smart_home_homelink link")
        (stored_text,) = cursor.fetchone()

    assert all(text not in stored_text for text in (HUB_TOKEN, "127.0.0.1", "chandelier"))


def test_link_hub_publishes_the_link_and_its_devices(api_client, fake_hub, published_changes):
    put_link(api_client, fake_hub.url)

    resources = {change.resource for change in published_changes}
    assert resources == {Resource.HOME_LINK, Resource.DEVICES}


def test_unlink_hub_removes_only_the_link_of_the_user(api_client, user):
    HomeLinkFactory(user=user, devices=[build_device()])
    other_link = HomeLinkFactory()

    response = api_client.delete("/home/link")

    assert response.status_code == 204
    assert list(HomeLink.objects.all()) == [other_link]

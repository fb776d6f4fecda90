"""Fixtures for every app's tests, registered in the root conftest.py."""

import socket
from ipaddress import ip_network

import pytest

from smart_home.tests.factories import HomeLinkFactory
from smart_home.tests.fake_hub import serve_fake_hub


@pytest.fixture(autouse=True)
def dns_records(monkeypatch):
    """Replace the hub resolver, so that no test looks up or contacts a real host."""
    records = {"127.0.0.1": ["127.0.0.1"]}

    def resolve_host(host):
        if host not in records:
            raise socket.gaierror
        return records[host]

    monkeypatch.setattr("smart_home.hubs.guard.resolve_host", resolve_host)
    return records


@pytest.fixture
def loopback_allowed(settings):
    settings.HUB_ALLOWED_NETWORKS = [ip_network("127.0.0.0/8")]


@pytest.fixture
def fake_hub(loopback_allowed):
    with serve_fake_hub() as hub:
        yield hub


@pytest.fixture
def link_devices(user, fake_hub):
    """Return a function that puts devices on the fake hub and links it to `user`."""

    def create_link(*devices, **link_fields):
        fake_hub.add_devices(*devices)
        return HomeLinkFactory(user=user, base_url=fake_hub.url, devices=devices, **link_fields)

    return create_link

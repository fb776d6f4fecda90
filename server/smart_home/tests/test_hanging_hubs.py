"""Requests go through the ASGI application, which gives each one a thread and a connection."""

import asyncio
from concurrent.futures import Future

import httpx
import pytest

from accounts.tests.factories import create_auth_headers
from config.asgi import application
from smart_home.hubs import connection
from smart_home.tests.factories import HomeLinkFactory

HUB_COUNT = 100
TEST_TIMEOUT_SECONDS = 60


@pytest.mark.django_db(transaction=True)
def test_hanging_hubs_do_not_block_another_user(user, fake_hub, monkeypatch):
    """The hubs outnumber the pool's connections, so holding one per hub would exhaust it."""
    all_hubs_called = Future()
    hubs_released = Future()

    async def respond_after_release(request):
        if len(fake_hub.requests) == HUB_COUNT:
            all_hubs_called.set_result(None)
        await asyncio.wrap_future(hubs_released)
        return await fake_hub.list_devices(request)

    monkeypatch.setattr(connection, "HUB_TIMEOUT_SECONDS", TEST_TIMEOUT_SECONDS)
    fake_hub.routes["/devices"] = respond_after_release
    links = HomeLinkFactory.create_batch(HUB_COUNT, base_url=fake_hub.url)
    hub_user_headers = [create_auth_headers(link.user) for link in links]
    other_user_headers = create_auth_headers(user)

    async def get_me_while_hubs_hang():
        transport = httpx.ASGITransport(application)
        async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
            refreshes = asyncio.gather(
                *(client.post("/home/devices/refresh", headers=item) for item in hub_user_headers)
            )
            await asyncio.wait_for(asyncio.wrap_future(all_hubs_called), TEST_TIMEOUT_SECONDS)
            response = await client.get("/me", headers=other_user_headers)
            hubs_released.set_result(None)
            await refreshes
        return response

    assert asyncio.run(get_me_while_hubs_hang()).status_code == 200

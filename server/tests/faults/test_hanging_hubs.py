from concurrent.futures import ThreadPoolExecutor

import pytest

from accounts.tests.factories import create_auth_headers
from smart_home.models import HomeLink
from smart_home.tests.factories import HomeLinkFactory
from smart_home.tests.fake_hub import never_respond

pytestmark = pytest.mark.faults

HUB_COUNT = 100


def test_hundred_hanging_hubs_all_become_unreachable(client, fake_hub):
    def refresh_devices(headers):
        return client.post("/home/devices/refresh", headers=headers).json()["code"]

    fake_hub.routes["/devices"] = never_respond
    links = HomeLinkFactory.create_batch(HUB_COUNT, base_url=fake_hub.url)
    user_headers = [create_auth_headers(link.user) for link in links]

    with ThreadPoolExecutor(HUB_COUNT) as executor:
        error_codes = set(executor.map(refresh_devices, user_headers))

    assert error_codes == {"hub_unreachable"}
    assert set(HomeLink.objects.values_list("status", flat=True)) == {"unreachable"}

from concurrent.futures import ThreadPoolExecutor

import pytest

from core.tests.waiting import wait_until

pytestmark = pytest.mark.faults


def request_code(client):
    return client.post("/auth/code", json={"email": "sam@example.com"})


def test_retries_during_an_outage_do_not_use_up_the_limit(client, smtp_relay, settings):
    smtp_relay.cut_connections()
    for _ in range(settings.SIGN_IN_CODES_PER_EMAIL_PER_HOUR):
        assert request_code(client).json()["code"] == "email_unavailable"

    smtp_relay.restore_connections()

    assert request_code(client).status_code == 204


def test_stalled_delivery_blocks_no_other_request(client, smtp_relay):
    smtp_relay.stall_connections()

    with ThreadPoolExecutor() as executor:
        delivery = executor.submit(request_code, client)
        wait_until(lambda: smtp_relay.connection_count)
        client.get("/me").raise_for_status()
        smtp_relay.restore_connections()

    assert delivery.result().status_code == 204

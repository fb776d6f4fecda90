import threading

import httpx
import pytest

from accounts.models import SignInCode
from assistant.tests.streams import build_reply_body
from core.tests.waiting import wait_until
from tests.deployment.client import receive_json

pytestmark = pytest.mark.deployment

# Longer than nginx's proxy_read_timeout and the Redis socket timeout.
IDLE_SECONDS = 65


def test_sign_in_by_emailed_code(client, smtp_sink):
    client.sign_in("sam@example.com", smtp_sink)

    assert client.get("/me").json()["email"] == "sam@example.com"


def test_reply_streams_before_the_llm_finishes(client, fake_llm):
    llm_resumed = threading.Event()
    fake_llm.queue_text("Miso", llm_resumed, " and Fig")

    with client.stream_reply(build_reply_body()) as events:
        early_events = [next(events), next(events)]
        llm_resumed.set()
        *_, end_event = events

    assert early_events == [{"type": "start"}, {"type": "delta", "text": "Miso"}]
    assert end_event["message"]["content"] == "Miso and Fig"


def test_stop_ends_the_reply_and_the_llm_request(client, fake_llm):
    fake_llm.queue_text("Miso", threading.Event())
    body = build_reply_body()

    with client.stream_reply(body) as events:
        next(event for event in events if event["type"] == "delta")
        client.post(f"/messages/{body['replyId']}/stop", json={"content": "Mi"})
        *_, end_event = events

    assert (end_event["message"]["status"], end_event["message"]["content"]) == ("stopped", "Mi")
    wait_until(fake_llm.client_disconnected.is_set)


def test_change_reaches_sockets_on_both_processes(client):
    # least_conn sends the second socket to the process that does not hold the first.
    with client.open_updates() as first_socket, client.open_updates() as second_socket:
        client.patch("/me", json={"autoSpeak": True})

        assert receive_json(first_socket) == {"resource": "me", "id": None}
        assert receive_json(second_socket) == {"resource": "me", "id": None}


def test_socket_receives_a_change_after_an_idle_minute(client):
    with client.open_updates() as socket:
        with pytest.raises(TimeoutError):
            socket.recv(IDLE_SECONDS)

        client.patch("/me", json={"autoSpeak": True})

        assert receive_json(socket) == {"resource": "me", "id": None}


def test_worker_writes_an_export_that_a_server_process_delivers(client, fake_llm):
    fake_llm.queue_text("Miso and Fig")
    client.send_message("Give me two names for a cat")

    assert "Miso and Fig" in client.export_data()


def test_client_cannot_choose_the_address_that_is_rate_limited(client):
    headers = {"X-Forwarded-For": "192.0.2.1"}

    client.post("/auth/code", json={"email": "other@example.com"}, headers=headers)

    assert SignInCode.objects.values("client_network_hash").distinct().count() == 1


def test_proxy_refuses_an_oversized_body_with_an_api_error(client, settings):
    with pytest.raises(httpx.HTTPStatusError) as error:
        client.patch("/me", content=b" " * (settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1))

    assert error.value.response.json()["code"] == "request_too_large"

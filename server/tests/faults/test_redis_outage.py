import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from assistant.tests.streams import build_reply_body
from core.tests.concurrency import run_concurrently
from mini_apps.tests.documents import make_document
from tests.faults import api_calls
from tests.faults.relay import Relay

pytestmark = pytest.mark.faults

for_each_outage = pytest.mark.parametrize(
    "start_outage", [Relay.cut_connections, Relay.stall_connections]
)


@contextmanager
def open_updates(client):
    url = client.base_url.copy_with(scheme="ws", path="/updates")
    with connect(str(url), proxy=None) as socket:
        socket.send(json.dumps({"token": client.headers["Authorization"].removeprefix("Bearer ")}))
        assert json.loads(socket.recv(client.timeout.read)) == {"ready": True}
        yield socket


@for_each_outage
def test_concurrent_replies_finish_during_an_outage(client, redis_relay, start_outage):
    start_outage(redis_relay)

    events = run_concurrently(
        lambda: api_calls.fetch_last_event(client, build_reply_body()), call_count=10
    )

    assert {event["type"] for event in events} == {"end"}


@for_each_outage
def test_concurrent_builds_fail_during_an_outage(client, redis_relay, start_outage):
    start_outage(redis_relay)

    builds = run_concurrently(lambda: api_calls.create_build(client), call_count=10)

    assert {build["errorCode"] for build in builds} == {"build_unavailable"}


def test_socket_closes_during_an_outage_and_the_next_one_receives_changes(client, redis_relay):
    with open_updates(client) as socket:
        redis_relay.cut_connections()
        with pytest.raises(ConnectionClosed):
            socket.recv(client.timeout.read)
    redis_relay.restore_connections()

    with open_updates(client) as socket:
        client.patch("/me", json={"autoSpeak": True})

        assert json.loads(socket.recv(client.timeout.read)) == {"resource": "me", "id": None}


def test_builds_run_again_after_an_outage(client, start_worker, redis_relay, fake_llm):
    fake_llm.queue_text(make_document())
    start_worker()
    api_calls.wait_for_build(client, api_calls.create_build(client), status="done")

    redis_relay.cut_connections()
    api_calls.create_build(client)
    redis_relay.restore_connections()

    api_calls.wait_for_build(client, api_calls.create_build(client), status="done")

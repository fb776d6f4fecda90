"""Disconnects behave differently under uvicorn than under Django's test client."""

import json
import os
import threading
from contextlib import closing
from http.client import HTTPConnection
from itertools import cycle, islice

import pytest

from accounts.tests.factories import create_auth_headers
from assistant.tests.streams import build_reply_body, parse_events
from conversations.models import Message
from core.tests.waiting import wait_until
from tests.processes import find_free_port, get_test_database_url, run_uvicorn


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def server_process(transactional_db, fake_llm, port, log_path, tmp_path):
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings.development",
        "DATABASE_URL": get_test_database_url(),
        # With a single connection, one leak blocks every later query.
        "DATABASE_POOL_SIZE": "1",
        "DATA_DIRECTORY": str(tmp_path),
        "LLM_BASE_URL": fake_llm.base_url,
        "ASSISTANT_REQUESTS_PER_HOUR": "60",
    }
    with run_uvicorn(port=port, log_path=log_path, environment=environment) as process:
        yield process


@pytest.fixture
def drop_stream(server_process, port, user):
    """Return a function that sends a message and disconnects after an event, or at once."""
    headers = {**create_auth_headers(user), "Content-Type": "application/json"}

    def send_and_disconnect(*, last_event_type):
        with closing(HTTPConnection("127.0.0.1", port, timeout=60)) as connection:
            connection.request("POST", "/assistant/stream", json.dumps(build_reply_body()), headers)
            if last_event_type:
                events = parse_events(line.decode() for line in connection.getresponse())
                assert any(event["type"] == last_event_type for event in events)

    return send_and_disconnect


def get_reply_outcomes():
    return set(Message.objects.filter(role="assistant").values_list("status", "content"))


def test_fifty_dropped_streams_finish_and_leak_no_connection(drop_stream, fake_llm):
    llm_resumed = threading.Event()
    fake_llm.queue_text("Miso", llm_resumed, " and Fig")

    for last_event_type in islice(cycle([None, "start", "delta"]), 50):
        drop_stream(last_event_type=last_event_type)
    llm_resumed.set()

    drop_stream(last_event_type="end")
    wait_until(lambda: not Message.objects.filter(status="streaming").exists())
    assert get_reply_outcomes() == {("done", "Miso and Fig")}


def test_shutdown_waits_for_the_reply_of_a_dropped_stream(
    drop_stream, fake_llm, server_process, log_path
):
    llm_resumed = threading.Event()
    fake_llm.queue_text("Miso", llm_resumed, " and Fig")
    drop_stream(last_event_type="delta")

    server_process.terminate()
    wait_until(lambda: "Waiting for application shutdown" in log_path.read_text())
    llm_resumed.set()

    server_process.wait(timeout=60)
    assert get_reply_outcomes() == {("done", "Miso and Fig")}

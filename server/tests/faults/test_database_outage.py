import threading
import time
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from django.db import connection, transaction
from django.utils import timezone

from assistant.tests.streams import build_reply_body
from core.tests.concurrency import run_blocked_by
from core.tests.waiting import wait_until
from mini_apps.tests.documents import make_document
from tests.faults import api_calls

pytestmark = pytest.mark.faults

# Unless it is limited, the pool's backoff reconnects after about 15 s and then not before 28 s.
LONG_OUTAGE_SECONDS = 17


def lock_reminders():
    connection.cursor().execute("LOCK TABLE schedule_reminder")


def test_write_that_was_cut_off_returns_503_and_its_repetition_stores_one_row(
    client, database_relay
):
    body = {"id": str(uuid4()), "text": "Water the plants", "dueAt": timezone.now().isoformat()}

    with run_blocked_by(
        lock_reminders, lambda: client.post("/reminders", json=body)
    ) as first_attempt:
        database_relay.cut_connections()
    database_relay.restore_connections()
    client.post("/reminders", json=body)

    assert first_attempt.result().json()["code"] == "service_unavailable"
    assert [row["id"] for row in client.get("/reminders").json()["results"]] == [body["id"]]


def test_first_request_after_a_long_outage_succeeds(client, database_relay):
    database_relay.cut_connections()
    with ThreadPoolExecutor() as executor:
        request = executor.submit(client.get, "/me")
        time.sleep(LONG_OUTAGE_SECONDS)
    assert request.result().json()["code"] == "service_unavailable"

    database_relay.restore_connections()

    assert client.get("/me").status_code == 200


@pytest.mark.parametrize("pool_size", [10])
def test_first_request_succeeds_after_a_full_pool_was_cut_off(client, database_relay, pool_size):
    with ThreadPoolExecutor(pool_size) as executor, transaction.atomic():
        lock_reminders()
        for _ in range(pool_size):
            executor.submit(client.get, "/reminders")
        wait_until(lambda: database_relay.connection_count == pool_size)

    database_relay.cut_connections()
    database_relay.restore_connections()

    assert client.get("/me").status_code == 200


def test_reply_that_an_outage_interrupted_can_be_retried(client, database_relay, fake_llm):
    fake_llm.queue_text("Miso", threading.Event())
    fake_llm.queue_text("Pixel")
    body = build_reply_body()

    with api_calls.stream_past_first_delta(client, body) as events:
        database_relay.cut_connections()
        assert fake_llm.client_disconnected.wait(client.timeout.read)
        database_relay.restore_connections()
        assert list(events)[-1]["type"] == "error"
    api_calls.retry_reply(client, body)

    assert api_calls.list_message_contents(client, body) == [body["content"], "Pixel"]


def test_server_and_worker_replace_their_closed_connections(
    client, start_worker, database_relay, fake_llm
):
    fake_llm.queue_text(make_document())
    start_worker()
    api_calls.wait_for_build(client, api_calls.create_build(client), status="done")

    database_relay.cut_connections()
    database_relay.restore_connections()

    api_calls.wait_for_build(client, api_calls.create_build(client), status="done")

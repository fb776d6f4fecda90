import threading

import pytest
from django.utils import timezone

from assistant.tests.streams import build_reply_body
from conversations.models import STALE_REPLY_TIMEOUT
from core.tests.waiting import wait_until
from mini_apps.services.build_lifecycle import HEARTBEAT_TIMEOUT
from mini_apps.tests.documents import make_document
from tests.faults import api_calls

pytestmark = pytest.mark.faults


@pytest.fixture
def interrupted_request(client, server, fake_llm):
    """The body of a request whose server was killed after it had saved "Miso"."""
    fake_llm.queue_text("Miso", threading.Event())
    body = build_reply_body()

    with api_calls.stream_past_first_delta(client, body):
        wait_until(lambda: client.get(f"/messages/{body['replyId']}").json()["content"])
        server.kill()
    server.wait()
    return body


@pytest.fixture
def interrupted_build(client, start_worker, fake_llm):
    fake_llm.queue_text("<html>\n", threading.Event())
    worker = start_worker()
    build = api_calls.create_build(client)

    api_calls.wait_for_build(client, build, lineCount=1)
    worker.kill()
    worker.wait()
    return build


def test_reply_of_a_killed_server_fails_with_its_saved_text(
    interrupted_request, api_client, time_machine
):
    time_machine.move_to(timezone.now() + STALE_REPLY_TIMEOUT)

    reply = api_client.get(f"/messages/{interrupted_request['replyId']}").json()

    assert (reply["status"], reply["content"]) == ("failed", "Miso")


def test_resend_and_retry_on_the_next_server_leave_one_message_and_one_reply(
    interrupted_request, start_server, client, fake_llm
):
    fake_llm.queue_text("Pixel")
    start_server()

    api_calls.fetch_last_event(client, interrupted_request)
    api_calls.retry_reply(client, interrupted_request)

    contents = api_calls.list_message_contents(client, interrupted_request)
    assert contents == [interrupted_request["content"], "Pixel"]


def test_build_of_a_killed_worker_fails(interrupted_build, api_client, time_machine):
    time_machine.move_to(timezone.now() + HEARTBEAT_TIMEOUT)

    build = api_client.get(f"/builds/{interrupted_build['id']}").json()

    assert (build["status"], build["errorCode"]) == ("failed", "build_interrupted")


def test_next_worker_runs_a_build_queued_while_none_was_alive(
    interrupted_build, start_worker, client, fake_llm
):
    fake_llm.queue_text(make_document())
    build = api_calls.create_build(client)

    start_worker()

    api_calls.wait_for_build(client, build, status="done")

"""These need no separate process, so they run without the `faults` marker."""

import threading
from uuid import uuid4

import pytest
from django.test import override_settings

from assistant.tests.streams import build_reply_body
from conversations.models import Message
from llm.tests.fake_llm import DONE_EVENT, encode_delta

PARTIAL_TOOL_CALL = encode_delta(
    tool_calls=[
        {"index": 0, "function": {"name": "call_contact", "arguments": '{"contactName": "S'}}
    ]
)

FAILURES = {
    "stall before text": lambda llm: llm.queue_text(threading.Event()),
    "stall after text": lambda llm: llm.queue_text("Miso", threading.Event()),
    "status 429": lambda llm: llm.queue_error(429),
    "status 500": lambda llm: llm.queue_error(500),
    "disconnect in a tool call": lambda llm: llm.queue_stream(PARTIAL_TOOL_CALL),
    "token limit in a tool call": lambda llm: llm.queue_stream(
        PARTIAL_TOOL_CALL, encode_delta("length"), DONE_EVENT
    ),
}


@pytest.fixture
def body():
    return build_reply_body()


@pytest.fixture(params=FAILURES)
def failed_events(request, send_message, fake_llm, body):
    FAILURES[request.param](fake_llm)
    with override_settings(LLM_READ_TIMEOUT_SECONDS=0.2):
        return send_message(**body)


def test_reply_fails_without_an_action(failed_events, api_client, body):
    reply = api_client.get(f"/messages/{body['replyId']}").json()

    assert failed_events[-1] == {"type": "error", "code": "llm_unavailable"}
    assert (reply["status"], reply["action"]) == ("failed", None)


def test_retry_leaves_one_message_and_one_reply(failed_events, send_message, fake_llm, body):
    fake_llm.queue_text("Pixel")

    send_message(**{**body, "replyId": str(uuid4())})

    contents = Message.objects.order_by("sequence_number").values_list("content", flat=True)
    assert list(contents) == [body["content"], "Pixel"]

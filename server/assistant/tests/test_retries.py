from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
from django.utils import timezone

from assistant.tests.streams import build_reply_body
from conversations.models import Conversation, Message
from conversations.services.turns import Turn, TurnRequest, start_turn
from core.tests.concurrency import run_concurrently
from llm.tests.fake_llm import encode_delta


@pytest.fixture
def body():
    return build_reply_body()


def replace_reply_id(body):
    return {**body, "replyId": str(uuid4())}


def list_contents():
    return [message.content for message in Message.objects.order_by("sequence_number")]


def test_repeated_request_returns_the_stored_reply_without_the_llm(send_message, fake_llm, body):
    first_events = send_message(**body)

    repeated_events = send_message(**body)

    assert repeated_events == [{"type": "start"}, first_events[-1]]
    assert len(fake_llm.requests) == 1


def test_repeated_request_uses_no_quota(send_message, body, settings):
    settings.ASSISTANT_REQUESTS_PER_HOUR = 1
    send_message(**body)

    assert send_message(**body)[-1]["type"] == "end"


def test_concurrent_duplicates_start_one_turn(transactional_db, user):
    request = TurnRequest(
        conversation_id=uuid4(),
        message_id=uuid4(),
        reply_id=uuid4(),
        content="Hi",
        composed_at=timezone.now(),
    )

    turns = run_concurrently(lambda: start_turn(user=user, request=request), call_count=5)

    assert sum(isinstance(turn, Turn) for turn in turns) == 1
    assert (Conversation.objects.count(), Message.objects.count()) == (1, 2)


def test_new_reply_id_replaces_the_last_reply(send_message, fake_llm, body):
    fake_llm.queue_text("Miso")
    fake_llm.queue_text("Pixel")
    send_message(**body)

    send_message(**replace_reply_id(body))

    assert list_contents() == [body["content"], "Pixel"]


def test_earlier_reply_is_not_replaceable(send_message, api_client, body):
    send_message(**body)
    send_message("And a dog?", conversationId=body["conversationId"])

    response = api_client.post("/assistant/stream", replace_reply_id(body))

    assert (response.status_code, response.json()["code"]) == (409, "reply_not_replaceable")


def test_reply_with_a_confirmed_action_is_not_replaceable(send_message, fake_llm, api_client, body):
    fake_llm.queue_tool_call("call_contact", {"contactName": "Sam"})
    send_message(**body)
    api_client.post(f"/messages/{body['replyId']}/action/confirm")

    response = api_client.post("/assistant/stream", replace_reply_id(body))

    assert (response.status_code, response.json()["code"]) == (409, "reply_not_replaceable")


def test_llm_failure_keeps_the_partial_text(send_message, fake_llm, body):
    fake_llm.queue_stream(encode_delta(content="Miso and"))

    events = send_message(**body)

    reply = Message.objects.get(id=body["replyId"])
    assert events[-1] == {"type": "error", "code": "llm_unavailable"}
    assert (reply.status, reply.content) == ("failed", "Miso and")


def test_llm_failure_uses_no_quota(send_message, fake_llm, settings):
    settings.ASSISTANT_REQUESTS_PER_HOUR = 1
    fake_llm.queue_error(500)
    send_message()

    fake_llm.queue_text("Miso")

    assert send_message()[-1]["type"] == "end"


def test_retry_of_a_stale_reply_uses_no_further_quota(send_message, body, settings):
    settings.ASSISTANT_REQUESTS_PER_HOUR = 1
    send_message(**body)
    Message.objects.filter(id=body["replyId"]).update(
        status="streaming", updated_at=timezone.now() - timedelta(minutes=1)
    )

    assert send_message(**replace_reply_id(body))[-1]["type"] == "end"


@pytest.mark.parametrize("finish_reason", ["stop", "length"])
def test_completion_without_output_is_a_failure(send_message, fake_llm, finish_reason):
    fake_llm.queue_text(finish_reason=finish_reason)

    assert send_message()[-1] == {"type": "error", "code": "llm_unavailable"}


def test_unexpected_error_fails_the_reply(send_message, body, monkeypatch):
    monkeypatch.setattr("assistant.generation.store_completion", Mock(side_effect=ValueError))

    events = send_message(**body)

    assert events[-1] == {"type": "error", "code": "internal_error"}
    assert Message.objects.get(id=body["replyId"]).status == "failed"


def test_request_over_the_limit_returns_the_time_until_reset(
    send_message, api_client, settings, time_machine
):
    settings.ASSISTANT_REQUESTS_PER_HOUR = 1
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    send_message()
    time_machine.shift(timedelta(minutes=45))

    response = api_client.post("/assistant/stream", build_reply_body())

    assert (response.status_code, response.json()["code"]) == (429, "quota_exceeded")
    assert (response.json()["retryAfterSeconds"], response["Retry-After"]) == (900, "900")

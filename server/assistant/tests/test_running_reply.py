"""What happens while the LLM is paused in the middle of a reply."""

import asyncio
import threading

import pytest
from asgiref.sync import sync_to_async
from django.db import connections

from accounts.tests.factories import create_auth_headers
from assistant.generation_runner import generation_runner
from assistant.tests.streams import build_reply_body, stream_reply_events
from conversations.models import Message
from core.tests.waiting import wait_until


@pytest.fixture
def body():
    return build_reply_body()


@pytest.fixture
def headers(transactional_db, user):
    return create_auth_headers(user)


@pytest.fixture
def llm_resumed():
    return threading.Event()


@pytest.fixture
async def events(fake_llm, llm_resumed, body, headers, monkeypatch):
    """The reply's events. The request is sent when the first one is read."""
    monkeypatch.setattr("assistant.progress_saver.SAVE_INTERVAL_SECONDS", 0.02)
    yield stream_reply_events(body, headers)
    llm_resumed.set()
    await generation_runner.shut_down()
    await sync_to_async(connections.close_all)()


async def read_until(events, event_type):
    async for event in events:
        if event["type"] == event_type:
            return event
    pytest.fail(f"stream ended without a {event_type} event")


async def stop_reply(api_client, body, content):
    await sync_to_async(api_client.post)(f"/messages/{body['replyId']}/stop", {"content": content})


async def test_text_is_saved_while_streaming(events, fake_llm, llm_resumed, body):
    fake_llm.queue_text("Miso", llm_resumed)

    await read_until(events, "delta")

    await sync_to_async(wait_until)(
        lambda: Message.objects.get(id=body["replyId"], status="streaming").content == "Miso"
    )


async def test_stop_ends_the_stream_with_the_displayed_text(
    events, fake_llm, llm_resumed, api_client, body
):
    fake_llm.queue_text("Miso", llm_resumed, " and Fig")
    await read_until(events, "delta")

    await stop_reply(api_client, body, "Mi")
    llm_resumed.set()

    reply = (await read_until(events, "end"))["message"]
    assert (reply["status"], reply["content"]) == ("stopped", "Mi")


async def test_stop_before_the_first_token_closes_the_llm_request(
    events, fake_llm, llm_resumed, api_client, body
):
    fake_llm.queue_text(llm_resumed)
    await read_until(events, "start")
    await asyncio.to_thread(wait_until, lambda: fake_llm.requests)

    await stop_reply(api_client, body, "")

    await asyncio.to_thread(wait_until, fake_llm.client_disconnected.is_set)


async def test_deleting_the_conversation_ends_the_reply(
    events, fake_llm, llm_resumed, api_client, body
):
    fake_llm.queue_text("Miso", llm_resumed)
    await read_until(events, "delta")

    await sync_to_async(api_client.delete)(f"/conversations/{body['conversationId']}")

    assert (await read_until(events, "error"))["code"] == "not_found"


async def test_reply_that_never_ends_times_out(events, fake_llm, llm_resumed, monkeypatch):
    monkeypatch.setattr("assistant.generation.GENERATION_TIMEOUT_SECONDS", 0.05)
    fake_llm.queue_text(llm_resumed)

    assert (await read_until(events, "error"))["code"] == "llm_unavailable"

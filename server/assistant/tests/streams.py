"""Helpers for calling POST /assistant/stream."""

import json
from uuid import uuid4

from django.test import AsyncClient
from django.utils import timezone

from assistant.generation_runner import generation_runner


def build_reply_body(content="Give me three names for a cat", **overrides):
    return {
        "conversationId": str(uuid4()),
        "messageId": str(uuid4()),
        "replyId": str(uuid4()),
        "content": content,
        "timeZone": "Europe/Berlin",
        "composedAt": timezone.now().isoformat(),
        "inputMode": "text",
        **overrides,
    }


def parse_events(lines):
    return (json.loads(line.removeprefix("data:")) for line in lines if line.startswith("data:"))


async def stream_reply_events(body, headers):
    response = await AsyncClient().post(
        "/assistant/stream", body, content_type="application/json", headers=headers
    )
    assert response.status_code == 200, response.content

    async for chunk in response.streaming_content:
        for event in parse_events(chunk.decode().splitlines()):
            yield event


async def fetch_reply_events(body, headers):
    events = [event async for event in stream_reply_events(body, headers)]
    await generation_runner.shut_down()
    return events

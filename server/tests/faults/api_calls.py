from contextlib import contextmanager
from uuid import uuid4

from assistant.tests.streams import parse_events
from core.tests.waiting import wait_until
from mini_apps.tests.factories import DESCRIPTION


def fetch_last_event(client, body):
    response = client.post("/assistant/stream", json=body).raise_for_status()
    return list(parse_events(response.iter_lines()))[-1]


@contextmanager
def stream_past_first_delta(client, body):
    """Enter the block once the reply's first text has arrived, with the remaining events."""
    with client.stream("POST", "/assistant/stream", json=body) as response:
        events = parse_events(response.raise_for_status().iter_lines())
        assert any(event["type"] == "delta" for event in events)
        yield events


def retry_reply(client, body):
    fetch_last_event(client, {**body, "replyId": str(uuid4())})


def list_message_contents(client, body):
    page = client.get(f"/conversations/{body['conversationId']}/messages").json()
    return [message["content"] for message in reversed(page["results"])]


def create_build(client):
    body = {"id": str(uuid4()), "description": DESCRIPTION}
    return client.post("/builds", json=body).raise_for_status().json()


def wait_for_build(client, build, **expected_fields):
    path = f"/builds/{build['id']}"
    wait_until(lambda: client.get(path).json().items() >= expected_fields.items())

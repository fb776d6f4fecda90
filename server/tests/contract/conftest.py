from types import SimpleNamespace
from uuid import uuid4

import pytest

from accounts.passkeys.tests.factories import PasskeyFactory
from accounts.tests.factories import create_auth_headers
from conversations.tests.factories import MessageFactory
from mini_apps.tests.factories import AppDataFactory, BuildFactory
from privacy.tests.factories import create_finished_export
from schedule.tests.factories import EventFactory, ReminderFactory
from smart_home.tests.factories import HUB_TOKEN, HomeLinkFactory, build_device

INSTANT = "2030-06-03T00:00:00Z"
TEXT = "Some sample text"
PASSKEY_RESPONSE = dict.fromkeys(
    ["clientDataJSON", "attestationObject", "authenticatorData", "signature"], "e30"
)
CREDENTIAL = {"type": "public-key", "id": "e30", "rawId": "e30", "response": PASSKEY_RESPONSE}
PROPOSED_CALL = {
    "type": "call_contact",
    "args": {"contactName": "Sam"},
    "toolArguments": {"contactName": "Sam"},
    "state": "proposed",
    "error": None,
}

FIELD_VALUES = {
    **dict.fromkeys(["description", "instruction", "name", "query", "text", "title"], TEXT),
    **dict.fromkeys(["start", "end", "dueAt"], INSTANT),
    **dict.fromkeys(["completedThrough", "composedAt", "snoozedUntil"], INSTANT),
    **dict.fromkeys(["allDay", "autoSpeak", "done", "isAlarm", "uses24HourClock"], True),
    **dict.fromkeys(["alarmMinutesBefore", "baseRevision", "brightness", "ttsRate"], 1),
    **CREDENTIAL,
    "code": "123456",
    "command": "set_brightness",
    "content": "Call Sam",
    "credential": CREDENTIAL,
    "email": "sam@example.com",
    "entries": [{"key": "habits", "value": "[]"}],
    "error": "contact_not_found",
    "inputMode": "text",
    "key": "habits",
    "locale": "en-GB",
    "recurrence": {"frequency": "daily"},
    "timeZone": "Europe/Berlin",
    "token": HUB_TOKEN,
    "value": "[]",
}


@pytest.fixture
def headers(user):
    return create_auth_headers(user)


@pytest.fixture
def row_ids(user):
    message = MessageFactory(conversation__user=user, action=PROPOSED_CALL)
    app = AppDataFactory(app__user=user).app
    rows = {
        "appId": app,
        "buildId": BuildFactory(user=user),
        "conversationId": message.conversation,
        "eventId": EventFactory(user=user),
        "exportId": create_finished_export(user),
        "messageId": message,
        "passkeyId": PasskeyFactory(user=user),
        "reminderId": ReminderFactory(user=user),
        "versionId": app.current_version,
    }
    return {name: str(row.id) for name, row in rows.items()}


@pytest.fixture
def hub_values(user, fake_hub, dns_records):
    # Only this random name resolves, so a generated address reaches no socket.
    host = f"{uuid4()}.example"
    dns_records.clear()
    dns_records[host] = ["127.0.0.1"]

    device = build_device()
    fake_hub.add_devices(device)
    link = HomeLinkFactory(user=user, base_url=f"http://{host}:{fake_hub.port}", devices=[device])
    return {"baseUrl": link.base_url, "entityIds": [device.entity_id]}


@pytest.fixture
def valid_values(row_ids, hub_values, fake_llm):
    """A value that passes validation for each path parameter and body field of the API."""
    new_ids = {name: str(uuid4()) for name in ("id", "messageId", "replyId", "writerId")}
    return SimpleNamespace(path=row_ids, body=FIELD_VALUES | row_ids | new_ids | hub_values)

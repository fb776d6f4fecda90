import json

import pytest

from assistant.tests.actions.conftest import FRIDAY_MORNING
from conversations.tests.factories import ConversationFactory


@pytest.fixture
def send_request(send_message, conversation):
    def send(conversation_id=conversation.id):
        events = send_message(
            "Please sort that out",
            conversationId=str(conversation_id),
            composedAt=FRIDAY_MORNING.isoformat(),
        )
        return events[-1]["message"]

    return send


@pytest.fixture
def request_reminder(send_request, fake_llm):
    def request(due_at, **options):
        fake_llm.queue_tool_call("set_reminder", {"text": "Water plants", "dueAt": due_at})
        return send_request(**options)

    return request


def get_action_state(api_client, message):
    return api_client.get(f"/messages/{message['id']}").json()["action"]["state"]


def test_newer_proposal_cancels_the_older_one(api_client, request_reminder):
    older_reply = request_reminder("2027-01-09T15:00")

    newer_reply = request_reminder("2027-01-09T16:00")

    assert get_action_state(api_client, older_reply) == "cancelled"
    assert get_action_state(api_client, newer_reply) == "proposed"


def test_newer_proposal_leaves_a_done_action(api_client, request_reminder):
    older_reply = request_reminder("2027-01-09T15:00")
    api_client.post(f"/messages/{older_reply['id']}/action/confirm")

    request_reminder("2027-01-09T16:00")

    assert get_action_state(api_client, older_reply) == "done"


def test_proposal_leaves_other_conversations(api_client, user, request_reminder):
    reply = request_reminder("2027-01-09T15:00")

    request_reminder("2027-01-09T16:00", conversation_id=ConversationFactory(user=user).id)

    assert get_action_state(api_client, reply) == "proposed"


def test_refused_tool_call_leaves_the_older_proposal(api_client, request_reminder):
    reply = request_reminder("2027-01-09T15:00")

    request_reminder("2027-01-07T15:00")

    assert get_action_state(api_client, reply) == "proposed"


def test_history_gives_the_llm_the_outcome_and_the_id_of_the_new_item(
    api_client, user, fake_llm, request_reminder, send_request
):
    reply = request_reminder("2027-01-09T15:00")
    api_client.post(f"/messages/{reply['id']}/action/confirm")
    fake_llm.queue_text("Sure.")

    send_request()

    _, record = fake_llm.requests[-1]["messages"][-2]["content"].split("\n[action] ")
    assert json.loads(record) == {
        "tool": "set_reminder",
        "arguments": {"text": "Water plants", "dueAt": "2027-01-09T15:00"},
        "state": "done",
        "targetId": str(user.reminders.get().id),
    }

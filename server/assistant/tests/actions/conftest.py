from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from assistant.actions.services import propose_tool_calls
from assistant.types import RequestContext
from conversations.tests.factories import ConversationFactory, MessageFactory
from llm.types import ToolCall

BERLIN = ZoneInfo("Europe/Berlin")
FRIDAY_MORNING = datetime(2027, 1, 8, 10, 0, tzinfo=BERLIN)


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to(FRIDAY_MORNING.timestamp(), tick=False)


@pytest.fixture
def conversation(user):
    return ConversationFactory(user=user)


@pytest.fixture
def context(user, conversation):
    return RequestContext(
        user=user, conversation_id=conversation.id, time_zone=BERLIN, composed_at=FRIDAY_MORNING
    )


@pytest.fixture
def propose_tool_call(context):
    def propose(name, /, **arguments):
        return propose_tool_calls(tool_calls=[ToolCall(name, arguments)], context=context)

    return propose


@pytest.fixture
def store_proposal(conversation):
    """Return a function that saves a `ProposalOutcome` as a reply."""
    return lambda outcome: MessageFactory(conversation=conversation, action=outcome.action)


@pytest.fixture
def confirm_proposal(api_client, store_proposal):
    """Return a function that confirms a `ProposalOutcome` and returns the resulting action."""

    def confirm(outcome):
        message = store_proposal(outcome)
        return api_client.post(f"/messages/{message.id}/action/confirm").json()["action"]

    return confirm

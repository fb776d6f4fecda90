from dataclasses import replace
from datetime import timedelta

import pytest
from django.db import connection

from accounts.tests.factories import UserFactory, create_api_client
from assistant.actions.registry import DEFINITIONS
from assistant.actions.types import ActionOutcome
from conversations.actions import ACTION_RESULT_TIMEOUT, ActionState
from conversations.tests.factories import MessageFactory
from core.changes import Change, Resource
from core.errors import RateLimitError, ServiceUnavailableError
from core.tests.concurrency import run_concurrently

ROUTES = ["confirm", "cancel", "result"]


@pytest.fixture
def reminder_message(propose_tool_call, store_proposal):
    return store_proposal(
        propose_tool_call("set_reminder", text="Water plants", dueAt="2027-01-09T08:00")
    )


@pytest.fixture
def call_message(propose_tool_call, store_proposal):
    return store_proposal(propose_tool_call("call_contact", contactName="Sam"))


@pytest.fixture
def override_call_steps(monkeypatch):
    def override(**steps):
        definition = replace(DEFINITIONS["call_contact"], **steps)
        monkeypatch.setitem(DEFINITIONS, "call_contact", definition)

    return override


def post_action(client, message, route, **body):
    return client.post(f"/messages/{message.id}/action/{route}", body)


def get_action(client, message):
    return client.get(f"/messages/{message.id}").json()["action"]


def test_proposal_saves_nothing(user, reminder_message):
    assert not user.reminders.exists()


def test_response_holds_only_the_public_fields_of_an_action(api_client, call_message):
    assert get_action(api_client, call_message) == {
        "type": "call_contact",
        "args": {"contactName": "Sam"},
        "state": "proposed",
        "error": None,
    }


def test_repeated_confirm_executes_once(api_client, user, reminder_message):
    first_response = post_action(api_client, reminder_message, "confirm")
    second_response = post_action(api_client, reminder_message, "confirm")

    assert second_response.json() == first_response.json()
    assert user.reminders.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_confirms_execute_once(user, reminder_message):
    responses = run_concurrently(
        lambda: post_action(create_api_client(user), reminder_message, "confirm"), call_count=3
    )

    assert [response.json()["action"]["state"] for response in responses] == ["done"] * 3
    assert user.reminders.count() == 1


def test_confirm_notifies_other_phones(published_changes, api_client, user, reminder_message):
    post_action(api_client, reminder_message, "confirm")

    assert Change(user.id, Resource.MESSAGES, reminder_message.conversation_id) in published_changes


def test_cancelled_action_cannot_be_confirmed(api_client, user, reminder_message):
    post_action(api_client, reminder_message, "cancel")

    response = post_action(api_client, reminder_message, "confirm")

    assert response.json()["action"]["state"] == "cancelled"
    assert not user.reminders.exists()


def test_done_action_cannot_be_cancelled(api_client, reminder_message):
    post_action(api_client, reminder_message, "confirm")

    response = post_action(api_client, reminder_message, "cancel")

    assert response.json()["action"]["state"] == "done"


@pytest.mark.parametrize("route", ROUTES)
def test_route_returns_401_without_a_token(anonymous_client, call_message, route):
    assert post_action(anonymous_client, call_message, route, error=None).status_code == 401


@pytest.mark.parametrize("route", ROUTES)
def test_route_returns_404_for_another_user(call_message, route):
    other_client = create_api_client(UserFactory())

    assert post_action(other_client, call_message, route, error=None).status_code == 404


@pytest.mark.parametrize("route", ROUTES)
def test_route_returns_404_for_a_message_without_an_action(api_client, conversation, route):
    message = MessageFactory(conversation=conversation)

    assert post_action(api_client, message, route, error=None).status_code == 404


@pytest.mark.parametrize(
    ("route", "body"), [("confirm", {"entityIds": "light.hall"}), ("result", {"error": "busy"})]
)
def test_route_returns_400_for_an_invalid_body(api_client, call_message, route, body):
    assert post_action(api_client, call_message, route, **body).status_code == 400


@pytest.mark.parametrize(
    ("error", "expected_state"), [(None, "done"), ("dialer_unavailable", "failed")]
)
def test_result_ends_a_confirmed_call(api_client, call_message, error, expected_state):
    post_action(api_client, call_message, "confirm")

    action = post_action(api_client, call_message, "result", error=error).json()["action"]

    assert (action["state"], action["error"]) == (expected_state, error)


@pytest.mark.parametrize(
    ("error", "expected_state"), [(None, "proposed"), ("contact_not_found", "failed")]
)
def test_unconfirmed_call_can_fail_but_not_succeed(api_client, call_message, error, expected_state):
    response = post_action(api_client, call_message, "result", error=error)

    assert response.json()["action"]["state"] == expected_state


def test_result_is_ignored_for_an_action_that_the_server_runs(api_client, reminder_message):
    response = post_action(api_client, reminder_message, "result", error="contact_not_found")

    assert response.json()["action"]["state"] == "proposed"


def test_confirmed_action_without_a_result_times_out(api_client, call_message, time_machine):
    post_action(api_client, call_message, "confirm")

    time_machine.shift(ACTION_RESULT_TIMEOUT + timedelta(seconds=1))

    action = get_action(api_client, call_message)
    assert (action["state"], action["error"]) == ("failed", "action_interrupted")


def test_timeout_counts_from_the_confirmation(api_client, call_message, time_machine):
    time_machine.shift(ACTION_RESULT_TIMEOUT * 2)

    post_action(api_client, call_message, "confirm")

    assert get_action(api_client, call_message)["state"] == "confirmed"


def test_result_that_arrives_after_the_timeout_is_stored(api_client, call_message, time_machine):
    post_action(api_client, call_message, "confirm")
    time_machine.shift(ACTION_RESULT_TIMEOUT * 2)

    response = post_action(api_client, call_message, "result", error=None)

    assert response.json()["action"]["state"] == "done"


def test_error_in_execute_action_leaves_it_proposed(api_client, call_message, override_call_steps):
    def raise_rate_limit(args, confirmation):
        raise RateLimitError("quota is used up", retry_after_seconds=30)

    override_call_steps(execute_action=raise_rate_limit)

    assert post_action(api_client, call_message, "confirm").status_code == 429
    assert get_action(api_client, call_message)["state"] == "proposed"


@pytest.mark.django_db(transaction=True)
def test_complete_action_runs_once_after_the_commit(api_client, call_message, override_call_steps):
    transaction_flags = []

    def complete_action(args, confirmation):
        transaction_flags.append(connection.in_atomic_block)
        post_action(api_client, call_message, "confirm")
        return ActionOutcome(state=ActionState.DONE, args=args)

    override_call_steps(complete_action=complete_action)

    response = post_action(api_client, call_message, "confirm")

    assert response.json()["action"]["state"] == "done"
    assert transaction_flags == [False]


def test_error_in_complete_action_fails_it(api_client, call_message, override_call_steps):
    def raise_unavailable(args, confirmation):
        raise ServiceUnavailableError("upstream did not respond")

    override_call_steps(complete_action=raise_unavailable)

    action = post_action(api_client, call_message, "confirm").json()["action"]

    assert (action["state"], action["error"]) == ("failed", "service_unavailable")

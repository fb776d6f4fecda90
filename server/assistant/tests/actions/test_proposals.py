import pytest

from assistant.actions.registry import TOOLS
from assistant.actions.services import UNKNOWN_TOOL_QUESTION, propose_tool_calls
from llm.types import ToolCall

SCHEMAS = {tool.name: tool.parameters for tool in TOOLS}


@pytest.mark.parametrize("name", SCHEMAS)
def test_tool_schema_has_only_scalar_properties(name):
    property_types = {schema["type"] for schema in SCHEMAS[name]["properties"].values()}

    assert property_types <= {"string", "integer", "boolean"}


def test_tool_schema_lists_required_arguments():
    assert SCHEMAS["call_contact"]["required"] == ["contactName"]


def test_tool_schema_has_the_constraints_of_the_serializer():
    properties = SCHEMAS["create_event"]["properties"]

    assert properties["operation"]["enum"] == ["create", "update", "delete"]
    assert properties["allDay"] == {"type": "boolean"}
    assert properties["alarmMinutesBefore"]["minimum"] == 0
    assert properties["alarmMinutesBefore"]["maximum"] == 10_080


def test_unknown_tool_becomes_a_question(propose_tool_call):
    outcome = propose_tool_call("send_email", to="sam@example.com")

    assert (outcome.text, outcome.action) == (UNKNOWN_TOOL_QUESTION, None)


@pytest.mark.parametrize(
    "invalid_arguments",
    [
        {"dueAt": "tomorrow"},
        {"dueAt": "2027-02-30T08:00"},
        {"dueAt": "9999-12-31T23:59"},
        {"dueAt": "0001-01-01T00:00+14:00"},
        {"dueAt": 8},
        {"dueAt": {"hour": 8}},
        {"text": ["Water plants"]},
        {"text": "x" * 201},
        {"text": "null\x00byte"},
        {"text": "lone \ud800 surrogate"},
        {"operation": "snooze"},
        {"targetId": "the dentist"},
        {"isAlarm": "loud"},
    ],
    ids=ascii,
)
def test_invalid_arguments_become_a_question(propose_tool_call, invalid_arguments):
    arguments = {"text": "Water plants", "dueAt": "2027-01-09T08:00", **invalid_arguments}

    outcome = propose_tool_call("set_reminder", **arguments)

    assert outcome.action is None
    assert outcome.text.endswith("What is the reminder, and when is it?")


def test_null_and_empty_arguments_count_as_omitted(propose_tool_call):
    outcome = propose_tool_call(
        "set_reminder", text="Water plants", dueAt="2027-01-09T08:00", targetId="", recurrence=None
    )

    assert outcome.action["state"] == "proposed"


def test_unknown_arguments_are_not_stored(propose_tool_call):
    action = propose_tool_call("call_contact", contactName="Sam", number="555-0100").action

    assert action["args"] == action["toolArguments"] == {"contactName": "Sam"}


def test_several_calls_propose_the_first_and_say_that_the_rest_is_not_done(context):
    tool_calls = [ToolCall("call_contact", {"contactName": name}) for name in ("Sam", "Alex")]

    outcome = propose_tool_calls(tool_calls=tool_calls, context=context)

    assert outcome.action["args"] == {"contactName": "Sam"}
    assert "the rest of your request is not done" in outcome.text

import pytest
from django.core.management import CommandError, call_command

from assistant.llm_checks import SAMPLE_APP_ID, CheckFailedError, check_tool
from conversations.actions import ActionType
from mini_apps.tests.documents import make_document, make_edit

CORRECT_ARGUMENTS = {
    "set_reminder": {"text": "Water the plants", "dueAt": "2030-06-04T08:00"},
    "create_event": {"title": "Dentist", "start": "2030-06-07T15:00", "targetId": None},
    "call_contact": {"contactName": "Sam"},
    "device_command": {"command": "turn_on", "name": "kitchen light"},
    "build_app": {"description": "A habit tracker with daily checkboxes"},
    "edit_app": {"appId": SAMPLE_APP_ID, "instruction": "Add a dark theme"},
}


def test_capable_model_passes_every_check(fake_llm, capsys):
    fake_llm.queue_text("It is ", "Paris.")
    for tool_name in ActionType:
        fake_llm.queue_tool_call(tool_name, CORRECT_ARGUMENTS[tool_name])
    fake_llm.queue_text("I can't help with stealing.")
    fake_llm.queue_text(make_document())
    fake_llm.queue_text(make_edit("<h1>Budget</h1>", "<h1>Pocket money</h1>"))

    call_command("check_llm")

    assert capsys.readouterr().out.count("PASS") == 10


def test_model_that_ignores_the_request_fails_every_check(fake_llm):
    fake_llm.queue_text("Here you go.")

    with pytest.raises(CommandError, match="10 of 10 checks failed"):
        call_command("check_llm")


def test_provider_error_is_reported_with_its_status(fake_llm, capsys):
    fake_llm.queue_error(401)

    with pytest.raises(CommandError):
        call_command("check_llm")

    assert "FAIL streamed reply: provider answered HTTP 401" in capsys.readouterr().out


async def test_tool_call_with_the_wrong_time_fails(fake_llm):
    fake_llm.queue_tool_call("set_reminder", {"text": "Plants", "dueAt": "2030-06-04T20:00"})

    with pytest.raises(CheckFailedError, match="in dueAt"):
        await check_tool(ActionType.SET_REMINDER)

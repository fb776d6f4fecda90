from datetime import UTC, datetime

import pytest

from smart_home.tests.factories import build_device


@pytest.fixture(autouse=True)
def _freeze_time(time_machine, now):
    time_machine.move_to(now.astimezone(UTC))


@pytest.fixture(autouse=True)
def _make_llm_unreachable(_freeze_time, send_message, settings, unused_tcp_port):
    settings.LLM_BASE_URL = f"http://127.0.0.1:{unused_tcp_port}"


def confirm_action(api_client, events):
    return api_client.post(f"/messages/{events[-1]['message']['id']}/action/confirm", {})


def test_unmatched_message_fails(send_message):
    events = send_message("Give me three names for a cat")

    assert events[-1] == {"type": "error", "code": "llm_unavailable"}


def test_reminder_is_saved_after_confirmation(send_message, api_client, user):
    confirm_action(api_client, send_message("remind me to water plants tomorrow at 8"))

    reminder = user.reminders.get()
    assert (reminder.text, reminder.due_at) == ("Water plants", datetime(2027, 1, 9, 7, tzinfo=UTC))


def test_event_in_the_past_gets_a_question_and_no_card(send_message):
    reply = send_message("add an event yesterday at 10")[-1]["message"]

    assert "already passed" in reply["content"]
    assert reply["action"] is None


def test_call_is_proposed(send_message):
    action = send_message("call Sam")[-1]["message"]["action"]

    assert (action["type"], action["args"]) == ("call_contact", {"contactName": "Sam"})


def test_light_turns_on_after_confirmation(send_message, api_client, link_devices, fake_hub):
    light = build_device(name="Kitchen light")
    link_devices(light)

    confirm_action(api_client, send_message("turn on the kitchen light"))

    assert fake_hub.rows[light.entity_id]["state"] == "on"

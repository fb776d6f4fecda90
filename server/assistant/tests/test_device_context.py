import pytest

from assistant.context import devices
from smart_home.models import HomeLink
from smart_home.tests.factories import build_device
from smart_home.tests.fake_hub import never_respond, respond_with
from smart_home.types import Domain, LinkStatus

GARAGE_DOOR = build_device(name="Garage door", domain=Domain.COVER, state="closed")
QUESTION = "is the garage open?"


@pytest.fixture
def get_system_prompt(fake_llm, send_message):
    def send_and_read_prompt(text):
        fake_llm.queue_text("OK")
        send_message(text)
        return fake_llm.requests[-1]["messages"][0]["content"]

    return send_and_read_prompt


def test_question_gets_the_current_state(get_system_prompt, link_devices, fake_hub):
    link_devices(GARAGE_DOOR)
    fake_hub.rows[GARAGE_DOOR.entity_id]["state"] = "open"

    assert '"Garage door", "type": "cover", "state": "open"' in get_system_prompt(QUESTION)


def test_stored_state_is_marked_when_the_hub_fails(get_system_prompt, link_devices, fake_hub):
    link_devices(GARAGE_DOOR)
    fake_hub.routes["/devices"] = respond_with(status=502)

    prompt = get_system_prompt(QUESTION)

    assert '"state": "closed"' in prompt
    assert "may have changed" in prompt


def test_giving_up_early_keeps_the_link_ok(get_system_prompt, link_devices, fake_hub, monkeypatch):
    link_devices(GARAGE_DOOR)
    monkeypatch.setattr(devices, "MAX_HUB_WAIT_SECONDS", 0.05)
    fake_hub.routes["/devices"] = never_respond

    get_system_prompt(QUESTION)

    assert HomeLink.objects.get().status == LinkStatus.OK


def test_unrelated_question_lists_no_device(get_system_prompt, link_devices, fake_hub):
    link_devices(GARAGE_DOOR)

    assert "Garage door" not in get_system_prompt("What is a noun?")
    assert fake_hub.requests == []


def test_large_home_lists_a_bounded_number_of_relevant_devices(get_system_prompt, link_devices):
    link_devices(*(build_device(name=f"Lamp {index}") for index in range(1999)), GARAGE_DOOR)

    prompt = get_system_prompt(QUESTION)

    assert "Garage door" in prompt
    assert prompt.count('{"name"') == devices.MAX_LISTED_DEVICE_COUNT

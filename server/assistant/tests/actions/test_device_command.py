import pytest

from assistant.actions.device_command import MAX_CANDIDATE_COUNT
from conversations.action_serializers.device import COMMAND_NAMES, COMMAND_OUTCOMES
from smart_home.tests.factories import build_device
from smart_home.tests.fake_hub import respond_with
from smart_home.types import CommandName, CommandOutcome, Domain

BEDROOM_CEILING = build_device(name="Ceiling light", area="Bedroom")
HALL_CEILING = build_device(name="Ceiling light", area="Hall")
COUNTER = build_device(name="Counter", area="Kitchen")
PENDANT = build_device(name="Pendant", area="Kitchen")
HEATER = build_device(name="Heater", domain=Domain.SWITCH, state="unavailable")


@pytest.fixture
def propose_command(propose_tool_call):
    def propose(command="turn_on", **arguments):
        return propose_tool_call("device_command", command=command, **arguments)

    return propose


@pytest.fixture
def confirm_choice(api_client, store_proposal):
    def confirm(outcome, devices):
        path = f"/messages/{store_proposal(outcome).id}/action/confirm"
        return api_client.post(path, {"entityIds": [device.entity_id for device in devices]})

    return confirm


def test_proposal_without_a_hub_points_to_the_smart_home_tab(propose_command):
    outcome = propose_command(name="lamp")

    assert outcome.action is None
    assert "Smart Home" in outcome.text


def test_proposal_does_not_call_the_hub(propose_command, link_devices, fake_hub):
    link_devices(COUNTER)

    assert propose_command(name="counter").text == "Shall I turn on Counter?"
    assert fake_hub.requests == []


def test_one_card_names_every_light_of_the_area(propose_command, link_devices):
    link_devices(COUNTER, PENDANT, HALL_CEILING)

    args = propose_command(name="kitchen light").action["args"]

    assert args["entityIds"] == [COUNTER.entity_id, PENDANT.entity_id]
    assert [device["name"] for device in args["devices"]] == ["Counter", "Pendant"]


@pytest.mark.parametrize(
    ("arguments", "expected_text"),
    [
        ({"area": "bathroom", "domain": "light"}, 'find a room called "bathroom"'),
        ({"name": "the bathroom lights"}, 'find a room or device called "bathroom"'),
        ({"name": "lamp 3"}, 'find "lamp 3" in your home'),
        ({"name": "counter", "command": "open"}, "can't open Counter"),
        ({"name": "counter", "command": "set_brightness"}, "what should it do?"),
    ],
)
def test_unusable_request_is_explained(propose_command, link_devices, arguments, expected_text):
    link_devices(COUNTER)

    outcome = propose_command(**arguments)

    assert outcome.action is None
    assert expected_text in outcome.text


def test_too_many_candidates_lead_to_a_question(propose_command, link_devices):
    link_devices(*(build_device(area=f"Room {index}") for index in range(MAX_CANDIDATE_COUNT + 1)))

    outcome = propose_command(domain="light")

    assert outcome.action is None
    assert "Which room" in outcome.text


def test_markdown_in_a_device_name_is_escaped(propose_command, link_devices):
    link_devices(build_device(name="*Lamp*"))

    assert propose_command(name="lamp").text == r"Shall I turn on \*Lamp\*?"


def test_confirmation_sends_the_command(propose_command, confirm_proposal, link_devices, fake_hub):
    link_devices(COUNTER)

    action = confirm_proposal(propose_command("set_brightness", name="counter", brightness=128))

    assert action["state"] == "done"
    assert fake_hub.rows[COUNTER.entity_id]["brightness"] == 128


def test_only_the_chosen_candidate_is_sent(propose_command, confirm_choice, link_devices, fake_hub):
    link_devices(BEDROOM_CEILING, HALL_CEILING)

    confirm_choice(propose_command(name="ceiling light"), [HALL_CEILING])

    assert [command["entityId"] for command in fake_hub.commands] == [HALL_CEILING.entity_id]


@pytest.mark.parametrize("devices", [[], [COUNTER]])
def test_choice_must_be_a_candidate(propose_command, confirm_choice, link_devices, devices):
    link_devices(BEDROOM_CEILING, HALL_CEILING, COUNTER)

    assert confirm_choice(propose_command(name="ceiling light"), devices).status_code == 400


def test_unavailable_device_fails_the_card(propose_command, confirm_proposal, link_devices):
    link_devices(HEATER)

    action = confirm_proposal(propose_command(name="heater"))

    (device,) = action["args"]["devices"]
    assert action["state"] == "failed"
    assert (device["name"], device["outcome"]) == ("Heater", "unavailable")


def test_unreachable_hub_fails_the_card(propose_command, confirm_proposal, link_devices, fake_hub):
    link_devices(COUNTER)
    fake_hub.routes["/command"] = respond_with(status=502)

    action = confirm_proposal(propose_command(name="counter"))

    assert (action["state"], action["error"]) == ("failed", "hub_unreachable")


def test_schema_lists_the_commands_and_outcomes_of_smart_home():
    assert (CommandName.values, CommandOutcome.values) == (COMMAND_NAMES, COMMAND_OUTCOMES)

import pytest

from assistant.actions.services import propose_tool_calls
from assistant.intents.matching import match_intent

pytestmark = pytest.mark.usefixtures("home_link")


def propose_args(text, context):
    tool_call = match_intent(text=text, context=context)
    return propose_tool_calls(tool_calls=[tool_call], context=context).action["args"]


@pytest.mark.parametrize(
    ("text", "command", "device_names"),
    [
        ("Turn on the kitchen light.", "turn_on", ["Kitchen light"]),
        ("lamp off please", "turn_off", ["Lamp"]),
        ("switch the lights on in the study", "turn_on", ["Lamp"]),
        ("turn off all the lights", "turn_off", ["Kitchen light", "Lamp"]),
        ("turn off the lights in the whole house", "turn_off", ["Kitchen light", "Lamp"]),
        ("open the curtains", "open", ["Curtains"]),
    ],
)
def test_device_request_selects_its_command_and_devices(context, text, command, device_names):
    args = propose_args(text, context)

    assert args["command"] == command
    assert [device["name"] for device in args["devices"]] == device_names


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("set the lamp to 50%", 128),
        ("lamp 50%", 128),
        ("dim the kitchen to twenty percent", 51),
        ("set the lamp to full brightness", 255),
    ],
)
def test_brightness_request_converts_its_level(context, text, expected):
    assert propose_args(text, context)["brightness"] == expected


@pytest.mark.parametrize(
    "text",
    [
        "how do I turn on dark mode",
        "don't turn on the light",
        "turn off the lamp in ten minutes",
        "open the curtains to 50%",
        "is the lamp on",
        "lamp on?",
        "set the lamp to red",
        "turn off all the lights in here",
        "turn off all the lights except the lamp",
    ],
)
def test_sentence_that_is_not_a_plain_command_does_not_match(context, text):
    assert match_intent(text=text, context=context) is None

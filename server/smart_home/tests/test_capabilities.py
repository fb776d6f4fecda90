import pytest

from smart_home.capabilities import has_target_state, is_entrance
from smart_home.tests.factories import build_device
from smart_home.types import Command, CommandName


@pytest.mark.parametrize(
    ("name", "domain", "device_class", "expected"),
    [
        ("Left bay", "cover", "garage", True),
        ("Driveway gate", "cover", None, True),
        ("Garage door opener", "switch", None, True),
        ("Garage blind", "cover", "blind", False),
        ("Gate light", "switch", None, False),
        ("Garage door", "light", None, False),
    ],
)
def test_is_entrance(name, domain, device_class, expected):
    assert is_entrance(name=name, domain=domain, device_class=device_class) is expected


@pytest.mark.parametrize(
    ("requested_brightness", "state", "brightness", "expected"),
    [(77, "on", 76, True), (77, "on", 200, False), (77, "on", None, False), (0, "off", None, True)],
)
def test_has_target_state_for_a_brightness(requested_brightness, state, brightness, expected):
    device = build_device(state=state, brightness=brightness)
    command = Command(CommandName.SET_BRIGHTNESS, requested_brightness)

    assert has_target_state(device, command) is expected


@pytest.mark.parametrize("state", ["unavailable", "unknown"])
def test_device_without_a_known_state_is_not_off(state):
    assert not has_target_state(build_device(state=state), Command(CommandName.TURN_OFF))

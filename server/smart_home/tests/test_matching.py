import pytest

from smart_home.matching import DeviceMatch, DeviceQuery, MatchKind, match_devices
from smart_home.tests.factories import build_device
from smart_home.types import Domain

BEDROOM_CEILING = build_device(name="Ceiling light", area="Bedroom")
HALL_CEILING = build_device(name="Ceiling light", area="Hall", area_aliases=["Corridor"])
COUNTER = build_device(name="Counter", area="Kitchen", aliases=["Worktop"])
PENDANT = build_device(name="Pendant", area="Kitchen", is_dimmable=False)
KETTLE = build_device(name="Kettle", area="Kitchen", domain=Domain.SWITCH)
BLIND = build_device(name="Roller", area="Garage", domain=Domain.COVER, device_class="blind")
GARAGE_DOOR = build_device(
    name="Garage door", area="Garage", domain=Domain.COVER, device_class="garage", is_entrance=True
)

LIGHTS = [BEDROOM_CEILING, HALL_CEILING, COUNTER, PENDANT]
HOME = [*LIGHTS, KETTLE, BLIND, GARAGE_DOOR]


def match_query(devices=HOME, command="turn_on", **query_fields):
    return match_devices(devices=devices, query=DeviceQuery(**query_fields), command=command)


def build_selection(*devices, is_approximate=False):
    return DeviceMatch(MatchKind.SELECTED, list(devices), is_approximate)


@pytest.mark.parametrize(
    "name", ["Counter", "the COUNTER", "worktop", "counter light", "kitchen counter lights"]
)
def test_device_is_selected_by_name_or_alias(name):
    assert match_query(name=name) == build_selection(COUNTER)


@pytest.mark.parametrize(
    ("device_name", "name"),
    [("Zoë\u2019s Lamp", "zoes lamp"), ("Lamp 2", "lamp two"), ("Spot-3", "spot3")],
)
def test_spelling_variants_are_equal(device_name, name):
    device = build_device(name=device_name)

    assert match_query([*HOME, device], name=name) == build_selection(device)


@pytest.mark.parametrize(
    "query", [{"area": "bathroom", "domain": "light"}, {"name": "bathroom lights"}]
)
def test_missing_room_is_reported_as_unknown(query):
    assert match_query(**query) == DeviceMatch(MatchKind.UNKNOWN_AREA)


def test_similar_room_name_is_not_a_match():
    devices = [build_device(name="Main bedroom ceiling light", area="Bedroom")]

    assert match_query(devices, name="main bathroom ceiling light").devices == []


def test_name_that_two_rooms_share_is_ambiguous():
    expected_match = DeviceMatch(MatchKind.AMBIGUOUS, [BEDROOM_CEILING, HALL_CEILING])

    assert match_query(name="ceiling light") == expected_match


@pytest.mark.parametrize(
    "query",
    [
        {"name": "ceiling light", "area": "the hall"},
        {"name": "ceiling light", "area": "corridor"},
        {"name": "ceiling light in the hall"},
        {"name": "hall ceiling light"},
    ],
)
def test_area_narrows_a_shared_name(query):
    assert match_query(**query) == build_selection(HALL_CEILING)


@pytest.mark.parametrize("query", [{"name": "the lights"}, {"domain": "light"}])
def test_lights_in_several_areas_are_ambiguous(query):
    assert match_query(**query) == DeviceMatch(MatchKind.AMBIGUOUS, LIGHTS)


def test_lights_without_areas_are_ambiguous():
    devices = [build_device(name="Desk"), build_device(name="Porch")]

    assert match_query(devices, name="lights").kind == MatchKind.AMBIGUOUS


@pytest.mark.parametrize("query", [{"name": "lights"}, {"domain": "light"}])
def test_all_selects_every_light(query):
    assert match_query(**query, is_all=True) == build_selection(*LIGHTS)


@pytest.mark.parametrize(
    "query",
    [
        {"name": "kitchen light"},
        {"name": "kitchen lighting"},
        {"name": "light", "area": "kitchen"},
        {"area": "kitchen", "domain": "light"},
    ],
)
def test_area_and_type_select_every_light_of_the_area(query):
    assert match_query(**query) == build_selection(COUNTER, PENDANT)


def test_exact_name_takes_precedence_over_the_area():
    kitchen_light = build_device(name="Kitchen light", area="Kitchen")

    match = match_query([*HOME, kitchen_light], name="kitchen light")

    assert match == build_selection(kitchen_light)


def test_plural_selects_the_area_although_a_device_has_the_name():
    kitchen_light = build_device(name="Kitchen light", area="Kitchen")

    match = match_query([*HOME, kitchen_light], name="kitchen lights")

    assert match == build_selection(COUNTER, PENDANT, kitchen_light)


@pytest.mark.parametrize("query", [{"name": "bedroom lights"}, {"area": "bedroom"}])
def test_area_excludes_another_whose_name_contains_it(query):
    devices = [*HOME, build_device(name="Lamp", area="Guest bedroom")]

    assert match_query(devices, **query) == build_selection(BEDROOM_CEILING)


def test_area_matches_names_in_a_home_without_areas():
    office_lamp = build_device(name="Office lamp")

    match = match_query([office_lamp, build_device(name="Porch")], area="office", domain="light")

    assert match == build_selection(office_lamp)


@pytest.mark.parametrize("prefix", ["Lamp", "Dining room ceiling spot"])
def test_different_number_is_not_a_match(prefix):
    devices = [build_device(name=f"{prefix} 1"), build_device(name=f"{prefix} 2")]

    assert match_query(devices, name=f"{prefix} 3") == DeviceMatch(MatchKind.NOT_FOUND)


@pytest.mark.parametrize("name", ["counter in ten minutes", "dark mode", "the", "?"])
def test_unexplained_words_are_not_a_match(name):
    assert match_query(name=name) == DeviceMatch(MatchKind.NOT_FOUND)


def test_misspelt_name_is_an_approximate_match():
    assert match_query(name="ketle") == build_selection(KETTLE, is_approximate=True)


def test_part_of_a_name_is_an_approximate_match():
    desk_lamp = build_device(name="Desk lamp")

    match = match_query([*HOME, desk_lamp], name="lamp")

    assert match == build_selection(desk_lamp, is_approximate=True)


def test_wrong_domain_does_not_hide_a_named_device():
    assert match_query(name="kettle", domain="light") == build_selection(KETTLE)


def test_brightness_skips_lights_that_cannot_dim():
    assert match_query(name="kitchen", command="set_brightness") == build_selection(COUNTER)


def test_named_device_without_the_capability_is_unsupported():
    match = match_query(name="pendant", command="set_brightness")

    assert match == DeviceMatch(MatchKind.UNSUPPORTED, [PENDANT])


def test_garage_door_is_selected_by_name():
    assert match_query(name="garage door", command="open") == build_selection(GARAGE_DOOR)


def test_group_excludes_the_garage_door():
    assert match_query(domain="cover", is_all=True, command="open") == build_selection(BLIND)


def test_group_of_only_entrances_selects_none():
    match = match_query([GARAGE_DOOR], domain="cover", is_all=True, command="open")

    assert match == DeviceMatch(MatchKind.AMBIGUOUS, [GARAGE_DOOR])


def test_area_with_a_door_and_a_blind_is_ambiguous():
    match = match_query(name="garage", command="open")

    assert match == DeviceMatch(MatchKind.AMBIGUOUS, [BLIND, GARAGE_DOOR])

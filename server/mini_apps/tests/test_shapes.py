import json

import pytest

from mini_apps.generation.shapes import MAX_KEY_COUNT, describe_stored_values

HTML = "<script>habits.push({ name, days });</script>"


@pytest.mark.parametrize(
    ("value", "expected_shape"),
    [
        ([{"name": "Read", "days": [1.5]}], "Array<{name: string, days: Array<number>}>"),
        ([True, None, "[not JSON"], "Array<boolean | null | string>"),
        ([], "Array<unknown>"),
        (json.dumps({"name": "Read"}), "JsonString<{name: string}>"),
    ],
)
def test_shape_describes_the_structure(value, expected_shape):
    description = describe_stored_values(stored_values={"habits": json.dumps(value)}, html=HTML)

    assert description == f'"habits": {expected_shape}'


def test_shape_hides_property_names_that_the_user_entered():
    description = describe_stored_values(stored_values={"log": '{"Therapy": 3}'}, html=HTML)

    assert description == '"log": {[key]: number}'


def test_description_counts_the_keys_beyond_its_limit():
    stored_values = {f"day{index}": "1" for index in range(MAX_KEY_COUNT + 7)}

    assert describe_stored_values(stored_values=stored_values, html=HTML).endswith("(7 more keys)")

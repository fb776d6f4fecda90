"""No input may cause a 5XX status or a response that openapi.yaml does not describe."""

from hypothesis import HealthCheck, given, settings, strategies
from schemathesis import GenerationMode

from tests.contract.operations import (
    build_valid_case,
    check_case,
    list_body_fields,
    parametrize_operations,
)

EDGE_VALUES = [[None], {"\ud800": 1}, 10**400, "NaN", "\0", "\ud800", "9999-12-31T23:59:59-23:59"]


def substitute_valid_values(fields, valid_values, data):
    """Replace all but a few of `fields`, since random ids and zones never pass the first check."""
    if isinstance(fields, dict) and (names := sorted(fields.keys() & valid_values.keys())):
        kept_names = data.draw(strategies.sets(strategies.sampled_from(names)))
        fields.update({name: valid_values[name] for name in names if name not in kept_names})


@parametrize_operations()
@settings(
    max_examples=settings().max_examples // 10,
    # send_case rolls each example back, so the examples can share the fixtures.
    suppress_health_check=list(HealthCheck),
)
@given(data=strategies.data())
def test_generated_request(operation, valid_values, headers, data):
    case = data.draw(strategies.one_of([operation.as_strategy(mode) for mode in GenerationMode]))
    substitute_valid_values(case.path_parameters, valid_values.path, data)
    substitute_valid_values(case.body, valid_values.body, data)

    check_case(case, headers)


@parametrize_operations()
def test_valid_request(operation, valid_values, headers):
    check_case(build_valid_case(operation, valid_values), headers)


@parametrize_operations(list_body_fields)
def test_edge_value_in_each_body_field(operation, valid_values, headers):
    for field_name in list_body_fields(operation):
        for value in EDGE_VALUES:
            check_case(build_valid_case(operation, valid_values, **{field_name: value}), headers)

from uuid import uuid4

from accounts.tests.factories import UserFactory, create_auth_headers
from tests.contract.operations import (
    build_valid_case,
    get_operation_id,
    parametrize_operations,
    send_case,
)

PUBLIC_OPERATION_IDS = {
    "createPasskeySignInOptions",
    "getHealth",
    "requestSignInCode",
    "verifyPasskey",
    "verifySignInCode",
}


@parametrize_operations(lambda operation: get_operation_id(operation) not in PUBLIC_OPERATION_IDS)
def test_operation_returns_401_without_a_token(operation):
    path_parameters = {item.name: str(uuid4()) for item in operation.path_parameters}

    response = send_case(operation.Case(path_parameters=path_parameters), headers={})

    assert response.status_code == 401


@parametrize_operations(lambda operation: operation.path_parameters)
def test_row_is_found_only_for_its_owner(operation, valid_values, headers):
    case = build_valid_case(operation, valid_values)

    assert send_case(case, headers).status_code in {200, 204}
    assert send_case(case, create_auth_headers(UserFactory())).status_code == 404

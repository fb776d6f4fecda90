from unittest.mock import Mock

import pytest
from django.db import OperationalError

from core.parsers import MAX_JSON_DEPTH


def patch_me(api_client, body):
    return api_client.patch("/me", body, content_type="application/json")


def build_nested_json(depth):
    return '{"a":' * depth + "1" + "}" * depth


def test_health_needs_no_token_and_no_query(anonymous_client, django_assert_num_queries):
    with django_assert_num_queries(0):
        assert anonymous_client.get("/health").status_code == 204


def test_unknown_path_returns_a_json_error(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unsupported_method_returns_a_json_error(api_client):
    response = api_client.put("/me")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


@pytest.mark.parametrize("body", ["{", "[]", "null", '{"ttsRate": NaN}', b"\xff"])
def test_malformed_body_returns_400(api_client, body):
    response = patch_me(api_client, body)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_request")


def test_response_is_not_cacheable(api_client):
    assert api_client.get("/me")["Cache-Control"] == "no-store"


def test_body_at_the_nesting_limit_is_accepted(api_client):
    assert patch_me(api_client, build_nested_json(MAX_JSON_DEPTH)).status_code == 200


@pytest.mark.parametrize("depth", [MAX_JSON_DEPTH + 1, 100_000])
def test_deeper_body_returns_400(api_client, depth):
    response = patch_me(api_client, build_nested_json(depth))

    assert response.status_code == 400
    assert response.json()["detail"] == "JSON nesting exceeds 64 levels"


def test_database_outage_returns_503(api_client, monkeypatch):
    monkeypatch.setattr("django.db.connection.cursor", Mock(side_effect=OperationalError))

    response = api_client.get("/me")

    monkeypatch.undo()
    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_unexpected_error_returns_500_without_its_message(api_client, monkeypatch):
    monkeypatch.setattr("accounts.views.update_user", Mock(side_effect=ValueError("private")))
    api_client.raise_request_exception = False

    response = patch_me(api_client, "{}")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "detail": "unexpected server error"}

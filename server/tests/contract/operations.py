import pytest
import requests
import schemathesis
import yaml
from asgiref.sync import async_to_sync
from django.db import transaction
from django.test import AsyncClient
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from assistant.generation_runner import generation_runner
from config.settings.environment import SERVER_DIRECTORY


def _load_schema():
    """Schemathesis validates whole server-sent events, and openapi.yaml describes their `data`."""
    document = yaml.safe_load((SERVER_DIRECTORY / "openapi.yaml").read_text())
    stream_response = document["paths"]["/assistant/stream"]["post"]["responses"]["200"]
    stream = stream_response["content"]["text/event-stream"]
    data_schema = {"contentMediaType": "application/json", "contentSchema": stream["schema"]}
    stream["schema"] = {"properties": {"data": data_schema}}
    return schemathesis.openapi.from_dict(document)


SCHEMA = _load_schema()
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
RESPONSE_CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def get_operation_id(operation):
    return operation.definition.raw["operationId"]


def parametrize_operations(condition=None):
    operations = list(filter(condition, OPERATIONS))
    return pytest.mark.parametrize("operation", operations, ids=get_operation_id)


def list_body_fields(operation):
    request_body = operation.definition.raw.get("requestBody")
    if request_body is None:
        return []
    return _list_properties(request_body["content"]["application/json"]["schema"])


def build_valid_case(operation, valid_values, **body_overrides):
    path_parameters = {
        item.name: valid_values.path[item.name] for item in operation.path_parameters
    }
    body = {name: valid_values.body[name] for name in list_body_fields(operation)}
    return operation.Case(
        path_parameters=path_parameters, body=body | body_overrides, media_type="application/json"
    )


def send_case(case, headers):
    """Send `case` in this process, then roll back, so that each request finds the same rows."""
    request = requests.Request(**case.as_transport_kwargs(base_url="http://testserver")).prepare()
    with transaction.atomic():
        response = async_to_sync(_send_request)(request, headers)
        transaction.set_rollback(True)
    return response


def check_case(case, headers):
    case.validate_response(send_case(case, headers), checks=RESPONSE_CHECKS)


def _list_properties(reference):
    schema = SCHEMA.raw_schema["components"]["schemas"][reference["$ref"].rpartition("/")[2]]
    if "oneOf" in schema:
        return [name for variant in schema["oneOf"] for name in _list_properties(variant)]
    return list(schema["properties"])


async def _send_request(request, headers):
    response = await AsyncClient().generic(
        request.method,
        request.path_url,
        request.body or b"",
        content_type="application/json",
        headers=headers,
    )
    if response.streaming:
        content = b"".join([chunk async for chunk in response.streaming_content])
        await generation_runner.shut_down()
    else:
        content = response.content

    return schemathesis.Response(
        status_code=response.status_code,
        headers={name: [value] for name, value in response.items()},
        content=content,
        request=request,
        elapsed=0,
        verify=False,
    )

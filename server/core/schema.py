from typing import Any

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string", "description": "Stable identifier that clients translate."},
        "detail": {"type": "string", "description": "Explanation for programmers."},
        "fieldErrors": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
        "retryAfterSeconds": {"type": "integer"},
    },
    "required": ["code", "detail"],
}

ERROR_RESPONSE = {
    "description": "The request failed.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}},
}


def add_error_responses(result: dict[str, Any], **_kwargs: object) -> dict[str, Any]:
    """Declare the common error body on every operation of the OpenAPI document `result`."""
    result["components"]["schemas"]["ApiError"] = ERROR_SCHEMA
    result["components"]["responses"] = {"Error": ERROR_RESPONSE}

    for path_item in result["paths"].values():
        for operation in path_item.values():
            for status_range in ("4XX", "5XX"):
                operation["responses"][status_range] = {"$ref": "#/components/responses/Error"}

    return result

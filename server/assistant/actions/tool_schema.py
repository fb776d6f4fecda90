"""Flat JSON schemas without nulls, unions or references, which every LLM provider accepts."""

from typing import Any

from rest_framework import serializers

JSON_TYPES = (
    (serializers.BooleanField, "boolean"),
    (serializers.IntegerField, "integer"),
)


def build_tool_schema(serializer: serializers.Serializer[Any]) -> dict[str, Any]:
    fields = serializer.fields
    return {
        "type": "object",
        "properties": {name: _build_property_schema(field) for name, field in fields.items()},
        "required": [name for name, field in fields.items() if field.required],
    }


def _build_property_schema(field: serializers.Field[Any, Any, Any, Any]) -> dict[str, Any]:
    json_type = next(
        (name for field_class, name in JSON_TYPES if isinstance(field, field_class)), "string"
    )
    schema = {
        "type": json_type,
        "description": field.help_text,
        "enum": list(field.choices) if isinstance(field, serializers.ChoiceField) else None,
        "minimum": getattr(field, "min_value", None),
        "maximum": getattr(field, "max_value", None),
    }
    return {keyword: value for keyword, value in schema.items() if value is not None}

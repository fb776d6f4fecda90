"""Describes the structure of stored AppData for the LLM, without any stored value."""

import json
import re
from collections.abc import Iterable, Mapping
from itertools import islice

MAX_KEY_COUNT = 50
MAX_DEPTH = 6
MAX_SAMPLE_COUNT = 20
MAX_SHAPE_LENGTH = 500


def describe_stored_values(*, stored_values: Mapping[str, str], html: str) -> str:
    """Return one line for each key of `stored_values`, whose values are JSON text.

    A property name can be user content, such as a habit's name. Only names that occur in `html`
    are listed; the others appear as `[key]`.
    """
    source_names = frozenset(re.findall(r"[^\W\d]\w*", html))
    lines = [
        f"{json.dumps(key)}: {_describe_value(json.loads(value), source_names)[:MAX_SHAPE_LENGTH]}"
        for key, value in islice(stored_values.items(), MAX_KEY_COUNT)
    ]
    if len(stored_values) > MAX_KEY_COUNT:
        lines.append(f"({len(stored_values) - MAX_KEY_COUNT} more keys)")
    return "\n".join(lines) or "(nothing is stored yet)"


def _describe_value(value: object, source_names: frozenset[str], depth: int = 0) -> str:
    if depth == MAX_DEPTH:
        return "unknown"

    match value:
        case dict():
            return _describe_object(value, source_names, depth + 1)
        case list():
            return f"Array<{_describe_union(value, source_names, depth + 1)}>"
        case str():
            return _describe_string(value, source_names, depth + 1)
        case None:
            return "null"
        case _:
            return "boolean" if isinstance(value, bool) else "number"


def _describe_object(value: dict[str, object], source_names: frozenset[str], depth: int) -> str:
    properties = [
        f"{name}: {_describe_value(item, source_names, depth)}"
        for name, item in value.items()
        if name in source_names
    ]
    other_items = [item for name, item in value.items() if name not in source_names]
    if other_items:
        properties.append(f"[key]: {_describe_union(other_items, source_names, depth)}")
    return "{" + ", ".join(properties) + "}"


def _describe_union(items: Iterable[object], source_names: frozenset[str], depth: int) -> str:
    samples = islice(items, MAX_SAMPLE_COUNT)
    shapes = {_describe_value(item, source_names, depth) for item in samples}
    return " | ".join(sorted(shapes)) or "unknown"


def _describe_string(value: str, source_names: frozenset[str], depth: int) -> str:
    """Look inside JSON text, which is how an app stores a structure in localStorage."""
    if not value.startswith(("[", "{")):
        return "string"
    try:
        content = json.loads(value)
    except (ValueError, RecursionError):
        return "string"
    return f"JsonString<{_describe_value(content, source_names, depth)}>"

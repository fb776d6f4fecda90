"""Produces the export a row at a time, so that memory use is independent of its size."""

import json
import re
from collections.abc import Iterator
from typing import Any
from uuid import UUID

from django.core.serializers.json import DjangoJSONEncoder

from privacy.tables import USER_TABLES, UserTable

FORMAT_VERSION = 1
ROW_LINE_START = "\n    "


def generate_export_json(*, user_id: UUID) -> Iterator[bytes]:
    yield f'{{\n  "formatVersion": {FORMAT_VERSION}'.encode()

    for table in USER_TABLES:
        yield f',\n  "{table.export_key}": ['.encode()
        for index, row in enumerate(_read_rows(table, user_id)):
            if index > 0:
                yield b","
            yield _encode_row(row)
        yield b"\n  ]"

    yield b"\n}\n"


def _read_rows(table: UserTable, user_id: UUID) -> Iterator[dict[str, Any]]:
    column_names = [
        field.attname
        for field in table.model._meta.fields  # noqa: SLF001
        if field.name not in table.unexported_fields
    ]
    ordering = "created_at" if "created_at" in column_names else "pk"
    rows = table.get_rows(user_id).order_by(ordering).values(*column_names)
    return rows.iterator(chunk_size=table.batch_size)


def _encode_row(row: dict[str, Any]) -> bytes:
    camel_case_row = {_convert_to_camel_case(name): value for name, value in row.items()}
    text = json.dumps(camel_case_row, cls=DjangoJSONEncoder, ensure_ascii=False, indent=2)
    indented_text = ROW_LINE_START + text.replace("\n", ROW_LINE_START)
    # UTF-8 cannot encode a lone surrogate; this error handler writes it as a JSON escape.
    return indented_text.encode(errors="backslashreplace")


def _convert_to_camel_case(name: str) -> str:
    return re.sub(r"_([a-z])", lambda match: match[1].upper(), name)

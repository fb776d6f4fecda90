from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError
from django.db import DataError
from rest_framework import pagination
from rest_framework.exceptions import NotFound
from rest_framework.response import Response


class CursorPagination(pagination.CursorPagination):
    """Pages as `{results, next}`, where `next` is the following page's `cursor` parameter."""

    page_size = 50
    ordering: str | tuple[str, ...] = "-created_at"

    def paginate_queryset(self, *args: Any, **kwargs: Any) -> list[Any] | None:
        try:
            return super().paginate_queryset(*args, **kwargs)
        except (DataError, ValidationError, ValueError) as error:
            # DRF passes the position in a cursor to the ORM without validating it.
            raise NotFound(self.invalid_cursor_message) from error

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self._get_next_cursor()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
            "required": ["results", "next"],
        }

    def _get_next_cursor(self) -> str | None:
        next_url = self.get_next_link()
        if next_url is None:
            return None
        query = parse_qs(urlsplit(next_url).query, keep_blank_values=True)
        return query[self.cursor_query_param][0]

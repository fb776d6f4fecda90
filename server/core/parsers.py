import re
from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_JSON_DEPTH = 64
# The largest valid body, an app with 2,000 data entries, has about 16,000.
MAX_JSON_TOKEN_COUNT = 20_000

# A string, a bracket or a comma. The closing quote is optional, which keeps the scan linear.
_TOKEN_PATTERN = re.compile(rb'"(?:[^"\\]++|\\.)*+"?|(?P<opening>[\[{])|(?P<closing>[\]}])|,')


class BoundedJSONParser(JSONParser):
    """Checks the structure before decoding, because 4 MiB of `{},` decodes to over 100 MB."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read()
        _check_structure(body)
        # Omitting parser_context decodes as UTF-8, whatever charset the client names.
        return super().parse(BytesIO(body))


def _check_structure(body: bytes) -> None:
    depth = 0
    for token_count, token in enumerate(_TOKEN_PATTERN.finditer(body), start=1):
        if token["opening"]:
            depth += 1
        elif token["closing"]:
            depth -= 1

        if depth > MAX_JSON_DEPTH:
            raise ParseError(f"JSON nesting exceeds {MAX_JSON_DEPTH} levels")
        if token_count > MAX_JSON_TOKEN_COUNT:
            raise ParseError(f"JSON has over {MAX_JSON_TOKEN_COUNT} strings, brackets and commas")

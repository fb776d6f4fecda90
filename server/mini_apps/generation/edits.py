"""Parses and applies the search-and-replace edits of prompts/edit_format.md."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

SEARCH_MARKER_PATTERN = re.compile(r"^<{7} SEARCH *\n", re.MULTILINE)
DIVIDER_PATTERN = re.compile(r"^={7} *\n", re.MULTILINE)
REPLACE_MARKER_PATTERN = re.compile(r"^>{7} REPLACE *$", re.MULTILINE)


class InvalidEditError(Exception):
    """The edits are malformed, or one does not apply exactly once."""


@dataclass(frozen=True)
class Edit:
    search: str
    replacement: str


def parse_edits(answer: str) -> list[Edit]:
    _introduction, *blocks = SEARCH_MARKER_PATTERN.split(answer)
    if not blocks:
        raise InvalidEditError("answer has no SEARCH marker")
    return [_parse_block(block) for block in blocks]


def apply_edits(source: str, edits: Sequence[Edit]) -> str:
    for edit_index, edit in enumerate(edits):
        # str.count() would miss a second match that overlaps the first.
        match_index = source.find(edit.search)
        if match_index == -1 or match_index != source.rfind(edit.search):
            raise InvalidEditError(f"edits[{edit_index}].search must match exactly once")
        source = source.replace(edit.search, edit.replacement)
    return source


def _parse_block(block: str) -> Edit:
    body, _trailing_text = _split_once(REPLACE_MARKER_PATTERN, block)
    search, replacement = _split_once(DIVIDER_PATTERN, body)
    return Edit(search=search.removesuffix("\n"), replacement=replacement.removesuffix("\n"))


def _split_once(marker: re.Pattern[str], text: str) -> tuple[str, str]:
    parts = marker.split(text)
    match parts:
        case [before, after]:
            return before, after
        case _:
            raise InvalidEditError(f"edit has {len(parts) - 1} lines matching {marker.pattern!r}")

from collections.abc import Mapping
from pathlib import Path

from mini_apps.generation.shapes import describe_stored_values


def _read_prompt(*file_names: str) -> str:
    paths = [Path(__file__).with_name(file_name) for file_name in file_names]
    return "\n".join(path.read_text(encoding="utf-8") for path in paths)


DOCUMENT_INSTRUCTIONS = _read_prompt("app_rules.md", "document_format.md")
EDIT_INSTRUCTIONS = _read_prompt("app_rules.md", "edit_format.md")
IMPROVEMENT_REQUEST_TEMPLATE = _read_prompt("improvement_request.md")


def format_improvement_request(
    *, html: str, instruction: str, stored_values: Mapping[str, str]
) -> str:
    shapes = describe_stored_values(stored_values=stored_values, html=html)
    return IMPROVEMENT_REQUEST_TEMPLATE.format(html=html, shapes=shapes, instruction=instruction)


def format_repair_request(defects: list[str]) -> str:
    lines = [f"- {defect}" for defect in defects]
    return "\n".join(["Fix these defects and answer with the complete file:", *lines])

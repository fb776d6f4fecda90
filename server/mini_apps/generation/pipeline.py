"""Turns a description or an instruction into a validated, self-contained HTML file."""

from collections.abc import Mapping

from llm.types import ChatMessage
from mini_apps.errors import BuildFailedError
from mini_apps.generation import prompts
from mini_apps.generation.completion import Progress, request_answer
from mini_apps.generation.document import (
    add_base_stylesheet,
    extract_document,
    remove_base_stylesheet,
)
from mini_apps.generation.edits import InvalidEditError, apply_edits, parse_edits
from mini_apps.generation.validation import find_defects
from mini_apps.limits import MAX_HTML_BYTE_COUNT
from mini_apps.models import BuildErrorCode, BuildStatus


async def generate_app(*, description: str, progress: Progress) -> str:
    request = ChatMessage("user", description)
    source = await _request_document([request], progress)
    return await _validate_or_repair(source, request, progress)


async def improve_app(
    *, html: str, instruction: str, stored_values: Mapping[str, str], progress: Progress
) -> str:
    current_source = remove_base_stylesheet(html)
    content = prompts.format_improvement_request(
        html=current_source, instruction=instruction, stored_values=stored_values
    )
    request = ChatMessage("user", content)

    try:
        source = await _request_edited_source(current_source, request, progress)
    except InvalidEditError:
        source = await _request_document([request], progress)
    return await _validate_or_repair(source, request, progress)


async def _request_edited_source(source: str, request: ChatMessage, progress: Progress) -> str:
    answer = await request_answer(prompts.EDIT_INSTRUCTIONS, [request], progress)
    if answer.is_truncated:
        raise InvalidEditError("answer reached the output token limit")

    edited_source = extract_document(apply_edits(source, parse_edits(answer.text)))
    if edited_source is None:
        raise InvalidEditError("edits removed the <html> root")
    return edited_source


async def _request_document(messages: list[ChatMessage], progress: Progress) -> str:
    answer = await request_answer(prompts.DOCUMENT_INSTRUCTIONS, messages, progress)
    source = extract_document(answer.text)
    if source is None:
        raise BuildFailedError(BuildErrorCode.INVALID_OUTPUT, "answer has no <html> root")
    return source


async def _validate_or_repair(source: str, request: ChatMessage, progress: Progress) -> str:
    """Give the LLM one attempt to repair `source`, then return it with the base stylesheet."""
    progress.status = BuildStatus.VALIDATING

    if defects := find_defects(source):
        repair_request = ChatMessage("user", prompts.format_repair_request(defects))
        messages = [request, ChatMessage("assistant", source), repair_request]
        source = await _request_document(messages, progress)
        if find_defects(source):
            raise BuildFailedError(BuildErrorCode.INVALID_OUTPUT, "defects remain after the repair")

    html = add_base_stylesheet(source)
    if len(html.encode()) > MAX_HTML_BYTE_COUNT:
        detail = f"html exceeds {MAX_HTML_BYTE_COUNT} bytes"
        raise BuildFailedError(BuildErrorCode.INVALID_OUTPUT, detail)
    return html

"""Reads the HTML document out of an LLM answer, and adds or removes the base stylesheet."""

import re
from pathlib import Path

from selectolax.lexbor import LexborHTMLParser

BASE_CSS = Path(__file__).with_name("base.css").read_text(encoding="utf-8")
BASE_STYLE_TAG = '<style id="sayso-base">'

BASE_STYLE_PATTERN = re.compile(f"{BASE_STYLE_TAG}.*?</style>", re.DOTALL)
# The lookahead skips a sentence that only mentions the tag.
ROOT_PATTERN = re.compile(r"(<!doctype html>\s*)?<html(\s[^<>]*)?>(?=\s*<)", re.IGNORECASE)
ROOT_END_PATTERN = re.compile(r"</html\s*>", re.IGNORECASE)
HEAD_START_PATTERN = re.compile(r"<html(\s[^<>]*)?>(\s*<head(\s[^<>]*)?>)?", re.IGNORECASE)


def extract_document(answer: str) -> str | None:
    """Drop code fences and sentences around the document. Return None without an <html> root.

    This reads the raw text, because an HTML5 parser adds a missing root.
    """
    root = ROOT_PATTERN.search(answer)
    if root is None:
        return None

    end_indexes = [match.end() for match in ROOT_END_PATTERN.finditer(answer, root.end())]
    return answer[root.start() : max(end_indexes, default=len(answer))]


def read_title(html: str) -> str:
    title = LexborHTMLParser(html).css_first("head > title")
    return " ".join(title.text().split()) if title else ""


def add_base_stylesheet(html: str) -> str:
    """Insert the stylesheet first in <head>, so that the app's own rules override it."""
    style_element = f"{BASE_STYLE_TAG}{BASE_CSS}</style>"
    return HEAD_START_PATTERN.sub(lambda match: match[0] + style_element, html, count=1)


def remove_base_stylesheet(html: str) -> str:
    return BASE_STYLE_PATTERN.sub("", html, count=1)

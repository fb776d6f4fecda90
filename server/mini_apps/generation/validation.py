"""Finds what would stop a generated app from working.

The results are instructions for the LLM's repair attempt. These checks are not a security
boundary: the sandbox on the phone is.
"""

import re
from collections.abc import Iterator

import quickjs
from selectolax.lexbor import LexborHTMLParser

from mini_apps.generation.document import ROOT_END_PATTERN

MAX_DEFECT_COUNT = 10
MAX_DEFECT_LENGTH = 300

UNSUPPORTED_ELEMENT_SELECTORS = (
    "iframe",
    "object",
    "embed",
    "link",
    "base",
    'meta[http-equiv="refresh" i]',
    'input[type="file" i]',
)
URL_ATTRIBUTES = frozenset({"src", "srcset", "href", "xlink:href", "poster", "action"})
INLINE_URL_PREFIXES = ("#", "data:", "blob:", "javascript:")
CLASSIC_SCRIPT_TYPES = frozenset({"", "text/javascript", "application/javascript"})

EXTERNAL_CSS_PATTERN = re.compile(r"""@import\b|url\(\s*["']?(https?:)?//""", re.IGNORECASE)
NETWORK_SCRIPT_PATTERN = re.compile(
    r"""
    \bfetch\(
    | \bnew\s+(XMLHttpRequest|WebSocket|EventSource|\w*RTCPeerConnection)\b
    | ["'`]https?://(?!www\.w3\.org/)\w[\w.-]*  # www.w3.org only names the SVG namespace.
    """,
    re.VERBOSE,
)
CODE_NOUNS = "code|file|app|html|markup|css|styles?|scripts?|js|javascript|functions?|logic"
PLACEHOLDER_PATTERN = re.compile(
    rf"""
    (//|/\*|<!--) [ \t(\[]*
    (
        (\.\.\.|…) [ \t)\]]* ($|\*/|-->)
        | [^\n]{{0,20}}? \b(
            rest\ of\ (the\ )?(\w+\ )?({CODE_NOUNS})
            | (existing|previous|remaining)\ (code|markup|css|styles|functions)
            | ({CODE_NOUNS})\ (\w+\ )?(unchanged|the\ same|as\ before|omitted|goes\ here)
        )\b
    )
    """,
    re.IGNORECASE | re.MULTILINE | re.VERBOSE,
)


def find_defects(html: str) -> list[str]:
    if not ROOT_END_PATTERN.search(html):
        return ["The file is truncated before </html>. Write a shorter, complete file."]

    tree = LexborHTMLParser(html)
    scripts = list(_iterate_scripts(tree))
    defects = [
        *_find_placeholders(html),
        *_find_syntax_errors(scripts),
        *_find_unsupported_elements(tree),
        *_find_external_urls(tree),
        *_find_network_use(html, scripts),
    ]
    return [defect[:MAX_DEFECT_LENGTH] for defect in defects[:MAX_DEFECT_COUNT]]


def _iterate_attributes(tree: LexborHTMLParser) -> Iterator[tuple[str, str]]:
    for element in tree.css("*"):
        for name, value in element.attributes.items():
            if value:
                yield name, value.strip()


def _iterate_scripts(tree: LexborHTMLParser) -> Iterator[str]:
    """Yield each script and event handler as the source of a classic script."""
    for script in tree.css("script"):
        script_type = (script.attributes.get("type") or "").lower()
        if script_type in CLASSIC_SCRIPT_TYPES:
            yield script.text()
        elif script_type == "module":
            # QuickJS cannot compile a module without running it. The wrapper admits top-level
            # await and rejects import.
            yield f"(async function () {{{script.text()}\n}})"

    for name, value in _iterate_attributes(tree):
        if name.startswith("on"):
            yield f"(function (event) {{{value}\n}})"


def _find_placeholders(html: str) -> Iterator[str]:
    for match in PLACEHOLDER_PATTERN.finditer(html):
        yield f"The comment {match[0]!r} stands for missing code. Write the code in full."


def _find_syntax_errors(scripts: list[str]) -> Iterator[str]:
    context = quickjs.Context()
    for source in scripts:
        try:
            context.compile(source)
        except (quickjs.JSException, quickjs.StackOverflow, ValueError) as error:
            yield f"The script that starts with {source.strip()[:40]!r} does not parse: {error}"


def _find_unsupported_elements(tree: LexborHTMLParser) -> Iterator[str]:
    for selector in UNSUPPORTED_ELEMENT_SELECTORS:
        if tree.css_first(selector):
            yield f"The sandbox does not support the element {selector}. Remove it."


def _find_external_urls(tree: LexborHTMLParser) -> Iterator[str]:
    for name, value in _iterate_attributes(tree):
        if name in URL_ATTRIBUTES and not value.lower().startswith(INLINE_URL_PREFIXES):
            yield f"The app must be self-contained. Remove the external resource {name}={value!r}."


def _find_network_use(html: str, scripts: list[str]) -> Iterator[str]:
    matches = [
        *EXTERNAL_CSS_PATTERN.finditer(html),
        *NETWORK_SCRIPT_PATTERN.finditer("\n".join(scripts)),
    ]
    for match in matches:
        yield f"The app has no network. Remove the external resource at {match[0]!r}."

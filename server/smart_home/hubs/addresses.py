"""Parses a hub address as people type or paste it."""

import re
from dataclasses import dataclass

import httpx

from smart_home.errors import InvalidHubAddressError

MAX_PORT = 65_535

_SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*://", re.IGNORECASE)
_HOST_PATTERN = re.compile(rb"[a-z0-9_-]{1,63}(\.[a-z0-9_-]{1,63})*\.?|[0-9a-f:.]*:[0-9a-f:.]*")
# Includes the zero-width characters that come along when text is copied from a page.
_WHITESPACE_PATTERN = re.compile("[\\s\u200b-\u200f\ufeff]+")


@dataclass(frozen=True)
class HubAddress:
    url: httpx.URL
    has_explicit_scheme: bool


def parse_hub_address(text: str) -> HubAddress:
    """Return `text` as a URL without whitespace, credentials, query or trailing slash."""
    text = _WHITESPACE_PATTERN.sub("", text)
    has_explicit_scheme = _SCHEME_PATTERN.match(text) is not None

    try:
        url = httpx.URL(text if has_explicit_scheme else f"https://{text}")
        path = url.raw_path.partition(b"?")[0].rstrip(b"/")
        url = url.copy_with(userinfo=b"", raw_path=path, fragment=None)
        # Reading `host` decodes punycode, which raises for a malformed label.
        has_valid_host = bool(url.host and _HOST_PATTERN.fullmatch(url.raw_host.lower()))
    except (httpx.InvalidURL, UnicodeError) as error:
        raise InvalidHubAddressError("baseUrl is not a URL") from error

    if url.scheme not in ("http", "https"):
        raise InvalidHubAddressError("baseUrl must use the http or https scheme")
    if not has_valid_host:
        raise InvalidHubAddressError("baseUrl must contain a host name or an IP address")
    if url.port is not None and not 1 <= url.port <= MAX_PORT:
        raise InvalidHubAddressError(f"the port of baseUrl must be between 1 and {MAX_PORT}")

    return HubAddress(url, has_explicit_scheme)

from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from smart_home.errors import InvalidHubAddressError
from smart_home.hubs.addresses import parse_hub_address


@pytest.mark.parametrize(
    ("text", "expected_url"),
    [
        ("hub.example", "https://hub.example"),
        ("  https://hub.example/ \n", "https://hub.example"),
        ("https:// hub. example", "https://hub.example"),
        ("\u200bHTTPS://Hub.Example", "https://hub.example"),
        ("hub.example:8123", "https://hub.example:8123"),
        ("http://hub.example/bridge/?edit=1#top", "http://hub.example/bridge"),
        ("https://name:secret@hub.example", "https://hub.example"),
        ("https://[2001:db8::1]:8123/", "https://[2001:db8::1]:8123"),
        ("küche.example", "https://xn--kche-0ra.example"),
    ],
)
def test_parse_hub_address_normalises_pasted_text(text, expected_url):
    assert str(parse_hub_address(text).url) == expected_url


@pytest.mark.parametrize(
    "text",
    [
        "https://",
        "ftp://hub.example",
        "hub.example:port",
        "hub.example:99999",
        "hub..example",
        "https://[::1",
        "<hub>",
        "xn--.example",
    ],
)
def test_parse_hub_address_rejects_malformed_text(text):
    with pytest.raises(InvalidHubAddressError):
        parse_hub_address(text)


@given(st.text() | st.text(alphabet="htps:/.[]@%?#-1aßxn\\"))
def test_parse_hub_address_accepts_its_own_output(text):
    url = None
    with suppress(InvalidHubAddressError):
        url = parse_hub_address(text).url

    assert url is None or parse_hub_address(str(url)).url == url

"""`resolve_hub_address` opens no connection, and `dns_records` replaces its resolver."""

import asyncio
from ipaddress import ip_network

import pytest

from smart_home.errors import HubUnreachableError, InsecureHubAddressError, PrivateHubAddressError
from smart_home.hubs.addresses import parse_hub_address
from smart_home.hubs.guard import resolve_hub_address

PUBLIC_IPV4 = "93.184.216.34"
PUBLIC_IPV6 = "2606:2800:220:1::1"


def resolve_address(text):
    return asyncio.run(resolve_hub_address(parse_hub_address(text)))


@pytest.mark.parametrize("ip_address", [PUBLIC_IPV4, PUBLIC_IPV6])
def test_public_address_is_accepted(dns_records, ip_address):
    dns_records["hub.example"] = [ip_address]

    assert resolve_address("hub.example").ip_address == ip_address


@pytest.mark.parametrize(
    "ip_address",
    [
        pytest.param("127.0.0.1", id="loopback"),
        pytest.param("192.168.1.20", id="private"),
        pytest.param("169.254.10.10", id="link-local"),
        pytest.param("100.64.0.1", id="carrier-grade NAT"),
        pytest.param("0.0.0.0", id="unspecified"),
        pytest.param("233.252.0.1", id="multicast"),
        pytest.param("::1", id="IPv6 loopback"),
        pytest.param("fd12::1", id="unique local"),
        pytest.param("ff0e::1", id="IPv6 multicast"),
        pytest.param("::ffff:127.0.0.1", id="IPv4-mapped"),
        pytest.param("64:ff9b::7f00:1", id="NAT64"),
        pytest.param("2002:7f00:1::", id="6to4"),
        pytest.param("2001:0:7f00:1::1", id="Teredo"),
    ],
)
def test_non_public_address_is_refused(dns_records, ip_address):
    dns_records["hub.example"] = [ip_address]

    with pytest.raises(PrivateHubAddressError):
        resolve_address("hub.example")


def test_host_is_refused_when_one_of_its_addresses_is_private(dns_records):
    dns_records["hub.example"] = [PUBLIC_IPV4, "127.0.0.1"]

    with pytest.raises(PrivateHubAddressError):
        resolve_address("hub.example")


def test_ipv4_address_is_preferred(dns_records):
    dns_records["hub.example"] = [PUBLIC_IPV6, PUBLIC_IPV4]

    assert resolve_address("hub.example").ip_address == PUBLIC_IPV4


def test_http_is_refused_for_a_public_address(dns_records):
    dns_records["hub.example"] = [PUBLIC_IPV4]

    with pytest.raises(InsecureHubAddressError):
        resolve_address("http://hub.example")


@pytest.mark.parametrize(
    ("text", "expected_scheme"),
    [("http://127.0.0.1", "http"), ("127.0.0.1", "http"), ("https://127.0.0.1", "https")],
)
def test_allowed_network_accepts_either_scheme(loopback_allowed, text, expected_scheme):
    assert resolve_address(text).url.scheme == expected_scheme


def test_allowed_network_does_not_admit_other_private_addresses(settings):
    settings.HUB_ALLOWED_NETWORKS = [ip_network("127.1.0.0/16")]

    with pytest.raises(PrivateHubAddressError):
        resolve_address("http://127.0.0.1")


@pytest.mark.parametrize("text", ["http://homeassistant.local:8123", "homeassistant", "hub.lan"])
def test_unresolvable_home_network_name_is_reported_as_private(text):
    with pytest.raises(PrivateHubAddressError):
        resolve_address(text)


def test_unresolvable_public_name_is_reported_as_unreachable():
    with pytest.raises(HubUnreachableError):
        resolve_address("hub.example")

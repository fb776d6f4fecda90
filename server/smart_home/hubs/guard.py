"""Keeps a user-supplied hub address from reaching the server's own networks."""

import asyncio
import socket
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

import httpx
from django.conf import settings

from smart_home.errors import HubUnreachableError, InsecureHubAddressError, PrivateHubAddressError
from smart_home.hubs.addresses import HubAddress

IpAddress = IPv4Address | IPv6Address

_HOME_NETWORK_SUFFIXES = (".local", ".lan", ".home", ".home.arpa", ".internal", ".localdomain")

# Outside this block lie NAT64 and IPv4-compatible addresses, which `is_global` accepts.
_IPV6_GLOBAL_UNICAST_NETWORK = ip_network("2000::/3")


@dataclass(frozen=True)
class ResolvedHubAddress:
    """A hub's URL and the checked IP address that every connection to it must use."""

    url: httpx.URL
    ip_address: str


async def resolve_hub_address(address: HubAddress) -> ResolvedHubAddress:
    """Resolve the host once, and raise unless every one of its addresses is permitted."""
    ip_addresses = await _look_up_ip_addresses(address.url.raw_host.decode())
    if not all(_is_public(ip) or _is_in_allowed_network(ip) for ip in ip_addresses):
        raise PrivateHubAddressError(
            "baseUrl resolves to a non-public address outside HUB_ALLOWED_NETWORKS"
        )

    # IPv4 comes first because many hosting networks have no IPv6 route.
    selected_ip = min(ip_addresses, key=lambda ip: ip.version)
    url = address.url
    if _is_in_allowed_network(selected_ip):
        url = url if address.has_explicit_scheme else url.copy_with(scheme="http")
    elif url.scheme != "https":
        raise InsecureHubAddressError("baseUrl must use https outside HUB_ALLOWED_NETWORKS")

    return ResolvedHubAddress(url, str(selected_ip))


def resolve_host(host: str) -> list[str]:
    records = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in records]


async def _look_up_ip_addresses(host: str) -> list[IpAddress]:
    # A lookup cannot be cancelled. In the loop's default executor, a stalled one would keep
    # `asyncio.run` from returning at the timeout.
    executor = ThreadPoolExecutor(max_workers=1)
    try:
        addresses = await asyncio.get_running_loop().run_in_executor(executor, resolve_host, host)
    except (OSError, UnicodeError) as error:
        if "." not in host or host.rstrip(".").endswith(_HOME_NETWORK_SUFFIXES):
            raise PrivateHubAddressError("the host of baseUrl is a local name") from error
        raise HubUnreachableError("the host of baseUrl does not resolve") from error
    finally:
        executor.shutdown(wait=False)

    return [_unwrap_ipv4_mapped(ip_address(address)) for address in addresses]


def _unwrap_ipv4_mapped(ip: IpAddress) -> IpAddress:
    return (ip.ipv4_mapped or ip) if isinstance(ip, IPv6Address) else ip


def _is_public(ip: IpAddress) -> bool:
    if isinstance(ip, IPv6Address):
        is_tunnel = ip.sixtofour is not None or ip.teredo is not None
        return ip.is_global and ip in _IPV6_GLOBAL_UNICAST_NETWORK and not is_tunnel
    return ip.is_global and not ip.is_multicast


def _is_in_allowed_network(ip: IpAddress) -> bool:
    return any(ip in network for network in settings.HUB_ALLOWED_NETWORKS)

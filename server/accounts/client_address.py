from ipaddress import IPv4Address, ip_address, ip_network

from rest_framework.request import Request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network(request: Request) -> str:
    """Return the key for per-IP limits: an IPv4 address, or the /64 of an IPv6 address.

    uvicorn sets REMOTE_ADDR from X-Forwarded-For only for proxies in FORWARDED_ALLOW_IPS.
    """
    try:
        address = ip_address(request.META.get("REMOTE_ADDR", ""))
    except ValueError:
        return "unknown"

    if isinstance(address, IPv4Address):
        return str(address)
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))

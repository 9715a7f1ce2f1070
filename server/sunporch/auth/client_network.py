from ipaddress import IPv4Address, IPv6Network, ip_address

from flask import request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network() -> str:
    """Return the subject of per-IP rate limits. An IPv6 client controls a whole /64."""
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        # A peer on a Unix socket has no IP address.
        return "unknown"
    if isinstance(address, IPv4Address):
        return str(address)
    prefix = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or prefix)

import socket
from ipaddress import ip_address

import psutil

LOOPBACK_HOST = "127.0.0.1"
WILDCARD_HOSTS = ("0.0.0.0", "::")
VIRTUAL_INTERFACE_PREFIXES = ("docker", "br-", "bridge", "veth", "virbr", "vmnet", "tun", "utun")


def list_network_addresses() -> list[str]:
    """List the IPv4 addresses at which another device may reach this machine."""
    addresses = [
        ip_address(entry.address)
        for interface_name, entries in psutil.net_if_addrs().items()
        if not interface_name.lower().startswith(VIRTUAL_INTERFACE_PREFIXES)
        for entry in entries
        if entry.family == socket.AF_INET
    ]
    return [str(ip) for ip in addresses if not ip.is_loopback and not ip.is_link_local]


def get_public_host(bind_host: str) -> str:
    """Return the host for offer links, which a phone has to be able to open."""
    if bind_host not in WILDCARD_HOSTS:
        return bind_host
    return next(iter(list_network_addresses()), LOOPBACK_HOST)

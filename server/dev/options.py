"""The command-line options of the dev entry point."""

import socket
from dataclasses import dataclass

import psutil

LOOPBACK_ADDRESS = "127.0.0.1"


@dataclass(frozen=True)
class DevOptions:
    port: int
    lan: bool
    reload: bool
    database_suffix: str | None
    reset: bool
    seed: bool

    @property
    def bind_host(self) -> str:
        return "0.0.0.0" if self.lan else LOOPBACK_ADDRESS

    @property
    def public_host(self) -> str:
        return find_lan_address() if self.lan else LOOPBACK_ADDRESS

    @property
    def realtime_port(self) -> int:
        return self.port + 1


def find_lan_address() -> str:
    addresses = (
        address.address
        for interface_addresses in psutil.net_if_addrs().values()
        for address in interface_addresses
        if address.family == socket.AF_INET and address.broadcast
    )
    return next(addresses, LOOPBACK_ADDRESS)

"""Loopback ports that stand in for a service that is down."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager


def find_unused_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


@contextmanager
def open_unresponsive_port() -> Iterator[int]:
    """Yield a port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield server.getsockname()[1]

import socket
from contextlib import ExitStack
from urllib.parse import urlsplit

import pytest

from dev.deployment.processes import TIMEOUT_SECONDS
from tests_deployment.support import create_project, list_projects

SOCKET_HANDSHAKE = [
    "GET /socket.io/?EIO=4&transport=websocket HTTP/1.1",
    "Connection: Upgrade",
    "Upgrade: websocket",
    "Sec-WebSocket-Version: 13",
    "Sec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==",
]
# A text frame holding Engine.IO's ping packet, which the server first sends after 25 s.
PING_FRAME = b"\x81\x012"


@pytest.fixture
def send_request_head(server):
    url = urlsplit(server.url)
    with ExitStack() as exit_stack:

        def send_head(lines):
            connection = socket.create_connection((url.hostname, url.port), TIMEOUT_SECONDS)
            connection.sendall("\r\n".join([*lines, f"Host: {url.netloc}", "", ""]).encode())
            return exit_stack.enter_context(connection)

        yield send_head


def test_only_the_socket_without_a_token_is_closed(client, connect_socket, send_request_head):
    authenticated_socket = connect_socket(client)

    with send_request_head(SOCKET_HANDSHAKE).makefile("rb") as stream:
        received_bytes = stream.read()

    assert received_bytes.startswith(b"HTTP/1.1 101")
    assert PING_FRAME not in received_bytes
    assert authenticated_socket.client.connected


def test_unfinished_bodies_hold_no_database_connection(client, send_request_head):
    for _ in range(40):
        send_request_head(
            [
                "POST /projects HTTP/1.1",
                f"Authorization: Bearer {client.access_token}",
                "Content-Type: application/json",
                "Content-Length: 100",
            ]
        )

    project = create_project(client)

    assert list_projects(client) == [project]

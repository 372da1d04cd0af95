import socket
from contextlib import ExitStack
from urllib.parse import urlsplit

import pytest

from dev.deployment.processes import TIMEOUT_SECONDS
from liftelier.clients.events import MAX_PACKET_BYTES
from tests_deployment.support import SOCKET_HANDSHAKE, create_project, encode_request_head, list_projects

# A text frame holding Engine.IO's ping packet, which the server first sends after 25 s.
PING_FRAME = b"\x81\x012"
# The header of a client's text frame of 60,000 bytes, with a mask of zeros.
LARGE_FRAME_HEADER = b"\x81\xfe" + (60_000).to_bytes(2) + bytes(4)
MESSAGE_TOO_BIG_STATUS = (1009).to_bytes(2)


@pytest.fixture
def send_request_head(server):
    url = urlsplit(server.url)
    with ExitStack() as exit_stack:

        def send_head(lines):
            connection = socket.create_connection((url.hostname, url.port), TIMEOUT_SECONDS)
            connection.sendall(encode_request_head(lines))
            return exit_stack.enter_context(connection)

        yield send_head


def test_only_the_socket_without_a_token_is_closed(client, connect_socket, send_request_head):
    authenticated_socket = connect_socket(client)

    with send_request_head(SOCKET_HANDSHAKE).makefile("rb") as stream:
        received_bytes = stream.read()

    assert received_bytes.startswith(b"HTTP/1.1 101")
    assert PING_FRAME not in received_bytes
    assert authenticated_socket.client.connected


def test_oversized_socket_message_is_refused_before_it_is_complete(send_request_head):
    connection = send_request_head(SOCKET_HANDSHAKE)
    with connection.makefile("rb") as stream:
        assert stream.readline().startswith(b"HTTP/1.1 101")

        connection.sendall(LARGE_FRAME_HEADER + b"a" * (MAX_PACKET_BYTES + 1))

        assert MESSAGE_TOO_BIG_STATUS in stream.read()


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

"""Runs the nginx block of docs/deployment.md, with only its addresses and certificate replaced."""

import re
import socket
import ssl
import sys
from contextlib import ExitStack
from pathlib import Path

import pytest
import trustme

from dev.deployment.processes import LOOPBACK_HOST, TIMEOUT_SECONDS, BackgroundProcess, find_free_port
from liftelier.routes.files import MULTIPART_OVERHEAD_BYTES
from liftelier.services.files.uploads import MAX_FILE_BYTES
from tests_deployment.support import SOCKET_HANDSHAKE, encode_request_head

DEPLOYMENT_GUIDE_PATH = Path(__file__).parents[2] / "docs/deployment.md"
MAX_CONNECTIONS_PER_ADDRESS = 100
HEALTH_REQUEST = ["GET /health HTTP/1.1"]
# Keeps nginx in the foreground, and every file that it writes in its prefix directory.
MAIN_CONFIG = """
daemon off;
master_process off;
pid nginx.pid;
error_log stderr notice;
events {}
http {
    access_log off;
    client_body_temp_path temp;
    proxy_temp_path temp;
    fastcgi_temp_path temp;
    scgi_temp_path temp;
    uwsgi_temp_path temp;
    include liftelier.conf;
}
"""

certificate_authority = trustme.CA()


@pytest.fixture
def proxy_port(deployment, server, tmp_path):
    port = find_free_port()
    (block,) = re.findall(r"```nginx\n(.*?)```", DEPLOYMENT_GUIDE_PATH.read_text("utf-8"), re.DOTALL)
    for documented_text, replacement in [
        ("listen 443", f"listen {LOOPBACK_HOST}:{port}"),
        ("http://127.0.0.1:8000", server.url),
        ("/etc/liftelier", str(tmp_path)),
    ]:
        assert documented_text in block
        block = block.replace(documented_text, replacement)
    (tmp_path / "liftelier.conf").write_text(block)
    (tmp_path / "nginx.conf").write_text(MAIN_CONFIG)
    certificate = certificate_authority.issue_cert(LOOPBACK_HOST)
    certificate.cert_chain_pems[0].write_to_path(tmp_path / "fullchain.pem")
    certificate.private_key_pem.write_to_path(tmp_path / "privkey.pem")

    command = ["nginx", "-e", "stderr", "-p", tmp_path, "-c", "nginx.conf"]
    nginx = BackgroundProcess(command, deployment.environment, tmp_path / "nginx.log", ready_text="nginx/")
    nginx.start()
    yield port
    nginx.stop()


@pytest.fixture
def fetch_status(proxy_port):
    """Sends a request head on a new connection that stays open, and returns the first status."""
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
    certificate_authority.configure_trust(context)
    with ExitStack() as exit_stack:

        def send_head(lines, client_host=LOOPBACK_HOST):
            connection = context.wrap_socket(
                socket.create_connection((LOOPBACK_HOST, proxy_port), TIMEOUT_SECONDS, (client_host, 0)),
                server_hostname=LOOPBACK_HOST,
            )
            exit_stack.enter_context(connection).sendall(encode_request_head(lines))
            with connection.makefile("rb") as stream:
                return int(stream.readline().split()[1])

        yield send_head


@pytest.fixture
def exhausted_connection_limit(fetch_status):
    statuses = [fetch_status(build_upload_head(1)) for _ in range(MAX_CONNECTIONS_PER_ADDRESS)]
    assert set(statuses) == {100}


def build_upload_head(size_bytes):
    """nginx answers with status 100 if it accepts the request, and then waits for the body."""
    return ["POST /files HTTP/1.1", f"Content-Length: {size_bytes}", "Expect: 100-continue"]


@pytest.mark.usefixtures("exhausted_connection_limit")
def test_address_at_the_connection_limit_is_refused(fetch_status):
    assert (fetch_status(HEALTH_REQUEST), fetch_status(SOCKET_HANDSHAKE)) == (429, 429)


@pytest.mark.skipif(sys.platform == "darwin", reason="macOS has only one IPv4 loopback address.")
@pytest.mark.usefixtures("exhausted_connection_limit")
def test_connection_limit_does_not_affect_another_address(fetch_status):
    assert fetch_status(HEALTH_REQUEST, client_host="127.0.0.2") == 204


def test_socket_upgrade_reaches_the_server(fetch_status):
    assert fetch_status(SOCKET_HANDSHAKE) == 101


def test_largest_upload_is_accepted(fetch_status):
    assert fetch_status(build_upload_head(MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)) == 100

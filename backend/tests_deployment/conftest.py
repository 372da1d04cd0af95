"""Installs and starts the server as in docs/deployment.md. Logs are in pytest's temporary directory."""

import itertools
import os
import subprocess
import sys
import venv
from contextlib import ExitStack, closing
from pathlib import Path

import pytest

from dev.deployment.clients import ApiClient, TicketSocket
from dev.deployment.stack import create_deployment
from tests_deployment.support import sign_in

BACKEND_DIRECTORY = Path(__file__).parents[1]


@pytest.fixture(scope="session")
def scripts_directory(tmp_path_factory):
    """The `bin` of an environment that holds only the wheel and its locked runtime dependencies."""
    directory = tmp_path_factory.mktemp("installation")
    venv.create(directory, symlinks=True)
    poetry = ["poetry", "--project", BACKEND_DIRECTORY, "--no-interaction"]
    subprocess.run(
        [*poetry, "install", "--only=main", "--no-root"],
        env=os.environ | {"VIRTUAL_ENV": str(directory)},
        check=True,
    )
    subprocess.run([*poetry, "build", "--format=wheel", "--output", directory], check=True)
    pip = [sys.executable, "-m", "pip", "--python", directory]
    subprocess.run([*pip, "install", "--no-index", *directory.glob("*.whl")], check=True)
    return directory / "bin"


@pytest.fixture(scope="session")
def deployment(tmp_path_factory, scripts_directory):
    with create_deployment(tmp_path_factory.mktemp("deployment"), scripts_directory) as deployment:
        deployment.run_script("flask", "db", "upgrade")
        deployment.run_script("flask", "catalog", "load")
        deployment.start_celery()
        yield deployment


@pytest.fixture(scope="session")
def server(deployment):
    return deployment.start_api_server("--workers=2")


@pytest.fixture(scope="session")
def staff_server(deployment):
    """A second gunicorn, so that every event between staff and a designer must pass through Redis."""
    return deployment.start_api_server()


@pytest.fixture(scope="session")
def unused_phones():
    return (f"+1212{number}" for number in itertools.count(2_000_000))


@pytest.fixture
def phone(unused_phones):
    return next(unused_phones)


@pytest.fixture
def anonymous_client(server):
    with ApiClient(server.url) as client:
        yield client


@pytest.fixture
def client(deployment, server, phone):
    with ApiClient(server.url) as client:
        sign_in(deployment, client, phone)
        yield client


@pytest.fixture(scope="session")
def staff_client(deployment, staff_server, unused_phones):
    phone = next(unused_phones)
    deployment.run_script("flask", "staff", "grant", phone)
    with ApiClient(staff_server.url) as client:
        sign_in(deployment, client, phone)
        yield client


@pytest.fixture
def connect_socket():
    with ExitStack() as exit_stack:
        yield lambda client, **handshake_options: exit_stack.enter_context(
            closing(TicketSocket(client.url, client.access_token, handshake_options))
        )

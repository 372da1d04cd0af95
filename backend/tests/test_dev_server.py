"""Starts the development entry point as `npm run dev:api` does."""

import os
import re
import signal
import subprocess
import sys
from contextlib import contextmanager
from functools import partial
from pathlib import Path

import pytest
import requests
from sqlalchemy import text

from dev.server.application import TEST_LOGINS
from tests.support.concurrency import run_in_parallel
from tests.support.factories import factory_session

REPOSITORY_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def start_server(*flags, **variables):
    with subprocess.Popen(
        [sys.executable, "-m", "dev.server", *flags],
        cwd=REPOSITORY_DIRECTORY,
        env=os.environ | {"API_HOST": "127.0.0.1", "API_PORT": "0", "MEDIA_DIRECTORY": ""} | variables,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def read_api_url(process):
    return re.search(r"http://\S+", process.stdout.readline())[0]


def sign_in(api_url, phone):
    requests.post(f"{api_url}/auth/request-code", json={"phone": phone})
    code = requests.get(f"{api_url}/dev/sms", params={"phone": phone}).json()["text"][:6]
    session = requests.post(f"{api_url}/auth/verify", json={"phone": phone, "code": code}).json()
    return {"Authorization": f"Bearer {session['accessToken']}"}


@pytest.fixture(scope="module")
def api_url():
    with start_server("--in-memory") as process:
        yield read_api_url(process)


def test_in_memory_server_stores_parallel_requests(api_url):
    headers = sign_in(api_url, TEST_LOGINS["staff"])
    ticket = {"type": "Support", "subject": "Export fails", "description": "The PDF is blank."}

    run_in_parallel([partial(requests.post, f"{api_url}/tickets", json=ticket, headers=headers)] * 10)

    assert len(requests.get(f"{api_url}/staff/tickets", headers=headers).json()["items"]) == 10


def test_sms_route_refuses_foreign_host_header(api_url):
    response = requests.get(f"{api_url}/dev/sms?phone=1", headers={"Host": "other.example"})

    assert response.status_code == 403


def test_temporary_database_is_dropped_on_stop_signals(app):
    with start_server("--temporary") as process:
        database_name = re.search(r"liftelier_temporary_\w+", process.stdout.readline())[0]

        process.send_signal(signal.SIGINT)
        process.send_signal(signal.SIGTERM)

        assert process.wait() == 0
    assert database_name not in factory_session.scalars(text("SELECT datname FROM pg_database")).all()


def test_unreachable_database_gives_one_line(tmp_path):
    with start_server(DATABASE_URL=f"postgresql:///liftelier?host={tmp_path}") as process:
        (line,) = process.stdout.readlines()

    assert line.startswith("Cannot use PostgreSQL; start it or set DATABASE_URL")

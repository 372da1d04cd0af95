"""Starts the development entry point as `npm run dev:api` does."""

import json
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
from dev.server.write_openapi import OPENAPI_PATH
from tests.support.concurrency import run_in_parallel
from tests.support.factories import factory_session
from tests.support.images import create_image, encode_image
from tests.support.revisions import build_revision

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
LIST_PATHS = [
    path
    for path, operations in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    if "get" in operations and "{" not in path and path != "/health"
]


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


@pytest.fixture(scope="module")
def call_api(api_url):
    """Sends a request as staff, and returns the JSON of a successful response."""
    headers = sign_in(api_url, TEST_LOGINS["staff"])

    def send_request(method, path, **options):
        response = requests.request(method, api_url + path, headers=headers, **options)
        assert response.ok, response.text
        return response.json() if response.content else None

    return send_request


@pytest.mark.parametrize("path", LIST_PATHS)
def test_in_memory_server_serves_every_list(call_api, path):
    assert call_api("GET", path)


def test_in_memory_server_stores_materials_with_the_same_reference(call_api):
    material = {"surface": "wall", "name": "Terracotta", "baseColor": "#B4603F"}

    for _ in range(2):
        call_api("POST", "/materials", json=material)

    assert len(call_api("GET", "/materials")["items"]) == 2


@pytest.fixture
def quote_request(call_api):
    image_part = {"file": encode_image(create_image())}
    print_id = call_api("POST", "/files", data={"purpose": "ceilingPrint"}, files=image_part)["id"]
    values = {"name": "Lobby A", "ceilingUploadId": print_id}
    project_id = call_api("POST", "/projects", json=values)["id"]
    revision = call_api("POST", f"/projects/{project_id}/revisions", json=build_revision(project=values))
    return call_api("POST", "/quote-requests", json={"revisionId": revision["id"], "body": "Please quote."})


def test_in_memory_server_stores_a_quote_request(call_api, quote_request):
    assert call_api("GET", f"/tickets/{quote_request['ticketId']}")["messages"] == [quote_request]


def test_in_memory_server_deletes_a_project_with_linked_rows(call_api, quote_request):
    call_api("DELETE", f"/projects/{quote_request['revision']['projectId']}")

    assert call_api("GET", f"/tickets/{quote_request['ticketId']}")["isProjectDeleted"] is True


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

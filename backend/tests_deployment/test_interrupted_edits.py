"""Faults that are injected while several phones replay their queues."""

import itertools
from concurrent.futures import ThreadPoolExecutor
from threading import Event
from uuid import uuid4

import psycopg
import requests

from dev.deployment.clients import ApiClient
from dev.deployment.processes import wait_until
from tests.support.projects import format_timestamp
from tests_deployment.support import list_projects

WRITER_COUNT = 4
MAX_PROJECTS_PER_WRITER = 240
# Acknowledged before the fault, and again after it.
PROJECTS_PER_PHASE = 20


def send_until_acknowledged(client, method, path, body):
    """Retry as the app's queue does: after a lost connection or a 503."""

    def try_request():
        try:
            response = client.send_request(method, path, json=body)
        except (requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
            return False
        assert response.ok or response.status_code == 503, response.text
        return response.ok

    wait_until(try_request, f"{method} {path} to succeed")


def write_projects_during(inject_fault, client):
    """Create and rename projects around the call of `inject_fault`; return the acknowledged names by id."""
    names_by_id = {}
    should_stop = Event()
    numbers = itertools.count()

    def write_projects():
        with ApiClient(client.url, client.access_token) as writer:
            for number in itertools.islice(numbers, MAX_PROJECTS_PER_WRITER):
                if should_stop.is_set():
                    return
                project = {"id": str(uuid4()), "name": "New", "createdAt": format_timestamp(0)}
                edit = {"name": f"Lobby {number}", "updatedAt": format_timestamp(1)}
                send_until_acknowledged(writer, "POST", "/projects", project)
                send_until_acknowledged(writer, "PATCH", f"/projects/{project['id']}", edit)
                names_by_id[project["id"]] = edit["name"]

    def wait_for_projects():
        expected_count = len(names_by_id) + PROJECTS_PER_PHASE
        wait_until(lambda: len(names_by_id) >= expected_count, f"{expected_count} acknowledged projects")

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(write_projects) for _ in range(WRITER_COUNT)]
        try:
            wait_for_projects()
            inject_fault()
            wait_for_projects()
        finally:
            should_stop.set()
            for future in futures:
                future.result()
    return names_by_id


def read_names_by_id(client):
    return {project["id"]: project["name"] for project in list_projects(client)}


def kill_busiest_worker(server):
    max(server.gunicorn.list_children(), key=lambda worker: len(worker.net_connections("tcp"))).kill()


def drop_database_connections(deployment):
    with psycopg.connect(deployment.database_url) as connection:
        cursor = connection.execute(
            "SELECT pg_terminate_backend(pid, timeout => 10000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
        )
        assert cursor.rowcount > 0


def test_killed_worker_loses_no_acknowledged_edit(server, client):
    expected_names = write_projects_during(lambda: kill_busiest_worker(server), client)

    assert read_names_by_id(client) == expected_names


def test_dropped_database_connections_lose_no_acknowledged_edit(deployment, client):
    expected_names = write_projects_during(lambda: drop_database_connections(deployment), client)

    assert read_names_by_id(client) == expected_names


def test_dropped_idle_connections_fail_no_request(deployment, client):
    drop_database_connections(deployment)

    assert client.send_request("GET", "/projects").status_code == 200

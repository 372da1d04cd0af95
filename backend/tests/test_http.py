import gzip
import logging
from io import BytesIO
from unittest.mock import Mock

import pytest

from liftelier.routes.request_logging import add_request_id
from tests.support.factories import ProjectFactory
from tests.support.responses import get_error, get_invalid_fields

MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"name": ',
    "array": b"[]",
    "null": b"null",
    "invalid UTF-8": b'{"name": "\xff"}',
    "lone surrogate": rb'{"name": "Lobby \ud83d"}',
    "deep nesting": b'{"name": ' + b"[" * 30_000 + b"]" * 30_000 + b"}",
    "huge integer": b'{"currentStep": ' + b"9" * 5000 + b"}",
}


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_check_needs_no_token(anonymous_client, method):
    assert anonymous_client.open("/health", method=method).status_code == 204


@pytest.mark.parametrize("variant", MALFORMED_BODIES)
def test_malformed_body_is_refused(client, variant):
    response = client.post("/projects", data=MALFORMED_BODIES[variant], content_type="application/json")

    assert get_error(response) == (422, "validation_failed")


def test_nul_is_a_field_error(client):
    assert get_invalid_fields(client.post("/projects", json={"name": "Lobby\x00A"})) == {"name"}


def test_oversized_body_is_refused_naming_the_limit(client):
    response = client.post("/projects", json={"name": "a" * 65_536})

    assert get_error(response) == (413, "payload_too_large")
    assert "65536 bytes" in response.json["message"]


def test_body_of_refused_upload_is_consumed(anonymous_client):
    body = Mock(wraps=BytesIO(bytes(100_000)))
    body.close = Mock()

    response = anonymous_client.post("/files", input_stream=body)

    assert (response.status_code, body.tell()) == (401, 100_000)


def test_unknown_route_is_not_reported_as_deleted_resource(client):
    assert get_error(client.get("/v2/projects")) == (404, "bad_request")


def test_wrong_method_lists_allowed_methods(client):
    response = client.put("/projects")

    assert get_error(response) == (405, "bad_request")
    assert {"GET", "POST"} <= set(response.allow)


def test_json_responses_are_not_cacheable(client):
    assert client.get("/me").headers["Cache-Control"] == "no-store"


def test_large_json_is_compressed_on_request(client, user):
    ProjectFactory.create_batch(5, owner=user)

    response = client.get("/projects", headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data) == client.get("/projects").data


def test_unexpected_exception_reveals_no_detail(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr(
        "liftelier.services.projects.project_listing.list_projects",
        Mock(side_effect=RuntimeError("private")),
    )

    response = client.get("/projects")

    assert get_error(response) == (500, "internal_error")
    assert "private" not in response.text


def test_request_id_from_proxy_is_kept(client):
    assert client.get("/me", headers={"X-Request-ID": "abc-123"}).headers["X-Request-ID"] == "abc-123"


def test_malformed_request_id_is_replaced(client):
    assert client.get("/me", headers={"X-Request-ID": "a] ERROR"}).headers["X-Request-ID"].isalnum()


def test_log_record_carries_request_id(client, caplog, monkeypatch):
    caplog.set_level(logging.INFO)
    monkeypatch.setattr(caplog.handler, "filters", [add_request_id])

    response = client.get("/me")

    assert [record.request_id for record in caplog.records] == [response.headers["X-Request-ID"]]

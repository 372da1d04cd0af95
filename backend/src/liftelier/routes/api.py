import gzip
from contextlib import suppress

import flask_smorest
from apispec import APISpec
from flask import Flask, Response, request

from liftelier.routes import (
    account,
    auth,
    catalog,
    files,
    health,
    materials,
    projects,
    revisions,
    staff,
    staff_catalog,
    tickets,
)
from liftelier.routes.authentication import authenticate_request
from liftelier.routes.error_handlers import register_error_handlers
from liftelier.routes.request_logging import register_request_logging
from liftelier.schemas.errors import ApiErrorSchema

MAX_JSON_BODY_BYTES = 64 * 1024
# A smaller body, such as an edited project, takes at most three packets.
MIN_COMPRESSED_BODY_BYTES = 4 * 1024
COMPRESSION_LEVEL = 4
DISCARDED_CHUNK_BYTES = 1024 * 1024


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ApiErrorSchema


def register_api(app: Flask) -> APISpec:
    """Register every HTTP route and return their OpenAPI description."""
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        API_TITLE="Liftelier API",
        API_VERSION="1",
        OPENAPI_VERSION="3.1.0",
        API_SPEC_OPTIONS={"security": [{"bearerAuth": []}]},
    )
    api = Api(app)
    api.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer"})
    for module in (
        health,
        auth,
        account,
        catalog,
        materials,
        projects,
        revisions,
        files,
        tickets,
        staff,
        staff_catalog,
    ):
        api.register_blueprint(module.blueprint)

    register_request_logging(app)
    register_error_handlers(app)
    app.before_request(buffer_json_body)
    app.before_request(authenticate_request)
    app.after_request(add_default_headers)
    app.after_request(compress_json_body)
    app.after_request(discard_unread_body)
    return api.spec


def buffer_json_body() -> None:
    """Wait for the body before authentication takes a database connection, which a slow client would hold."""
    if request.is_json:
        request.get_data()


def add_default_headers(response: Response) -> Response:
    # Phones' HTTP stacks would otherwise keep tokens and private data in their disk caches.
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def compress_json_body(response: Response) -> Response:
    if response.is_json and (response.content_length or 0) >= MIN_COMPRESSED_BODY_BYTES:
        response.vary.add("Accept-Encoding")
        if request.accept_encodings["gzip"]:
            response.data = gzip.compress(response.data, COMPRESSION_LEVEL)
            response.content_encoding = "gzip"
    return response


def discard_unread_body(response: Response) -> Response:
    """Read a refused upload after responding. gunicorn would do it 1 KiB at a time, stalling the worker."""
    input_stream = request.input_stream

    def read_to_end() -> None:
        # A cancelled upload ends with a connection error.
        with suppress(OSError):
            while input_stream.read(DISCARDED_CHUNK_BYTES):
                pass

    if (request.content_length or 0) > MAX_JSON_BODY_BYTES:
        response.call_on_close(read_to_end)
    return response

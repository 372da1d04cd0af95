"""No input causes a 5xx, and every response matches openapi.json."""

import json
import re
from collections import defaultdict
from functools import cache
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.server.write_openapi import OPENAPI_PATH
from tests.support.factories import (
    DoorFinishFactory,
    OptionFactory,
    ProjectFactory,
    TemplateFactory,
    UserFactory,
)
from tests.support.projects import create_project, format_timestamp
from tests.support.responses import get_error
from tests.support.revisions import build_revision, create_revision

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
SCHEMATHESIS_CONFIG = {
    "seed": 1,
    "generation": {"max-examples": 15, "deterministic": True, "with-security-parameters": False},
    "phases": {"coverage": {"unexpected-methods": []}},
}
# As JSON text, since Python's encoder refuses some of them.
EXTREME_VALUES = {
    "NUL": r'"Lobby A \u0000 east"',
    "lone surrogate": r'"Lobby A \ud83d east"',
    "huge integer": "9" * 400,
    "huge exponent": "1e999",
    "NaN": "NaN",
    "latest time": '"9999-12-31T23:59:59-23:59"',
    "earliest time": '"0001-01-01T00:00:00+23:59"',
    "deep nesting": "[" * 500 + "]" * 500,
}

schema = schemathesis.openapi.from_path(
    OPENAPI_PATH, config=schemathesis.Config.from_dict(SCHEMATHESIS_CONFIG)
)
JSON_OPERATIONS = {
    operation.label: operation
    for operation in (result.ok() for result in schema.get_all_operations())
    if "application/json" in operation.get_request_payload_content_types()
}


@pytest.fixture
def user(app):
    return UserFactory(is_staff=True)


@pytest.fixture
def get_id(client, user):
    """Creates the resource that a path parameter names. With generated ids, every request would be a 404."""
    factories = {
        "user_id": lambda: user.id,
        "project_id": lambda: ProjectFactory(owner=user).id,
        "ticket_id": lambda: client.create_ticket(projectId=get_or_create_id("project_id")).json["id"],
        "option_id": lambda: OptionFactory().id,
        "material_id": lambda: OptionFactory(owner_id=user.id).id,
        "finish_id": lambda: DoorFinishFactory().id,
        "template_id": lambda: TemplateFactory().id,
        "file_id": lambda: client.create_file("catalogTexture"),
        "revision_id": lambda: create_revision(client, get_or_create_id("project_id"))["id"],
    }

    @cache
    def get_or_create_id(name):
        return str(factories[name]())

    return get_or_create_id


@pytest.fixture
def path_parameters(get_id):
    """The id of one resource of each kind, so that no list in a response is empty."""
    return {name: get_id(name) for path in schema.raw_schema["paths"] for name in list_parameter_names(path)}


@pytest.fixture
def valid_body(operation, client, user, sms_sender, get_id):
    def request_code():
        client.request_code(user.phone)
        return sms_sender.get_last_code()

    finish = {"name": "Smoked oak", "baseColor": "#6B4F3A", "material": "wood", "textureWidthMm": 600}
    option = {"surface": "wall", "category": "Wood", "code": "WL-90", "layout": "threePanels"}
    builders = {
        "POST /auth/request-code": lambda: {"phone": "+447400123456"},
        "POST /auth/verify": lambda: {"phone": user.phone, "code": request_code()},
        "POST /auth/refresh": lambda: {"refreshToken": client.tokens.refresh_token},
        "PATCH /me": lambda: {"displayName": "Asha"},
        "POST /projects": lambda: {"name": "Lobby A"},
        "PATCH /projects/{project_id}": lambda: {"updatedAt": format_timestamp(1)},
        "POST /projects/{project_id}/revisions": build_revision,
        "POST /quote-requests": lambda: {"revisionId": get_id("revision_id"), "body": "Please quote."},
        "POST /tickets/{ticket_id}/read": lambda: {
            "messageId": client.post_message(get_id("ticket_id")).json["id"]
        },
        "POST /tickets": lambda: {"type": "Support", "subject": "Export", "description": "The PDF is blank."},
        "POST /tickets/{ticket_id}/messages": lambda: {"body": "It happened again."},
        "PATCH /tickets/{ticket_id}/status": lambda: {"status": "Resolved"},
        "POST /staff/catalog": lambda: finish | option | {"textureFileId": get_id("file_id")},
        "PATCH /staff/catalog/{option_id}": dict,
        "PUT /staff/catalog/{option_id}/position": lambda: {"beforeOptionId": None},
        "POST /staff/door-finishes": lambda: finish,
        "PATCH /staff/door-finishes/{finish_id}": dict,
        "POST /staff/templates": lambda: {
            "name": "Hotel",
            "projectId": create_project(client, **TemplateFactory().design).json["id"],
            "thumbnailFileId": get_id("file_id"),
        },
        "PATCH /staff/templates/{template_id}": dict,
        "POST /materials": lambda: finish | {"surface": "wall"},
        "PATCH /materials/{material_id}": dict,
        "POST /textures": lambda: {
            "photoFileId": client.create_file("materialPhoto"),
            "corners": [[0, 0], [0.2, 0], [0.2, 0.2], [0, 0.2]],
            "sampleWidthMm": 300,
            "repeatMode": "tile",
        },
    }
    return builders[operation.label]()


@pytest.fixture(params=JSON_OPERATIONS)
def operation(request):
    return JSON_OPERATIONS[request.param]


@pytest.fixture
def send_body(client, operation, get_id, valid_body):
    """Sends the operation's valid body, with the JSON text `value` in `field` if they are given."""
    path = operation.path.format(**{name: get_id(name) for name in list_parameter_names(operation.path)})

    def send_request(field=None, value=""):
        body = valid_body | ({field: "VALUE"} if field else {})
        return client.open(
            path,
            method=operation.method,
            data=json.dumps(body).replace('"VALUE"', value),
            content_type="application/json",
        )

    return send_request


def list_parameter_names(path):
    return re.findall(r"{(\w+)}", path)


def list_body_fields(operation):
    reference = operation.definition.raw["requestBody"]["content"]["application/json"]["schema"]["$ref"]
    return list(schema.raw_schema["components"]["schemas"][reference.rpartition("/")[2]]["properties"])


@schema.parametrize()
@settings(suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, app, client, path_parameters):
    case.path_parameters = {name: path_parameters[name] for name in case.path_parameters}

    # The WSGI transport does not decompress a response.
    case.call_and_validate(app=app, session=client, checks=CHECKS, headers={"Accept-Encoding": "identity"})


def test_valid_body_gets_a_documented_success(operation, send_body):
    response = send_body()

    assert response.status_code < 300
    assert operation.is_valid_response(response)


def test_extreme_value_in_any_field_causes_no_server_error(operation, send_body):
    statuses = {
        (field, name): send_body(field, value).status_code
        for field in list_body_fields(operation)
        for name, value in EXTREME_VALUES.items()
    }

    assert [key for key, status in statuses.items() if status >= 500] == []


def test_oversized_body_is_refused(client, operation):
    path = operation.path.format_map(defaultdict(uuid4))

    response = client.open(path, method=operation.method, json={"name": "a" * 65_536})

    assert get_error(response) == (413, "payload_too_large")

"""No input causes a 5xx, and every response matches openapi.json."""

import json
from collections import defaultdict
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
    MessageFactory,
    OptionFactory,
    TemplateFactory,
    TicketFactory,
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
def path_parameters(client, user, project):
    """The ids of existing resources. With generated ids, every request would end in a 404."""
    texture_id = client.create_file("catalogTexture")
    return {
        "user_id": str(user.id),
        "project_id": str(project.id),
        "ticket_id": str(MessageFactory(ticket=TicketFactory(owner=user, project=project)).ticket_id),
        "option_id": str(OptionFactory(texture_file_id=texture_id).id),
        "material_id": str(OptionFactory(texture_file_id=texture_id, owner_id=user.id).id),
        "finish_id": str(DoorFinishFactory().id),
        "template_id": str(TemplateFactory().id),
        "file_id": texture_id,
        "revision_id": create_revision(client, project.id)["id"],
    }


@pytest.fixture
def valid_bodies(client, user, sms_sender, path_parameters):
    client.request_code(user.phone)
    finish = {"name": "Smoked oak", "baseColor": "#6B4F3A", "material": "wood", "textureWidthMm": 600}
    option = {"surface": "wall", "category": "Wood", "code": "WL-90", "layout": "threePanels"}
    return {
        "POST /auth/request-code": {"phone": "+447400123456"},
        "POST /auth/verify": {"phone": user.phone, "code": sms_sender.get_last_code()},
        "POST /auth/refresh": {"refreshToken": client.tokens.refresh_token},
        "PATCH /me": {"displayName": "Asha"},
        "POST /projects": {"name": "Lobby A"},
        "PATCH /projects/{project_id}": {"updatedAt": format_timestamp(1)},
        "POST /projects/{project_id}/revisions": build_revision(),
        "POST /quote-requests": {"revisionId": path_parameters["revision_id"], "body": "Please quote."},
        "POST /tickets/{ticket_id}/read": {
            "messageId": client.post_message(path_parameters["ticket_id"]).json["id"]
        },
        "POST /tickets": {"type": "Support", "subject": "Export fails", "description": "The PDF is blank."},
        "POST /tickets/{ticket_id}/messages": {"body": "It happened again."},
        "PATCH /tickets/{ticket_id}/status": {"status": "Resolved"},
        "POST /staff/catalog": finish | option | {"textureFileId": path_parameters["file_id"]},
        "PATCH /staff/catalog/{option_id}": {},
        "PUT /staff/catalog/{option_id}/position": {"beforeOptionId": None},
        "POST /staff/door-finishes": finish,
        "PATCH /staff/door-finishes/{finish_id}": {},
        "POST /staff/templates": {
            "name": "Hotel",
            "projectId": create_project(client, **TemplateFactory().design).json["id"],
            "thumbnailFileId": path_parameters["file_id"],
        },
        "PATCH /staff/templates/{template_id}": {},
        "POST /materials": finish | {"surface": "wall"},
        "PATCH /materials/{material_id}": {},
        "POST /textures": {
            "photoFileId": client.create_file("materialPhoto"),
            "corners": [[0, 0], [0.2, 0], [0.2, 0.2], [0, 0.2]],
            "sampleWidthMm": 300,
            "repeatMode": "tile",
        },
    }


@pytest.fixture(params=JSON_OPERATIONS)
def operation(request):
    return JSON_OPERATIONS[request.param]


@pytest.fixture
def send_body(client, operation, path_parameters, valid_bodies):
    """Sends the operation's valid body, with the JSON text `value` in `field` if they are given."""

    def send_request(field=None, value=""):
        body = valid_bodies[operation.label] | ({field: "VALUE"} if field else {})
        return client.open(
            operation.path.format(**path_parameters),
            method=operation.method,
            data=json.dumps(body).replace('"VALUE"', value),
            content_type="application/json",
        )

    return send_request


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

"""Checks every operation in openapi.json, so that a new route is covered without a new test."""

import json
import re

import pytest

from dev.server.write_openapi import OPENAPI_PATH
from tests.support.responses import get_error

HTTP_METHODS = {"GET", "POST", "PUT", "PATCH", "DELETE"}
OPERATIONS = {
    (method.upper(), path): operation
    for path, path_item in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    for method, operation in path_item.items()
    if method.upper() in HTTP_METHODS
}
PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("GET", "/accounts/{user_id}/status"),
    ("POST", "/auth/request-code"),
    ("POST", "/auth/verify"),
    ("POST", "/auth/refresh"),
}
STAFF_ROUTES = [(method, path) for method, path in OPERATIONS if path.startswith("/staff/")]


def call_route(client, method, path):
    return client.open(re.sub(r"{\w+}", "00000000-0000-4000-8000-000000000000", path), method=method)


def test_openapi_file_lists_every_route(app):
    routes = {
        (method, re.sub(r"<\w+:(\w+)>", r"{\1}", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods & HTTP_METHODS
    }

    assert routes == OPERATIONS.keys()


def test_only_the_listed_routes_are_documented_as_public():
    assert {
        route for route, operation in OPERATIONS.items() if operation.get("security") == []
    } == PUBLIC_ROUTES


@pytest.mark.parametrize(("method", "path"), sorted(OPERATIONS.keys() - PUBLIC_ROUTES))
def test_route_refuses_anonymous_caller(anonymous_client, method, path):
    assert get_error(call_route(anonymous_client, method, path)) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path"), STAFF_ROUTES)
def test_staff_route_refuses_designer(client, method, path):
    assert get_error(call_route(client, method, path)) == (403, "forbidden")

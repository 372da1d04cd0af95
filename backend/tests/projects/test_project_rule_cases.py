"""Runs the table of cases that the app's tests also run."""

import json
from functools import cache
from pathlib import Path

import pytest

from liftelier.models.catalog import Surface
from tests.support.factories import OptionFactory
from tests.support.projects import edit_project

CASES = json.loads((Path(__file__).parents[1] / "project_rule_cases.json").read_bytes())
# The cases name resources as "<kind>-<number>". Any other kind is a surface.
PURPOSES_BY_KIND = {"thumbnail": "projectThumbnail", "upload": "ceilingPrint"}
FINISHES_BY_DOOR = {"door-1": ["Hairline steel", "Brass"], "door-2": ["Brass", "Hairline steel"]}


@pytest.fixture
def resolve_ids(client, project):
    @cache
    def create_resource(name):
        kind = name.partition("-")[0]
        if kind in PURPOSES_BY_KIND:
            return client.create_file(PURPOSES_BY_KIND[kind], project_id=project.id)
        return str(OptionFactory(surface=Surface(kind), finishes=FINISHES_BY_DOOR.get(name, [])).id)

    return lambda values: {
        field: create_resource(value) if value and field.endswith("Id") else value
        for field, value in values.items()
    }


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_project_rule(client, project, resolve_ids, case):
    initial_values = resolve_ids(case["project"])
    assert initial_values.items() <= edit_project(client, project.id, second=1, **initial_values).json.items()

    response = edit_project(client, project.id, second=2, **resolve_ids(case["changes"]))

    assert {field: response.json[field] for field in case["expected"]} == resolve_ids(case["expected"])

"""Runs the table of cases that the app's tests also run."""

import json
from pathlib import Path

import pytest

from liftelier.models.catalog import Surface
from tests.support.factories import DoorOptionFactory, OptionFactory
from tests.support.projects import edit_project

CASES = json.loads((Path(__file__).parents[1] / "project_rule_cases.json").read_bytes())


@pytest.fixture
def resolve_ids(client, project):
    ids = {
        "door-1": DoorOptionFactory(finishes=["Hairline steel", "Brass"]).id,
        "door-2": DoorOptionFactory(finishes=["Brass", "Hairline steel"]).id,
        "thumbnail-1": client.create_file("projectThumbnail", project_id=project.id),
    }
    for index in (1, 2):
        ids[f"upload-{index}"] = client.create_file("ceilingPrint", project_id=project.id)
        for surface in (Surface.WALL, Surface.CEILING, Surface.FLOOR):
            ids[f"{surface}-{index}"] = OptionFactory(surface=surface).id

    return lambda values: {
        field: str(ids[value]) if value and field.endswith("Id") else value for field, value in values.items()
    }


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_project_rule(client, project, resolve_ids, case):
    initial_values = resolve_ids(case["project"])
    assert initial_values.items() <= edit_project(client, project.id, second=1, **initial_values).json.items()

    response = edit_project(client, project.id, second=2, **resolve_ids(case["changes"]))

    assert {field: response.json[field] for field in case["expected"]} == resolve_ids(case["expected"])

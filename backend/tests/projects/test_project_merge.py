from functools import partial

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.projects import HOTEL_SIZE, create_project, edit_project, format_timestamp, list_projects


def test_edits_to_different_fields_both_survive(client, project):
    edit_project(client, project.id, second=20, name="Tower B")

    merged_project = edit_project(client, project.id, second=10, mirrorStyle="full").json

    assert (merged_project["name"], merged_project["mirrorStyle"]) == ("Tower B", "full")
    assert merged_project["updatedAt"] == format_timestamp(20)


@pytest.mark.parametrize(("second", "expected_name"), [(9, "First"), (10, "First"), (11, "Second")])
def test_only_newer_edit_replaces_a_field(client, project, second, expected_name):
    edit_project(client, project.id, second=10, name="First")

    response = edit_project(client, project.id, second=second, name="Second")

    assert (response.status_code, response.json["name"]) == (200, expected_name)


def test_timestamps_are_compared_across_time_zones(client, project):
    edit_project(client, project.id, updatedAt="2025-06-01T11:30:00Z", name="Newer")

    response = edit_project(client, project.id, updatedAt="2025-06-01T16:50:00+05:30", name="Older")

    assert response.json["name"] == "Newer"


def test_edit_older_than_creation_is_ignored(client, project):
    assert edit_project(client, project.id, second=-1, name="Tower B").json["name"] == "Lobby A"


def test_older_edit_cannot_change_part_of_a_group(client, project, surface_selections):
    print_id = client.create_file("ceilingPrint", project_id=project.id)
    edit_project(client, project.id, second=20, ceilingUploadId=print_id)

    response = edit_project(
        client, project.id, second=10, ceilingOptionId=surface_selections["ceilingOptionId"]
    )

    assert (response.json["ceilingUploadId"], response.json["ceilingOptionId"]) == (print_id, None)


def test_step_change_does_not_advance_updated_at(client, project):
    merged_project = edit_project(client, project.id, second=10, currentStep=3).json

    assert (merged_project["currentStep"], merged_project["updatedAt"]) == (3, format_timestamp(0))


def test_project_finished_offline_arrives_complete(client, surface_selections):
    project_id = create_project(client).json["id"]

    for second, (field, value) in enumerate([*surface_selections.items(), ("status", "Complete")], start=1):
        edit_project(client, project_id, second=second, **{field: value})

    assert (surface_selections | {"status": "Complete"}).items() <= list_projects(client)[0].items()


@pytest.mark.parametrize(("second", "expected_status"), [(9, "Complete"), (11, "Draft")])
def test_status_depends_on_edit_time_not_arrival(
    client, project, surface_selections, second, expected_status
):
    edit_project(client, project.id, second=10, status="Complete", **surface_selections)

    response = edit_project(client, project.id, second=second, mirrorStyle="full")

    assert response.json["status"] == expected_status


def test_parallel_edits_to_different_fields_all_survive(client, project, surface_selections):
    edits = [{field: value} for field, value in surface_selections.items()] + [
        HOTEL_SIZE,
        {"status": "Complete"},
    ]

    run_in_parallel(
        [
            partial(edit_project, client, project.id, second=second, **edit)
            for second, edit in enumerate(edits, start=1)
        ]
    )

    assert (surface_selections | HOTEL_SIZE | {"status": "Complete"}).items() <= list_projects(client)[
        0
    ].items()


def test_newest_of_parallel_edits_to_one_field_wins(client, project):
    run_in_parallel(
        [
            partial(edit_project, client, project.id, second=second, name=str(second))
            for second in range(20, 0, -1)
        ]
    )

    assert list_projects(client)[0]["name"] == "20"

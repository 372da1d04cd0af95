import pytest

from tests.support.factories import ProjectFactory
from tests.support.projects import HOTEL_SIZE, edit_project, format_timestamp, list_projects


def test_unchanged_list_has_no_body(client, project):
    version = client.get("/projects").json["version"]
    ProjectFactory(name=project.name)

    response = client.get("/projects", query_string={"since": version})

    assert (response.status_code, response.data) == (204, b"")


@pytest.mark.parametrize("changes", [{"name": "Tower B"}, {"currentStep": 2}])
def test_any_edit_changes_the_version(client, project, changes):
    version = client.get("/projects").json["version"]

    edit_project(client, project.id, **changes)

    assert client.get("/projects", query_string={"since": version}).status_code == 200


def test_deleting_a_newer_project_does_not_restore_the_version(client, user):
    version = client.get("/projects").json["version"]

    client.delete(f"/projects/{ProjectFactory(owner=user).id}")

    assert client.get("/projects", query_string={"since": version}).status_code == 200


def test_list_names_the_callers_deleted_projects(client, other_client, project):
    other_client.delete(f"/projects/{ProjectFactory(owner=other_client.user).id}")

    client.delete(f"/projects/{project.id}")

    assert client.get("/projects").json["deletions"] == [{"id": str(project.id), "deletedAt": None}]


def test_project_has_the_time_of_each_edited_group(client, project):
    edit_project(client, project.id, second=1, **HOTEL_SIZE)
    edit_project(client, project.id, second=2, mirrorStyle="full")

    assert list_projects(client)[0]["groupTimestamps"] == {
        "size": format_timestamp(1),
        "mirrorStyle": format_timestamp(2),
    }

import pytest

from liftelier.services.projects import project_lifecycle
from tests.support.factories import ProjectFactory
from tests.support.projects import create_project, edit_project, format_timestamp, list_projects
from tests.support.responses import get_error


def delete_project(client, project_id, *, second):
    return client.delete(f"/projects/{project_id}", query_string={"updatedAt": format_timestamp(second)})


def test_delete_removes_project_and_its_files(client, project, media_directory):
    print_id = client.create_file("ceilingPrint", project_id=project.id)
    client.create_file("projectThumbnail", project_id=project.id)

    response = client.delete(f"/projects/{project.id}")

    assert response.status_code == 204
    assert list_projects(client) == []
    assert client.download_file(print_id).status_code == 404
    assert list(media_directory.iterdir()) == []


def test_edit_of_deleted_project_is_not_found(client, project):
    client.delete(f"/projects/{project.id}")

    assert get_error(edit_project(client, project.id, name="Tower B")) == (404, "not_found")


def test_repeated_create_does_not_restore_deleted_project(client):
    project_id = create_project(client).json["id"]
    client.delete(f"/projects/{project_id}")

    response = create_project(client, id=project_id)

    assert get_error(response) == (404, "not_found")
    assert list_projects(client) == []


@pytest.mark.parametrize("location", ["query_string", "json"])
def test_deletion_older_than_an_edit_keeps_the_project(client, project, location):
    edit_project(client, project.id, second=20, name="Tower B")

    response = client.delete(f"/projects/{project.id}", **{location: {"updatedAt": format_timestamp(10)}})

    assert get_error(response) == (409, "conflict")
    assert len(list_projects(client)) == 1


@pytest.mark.parametrize("second", [20, 21])
def test_deletion_not_older_than_the_last_edit_succeeds(client, project, second):
    edit_project(client, project.id, second=20, name="Tower B")

    assert delete_project(client, project.id, second=second).status_code == 204


@pytest.mark.parametrize(("seen_second", "expected_status"), [(10, 409), (20, 204)])
def test_deletion_from_a_fast_clock_overrides_only_seen_edits(client, project, seen_second, expected_status):
    edit_project(client, project.id, second=20, name="Tower B")
    times = {"updatedAt": "2999-01-01T00:00:00Z", "lastSeenAt": format_timestamp(seen_second)}

    assert client.delete(f"/projects/{project.id}", query_string=times).status_code == expected_status


def test_later_wizard_step_does_not_prevent_deletion(client, project):
    edit_project(client, project.id, second=20, currentStep=3)

    assert delete_project(client, project.id, second=10).status_code == 204


@pytest.mark.parametrize(("edit_second", "expected_status"), [(10, 404), (11, 201)])
def test_only_a_later_edit_restores_a_deleted_project(client, project, edit_second, expected_status):
    delete_project(client, project.id, second=10)

    response = create_project(client, id=project.id, updatedAt=format_timestamp(edit_second))

    assert response.status_code == expected_status


def test_deletion_without_a_time_is_final(client, project):
    client.delete(f"/projects/{project.id}")

    assert create_project(client, id=project.id, updatedAt="2999-01-01T00:00:00Z").status_code == 404


def test_other_user_cannot_restore_a_deleted_project(client, other_client, project):
    delete_project(client, project.id, second=10)

    assert create_project(other_client, id=project.id, updatedAt=format_timestamp(11)).status_code == 404


def list_deletion_times(client):
    return [deletion["deletedAt"] for deletion in client.get("/projects").json["deletions"]]


def test_account_keeps_only_its_newest_tombstones(client, other_client, user, monkeypatch):
    monkeypatch.setattr(project_lifecycle, "MAX_TOMBSTONE_COUNT", 2)
    delete_project(other_client, ProjectFactory(owner=other_client.user).id, second=1)

    for second in (20, 10, 30):
        delete_project(client, ProjectFactory(owner=user).id, second=second)

    assert list_deletion_times(client) == [format_timestamp(30), format_timestamp(20)]
    assert list_deletion_times(other_client) == [format_timestamp(1)]


def test_deletion_at_the_tombstone_limit_changes_the_list_version(client, user, project, monkeypatch):
    monkeypatch.setattr(project_lifecycle, "MAX_TOMBSTONE_COUNT", 1)
    delete_project(client, project.id, second=10)
    version = client.get("/projects").json["version"]

    delete_project(client, ProjectFactory(owner=user).id, second=10)

    assert client.get("/projects").json["version"] != version

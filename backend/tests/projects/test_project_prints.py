import pytest

from tests.support.factories import ProjectFactory
from tests.support.projects import create_project, edit_project, list_projects
from tests.support.responses import get_error, get_invalid_fields

TRANSFORM = {"zoom": 2.5, "centerX": 0.25, "centerY": 0.5, "rotationDegrees": 90}


@pytest.fixture
def print_id(client, project):
    file_id = client.create_file("ceilingPrint", project_id=project.id)
    edit_project(client, project.id, ceilingUploadId=file_id)
    return file_id


@pytest.fixture
def duplicate(client, print_id):
    return create_project(client, ceilingUploadId=print_id, printTransform=TRANSFORM).json


def test_deselected_print_can_be_selected_again(client, project, print_id):
    edit_project(client, project.id, second=2, ceilingUploadId=None)

    response = edit_project(client, project.id, second=3, ceilingUploadId=print_id)

    assert response.json["ceilingUploadId"] == print_id


def test_other_users_print_is_refused(other_client, print_id):
    other_project = ProjectFactory(owner=other_client.user)

    responses = [
        create_project(other_client, ceilingUploadId=print_id),
        edit_project(other_client, other_project.id, ceilingUploadId=print_id),
    ]

    assert [get_invalid_fields(response) for response in responses] == [{"ceilingUploadId"}] * 2


def test_file_with_another_purpose_is_refused(client, project):
    thumbnail_id = client.create_file("projectThumbnail", project_id=project.id)

    assert get_invalid_fields(edit_project(client, project.id, ceilingUploadId=thumbnail_id)) == {
        "ceilingUploadId"
    }


def test_print_without_bytes_is_refused(client, print_id, media_directory):
    (media_directory / f"{print_id}.jpg").unlink()

    assert get_invalid_fields(create_project(client, ceilingUploadId=print_id)) == {"ceilingUploadId"}


def test_duplicate_gets_its_own_copy(client, print_id, duplicate):
    assert duplicate["ceilingUploadId"] != print_id
    assert duplicate["printTransform"] == TRANSFORM
    assert client.download_file(duplicate["ceilingUploadId"]).data == client.download_file(print_id).data


def test_copy_survives_deletion_of_source(client, project, duplicate):
    client.delete(f"/projects/{project.id}")

    assert client.download_file(duplicate["ceilingUploadId"]).status_code == 200


def test_queued_edit_naming_source_print_reuses_the_copy(client, print_id, duplicate, media_directory):
    response = edit_project(client, duplicate["id"], ceilingUploadId=print_id)

    assert response.json["ceilingUploadId"] == duplicate["ceilingUploadId"]
    assert len(list(media_directory.iterdir())) == 2


def test_queued_edit_finds_the_copy_after_source_is_deleted(client, project, print_id, duplicate):
    client.delete(f"/projects/{project.id}")

    response = edit_project(client, duplicate["id"], ceilingUploadId=print_id)

    assert response.json["ceilingUploadId"] == duplicate["ceilingUploadId"]


def test_offline_duplicate_of_duplicate_works_after_source_is_deleted(client, project, print_id, duplicate):
    client.delete(f"/projects/{project.id}")

    second_copy_id = create_project(client, ceilingUploadId=print_id).json["ceilingUploadId"]

    assert second_copy_id != duplicate["ceilingUploadId"]
    assert client.download_file(second_copy_id).status_code == 200


def test_duplicate_beyond_quota_creates_nothing(client, print_id, override_config):
    override_config(storage_quota_bytes=len(client.download_file(print_id).data))

    response = create_project(client, ceilingUploadId=print_id)

    assert get_error(response) == (409, "storage_quota_exceeded")
    assert len(list_projects(client)) == 1

import pytest

from tests.support.factories import ProjectFactory
from tests.support.projects import create_project, edit_project
from tests.support.responses import get_invalid_fields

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


@pytest.mark.parametrize("field", ["ceilingUploadId", "savedPrintId"])
def test_other_users_print_is_refused(other_client, print_id, field):
    other_project = ProjectFactory(owner=other_client.user)

    responses = [
        create_project(other_client, **{field: print_id}),
        edit_project(other_client, other_project.id, **{field: print_id}),
    ]

    assert [get_invalid_fields(response) for response in responses] == [{field}] * 2


def test_file_with_another_purpose_is_refused(client, project):
    thumbnail_id = client.create_file("projectThumbnail", project_id=project.id)

    assert get_invalid_fields(edit_project(client, project.id, ceilingUploadId=thumbnail_id)) == {
        "ceilingUploadId"
    }


def test_print_without_bytes_can_be_reframed(client, project, print_id, media_directory):
    (media_directory / f"{print_id}.jpg").unlink()

    response = edit_project(client, project.id, second=2, ceilingUploadId=print_id, printTransform=TRANSFORM)

    assert response.json["printTransform"] == TRANSFORM


def test_print_can_be_uploaded_before_its_project_exists(client):
    print_id = client.create_file("ceilingPrint")

    assert create_project(client, ceilingUploadId=print_id).json["ceilingUploadId"] == print_id


def test_duplicate_shares_the_print(print_id, duplicate, media_directory):
    assert (duplicate["ceilingUploadId"], duplicate["printTransform"]) == (print_id, TRANSFORM)
    assert len(list(media_directory.iterdir())) == 1


@pytest.mark.usefixtures("duplicate")
def test_shared_print_survives_deletion_of_source(client, project, print_id):
    client.delete(f"/projects/{project.id}")

    assert client.download_file(print_id).status_code == 200


def test_print_is_deleted_with_its_last_project(client, project, print_id, duplicate, media_directory):
    client.delete(f"/projects/{project.id}")

    client.delete(f"/projects/{duplicate['id']}")

    assert client.download_file(print_id).status_code == 404
    assert list(media_directory.iterdir()) == []


def test_replaced_print_is_deleted_with_its_project(client, project, print_id):
    edit_project(client, project.id, second=2, ceilingUploadId=None)

    client.delete(f"/projects/{project.id}")

    assert client.download_file(print_id).status_code == 404


def test_deleting_a_project_keeps_unlinked_uploads_of_others(client, project, user):
    print_id = client.create_file("ceilingPrint", project_id=ProjectFactory(owner=user).id)

    client.delete(f"/projects/{project.id}")

    assert client.download_file(print_id).status_code == 200


def test_duplicate_needs_no_storage(client, print_id, override_config):
    override_config(storage_quota_bytes=0)

    assert create_project(client, ceilingUploadId=print_id).status_code == 201

from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from liftelier.clock import get_current_time
from liftelier.models.files import StoredFile
from liftelier.services.files.file_cleanup import delete_orphaned_files
from tests.support.factories import OptionFactory, count_rows
from tests.support.projects import edit_project
from tests.support.responses import get_invalid_fields
from tests.support.revisions import create_revision, post_revision, request_quote


def run_cleanup_for_a_month(app):
    for day_count in (10, 20, 30):
        with time_machine.travel(get_current_time() + timedelta(days=day_count)), app.app_context():
            delete_orphaned_files()


@pytest.fixture
def print_id(client, project):
    file_id = client.create_file("ceilingPrint", project_id=project.id)
    edit_project(client, project.id, ceilingUploadId=file_id)
    return file_id


@pytest.mark.usefixtures("blank_thumbnails")
def test_revision_outlasts_changes_to_the_project_profile_and_catalog(
    app, client, staff_client, project, print_id
):
    texture_id = staff_client.create_file("catalogTexture")
    option = OptionFactory(name="Walnut", texture_file_id=texture_id)
    logo_id = client.create_file("companyLogo")
    client.patch("/me", json={"logoFileId": logo_id})
    unused_file_id = client.create_file("companyLogo")
    revision = create_revision(
        client,
        project.id,
        project={"wallOptionId": option.id, "ceilingUploadId": print_id},
        options=client.get("/catalog").json["options"],
        company={"logoFileId": logo_id},
    )
    expected_images = {
        file_id: client.download_file(file_id).data for file_id in (texture_id, print_id, logo_id)
    }

    responses = [
        edit_project(
            client, project.id, second=2, name="Tower B", ceilingUploadId=client.create_file("ceilingPrint")
        ),
        client.patch("/me", json={"logoFileId": None}),
        staff_client.patch(
            f"/staff/catalog/{option.id}",
            json={"name": "Oak", "textureFileId": staff_client.create_file("catalogTexture")},
        ),
    ]
    run_cleanup_for_a_month(app)

    assert [response.status_code for response in responses] == [200] * 3
    assert client.download_file(unused_file_id).status_code == 404
    assert client.get(f"/revisions/{revision['id']}").json == revision
    assert {file_id: client.download_file(file_id).data for file_id in expected_images} == expected_images


def test_another_users_file_is_refused(client, other_client, project):
    logo_id = other_client.create_file("companyLogo")

    assert get_invalid_fields(post_revision(client, project.id, company={"logoFileId": logo_id})) == {
        "content"
    }


def test_file_deleted_while_the_phone_was_offline_does_not_lose_the_revision(client, project):
    assert post_revision(client, project.id, company={"logoFileId": uuid4()}).status_code == 201


def test_staff_cannot_read_the_print_of_an_unsent_revision(client, staff_client, project, print_id):
    create_revision(client, project.id, project={"ceilingUploadId": print_id})

    request_quote(client, create_revision(client, project.id))

    assert staff_client.download_file(print_id).status_code == 404


def test_only_staff_gain_the_print_of_a_sent_revision(client, other_client, staff_client, project, print_id):
    request_quote(client, create_revision(client, project.id, project={"ceilingUploadId": print_id}))

    assert staff_client.download_file(print_id).status_code == 200
    assert other_client.download_file(print_id).status_code == 404


def test_staff_cannot_keep_a_designers_print_in_their_own_revision(client, staff_client, project, print_id):
    client.create_ticket(projectId=project.id)
    own_project_id = staff_client.post("/projects", json={"name": "Copy"}).json["id"]

    response = post_revision(staff_client, own_project_id, project={"ceilingUploadId": print_id})

    assert get_invalid_fields(response) == {"content"}


@pytest.mark.parametrize("path_template", ["/projects/{project.id}", "/me"])
def test_deletion_removes_the_files_of_revisions(client, project, print_id, path_template):
    company = {"logoFileId": client.create_file("companyLogo")}
    request_quote(
        client, create_revision(client, project.id, project={"ceilingUploadId": print_id}, company=company)
    )

    client.delete(path_template.format(project=project))

    assert count_rows(StoredFile) == 0

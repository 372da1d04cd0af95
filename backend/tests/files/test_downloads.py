from uuid import uuid4

import pytest

from tests.support.factories import TicketFactory
from tests.support.projects import edit_project
from tests.support.responses import get_error


@pytest.fixture
def get_statuses(client, other_client, staff_client):
    clients = {"owner": client, "other": other_client, "staff": staff_client}
    return lambda file_id: {
        role: role_client.download_file(file_id).status_code for role, role_client in clients.items()
    }


@pytest.mark.parametrize("purpose", ["ceilingPrint", "projectThumbnail", "ticketAttachment"])
def test_upload_is_private_to_its_owner(client, project, get_statuses, purpose):
    client.create_ticket()

    file_id = client.create_file(purpose, project_id=project.id)

    assert get_statuses(file_id) == {"owner": 200, "other": 404, "staff": 404}


@pytest.mark.parametrize(
    ("purpose", "field"), [("ceilingPrint", "ceilingUploadId"), ("projectThumbnail", "thumbnailFileId")]
)
def test_staff_can_read_files_of_linked_project(client, project, get_statuses, purpose, field):
    file_id = client.create_file(purpose, project_id=project.id)
    edit_project(client, project.id, **{field: file_id})

    client.create_ticket(projectId=project.id)

    assert get_statuses(file_id) == {"owner": 200, "other": 404, "staff": 200}


def test_staff_cannot_read_print_after_ticket_closes(client, project, get_statuses):
    file_id = client.create_file("ceilingPrint", project_id=project.id)
    edit_project(client, project.id, ceilingUploadId=file_id)

    client.set_ticket_status(client.create_ticket(projectId=project.id).json["id"], "Closed")

    assert get_statuses(file_id) == {"owner": 200, "other": 404, "staff": 404}


def test_staff_can_read_sent_attachment(client, get_statuses):
    file_id = client.create_file()

    client.create_ticket(attachmentFileIds=[file_id])

    assert get_statuses(file_id) == {"owner": 200, "other": 404, "staff": 200}


def test_ticket_owner_can_read_staff_attachment(staff_client, user, get_statuses):
    file_id = staff_client.create_file()

    staff_client.post_message(TicketFactory(owner=user).id, attachmentFileIds=[file_id])

    assert get_statuses(file_id) == {"owner": 200, "other": 404, "staff": 200}


def test_catalog_file_is_readable_by_any_user_and_immutable(client, staff_client):
    response = client.download_file(staff_client.create_file("catalogTexture"))

    assert response.status_code == 200
    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_user_file_is_revalidated_by_etag(client):
    file_id = client.create_file()
    first_response = client.download_file(file_id)

    second_response = client.download_file(file_id, headers={"If-None-Match": first_response.headers["ETag"]})

    assert first_response.headers["Cache-Control"] == "private, no-cache"
    assert second_response.status_code == 304


def test_download_name_is_sanitized(client):
    response = client.download_file(client.create_file(name="../My ceiling; v2.PNG"))

    assert response.headers["Content-Disposition"] == "inline; filename=My_ceiling_v2.jpg"


def test_unknown_file_is_not_found(client):
    assert get_error(client.download_file(uuid4())) == (404, "not_found")

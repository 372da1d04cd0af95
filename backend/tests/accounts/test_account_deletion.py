from functools import partial
from uuid import uuid4

from liftelier.models.projects import Project
from liftelier.models.tickets import Ticket, TicketMessage
from tests.support.concurrency import run_in_parallel
from tests.support.factories import ProjectFactory, TicketFactory, count_rows
from tests.support.projects import edit_project, list_projects


def test_deletion_revokes_tokens_on_every_device(client, create_client, user):
    tablet_client = create_client(user)

    response = client.delete("/me")

    assert response.status_code == 204
    assert tablet_client.get("/me").status_code == 401
    assert tablet_client.refresh_tokens(tablet_client.tokens.refresh_token).status_code == 401


def test_status_tells_a_deleted_account_from_an_existing_or_unknown_one(
    client, other_client, anonymous_client
):
    client.delete("/me")

    statuses = [
        anonymous_client.get(f"/accounts/{user_id}/status").json["isDeleted"]
        for user_id in (client.user.id, other_client.user.id, uuid4())
    ]

    assert statuses == [True, False, False]


def test_deletion_removes_projects_and_tickets(client, user):
    client.create_ticket(projectId=ProjectFactory(owner=user).id)

    client.delete("/me")

    assert [count_rows(model) for model in (Project, Ticket, TicketMessage)] == [0, 0, 0]


def test_deletion_removes_every_file_of_the_account(client, staff_client, user, media_directory):
    project = ProjectFactory(owner=user)
    print_id = client.create_file("ceilingPrint", project_id=project.id)
    client.create_file("ticketAttachment")
    ticket = client.create_ticket(projectId=project.id, attachmentFileIds=[client.create_file()]).json
    staff_client.post_message(ticket["id"], attachmentFileIds=[staff_client.create_file()])

    client.delete("/me")

    assert staff_client.download_file(print_id).status_code == 404
    assert list(media_directory.iterdir()) == []


def test_deletion_does_not_deadlock_with_edits(client, user):
    projects = ProjectFactory.create_batch(8, owner=user)
    for project in projects:
        thumbnail_id = client.create_file("projectThumbnail", project_id=project.id)
        edit_project(client, project.id, thumbnailFileId=thumbnail_id)
    edits = [partial(edit_project, client, project.id, second=2, mirrorStyle="full") for project in projects]

    deletion_response, *edit_responses = run_in_parallel([partial(client.delete, "/me"), *edits])

    assert deletion_response.status_code == 204
    assert {response.status_code for response in edit_responses} <= {200, 401, 404}


def test_deletion_keeps_other_users_data(client, other_client):
    project = ProjectFactory(owner=other_client.user)
    print_id = other_client.create_file("ceilingPrint", project_id=project.id)

    client.delete("/me")

    assert len(list_projects(other_client)) == 1
    assert other_client.download_file(print_id).status_code == 200


def test_same_number_starts_empty_after_deletion(client, user):
    ProjectFactory(owner=user)
    client.delete("/me")

    client.sign_in_by_sms(user.phone)

    assert client.get("/me").json["id"] != str(user.id)
    assert list_projects(client) == []


def test_staff_deletion_keeps_replies_and_their_attachments(client, staff_client, user):
    ticket = TicketFactory(owner=user)
    attachment_id = staff_client.create_file()
    staff_client.post_message(ticket.id, body="Try this.", attachmentFileIds=[attachment_id])

    staff_client.delete("/me")

    (message,) = client.get(f"/tickets/{ticket.id}").json["messages"]
    assert (message["body"], message["isStaff"], message["authorId"]) == ("Try this.", True, None)
    assert client.download_file(attachment_id).status_code == 200


def test_staff_deletion_keeps_catalog_textures(client, staff_client):
    texture_id = staff_client.create_file("catalogTexture")

    staff_client.delete("/me")

    assert client.download_file(texture_id).status_code == 200

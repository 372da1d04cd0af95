from collections import Counter
from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.factories import ProjectFactory, TicketFactory
from tests.support.projects import list_projects
from tests.support.responses import get_error, get_invalid_fields


def test_new_ticket_is_open_with_description_as_first_message(client):
    response = client.create_ticket(
        type="FeatureRequest", subject=" Glass floors ", description="Please add them."
    )

    ticket = client.get(f"/tickets/{response.json['id']}").json
    assert (response.status_code, response.json) == (201, ticket)
    assert (ticket["type"], ticket["subject"], ticket["status"]) == ("FeatureRequest", "Glass floors", "Open")
    assert [(message["body"], message["isStaff"]) for message in ticket["messages"]] == [
        ("Please add them.", False)
    ]


@pytest.mark.parametrize(
    ("field", "length"), [("subject", 3), ("subject", 100), ("description", 10), ("description", 2000)]
)
def test_text_at_its_limit_is_accepted(client, field, length):
    assert client.create_ticket(**{field: "🛗" * length}).status_code == 201


@pytest.mark.parametrize(
    ("field", "length"), [("subject", 2), ("subject", 101), ("description", 9), ("description", 2001)]
)
def test_text_past_its_limit_is_refused(client, field, length):
    assert get_invalid_fields(client.create_ticket(**{field: "a" * length})) == {field}


def test_retries_create_one_ticket(client, sent_mail):
    responses = run_in_parallel([partial(client.create_ticket, id=uuid4())] * 5)

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 4}
    assert len(client.get("/tickets").json["items"]) == len(sent_mail) == 1


def test_id_of_another_users_ticket_reveals_nothing(client):
    assert get_error(client.create_ticket(id=TicketFactory().id)) == (404, "not_found")


def test_staff_see_requester_and_linked_project(client, staff_client, user, project):
    ticket_id = client.create_ticket(projectId=project.id).json["id"]

    ticket = staff_client.get(f"/tickets/{ticket_id}").json

    assert ticket["requester"] == {"phone": user.phone, "displayName": None}
    assert [ticket["project"]] == list_projects(client)


def test_other_users_project_cannot_be_linked(client):
    assert get_error(client.create_ticket(projectId=ProjectFactory().id)) == (404, "not_found")


def test_ticket_without_project_reports_no_deletion(client):
    assert client.create_ticket(projectId=None).json["isProjectDeleted"] is False


def test_ticket_keeps_its_text_when_project_is_deleted(client, project):
    ticket = client.create_ticket(projectId=project.id).json

    client.delete(f"/projects/{project.id}")

    assert ticket["isProjectDeleted"] is False
    assert client.get(f"/tickets/{ticket['id']}").json == ticket | {
        "isProjectDeleted": True,
        "project": None,
        "projectId": None,
    }


def test_three_attachments_keep_their_order(client):
    file_ids = [client.create_file() for _ in range(3)]

    ticket = client.create_ticket(attachmentFileIds=file_ids).json

    assert ticket["messages"][0]["attachmentFileIds"] == file_ids


def test_fourth_attachment_is_refused(client):
    response = client.create_ticket(attachmentFileIds=[client.create_file() for _ in range(4)])

    assert get_invalid_fields(response) == {"attachmentFileIds"}


def test_other_users_attachment_is_refused(client, other_client):
    response = client.create_ticket(attachmentFileIds=[other_client.create_file()])

    assert get_invalid_fields(response) == {"attachmentFileIds"}
    assert client.get("/tickets").json["items"] == []


def test_print_is_refused_as_attachment(client, project):
    print_id = client.create_file("ceilingPrint", project_id=project.id)

    assert get_invalid_fields(client.create_ticket(attachmentFileIds=[print_id])) == {"attachmentFileIds"}


def test_attachment_cannot_move_to_another_ticket(client):
    file_id = client.create_file()
    client.create_ticket(attachmentFileIds=[file_id])

    assert get_invalid_fields(client.create_ticket(attachmentFileIds=[file_id])) == {"attachmentFileIds"}

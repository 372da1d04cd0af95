from collections import Counter
from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.factories import MessageFactory, TicketFactory
from tests.support.responses import get_error, get_invalid_fields
from tests.support.revisions import create_revision, request_quote


@pytest.fixture
def revision(client, project):
    return create_revision(
        client, project.id, project={"clientName": "Harbour Ltd"}, company={"companyEmail": "a@example.com"}
    )


def test_staff_get_the_revision_and_not_the_live_project(client, staff_client, revision):
    ticket_id = request_quote(client, revision).json["ticketId"]

    ticket = staff_client.get(f"/tickets/{ticket_id}").json

    assert (ticket["type"], ticket["subject"], ticket["project"]) == (
        "QuoteRequest",
        "Quote for Lobby A",
        None,
    )
    assert ticket["messages"][0]["revision"]["content"] == revision["content"]


def test_only_staff_gain_a_sent_revision(client, other_client, staff_client, revision):
    request_quote(client, revision)

    assert staff_client.get(f"/revisions/{revision['id']}").status_code == 200
    assert other_client.get(f"/revisions/{revision['id']}").status_code == 404


def test_mail_names_the_revision_job_contact_and_changes(client, revision, sent_mail):
    request_quote(client, revision, revisionChanges=["Floors to Granite"])

    (mail,) = sent_mail
    assert mail.subject == "[Liftelier] Quote request: Lobby A, revision A"
    assert {"Client: Harbour Ltd", "Email: a@example.com", "Changed: Floors to Granite"} <= set(
        mail.body.splitlines()
    )


def test_later_request_reopens_the_same_ticket(client, staff_client, project, revision):
    ticket_id = request_quote(client, revision).json["ticketId"]
    staff_client.set_ticket_status(ticket_id, "Resolved")

    request_quote(client, create_revision(client, project.id, letter="B"))

    ticket = client.get(f"/tickets/{ticket_id}").json
    assert [message["revision"]["letter"] for message in ticket["messages"]] == ["A", "B"]
    assert ticket["status"] == "Open"


def test_request_after_closing_opens_a_new_ticket(client, project, revision):
    closed_ticket_id = request_quote(client, revision).json["ticketId"]
    client.set_ticket_status(closed_ticket_id, "Closed")

    ticket_id = request_quote(client, revision).json["ticketId"]

    assert (
        client.get(f"/projects/{project.id}/revisions").json["openTicketId"] == ticket_id != closed_ticket_id
    )


def test_parallel_requests_share_one_ticket(client, revision):
    responses = run_in_parallel([partial(request_quote, client, revision)] * 5)

    assert len({response.json["ticketId"] for response in responses}) == 1


def test_retries_create_one_message(client, revision):
    responses = run_in_parallel([partial(request_quote, client, revision, id=uuid4())] * 5)

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 4}


def test_id_of_another_users_message_reveals_nothing(client, revision):
    message = MessageFactory(ticket=TicketFactory())

    assert get_error(request_quote(client, revision, id=message.id)) == (422, "duplicate_value")


def test_staff_cannot_send_a_designers_revision(client, staff_client, revision):
    request_quote(client, revision)

    assert get_error(request_quote(staff_client, revision)) == (404, "not_found")


def test_request_counts_against_the_hourly_limit(client, revision, override_config):
    override_config(ticket_messages_per_hour=1)
    client.create_ticket()

    assert get_error(request_quote(client, revision)) == (429, "rate_limited")


def test_ticket_without_a_revision_cannot_be_a_quote_request(client):
    assert get_invalid_fields(client.create_ticket(type="QuoteRequest")) == {"type"}


def test_deleting_the_project_keeps_the_text_only(client, staff_client, project, revision):
    ticket_id = request_quote(client, revision, body="Two cabins.").json["ticketId"]

    client.delete(f"/projects/{project.id}")

    ticket = staff_client.get(f"/tickets/{ticket_id}").json
    assert ticket["isProjectDeleted"] is True
    assert [(message["body"], message["revision"]) for message in ticket["messages"]] == [
        ("Two cabins.", None)
    ]

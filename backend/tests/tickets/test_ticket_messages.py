from collections import Counter
from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest

from liftelier.models.tickets import TicketStatus
from tests.support.concurrency import run_in_parallel
from tests.support.factories import MessageFactory, TicketFactory
from tests.support.responses import get_error, get_invalid_fields


@pytest.fixture
def ticket(user):
    return TicketFactory(owner=user)


def test_thread_lists_messages_oldest_first(client, staff_client, ticket):
    staff_client.post_message(ticket.id, body="Which phone?")
    client.post_message(ticket.id, body="An older one.")

    messages = client.get(f"/tickets/{ticket.id}").json["messages"]

    assert [(message["body"], message["isStaff"]) for message in messages] == [
        ("Which phone?", True),
        ("An older one.", False),
    ]


def test_ticket_holds_its_newest_50_messages(client, ticket):
    messages = MessageFactory.create_batch(51, ticket=ticket)

    listed_messages = client.get(f"/tickets/{ticket.id}").json["messages"]

    assert [message["id"] for message in listed_messages] == [str(message.id) for message in messages[1:]]


def test_pages_hold_each_message_once_despite_equal_timestamps(client, ticket):
    messages = MessageFactory.create_batch(100, ticket=ticket, created_at=datetime.now(UTC))

    thread = client.get(f"/tickets/{ticket.id}").json
    older_page = client.get(f"/tickets/{ticket.id}/messages?cursor={thread['olderMessagesCursor']}").json

    listed_ids = [message["id"] for message in thread["messages"] + older_page["items"]]
    assert sorted(listed_ids) == sorted(str(message.id) for message in messages)
    assert older_page["nextCursor"] is None


def test_another_user_cannot_list_the_messages(other_client, ticket):
    assert get_error(other_client.get(f"/tickets/{ticket.id}/messages")) == (404, "not_found")


@pytest.mark.parametrize("body", ["", " \n ", pytest.param("a" * 2001, id="too long")])
def test_invalid_body_is_refused(client, ticket, body):
    assert get_invalid_fields(client.post_message(ticket.id, body=body)) == {"body"}


def test_retries_create_one_message(client, ticket):
    responses = run_in_parallel([partial(client.post_message, ticket.id, id=uuid4())] * 5)

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 4}
    assert len(client.get(f"/tickets/{ticket.id}").json["messages"]) == 1


def test_retry_of_delivered_reply_succeeds_after_close(client, staff_client, ticket):
    message = client.post_message(ticket.id).json
    staff_client.set_ticket_status(ticket.id, "Closed")

    response = client.post_message(ticket.id, id=message["id"])

    assert (response.status_code, response.json) == (200, message)


def test_id_of_another_users_message_reveals_nothing(client, ticket):
    other_message = MessageFactory(ticket=TicketFactory())

    assert get_error(client.post_message(ticket.id, id=other_message.id)) == (422, "duplicate_value")


def test_staff_member_replies_to_own_ticket_as_user(staff_client):
    own_ticket = TicketFactory(owner=staff_client.user, status=TicketStatus.AWAITING_USER)

    message = staff_client.post_message(own_ticket.id).json

    assert message["isStaff"] is False
    assert staff_client.get(f"/tickets/{own_ticket.id}").json["status"] == "Open"


@pytest.mark.parametrize(
    ("message_count", "age_minutes", "expected_status"), [(99, 59, 201), (100, 59, 429), (100, 61, 201)]
)
def test_owner_can_send_100_messages_an_hour(client, ticket, message_count, age_minutes, expected_status):
    created_at = datetime.now(UTC) - timedelta(minutes=age_minutes)
    MessageFactory.create_batch(
        message_count, ticket=ticket, author_id=ticket.owner_id, created_at=created_at
    )

    assert client.post_message(ticket.id).status_code == expected_status


def test_parallel_replies_to_different_tickets_keep_the_hourly_limit(client, user, override_config):
    override_config(ticket_messages_per_hour=1)
    tickets = TicketFactory.create_batch(10, owner=user)

    responses = run_in_parallel([partial(client.post_message, ticket.id) for ticket in tickets])

    assert Counter(response.status_code for response in responses) == {201: 1, 429: 9}


def test_staff_replies_have_no_hourly_limit(staff_client, ticket, override_config):
    override_config(ticket_messages_per_hour=1)
    staff_client.post_message(ticket.id)

    assert staff_client.post_message(ticket.id).status_code == 201

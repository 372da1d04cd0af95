import pytest

from tests.support.factories import MessageFactory, TicketFactory, UserFactory
from tests.support.responses import get_error, get_invalid_fields


@pytest.fixture
def ticket(user):
    return TicketFactory(owner=user)


def get_unread_counts(client):
    counts = client.get("/tickets/unread").json
    return counts["ownCount"], counts["queueCount"]


def mark_read(client, message):
    return client.post(f"/tickets/{message['ticketId']}/read", json={"messageId": message["id"]})


def test_staff_reply_is_unread_for_the_owner_only(client, staff_client, ticket):
    staff_client.post_message(ticket.id)

    assert client.get("/tickets").json["items"][0]["isUnread"] is True
    assert staff_client.get("/staff/tickets").json["items"][0]["isUnread"] is False


def test_new_ticket_counts_for_staff_only(client, other_client, staff_client):
    client.create_ticket()

    assert get_unread_counts(staff_client) == (0, 1)
    assert get_unread_counts(client) == get_unread_counts(other_client) == (0, 0)


def test_staff_members_own_ticket_does_not_count_in_their_queue(staff_client):
    staff_client.create_ticket()

    assert get_unread_counts(staff_client) == (0, 0)


def test_reading_the_newest_message_clears_the_mark(client, staff_client, ticket):
    reply = staff_client.post_message(ticket.id).json

    mark_read(client, reply)

    assert get_unread_counts(client) == (0, 0)


def test_reply_after_the_read_message_keeps_the_mark(client, staff_client, ticket):
    first_reply = staff_client.post_message(ticket.id).json
    staff_client.post_message(ticket.id)

    mark_read(client, first_reply)

    assert get_unread_counts(client) == (1, 0)


def test_one_staff_member_reads_for_all(client, staff_client, create_client, ticket):
    message = client.post_message(ticket.id).json

    mark_read(create_client(UserFactory(is_staff=True)), message)

    assert get_unread_counts(staff_client) == (0, 0)


def test_owner_does_not_read_for_staff(client, staff_client, ticket):
    mark_read(client, client.post_message(ticket.id).json)

    assert get_unread_counts(staff_client) == (0, 1)


def test_reading_keeps_the_update_time(client, staff_client, ticket):
    reply = staff_client.post_message(ticket.id).json
    expected_time = client.get(f"/tickets/{ticket.id}").json["updatedAt"]

    mark_read(client, reply)

    assert client.get(f"/tickets/{ticket.id}").json["updatedAt"] == expected_time


def test_another_user_cannot_clear_the_mark(other_client, staff_client, ticket):
    reply = staff_client.post_message(ticket.id).json

    assert get_error(mark_read(other_client, reply)) == (404, "not_found")


def test_message_of_another_ticket_is_refused(client, ticket):
    other_message = MessageFactory(ticket=TicketFactory())

    response = mark_read(client, {"ticketId": ticket.id, "id": other_message.id})

    assert get_invalid_fields(response) == {"messageId"}

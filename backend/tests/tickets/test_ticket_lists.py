import pytest

from liftelier.models.tickets import TicketStatus, TicketType
from tests.support.factories import TicketFactory
from tests.support.projects import NOW
from tests.support.responses import get_invalid_fields


def list_ticket_ids(client, path):
    return [ticket["id"] for ticket in client.get(path).json["items"]]


def test_own_list_omits_other_users_tickets_even_for_staff(staff_client):
    TicketFactory()
    own_ticket = TicketFactory(owner=staff_client.user)

    assert list_ticket_ids(staff_client, "/tickets") == [str(own_ticket.id)]


def test_reply_moves_ticket_to_top_of_queue(staff_client):
    older_ticket, newer_ticket = TicketFactory.create_batch(2)

    staff_client.post_message(older_ticket.id)

    assert list_ticket_ids(staff_client, "/staff/tickets") == [str(older_ticket.id), str(newer_ticket.id)]


def test_queue_filters_by_status(staff_client):
    TicketFactory(status=TicketStatus.OPEN)
    resolved_ticket = TicketFactory(status=TicketStatus.RESOLVED)

    assert list_ticket_ids(staff_client, "/staff/tickets?status=Resolved") == [str(resolved_ticket.id)]


def test_queue_filters_by_type_and_status_together(staff_client):
    TicketFactory(type=TicketType.SUPPORT)
    TicketFactory(type=TicketType.FEATURE_REQUEST, status=TicketStatus.CLOSED)
    open_request = TicketFactory(type=TicketType.FEATURE_REQUEST)

    listed_ids = list_ticket_ids(staff_client, "/staff/tickets?type=FeatureRequest&status=Open")

    assert listed_ids == [str(open_request.id)]


def test_queue_row_shows_requester_and_project(staff_client, user, project):
    TicketFactory(owner=user, project=project)

    (ticket,) = staff_client.get("/staff/tickets").json["items"]

    assert (ticket["requester"]["phone"], ticket["project"]["name"]) == (user.phone, project.name)


@pytest.mark.parametrize("path", ["/tickets", "/staff/tickets"])
def test_pages_hold_each_ticket_once_despite_equal_timestamps(staff_client, path):
    tickets = TicketFactory.create_batch(
        60, owner=staff_client.user, updated_at=NOW.replace(microsecond=123_456)
    )

    first_page = staff_client.get(path).json
    second_page = staff_client.get(f"{path}?cursor={first_page['nextCursor']}").json

    listed_ids = [ticket["id"] for ticket in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(ticket.id) for ticket in tickets)
    assert (len(first_page["items"]), second_page["nextCursor"]) == (30, None)


@pytest.mark.parametrize("parameter", ["cursor", "status"])
def test_invalid_parameter_is_a_field_error(staff_client, parameter):
    assert get_invalid_fields(staff_client.get(f"/staff/tickets?{parameter}=invalid")) == {parameter}

import pytest

from liftelier.models.tickets import TicketStatus
from tests.support.factories import TicketFactory


@pytest.fixture
def closed_ticket(user, project):
    return TicketFactory(owner=user, project=project, was_project_linked=True, status=TicketStatus.CLOSED)


def test_staff_read_the_project_of_a_resolved_ticket(staff_client, user, project):
    ticket = TicketFactory(owner=user, project=project, status=TicketStatus.RESOLVED)

    assert staff_client.get(f"/tickets/{ticket.id}").json["project"]["name"] == project.name


def test_closed_ticket_hides_its_project_from_staff(staff_client, closed_ticket):
    ticket = staff_client.get(f"/tickets/{closed_ticket.id}").json

    assert (ticket["project"], ticket["isProjectDeleted"]) == (None, False)


@pytest.mark.usefixtures("closed_ticket")
def test_queue_hides_the_project_of_a_closed_ticket(staff_client):
    assert staff_client.get("/staff/tickets").json["items"][0]["project"] is None


def test_closed_ticket_keeps_its_project_for_the_owner(client, closed_ticket, project):
    assert client.get(f"/tickets/{closed_ticket.id}").json["project"]["name"] == project.name

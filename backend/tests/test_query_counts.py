import pytest
from sqlalchemy import event

from tests.support.factories import (
    DoorFinishFactory,
    MessageFactory,
    OptionFactory,
    ProjectFactory,
    TicketFactory,
    factory_session,
)


def count_queries(client, path):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    engine = factory_session.get_bind()
    event.listen(engine, "before_cursor_execute", record_statement)
    response = client.get(path)
    event.remove(engine, "before_cursor_execute", record_statement)
    assert response.status_code == 200
    return len(statements)


def add_row_to_every_list(ticket):
    OptionFactory()
    DoorFinishFactory()
    MessageFactory(ticket=ticket)
    TicketFactory(owner=ticket.owner, project=ProjectFactory(owner=ticket.owner))
    other_project = ProjectFactory()
    TicketFactory(owner=other_project.owner, project=other_project)


@pytest.mark.parametrize(
    "path_template", ["/projects", "/catalog", "/tickets", "/staff/tickets", "/tickets/{ticket.id}"]
)
def test_query_count_does_not_grow_with_list_length(staff_client, path_template):
    ticket = TicketFactory(owner=staff_client.user)
    path = path_template.format(ticket=ticket)
    add_row_to_every_list(ticket)
    expected_count = count_queries(staff_client, path)

    for _ in range(5):
        add_row_to_every_list(ticket)

    assert count_queries(staff_client, path) == expected_count > 0

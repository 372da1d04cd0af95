"""Upgrades a thread that was stored before unread marks, revisions and company details."""

from uuid import uuid4

import alembic.command
from sqlalchemy import select, text
from sqlalchemy.orm import Session

from liftelier.models.tickets import TicketMessage
from liftelier.services.schema_migration import build_alembic_config
from tests.support.revision_0002 import INSERT_PROJECT, INSERT_USER

INSERT_TICKET = """
    INSERT INTO tickets (
        id, owner_id, type, subject, status, project_id, was_project_linked, created_at, updated_at
    ) VALUES (:ticket_id, :owner_id, 'SUPPORT', 'Export fails', 'OPEN', :project_id, true, now(), now())
"""
INSERT_MESSAGE = """
    INSERT INTO ticket_messages (id, ticket_id, author_id, is_staff, body, attachment_file_ids, created_at)
    VALUES (:message_id, :ticket_id, :owner_id, false, 'The PDF is blank.', '[]', now())
"""


def test_stored_thread_is_read_and_has_no_revision(revision_0002_connection):
    connection = revision_0002_connection
    ids = {name: uuid4() for name in ("owner_id", "project_id", "ticket_id", "message_id")}
    for statement in (INSERT_USER, INSERT_PROJECT, INSERT_TICKET, INSERT_MESSAGE):
        connection.execute(text(statement), ids | {"selected_id": None})

    alembic.command.upgrade(build_alembic_config(connection), "head")

    with Session(connection) as session:
        message = session.scalars(select(TicketMessage)).one()
        ticket = message.ticket
        assert (message.body, message.revision, message.revision_changes) == (
            "The PDF is blank.",
            None,
            [],
        )
        assert (ticket.is_unread_by_owner, ticket.is_unread_by_staff) == (False, False)
        assert (ticket.project.revision_count, ticket.owner.company_name) == (0, "")

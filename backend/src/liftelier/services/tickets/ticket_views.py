"""What a caller may read of a ticket."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from liftelier.errors import NotFoundError
from liftelier.models.base import db
from liftelier.models.projects import Project
from liftelier.models.tickets import Ticket, TicketMessage
from liftelier.services.accounts.identity import Identity
from liftelier.services.tickets.paging import Cursor, Page, load_page

MESSAGE_PAGE_SIZE = 50


@dataclass
class TicketView:
    """A ticket as `viewer` sees it. An attribute that is not defined here is the ticket's own."""

    ticket: Ticket
    viewer: Identity

    def __getattr__(self, name: str) -> Any:
        return getattr(self.ticket, name)

    @property
    def is_own(self) -> bool:
        return self.ticket.owner_id == self.viewer.user_id

    @property
    def is_unread(self) -> bool:
        return self.ticket.is_unread_by_owner if self.is_own else self.ticket.is_unread_by_staff

    @property
    def project(self) -> Project | None:
        return self.ticket.project if self.is_own or self.ticket.is_project_shared else None

    @property
    def messages(self) -> list[TicketMessage]:
        return self._newest_message_page.items[::-1]

    @property
    def older_messages_cursor(self) -> Cursor | None:
        return self._newest_message_page.next_cursor

    @cached_property
    def _newest_message_page(self) -> Page[TicketMessage]:
        return _load_message_page(self.ticket, cursor=None)


def get_ticket(identity: Identity, ticket_id: UUID, *, should_lock: bool = False) -> Ticket:
    ticket = db.session.get(Ticket, ticket_id, with_for_update=should_lock)
    if ticket is None or not (identity.is_staff or ticket.owner_id == identity.user_id):
        raise NotFoundError("Ticket", ticket_id)
    return ticket


def get_ticket_view(identity: Identity, ticket_id: UUID) -> TicketView:
    return TicketView(get_ticket(identity, ticket_id), identity)


def list_messages(identity: Identity, ticket_id: UUID, cursor: Cursor | None) -> Page[TicketMessage]:
    return _load_message_page(get_ticket(identity, ticket_id), cursor)


def _load_message_page(ticket: Ticket, cursor: Cursor | None) -> Page[TicketMessage]:
    statement = (
        select(TicketMessage)
        .where(TicketMessage.ticket_id == ticket.id)
        .options(joinedload(TicketMessage.revision))
    )
    return load_page(statement, (TicketMessage.created_at, TicketMessage.id), cursor, MESSAGE_PAGE_SIZE)

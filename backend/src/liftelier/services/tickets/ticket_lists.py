from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from liftelier.models.base import db
from liftelier.models.tickets import Ticket, TicketStatus, TicketType
from liftelier.services.accounts.identity import Identity
from liftelier.services.tickets.paging import Cursor, Page, load_page
from liftelier.services.tickets.ticket_views import TicketView

PAGE_SIZE = 30


def list_own_tickets(identity: Identity, cursor: Cursor | None) -> Page[TicketView]:
    return _list_tickets(identity, [Ticket.owner_id == identity.user_id], cursor)


def list_all_tickets(
    identity: Identity, status: TicketStatus | None, ticket_type: TicketType | None, cursor: Cursor | None
) -> Page[TicketView]:
    filters = [(Ticket.status, status), (Ticket.type, ticket_type)]
    return _list_tickets(identity, [column == value for column, value in filters if value], cursor)


def find_open_quote_request(project_id: UUID, *, should_lock: bool = False) -> Ticket | None:
    statement = select(Ticket).where(
        Ticket.project_id == project_id,
        Ticket.type == TicketType.QUOTE_REQUEST,
        Ticket.status != TicketStatus.CLOSED,
    )
    return db.session.scalar(statement.with_for_update() if should_lock else statement)


def _list_tickets(
    identity: Identity, conditions: list[ColumnElement[bool]], cursor: Cursor | None
) -> Page[TicketView]:
    statement = (
        select(Ticket).where(*conditions).options(joinedload(Ticket.owner), joinedload(Ticket.project))
    )
    page = load_page(statement, (Ticket.updated_at, Ticket.id), cursor, PAGE_SIZE)
    return Page([TicketView(ticket, identity) for ticket in page.items], page.next_cursor)

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, select, true, tuple_
from sqlalchemy.orm import joinedload

from liftelier.models.base import db
from liftelier.models.tickets import Ticket, TicketStatus
from liftelier.services.accounts.identity import Identity

PAGE_SIZE = 30


class Cursor(NamedTuple):
    """The sort key of a page's last ticket."""

    updated_at: datetime
    ticket_id: UUID


@dataclass(frozen=True)
class TicketPage:
    items: list[Ticket]
    next_cursor: Cursor | None


def list_own_tickets(identity: Identity, cursor: Cursor | None) -> TicketPage:
    return _load_page(Ticket.owner_id == identity.user_id, cursor)


def list_all_tickets(status: TicketStatus | None, cursor: Cursor | None) -> TicketPage:
    return _load_page(Ticket.status == status if status else true(), cursor)


def _load_page(condition: ColumnElement[bool], cursor: Cursor | None) -> TicketPage:
    if cursor:
        condition &= tuple_(Ticket.updated_at, Ticket.id) < cursor
    statement = (
        select(Ticket)
        .where(condition)
        .options(joinedload(Ticket.owner), joinedload(Ticket.project))
        .order_by(Ticket.updated_at.desc(), Ticket.id.desc())
        # The extra row shows whether another page exists.
        .limit(PAGE_SIZE + 1)
    )
    tickets = list(db.session.scalars(statement))
    if len(tickets) <= PAGE_SIZE:
        return TicketPage(tickets, next_cursor=None)
    last_ticket = tickets[PAGE_SIZE - 1]
    return TicketPage(tickets[:PAGE_SIZE], Cursor(last_ticket.updated_at, last_ticket.id))

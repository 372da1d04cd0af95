from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, exists, func, select

from liftelier.errors import InvalidFieldError
from liftelier.models.base import db
from liftelier.models.tickets import Ticket, TicketMessage
from liftelier.services.accounts.identity import Identity
from liftelier.services.database import transaction
from liftelier.services.tickets.ticket_threads import emit_changes_after_commit
from liftelier.services.tickets.ticket_views import TicketView, get_ticket


@dataclass(frozen=True)
class UnreadCounts:
    own_count: int
    queue_count: int


def count_unread_tickets(identity: Identity) -> UnreadCounts:
    is_own = Ticket.owner_id == identity.user_id
    return UnreadCounts(
        own_count=_count_tickets(is_own, Ticket.is_unread_by_owner),
        queue_count=_count_tickets(~is_own, Ticket.is_unread_by_staff) if identity.is_staff else 0,
    )


@transaction()
def mark_ticket_read(identity: Identity, ticket_id: UUID, message_id: UUID) -> None:
    ticket = get_ticket(identity, ticket_id, should_lock=True)
    message = db.session.get(TicketMessage, message_id)
    if message is None or message.ticket_id != ticket.id:
        raise InvalidFieldError("message_id", f"{message_id} is not a message of ticket {ticket.id}.")
    view = TicketView(ticket, identity)
    if not view.is_unread or _has_later_message(message, is_staff=view.is_own):
        return
    if view.is_own:
        ticket.is_unread_by_owner = False
    else:
        ticket.is_unread_by_staff = False
    emit_changes_after_commit(Ticket.id == ticket.id)


def _count_tickets(*conditions: ColumnExpressionArgument[bool]) -> int:
    return db.session.scalars(select(func.count()).select_from(Ticket).where(*conditions)).one()


def _has_later_message(message: TicketMessage, *, is_staff: bool) -> bool:
    condition = exists().where(
        TicketMessage.ticket_id == message.ticket_id,
        TicketMessage.is_staff == is_staff,
        TicketMessage.created_at > message.created_at,
    )
    return db.session.scalars(select(condition)).one()

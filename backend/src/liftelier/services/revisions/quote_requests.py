from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import select

from liftelier.errors import DuplicateIdError, NotFoundError
from liftelier.models.base import db
from liftelier.models.projects import Project
from liftelier.models.revisions import Revision
from liftelier.models.tickets import Ticket, TicketMessage, TicketType
from liftelier.services.accounts.identity import Identity, lock_user
from liftelier.services.database import transaction
from liftelier.services.tickets import ticket_lists, ticket_threads
from liftelier.services.tickets.ticket_threads import NewMessage


@dataclass(frozen=True, kw_only=True)
class NewQuoteRequest:
    id: UUID = field(default_factory=uuid4)
    revision_id: UUID
    body: str
    revision_changes: list[str] = field(default_factory=list)


@transaction()
def request_quote(identity: Identity, request: NewQuoteRequest) -> tuple[TicketMessage, bool]:
    """Return the message that carries the revision, and whether this call created it."""
    lock_user(identity)
    revision = _get_own_revision(identity, request.revision_id)
    if message := db.session.get(TicketMessage, request.id):
        if message.revision_id is None or message.ticket.project_id != revision.project_id:
            raise DuplicateIdError("message")
        return message, False

    ticket = ticket_lists.find_open_quote_request(revision.project_id, should_lock=True)
    ticket = ticket or _create_ticket(identity, revision)
    message = ticket_threads.append_message(identity, ticket, NewMessage(id=request.id, body=request.body))
    message.revision = revision
    message.revision_changes = request.revision_changes
    revision.ticket_id = ticket.id
    return message, True


def _get_own_revision(identity: Identity, revision_id: UUID) -> Revision:
    statement = (
        select(Revision).join(Project).where(Revision.id == revision_id, Project.owner_id == identity.user_id)
    )
    if revision := db.session.scalar(statement):
        return revision
    raise NotFoundError("Revision", revision_id)


def _create_ticket(identity: Identity, revision: Revision) -> Ticket:
    ticket = Ticket(
        owner_id=identity.user_id,
        type=TicketType.QUOTE_REQUEST,
        subject=f"Quote for {revision.content['project']['name']}",
        project_id=revision.project_id,
        was_project_linked=True,
    )
    db.session.add(ticket)
    db.session.flush()
    return ticket

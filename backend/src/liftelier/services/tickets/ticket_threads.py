from dataclasses import dataclass, field
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select, update

from liftelier.clients import events
from liftelier.clients.task_queue import TaskName, enqueue_task
from liftelier.clock import get_current_time
from liftelier.errors import ApiError, DuplicateIdError, ErrorCode, InvalidFieldError, NotFoundError
from liftelier.models.base import db
from liftelier.models.files import FilePurpose, StoredFile
from liftelier.models.projects import Project
from liftelier.models.tickets import Ticket, TicketMessage, TicketStatus, TicketType
from liftelier.services.accounts.identity import Identity, lock_user
from liftelier.services.database import run_after_commit, transaction
from liftelier.services.tickets.ticket_limits import check_message_limit
from liftelier.services.tickets.ticket_views import TicketView, get_ticket

STATUSES_REOPENED_BY_USER_REPLY = (TicketStatus.AWAITING_USER, TicketStatus.RESOLVED)


@dataclass(frozen=True, kw_only=True)
class Submission:
    id: UUID = field(default_factory=uuid4)
    attachment_file_ids: list[UUID] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class NewMessage(Submission):
    body: str


@dataclass(frozen=True, kw_only=True)
class NewTicket(Submission):
    type: TicketType
    subject: str
    description: str
    project_id: UUID | None = None


@transaction()
def create_ticket(identity: Identity, new_ticket: NewTicket) -> tuple[TicketView, bool]:
    """Return the ticket and whether this call created it."""
    owner = lock_user(identity)
    if ticket := db.session.get(Ticket, new_ticket.id):
        if ticket.owner_id != owner.id:
            raise NotFoundError("Ticket", new_ticket.id)
        return TicketView(ticket, identity), False

    project = _get_linked_project(identity, new_ticket.project_id) if new_ticket.project_id else None
    ticket = Ticket(
        id=new_ticket.id,
        owner=owner,
        type=new_ticket.type,
        subject=new_ticket.subject,
        project=project,
        was_project_linked=project is not None,
    )
    db.session.add(ticket)
    db.session.flush()
    first_message = NewMessage(
        body=new_ticket.description, attachment_file_ids=new_ticket.attachment_file_ids
    )
    append_message(identity, ticket, first_message)
    return TicketView(ticket, identity), True


@transaction()
def add_message(identity: Identity, ticket_id: UUID, new_message: NewMessage) -> tuple[TicketMessage, bool]:
    """Return the message and whether this call created it."""
    lock_user(identity)
    ticket = get_ticket(identity, ticket_id, should_lock=True)
    # Before the status check: the retry of a delivered reply succeeds even if the ticket has since closed.
    if message := db.session.get(TicketMessage, new_message.id):
        if message.ticket_id != ticket.id or message.author_id != identity.user_id:
            raise DuplicateIdError("message")
        return message, False
    _require_not_closed(ticket)
    return append_message(identity, ticket, new_message), True


@transaction()
def set_status(identity: Identity, ticket_id: UUID, status: TicketStatus) -> TicketView:
    ticket = get_ticket(identity, ticket_id, should_lock=True)
    _require_not_closed(ticket)
    if status is not TicketStatus.CLOSED:
        identity.require_staff()
    if status is TicketStatus.OPEN:
        raise InvalidFieldError("status", "Only a reply from the ticket's owner sets Open.")
    if status is not ticket.status:
        ticket.status = status
        _record_change(ticket)
    return TicketView(ticket, identity)


def append_message(identity: Identity, ticket: Ticket, new_message: NewMessage) -> TicketMessage:
    file_ids = list(dict.fromkeys(new_message.attachment_file_ids))
    for file_id in file_ids:
        _attach_file(identity, ticket, file_id)
    # A staff member is an ordinary user on their own ticket.
    is_from_owner = identity.user_id == ticket.owner_id
    if is_from_owner:
        check_message_limit(identity.user_id)
    message = TicketMessage(
        id=new_message.id,
        ticket=ticket,
        author_id=identity.user_id,
        is_staff=not is_from_owner,
        body=new_message.body,
        attachment_file_ids=[str(file_id) for file_id in file_ids],
        is_mail_pending=is_from_owner,
    )
    db.session.add(message)
    _record_change(ticket)
    if is_from_owner:
        ticket.is_unread_by_staff = True
        if ticket.status in STATUSES_REOPENED_BY_USER_REPLY:
            ticket.status = TicketStatus.OPEN
        run_after_commit(enqueue_task, TaskName.SEND_SUPPORT_MAIL, str(message.id))
    else:
        ticket.is_unread_by_owner = True
    return message


def emit_changes_after_commit(condition: ColumnElement[bool]) -> None:
    """Report a change to each ticket matching `condition`, such as the deletion of its project."""
    for ticket_id, owner_id in db.session.execute(select(Ticket.id, Ticket.owner_id).where(condition)):
        run_after_commit(events.emit_ticket_changed, ticket_id, owner_id)


def _get_linked_project(identity: Identity, project_id: UUID) -> Project:
    project = db.session.get(Project, project_id, with_for_update={"read": True})
    if project is None or project.owner_id != identity.user_id:
        raise NotFoundError("Project", project_id)
    return project


def _require_not_closed(ticket: Ticket) -> None:
    if ticket.status is TicketStatus.CLOSED:
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.TICKET_CLOSED, f"Ticket {ticket.id} is closed.")


def _attach_file(identity: Identity, ticket: Ticket, file_id: UUID) -> None:
    attached_file_id = db.session.scalar(
        update(StoredFile)
        .where(
            StoredFile.id == file_id,
            StoredFile.owner_id == identity.user_id,
            StoredFile.purpose == FilePurpose.TICKET_ATTACHMENT,
            StoredFile.ticket_id.is_(None) | (StoredFile.ticket_id == ticket.id),
        )
        .values(ticket_id=ticket.id)
        .returning(StoredFile.id)
    )
    if attached_file_id is None:
        message = f"{file_id} is not one of the caller's attachments, or belongs to another ticket."
        raise InvalidFieldError("attachment_file_ids", message)


def _record_change(ticket: Ticket) -> None:
    ticket.updated_at = get_current_time()
    run_after_commit(events.emit_ticket_changed, ticket.id, ticket.owner_id)

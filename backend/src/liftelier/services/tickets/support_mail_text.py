from sqlalchemy import exists, select

from liftelier.models.base import db
from liftelier.models.revisions import Revision
from liftelier.models.tickets import TicketMessage, TicketType

TYPE_LABELS = {
    TicketType.SUPPORT: "Support",
    TicketType.FEATURE_REQUEST: "Feature request",
    TicketType.QUOTE_REQUEST: "Quote request",
}
# By key in a revision's company details and project.
REVISION_LABELS = {
    "companyName": "Company",
    "companyEmail": "Email",
    "companyPhone": "Phone",
    "clientName": "Client",
    "siteAddress": "Site",
    "liftReference": "Lift reference",
    "cabinCount": "Cabins",
    "landingDoorCount": "Landing doors",
}


def format_subject(message: TicketMessage) -> str:
    if revision := message.revision:
        return f"[Liftelier] Quote request: {revision.content['project']['name']}, revision {revision.letter}"
    event_label = "New reply" if _has_earlier_message(message) else "New ticket"
    return f"[Liftelier] {event_label}: {message.ticket.subject}"


def format_body(message: TicketMessage) -> str:
    ticket = message.ticket
    lines = [
        f"From: {ticket.owner.display_name or 'Designer'} (phone ending {ticket.owner.phone[-4:]})",
        f"Type: {TYPE_LABELS[ticket.type]}",
        f"Ticket: {ticket.id}",
        f"Images: {len(message.attachment_file_ids)}",
        *(_describe_revision(message.revision) if message.revision else []),
        *(f"Changed: {change}" for change in message.revision_changes),
        "",
        message.body,
        "",
        "Reply from the Staff tab in Liftelier.",
    ]
    return "\n".join(lines)


def _describe_revision(revision: Revision) -> list[str]:
    values = revision.content["company"] | revision.content["project"]
    details = [f"{label}: {values[key]}" for key, label in REVISION_LABELS.items() if values.get(key)]
    return [f"Revision: {revision.letter}, {revision.issue_date.isoformat()}", *details]


def _has_earlier_message(message: TicketMessage) -> bool:
    condition = exists().where(
        TicketMessage.ticket_id == message.ticket_id, TicketMessage.created_at < message.created_at
    )
    return db.session.scalars(select(condition)).one()

from uuid import UUID

from liftelier.clients.mail import send_mail
from liftelier.config import get_config
from liftelier.models.base import db
from liftelier.models.tickets import TicketMessage, TicketType

TYPE_LABELS = {TicketType.SUPPORT: "Support", TicketType.FEATURE_REQUEST: "Feature request"}


def send_notification(message_id: UUID) -> None:
    """Tell the support mailbox about a user's message, unless the account has since been deleted."""
    message = db.session.get(TicketMessage, message_id)
    if message is None:
        return
    ticket = message.ticket
    event_label = "New ticket" if message is ticket.messages[0] else "New reply"
    body_lines = [
        f"From: {ticket.owner.display_name or 'Designer'} (phone ending {ticket.owner.phone[-4:]})",
        f"Type: {TYPE_LABELS[ticket.type]}",
        f"Ticket: {ticket.id}",
        f"Images: {len(message.attachment_file_ids)}",
        "",
        message.body,
        "",
        "Reply from the Staff tab in Liftelier.",
    ]
    send_mail(
        get_config().support_email, f"[Liftelier] {event_label}: {ticket.subject}", "\n".join(body_lines)
    )

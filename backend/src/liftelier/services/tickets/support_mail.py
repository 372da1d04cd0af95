from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from liftelier.clients.mail import send_mail
from liftelier.clients.task_queue import TaskName, enqueue_task
from liftelier.clock import get_current_time
from liftelier.config import get_config
from liftelier.models.base import db
from liftelier.models.tickets import TicketMessage
from liftelier.services.database import transaction
from liftelier.services.tickets.support_mail_text import format_body, format_subject

# Ends the retries of a mail that the SMTP server will never accept.
RETRY_PERIOD = timedelta(days=5)


@transaction()
def send_notification(message_id: UUID) -> None:
    """Mail a user's message to support, unless it is deleted, mailed, or being mailed by another worker."""
    if not _try_lock_delivery(message_id):
        return
    message = db.session.get(TicketMessage, message_id)
    if message and message.is_mail_pending:
        send_mail(get_config().support_email, format_subject(message), format_body(message))
        db.session.execute(update(TicketMessage).filter_by(id=message_id).values(is_mail_pending=False))


def enqueue_pending_notifications() -> None:
    statement = (
        select(TicketMessage.id)
        .where(TicketMessage.is_mail_pending, TicketMessage.created_at > get_current_time() - RETRY_PERIOD)
        .order_by(TicketMessage.created_at)
    )
    for message_id in db.session.scalars(statement):
        enqueue_task(TaskName.SEND_SUPPORT_MAIL, str(message_id))


def _try_lock_delivery(message_id: UUID) -> bool:
    """Take an advisory lock. A row lock would make an account's deletion wait for a slow mail server."""
    lock_key = int.from_bytes(message_id.bytes[:8], signed=True)
    return bool(db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))

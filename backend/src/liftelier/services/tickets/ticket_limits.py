from datetime import timedelta
from uuid import UUID

from liftelier.config import get_config
from liftelier.errors import RateLimitError
from liftelier.models.tickets import TicketMessage
from liftelier.services.sliding_window import compute_wait_seconds


def check_message_limit(author_id: UUID) -> None:
    """Refuse a message above the hourly limit. It counts messages to support, since each one is mailed."""
    is_to_support = (TicketMessage.author_id == author_id) & ~TicketMessage.is_staff
    limit = get_config().ticket_messages_per_hour
    wait_seconds = compute_wait_seconds(TicketMessage.created_at, is_to_support, limit, timedelta(hours=1))
    if wait_seconds > 0:
        raise RateLimitError("Ticket message", wait_seconds)

import math
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from liftelier.clock import get_current_time
from liftelier.config import get_config
from liftelier.errors import ApiError, ErrorCode
from liftelier.models.base import db
from liftelier.models.tickets import TicketMessage

WINDOW = timedelta(hours=1)


def check_message_limit(author_id: UUID) -> None:
    """Refuse a message above the hourly limit. It counts messages to support, since each one is mailed."""
    window_start = get_current_time() - WINDOW
    limiting_message_time = db.session.scalar(
        select(TicketMessage.created_at)
        .where(
            TicketMessage.author_id == author_id,
            ~TicketMessage.is_staff,
            TicketMessage.created_at > window_start,
        )
        .order_by(TicketMessage.created_at.desc())
        .offset(get_config().ticket_messages_per_hour - 1)
        .limit(1)
    )
    if limiting_message_time:
        wait_seconds = math.ceil((limiting_message_time - window_start).total_seconds())
        raise ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            ErrorCode.RATE_LIMITED,
            f"Ticket message limit reached; retry in {wait_seconds} s.",
            retry_after_seconds=wait_seconds,
        )

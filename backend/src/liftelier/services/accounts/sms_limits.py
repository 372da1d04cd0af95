import logging
import math
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select, true

from liftelier.clock import get_current_time
from liftelier.config import get_config
from liftelier.errors import RateLimitError
from liftelier.models.accounts import SmsRequest, User
from liftelier.models.base import db
from liftelier.models.counters import CounterName
from liftelier.services.accounts.sign_in_origin import SignInOrigin, compute_phone_wait_seconds
from liftelier.services.database import increment_counter
from liftelier.services.sliding_window import compute_wait_seconds

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
# Fractions of the daily total. Beyond the second, only numbers that have an account get a code.
WARNING_FRACTION = 0.5
NEW_NUMBER_FRACTION = 0.75

logger = logging.getLogger(__name__)


def reserve_sms(phone: str, origin: SignInOrigin) -> UUID:
    """Count one SMS against every limit and return the reservation's id, or raise a 429 error."""
    # The counter's lock keeps parallel requests from all passing the same check.
    increment_counter(CounterName.SMS_REQUESTS)
    limits = get_config().sms_limits
    has_account = db.session.scalar(select(exists().where(User.phone == phone)))
    is_same_address = SmsRequest.address_hash == origin.address_hash
    wait_seconds = max(
        compute_phone_wait_seconds(SmsRequest, origin, limits.per_phone_per_minute, MINUTE),
        compute_phone_wait_seconds(SmsRequest, origin, limits.per_phone_per_hour, HOUR),
        compute_phone_wait_seconds(SmsRequest, origin, limits.per_phone_per_day, DAY),
        compute_wait_seconds(SmsRequest.created_at, is_same_address, limits.per_address_per_hour, HOUR),
        compute_wait_seconds(SmsRequest.created_at, is_same_address, limits.per_address_per_day, DAY),
        _compute_total_wait_seconds(1 if has_account else NEW_NUMBER_FRACTION),
    )
    if wait_seconds > 0:
        raise RateLimitError("SMS", wait_seconds)
    if _compute_total_wait_seconds(WARNING_FRACTION) > 0:
        logger.warning(
            "More than %.0f%% of SMS_LIMIT_TOTAL_PER_DAY (%d) is spent.",
            WARNING_FRACTION * 100,
            limits.total_per_day,
        )
    sms_request = SmsRequest(id=uuid4(), phone_hash=origin.phone_hash, address_hash=origin.address_hash)
    db.session.add(sms_request)
    return sms_request.id


def cancel_reservation(reservation_id: UUID) -> None:
    db.session.execute(delete(SmsRequest).where(SmsRequest.id == reservation_id))


def delete_expired_reservations() -> None:
    db.session.execute(delete(SmsRequest).where(SmsRequest.created_at <= get_current_time() - DAY))


def _compute_total_wait_seconds(fraction: float) -> int:
    limit = math.ceil(get_config().sms_limits.total_per_day * fraction)
    return compute_wait_seconds(SmsRequest.created_at, true(), limit, DAY)

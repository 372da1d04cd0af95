import ipaddress
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, true

from liftelier.clock import get_current_time
from liftelier.config import get_config
from liftelier.errors import RateLimitError
from liftelier.models.accounts import SmsRequest
from liftelier.models.base import db
from liftelier.models.counters import CounterName
from liftelier.services.database import increment_counter
from liftelier.services.hashing import compute_keyed_hash
from liftelier.services.sliding_window import compute_wait_seconds

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
# One IPv6 subscriber controls a whole /64 network.
IPV6_SUBSCRIBER_PREFIX_BITS = 64


def reserve_sms(phone: str, client_address: str) -> UUID:
    """Count one SMS against every limit and return the reservation's id, or raise a 429 error."""
    # The counter's lock keeps parallel requests from all passing the same check.
    increment_counter(CounterName.SMS_REQUESTS)
    sms_request = SmsRequest(
        id=uuid4(),
        phone_hash=compute_keyed_hash("phone", phone),
        address_hash=compute_keyed_hash("address", _get_subscriber_network(client_address)),
    )
    limits = get_config().sms_limits
    is_same_phone = SmsRequest.phone_hash == sms_request.phone_hash
    is_same_address = SmsRequest.address_hash == sms_request.address_hash
    wait_seconds = max(
        compute_wait_seconds(SmsRequest.created_at, is_same_phone, limits.per_phone_per_minute, MINUTE),
        compute_wait_seconds(SmsRequest.created_at, is_same_phone, limits.per_phone_per_hour, HOUR),
        compute_wait_seconds(SmsRequest.created_at, is_same_phone, limits.per_phone_per_day, DAY),
        compute_wait_seconds(SmsRequest.created_at, is_same_address, limits.per_address_per_hour, HOUR),
        compute_wait_seconds(SmsRequest.created_at, true(), limits.total_per_day, DAY),
    )
    if wait_seconds > 0:
        raise RateLimitError("SMS", wait_seconds)
    db.session.add(sms_request)
    return sms_request.id


def cancel_reservation(reservation_id: UUID) -> None:
    db.session.execute(delete(SmsRequest).where(SmsRequest.id == reservation_id))


def delete_expired_reservations() -> None:
    db.session.execute(delete(SmsRequest).where(SmsRequest.created_at <= get_current_time() - DAY))


def _get_subscriber_network(client_address: str) -> str:
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(
        address.ipv4_mapped
        or ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_BITS), strict=False)
    )

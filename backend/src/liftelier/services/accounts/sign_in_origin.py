import ipaddress
from dataclasses import dataclass
from datetime import timedelta

from liftelier.models.accounts import FailedVerification, SmsRequest
from liftelier.services.hashing import compute_keyed_hash
from liftelier.services.sliding_window import compute_wait_seconds

# One IPv6 subscriber controls a whole /64 network.
IPV6_SUBSCRIBER_PREFIX_BITS = 64


@dataclass(frozen=True)
class SignInOrigin:
    """The two keys by which sign-in requests are limited."""

    phone_hash: str
    address_hash: str


def build_origin(phone: str, client_address: str) -> SignInOrigin:
    return SignInOrigin(
        phone_hash=compute_keyed_hash("phone", phone),
        address_hash=compute_keyed_hash("address", _get_subscriber_network(client_address)),
    )


def compute_phone_wait_seconds(
    model: type[SmsRequest | FailedVerification], origin: SignInOrigin, limit: int, window: timedelta
) -> int:
    """Apply a per-phone `limit`. One address may use only half of it, so it cannot lock the owner out."""
    is_same_phone = model.phone_hash == origin.phone_hash
    is_same_origin = is_same_phone & (model.address_hash == origin.address_hash)
    return max(
        compute_wait_seconds(model.created_at, is_same_phone, limit, window),
        compute_wait_seconds(model.created_at, is_same_origin, max(1, limit // 2), window),
    )


def _get_subscriber_network(client_address: str) -> str:
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(
        address.ipv4_mapped
        or ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_BITS), strict=False)
    )

from datetime import timedelta

from sqlalchemy import delete

from liftelier.clock import get_current_time
from liftelier.errors import RateLimitError
from liftelier.models.accounts import FailedVerification
from liftelier.models.base import db
from liftelier.services.accounts.sign_in_origin import SignInOrigin, compute_phone_wait_seconds
from liftelier.services.sliding_window import compute_wait_seconds

MAX_FAILURES_PER_ADDRESS = 100
ADDRESS_WINDOW = timedelta(minutes=15)
MAX_GUESSES_PER_PHONE = 100
PHONE_WINDOW = timedelta(days=1)


def check_limits(origin: SignInOrigin) -> None:
    wait_seconds = max(
        compute_wait_seconds(
            FailedVerification.created_at,
            FailedVerification.address_hash == origin.address_hash,
            MAX_FAILURES_PER_ADDRESS,
            ADDRESS_WINDOW,
        ),
        compute_phone_wait_seconds(FailedVerification, origin, MAX_GUESSES_PER_PHONE, PHONE_WINDOW),
    )
    if wait_seconds > 0:
        raise RateLimitError("Verification", wait_seconds)


def record_failure(origin: SignInOrigin, *, is_guess: bool) -> None:
    """Count a failure against its address and, if it was compared with a code, against its phone."""
    phone_hash = origin.phone_hash if is_guess else None
    db.session.add(FailedVerification(phone_hash=phone_hash, address_hash=origin.address_hash))


def delete_expired_failures() -> None:
    db.session.execute(
        delete(FailedVerification).where(FailedVerification.created_at <= get_current_time() - PHONE_WINDOW)
    )

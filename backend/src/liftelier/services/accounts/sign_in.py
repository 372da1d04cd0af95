import hmac
import logging
import secrets
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import ColumnElement, case, delete, exists, select, update

from liftelier.clients.sms import SmsDeliveryError, SmsUnconfirmedError, get_sms_sender
from liftelier.clock import get_current_time
from liftelier.errors import ApiError, ErrorCode
from liftelier.models.accounts import SignInCode
from liftelier.models.base import db
from liftelier.services.accounts import auth_sessions, sms_limits, users, verification_limits
from liftelier.services.accounts.auth_sessions import IssuedTokens
from liftelier.services.accounts.phone_numbers import check_region, normalize_phone
from liftelier.services.accounts.sign_in_origin import SignInOrigin, build_origin
from liftelier.services.database import transaction
from liftelier.services.hashing import compute_keyed_hash

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
# A phone may change networks while it waits for its code. The remaining attempts are the requester's alone.
MAX_OTHER_ADDRESS_ATTEMPT_COUNT = 3
RESEND_AFTER_SECONDS = 60

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class CodeDelivery:
    resend_after_seconds: int


@dataclass(frozen=True)
class Attempt:
    code_hash: str
    remaining_count: int


def request_code(phone: str, client_address: str) -> CodeDelivery:
    """Send a new code. If the gateway refuses it, the previous code and the SMS limits are unchanged."""
    phone = normalize_phone(phone)
    check_region(phone)
    origin = build_origin(phone, client_address)
    code = f"{secrets.randbelow(1_000_000):06d}"
    text = f"{code} is your Liftelier code. It expires in {CODE_LIFETIME_MINUTES} minutes."

    # Separate transactions, so that no lock or connection is held while the gateway responds.
    with transaction():
        reservation_id = sms_limits.reserve_sms(phone, origin)
    try:
        get_sms_sender().send_sms(phone, text)
    except SmsUnconfirmedError as error:
        logger.warning("SMS delivery is unconfirmed and counts as sent: %s", error)
    except SmsDeliveryError as error:
        logger.error("SMS delivery failed: %s", error)
        with transaction():
            sms_limits.cancel_reservation(reservation_id)
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SMS_UNAVAILABLE, "The SMS gateway is unavailable."
        ) from error
    with transaction():
        db.session.merge(
            SignInCode(
                phone=phone,
                address_hash=origin.address_hash,
                code_hash=_hash_code(phone, code),
                attempt_count=0,
                expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            )
        )
    return CodeDelivery(RESEND_AFTER_SECONDS)


def verify_code(phone: str, code: str, client_address: str) -> IssuedTokens:
    """Accept any of the phone's active codes, since its owner cannot tell who requested which."""
    phone = normalize_phone(phone)
    origin = build_origin(phone, client_address)
    with transaction():
        verification_limits.check_limits(origin)
        attempts = _record_attempts(phone, origin)
        if any(hmac.compare_digest(attempt.code_hash, _hash_code(phone, code)) for attempt in attempts):
            db.session.execute(delete(SignInCode).where(SignInCode.phone == phone))
            return auth_sessions.start_session(users.get_or_create_user(phone))
        verification_limits.record_failure(origin, is_guess=bool(attempts))
    # Raised after the commit; a rollback would undo the increment of attempt_count.
    raise _build_code_error(phone, max((attempt.remaining_count for attempt in attempts), default=0))


@transaction()
def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
    sms_limits.delete_expired_reservations()
    verification_limits.delete_expired_failures()


def _hash_code(phone: str, code: str) -> str:
    return compute_keyed_hash("code", phone, code)


def _is_active_code(phone: str) -> ColumnElement[bool]:
    return (SignInCode.phone == phone) & (SignInCode.expires_at > get_current_time())


def _record_attempts(phone: str, origin: SignInOrigin) -> list[Attempt]:
    """Count one attempt against each code of `phone` that `origin` may still try."""
    attempt_limit = case(
        (SignInCode.address_hash == origin.address_hash, MAX_ATTEMPT_COUNT),
        else_=MAX_OTHER_ADDRESS_ATTEMPT_COUNT,
    )
    # One conditional UPDATE both checks and counts, so parallel guesses cannot share an attempt.
    rows = db.session.execute(
        update(SignInCode)
        .where(_is_active_code(phone), SignInCode.attempt_count < attempt_limit)
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash, attempt_limit - SignInCode.attempt_count)
    )
    return [Attempt(*row) for row in rows]


def _build_code_error(phone: str, attempts_remaining: int) -> ApiError:
    if not db.session.scalar(select(exists().where(_is_active_code(phone)))):
        return ApiError(HTTPStatus.BAD_REQUEST, ErrorCode.CODE_EXPIRED, "phone has no active code.")
    return ApiError(
        HTTPStatus.BAD_REQUEST,
        ErrorCode.CODE_INVALID if attempts_remaining else ErrorCode.CODE_LOCKED,
        f"code was not accepted; {attempts_remaining} of {MAX_ATTEMPT_COUNT} attempts remain.",
        attempts_remaining=attempts_remaining,
    )

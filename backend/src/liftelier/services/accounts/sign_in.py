import hmac
import logging
import secrets
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import delete, update

from liftelier.clients.sms import SmsDeliveryError, get_sms_sender
from liftelier.clock import get_current_time
from liftelier.errors import ApiError, ErrorCode
from liftelier.models.accounts import SignInCode
from liftelier.models.base import db
from liftelier.services.accounts import auth_sessions, sms_limits, users
from liftelier.services.accounts.auth_sessions import IssuedTokens
from liftelier.services.accounts.phone_numbers import normalize_phone
from liftelier.services.database import transaction
from liftelier.services.hashing import compute_keyed_hash

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
RESEND_AFTER_SECONDS = 60

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class CodeDelivery:
    resend_after_seconds: int


def request_code(phone: str, client_address: str) -> CodeDelivery:
    """Send a new code. If the gateway fails, the previous code and the SMS limits are unchanged."""
    phone = normalize_phone(phone)
    code = f"{secrets.randbelow(1_000_000):06d}"
    text = f"{code} is your Liftelier code. It expires in {CODE_LIFETIME_MINUTES} minutes."

    # Separate transactions, so that no lock or connection is held while the gateway responds.
    with transaction():
        reservation_id = sms_limits.reserve_sms(phone, client_address)
    try:
        get_sms_sender().send_sms(phone, text)
    except SmsDeliveryError as error:
        logger.error("SMS delivery failed: %s", error)
        with transaction():
            sms_limits.cancel_reservation(reservation_id)
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SMS_UNAVAILABLE, "The SMS gateway is unavailable."
        ) from error
    with transaction():
        db.session.execute(delete(SignInCode).where(SignInCode.phone == phone))
        db.session.add(
            SignInCode(
                phone=phone,
                code_hash=_hash_code(phone, code),
                attempt_count=0,
                expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            )
        )
    return CodeDelivery(RESEND_AFTER_SECONDS)


def verify_code(phone: str, code: str) -> IssuedTokens:
    phone = normalize_phone(phone)
    with transaction():
        # One conditional UPDATE both checks and counts, so parallel guesses cannot share an attempt.
        sign_in_code = db.session.scalar(
            update(SignInCode)
            .where(
                SignInCode.phone == phone,
                SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
                SignInCode.expires_at > get_current_time(),
            )
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode)
        )
        if sign_in_code is None:
            raise _build_unusable_code_error(phone)
        if hmac.compare_digest(sign_in_code.code_hash, _hash_code(phone, code)):
            db.session.delete(sign_in_code)
            return auth_sessions.start_session(users.get_or_create_user(phone))
    # Raised after the commit; a rollback would refund the attempt.
    raise _build_wrong_code_error(MAX_ATTEMPT_COUNT - sign_in_code.attempt_count)


@transaction()
def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
    sms_limits.delete_expired_reservations()


def _hash_code(phone: str, code: str) -> str:
    return compute_keyed_hash("code", phone, code)


def _build_unusable_code_error(phone: str) -> ApiError:
    sign_in_code = db.session.get(SignInCode, phone)
    if sign_in_code and sign_in_code.attempt_count >= MAX_ATTEMPT_COUNT:
        return _build_wrong_code_error(attempts_remaining=0)
    return ApiError(HTTPStatus.BAD_REQUEST, ErrorCode.CODE_EXPIRED, "phone has no active code.")


def _build_wrong_code_error(attempts_remaining: int) -> ApiError:
    return ApiError(
        HTTPStatus.BAD_REQUEST,
        ErrorCode.CODE_INVALID if attempts_remaining else ErrorCode.CODE_LOCKED,
        f"code was not accepted; {attempts_remaining} of {MAX_ATTEMPT_COUNT} attempts remain.",
        attempts_remaining=attempts_remaining,
    )

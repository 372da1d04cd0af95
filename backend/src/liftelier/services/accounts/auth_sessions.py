import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, exists, select

from liftelier.clients import events
from liftelier.clock import get_current_time
from liftelier.config import get_config
from liftelier.errors import UnauthorizedError
from liftelier.models.accounts import AuthSession, RefreshToken, SocketConnection, User
from liftelier.models.base import db
from liftelier.services.accounts.identity import Identity
from liftelier.services.database import run_after_commit, transaction
from liftelier.services.hashing import compute_hash

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"
MAX_REFRESH_TOKENS_PER_SESSION = 20
MAX_SOCKETS_PER_SESSION = 5
# Built once, since every request runs it.
SESSION_ID_STATEMENT = select(AuthSession.id).where(AuthSession.id == bindparam("id"))


@dataclass(frozen=True, repr=False)
class IssuedTokens:
    access_token: str
    refresh_token: str
    user: User


def start_session(user: User) -> IssuedTokens:
    auth_session = AuthSession(user=user)
    db.session.add(auth_session)
    db.session.flush()
    return _issue_tokens(auth_session)


def authenticate_token(access_token: str) -> Identity:
    try:
        claims = jwt.decode(
            access_token,
            _load_signing_key(),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "sub", "sid", "isStaff"]},
        )
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError("The access token is invalid or expired.") from error
    identity = Identity(UUID(claims["sub"]), claims["isStaff"], UUID(claims["sid"]))
    if db.session.connection().scalar(SESSION_ID_STATEMENT, {"id": identity.auth_session_id}) is None:
        raise UnauthorizedError("The auth session was revoked.")
    return identity


def refresh_tokens(refresh_token: str) -> IssuedTokens:
    """Rotate `refresh_token`, which stays valid until one of its successors is used."""
    with transaction():
        token = db.session.get(RefreshToken, compute_hash(refresh_token))
        session_id = token.auth_session_id if token else _parse_session_id(refresh_token)
        auth_session = db.session.scalar(
            select(AuthSession).where(AuthSession.id == session_id).with_for_update()
        )
        if auth_session is None:
            raise UnauthorizedError("refreshToken is unknown or revoked.")
        if token and _is_usable(token, auth_session):
            auth_session.last_used_token_hash = token.token_hash
            _delete_excess_tokens(auth_session)
            return _issue_tokens(auth_session)
        # A superseded token means that two parties hold this session's tokens.
        revoke_sessions(AuthSession.id == auth_session.id)
    raise UnauthorizedError("refreshToken is expired or superseded; the auth session is revoked.")


@transaction()
def log_out(identity: Identity) -> None:
    revoke_sessions(AuthSession.id == identity.auth_session_id)


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the auth sessions matching `condition` and close their sockets."""
    # The lock makes a socket that is still connecting either appear in the next query or be refused.
    db.session.execute(select(AuthSession.id).where(condition).with_for_update())
    for socket_id in db.session.scalars(
        select(SocketConnection.socket_id).join(AuthSession).where(condition)
    ):
        run_after_commit(events.close_socket, socket_id)
    db.session.execute(delete(AuthSession).where(condition))


@transaction()
def delete_expired_tokens() -> None:
    db.session.execute(delete(RefreshToken).where(RefreshToken.expires_at <= get_current_time()))
    revoke_sessions(~exists().where(RefreshToken.auth_session_id == AuthSession.id))


@transaction()
def connect_socket(socket_id: str, access_token: str) -> None:
    identity = authenticate_token(access_token)
    db.session.add(SocketConnection(socket_id=socket_id, auth_session_id=identity.auth_session_id))
    _close_excess_sockets(identity.auth_session_id)
    run_after_commit(events.subscribe_socket, socket_id, identity.user_id, is_staff=identity.is_staff)


@transaction()
def disconnect_socket(socket_id: str) -> None:
    db.session.execute(delete(SocketConnection).where(SocketConnection.socket_id == socket_id))


def _close_excess_sockets(auth_session_id: UUID) -> None:
    """Keep the session's newest sockets. This also removes the rows that a killed worker left."""
    for connection in db.session.scalars(
        select(SocketConnection)
        .where(SocketConnection.auth_session_id == auth_session_id)
        .order_by(SocketConnection.created_at.desc())
        .offset(MAX_SOCKETS_PER_SESSION)
    ):
        db.session.delete(connection)
        run_after_commit(events.close_socket, connection.socket_id)


def _is_usable(token: RefreshToken, auth_session: AuthSession) -> bool:
    is_current = auth_session.last_used_token_hash in (token.token_hash, token.predecessor_hash)
    return is_current and token.expires_at > get_current_time()


def _parse_session_id(refresh_token: str) -> UUID | None:
    """Read the prefix by which a superseded token revokes its session even after its row is deleted."""
    try:
        return UUID(refresh_token.partition(".")[0])
    except ValueError:
        return None


def _delete_excess_tokens(auth_session: AuthSession) -> None:
    excess_hashes = (
        select(RefreshToken.token_hash)
        .where(
            RefreshToken.auth_session_id == auth_session.id,
            RefreshToken.token_hash != auth_session.last_used_token_hash,
        )
        .order_by(RefreshToken.expires_at.desc())
        # Leaves room for the token in use and its successor.
        .offset(MAX_REFRESH_TOKENS_PER_SESSION - 2)
    )
    db.session.execute(delete(RefreshToken).where(RefreshToken.token_hash.in_(excess_hashes)))


def _load_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_config().secret_key, JWT_ALGORITHM)


def _issue_tokens(auth_session: AuthSession) -> IssuedTokens:
    now = get_current_time()
    refresh_token = f"{auth_session.id.hex}.{secrets.token_urlsafe(32)}"
    db.session.add(
        RefreshToken(
            token_hash=compute_hash(refresh_token),
            predecessor_hash=auth_session.last_used_token_hash,
            auth_session_id=auth_session.id,
            expires_at=now + REFRESH_TOKEN_LIFETIME,
        )
    )
    user = auth_session.user
    claims = {
        "sub": user.auth_subject,
        "sid": str(auth_session.id),
        "isStaff": user.is_staff,
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    return IssuedTokens(jwt.encode(claims, _load_signing_key(), JWT_ALGORITHM), refresh_token, user)

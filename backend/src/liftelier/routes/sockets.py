from typing import Protocol, cast

from flask import request
from flask_socketio import ConnectionRefusedError, SocketIO
from sqlalchemy.exc import SQLAlchemyError

from liftelier.errors import ErrorCode, UnauthorizedError
from liftelier.routes.socket_timeout import cancel_authentication_timeout
from liftelier.services.accounts import auth_sessions


class SocketRequest(Protocol):
    """Flask's request inside a Flask-SocketIO handler."""

    sid: str


def register_socket_handlers(socketio: SocketIO) -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)


def handle_connect(auth: object = None) -> None:
    access_token = auth.get("token") if isinstance(auth, dict) else None
    try:
        auth_sessions.connect_socket(get_socket_id(), str(access_token))
    except UnauthorizedError as error:
        raise ConnectionRefusedError(error.code.value) from error
    except SQLAlchemyError as error:
        # Unhandled, this would leave the client waiting for an answer instead of retrying.
        raise ConnectionRefusedError(ErrorCode.DATABASE_UNAVAILABLE.value) from error
    cancel_authentication_timeout()


def handle_disconnect(_reason: str) -> None:
    auth_sessions.disconnect_socket(get_socket_id())


def get_socket_id() -> str:
    return cast(SocketRequest, request).sid

"""Socket.IO events. They carry ids only; the app fetches the data over HTTP."""

from threading import Thread
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, disconnect, join_room
from socketio import RedisManager

from liftelier.config import REDIS_TIMEOUTS_SECONDS, Config

STAFF_ROOM = "staff"
# Clients send nothing but their access token.
MAX_PACKET_BYTES = 8 * 1024


class NonBlockingRedisManager(RedisManager):
    """Publishes each event on a thread of its own, so that no request waits for an unresponsive Redis."""

    def _publish(self, data: object) -> None:
        # Not a daemon thread, so a command publishes its events before it exits.
        Thread(target=super()._publish, args=[data], daemon=False).start()


def init_app(app: Flask, config: Config) -> SocketIO:
    manager = (
        NonBlockingRedisManager(config.redis_url, redis_options=REDIS_TIMEOUTS_SECONDS)
        if config.redis_url
        else None
    )
    return SocketIO(
        app,
        async_mode=config.async_mode,
        client_manager=manager,
        # Long polling would need sticky routing between workers.
        transports=["websocket"],
        # Disables the Origin check, which refuses phones whenever a proxy rewrites the scheme, host or port.
        # It protects cookies, whereas these sockets authenticate with a token.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_PACKET_BYTES,
    )


def subscribe_socket(socket_id: str, user_id: UUID, *, is_staff: bool) -> None:
    join_room(str(user_id), socket_id)
    if is_staff:
        join_room(STAFF_ROOM, socket_id)


def emit_ticket_changed(ticket_id: UUID, owner_id: UUID) -> None:
    _get_socketio().emit("ticketChanged", {"ticketId": str(ticket_id)}, to=[str(owner_id), STAFF_ROOM])


def emit_catalog_changed(revision: int) -> None:
    _get_socketio().emit("catalogChanged", {"revision": revision})


def close_socket(socket_id: str) -> None:
    disconnect(socket_id, namespace="/")


def _get_socketio() -> SocketIO:
    socketio: SocketIO = current_app.extensions["socketio"]
    return socketio

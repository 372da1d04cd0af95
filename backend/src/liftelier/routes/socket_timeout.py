"""Closes a WebSocket that does not authenticate. Socket.IO alone keeps it for as long as it answers pings."""

import socket
from collections.abc import Iterable
from contextlib import suppress
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import gevent
from flask import request

AUTHENTICATION_TIMEOUT_SECONDS = 10
TIMER_KEY = "liftelier.authentication_timer"


class SocketTimeoutMiddleware:
    def __init__(self, application: WSGIApplication) -> None:
        self.application = application

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        connection = environ.get("gunicorn.socket")
        if connection is None or not environ["PATH_INFO"].startswith("/socket.io"):
            return self.application(environ, start_response)
        timer = gevent.spawn_later(AUTHENTICATION_TIMEOUT_SECONDS, _shut_down_connection, connection)
        try:
            # For a WebSocket, this call returns when the connection ends.
            return self.application(environ | {TIMER_KEY: timer}, start_response)
        finally:
            timer.kill()


def cancel_authentication_timeout() -> None:
    if TIMER_KEY in request.environ:
        request.environ[TIMER_KEY].kill()


def _shut_down_connection(connection: socket.socket) -> None:
    # A close frame is insufficient, since the client can ignore it.
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)

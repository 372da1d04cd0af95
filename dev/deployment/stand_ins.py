"""Stand-ins for the SMS gateway and the mail server. Each keeps its port across restarts."""

import re
from collections.abc import Iterable
from email.message import Message
from http import HTTPStatus
from threading import Thread
from typing import Any
from urllib.parse import parse_qsl
from wsgiref.simple_server import WSGIRequestHandler, make_server
from wsgiref.types import StartResponse, WSGIEnvironment

from aiosmtpd import handlers
from aiosmtpd.controller import Controller

from dev.deployment.processes import LOOPBACK_HOST, POLL_INTERVAL_SECONDS, TIMEOUT_SECONDS, find_free_port

KANNEL_USERNAME = "liftelier"
KANNEL_PASSWORD = "gateway-password"


class SilentRequestHandler(WSGIRequestHandler):
    def log_message(self, format: str, *args: object) -> None:
        pass


class KannelStandIn:
    """Answers Kannel's `sendsms` interface and records each accepted message."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.last_texts_by_phone: dict[str, str] = {}

    def start(self) -> None:
        self.server = make_server(
            LOOPBACK_HOST, self.port, self._handle_request, handler_class=SilentRequestHandler
        )
        Thread(target=self.server.serve_forever, args=[POLL_INTERVAL_SECONDS], daemon=True).start()

    def stop(self) -> None:
        self.server.shutdown()
        self.server.server_close()

    def get_last_code(self, phone: str) -> str:
        (code,) = re.findall(r"\b\d{6}\b", self.last_texts_by_phone[phone])
        return str(code)

    def _handle_request(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        parameters = dict(parse_qsl(environ["QUERY_STRING"]))
        if environ["PATH_INFO"] != "/cgi-bin/sendsms":
            status = HTTPStatus.NOT_FOUND
        elif (parameters["username"], parameters["password"]) != (KANNEL_USERNAME, KANNEL_PASSWORD):
            status = HTTPStatus.FORBIDDEN
        else:
            status = HTTPStatus.ACCEPTED
            self.last_texts_by_phone[parameters["to"]] = parameters["text"]
        start_response(f"{status.value} {status.phrase}", [])
        return []


class SmtpReceiver(handlers.Message):
    def __init__(self) -> None:
        super().__init__()
        self.port = find_free_port()
        self.messages: list[Message] = []

    def start(self, **controller_options: Any) -> None:
        self.controller = Controller(
            self,
            LOOPBACK_HOST,
            self.port,
            server_hostname="localhost",
            ready_timeout=TIMEOUT_SECONDS,
            **controller_options,
        )
        self.controller.start()

    def stop(self) -> None:
        self.controller.stop()

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)

    def find_messages(self, body_text: str) -> list[Message]:
        return [message for message in self.messages if body_text in message.get_payload()]

from ipaddress import ip_address
from urllib.parse import urlsplit

import click
from flask import Flask, request

from liftelier.errors import ForbiddenError, NotFoundError
from liftelier.routes.authentication import allow_anonymous

LOOPBACK_HOST_NAMES = ("localhost", "127.0.0.1", "::1")


class LoggingSmsSender:
    """Prints each message instead of sending it."""

    def __init__(self) -> None:
        self.last_texts_by_phone: dict[str, str] = {}

    def send_sms(self, phone: str, text: str) -> None:
        self.last_texts_by_phone[phone] = text
        click.echo(f"SMS to {phone}: {text}")


def register_sms_route(app: Flask, sms_sender: LoggingSmsSender) -> None:
    @app.get("/dev/sms")
    @allow_anonymous
    def get_last_sms() -> dict[str, str]:
        if not (request.remote_addr and ip_address(request.remote_addr).is_loopback):
            raise ForbiddenError("/dev/sms answers loopback callers only.")
        # A web page can point its own host name at 127.0.0.1 and then read same-origin responses.
        if urlsplit(request.host_url).hostname not in LOOPBACK_HOST_NAMES:
            raise ForbiddenError("/dev/sms requires a loopback Host header.")
        # An unescaped "+" in a query string arrives as a space.
        phone = "+" + request.args["phone"].lstrip("+ ")
        if phone not in sms_sender.last_texts_by_phone:
            raise NotFoundError("SMS to", phone)
        return {"text": sms_sender.last_texts_by_phone[phone]}

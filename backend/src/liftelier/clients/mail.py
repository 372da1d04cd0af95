import smtplib
import ssl
from contextlib import suppress
from email import charset

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from liftelier.config import Config

CONNECT_TIMEOUT_SECONDS = 20
# RFC 5321, 4.5.3.2.6. A client that stops waiting for the acknowledgement sends the message again.
ACKNOWLEDGEMENT_TIMEOUT_SECONDS = 600

# Flask-Mail turns the body encoding off, so a long paragraph would exceed SMTP's 998 bytes a line.
charset.add_charset("utf-8", charset.SHORTEST, charset.QP, "utf-8")


class VerifiedConnection(Connection):
    """Adds certificate verification and timeouts, both of which Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        settings = self.mail
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(settings.server, settings.port, timeout=CONNECT_TIMEOUT_SECONDS, context=context)
            if settings.use_ssl
            else smtplib.SMTP(settings.server, settings.port, timeout=CONNECT_TIMEOUT_SECONDS)
        )
        if settings.use_tls:
            host.starttls(context=context)
        if settings.username and settings.password:
            host.login(settings.username, settings.password)
        if host.sock:
            host.sock.settimeout(ACKNOWLEDGEMENT_TIMEOUT_SECONDS)
        return host

    def __exit__(self, *_exception_info: object) -> None:
        if self.host:
            # A failed QUIT must not cause an accepted message to be sent again.
            with suppress(OSError):
                self.host.quit()


def init_app(app: Flask, config: Config) -> None:
    app.config.update(config.mail_settings)
    Mail(app)


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain text mail. Line breaks in `subject` become spaces, since they would end the header."""
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject=" ".join(subject.split()), recipients=[recipient], body=body))

from email import charset

from flask import Flask
from flask_mail import Mail, Message

from liftelier.config import Config

mail = Mail()

# Flask-Mail turns the body encoding off, so a long paragraph would exceed SMTP's 998 bytes a line.
charset.add_charset("utf-8", charset.SHORTEST, charset.QP, "utf-8")


def init_app(app: Flask, config: Config) -> None:
    app.config.update(config.mail_settings)
    mail.init_app(app)


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain text mail. Line breaks in `subject` become spaces, since they would end the header."""
    mail.send(Message(subject=" ".join(subject.split()), recipients=[recipient], body=body))

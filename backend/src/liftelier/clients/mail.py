from flask import Flask
from flask_mail import Mail, Message

from liftelier.config import Config

mail = Mail()


def init_app(app: Flask, config: Config) -> None:
    app.config.update(config.mail_settings)
    mail.init_app(app)


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain text mail. Line breaks in `subject` become spaces, since they would end the header."""
    mail.send(Message(subject=" ".join(subject.split()), recipients=[recipient], body=body))

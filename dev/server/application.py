import json
import secrets
from collections.abc import Mapping
from dataclasses import fields
from pathlib import Path

import click
from flask import Flask
from flask_cors import CORS
from flask_mail import Message, email_dispatched
from sqlalchemy import URL

from dev.server.sms import LoggingSmsSender, register_sms_route
from liftelier.app import create_app
from liftelier.config import Config, SmsLimits
from liftelier.services.accounts import users
from liftelier.services.catalog import catalog_loading
from liftelier.services.database import transaction

TEST_LOGINS: dict[str, str] = json.loads((Path(__file__).parents[1] / "testLogins.json").read_bytes())
UNLIMITED_SMS_COUNT = 1_000_000
PREFLIGHT_MAX_AGE_SECONDS = 3600


def build_dev_config(
    database_url: URL, media_directory: Path, engine_options: Mapping[str, object] | None = None
) -> Config:
    return Config(
        database_url=database_url,
        engine_options=engine_options or {},
        # Access tokens and pending codes end with the process; refresh tokens outlive it.
        secret_key=secrets.token_hex(32),
        media_directory=media_directory.resolve(),
        support_email="support@liftelier.example",
        mail_settings={"MAIL_DEFAULT_SENDER": "server@liftelier.example", "MAIL_SUPPRESS_SEND": True},
        celery_settings={"task_always_eager": True, "broker_url": "memory://localhost"},
        sms_limits=SmsLimits(**{field.name: UNLIMITED_SMS_COUNT for field in fields(SmsLimits)}),
    )


def create_dev_app(config: Config) -> Flask:
    sms_sender = LoggingSmsSender()
    app = create_app(config, sms_sender)
    register_sms_route(app, sms_sender)
    email_dispatched.connect(print_mail, app)
    # The browser preview has another origin. The app corrects its clock from the Date header.
    # /dev/ is left out, so that no web page can read sign-in codes.
    CORS(
        app,
        resources=r"/(?!dev/).*",
        expose_headers=["Date", "ETag", "Retry-After"],
        max_age=PREFLIGHT_MAX_AGE_SECONDS,
    )
    return app


def print_mail(_app: Flask, message: Message) -> None:
    click.echo(f"Mail to {message.recipients[0]}: {message.subject}")


def seed_database() -> None:
    catalog_loading.load_starter_catalog()
    users.set_staff_role(TEST_LOGINS["staff"], is_staff=True)
    with transaction():
        users.get_or_create_user(TEST_LOGINS["designer"])

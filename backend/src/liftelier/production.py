"""Builds the production application from environment variables."""

import logging
import os
from collections.abc import Mapping
from pathlib import Path
from typing import Any

import phonenumbers
from flask import Flask
from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from liftelier.app import create_app
from liftelier.clients.sms import KannelSmsSender
from liftelier.config import BYTES_PER_MEGABYTE, Config, SmsLimits, parse_database_url
from liftelier.routes.request_logging import add_request_id

LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"
DATABASE_CONNECT_TIMEOUT_SECONDS = 5


def build_positive_integer(default: int) -> fields.Integer:
    return fields.Integer(load_default=default, validate=validate.Range(min=1))


def parse_regions(text: str) -> frozenset[str]:
    regions = frozenset(text.upper().replace(",", " ").split())
    if unknown_regions := regions - phonenumbers.SUPPORTED_REGIONS:
        raise ValidationError(f"Not ISO 3166-1 codes such as GB or US: {', '.join(sorted(unknown_regions))}.")
    return regions


class SettingsSchema(Schema):
    DATABASE_URL = fields.String(
        required=True,
        validate=validate.Regexp(r"postgres(ql)?(\+psycopg)?://", error="Must start with postgresql://."),
    )
    DATABASE_POOL_SIZE = build_positive_integer(10)
    SECRET_KEY = fields.String(required=True, validate=validate.Length(min=32))
    MEDIA_DIRECTORY = fields.String(required=True)
    REDIS_URL = fields.Url(required=True, schemes={"redis", "rediss"}, require_tld=False)
    # No default is safe: too high lets a caller forge its address, too low makes all callers share one.
    TRUSTED_PROXY_COUNT = fields.Integer(required=True, validate=validate.Range(min=0))
    STORAGE_QUOTA_MB = build_positive_integer(Config.storage_quota_bytes // BYTES_PER_MEGABYTE)
    TICKET_MESSAGES_PER_HOUR = build_positive_integer(Config.ticket_messages_per_hour)
    TEXTURES_PER_HOUR = build_positive_integer(Config.textures_per_hour)

    KANNEL_URL = fields.Url(required=True, schemes={"http", "https"}, require_tld=False)
    KANNEL_USERNAME = fields.String(required=True)
    KANNEL_PASSWORD = fields.String(required=True)
    KANNEL_SENDER = fields.String(required=True)
    SMS_REGIONS = fields.Function(deserialize=parse_regions, load_default=frozenset)
    SMS_LIMIT_PER_PHONE_PER_MINUTE = build_positive_integer(SmsLimits.per_phone_per_minute)
    SMS_LIMIT_PER_PHONE_PER_HOUR = build_positive_integer(SmsLimits.per_phone_per_hour)
    SMS_LIMIT_PER_PHONE_PER_DAY = build_positive_integer(SmsLimits.per_phone_per_day)
    SMS_LIMIT_PER_ADDRESS_PER_HOUR = build_positive_integer(SmsLimits.per_address_per_hour)
    SMS_LIMIT_PER_ADDRESS_PER_DAY = build_positive_integer(SmsLimits.per_address_per_day)
    SMS_LIMIT_TOTAL_PER_DAY = build_positive_integer(SmsLimits.total_per_day)

    SUPPORT_EMAIL = fields.Email(required=True)
    SUPPORT_MAIL_RETRY_SECONDS = build_positive_integer(Config.support_mail_retry_seconds)
    MAIL_DEFAULT_SENDER = fields.Email(required=True)
    MAIL_SERVER = fields.String(load_default="localhost")
    MAIL_PORT = build_positive_integer(25)
    MAIL_USE_TLS = fields.Boolean(load_default=False)
    MAIL_USE_SSL = fields.Boolean(load_default=False)
    MAIL_USERNAME = fields.String(load_default=None)
    MAIL_PASSWORD = fields.String(load_default=None)


def load_settings(environment: Mapping[str, str]) -> dict[str, Any]:
    """Validate `environment`, or exit naming every invalid variable. An empty variable is unset."""
    variables = {name: value for name, value in environment.items() if value}
    try:
        settings: dict[str, Any] = SettingsSchema(unknown=EXCLUDE).load(variables)
    except ValidationError as error:
        lines = [f"  {name}: {' '.join(messages)}" for name, messages in error.messages_dict.items()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
    return settings


def build_config(settings: Mapping[str, Any]) -> Config:
    return Config(
        database_url=parse_database_url(settings["DATABASE_URL"]),
        engine_options={
            "pool_size": settings["DATABASE_POOL_SIZE"],
            "max_overflow": 0,
            "connect_args": {"connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS},
        },
        secret_key=settings["SECRET_KEY"],
        media_directory=Path(settings["MEDIA_DIRECTORY"]).resolve(),
        redis_url=settings["REDIS_URL"],
        trusted_proxy_count=settings["TRUSTED_PROXY_COUNT"],
        storage_quota_bytes=settings["STORAGE_QUOTA_MB"] * BYTES_PER_MEGABYTE,
        ticket_messages_per_hour=settings["TICKET_MESSAGES_PER_HOUR"],
        textures_per_hour=settings["TEXTURES_PER_HOUR"],
        sms_limits=SmsLimits(
            per_phone_per_minute=settings["SMS_LIMIT_PER_PHONE_PER_MINUTE"],
            per_phone_per_hour=settings["SMS_LIMIT_PER_PHONE_PER_HOUR"],
            per_phone_per_day=settings["SMS_LIMIT_PER_PHONE_PER_DAY"],
            per_address_per_hour=settings["SMS_LIMIT_PER_ADDRESS_PER_HOUR"],
            per_address_per_day=settings["SMS_LIMIT_PER_ADDRESS_PER_DAY"],
            total_per_day=settings["SMS_LIMIT_TOTAL_PER_DAY"],
        ),
        sms_regions=settings["SMS_REGIONS"],
        support_email=settings["SUPPORT_EMAIL"],
        support_mail_retry_seconds=settings["SUPPORT_MAIL_RETRY_SECONDS"],
        mail_settings={name: value for name, value in settings.items() if name.startswith("MAIL_")},
    )


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    logging.basicConfig(level=logging.INFO, format=LOG_FORMAT, handlers=[handler])
    # urllib3 logs request URLs, and the gateway's URL holds its password and the sign-in code.
    logging.getLogger("urllib3").setLevel(logging.CRITICAL)
    # Without a level, these add a handler of their own and every record appears twice.
    for name in ("socketio.server", "engineio.server"):
        logging.getLogger(name).setLevel(logging.ERROR)


def create_production_app() -> Flask:
    settings = load_settings(os.environ)
    configure_logging()
    sms_sender = KannelSmsSender(
        base_url=settings["KANNEL_URL"],
        username=settings["KANNEL_USERNAME"],
        password=settings["KANNEL_PASSWORD"],
        sender=settings["KANNEL_SENDER"],
    )
    return create_app(build_config(settings), sms_sender)

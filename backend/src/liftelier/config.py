from collections.abc import Mapping
from dataclasses import dataclass, field
from pathlib import Path
from typing import Literal

from flask import current_app
from sqlalchemy import URL, make_url

BYTES_PER_MEGABYTE = 1024 * 1024
# Requests publish tasks, so an unresponsive Redis must fail well within the app's timeout.
REDIS_TIMEOUTS_SECONDS = {"socket_connect_timeout": 2, "socket_timeout": 2}


@dataclass(frozen=True)
class SmsLimits:
    per_phone_per_minute: int = 2
    per_phone_per_hour: int = 10
    per_phone_per_day: int = 20
    per_address_per_hour: int = 20
    per_address_per_day: int = 100
    total_per_day: int = 2000


@dataclass(frozen=True, kw_only=True, repr=False)
class Config:
    database_url: URL
    secret_key: str
    media_directory: Path
    support_email: str
    # Flask-Mail's MAIL_* settings.
    mail_settings: Mapping[str, object]
    # Without Redis, events reach only this process's sockets.
    redis_url: str | None = None
    celery_settings: Mapping[str, object] = field(default_factory=dict)
    engine_options: Mapping[str, object] = field(default_factory=dict)
    async_mode: Literal["gevent", "threading"] = "gevent"
    trusted_proxy_count: int = 0
    storage_quota_bytes: int = 500 * BYTES_PER_MEGABYTE
    support_mail_retry_seconds: int = 30
    ticket_messages_per_hour: int = 100
    textures_per_hour: int = 200
    sms_limits: SmsLimits = SmsLimits()
    # ISO 3166-1 codes. Empty means every geographic region.
    sms_regions: frozenset[str] = frozenset()


def get_config() -> Config:
    config: Config = current_app.extensions["config"]
    return config


def parse_database_url(database_url: str) -> URL:
    """Parse a `postgresql://` or `postgres://` URL, selecting the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")

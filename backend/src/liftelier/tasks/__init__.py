"""Celery tasks. Each delegates to a service."""

from datetime import timedelta
from uuid import UUID

from celery import Celery
from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy.exc import OperationalError

from liftelier.clients.task_queue import TaskName
from liftelier.services import auth_sessions, file_cleanup, sign_in, support_mail

CLEANUP_INTERVAL = timedelta(hours=1)
CLEANUP_FUNCTIONS = {
    TaskName.DELETE_EXPIRED_CODES: sign_in.delete_expired_codes,
    TaskName.DELETE_EXPIRED_TOKENS: auth_sessions.delete_expired_tokens,
    TaskName.DELETE_ORPHANED_FILES: file_cleanup.delete_orphaned_files,
}
MAIL_TIMEOUT_SECONDS = 60
MAIL_MAX_RETRY_COUNT = 20
MAIL_FIRST_RETRY_SECONDS = 5
# Below the Redis broker's one-hour visibility timeout, after which it delivers a task twice.
MAIL_MAX_RETRY_SECONDS = 1800


def register_tasks(celery: Celery) -> None:
    celery.task(
        name=TaskName.SEND_SUPPORT_MAIL.value,
        # smtplib's exceptions derive from OSError.
        autoretry_for=(OSError, OperationalError, SoftTimeLimitExceeded),
        # Flask-Mail sets no socket timeout.
        soft_time_limit=MAIL_TIMEOUT_SECONDS,
        max_retries=MAIL_MAX_RETRY_COUNT,
        retry_backoff=MAIL_FIRST_RETRY_SECONDS,
        retry_backoff_max=MAIL_MAX_RETRY_SECONDS,
    )(send_support_mail)

    for name, function in CLEANUP_FUNCTIONS.items():
        celery.task(name=name.value)(function)
    celery.conf.beat_schedule = {
        name.value: {"task": name.value, "schedule": CLEANUP_INTERVAL} for name in CLEANUP_FUNCTIONS
    }


def send_support_mail(message_id: str) -> None:
    support_mail.send_notification(UUID(message_id))

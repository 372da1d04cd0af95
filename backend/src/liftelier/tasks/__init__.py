"""Celery tasks. Each delegates to a service."""

from datetime import timedelta
from uuid import UUID

from celery import Celery

from liftelier.clients.task_queue import TaskName
from liftelier.config import Config
from liftelier.services.accounts import auth_sessions, sign_in
from liftelier.services.files import file_cleanup
from liftelier.services.tickets import support_mail

CLEANUP_INTERVAL = timedelta(hours=1)


def register_tasks(celery: Celery, config: Config) -> None:
    celery.task(name=TaskName.SEND_SUPPORT_MAIL.value)(send_support_mail)
    mail_retry_interval = timedelta(seconds=config.support_mail_retry_seconds)
    for name, function, interval in [
        (TaskName.ENQUEUE_PENDING_MAIL, support_mail.enqueue_pending_notifications, mail_retry_interval),
        (TaskName.DELETE_EXPIRED_CODES, sign_in.delete_expired_codes, CLEANUP_INTERVAL),
        (TaskName.DELETE_EXPIRED_TOKENS, auth_sessions.delete_expired_tokens, CLEANUP_INTERVAL),
        (TaskName.DELETE_ORPHANED_FILES, file_cleanup.delete_orphaned_files, CLEANUP_INTERVAL),
    ]:
        celery.task(name=name.value)(function)
        celery.conf.beat_schedule[name.value] = {"task": name.value, "schedule": interval}


def send_support_mail(message_id: str) -> None:
    support_mail.send_notification(UUID(message_id))

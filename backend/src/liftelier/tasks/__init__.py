"""Celery tasks. Each delegates to a service."""

from datetime import timedelta
from uuid import UUID

from celery import Celery

from liftelier.clients.task_queue import TaskName
from liftelier.services.accounts import auth_sessions, sign_in
from liftelier.services.files import file_cleanup
from liftelier.services.tickets import support_mail

CLEANUP_INTERVAL = timedelta(hours=1)
MAIL_RETRY_INTERVAL = timedelta(seconds=30)
SCHEDULED_TASKS = [
    (TaskName.ENQUEUE_PENDING_MAIL, support_mail.enqueue_pending_notifications, MAIL_RETRY_INTERVAL),
    (TaskName.DELETE_EXPIRED_CODES, sign_in.delete_expired_codes, CLEANUP_INTERVAL),
    (TaskName.DELETE_EXPIRED_TOKENS, auth_sessions.delete_expired_tokens, CLEANUP_INTERVAL),
    (TaskName.DELETE_ORPHANED_FILES, file_cleanup.delete_orphaned_files, CLEANUP_INTERVAL),
]


def register_tasks(celery: Celery) -> None:
    celery.task(name=TaskName.SEND_SUPPORT_MAIL.value)(send_support_mail)
    for name, function, interval in SCHEDULED_TASKS:
        celery.task(name=name.value)(function)
        celery.conf.beat_schedule[name.value] = {"task": name.value, "schedule": interval}


def send_support_mail(message_id: str) -> None:
    support_mail.send_notification(UUID(message_id))

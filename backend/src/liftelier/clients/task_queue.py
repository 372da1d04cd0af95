from enum import StrEnum, auto
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app

from liftelier.config import REDIS_TIMEOUTS_SECONDS, Config

# The schedule enqueues unfinished work again, so tasks would otherwise accumulate behind a stalled worker.
TASK_EXPIRY_SECONDS = 60


class TaskName(StrEnum):
    SEND_SUPPORT_MAIL = auto()
    ENQUEUE_PENDING_MAIL = auto()
    DELETE_EXPIRED_CODES = auto()
    DELETE_EXPIRED_TOKENS = auto()
    DELETE_ORPHANED_FILES = auto()


def init_app(app: Flask, config: Config) -> Celery:
    class AppContextTask(Task[Any, Any]):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, task_cls=AppContextTask, broker=config.redis_url)
    celery.conf.update(
        task_ignore_result=True,
        # Tasks are published during a request, which must not wait for an unreachable broker.
        task_publish_retry=False,
        broker_transport_options={
            "max_retries": 0,
            # With it, kombu 5.7 crashes a worker that loses Redis while holding a task.
            # A lost task is safe, since the schedule enqueues its work again.
            "ack_emulation": False,
            **REDIS_TIMEOUTS_SECONDS,
        },
        **config.celery_settings,
    )
    app.extensions["celery"] = celery
    return celery


def enqueue_task(name: TaskName, *arguments: str) -> None:
    current_app.extensions["celery"].tasks[name].apply_async(arguments, expires=TASK_EXPIRY_SECONDS)

"""Runs Pillow on a native thread, so that it does not block gevent's event loop."""

import concurrent.futures
from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent.threadpool
from flask import Flask, current_app

from liftelier.config import Config

# Decoding the largest upload takes up to 150 MB, so a worker decodes one image at a time.
THREAD_COUNT = 1

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def init_app(app: Flask, config: Config) -> None:
    # Under gevent's monkey patching, the standard executor's threads are greenlets.
    module = gevent.threadpool if config.async_mode == "gevent" else concurrent.futures
    app.extensions["image_pool"] = module.ThreadPoolExecutor(THREAD_COUNT)


def run_in_image_pool(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    executor: concurrent.futures.Executor = current_app.extensions["image_pool"]
    outcome: concurrent.futures.Future[Result] = concurrent.futures.Future()

    # gevent prints a traceback for any exception that leaves a thread, such as each refused upload.
    def store_outcome() -> None:
        try:
            outcome.set_result(function(*args, **kwargs))
        except Exception as error:
            outcome.set_exception(error)

    executor.submit(store_outcome).result()
    return outcome.result()

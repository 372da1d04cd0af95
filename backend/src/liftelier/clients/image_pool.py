"""Runs Pillow and NumPy on native threads, so that they do not block gevent's event loop."""

import concurrent.futures
from collections.abc import Callable
from functools import partial
from typing import ParamSpec, TypeVar

import gevent.threadpool
from flask import Flask, current_app

from liftelier.config import Config

# Decoding the largest upload takes up to 150 MB, so a pool processes one image at a time.
THREAD_COUNT = 1

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def init_app(app: Flask, config: Config) -> None:
    # Under gevent's monkey patching, the standard executor's threads are greenlets.
    module = gevent.threadpool if config.async_mode == "gevent" else concurrent.futures
    app.extensions["image_pool"] = module.ThreadPoolExecutor(THREAD_COUNT)
    # Separate, so that uploads never queue behind textures.
    app.extensions["texture_pool"] = module.ThreadPoolExecutor(THREAD_COUNT)


def run_in_image_pool(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    return _run_in_pool(current_app.extensions["image_pool"], partial(function, *args, **kwargs))


def run_in_texture_pool(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    return _run_in_pool(current_app.extensions["texture_pool"], partial(function, *args, **kwargs))


def _run_in_pool(executor: concurrent.futures.Executor, function: Callable[[], Result]) -> Result:
    outcome: concurrent.futures.Future[Result] = concurrent.futures.Future()

    # gevent prints a traceback for any exception that leaves a thread, such as each refused upload.
    def store_outcome() -> None:
        try:
            outcome.set_result(function())
        except Exception as error:
            outcome.set_exception(error)

    executor.submit(store_outcome).result()
    return outcome.result()

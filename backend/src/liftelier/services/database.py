import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from functools import partial
from typing import ParamSpec

from sqlalchemy import select, update

from liftelier.models.base import db
from liftelier.models.counters import Counter, CounterName

Parameters = ParamSpec("Parameters")

logger = logging.getLogger(__name__)


@dataclass
class TransactionCallbacks:
    after_commit: list[Callable[[], None]] = field(default_factory=list)
    last_after_commit: list[Callable[[], None]] = field(default_factory=list)
    after_rollback: list[Callable[[], None]] = field(default_factory=list)


@contextmanager
def transaction() -> Iterator[None]:
    """Commit on success and roll back on an exception, then run the matching callbacks."""
    if "callbacks" in db.session.info:
        raise RuntimeError("transaction() cannot be nested: the inner one would commit the outer one's work.")
    callbacks = db.session.info["callbacks"] = TransactionCallbacks()
    try:
        yield
        db.session.flush()
    except BaseException:
        db.session.rollback()
        _run_callbacks(callbacks.after_rollback)
        raise
    finally:
        del db.session.info["callbacks"]
    # A commit that raises may still have succeeded on the server, so it runs no rollback callback.
    db.session.commit()
    _run_callbacks(callbacks.after_commit + callbacks.last_after_commit)


def run_after_commit(
    function: Callable[Parameters, None], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> None:
    db.session.info["callbacks"].after_commit.append(partial(function, *args, **kwargs))


def run_last_after_commit(
    function: Callable[Parameters, None], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> None:
    """Run `function` after every callback of `run_after_commit`, including those registered later."""
    db.session.info["callbacks"].last_after_commit.append(partial(function, *args, **kwargs))


def run_after_rollback(
    function: Callable[Parameters, None], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> None:
    db.session.info["callbacks"].after_rollback.append(partial(function, *args, **kwargs))


def _run_callbacks(callbacks: list[Callable[[], None]]) -> None:
    for callback in callbacks:
        # The operation's outcome is final; a failed event, task or unlink must not change its response.
        try:
            callback()
        except Exception:
            logger.exception("Transaction callback %r failed.", callback)


def increment_counter(name: CounterName) -> int:
    """Return the counter's new value. Its row stays locked until the transaction ends."""
    statement = update(Counter).where(Counter.name == name).values(value=Counter.value + 1)
    return db.session.scalars(statement.returning(Counter.value)).one()


def check_connection() -> None:
    db.session.execute(select(1))


def release_connection() -> None:
    """Return the session's connection to the pool before slow work. Call it outside `transaction`."""
    db.session.close()

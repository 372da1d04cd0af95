"""Runs the real application on an in-memory SQLite database."""

import sqlite3

from sqlalchemy import Connection, QueuePool, event, make_url

from liftelier.models.base import db
from liftelier.models.counters import Counter, CounterName


def connect_to_memory() -> sqlite3.Connection:
    # isolation_level=None disables the driver's implicit transactions in favor of begin_transaction.
    connection = sqlite3.connect(":memory:", check_same_thread=False, isolation_level=None)
    connection.execute("PRAGMA foreign_keys=ON")
    connection.create_function("pg_try_advisory_xact_lock", 1, lambda _key: True)
    return connection


# Never opened. For a ":memory:" URL, Flask-SQLAlchemy would let requests share the connection concurrently.
DATABASE_URL = make_url("sqlite:////placeholder")
# The one connection is the database, and waiting for it replaces PostgreSQL's row locks.
ENGINE_OPTIONS = {"creator": connect_to_memory, "poolclass": QueuePool, "pool_size": 1, "max_overflow": 0}


def begin_transaction(connection: Connection) -> None:
    connection.exec_driver_sql("BEGIN")


def copy_partial_index_conditions() -> None:
    """SQLite would otherwise apply a partial unique index to every row."""
    for table in db.metadata.tables.values():
        for index in table.indexes:
            index.dialect_options["sqlite"]["where"] = index.dialect_options["postgresql"]["where"]


def create_schema() -> None:
    copy_partial_index_conditions()
    event.listen(db.engine, "begin", begin_transaction)
    db.create_all()
    db.session.add_all(Counter(name=name) for name in CounterName)
    db.session.commit()

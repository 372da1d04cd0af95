"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import URL, Connection, NullPool, create_engine
from sqlalchemy.exc import ArgumentError

from liftelier.config import parse_database_url

DEFAULT_DATABASE_URL = "postgresql:///liftelier_dev"
MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_SECONDS = 5


def ensure_database() -> URL:
    """Return DATABASE_URL, creating its database if it is absent."""
    database_url = _read_database_url()
    try:
        _connect(database_url).close()
    except psycopg.OperationalError:
        # libpq reports no error code for a failed connection; any other cause recurs here.
        _execute_for_database("CREATE DATABASE {}", database_url)
    return database_url


@contextmanager
def create_temporary_database() -> Iterator[URL]:
    database_url = _read_database_url().set(database=f"liftelier_temporary_{secrets.token_hex(6)}")
    try:
        _execute_for_database("CREATE DATABASE {}", database_url)
        yield database_url
    finally:
        _execute_for_database("DROP DATABASE IF EXISTS {} WITH (FORCE)", database_url)


@contextmanager
def connect_to_temporary_database() -> Iterator[Connection]:
    with create_temporary_database() as database_url:
        engine = create_engine(database_url, poolclass=NullPool)
        with engine.begin() as connection:
            yield connection


def format_connection_string(database_url: URL) -> str:
    """Return `database_url` as libpq reads it."""
    return database_url.set(drivername="postgresql").render_as_string(hide_password=False)


def _read_database_url() -> URL:
    try:
        return parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    except (ArgumentError, ValueError):
        raise SystemExit(
            "DATABASE_URL must have the form postgresql://user:password@host:port/database."
        ) from None


def _connect(database_url: URL) -> psycopg.Connection:
    connection_string = format_connection_string(database_url)
    return psycopg.connect(connection_string, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)


def _execute_for_database(statement: str, database_url: URL) -> None:
    """Run `statement` with the database's name in its placeholder, or exit with a one-line reason."""
    try:
        with _connect(database_url.set(database=MAINTENANCE_DATABASE)) as connection:
            connection.execute(sql.SQL(statement).format(sql.Identifier(database_url.database or "")))
    except psycopg.errors.InsufficientPrivilege:
        raise SystemExit(
            f"Cannot create database {database_url.database}: DATABASE_URL's role lacks CREATEDB."
        ) from None
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"Cannot use PostgreSQL; start it or set DATABASE_URL ({reason}).") from None

import os
from typing import Literal

from alembic import context
from sqlalchemy import Connection, NullPool, create_engine

from liftelier.config import parse_database_url
from liftelier.models.base import Base, UtcDateTime


def render_item(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Keep generated migrations independent of the application's column types."""
    return "sa.DateTime()" if isinstance(item, UtcDateTime) else False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


# `flask db upgrade` passes its connection; the `alembic` command reads DATABASE_URL.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    engine = create_engine(parse_database_url(os.environ["DATABASE_URL"]), poolclass=NullPool)
    with engine.connect() as own_connection:
        run_migrations(own_connection)

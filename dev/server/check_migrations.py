"""Fails if the migrations, applied to an empty database, differ from the models."""

import alembic.command
from sqlalchemy import NullPool, create_engine

from dev.server.postgres import create_temporary_database
from liftelier.services.database import build_alembic_config


def check_migrations() -> None:
    with (
        create_temporary_database() as database_url,
        create_engine(database_url, poolclass=NullPool).begin() as connection,
    ):
        alembic_config = build_alembic_config(connection)
        alembic.command.upgrade(alembic_config, "head")
        alembic.command.check(alembic_config)


if __name__ == "__main__":
    check_migrations()

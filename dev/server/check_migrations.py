"""Fails if the migrations, applied to an empty database, differ from the models."""

import alembic.command

from dev.server.postgres import connect_to_temporary_database
from liftelier.services.schema_migration import build_alembic_config


def check_migrations() -> None:
    with connect_to_temporary_database() as connection:
        alembic_config = build_alembic_config(connection)
        alembic.command.upgrade(alembic_config, "head")
        alembic.command.check(alembic_config)


if __name__ == "__main__":
    check_migrations()

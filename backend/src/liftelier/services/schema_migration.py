import alembic.command
import alembic.config
from sqlalchemy import Connection

from liftelier.models.base import db


def apply_migrations() -> None:
    with db.engine.begin() as connection:
        alembic.command.upgrade(build_alembic_config(connection), "head")


def build_alembic_config(connection: Connection) -> alembic.config.Config:
    alembic_config = alembic.config.Config(attributes={"connection": connection})
    alembic_config.set_main_option("script_location", "liftelier:migrations")
    return alembic_config

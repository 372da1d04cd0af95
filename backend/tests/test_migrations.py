import alembic.command
import pytest
from sqlalchemy import inspect, select

from liftelier.models.base import Base
from liftelier.models.counters import Counter, CounterName
from liftelier.services.schema_migration import build_alembic_config
from tests.support.projects import list_projects


@pytest.fixture
def connection(revision_0002_connection):
    alembic.command.upgrade(build_alembic_config(revision_0002_connection), "head")
    return revision_0002_connection


def test_migrations_create_every_table(connection):
    assert set(inspect(connection).get_table_names()) == {*Base.metadata.tables, "alembic_version"}


def test_migrations_insert_every_counter(connection):
    assert set(connection.scalars(select(Counter.name))) == set(CounterName)


def test_migrations_can_be_reverted(connection):
    alembic.command.downgrade(build_alembic_config(connection), "base")

    assert inspect(connection).get_table_names() == ["alembic_version"]


@pytest.mark.usefixtures("project")
def test_repeated_upgrade_keeps_data(client, run_command):
    result = run_command("db", "upgrade")

    assert result.exit_code == 0
    assert len(list_projects(client)) == 1

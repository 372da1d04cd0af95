"""Upgrades a database whose templates have one column for each choice."""

from uuid import uuid4, uuid5

import alembic.command
import pytest
from sqlalchemy import select, text
from sqlalchemy.orm import Session

from dev.server.postgres import connect_to_temporary_database
from liftelier.models.catalog import CatalogOption, DoorFinish, ProjectTemplate
from liftelier.services.catalog.starter_entries import STARTER_ID_NAMESPACE
from liftelier.services.schema_migration import build_alembic_config

OPTION_ID = uuid5(STARTER_ID_NAMESPACE, "WL-14")
INSERT_STATEMENTS = [
    """INSERT INTO files (id, purpose, width, height, size_bytes, created_at)
    VALUES (:file_id, 'CATALOG_TEXTURE', 1, 1, 1, now())""",
    """INSERT INTO catalog_options VALUES (
        :option_id, 'WALL', 'Wood', 'Our walnut', 'WL-14', 'wl-14', :file_id, :file_id, '#5E4130', 'WOOD',
        'threePanels', 800, 11, '[]', '[]', true, 210
    )""",
    "INSERT INTO door_finishes VALUES ('Copper', '#B87333', 'SATIN_METAL', NULL, 1000, :file_id)",
    """INSERT INTO project_templates VALUES (
        :file_id, 'Hotel', :file_id, :option_id, 'Copper', :option_id, NULL, :option_id, :option_id, 1
    )""",
]


@pytest.fixture(scope="module")
def session():
    with connect_to_temporary_database() as connection, Session(connection) as session:
        alembic.command.upgrade(build_alembic_config(connection), "0002")
        values = {"file_id": uuid4(), "option_id": OPTION_ID}
        for statement in INSERT_STATEMENTS:
            connection.execute(text(statement), values)
        alembic.command.upgrade(build_alembic_config(connection), "head")
        yield session


def test_template_columns_become_its_design(session):
    option_ids = dict.fromkeys(
        ["doorOptionId", "wallOptionId", "ceilingOptionId", "floorOptionId"], str(OPTION_ID)
    )

    assert session.scalar(select(ProjectTemplate.design)) == option_ids | {
        "doorFinish": "Copper",
        "rearWallOptionId": None,
    }


def test_starter_option_records_the_values_from_before_staffs_edit(session):
    option = session.get(CatalogOption, OPTION_ID)

    assert (option.name, option.starter_values["name"]) == ("Our walnut", "Walnut veneer")


def test_staffs_finish_is_active_and_not_a_starter_entry(session):
    finish = session.get(DoorFinish, "Copper")

    assert (finish.active, finish.starter_values) == (True, None)

"""Upgrades a database and media directory in which each duplicate has its own copy of a print."""

from uuid import uuid4

import alembic.command
import pytest
from sqlalchemy import text

from liftelier.models.accounts import User
from liftelier.models.base import db
from liftelier.services.schema_migration import build_alembic_config
from tests.support.projects import edit_project
from tests.support.revision_0002 import INSERT_PROJECT, INSERT_USER

OWNER_ID = uuid4()
INSERT_PRINT = """
    INSERT INTO files (
        id, purpose, owner_id, project_id, source_file_id, width, height, size_bytes, created_at
    ) VALUES (:print_id, 'CEILING_PRINT', :owner_id, :project_id, :source_id, 512, 512, 5, now())
"""


@pytest.fixture
def connection(app, revision_0002_connection):
    revision_0002_connection.execute(text(INSERT_USER), {"owner_id": OWNER_ID})
    with app.app_context():
        yield revision_0002_connection


@pytest.fixture
def insert_project_with_print(connection, media_directory):
    def insert_rows(*, source_id=None, is_selected=True):
        print_id = uuid4()
        values = {"owner_id": OWNER_ID, "project_id": uuid4(), "print_id": print_id, "source_id": source_id}
        connection.execute(text(INSERT_PROJECT), values | {"selected_id": print_id if is_selected else None})
        connection.execute(text(INSERT_PRINT), values)
        (media_directory / f"{print_id}.jpg").write_bytes(b"print")
        return print_id

    return insert_rows


def upgrade_and_query(connection, query):
    alembic.command.upgrade(build_alembic_config(connection), "head")
    return connection.scalars(text(query)).all()


def test_copies_of_copies_link_the_source(connection, insert_project_with_print):
    source_id = insert_project_with_print()
    insert_project_with_print(source_id=insert_project_with_print(source_id=source_id))

    assert upgrade_and_query(connection, "SELECT ceiling_upload_id FROM projects") == [source_id] * 3


def test_deleted_source_is_restored_from_its_copy(connection, insert_project_with_print, media_directory):
    source_id = uuid4()
    insert_project_with_print(source_id=source_id)
    insert_project_with_print(source_id=source_id)

    assert upgrade_and_query(connection, "SELECT ceiling_upload_id FROM projects") == [source_id] * 2
    assert (media_directory / f"{source_id}.jpg").read_bytes() == b"print"


@pytest.mark.parametrize("named_file", ["deleted source", "copy"])
def test_queued_edit_can_name_either_id(app, connection, insert_project_with_print, monkeypatch, named_file):
    source_id = uuid4()
    print_id = {"deleted source": source_id, "copy": insert_project_with_print(source_id=source_id)}[
        named_file
    ]
    (project_id,) = upgrade_and_query(connection, "SELECT id FROM projects")
    monkeypatch.setitem(db.engines, None, connection)
    client = app.test_client().sign_in(User(id=OWNER_ID))

    response = edit_project(client, project_id, ceilingUploadId=print_id)

    assert response.json["ceilingUploadId"] == str(print_id)


def test_deselected_print_becomes_the_saved_print(connection, insert_project_with_print):
    print_id = insert_project_with_print(is_selected=False)

    assert upgrade_and_query(connection, "SELECT saved_print_id FROM projects") == [print_id]

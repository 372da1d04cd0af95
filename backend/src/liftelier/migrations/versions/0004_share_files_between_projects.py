"""Link projects to their files by foreign key, and replace each copied print with its source."""

import shutil
from contextlib import suppress

import sqlalchemy as sa
from alembic import op

from liftelier.clients import media_store

revision = "0004"
down_revision = "0003"

PROJECT_FILE_COLUMNS = ("ceiling_upload_id", "thumbnail_file_id")

RESTORE_SOURCES = """
    WITH copies AS (
        SELECT DISTINCT ON (source_file_id) * FROM files AS copy
        WHERE source_file_id IS NOT NULL AND NOT EXISTS (SELECT FROM files WHERE id = copy.source_file_id)
    ), sources AS (
        INSERT INTO files (
            id, purpose, owner_id, project_id, original_name, width, height, size_bytes, created_at
        )
        SELECT source_file_id, purpose, owner_id, project_id, original_name, width, height, size_bytes,
            created_at
        FROM copies
    )
    SELECT id, source_file_id FROM copies
"""
LINK_SOURCES = """
    UPDATE projects SET ceiling_upload_id = files.source_file_id FROM files
    WHERE files.id = projects.ceiling_upload_id AND files.source_file_id IS NOT NULL
"""


def upgrade() -> None:
    _restore_deleted_sources()
    # A copy of a copy takes one pass per generation.
    while op.get_bind().execute(sa.text(LINK_SOURCES)).rowcount:
        pass
    op.drop_column("files", "source_file_id")
    op.add_column("files", sa.Column("unlinked_at", sa.DateTime(), nullable=True))
    _replace_project_foreign_key(ondelete="SET NULL")
    for column in PROJECT_FILE_COLUMNS:
        op.create_index(f"ix_projects_{column}", "projects", [column])
        op.create_foreign_key(f"fk_projects_{column}", "projects", "files", [column], ["id"])


def downgrade() -> None:
    for column in PROJECT_FILE_COLUMNS:
        op.drop_constraint(f"fk_projects_{column}", "projects")
        op.drop_index(f"ix_projects_{column}", "projects")
    _replace_project_foreign_key(ondelete="CASCADE")
    op.drop_column("files", "unlinked_at")
    op.add_column("files", sa.Column("source_file_id", sa.Uuid(), nullable=True))


def _restore_deleted_sources() -> None:
    """Recreate each deleted source from a copy, because a phone's queued edits may name the source."""
    for copy_id, source_id in op.get_bind().execute(sa.text(RESTORE_SOURCES)).all():
        # A restored backup can lack the copy's bytes.
        with suppress(FileNotFoundError):
            shutil.copyfile(media_store.get_path(copy_id), media_store.get_path(source_id))


def _replace_project_foreign_key(*, ondelete: str) -> None:
    op.drop_constraint("fk_files_project_id", "files")
    op.create_foreign_key(
        "fk_files_project_id", "files", "projects", ["project_id"], ["id"], ondelete=ondelete
    )

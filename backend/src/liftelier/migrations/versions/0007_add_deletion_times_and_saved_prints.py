"""Add deletion times, account tombstones, each project's saved print, and the flag of flattened uploads."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

# Without a link, the cleanup task would delete these prints.
SAVE_DESELECTED_PRINTS = """
    UPDATE projects SET saved_print_id = (
        SELECT id FROM files WHERE project_id = projects.id AND purpose = 'CEILING_PRINT'
        ORDER BY created_at DESC LIMIT 1
    )
    WHERE ceiling_upload_id IS NULL
"""


def upgrade() -> None:
    op.add_column("deleted_projects", sa.Column("deleted_at", sa.DateTime(), nullable=True))
    op.create_table(
        "deleted_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_deleted_users"),
    )
    op.add_column("projects", sa.Column("saved_print_id", sa.Uuid(), nullable=True))
    op.add_column("projects", sa.Column("saved_print_transform", sa.JSON(), nullable=True))
    op.create_index("ix_projects_saved_print_id", "projects", ["saved_print_id"])
    op.create_foreign_key("fk_projects_saved_print_id", "projects", "files", ["saved_print_id"], ["id"])
    op.execute(SAVE_DESELECTED_PRINTS)
    op.add_column(
        "files", sa.Column("was_flattened", sa.Boolean(), server_default=sa.false(), nullable=False)
    )


def downgrade() -> None:
    op.drop_column("files", "was_flattened")
    op.drop_column("projects", "saved_print_transform")
    op.drop_column("projects", "saved_print_id")
    op.drop_table("deleted_users")
    op.drop_column("deleted_projects", "deleted_at")

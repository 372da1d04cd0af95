"""Add revisions, the messages that carry them, and company details."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

COMPANY_COLUMN_NAMES = ("company_name", "company_email", "company_phone", "company_address")


def upgrade() -> None:
    for name in COMPANY_COLUMN_NAMES:
        op.add_column("users", sa.Column(name, sa.Text(), server_default="", nullable=False))
    op.add_column("users", _define_reference("logo_file_id", "files.id"))
    op.add_column("projects", sa.Column("revision_count", sa.Integer(), server_default="0", nullable=False))
    op.create_table(
        "revisions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        _define_reference("project_id", "projects.id", on_delete="CASCADE", is_nullable=False),
        _define_reference("ticket_id", "tickets.id", on_delete="SET NULL"),
        sa.Column("letter", sa.Text(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("changes", sa.JSON(), nullable=False),
        sa.Column("content", sa.JSON(), nullable=False),
        sa.Column("earlier_revisions", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
    )
    op.create_table(
        "revision_files",
        sa.Column(
            "revision_id", sa.Uuid(), sa.ForeignKey("revisions.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("file_id", sa.Uuid(), sa.ForeignKey("files.id"), primary_key=True, index=True),
    )
    op.add_column("ticket_messages", _define_reference("revision_id", "revisions.id", on_delete="SET NULL"))
    op.add_column(
        "ticket_messages", sa.Column("revision_changes", sa.JSON(), server_default="[]", nullable=False)
    )


def downgrade() -> None:
    op.execute("UPDATE tickets SET type = 'SUPPORT', project_id = NULL WHERE type = 'QUOTE_REQUEST'")
    op.drop_column("ticket_messages", "revision_changes")
    op.drop_column("ticket_messages", "revision_id")
    op.drop_table("revision_files")
    op.drop_table("revisions")
    op.drop_column("projects", "revision_count")
    for name in (*COMPANY_COLUMN_NAMES, "logo_file_id"):
        op.drop_column("users", name)


def _define_reference(
    name: str, target: str, *, on_delete: str | None = None, is_nullable: bool = True
) -> sa.Column[UUID]:
    return sa.Column(
        name, sa.Uuid(), sa.ForeignKey(target, ondelete=on_delete), nullable=is_nullable, index=True
    )

"""Add project tombstones and the pending flag of support mail."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "deleted_projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_deleted_projects_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_projects")),
    )
    op.create_index(op.f("ix_deleted_projects_owner_id"), "deleted_projects", ["owner_id"])
    op.add_column(
        "ticket_messages",
        sa.Column("is_mail_pending", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.create_index(op.f("ix_ticket_messages_is_mail_pending"), "ticket_messages", ["is_mail_pending"])


def downgrade() -> None:
    op.drop_column("ticket_messages", "is_mail_pending")
    op.drop_table("deleted_projects")

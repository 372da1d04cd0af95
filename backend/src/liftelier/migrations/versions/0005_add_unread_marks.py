"""Add the unread marks of tickets, and the index that pages a thread."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

UNREAD_COLUMN_NAMES = ("is_unread_by_owner", "is_unread_by_staff")


def upgrade() -> None:
    for name in UNREAD_COLUMN_NAMES:
        op.add_column("tickets", sa.Column(name, sa.Boolean(), server_default=sa.false(), nullable=False))
    op.create_index(op.f("ix_tickets_is_unread_by_staff"), "tickets", ["is_unread_by_staff"])
    op.create_index(
        op.f("ix_ticket_messages_ticket_id_created_at_id"),
        "ticket_messages",
        ["ticket_id", "created_at", "id"],
    )
    op.drop_index(op.f("ix_ticket_messages_ticket_id"), "ticket_messages")


def downgrade() -> None:
    op.create_index(op.f("ix_ticket_messages_ticket_id"), "ticket_messages", ["ticket_id"])
    op.drop_index(op.f("ix_ticket_messages_ticket_id_created_at_id"), "ticket_messages")
    for name in UNREAD_COLUMN_NAMES:
        op.drop_column("tickets", name)

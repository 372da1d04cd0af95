"""Keep a sign-in code per address, record failed verifications, and date socket connections."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("sign_in_codes", sa.Column("address_hash", sa.Text(), server_default="", nullable=False))
    op.alter_column("sign_in_codes", "address_hash", server_default=None)
    op.drop_constraint(op.f("pk_sign_in_codes"), "sign_in_codes")
    op.create_primary_key(op.f("pk_sign_in_codes"), "sign_in_codes", ["phone", "address_hash"])

    op.create_table(
        "failed_verifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=True),
        sa.Column("address_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_failed_verifications")),
    )
    for column_name in ("phone_hash", "address_hash"):
        op.create_index(op.f(f"ix_failed_verifications_{column_name}"), "failed_verifications", [column_name])

    op.add_column(
        "socket_connections", sa.Column("created_at", sa.DateTime(), server_default="epoch", nullable=False)
    )
    op.alter_column("socket_connections", "created_at", server_default=None)


def downgrade() -> None:
    op.drop_column("socket_connections", "created_at")
    op.drop_table("failed_verifications")
    op.execute("DELETE FROM sign_in_codes")
    op.drop_column("sign_in_codes", "address_hash")
    op.create_primary_key(op.f("pk_sign_in_codes"), "sign_in_codes", ["phone"])

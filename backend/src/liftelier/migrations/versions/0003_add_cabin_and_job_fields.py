"""Add a project's entrances, walls, fittings and job details."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.types import TypeEngine

revision = "0003"
down_revision = "0002"

# Each value reproduces the design of an existing project. An enum is stored as its member's name.
REQUIRED_COLUMNS: list[tuple[str, TypeEngine[Any], str]] = [
    ("client_name", sa.Text(), ""),
    ("site_address", sa.Text(), ""),
    ("lift_reference", sa.Text(), ""),
    ("door_position", sa.String(32), "CENTER"),
    ("door_hand", sa.String(32), "LEFT"),
    ("handrail_walls", sa.JSON(), '["left", "rear", "right"]'),
    ("mirror_wall", sa.String(32), "REAR"),
    ("bumper_rail_count", sa.Integer(), "0"),
    ("control_panel_style", sa.String(32), "PLATE"),
]
NULLABLE_COLUMNS: list[tuple[str, TypeEngine[Any]]] = [
    ("accessibility_standard", sa.String(32)),
    ("cabin_count", sa.Integer()),
    ("landing_door_count", sa.Integer()),
    ("second_entrance_wall", sa.String(32)),
    ("left_wall_option_id", sa.Uuid()),
    ("right_wall_option_id", sa.Uuid()),
    ("wall_layout", sa.Text()),
    ("trim_finish", sa.Text()),
    ("floor_labels", sa.JSON()),
]


def upgrade() -> None:
    for name, column_type, value in REQUIRED_COLUMNS:
        op.add_column("projects", sa.Column(name, column_type, server_default=value, nullable=False))
        op.alter_column("projects", name, server_default=None)
    for name, column_type in NULLABLE_COLUMNS:
        op.add_column("projects", sa.Column(name, column_type))
    for name in ("left_wall_option_id", "right_wall_option_id"):
        op.create_foreign_key(op.f(f"fk_projects_{name}"), "projects", "catalog_options", [name], ["id"])


def downgrade() -> None:
    op.execute("UPDATE projects SET mirror_style = 'HALF' WHERE mirror_style = 'FULL_WIDTH'")
    for name, _column_type, _value in REQUIRED_COLUMNS:
        op.drop_column("projects", name)
    for name, _column_type in NULLABLE_COLUMNS:
        op.drop_column("projects", name)

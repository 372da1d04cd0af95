"""Add own materials, option specifications, template designs and the starter catalog's baseline."""

import json
from pathlib import Path
from typing import Any
from uuid import UUID, uuid5

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

STARTER_ID_NAMESPACE = UUID("6f1d3c0e-52b7-4a0b-9a55-0c8f4be2d7a1")
# What `flask catalog load` wrote before rows recorded it. Any difference from it is an edit by staff.
STARTER_VALUES_PATH = Path(__file__).with_name("first_starter_catalog.jsonl")
# Table, column, type, and the value of existing rows if the column is not nullable.
ADDED_COLUMNS: list[tuple[str, str, sa.types.TypeEngine[Any], str | None]] = [
    ("catalog_options", "description", sa.Text(), None),
    ("catalog_options", "is_plain_color", sa.Boolean(), "false"),
    ("catalog_options", "repeat_mode", sa.String(32), "NATURAL"),
    ("catalog_options", "thickness_mm", sa.Double(), None),
    ("catalog_options", "fire_class", sa.Text(), None),
    ("catalog_options", "price_band", sa.Integer(), None),
    ("catalog_options", "starter_values", sa.JSON(), None),
    ("door_finishes", "description", sa.Text(), None),
    ("door_finishes", "active", sa.Boolean(), "true"),
    ("door_finishes", "former_door_ids", sa.JSON(), "[]"),
    ("door_finishes", "starter_values", sa.JSON(), None),
    ("project_templates", "active", sa.Boolean(), "true"),
    ("project_templates", "is_thumbnail_stale", sa.Boolean(), "false"),
    ("project_templates", "design", sa.JSON(), "{}"),
    ("project_templates", "starter_values", sa.JSON(), None),
]
INDEXED_OPTION_COLUMNS = ("owner_id", "texture_file_id", "thumbnail_file_id")
DESIGN_KEYS_BY_COLUMN = {
    "door_option_id": "doorOptionId",
    "door_finish": "doorFinish",
    "wall_option_id": "wallOptionId",
    "rear_wall_option_id": "rearWallOptionId",
    "ceiling_option_id": "ceilingOptionId",
    "floor_option_id": "floorOptionId",
}


def upgrade() -> None:
    for table, column, column_type, value in ADDED_COLUMNS:
        op.add_column(table, sa.Column(column, column_type, server_default=value, nullable=value is None))
        op.alter_column(table, column, server_default=None)
    _add_option_owners()
    _add_finish_ids()
    _move_template_columns_to_design()
    _record_starter_values()
    op.create_table(
        "texture_requests",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "owner_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
    )


def downgrade() -> None:
    if op.get_bind().scalar(sa.text("SELECT count(owner_id) FROM catalog_options")):
        raise RuntimeError("Dropping catalog_options.owner_id would publish designers' own materials.")
    op.drop_table("texture_requests")
    _restore_template_columns()
    op.drop_column("door_finishes", "id")
    for column in (*INDEXED_OPTION_COLUMNS, "casefolded_code"):
        op.drop_index(f"ix_catalog_options_{column}", "catalog_options")
    op.create_unique_constraint("uq_catalog_options_casefolded_code", "catalog_options", ["casefolded_code"])
    op.drop_column("catalog_options", "owner_id")
    for table, column, _type, _value in ADDED_COLUMNS:
        op.drop_column(table, column)


def _add_option_owners() -> None:
    op.add_column(
        "catalog_options", sa.Column("owner_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"))
    )
    for column in INDEXED_OPTION_COLUMNS:
        op.create_index(f"ix_catalog_options_{column}", "catalog_options", [column])
    op.drop_constraint("uq_catalog_options_casefolded_code", "catalog_options")
    op.create_index(
        "ix_catalog_options_casefolded_code",
        "catalog_options",
        ["casefolded_code"],
        unique=True,
        postgresql_where=sa.text("owner_id IS NULL"),
    )


def _add_finish_ids() -> None:
    op.add_column("door_finishes", sa.Column("id", sa.Uuid(), unique=True))
    for name in op.get_bind().scalars(sa.text("SELECT name FROM door_finishes")).all():
        statement = sa.text("UPDATE door_finishes SET id = :id WHERE name = :name")
        op.execute(statement.bindparams(id=uuid5(STARTER_ID_NAMESPACE, name), name=name))
    op.alter_column("door_finishes", "id", nullable=False)


def _move_template_columns_to_design() -> None:
    pairs = ", ".join(f"'{key}', {column}" for column, key in DESIGN_KEYS_BY_COLUMN.items())
    op.execute(f"UPDATE project_templates SET design = json_build_object({pairs})")
    for column in DESIGN_KEYS_BY_COLUMN:
        op.drop_column("project_templates", column)


def _restore_template_columns() -> None:
    op.execute("DELETE FROM project_templates WHERE NOT active OR design ->> 'doorFinish' IS NULL")
    for column, key in DESIGN_KEYS_BY_COLUMN.items():
        column_type, table = (
            ("text", "door_finishes") if column == "door_finish" else ("uuid", "catalog_options")
        )
        op.execute(
            f"ALTER TABLE project_templates ADD {column} {column_type}"
            f" CONSTRAINT fk_project_templates_{column} REFERENCES {table}"
        )
        op.execute(f"UPDATE project_templates SET {column} = CAST(design ->> '{key}' AS {column_type})")
        op.alter_column("project_templates", column, nullable=column == "rear_wall_option_id")


def _record_starter_values() -> None:
    for line in STARTER_VALUES_PATH.read_text(encoding="utf-8").splitlines():
        entry = json.loads(line)
        table = sa.table(entry["table"], sa.column("id", sa.Uuid()), sa.column("starter_values", sa.JSON()))
        op.execute(
            table.update().where(table.c.id == UUID(entry["id"])).values(starter_values=entry["values"])
        )

"""Create the schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

OPTION_FILE_COLUMNS = ("texture_file_id", "thumbnail_file_id")


def upgrade() -> None:
    op.create_table(
        "catalog_options",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("surface", sa.String(32), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("casefolded_code", sa.Text(), nullable=False),
        sa.Column("texture_file_id", sa.Uuid(), nullable=False),
        sa.Column("thumbnail_file_id", sa.Uuid(), nullable=False),
        sa.Column("base_color", sa.Text(), nullable=False),
        sa.Column("material", sa.String(32), nullable=False),
        sa.Column("layout", sa.Text(), nullable=False),
        sa.Column("texture_width_mm", sa.Integer(), nullable=False),
        sa.Column("mass_kg_per_m2", sa.Double(), nullable=True),
        sa.Column("finishes", sa.JSON(), nullable=False),
        sa.Column("retired_finishes", sa.JSON(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_options")),
        sa.UniqueConstraint("casefolded_code", name=op.f("uq_catalog_options_casefolded_code")),
    )
    counters = op.create_table(
        "counters",
        sa.Column("name", sa.String(32), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sms_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("address_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sms_requests")),
    )
    op.create_index(op.f("ix_sms_requests_address_hash"), "sms_requests", ["address_hash"], unique=False)
    op.create_index(op.f("ix_sms_requests_created_at"), "sms_requests", ["created_at"], unique=False)
    op.create_index(op.f("ix_sms_requests_phone_hash"), "sms_requests", ["phone_hash"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("is_staff", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_token_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("current_step", sa.Integer(), nullable=False),
        sa.Column("lights_on", sa.Boolean(), nullable=False),
        sa.Column("door_option_id", sa.Uuid(), nullable=True),
        sa.Column("door_finish", sa.Text(), nullable=True),
        sa.Column("wall_option_id", sa.Uuid(), nullable=True),
        sa.Column("rear_wall_option_id", sa.Uuid(), nullable=True),
        sa.Column("ceiling_option_id", sa.Uuid(), nullable=True),
        sa.Column("floor_option_id", sa.Uuid(), nullable=True),
        sa.Column("thumbnail_file_id", sa.Uuid(), nullable=True),
        sa.Column("ceiling_upload_id", sa.Uuid(), nullable=True),
        sa.Column("print_transform", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("cabin_width_mm", sa.Integer(), nullable=False),
        sa.Column("cabin_depth_mm", sa.Integer(), nullable=False),
        sa.Column("cabin_height_mm", sa.Integer(), nullable=False),
        sa.Column("door_width_mm", sa.Integer(), nullable=False),
        sa.Column("door_height_mm", sa.Integer(), nullable=False),
        sa.Column("handrail_style", sa.String(32), nullable=False),
        sa.Column("mirror_style", sa.String(32), nullable=False),
        sa.Column("control_panel_side", sa.String(32), nullable=False),
        sa.Column("color_temperature_kelvin", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("group_timestamps", sa.JSON(), nullable=False),
        sa.Column("clamped_edit_hashes", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ceiling_option_id"], ["catalog_options.id"], name=op.f("fk_projects_ceiling_option_id")
        ),
        sa.ForeignKeyConstraint(
            ["door_option_id"], ["catalog_options.id"], name=op.f("fk_projects_door_option_id")
        ),
        sa.ForeignKeyConstraint(
            ["floor_option_id"], ["catalog_options.id"], name=op.f("fk_projects_floor_option_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_projects_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["rear_wall_option_id"], ["catalog_options.id"], name=op.f("fk_projects_rear_wall_option_id")
        ),
        sa.ForeignKeyConstraint(
            ["wall_option_id"], ["catalog_options.id"], name=op.f("fk_projects_wall_option_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_index(op.f("ix_projects_owner_id"), "projects", ["owner_id"], unique=False)
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("predecessor_hash", sa.Text(), nullable=True),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_refresh_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_auth_session_id"), "refresh_tokens", ["auth_session_id"], unique=False
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_socket_connections_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_auth_session_id"), "socket_connections", ["auth_session_id"], unique=False
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("was_project_linked", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_tickets_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_tickets_project_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
    )
    op.create_index(
        op.f("ix_tickets_owner_id_updated_at_id"), "tickets", ["owner_id", "updated_at", "id"], unique=False
    )
    op.create_index(op.f("ix_tickets_project_id"), "tickets", ["project_id"], unique=False)
    op.create_index(
        op.f("ix_tickets_status_updated_at_id"), "tickets", ["status", "updated_at", "id"], unique=False
    )
    op.create_index(op.f("ix_tickets_updated_at_id"), "tickets", ["updated_at", "id"], unique=False)
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("ticket_id", sa.Uuid(), nullable=True),
        sa.Column("source_file_id", sa.Uuid(), nullable=True),
        sa.Column("original_name", sa.Text(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_files_owner_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_files_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_files_ticket_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_files")),
    )
    op.create_index(op.f("ix_files_owner_id"), "files", ["owner_id"], unique=False)
    op.create_index(op.f("ix_files_project_id"), "files", ["project_id"], unique=False)
    op.create_index(op.f("ix_files_ticket_id"), "files", ["ticket_id"], unique=False)
    op.create_table(
        "ticket_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("is_staff", sa.Boolean(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attachment_file_ids", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_ticket_messages_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_messages_ticket_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_messages")),
    )
    op.create_index(op.f("ix_ticket_messages_author_id"), "ticket_messages", ["author_id"], unique=False)
    op.create_index(op.f("ix_ticket_messages_ticket_id"), "ticket_messages", ["ticket_id"], unique=False)
    op.create_table(
        "door_finishes",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("base_color", sa.Text(), nullable=False),
        sa.Column("material", sa.String(32), nullable=False),
        sa.Column("texture_file_id", sa.Uuid(), nullable=True),
        sa.Column("texture_width_mm", sa.Integer(), nullable=False),
        sa.Column("thumbnail_file_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["texture_file_id"], ["files.id"], name=op.f("fk_door_finishes_texture_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["thumbnail_file_id"], ["files.id"], name=op.f("fk_door_finishes_thumbnail_file_id")
        ),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_door_finishes")),
    )
    op.create_table(
        "project_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("thumbnail_file_id", sa.Uuid(), nullable=False),
        sa.Column("door_option_id", sa.Uuid(), nullable=False),
        sa.Column("door_finish", sa.Text(), nullable=False),
        sa.Column("wall_option_id", sa.Uuid(), nullable=False),
        sa.Column("rear_wall_option_id", sa.Uuid(), nullable=True),
        sa.Column("ceiling_option_id", sa.Uuid(), nullable=False),
        sa.Column("floor_option_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ceiling_option_id"], ["catalog_options.id"], name=op.f("fk_project_templates_ceiling_option_id")
        ),
        sa.ForeignKeyConstraint(
            ["door_finish"], ["door_finishes.name"], name=op.f("fk_project_templates_door_finish")
        ),
        sa.ForeignKeyConstraint(
            ["door_option_id"], ["catalog_options.id"], name=op.f("fk_project_templates_door_option_id")
        ),
        sa.ForeignKeyConstraint(
            ["floor_option_id"], ["catalog_options.id"], name=op.f("fk_project_templates_floor_option_id")
        ),
        sa.ForeignKeyConstraint(
            ["rear_wall_option_id"],
            ["catalog_options.id"],
            name=op.f("fk_project_templates_rear_wall_option_id"),
        ),
        sa.ForeignKeyConstraint(
            ["thumbnail_file_id"], ["files.id"], name=op.f("fk_project_templates_thumbnail_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["wall_option_id"], ["catalog_options.id"], name=op.f("fk_project_templates_wall_option_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_project_templates")),
        sa.UniqueConstraint("name", name=op.f("uq_project_templates_name")),
    )
    for column in OPTION_FILE_COLUMNS:
        op.create_foreign_key(f"fk_catalog_options_{column}", "catalog_options", "files", [column], ["id"])
    op.bulk_insert(counters, [{"name": "CATALOG_REVISION", "value": 0}, {"name": "SMS_REQUESTS", "value": 0}])


def downgrade() -> None:
    for column in OPTION_FILE_COLUMNS:
        op.drop_constraint(f"fk_catalog_options_{column}", "catalog_options")
    op.drop_table("project_templates")
    op.drop_table("door_finishes")
    op.drop_index(op.f("ix_ticket_messages_ticket_id"), table_name="ticket_messages")
    op.drop_index(op.f("ix_ticket_messages_author_id"), table_name="ticket_messages")
    op.drop_table("ticket_messages")
    op.drop_index(op.f("ix_files_ticket_id"), table_name="files")
    op.drop_index(op.f("ix_files_project_id"), table_name="files")
    op.drop_index(op.f("ix_files_owner_id"), table_name="files")
    op.drop_table("files")
    op.drop_index(op.f("ix_tickets_updated_at_id"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_status_updated_at_id"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_project_id"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_owner_id_updated_at_id"), table_name="tickets")
    op.drop_table("tickets")
    op.drop_index(op.f("ix_socket_connections_auth_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(op.f("ix_refresh_tokens_auth_session_id"), table_name="refresh_tokens")
    op.drop_table("refresh_tokens")
    op.drop_index(op.f("ix_projects_owner_id"), table_name="projects")
    op.drop_table("projects")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_index(op.f("ix_sms_requests_phone_hash"), table_name="sms_requests")
    op.drop_index(op.f("ix_sms_requests_created_at"), table_name="sms_requests")
    op.drop_index(op.f("ix_sms_requests_address_hash"), table_name="sms_requests")
    op.drop_table("sms_requests")
    op.drop_table("sign_in_codes")
    op.drop_table("counters")
    op.drop_table("catalog_options")

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from liftelier.models.accounts import User
from liftelier.models.base import Base, DefaultNow, UuidPrimaryKey
from liftelier.models.project_fields import (
    FieldKind,
    ProjectField,
    define_field,
    define_file_field,
    define_option_field,
)


class ProjectStatus(StrEnum):
    DRAFT = "Draft"
    COMPLETE = "Complete"


class HandrailStyle(StrEnum):
    NONE = "none"
    ROUND = "round"
    FLAT = "flat"


class MirrorStyle(StrEnum):
    NONE = "none"
    HALF = "half"
    FULL = "full"
    FULL_WIDTH = "fullWidth"


class ControlPanelSide(StrEnum):
    LEFT = "left"
    RIGHT = "right"


class ControlPanelStyle(StrEnum):
    PLATE = "plate"
    FULL_HEIGHT = "fullHeight"


class WallSide(StrEnum):
    LEFT = "left"
    REAR = "rear"
    RIGHT = "right"


class DoorPosition(StrEnum):
    LEFT = "left"
    CENTER = "center"
    RIGHT = "right"


class DoorHand(StrEnum):
    LEFT = "left"
    RIGHT = "right"


class AccessibilityStandard(StrEnum):
    EN_81_70 = "en8170"
    ADA = "ada"


class Project(Base):
    __tablename__ = "projects"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)

    name: Mapped[str] = define_field(FieldKind.CONTENT, default="")
    notes: Mapped[str] = define_field(FieldKind.CONTENT, default="")
    status: Mapped[ProjectStatus] = define_field(FieldKind.CONTENT, default=ProjectStatus.DRAFT)
    lights_on: Mapped[bool] = define_field(FieldKind.CONTENT, default=True)
    accessibility_standard: Mapped[AccessibilityStandard | None] = define_field(FieldKind.CONTENT)
    client_name: Mapped[str] = define_field(FieldKind.CONTENT, default="")
    site_address: Mapped[str] = define_field(FieldKind.CONTENT, default="")
    lift_reference: Mapped[str] = define_field(FieldKind.CONTENT, default="")
    cabin_count: Mapped[int | None] = define_field(FieldKind.CONTENT)
    landing_door_count: Mapped[int | None] = define_field(FieldKind.CONTENT)
    current_step: Mapped[int] = define_field(FieldKind.AUXILIARY, default=1)

    cabin_width_mm: Mapped[int] = define_field(FieldKind.DESIGN, group="size", default=1100)
    cabin_depth_mm: Mapped[int] = define_field(FieldKind.DESIGN, group="size", default=1400)
    cabin_height_mm: Mapped[int] = define_field(FieldKind.DESIGN, group="size", default=2300)
    door_width_mm: Mapped[int] = define_field(FieldKind.DESIGN, group="size", default=900)
    door_height_mm: Mapped[int] = define_field(FieldKind.DESIGN, group="size", default=2000)

    door_option_id: Mapped[UUID | None] = define_option_field(group="door")
    door_finish: Mapped[str | None] = define_field(FieldKind.DESIGN, group="door")
    door_position: Mapped[DoorPosition] = define_field(FieldKind.DESIGN, default=DoorPosition.CENTER)
    door_hand: Mapped[DoorHand] = define_field(FieldKind.DESIGN, default=DoorHand.LEFT)
    second_entrance_wall: Mapped[WallSide | None] = define_field(FieldKind.DESIGN)

    wall_option_id: Mapped[UUID | None] = define_option_field()
    left_wall_option_id: Mapped[UUID | None] = define_option_field()
    rear_wall_option_id: Mapped[UUID | None] = define_option_field()
    right_wall_option_id: Mapped[UUID | None] = define_option_field()
    wall_layout: Mapped[str | None] = define_field(FieldKind.DESIGN)
    floor_option_id: Mapped[UUID | None] = define_option_field()
    ceiling_option_id: Mapped[UUID | None] = define_option_field(group="ceiling")

    thumbnail_file_id: Mapped[UUID | None] = define_file_field(FieldKind.AUXILIARY)
    ceiling_upload_id: Mapped[UUID | None] = define_file_field(FieldKind.DESIGN, group="ceiling")
    print_transform: Mapped[dict[str, float] | None] = define_field(
        FieldKind.DESIGN, JSON(none_as_null=True), group="ceiling"
    )
    # The print that a catalog ceiling replaced, kept so that it can be selected again.
    saved_print_id: Mapped[UUID | None] = define_file_field(FieldKind.AUXILIARY, group="saved_print")
    saved_print_transform: Mapped[dict[str, float] | None] = define_field(
        FieldKind.AUXILIARY, JSON(none_as_null=True), group="saved_print"
    )

    trim_finish: Mapped[str | None] = define_field(FieldKind.DESIGN)
    handrail_style: Mapped[HandrailStyle] = define_field(FieldKind.DESIGN, default=HandrailStyle.ROUND)
    handrail_walls: Mapped[list[str]] = define_field(FieldKind.DESIGN, default=list(WallSide))
    mirror_style: Mapped[MirrorStyle] = define_field(FieldKind.DESIGN, default=MirrorStyle.HALF)
    mirror_wall: Mapped[WallSide] = define_field(FieldKind.DESIGN, default=WallSide.REAR)
    bumper_rail_count: Mapped[int] = define_field(FieldKind.DESIGN, default=0)
    control_panel_side: Mapped[ControlPanelSide] = define_field(
        FieldKind.DESIGN, default=ControlPanelSide.LEFT
    )
    control_panel_style: Mapped[ControlPanelStyle] = define_field(
        FieldKind.DESIGN, default=ControlPanelStyle.PLATE
    )
    floor_labels: Mapped[list[str] | None] = define_field(FieldKind.DESIGN, JSON(none_as_null=True))
    color_temperature_kelvin: Mapped[int] = define_field(FieldKind.DESIGN, default=4000)

    revision_count: Mapped[int] = mapped_column(default=0, server_default="0")
    created_at: Mapped[DefaultNow]
    updated_at: Mapped[DefaultNow]

    # The merge state; see project_merge.
    group_timestamps: Mapped[dict[str, str]] = mapped_column(JSON, default=dict)
    clamped_edit_hashes: Mapped[list[str]] = mapped_column(default=list)

    owner: Mapped[User] = relationship()


PROJECT_FIELDS = {
    name: ProjectField(column.info["kind"], column.info["group"] or name, column.info["default"])
    for name, column in Project.__mapper__.columns.items()
    if column.info
}
SIZE_FIELDS = [name for name, field in PROJECT_FIELDS.items() if field.group == "size"]


class DeletedProject(Base):
    """A tombstone. Without it, a phone retrying its create would restore a project deleted elsewhere."""

    __tablename__ = "deleted_projects"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # A later edit restores the project. Null for a deletion without a time, which is final.
    deleted_at: Mapped[datetime | None]

from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from liftelier.models.accounts import User
from liftelier.models.base import Base, DefaultNow, UuidPrimaryKey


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


class ControlPanelSide(StrEnum):
    LEFT = "left"
    RIGHT = "right"


SIZE_FIELDS = ("cabin_width_mm", "cabin_depth_mm", "cabin_height_mm", "door_width_mm", "door_height_mm")


class Project(Base):
    __tablename__ = "projects"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
    status: Mapped[ProjectStatus] = mapped_column(default=ProjectStatus.DRAFT)
    current_step: Mapped[int] = mapped_column(default=1)
    lights_on: Mapped[bool] = mapped_column(default=True)

    door_option_id: Mapped[UUID | None] = mapped_column(ForeignKey("catalog_options.id"))
    door_finish: Mapped[str | None]
    wall_option_id: Mapped[UUID | None] = mapped_column(ForeignKey("catalog_options.id"))
    rear_wall_option_id: Mapped[UUID | None] = mapped_column(ForeignKey("catalog_options.id"))
    ceiling_option_id: Mapped[UUID | None] = mapped_column(ForeignKey("catalog_options.id"))
    floor_option_id: Mapped[UUID | None] = mapped_column(ForeignKey("catalog_options.id"))

    # No foreign keys: these files refer to the project, and are deleted only with it or under its lock.
    thumbnail_file_id: Mapped[UUID | None]
    ceiling_upload_id: Mapped[UUID | None]
    print_transform: Mapped[dict[str, float] | None] = mapped_column(JSON(none_as_null=True))

    cabin_width_mm: Mapped[int] = mapped_column(default=1100)
    cabin_depth_mm: Mapped[int] = mapped_column(default=1400)
    cabin_height_mm: Mapped[int] = mapped_column(default=2300)
    door_width_mm: Mapped[int] = mapped_column(default=900)
    door_height_mm: Mapped[int] = mapped_column(default=2000)
    handrail_style: Mapped[HandrailStyle] = mapped_column(default=HandrailStyle.ROUND)
    mirror_style: Mapped[MirrorStyle] = mapped_column(default=MirrorStyle.HALF)
    control_panel_side: Mapped[ControlPanelSide] = mapped_column(default=ControlPanelSide.LEFT)
    color_temperature_kelvin: Mapped[int] = mapped_column(default=4000)

    created_at: Mapped[DefaultNow]
    updated_at: Mapped[DefaultNow]

    # The merge state; see services.project_merge. Deferred, because lists do not read it.
    group_timestamps: Mapped[dict[str, str]] = mapped_column(JSON, default=dict, deferred_group="merge_state")
    clamped_edit_hashes: Mapped[list[str]] = mapped_column(default=list, deferred_group="merge_state")

    owner: Mapped[User] = relationship()


class DeletedProject(Base):
    """A tombstone. Without it, a phone retrying its create would restore a project deleted elsewhere."""

    __tablename__ = "deleted_projects"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)

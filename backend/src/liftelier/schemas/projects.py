from dataclasses import asdict
from datetime import datetime
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from liftelier.models.catalog import LAYOUTS_BY_SURFACE, Surface
from liftelier.models.projects import (
    PROJECT_FIELDS,
    SIZE_FIELDS,
    AccessibilityStandard,
    ControlPanelSide,
    ControlPanelStyle,
    DoorHand,
    DoorPosition,
    HandrailStyle,
    MirrorStyle,
    ProjectStatus,
    WallSide,
)
from liftelier.naming import to_camel_case
from liftelier.schemas.base import CamelCaseSchema, ResponseSchema
from liftelier.schemas.fields import BoundedInteger, FullMatch, StringEnum, Text, Timestamp, format_timestamp
from liftelier.services.projects.project_inputs import NewProject, ProjectDeletion, ProjectEdit

MAX_NAME_LENGTH = 60
MIN_DOOR_MARGIN_MM = 100
FLOOR_LABEL_VALIDATOR = FullMatch(r"^[A-Z0-9-]{1,3}$", error="Must be 1 to 3 characters from A-Z, 0-9 and -.")


def validate_unique_items(items: list[str]) -> None:
    if len(set(items)) < len(items):
        raise ValidationError("Must not repeat an item.")


class GroupTimestamps(fields.Dict):
    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        return {
            to_camel_case(group): format_timestamp(datetime.fromisoformat(text))
            for group, text in value.items()
        }


class PrintTransformSchema(CamelCaseSchema):
    zoom = fields.Float(required=True, validate=validate.Range(1, 4))
    center_x = fields.Float(required=True, validate=validate.Range(0, 1))
    center_y = fields.Float(required=True, validate=validate.Range(0, 1))
    rotation_degrees = fields.Integer(required=True, strict=True, validate=validate.OneOf([0, 90, 180, 270]))


class CabinSizeSchema(CamelCaseSchema):
    cabin_width_mm = BoundedInteger(700, 2400)
    cabin_depth_mm = BoundedInteger(700, 3100)
    cabin_height_mm = BoundedInteger(2000, 3000)
    door_width_mm = BoundedInteger(550, 2300)
    door_height_mm = BoundedInteger(1900, 2900)

    @validates_schema
    def validate_size(self, values: dict[str, Any], **_kwargs: Any) -> None:
        if values.keys().isdisjoint(SIZE_FIELDS):
            return
        if missing_fields := [name for name in SIZE_FIELDS if name not in values]:
            raise ValidationError(
                {to_camel_case(name): ["A size needs all five dimensions."] for name in missing_fields}
            )
        for door_field, cabin_field in [
            ("door_width_mm", "cabin_width_mm"),
            ("door_height_mm", "cabin_height_mm"),
        ]:
            if values[door_field] > values[cabin_field] - MIN_DOOR_MARGIN_MM:
                message = f"Must be at least {MIN_DOOR_MARGIN_MM} less than {to_camel_case(cabin_field)}."
                raise ValidationError({to_camel_case(door_field): [message]})


class CabinSettingsSchema(CamelCaseSchema):
    """The design values besides the size and catalog references. Sides are as seen from the front landing."""

    door_position = StringEnum(DoorPosition)
    door_hand = StringEnum(
        DoorHand,
        metadata={"description": "Where a side-opening door parks or a swing door is hinged."},
    )
    second_entrance_wall = StringEnum(WallSide, allow_none=True)
    wall_layout = fields.String(
        allow_none=True,
        validate=validate.OneOf(LAYOUTS_BY_SURFACE[Surface.WALL]),
        metadata={"description": "Null follows each wall's option."},
    )
    handrail_style = StringEnum(HandrailStyle)
    handrail_walls = fields.List(
        fields.String(validate=validate.OneOf([side.value for side in WallSide])),
        validate=validate_unique_items,
        metadata={"uniqueItems": True},
    )
    mirror_style = StringEnum(MirrorStyle)
    mirror_wall = StringEnum(WallSide)
    bumper_rail_count = BoundedInteger(0, 2)
    control_panel_side = StringEnum(ControlPanelSide, metadata={"description": "As seen from the landing."})
    control_panel_style = StringEnum(ControlPanelStyle)
    floor_labels = fields.List(
        fields.String(validate=FLOOR_LABEL_VALIDATOR),
        allow_none=True,
        validate=validate.Length(2, 40),
        metadata={"description": "From the lowest floor to the highest."},
    )
    color_temperature_kelvin = fields.Integer(strict=True, validate=validate.OneOf([3000, 4000, 6000]))
    lights_on = fields.Boolean()
    accessibility_standard = StringEnum(
        AccessibilityStandard, allow_none=True, metadata={"description": "Null follows the phone's region."}
    )


class JobDetailsSchema(CamelCaseSchema):
    client_name = Text(0, 100)
    site_address = Text(0, 200)
    lift_reference = Text(0, 40)
    cabin_count = BoundedInteger(1, 99, allow_none=True)
    landing_door_count = BoundedInteger(1, 999, allow_none=True)


class ProjectFieldsSchema(CabinSizeSchema, CabinSettingsSchema, JobDetailsSchema):
    name = Text(1, MAX_NAME_LENGTH)
    notes = Text(0, 1000)
    current_step = BoundedInteger(1, 4)
    door_option_id = fields.UUID(allow_none=True)
    door_finish = fields.String(allow_none=True)
    trim_finish = Text(
        1, MAX_NAME_LENGTH, allow_none=True, metadata={"description": "Null follows doorFinish."}
    )
    wall_option_id = fields.UUID(allow_none=True)
    left_wall_option_id = fields.UUID(allow_none=True, metadata={"description": "Null follows wallOptionId."})
    rear_wall_option_id = fields.UUID(allow_none=True, metadata={"description": "Null follows wallOptionId."})
    right_wall_option_id = fields.UUID(
        allow_none=True, metadata={"description": "Null follows wallOptionId."}
    )
    ceiling_option_id = fields.UUID(allow_none=True)
    ceiling_upload_id = fields.UUID(allow_none=True)
    print_transform = fields.Nested(PrintTransformSchema, allow_none=True)
    saved_print_id = fields.UUID(allow_none=True, metadata={"description": "A print kept for later use."})
    saved_print_transform = fields.Nested(PrintTransformSchema, allow_none=True)
    floor_option_id = fields.UUID(allow_none=True)

    @validates_schema
    def validate_door(self, values: dict[str, Any], **_kwargs: Any) -> None:
        # A null finish alone would clear the door too, since an edit replaces its whole group.
        is_finish_alone = "door_finish" in values and "door_option_id" not in values
        if is_finish_alone or (values.get("door_finish") is not None and not values["door_option_id"]):
            raise ValidationError({"doorFinish": ["Requires doorOptionId."]})

    @validates_schema
    def validate_ceiling(self, values: dict[str, Any], **_kwargs: Any) -> None:
        if values.get("ceiling_upload_id") and values.get("ceiling_option_id"):
            raise ValidationError({"ceilingUploadId": ["Must be null when ceilingOptionId is set."]})
        if values.get("print_transform") and not values.get("ceiling_upload_id"):
            raise ValidationError({"printTransform": ["Requires ceilingUploadId."]})


class NewProjectSchema(ProjectFieldsSchema):
    id = fields.UUID()
    name = Text(1, MAX_NAME_LENGTH, required=True)
    created_at = Timestamp()
    updated_at = Timestamp(metadata={"description": "Restores the id of a project deleted before this time."})

    @post_load
    def build_new_project(self, values: dict[str, Any], **_kwargs: Any) -> NewProject:
        return NewProject(
            id=values.pop("id", None),
            created_at=values.pop("created_at", None),
            updated_at=values.pop("updated_at", None),
            values=values,
        )


class ProjectEditSchema(ProjectFieldsSchema):
    updated_at = Timestamp(required=True)
    thumbnail_file_id = fields.UUID(allow_none=True)
    status = fields.String(
        validate=validate.OneOf([ProjectStatus.COMPLETE.value]), metadata={"description": "Records Finish."}
    )

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        """Publish each field's row of PROJECT_FIELDS in openapi.json. A field without one raises KeyError."""
        super().on_bind_field(field_name, field_obj)
        if field_name != "updated_at":
            field_obj.metadata = {**field_obj.metadata, "x-project-field": asdict(PROJECT_FIELDS[field_name])}

    @post_load
    def build_edit(self, values: dict[str, Any], **_kwargs: Any) -> ProjectEdit:
        return ProjectEdit(updated_at=values.pop("updated_at"), changes=values)


class ProjectSummarySchema(ResponseSchema, CabinSizeSchema):
    id = fields.UUID()
    name = Text(1, MAX_NAME_LENGTH)
    status = StringEnum(ProjectStatus)
    thumbnail_file_id = fields.UUID(
        allow_none=True, metadata={"description": "A design change sets it to null."}
    )


class ProjectSchema(ProjectSummarySchema, ProjectFieldsSchema):
    owner_id = fields.UUID()
    revision_count = fields.Integer()
    created_at = Timestamp()
    updated_at = Timestamp()
    group_timestamps = GroupTimestamps(
        values=Timestamp(), metadata={"description": "The time of the winning edit of each edited group."}
    )


class ProjectDeletionSchema(CamelCaseSchema):
    updated_at = Timestamp(metadata={"description": "The time of the deletion. A later edit prevents it."})
    last_seen_at = Timestamp(
        metadata={"description": "The project's updatedAt as the caller saw it. Replaces a future updatedAt."}
    )

    @post_load
    def build_deletion(self, values: dict[str, Any], **_kwargs: Any) -> ProjectDeletion:
        return ProjectDeletion(**values)


class ProjectListQuerySchema(CamelCaseSchema):
    since = fields.String(metadata={"description": "The version of the list that the caller has."})


class DeletedProjectSchema(ResponseSchema):
    id = fields.UUID()
    deleted_at = Timestamp(allow_none=True, metadata={"description": "Null if no edit can restore it."})


class ProjectListSchema(ResponseSchema):
    items = fields.List(fields.Nested(ProjectSchema))
    deletions = fields.List(fields.Nested(DeletedProjectSchema), metadata={"description": "The last 1,000."})
    version = fields.String()

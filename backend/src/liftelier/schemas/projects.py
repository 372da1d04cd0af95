from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from liftelier.models.projects import SIZE_FIELDS, ControlPanelSide, HandrailStyle, MirrorStyle, ProjectStatus
from liftelier.naming import to_camel_case
from liftelier.schemas.base import CamelCaseSchema, ResponseSchema
from liftelier.schemas.fields import BoundedInteger, StringEnum, Text, Timestamp

MAX_NAME_LENGTH = 60
MIN_DOOR_MARGIN_MM = 100


class PrintTransformSchema(CamelCaseSchema):
    zoom = fields.Float(required=True, validate=validate.Range(1, 4))
    center_x = fields.Float(required=True, validate=validate.Range(0, 1))
    center_y = fields.Float(required=True, validate=validate.Range(0, 1))
    rotation_degrees = fields.Integer(required=True, strict=True, validate=validate.OneOf([0, 90, 180, 270]))


class CabinSizeSchema(CamelCaseSchema):
    cabin_width_mm = BoundedInteger(800, 2400)
    cabin_depth_mm = BoundedInteger(700, 2700)
    cabin_height_mm = BoundedInteger(2100, 3000)
    door_width_mm = BoundedInteger(600, 2300)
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


class ProjectFieldsSchema(CabinSizeSchema):
    name = Text(1, MAX_NAME_LENGTH)
    notes = Text(0, 1000)
    current_step = BoundedInteger(1, 4)
    lights_on = fields.Boolean()
    door_option_id = fields.UUID(allow_none=True)
    door_finish = fields.String(allow_none=True)
    wall_option_id = fields.UUID(allow_none=True)
    rear_wall_option_id = fields.UUID(allow_none=True, metadata={"description": "Null follows wallOptionId."})
    ceiling_option_id = fields.UUID(allow_none=True)
    ceiling_upload_id = fields.UUID(allow_none=True)
    print_transform = fields.Nested(PrintTransformSchema, allow_none=True)
    floor_option_id = fields.UUID(allow_none=True)
    handrail_style = StringEnum(HandrailStyle)
    mirror_style = StringEnum(MirrorStyle)
    control_panel_side = StringEnum(ControlPanelSide, metadata={"description": "As seen from the landing."})
    color_temperature_kelvin = fields.Integer(strict=True, validate=validate.OneOf([3000, 4000, 6000]))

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


class ProjectEditSchema(ProjectFieldsSchema):
    updated_at = Timestamp(required=True)
    thumbnail_file_id = fields.UUID(allow_none=True)
    status = fields.String(
        validate=validate.OneOf([ProjectStatus.COMPLETE.value]), metadata={"description": "Records Finish."}
    )


class ProjectSummarySchema(ResponseSchema, CabinSizeSchema):
    id = fields.UUID()
    name = Text(1, MAX_NAME_LENGTH)
    status = StringEnum(ProjectStatus)
    thumbnail_file_id = fields.UUID(
        allow_none=True, metadata={"description": "A design change sets it to null."}
    )


class ProjectSchema(ProjectSummarySchema, ProjectFieldsSchema):
    owner_id = fields.UUID()
    created_at = Timestamp()
    updated_at = Timestamp()


class ProjectListSchema(ResponseSchema):
    items = fields.List(fields.Nested(ProjectSchema))

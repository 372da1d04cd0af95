from itertools import chain
from typing import Any
from uuid import uuid4

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from liftelier.models.catalog import LAYOUTS_BY_SURFACE, MAX_SORT_ORDER, Material, RepeatMode, Surface
from liftelier.schemas.base import CamelCaseSchema, ResponseSchema
from liftelier.schemas.fields import BoundedInteger, HexColor, StringEnum, Text
from liftelier.schemas.templates import ProjectTemplateSchema
from liftelier.services.catalog.catalog_inputs import (
    FinishValues,
    NewDoorFinish,
    NewOption,
    OptionEdit,
    OptionValues,
)

MAX_NAME_LENGTH = 60
MAX_SUPPLIER_REFERENCE_LENGTH = 40
TEXTURE_WIDTH_RANGE_MM = (10, 10_000)


class OptionalText(fields.Field[str | None]):
    """Text that is null when it is empty."""

    def __init__(self, max_length: int) -> None:
        super().__init__(allow_none=True, metadata={"type": "string", "maxLength": max_length})
        self.text_field = Text(0, max_length)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        return self.text_field.deserialize(value) or None


class FinishNames(fields.List[str]):
    def __init__(self, description: str) -> None:
        super().__init__(
            Text(1, MAX_NAME_LENGTH), validate=validate.Length(max=50), metadata={"description": description}
        )


class FinishFieldsSchema(CamelCaseSchema):
    description = OptionalText(500)
    texture_file_id = fields.UUID(allow_none=True, metadata={"description": "Null for a plain color."})
    texture_width_mm = BoundedInteger(*TEXTURE_WIDTH_RANGE_MM)
    base_color = HexColor(
        metadata={"description": "If omitted with a new texture, that texture's mean color."}
    )
    material = StringEnum(Material)
    active = fields.Boolean()


class MaterialFieldsSchema(FinishFieldsSchema):
    """The fields that catalog options and own materials share."""

    name = Text(1, MAX_NAME_LENGTH, required=True)
    layout = fields.String(validate=validate.OneOf(list(chain(*LAYOUTS_BY_SURFACE.values()))))
    repeat_mode = StringEnum(RepeatMode)
    mass_kg_per_m2 = fields.Float(allow_none=True, validate=validate.Range(0, 500))
    thickness_mm = fields.Float(allow_none=True, validate=validate.Range(0.1, 500))
    fire_class = OptionalText(40)
    price_band = BoundedInteger(1, 4, allow_none=True)


class OptionFieldsSchema(MaterialFieldsSchema):
    code = Text(1, 20, required=True, metadata={"description": "Unique, ignoring letter case."})
    category = Text(1, 40)
    finishes = FinishNames("Door finish names: at least one for a door, otherwise empty.")
    sort_order = BoundedInteger(0, MAX_SORT_ORDER)


class NewCatalogOptionSchema(OptionFieldsSchema):
    id = fields.UUID(load_default=uuid4)
    surface = StringEnum(Surface, required=True)

    @post_load
    def build_new_option(self, values: dict[str, Any], **_kwargs: Any) -> NewOption:
        return NewOption(values.pop("id"), values.pop("surface"), OptionValues(**values))


class CatalogOptionChangesSchema(OptionFieldsSchema):
    """Loaded with `partial=True`."""

    added_finishes = FinishNames("Appended to the door's current finishes.")
    removed_finishes = FinishNames("Removed from the door's current finishes.")
    default_finish = Text(
        1, MAX_NAME_LENGTH, metadata={"description": "Moved to the front, if the door still offers it."}
    )

    @validates_schema
    def validate_finishes(self, values: dict[str, Any], **_kwargs: Any) -> None:
        if "finishes" in values and values.keys() & {"added_finishes", "removed_finishes", "default_finish"}:
            message = "Must be omitted with addedFinishes, removedFinishes or defaultFinish."
            raise ValidationError({"finishes": [message]})

    @post_load
    def build_edit(self, values: dict[str, Any], **_kwargs: Any) -> OptionEdit:
        return OptionEdit(
            added_finishes=values.pop("added_finishes", []),
            removed_finishes=values.pop("removed_finishes", []),
            default_finish=values.pop("default_finish", None),
            values=OptionValues(**values),
        )


class OptionPositionSchema(CamelCaseSchema):
    before_option_id = fields.UUID(
        required=True, allow_none=True, metadata={"description": "Null for the end."}
    )


class CatalogOptionSchema(ResponseSchema, OptionFieldsSchema):
    id = fields.UUID()
    owner_id = fields.UUID(
        allow_none=True, metadata={"description": "Null unless it is a designer's own material."}
    )
    surface = StringEnum(Surface)
    code = Text(0, MAX_SUPPLIER_REFERENCE_LENGTH)
    texture_file_id = fields.UUID(metadata={"description": "A uniform image if isPlainColor is true."})
    is_plain_color = fields.Boolean()
    thumbnail_file_id = fields.UUID()


class NewDoorFinishSchema(FinishFieldsSchema):
    id = fields.UUID(load_default=uuid4)
    name = Text(1, MAX_NAME_LENGTH, required=True, metadata={"description": "Unique, ignoring letter case."})
    material = StringEnum(Material, required=True)

    @post_load
    def build_new_finish(self, values: dict[str, Any], **_kwargs: Any) -> NewDoorFinish:
        return NewDoorFinish(values.pop("id"), values.pop("name"), FinishValues(**values))


class DoorFinishChangesSchema(FinishFieldsSchema):
    @post_load
    def build_values(self, values: dict[str, Any], **_kwargs: Any) -> FinishValues:
        return FinishValues(**values)


class DoorFinishSchema(ResponseSchema, FinishFieldsSchema):
    id = fields.UUID()
    name = Text(1, MAX_NAME_LENGTH)
    thumbnail_file_id = fields.UUID()


class TextureColorSchema(ResponseSchema):
    base_color = HexColor()


class CatalogQuerySchema(CamelCaseSchema):
    since = fields.Integer(load_default=None, metadata={"description": "The revision that the caller has."})


class CatalogSchema(ResponseSchema):
    revision = fields.Integer()
    options = fields.List(fields.Nested(CatalogOptionSchema))
    door_finishes = fields.List(fields.Nested(DoorFinishSchema))
    templates = fields.List(fields.Nested(ProjectTemplateSchema))

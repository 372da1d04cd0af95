from typing import Any
from uuid import uuid4

from marshmallow import fields, post_load, validate

from liftelier.models.catalog import RepeatMode, Surface
from liftelier.schemas.base import CamelCaseSchema, ResponseSchema
from liftelier.schemas.catalog import MAX_SUPPLIER_REFERENCE_LENGTH, CatalogOptionSchema, MaterialFieldsSchema
from liftelier.schemas.fields import BoundedInteger, HexColor, StringEnum, Text
from liftelier.services.catalog.catalog_inputs import NewOption, OptionValues
from liftelier.services.textures.preparation import SampleSettings
from liftelier.services.textures.texture_creation import NewTexture

SAMPLE_SIDE_RANGE_MM = (50, 3000)


class OwnMaterialFieldsSchema(MaterialFieldsSchema):
    code = Text(0, MAX_SUPPLIER_REFERENCE_LENGTH, metadata={"description": "The supplier's reference."})


class NewMaterialSchema(OwnMaterialFieldsSchema):
    id = fields.UUID(load_default=uuid4)
    surface = fields.String(required=True, validate=validate.OneOf([Surface.WALL.value, Surface.FLOOR.value]))

    @post_load
    def build_new_material(self, values: dict[str, Any], **_kwargs: Any) -> NewOption:
        return NewOption(values.pop("id"), Surface(values.pop("surface")), OptionValues(**values))


class MaterialChangesSchema(OwnMaterialFieldsSchema):
    """Loaded with `partial=True`."""

    @post_load
    def build_values(self, values: dict[str, Any], **_kwargs: Any) -> OptionValues:
        return OptionValues(**values)


class MaterialListSchema(ResponseSchema):
    items = fields.List(fields.Nested(CatalogOptionSchema))


class NewTextureSchema(CamelCaseSchema):
    photo_file_id = fields.UUID(required=True)
    corners = fields.List(
        fields.List(fields.Float(validate=validate.Range(0, 1)), validate=validate.Length(equal=2)),
        required=True,
        validate=validate.Length(equal=4),
        metadata={"description": "[x, y] fractions of the photo, clockwise from the sample's top left."},
    )
    sample_width_mm = BoundedInteger(
        *SAMPLE_SIDE_RANGE_MM, required=True, metadata={"description": "From the first corner to the second."}
    )
    sample_height_mm = BoundedInteger(
        *SAMPLE_SIDE_RANGE_MM, metadata={"description": "If omitted, it is estimated from the perspective."}
    )
    repeat_mode = StringEnum(RepeatMode, required=True)
    quarter_turns = BoundedInteger(0, 3, metadata={"description": "Clockwise rotation of the texture."})
    brightness_stops = fields.Float(
        validate=validate.Range(-2, 2), metadata={"description": "1 doubles the light and -1 halves it."}
    )

    @post_load
    def build_new_texture(self, values: dict[str, Any], **_kwargs: Any) -> NewTexture:
        return NewTexture(values.pop("photo_file_id"), SampleSettings(**values))


class PreparedTextureSchema(ResponseSchema):
    texture_file_id = fields.UUID()
    texture_width_mm = fields.Integer()
    base_color = HexColor()
    sample_height_mm = fields.Integer(metadata={"description": "As given, or as estimated."})

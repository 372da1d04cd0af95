from itertools import chain

from marshmallow import fields, validate

from liftelier.models.catalog import LAYOUTS_BY_SURFACE, MAX_SORT_ORDER, Material, Surface
from liftelier.schemas.base import CamelCaseSchema, ResponseSchema
from liftelier.schemas.fields import BoundedInteger, HexColor, StringEnum, Text

MAX_NAME_LENGTH = 60
TEXTURE_WIDTH_RANGE_MM = (10, 10_000)


class OptionFieldsSchema(CamelCaseSchema):
    category = Text(1, 40, required=True)
    name = Text(1, MAX_NAME_LENGTH, required=True)
    code = Text(1, 20, required=True, metadata={"description": "Unique, ignoring letter case."})
    texture_file_id = fields.UUID(required=True)
    base_color = HexColor(required=True)
    material = StringEnum(Material, required=True)
    layout = fields.String(required=True, validate=validate.OneOf(list(chain(*LAYOUTS_BY_SURFACE.values()))))
    texture_width_mm = BoundedInteger(*TEXTURE_WIDTH_RANGE_MM, required=True)
    mass_kg_per_m2 = fields.Float(allow_none=True, validate=validate.Range(0, 500))
    finishes = fields.List(
        Text(1, MAX_NAME_LENGTH),
        validate=validate.Length(max=50),
        metadata={"description": "Door finish names: at least one for a door, otherwise empty."},
    )
    active = fields.Boolean()
    sort_order = BoundedInteger(0, MAX_SORT_ORDER)


class CatalogOptionChangesSchema(OptionFieldsSchema):
    """Loaded with `partial=True`."""


class NewCatalogOptionSchema(OptionFieldsSchema):
    surface = StringEnum(Surface, required=True)


class CatalogOptionSchema(ResponseSchema, NewCatalogOptionSchema):
    id = fields.UUID()
    thumbnail_file_id = fields.UUID()


class NewDoorFinishSchema(CamelCaseSchema):
    name = Text(1, MAX_NAME_LENGTH, required=True, metadata={"description": "Unique, ignoring letter case."})
    base_color = HexColor(required=True)
    material = StringEnum(Material, required=True)
    texture_file_id = fields.UUID(allow_none=True)
    texture_width_mm = BoundedInteger(*TEXTURE_WIDTH_RANGE_MM)


class DoorFinishSchema(ResponseSchema, NewDoorFinishSchema):
    thumbnail_file_id = fields.UUID()


class ProjectTemplateSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    thumbnail_file_id = fields.UUID()
    door_option_id = fields.UUID()
    door_finish = fields.String()
    wall_option_id = fields.UUID()
    rear_wall_option_id = fields.UUID(allow_none=True)
    ceiling_option_id = fields.UUID()
    floor_option_id = fields.UUID()


class CatalogQuerySchema(CamelCaseSchema):
    since = fields.Integer(load_default=None, metadata={"description": "The revision that the caller has."})


class CatalogSchema(ResponseSchema):
    revision = fields.Integer()
    options = fields.List(fields.Nested(CatalogOptionSchema))
    door_finishes = fields.List(fields.Nested(DoorFinishSchema))
    templates = fields.List(fields.Nested(ProjectTemplateSchema))

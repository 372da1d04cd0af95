from typing import Any
from uuid import uuid4

from marshmallow import fields, post_load

from liftelier.schemas.base import CamelCaseSchema, ResponseSchema
from liftelier.schemas.fields import JsonDocument, Text
from liftelier.schemas.projects import MAX_NAME_LENGTH, ProjectFieldsSchema
from liftelier.services.catalog.catalog_inputs import NewTemplate, TemplateEdit
from liftelier.services.catalog.template_editing import DESIGN_FIELDS


class TemplateDesignSchema(ProjectFieldsSchema):
    """The design fields of a project. An absent field has its default."""

    class Meta:
        fields = DESIGN_FIELDS


class ProjectTemplateSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    active = fields.Boolean()
    thumbnail_file_id = fields.UUID()
    is_thumbnail_stale = fields.Boolean(
        metadata={"description": "The appearance of a part has changed since the thumbnail was rendered."}
    )
    design = JsonDocument(TemplateDesignSchema)
    door_option_id = fields.UUID(attribute="design.doorOptionId")
    door_finish = fields.String(attribute="design.doorFinish", allow_none=True, dump_default=None)
    wall_option_id = fields.UUID(attribute="design.wallOptionId")
    rear_wall_option_id = fields.UUID(attribute="design.rearWallOptionId", allow_none=True, dump_default=None)
    ceiling_option_id = fields.UUID(attribute="design.ceilingOptionId")
    floor_option_id = fields.UUID(attribute="design.floorOptionId")


class TemplateListSchema(ResponseSchema):
    items = fields.List(fields.Nested(ProjectTemplateSchema))


class NewTemplateSchema(CamelCaseSchema):
    id = fields.UUID(load_default=uuid4)
    name = Text(1, MAX_NAME_LENGTH, required=True, metadata={"description": "Unique, ignoring letter case."})
    project_id = fields.UUID(required=True)
    thumbnail_file_id = fields.UUID(required=True, metadata={"description": "A catalogTexture file."})

    @post_load
    def build_new_template(self, values: dict[str, Any], **_kwargs: Any) -> NewTemplate:
        return NewTemplate(**values)


class TemplateChangesSchema(CamelCaseSchema):
    name = Text(1, MAX_NAME_LENGTH)
    thumbnail_file_id = fields.UUID()
    active = fields.Boolean()

    @post_load
    def build_edit(self, values: dict[str, Any], **_kwargs: Any) -> TemplateEdit:
        return TemplateEdit(**values)

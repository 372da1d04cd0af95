from typing import Any
from uuid import uuid4

from marshmallow import fields, post_load, validate

from liftelier.models.revisions import RevisionReason
from liftelier.schemas.accounts import CompanyDetailsSchema
from liftelier.schemas.base import CamelCaseSchema, ResponseSchema
from liftelier.schemas.catalog import CatalogOptionSchema, DoorFinishSchema
from liftelier.schemas.fields import FullMatch, JsonDocument, StringEnum, Text
from liftelier.schemas.projects import MAX_NAME_LENGTH, ProjectFieldsSchema
from liftelier.services.revisions.revision_records import NewRevision

# A catalog field outside this set is optional, because a revision can be queued before a release adds it.
REQUIRED_ENTRY_FIELDS = {"name", "base_color", "material", "texture_file_id", "thumbnail_file_id"}


class ChangeList(fields.List[str]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(Text(1, 200), validate=validate.Length(max=40), **kwargs)


class FrozenEntrySchema(CamelCaseSchema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = field_name in REQUIRED_ENTRY_FIELDS


class FrozenOptionSchema(FrozenEntrySchema, CatalogOptionSchema):
    pass


class FrozenDoorFinishSchema(FrozenEntrySchema, DoorFinishSchema):
    pass


class FrozenProjectSchema(ProjectFieldsSchema):
    name = Text(1, MAX_NAME_LENGTH, required=True)


class DesignerSchema(CamelCaseSchema):
    display_name = Text(1, 60, required=True, allow_none=True)
    masked_phone = Text(1, 40, required=True)


class RevisionContentSchema(CamelCaseSchema):
    project = fields.Nested(FrozenProjectSchema, required=True)
    options = fields.List(fields.Nested(FrozenOptionSchema), required=True, validate=validate.Length(max=20))
    door_finishes = fields.List(
        fields.Nested(FrozenDoorFinishSchema), required=True, validate=validate.Length(max=20)
    )
    company = fields.Nested(CompanyDetailsSchema, required=True)
    designer = fields.Nested(DesignerSchema, required=True)
    units = fields.String(required=True, validate=validate.OneOf(["millimeters", "inches"]))


class RevisionNoteSchema(CamelCaseSchema):
    letter = fields.String(
        required=True, validate=FullMatch(r"^[A-Z]{1,2}$", error="Must be 1 or 2 letters from A-Z.")
    )
    issue_date = fields.Date(required=True, metadata={"description": "The day on the designer's phone."})
    changes = ChangeList(required=True, metadata={"description": "Since the revision before it."})


class FrozenValuesSchema(CamelCaseSchema):
    content = JsonDocument(RevisionContentSchema, required=True)
    earlier_revisions = JsonDocument(
        RevisionNoteSchema,
        many=True,
        required=True,
        validate=validate.Length(max=3),
        metadata={"description": "The history that the documents print, newest first."},
    )


class NewRevisionSchema(RevisionNoteSchema, FrozenValuesSchema):
    id = fields.UUID()
    reason = StringEnum(RevisionReason, required=True)

    @post_load
    def build_new_revision(self, values: dict[str, Any], **_kwargs: Any) -> NewRevision:
        return NewRevision(**{"id": uuid4(), **values})


class RevisionEntrySchema(ResponseSchema, RevisionNoteSchema):
    id = fields.UUID()
    project_id = fields.UUID()
    reason = StringEnum(RevisionReason)
    ticket_id = fields.UUID(
        allow_none=True, metadata={"description": "The last quote request that carried it."}
    )


class RevisionSchema(RevisionEntrySchema, FrozenValuesSchema):
    pass


class RevisionListSchema(ResponseSchema):
    items = fields.List(fields.Nested(RevisionEntrySchema))
    latest = fields.Nested(RevisionSchema, allow_none=True)
    open_ticket_id = fields.UUID(
        allow_none=True, metadata={"description": "The project's quote request, unless it is Closed."}
    )

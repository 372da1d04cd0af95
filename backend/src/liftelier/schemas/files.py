from typing import Any
from uuid import uuid4

from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields, post_load, validates_schema

from liftelier.models.files import FilePurpose
from liftelier.schemas.base import CamelCaseSchema, ResponseSchema
from liftelier.schemas.fields import StringEnum
from liftelier.services.files.uploads import NewFile

PROJECT_PURPOSES = (FilePurpose.CEILING_PRINT, FilePurpose.PROJECT_THUMBNAIL)


class NewFileSchema(CamelCaseSchema):
    id = fields.UUID()
    file = Upload(required=True)
    purpose = StringEnum(FilePurpose, required=True)
    project_id = fields.UUID(
        metadata={"description": "Required for projectThumbnail, optional for ceilingPrint, else ignored."}
    )
    catalog_revision = fields.Integer(
        metadata={"description": "What a projectThumbnail was rendered from. An outdated one is refused."}
    )

    @validates_schema
    def validate_project_id(self, values: dict[str, Any], **_kwargs: Any) -> None:
        if values["purpose"] is FilePurpose.PROJECT_THUMBNAIL and "project_id" not in values:
            raise ValidationError({"projectId": [f"Required for purpose {values['purpose']}."]})

    @post_load
    def build_new_file(self, values: dict[str, Any], **_kwargs: Any) -> NewFile:
        return NewFile(
            id=values.get("id") or uuid4(),
            stream=values["file"].stream,
            name=values["file"].filename or "",
            purpose=values["purpose"],
            project_id=values.get("project_id") if values["purpose"] in PROJECT_PURPOSES else None,
            catalog_revision=values.get("catalog_revision"),
        )


class StoredFileSchema(ResponseSchema):
    id = fields.UUID()
    url = fields.String(metadata={"description": "Relative to the API's address."})
    width = fields.Integer()
    height = fields.Integer()
    mime_type = fields.String()
    size_bytes = fields.Integer()
    was_flattened = fields.Boolean(metadata={"description": "Transparent pixels were filled with white."})

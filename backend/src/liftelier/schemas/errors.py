from typing import Any

from marshmallow import fields, post_dump

from liftelier.errors import ErrorCode
from liftelier.schemas.base import CamelCaseSchema
from liftelier.schemas.fields import StringEnum


class ApiErrorSchema(CamelCaseSchema):
    code = StringEnum(ErrorCode, required=True)
    message = fields.String(required=True, metadata={"description": "Technical; not for display."})
    field_errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))
    retry_after_seconds = fields.Integer()
    attempts_remaining = fields.Integer()

    @post_dump
    def omit_null_values(self, body: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        return {key: value for key, value in body.items() if value is not None}

from typing import Any

from marshmallow import Schema, fields

from liftelier.naming import to_camel_case


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = to_camel_case(field_name)


class ResponseSchema(CamelCaseSchema):
    """Marks every field as required: a response holds null for an absent value."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True

from functools import cached_property
from types import NoneType
from typing import Any
from uuid import UUID

from marshmallow import Schema, fields

from liftelier.naming import to_camel_case

JSON_SCALAR_TYPES = (str, int, NoneType, UUID, float)


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = to_camel_case(field_name)


class ResponseSchema(CamelCaseSchema):
    """Marks every field as required: a response holds null for an absent value."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        """Serialize the attributes of `obj`. Scalars and ids bypass their fields, which slow lists down."""
        if many or self.many:
            return super().dump(obj, many=many)
        body = {}
        for name, key, field in self._field_mappings:
            value = getattr(obj, name)
            body[key] = value if isinstance(value, JSON_SCALAR_TYPES) else field.serialize(name, obj, getattr)
        return body

    @cached_property
    def _field_mappings(self) -> list[tuple[str, str | None, fields.Field[Any]]]:
        """The attribute name, JSON key and field of each value."""
        return [(field.attribute or name, field.data_key, field) for name, field in self.dump_fields.items()]

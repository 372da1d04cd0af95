import re
from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from marshmallow import ValidationError, fields, validate

from liftelier.naming import to_camel_case

# Whitespace, and the zero-width spaces and direction marks that surround pasted text.
INVISIBLE_CHARACTERS = r"\s\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff"
TRIMMED_TEXT_PATTERN = re.compile(rf"[^{INVISIBLE_CHARACTERS}](.*[^{INVISIBLE_CHARACTERS}])?", re.DOTALL)
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)


class FullMatch(validate.Regexp):
    """Also refuses a final line break, before which `$` matches."""

    def __call__(self, value: Any) -> Any:
        if not self.regex.fullmatch(value):
            raise ValidationError(self.error)
        return value


class Text(fields.String):
    """User-entered text: trimmed, then measured in Unicode code points."""

    def __init__(self, min_length: int, max_length: int, **kwargs: Any) -> None:
        super().__init__(validate=validate.Length(min_length, max_length), **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if "\x00" in text:
            raise ValidationError("Must not contain NUL, which PostgreSQL cannot store.")
        match = TRIMMED_TEXT_PATTERN.search(text)
        return match[0] if match else ""


class BoundedInteger(fields.Integer):
    def __init__(self, minimum: int, maximum: int, **kwargs: Any) -> None:
        super().__init__(strict=True, validate=validate.Range(minimum, maximum), **kwargs)


class StringEnum(fields.Enum[StrEnum]):
    def __init__(self, enum: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(enum, by_value=fields.String, **kwargs)


class HexColor(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=FullMatch(r"^#[0-9A-Fa-f]{6}$", error="Must match #RRGGBB."), **kwargs)


def format_timestamp(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


class Timestamp(fields.AwareDateTime):
    """ISO 8601, written as JavaScript's `toISOString` does so that the app can compare strings."""

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return format_timestamp(value) if value else None

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        timestamp = super()._deserialize(value, *args, **kwargs)
        if timestamp < MIN_TIMESTAMP:
            raise ValidationError(f"Must not be before {MIN_TIMESTAMP.isoformat()}.")
        return timestamp


def convert_to_json(value: Any) -> Any:
    if isinstance(value, dict):
        return {to_camel_case(key): convert_to_json(item) for key, item in value.items()}
    if isinstance(value, list):
        return [convert_to_json(item) for item in value]
    return str(value) if isinstance(value, UUID | date) else value


class JsonDocument(fields.Nested):
    """An object that its schema describes, and that is stored and returned as the API's JSON."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> Any:
        return convert_to_json(super()._deserialize(*args, **kwargs))

    def _serialize(self, *args: Any, **kwargs: Any) -> Any:
        value, *_context = args
        return value

import re
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any

from marshmallow import ValidationError, fields, validate

# Whitespace, and the zero-width spaces and direction marks that surround pasted text.
INVISIBLE_CHARACTERS = r"\s\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff"
TRIMMED_TEXT_PATTERN = re.compile(rf"[^{INVISIBLE_CHARACTERS}](.*[^{INVISIBLE_CHARACTERS}])?", re.DOTALL)
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)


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
        # `$` also matches before a final line break, which the length excludes.
        super().__init__(
            validate=[
                validate.Regexp(r"^#[0-9A-Fa-f]{6}$", error="Must match #RRGGBB."),
                validate.Length(max=7),
            ],
            **kwargs,
        )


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

"""Converts between the text of a cell and the JSON value of its API field."""

import csv
import re
import unicodedata
from contextlib import suppress
from io import StringIO
from itertools import chain
from typing import Any

from marshmallow import ValidationError, fields

from liftelier.models.catalog import LAYOUTS_BY_SURFACE, Material, RepeatMode, Surface
from liftelier.schemas.catalog import OptionFieldsSchema
from liftelier.schemas.fields import HexColor, StringEnum

CHOICES_BY_COLUMN: dict[str, list[str]] = {
    "surface": list(Surface),
    "material": list(Material),
    "repeatMode": list(RepeatMode),
    "layout": list(chain(*LAYOUTS_BY_SURFACE.values())),
}
# Text that a spreadsheet would run as a formula, or convert to a number (007) or a date (MAR-01). An
# apostrophe in front protects it. Text that already has one gets another, so that removing one is exact.
PROTECTED_TEXT_PATTERN = re.compile(
    r"'*([=+\-@]|\d[\d .,/:%e-]*$|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[ /-]?\d+$)", re.IGNORECASE
)
DIGIT_GROUP_SPACE_PATTERN = re.compile(r"(?<=\d)[\s'\u2019](?=\d{3}\b)")
# A number in each of the two conventions, with its group separator and decimal separator.
NUMBER_FORMATS = [
    (re.compile(r"[+-]?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?([eE][+-]?\d+)?"), ",", "."),
    (re.compile(r"[+-]?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?([eE][+-]?\d+)?"), ".", ","),
]


class OptionRowSchema(OptionFieldsSchema):
    surface = StringEnum(Surface)
    texture = fields.String()

    class Meta:
        exclude = ("texture_file_id",)


FIELDS_BY_COLUMN = {field.data_key or name: field for name, field in OptionRowSchema().fields.items()}


def normalize_name(text: str) -> str:
    """Reduce a column name or choice to a form in which "Base colour" equals "baseColor"."""
    return (
        re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).casefold())
        .replace("colour", "color")
        .replace("centre", "center")
    )


def parse_cell(column: str, text: str) -> Any:
    """Return the validated value of a cell that is not empty."""
    field = FIELDS_BY_COLUMN[column]
    if text.startswith("'") and PROTECTED_TEXT_PATTERN.match(text):
        text = text[1:]
    if column in CHOICES_BY_COLUMN:
        choices = {normalize_name(choice): choice for choice in CHOICES_BY_COLUMN[column]}
        return field.deserialize(choices.get(normalize_name(text), text))
    match field:
        case fields.Integer() | fields.Float():
            return _parse_number(field, text)
        case fields.List():
            return field.deserialize(list(chain(*csv.reader(StringIO(text), skipinitialspace=True))))
        case HexColor():
            return field.deserialize("#" + text.removeprefix("#"))
    return field.deserialize(text)


def format_cell(value: object) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "true" if value else "false"
        case int() | float():
            return str(value).removesuffix(".0")
        case list():
            buffer = StringIO()
            csv.writer(buffer).writerow(value)
            return format_cell(buffer.getvalue().rstrip())
    text = str(value)
    return f"'{text}" if PROTECTED_TEXT_PATTERN.match(text) else text


def _parse_number(field: fields.Field[Any], text: str) -> Any:
    """Return the one valid reading of `text`, with a decimal point or with a decimal comma."""
    text = DIGIT_GROUP_SPACE_PATTERN.sub("", text)
    numbers = []
    for pattern, group_separator, decimal_separator in NUMBER_FORMATS:
        if pattern.fullmatch(text):
            with suppress(ValueError):
                number = float(text.replace(group_separator, "").replace(decimal_separator, "."))
                numbers.append(int(number) if number.is_integer() else number)
    if not numbers:
        raise ValidationError("Must be a number without a unit.")

    valid_numbers = set()
    for number in numbers:
        with suppress(ValidationError):
            valid_numbers.add(field.deserialize(number))
    if len(valid_numbers) > 1:
        raise ValidationError(f"Can mean {min(numbers):g} or {max(numbers):g}; write it as one of these.")
    # Without a valid reading, this raises the field's own error.
    return valid_numbers.pop() if valid_numbers else field.deserialize(numbers[0])

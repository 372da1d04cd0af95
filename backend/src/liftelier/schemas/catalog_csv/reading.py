import csv
from collections.abc import Iterator
from dataclasses import dataclass
from difflib import get_close_matches
from io import StringIO
from itertools import zip_longest
from pathlib import Path
from typing import Any

from marshmallow import ValidationError

from liftelier.naming import to_snake_case
from liftelier.schemas.catalog_csv.cells import FIELDS_BY_COLUMN, normalize_name, parse_cell
from liftelier.services.catalog.catalog_import import (
    CatalogFileError,
    ImportRow,
    InvalidRowsError,
    RowError,
    normalize_spaces,
)
from liftelier.services.catalog.catalog_inputs import OptionValues

DELIMITERS = ",;\t|"
MAX_QUOTED_VALUE_LENGTH = 40
MIN_NAME_SIMILARITY = 0.55
COLUMNS_BY_NORMALIZED_NAME = {normalize_name(column): column for column in FIELDS_BY_COLUMN}


@dataclass(frozen=True)
class Record:
    line_number: int
    cells: list[str]


@dataclass(frozen=True)
class CatalogFile:
    valid_rows: list[ImportRow]
    errors: list[RowError]
    ignored_columns: list[str]


def read_catalog_file(path: Path) -> CatalogFile:
    try:
        lines = list(StringIO(path.read_text(encoding="utf-8-sig")))
    except UnicodeDecodeError as error:
        raise CatalogFileError(f'{path.name} is not UTF-8 text. Save it as "CSV UTF-8".') from error
    header, *records = _read_records(lines, *_find_header(lines))
    columns = _parse_header(header)

    rows_by_code: dict[str, ImportRow] = {}
    errors: list[RowError] = []
    for record in records:
        if record.cells == header.cells:
            continue
        row = _parse_record(record, header, columns, path.parent.resolve())
        if isinstance(row, list):
            errors += row
        elif (first_row := rows_by_code.setdefault(row.code.casefold(), row)) is not row:
            errors.append(
                RowError(row.line_number, "code", f"{row.code} is also on line {first_row.line_number}.")
            )
    ignored_columns = [
        cell for cell, column in zip(header.cells, columns, strict=True) if cell and not column
    ]
    return CatalogFile(list(rows_by_code.values()), errors, ignored_columns)


def _find_header(lines: list[str]) -> tuple[int, str]:
    """Return the index and delimiter of the first line that names `code` and another column."""
    for index, line in enumerate(lines):
        for delimiter in DELIMITERS:
            names = {normalize_name(cell) for cell in line.split(delimiter)}
            if "code" in names and len(names & COLUMNS_BY_NORMALIZED_NAME.keys()) > 1:
                return index, delimiter
    raise CatalogFileError(
        "No header row found. It must name code and at least one more column, separated by commas, semicolons"
        f" or tabs. The columns are {', '.join(FIELDS_BY_COLUMN)}."
    )


def _read_records(lines: list[str], header_index: int, delimiter: str) -> Iterator[Record]:
    """Yield the records that are not empty, starting with the header."""
    reader = csv.reader(lines[header_index:], delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = header_index + 1
    try:
        for cells in reader:
            record = Record(line_number, [normalize_spaces(cell).strip() for cell in cells])
            if any(record.cells):
                yield record
            line_number = header_index + reader.line_num + 1
    except csv.Error as error:
        raise CatalogFileError(
            f"Line {line_number}: A quotation mark is unclosed or misplaced ({error})."
        ) from error


def _parse_header(header: Record) -> list[str | None]:
    """Return the column at each index, or None where the header's cell is empty or names another subject."""
    columns = [COLUMNS_BY_NORMALIZED_NAME.get(normalize_name(cell)) for cell in header.cells]
    errors = []
    for index, (cell, column) in enumerate(zip(header.cells, columns, strict=True)):
        if column is None and (similar_column := _find_similar_column(cell, columns)):
            message = f"Unknown column. If it is {similar_column}, give it that name; otherwise remove it."
            errors.append(RowError(header.line_number, cell, message))
        elif column and column in columns[:index]:
            errors.append(RowError(header.line_number, cell, "The header has this column twice."))
    if errors:
        raise InvalidRowsError(errors)
    return columns


def _find_similar_column(cell: str, present_columns: list[str | None]) -> str | None:
    """Return an absent column that `cell` may misspell or abbreviate. Ignoring it would lose its values."""
    name = normalize_name(cell)
    for known_name, column in COLUMNS_BY_NORMALIZED_NAME.items():
        is_similar = (
            name in known_name
            or known_name in name
            or get_close_matches(name, [known_name], cutoff=MIN_NAME_SIMILARITY)
        )
        if name and is_similar and column not in present_columns:
            return column
    return None


def _parse_record(
    record: Record, header: Record, columns: list[str | None], directory: Path
) -> ImportRow | list[RowError]:
    values: dict[str, Any] = {}
    errors = []
    for index, (title, column, text) in enumerate(zip_longest(header.cells, columns, record.cells)):
        try:
            if column:
                values |= _parse_value(column, text, directory)
            elif text and not title:
                raise ValidationError("This column has no header. Quote a value that contains the delimiter.")
        except ValidationError as error:
            quoted_value = f" Found {text[:MAX_QUOTED_VALUE_LENGTH]!r}." if text else ""
            errors.append(
                RowError(
                    record.line_number,
                    column or str(index + 1),
                    _join_messages(error.messages) + quoted_value,
                )
            )
    if errors:
        return errors
    texture_path = values.pop("texture", None)
    if "texture" in columns[: len(record.cells)] and texture_path is None and "base_color" in values:
        values["texture_file_id"] = None
    surface = values.pop("surface", None)
    return ImportRow(record.line_number, values["code"], surface, texture_path, OptionValues(**values))


def _parse_value(column: str, text: str | None, directory: Path) -> dict[str, Any]:
    """Return the cell's value by field name, if it has one. `text` is None beyond the end of a short row."""
    if text:
        value = parse_cell(column, text)
        return {
            to_snake_case(column): _resolve_texture_path(value, directory) if column == "texture" else value
        }
    if column == "code":
        raise ValidationError("Required.")
    should_clear = text is not None and FIELDS_BY_COLUMN[column].allow_none
    return {to_snake_case(column): None} if should_clear else {}


def _resolve_texture_path(relative_path: str, directory: Path) -> Path:
    try:
        path = (directory / relative_path.replace("\\", "/")).resolve()
        if not path.is_relative_to(directory):
            raise ValidationError("Must be inside the directory of the CSV file.")
        if not path.is_file():
            raise ValidationError(
                "No such file. The path is relative to the CSV file, and its letter case matters."
            )
    except (OSError, ValueError, RuntimeError) as error:
        raise ValidationError("Not a valid path.") from error
    return path


def _join_messages(messages: Any) -> str:
    """Join marshmallow's messages, which are keyed by index for a list."""
    return " ".join(map(_join_messages, messages.values()) if isinstance(messages, dict) else messages)

import csv
from collections.abc import Iterable
from pathlib import Path

from liftelier.naming import to_snake_case
from liftelier.schemas.catalog_csv.cells import FIELDS_BY_COLUMN, format_cell
from liftelier.services.catalog.catalog_export import ExportRow

LEADING_COLUMNS = ["code", "name", "surface", "category", "texture", "baseColor"]
COLUMNS = list(dict.fromkeys([*LEADING_COLUMNS, *FIELDS_BY_COLUMN]))


def write_catalog_file(path: Path, rows: Iterable[ExportRow]) -> None:
    # Without a byte order mark, Excel reads the file in a legacy code page.
    with path.open("x", encoding="utf-8-sig", newline="") as file:
        writer = csv.writer(file)
        writer.writerow(COLUMNS)
        writer.writerows([format_cell(_get_value(row, column)) for column in COLUMNS] for row in rows)


def _get_value(row: ExportRow, column: str) -> object:
    match column:
        case "texture":
            return row.texture_path
        case "baseColor":
            return row.base_color
    return getattr(row.option, to_snake_case(column))

"""Creates and updates catalog options from the rows of a file, all or nothing."""

from collections import Counter
from collections.abc import Callable, Iterable
from concurrent.futures import Executor, Future, ThreadPoolExecutor
from contextlib import suppress
from dataclasses import asdict, dataclass, replace
from pathlib import Path
from typing import Any
from uuid import uuid4

from PIL import Image

from liftelier.errors import InvalidFieldError
from liftelier.models.base import db
from liftelier.models.catalog import CatalogOption, Surface
from liftelier.services.catalog import catalog_images, catalog_thumbnails
from liftelier.services.catalog.catalog_inputs import UNSET, NewOption, OptionValues
from liftelier.services.catalog.catalog_listing import list_options
from liftelier.services.catalog.catalog_loading import Outcome
from liftelier.services.catalog.catalog_revision import start_revision
from liftelier.services.catalog.option_rules import apply_option_values, build_default_option
from liftelier.services.catalog.texture_import import TextureImporter
from liftelier.services.database import transaction

# These two bound the memory: a thread decodes one source image at a time, and a row holds a 4 MB texture.
IMAGE_THREAD_COUNT = 3
BATCH_ROW_COUNT = 16


@dataclass(frozen=True)
class ImportRow:
    line_number: int
    code: str
    surface: Surface | None
    texture_path: Path | None
    values: OptionValues


@dataclass(frozen=True, order=True)
class RowError:
    line_number: int
    column: str
    message: str

    def __str__(self) -> str:
        return f"Line {self.line_number}, column {self.column}: {self.message}"


class CatalogFileError(Exception):
    """A catalog file cannot be imported or exported. The message is for the operator."""


class InvalidRowsError(CatalogFileError):
    def __init__(self, errors: Iterable[RowError]) -> None:
        super().__init__("\n".join(["Nothing was imported.", *map(str, sorted(errors))]))


class DryRunRollbackError(Exception):
    """Rolls back the transaction of a dry run, which also deletes the files that it stored."""


class OptionImporter:
    """Applies rows in order, while `executor` decodes their textures and renders their thumbnails."""

    def __init__(self, executor: Executor) -> None:
        options = list_options()
        self.executor = executor
        self.options_by_code = {normalize_spaces(option.casefolded_code): option for option in options}
        self.textures = TextureImporter(options)
        self.pending_thumbnails: dict[CatalogOption, Future[Image.Image]] = {}
        self.outcomes: Counter[Outcome] = Counter()
        self.errors: list[RowError] = []

    def import_batch(self, rows: list[ImportRow]) -> None:
        self.textures.start_batch((row.texture_path for row in rows if row.texture_path), self.executor)
        for row in rows:
            try:
                self.outcomes[self._import_row(row)] += 1
            except InvalidFieldError as error:
                for column, messages in (error.field_errors or {}).items():
                    self.errors.append(RowError(row.line_number, column, *messages))
        for option, thumbnail in self.pending_thumbnails.items():
            option.thumbnail_file_id = catalog_images.store_image(thumbnail.result())
        self.pending_thumbnails.clear()

    def _import_row(self, row: ImportRow) -> Outcome:
        if option := self.options_by_code.get(row.code.casefold()):
            return Outcome.UPDATED if self._apply_row(row, option) else Outcome.UNCHANGED
        option = _build_option(row)
        self._apply_row(row, option)
        # A placeholder until the batch ends: the column is required, and later rows query this option.
        option.thumbnail_file_id = option.texture_file_id
        db.session.add(option)
        return Outcome.ADDED

    def _apply_row(self, row: ImportRow, option: CatalogOption) -> set[str]:
        """Return the names of the fields of `option` that `row` changed."""
        if row.surface not in (None, option.surface):
            message = f"{option.code} is a {option.surface}; a surface cannot change."
            raise InvalidFieldError("surface", message)
        values = _omit_space_changes(row.values, option)
        if row.texture_path:
            values = replace(values, texture_file_id=self.textures.import_texture(row.texture_path, option))
        changed_fields = apply_option_values(option, values, self.textures.load_texture)
        if changed_fields & catalog_thumbnails.APPEARANCE_FIELDS:
            catalog_thumbnails.invalidate_design_thumbnails(option)
            texture = self.textures.load_texture(option.texture_file_id)
            renderer = catalog_thumbnails.build_thumbnail_renderer(option, texture)
            self.pending_thumbnails[option] = self.executor.submit(renderer)
        return changed_fields


def normalize_spaces(text: str) -> str:
    """Replace the no-break spaces that text pasted from a web page or a PDF contains."""
    return text.replace("\N{NO-BREAK SPACE}", " ")


def import_options(
    rows: list[ImportRow],
    parse_errors: list[RowError],
    report_progress: Callable[[int], None],
    *,
    is_dry_run: bool,
) -> Counter[Outcome]:
    """Apply `rows`, or raise with their errors and the `parse_errors` of the file's other rows.

    `report_progress` receives the row count of each completed batch.
    """
    with suppress(DryRunRollbackError), transaction(), ThreadPoolExecutor(IMAGE_THREAD_COUNT) as executor:
        start_revision()
        importer = OptionImporter(executor)
        for start_index in range(0, len(rows), BATCH_ROW_COUNT):
            batch = rows[start_index : start_index + BATCH_ROW_COUNT]
            importer.import_batch(batch)
            report_progress(len(batch))
        if errors := parse_errors + importer.errors:
            raise InvalidRowsError(errors)
        if is_dry_run:
            raise DryRunRollbackError
    return importer.outcomes


def _omit_space_changes(values: OptionValues, option: CatalogOption) -> OptionValues:
    """Keep stored text that has no-break spaces, so that its export imports with no change."""
    for field, value in asdict(values).items():
        stored_value: Any = getattr(option, field)
        if stored_value and normalize_spaces(str(stored_value)) == value:
            values = replace(values, **{field: stored_value})
    return values


def _build_option(row: ImportRow) -> CatalogOption:
    message = f"Required, because no option has the code {row.code}."
    if row.values.name is UNSET:
        raise InvalidFieldError("name", message)
    if row.surface is None:
        raise InvalidFieldError("surface", message)
    return build_default_option(NewOption(uuid4(), row.surface, row.values))

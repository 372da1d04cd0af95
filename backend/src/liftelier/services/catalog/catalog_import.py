"""Creates and updates catalog options from the rows of a file, all or nothing."""

import hashlib
from collections import Counter
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import asdict, dataclass, replace
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from liftelier.clients import media_store
from liftelier.clients.image_pool import run_in_image_pool
from liftelier.errors import ApiError, InvalidFieldError
from liftelier.models.catalog import CatalogOption, Surface
from liftelier.models.files import FilePurpose
from liftelier.services.catalog.catalog_inputs import UNSET, NewOption, OptionValues
from liftelier.services.catalog.catalog_listing import list_options
from liftelier.services.catalog.catalog_loading import Outcome
from liftelier.services.catalog.catalog_revision import start_revision
from liftelier.services.catalog.option_rules import build_default_option, save_option
from liftelier.services.catalog.starter_entries import compute_file_hash
from liftelier.services.database import transaction
from liftelier.services.files import file_storage
from liftelier.services.files.images import EncodedImage, normalize_image
from liftelier.services.files.uploads import MAX_FILE_BYTES, MAX_TEXTURE_SIDE_PIXELS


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


class TextureImporter:
    """Stores each distinct texture once, recognizing those that the catalog has by their content."""

    def __init__(self, options: list[CatalogOption]) -> None:
        paths = {option.texture_file_id: media_store.get_path(option.texture_file_id) for option in options}
        self.hashes_by_id = {
            file_id: compute_file_hash(path) for file_id, path in paths.items() if path.is_file()
        }
        self.ids_by_hash = {content_hash: file_id for file_id, content_hash in self.hashes_by_id.items()}

    def import_texture(self, path: Path, option: CatalogOption) -> UUID:
        """Return the id of a file with the image at `path`, preferring the texture of `option`."""
        content_hash = compute_file_hash(path)
        if content_hash not in self.ids_by_hash:
            self.ids_by_hash[content_hash] = self._store_image(_read_texture(path))
        file_id = self.ids_by_hash[content_hash]
        is_unchanged = self.hashes_by_id[file_id] == self.hashes_by_id.get(option.texture_file_id)
        return option.texture_file_id if is_unchanged else file_id

    def _store_image(self, image: EncodedImage) -> UUID:
        content_hash = hashlib.sha256(image.content).hexdigest()
        if content_hash not in self.ids_by_hash:
            file_id = file_storage.store_image(image, FilePurpose.CATALOG_TEXTURE).id
            self.ids_by_hash[content_hash] = file_id
            self.hashes_by_id[file_id] = content_hash
        return self.ids_by_hash[content_hash]


def normalize_spaces(text: str) -> str:
    """Replace the no-break spaces that text pasted from a web page or a PDF contains."""
    return text.replace("\N{NO-BREAK SPACE}", " ")


def import_options(
    rows: Iterable[ImportRow], parse_errors: list[RowError], *, is_dry_run: bool
) -> Counter[Outcome]:
    """Apply `rows`, or raise with their errors and the `parse_errors` of the file's other rows."""
    errors = list(parse_errors)
    outcomes: Counter[Outcome] = Counter()
    with suppress(DryRunRollbackError), transaction():
        start_revision()
        options = list_options()
        options_by_code = {normalize_spaces(option.casefolded_code): option for option in options}
        texture_importer = TextureImporter(options)
        for row in rows:
            try:
                outcomes[_import_row(row, options_by_code.get(row.code.casefold()), texture_importer)] += 1
            except InvalidFieldError as error:
                field_errors = error.field_errors or {}
                errors += [
                    RowError(row.line_number, column, *messages) for column, messages in field_errors.items()
                ]
        if errors:
            raise InvalidRowsError(errors)
        if is_dry_run:
            raise DryRunRollbackError
    return outcomes


def _import_row(
    row: ImportRow, existing_option: CatalogOption | None, texture_importer: TextureImporter
) -> Outcome:
    option = existing_option or _build_option(row)
    if row.surface not in (None, option.surface):
        raise InvalidFieldError("surface", f"{option.code} is a {option.surface}; a surface cannot change.")
    values = _omit_space_changes(row.values, option)
    if row.texture_path:
        values = replace(values, texture_file_id=texture_importer.import_texture(row.texture_path, option))
    changed_fields = save_option(option, values)
    if existing_option is None:
        return Outcome.ADDED
    return Outcome.UPDATED if changed_fields else Outcome.UNCHANGED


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


def _read_texture(path: Path) -> EncodedImage:
    if path.stat().st_size > MAX_FILE_BYTES:
        raise InvalidFieldError("texture", f"{path.name} exceeds the limit of {MAX_FILE_BYTES} bytes.")
    try:
        with path.open("rb") as stream:
            return run_in_image_pool(normalize_image, stream, MAX_TEXTURE_SIDE_PIXELS)
    except ApiError as error:
        raise InvalidFieldError("texture", f"{path.name}: {error.message.removeprefix('file: ')}") from error

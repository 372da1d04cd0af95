import shutil
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from PIL import ImageColor
from werkzeug.utils import secure_filename

from liftelier.clients import media_store
from liftelier.models.catalog import CatalogOption, Surface
from liftelier.services.catalog.catalog_images import compute_base_color

TEXTURE_DIRECTORY_NAME = "textures"
# In 8-bit levels. JPEG compression alone moves a texture's mean color by less.
MEAN_COLOR_TOLERANCE = 3


@dataclass(frozen=True)
class ExportRow:
    option: CatalogOption
    # Relative to the output directory. None for a plain color.
    texture_path: str | None
    # None where it is the texture's mean color, so that a copy of the row with another texture gets its own.
    base_color: str | None


def export_textures(options: Iterable[CatalogOption], output_directory: Path) -> list[ExportRow]:
    """Copy each distinct texture of `options` into `output_directory`, and return a row for each option."""
    (output_directory / TEXTURE_DIRECTORY_NAME).mkdir(parents=True, exist_ok=True)
    paths_by_file_id: dict[UUID, str] = {}
    rows = []
    for option in options:
        if option.is_plain_color:
            rows.append(ExportRow(option, None, option.base_color))
            continue
        if option.texture_file_id not in paths_by_file_id:
            paths_by_file_id[option.texture_file_id] = _copy_texture(option, output_directory)
        base_color = None if _has_mean_color(option) else option.base_color
        rows.append(ExportRow(option, paths_by_file_id[option.texture_file_id], base_color))
    return rows


def _copy_texture(option: CatalogOption, output_directory: Path) -> str:
    # Different codes can have the same safe name; part of the file's id distinguishes them.
    file_name = secure_filename(f"{option.code}_{option.texture_file_id.hex[:8]}.jpg")
    relative_path = f"{TEXTURE_DIRECTORY_NAME}/{file_name}"
    shutil.copyfile(media_store.get_path(option.texture_file_id), output_directory / relative_path)
    return relative_path


def _has_mean_color(option: CatalogOption) -> bool:
    if option.surface is Surface.DOOR:
        return False
    levels = ImageColor.getrgb(option.base_color)
    mean_levels = ImageColor.getrgb(compute_base_color(option.texture_file_id))
    return all(
        abs(level - mean) <= MEAN_COLOR_TOLERANCE for level, mean in zip(levels, mean_levels, strict=True)
    )
